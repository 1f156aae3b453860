import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { Outline } from '../../hooks/cover/useLiveOutline';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { usePalette } from '../../hooks/usePalette';
import { getCoveringViewport, toViewPoint } from '../../services/redaction/viewport';
import { createPolygonPath } from './polygonPath';

/** Drawn over the camera's preview, which it fills. */
export function LiveOutline({ outline }: { outline: Outline }): ReactElement {
  const { backdropAccent } = usePalette();
  const [viewSize, onLayout] = useMeasuredSize();
  const viewport = getCoveringViewport(outline.frameSize, viewSize);
  return (
    <View aria-hidden className="absolute inset-0" onLayout={onLayout}>
      <Svg {...viewSize}>
        <Path
          d={createPolygonPath(outline.quad.map((corner) => toViewPoint(viewport, corner)))}
          fill={backdropAccent}
          fillOpacity={0.15}
          stroke={backdropAccent}
          strokeWidth={3}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
