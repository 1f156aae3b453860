import type { ReactElement, ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, PaperProvider } from 'react-native-paper';

import { palettes } from '../../config/palette';
import { fontFamilies } from '../../config/typography';
import { PaletteContext } from '../../hooks/usePalette';

const fonts = configureFonts({ config: { fontFamily: fontFamilies.regular, letterSpacing: 0 } });

/** Selects the palette by the system scheme, and gives it and the typeface to Paper's controls. */
export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const isDark = useColorScheme() === 'dark';
  const palette = isDark ? palettes.dark : palettes.light;
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  const colors = {
    ...baseTheme.colors,
    primary: palette.primary,
    onPrimary: palette.onPrimary,
    background: palette.page,
    surface: palette.card,
    surfaceVariant: palette.track,
    onSurface: palette.body,
    onSurfaceVariant: palette.secondary,
    outline: palette.outline,
    outlineVariant: palette.divider,
    error: palette.danger,
  };
  return (
    <PaletteContext value={palette}>
      <PaperProvider theme={{ ...baseTheme, colors, fonts }}>{children}</PaperProvider>
    </PaletteContext>
  );
}
