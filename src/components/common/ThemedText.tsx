import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import type { ColorName } from '../../config/palette';
import { MAX_FONT_SCALE, textStyles, type TextVariant } from '../../config/typography';
import { usePalette } from '../../hooks/usePalette';

const defaultColors: Record<TextVariant, ColorName> = {
  display: 'heading',
  title: 'heading',
  header: 'heading',
  rowTitle: 'heading',
  body: 'body',
  bodyStrong: 'heading',
  caption: 'secondary',
  label: 'secondary',
  badge: 'secondary',
};

interface ThemedTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function ThemedText({
  variant = 'body',
  color = defaultColors[variant],
  style,
  ...textProps
}: ThemedTextProps): ReactElement {
  const palette = usePalette();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[textStyles[variant], { color: palette[color] }, style]}
      {...textProps}
    />
  );
}
