import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import type { DeviceInfo } from '../../ports/device';
import { IllustrationCanvas } from './IllustrationCanvas';
import { illustrationPalette as palette } from './illustrationPalette';

const phoneSize = { width: 100, height: 180 };

/** An iPhone's antenna is at its top edge; most Android phones have it behind the middle. */
const antennaY = { ios: 46, android: 90 };

interface PhoneIllustrationProps {
  width: number;
  platform: DeviceInfo['platform'];
}

export function PhoneIllustration({ width, platform }: PhoneIllustrationProps): ReactElement {
  return (
    <IllustrationCanvas width={width} viewBox={phoneSize}>
      <Rect
        x={1}
        y={1}
        width={98}
        height={178}
        rx={17}
        fill={palette.phoneFrame}
        stroke={palette.phoneEdge}
      />
      <Rect x={6} y={6} width={88} height={168} rx={12} fill={palette.phoneScreen} />
      {platform === 'ios' ? (
        <Rect x={36} y={12} width={28} height={7} rx={3.5} fill={palette.phoneFrame} />
      ) : (
        <Circle cx={50} cy={15} r={3.5} fill={palette.phoneFrame} />
      )}
      <G
        transform={`translate(36 ${antennaY[platform]})`}
        fill="none"
        stroke={palette.signal}
        strokeWidth={4}
        strokeLinecap="round"
      >
        <Path d="M0-8q6 8 0 16" />
        <Path d="M10-14q10 14 0 28" opacity={0.75} />
        <Path d="M20-20q14 20 0 40" opacity={0.5} />
      </G>
    </IllustrationCanvas>
  );
}
