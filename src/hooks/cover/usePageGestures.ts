import { useState } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';

import type { Box, Point } from '../../services/imaging/geometry';
import { findItemAt, getDraggedBox, startBoxDrag } from '../../services/redaction/boxDrag';
import {
  getViewport,
  toImagePoint,
  zoomAround,
  type ViewFrame,
  type Viewport,
  type Zoom,
} from '../../services/redaction/viewport';
import { useDragGesture, type Drag } from './useDragGesture';
import type { PageEditor } from './usePageEditor';

/** How far from a box or a corner, in dp, a finger still hits it. */
const TAP_REACH = 10;
const GRAB_REACH = 24;

/** The box under the finger: the selected one, or else a new one. */
export interface DraggedBox {
  box: Box;
  isSelected: boolean;
}

export interface PageGestures {
  gesture: ComposedGesture;
  viewport: Viewport;
  dragged: DraggedBox | undefined;
}

/** Tap toggles, one finger draws, moves or resizes, and two fingers zoom and pan. */
export function usePageGestures(editor: PageEditor, frame: ViewFrame): PageGestures {
  const viewport = getViewport(frame, editor.zoom);

  function resolveDrag({ start, end }: Drag): DraggedBox {
    const grip = toImagePoint(viewport, start);
    const boxDrag = startBoxDrag(grip, editor.selected?.box, GRAB_REACH / viewport.scale);
    const box = getDraggedBox(boxDrag, toImagePoint(viewport, end), frame.imageSize);
    return { box, isSelected: boxDrag.kind !== 'draw' };
  }

  const {
    gesture: pan,
    drag,
    cancelDrag,
  } = useDragGesture('page-drag', (finished) => {
    const { box, isSelected } = resolveDrag(finished);
    if (isSelected) editor.setSelectedBox(box);
    else editor.drawBox(box);
  });

  const tap = Gesture.Tap()
    .withTestId('page-tap')
    .runOnJS(true)
    .onStart((event) => {
      const point = toImagePoint(viewport, event);
      editor.tapRegion(findItemAt(editor.regions, point, TAP_REACH / viewport.scale));
    });

  const [pinchTracker] = useState(createPinchTracker);
  const pinch = Gesture.Pinch()
    .withTestId('page-pinch')
    .runOnJS(true)
    .onStart(({ focalX, focalY }) => {
      cancelDrag();
      pinchTracker.setStart(editor.zoom.factor, toImagePoint(viewport, { x: focalX, y: focalY }));
    })
    .onUpdate(({ scale, focalX, focalY, numberOfPointers }) => {
      // When one finger lifts, the focal point jumps to the other.
      if (numberOfPointers === 2) {
        editor.setZoom(pinchTracker.getZoom(frame, scale, { x: focalX, y: focalY }));
      }
    });

  const gesture = Gesture.Simultaneous(pinch, Gesture.Race(pan, tap));
  return { gesture, viewport, dragged: drag && resolveDrag(drag) };
}

/** Keeps the page point that was between the fingers at the start between them. */
function createPinchTracker(): {
  setStart: (factor: number, pagePoint: Point) => void;
  getZoom: (frame: ViewFrame, scale: number, focalPoint: Point) => Zoom;
} {
  let start = { factor: 1, pagePoint: { x: 0, y: 0 } };
  return {
    setStart(factor, pagePoint) {
      start = { factor, pagePoint };
    },
    getZoom: (frame, scale, focalPoint) =>
      zoomAround(frame, start.factor * scale, start.pagePoint, focalPoint),
  };
}
