import { useId, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { usePalette } from '../../hooks/usePalette';

/** Fills its parent with the brand gradient. */
export function HeroGradient(): ReactElement {
  const palette = usePalette();
  const gradientId = useId();
  return (
    <View aria-hidden className="absolute inset-0 bg-hero-start">
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="0.8">
            <Stop offset="0" stopColor={palette.heroStart} />
            <Stop offset="1" stopColor={palette.heroEnd} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
