import type { ReactElement } from 'react';
import { Ellipse, G, Path, Rect } from 'react-native-svg';

import { illustrationPalette as palette } from './illustrationPalette';

const DRAWN_WIDTH = 90;

interface PortraitShapeProps {
  x: number;
  y: number;
  /** The height is four thirds of this. */
  width: number;
}

export function PortraitShape({ x, y, width }: PortraitShapeProps): ReactElement {
  return (
    <G transform={`translate(${x} ${y}) scale(${width / DRAWN_WIDTH})`}>
      <Rect width={90} height={120} rx={7} fill={palette.band} />
      <Path d="M20 50C19 30 30 21 45 21S71 30 70 50l3 32H17z" fill={palette.hair} />
      <Path d="M6 120c0-20 16-30 39-30s39 10 39 30z" fill={palette.clothing} />
      <Rect x={38} y={68} width={14} height={27} rx={7} fill={palette.neck} />
      <Ellipse cx={45} cy={54} rx={18} ry={23} fill={palette.skin} />
      <Path
        d="M26 52c8-3 13-9 15-15 6 7 14 12 23 15 2-16-6-25-19-25S24 36 26 52z"
        fill={palette.hair}
      />
    </G>
  );
}
