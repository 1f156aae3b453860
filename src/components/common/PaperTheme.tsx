import type { ReactElement, ReactNode } from 'react';
import { configureFonts, MD3DarkTheme, MD3LightTheme, PaperProvider } from 'react-native-paper';

import { palettes } from '../../config/palette';
import { fontFamilies } from '../../config/typography';
import { usePalette } from '../../hooks/usePalette';

const fonts = configureFonts({ config: { fontFamily: fontFamilies.regular, letterSpacing: 0 } });

/** Gives Paper's controls the app's palette and typeface. */
export function PaperTheme({ children }: { children: ReactNode }): ReactElement {
  const palette = usePalette();
  const baseTheme = palette === palettes.dark ? MD3DarkTheme : MD3LightTheme;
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
  return <PaperProvider theme={{ ...baseTheme, colors, fonts }}>{children}</PaperProvider>;
}
