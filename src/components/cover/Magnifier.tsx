import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { usePalette } from '../../hooks/usePalette';
import type { Point } from '../../services/imaging/geometry';
import { toViewPoint } from '../../services/redaction/viewport';
import { createPolygonPath } from './polygonPath';
import { ScaledImage, type ScaledImageProps } from './ScaledImage';

const DIAMETER = 112;
const MAGNIFICATION = 3;

interface MagnifierProps extends ScaledImageProps {
  /** In pixels of the upright photo. */
  corners: readonly Point[];
  cornerIndex: number;
  isOnRight: boolean;
}

/** Shows the corner that the finger is hiding. */
export function Magnifier({
  corners,
  cornerIndex,
  isOnRight,
  viewport,
  ...photo
}: MagnifierProps): ReactElement {
  const palette = usePalette();
  const scale = viewport.scale * MAGNIFICATION;
  const { x, y } = corners[cornerIndex];
  const magnified = { scale, x: DIAMETER / 2 - x * scale, y: DIAMETER / 2 - y * scale };
  return (
    <View
      aria-hidden
      className={`absolute top-2 overflow-hidden rounded-full bg-backdrop ${isOnRight ? 'right-2' : 'left-2'}`}
      style={{ width: DIAMETER, height: DIAMETER, pointerEvents: 'none' }}
    >
      <ScaledImage {...photo} viewport={magnified} />
      <View className="absolute inset-0">
        <Svg width={DIAMETER} height={DIAMETER}>
          <Path
            d={createPolygonPath(corners.map((corner) => toViewPoint(magnified, corner)))}
            fill="none"
            stroke={palette.backdropAccent}
            strokeWidth={2}
          />
        </Svg>
      </View>
      <View className="absolute inset-0 rounded-full border-[3px] border-on-backdrop" />
    </View>
  );
}
