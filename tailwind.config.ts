import nativewindPreset from 'nativewind/preset';
import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';

import { MAX_CONTENT_WIDTH } from './src/config/layout';
import { palettes, type Palette } from './src/config/palette';

function toKebabCase(name: string): string {
  return name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
}

function createVariables(palette: Palette): Record<string, string> {
  return Object.fromEntries(
    Object.entries(palette).map(([name, color]) => [`--color-${toKebabCase(name)}`, color]),
  );
}

const colorNames = Object.keys(palettes.light).map(toKebabCase);

export default {
  content: { relative: true, files: ['./src/**/*.tsx', './dev/panel/**/*.tsx'] },
  presets: [nativewindPreset],
  // The variables below follow the system scheme, so no `dark:` class is used. NativeWind's web
  // runtime throws at start with the default, 'media'.
  darkMode: 'class',
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(colorNames.map((name) => [name, `var(--color-${name})`])),
    },
    extend: {
      borderRadius: { card: '14px', dialog: '18px' },
      maxWidth: { content: `${MAX_CONTENT_WIDTH}px` },
    },
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({
        ':root': createVariables(palettes.light),
        '@media (prefers-color-scheme: dark)': { ':root': createVariables(palettes.dark) },
      }),
    ),
  ],
} satisfies Config;
