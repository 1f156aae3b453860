import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { usePalette } from '../../hooks/usePalette';
import { getBoxCorners, type Box, type Size } from '../../services/imaging/geometry';

const MARGIN = 20;
const MAX_WINDOW_WIDTH = 560;
const BRACKET_LENGTH = 28;

function fitWindow(area: Size, aspectRatio: number): Box {
  const maxWidth = Math.min(area.width - 2 * MARGIN, MAX_WINDOW_WIDTH);
  const width = Math.min(maxWidth, (area.height - 2 * MARGIN) * aspectRatio);
  const height = width / aspectRatio;
  return { x: (area.width - width) / 2, y: (area.height - height) / 2, width, height };
}

function createBoxPath({ x, y, width, height }: Box): string {
  return `M${x} ${y}h${width}v${height}h${-width}z`;
}

function createBracketsPath(window: Box): string {
  return getBoxCorners(window)
    .map(({ x, y }) => {
      const armX = x === window.x ? BRACKET_LENGTH : -BRACKET_LENGTH;
      const armY = y === window.y ? BRACKET_LENGTH : -BRACKET_LENGTH;
      return `M${x + armX} ${y}H${x}v${armY}`;
    })
    .join('');
}

/** Corner brackets around a centred window of `aspectRatio`, with everything else dimmed. */
export function CameraGuide({ aspectRatio }: { aspectRatio: number }): ReactElement {
  const palette = usePalette();
  const [area, onLayout] = useMeasuredSize();
  const window = fitWindow(area, aspectRatio);
  return (
    <View aria-hidden className="absolute inset-0" onLayout={onLayout}>
      {window.width > 0 && (
        <Svg width={area.width} height={area.height}>
          <Path
            d={createBoxPath({ x: 0, y: 0, ...area }) + createBoxPath(window)}
            fillRule="evenodd"
            fill={palette.scrim}
          />
          <Path
            d={createBracketsPath(window)}
            fill="none"
            stroke={palette.onBackdrop}
            strokeWidth={4}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      )}
    </View>
  );
}
