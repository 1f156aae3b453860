import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';

import { useDragGesture, type Drag } from '../../hooks/cover/useDragGesture';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { usePalette } from '../../hooks/usePalette';
import {
  getBoxCorners,
  invertMatrix,
  transformPoint,
  type Point,
  type Quad,
  type Size,
} from '../../services/imaging/geometry';
import { findNearestIndex } from '../../services/redaction/boxDrag';
import { getUprightView, moveCorner } from '../../services/redaction/crop';
import {
  getViewport,
  toImagePoint,
  toViewBox,
  toViewPoint,
} from '../../services/redaction/viewport';
import { CornerHandle } from './CornerHandle';
import { Magnifier } from './Magnifier';
import { createPolygonPath } from './polygonPath';
import { ScaledImage } from './ScaledImage';

/** Keeps a corner's handle on screen and clear of the system's edge swipe. */
const MARGIN = 24;

interface CropCanvasProps {
  photoUri: string;
  photoSize: Size;
  quad: Quad;
  onChange: (quad: Quad) => void;
}

/** A drag moves the nearest corner along with the finger, and a tap moves it to the finger. */
export function CropCanvas({ photoUri, photoSize, quad, onChange }: CropCanvasProps): ReactElement {
  const palette = usePalette();
  const [viewSize, onLayout] = useMeasuredSize();
  const upright = getUprightView(quad, photoSize);
  const viewport = getViewport({ imageSize: upright.size, viewSize, margin: MARGIN });
  const toUpright = (point: Point): Point => transformPoint(upright.matrix, point);
  const committedCorners = quad.map((corner) => toViewPoint(viewport, toUpright(corner)));

  function moveCornerTo(cornerIndex: number, viewPoint: Point): Quad {
    const target = transformPoint(invertMatrix(upright.matrix), toImagePoint(viewport, viewPoint));
    return moveCorner(quad, cornerIndex, target, photoSize);
  }

  function getDraggedQuad({ start, end }: Drag): Quad {
    const cornerIndex = findNearestIndex(committedCorners, start);
    const { x, y } = committedCorners[cornerIndex];
    return moveCornerTo(cornerIndex, { x: x + end.x - start.x, y: y + end.y - start.y });
  }

  const { gesture: pan, drag } = useDragGesture('crop-drag', (finished) =>
    onChange(getDraggedQuad(finished)),
  );
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart((point) => onChange(moveCornerTo(findNearestIndex(committedCorners, point), point)));

  const corners = (drag ? getDraggedQuad(drag) : quad).map(toUpright);
  const viewCorners = corners.map((corner) => toViewPoint(viewport, corner));
  const outlinePath = createPolygonPath(viewCorners);
  const photoBox = toViewBox(viewport, { x: 0, y: 0, ...upright.size });
  const photo = { uri: photoUri, size: upright.size, turnCount: upright.turnCount, viewport };

  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)}>
      <View testID="crop-canvas" className="flex-1 overflow-hidden" onLayout={onLayout}>
        <ScaledImage {...photo} />
        <View aria-hidden className="absolute inset-0">
          <Svg {...viewSize}>
            <Path
              d={createPolygonPath(getBoxCorners(photoBox)) + outlinePath}
              fillRule="evenodd"
              fill={palette.scrim}
            />
            <Path d={outlinePath} fill="none" stroke={palette.backdropAccent} strokeWidth={2} />
          </Svg>
        </View>
        {viewCorners.map((position, cornerIndex) => (
          <CornerHandle
            key={cornerIndex}
            cornerIndex={cornerIndex}
            position={position}
            onMove={(target) => onChange(moveCornerTo(cornerIndex, target))}
          />
        ))}
        {drag && (
          <Magnifier
            {...photo}
            corners={corners}
            cornerIndex={findNearestIndex(committedCorners, drag.start)}
            isOnRight={drag.end.x < viewSize.width / 2}
          />
        )}
      </View>
    </GestureDetector>
  );
}
