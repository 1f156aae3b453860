import { useEffect, useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';

import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { Point } from '../../services/imaging/geometry';

const MIN_DRAG_DISTANCE = 6;

/** In the coordinates of the view that detects the gesture. */
export interface Drag {
  start: Point;
  end: Point;
}

export interface DragGesture {
  gesture: PanGesture;
  /** Present while a finger is dragging. */
  drag: Drag | undefined;
  /** Ends the current drag without calling `onDrop`. */
  cancelDrag: () => void;
}

/**
 * Remembers where the finger went down, because a pan's translation starts where the pan activates.
 * It is not React state: the next event can arrive before a render.
 */
function createDragTracker(): {
  setStart: (point: Point | undefined) => void;
  getDrag: (end: Point) => Drag | undefined;
} {
  let start: Point | undefined;
  return {
    setStart(point) {
      start = point;
    },
    getDrag: ({ x, y }) => start && { start, end: { x, y } },
  };
}

/** A one-finger drag. */
export function useDragGesture(testId: string, onDrop: (drag: Drag) => void): DragGesture {
  const [tracker] = useState(createDragTracker);
  const [drag, setDrag] = useState<Drag>();

  const navigation = useAppNavigation();

  // From iOS 26 a swipe to the right anywhere on the screen goes back by default.
  useEffect(() => navigation.setOptions({ fullScreenGestureEnabled: false }), [navigation]);

  function cancelDrag(): void {
    tracker.setStart(undefined);
    setDrag(undefined);
  }

  const gesture = Gesture.Pan()
    .withTestId(testId)
    .runOnJS(true)
    .maxPointers(1)
    .minDistance(MIN_DRAG_DISTANCE)
    .onBegin(({ x, y }) => tracker.setStart({ x, y }))
    .onUpdate((event) => setDrag(tracker.getDrag(event)))
    .onEnd((event, isCompleted) => {
      const finished = tracker.getDrag(event);
      if (finished && isCompleted) onDrop(finished);
    })
    .onFinalize(cancelDrag);

  return { gesture, drag, cancelDrag };
}
