import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';

import type { Box } from '../../services/imaging/geometry';
import { findRegionAt, getDraggedBox, startBoxDrag } from '../../services/redaction/boxDrag';
import {
  applyZoomChange,
  getViewport,
  toImagePoint,
  type ViewFrame,
  type Viewport,
  type ZoomChange,
} from '../../services/redaction/viewport';
import { useDragGesture, type Drag } from './useDragGesture';
import type { PageEditor } from './usePageEditor';

/** How far from a box or a corner, in dp, a finger still hits it. */
const TAP_TOLERANCE = 10;
const DRAG_TOLERANCE = 24;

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
    const startPoint = toImagePoint(viewport, start);
    const boxDrag = startBoxDrag(startPoint, editor.selected?.box, DRAG_TOLERANCE / viewport.scale);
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
      editor.tapRegion(findRegionAt(editor.regions, point, TAP_TOLERANCE / viewport.scale));
    });

  function changeZoom(change: ZoomChange): void {
    editor.updateZoom((zoom) => applyZoomChange(frame, zoom, change));
  }

  const pinch = Gesture.Pinch()
    .withTestId('page-pinch')
    .runOnJS(true)
    .onStart(cancelDrag)
    .onChange(({ scaleChange, focalX, focalY }) => {
      const focalPoint = { x: focalX, y: focalY };
      changeZoom({ scale: scaleChange, from: focalPoint, to: focalPoint });
    });

  // A pinch does not start until the distance between the fingers changes.
  const twoFingerPan = Gesture.Pan()
    .withTestId('page-pan')
    .runOnJS(true)
    .minPointers(2)
    .averageTouches(true)
    .onStart(cancelDrag)
    .onChange(({ x, y, changeX, changeY }) =>
      changeZoom({ scale: 1, from: { x, y }, to: { x: x + changeX, y: y + changeY } }),
    );

  // Android counts any short touch as a tap, also one of two fingers, unless a gesture cancels it.
  const gesture = Gesture.Race(Gesture.Simultaneous(pinch, twoFingerPan, pan), tap);
  return { gesture, viewport, dragged: drag && resolveDrag(drag) };
}
