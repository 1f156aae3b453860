import type { ReactElement } from 'react';
import { View } from 'react-native';

import { usePalette } from '../../hooks/usePalette';
import { Icon, type IconName } from './Icon';
import { toneColors, type Tone } from './tones';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  isRound?: boolean;
}

export function IconTile({
  icon,
  tone = 'primary',
  size = 48,
  isRound = false,
}: IconTileProps): ReactElement {
  const palette = usePalette();
  const { foreground, background } = toneColors[tone];
  return (
    <View
      className="items-center justify-center"
      style={{
        width: size,
        height: size,
        borderRadius: size * (isRound ? 0.5 : 0.28),
        backgroundColor: palette[background],
      }}
    >
      <Icon name={icon} size={Math.round(size * 0.54)} color={foreground} />
    </View>
  );
}
