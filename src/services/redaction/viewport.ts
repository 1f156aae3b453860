import { clampValue, type Box, type Point, type Size } from '../imaging/geometry';

const MAX_ZOOM = 6;

/** Shows an image in a view: an image point `p` is at `p × scale + (x, y)`. */
export interface Viewport extends Point {
  scale: number;
}

/** An image in a view, with the space that stays free around it when it is not zoomed. */
export interface ViewFrame {
  imageSize: Size;
  viewSize: Size;
  margin: number;
}

/** `center` is the image point in the middle of the view. */
export interface Zoom {
  factor: number;
  center: Point;
}

export const NO_ZOOM: Zoom = { factor: 1, center: { x: 0, y: 0 } };

/** Fits the image, zooms it, and pans no further than its edges. */
export function getViewport({ imageSize, viewSize, margin }: ViewFrame, zoom = NO_ZOOM): Viewport {
  const fittedScale = Math.min(
    Math.max(1, viewSize.width - 2 * margin) / imageSize.width,
    Math.max(1, viewSize.height - 2 * margin) / imageSize.height,
  );
  const scale = fittedScale * zoom.factor;
  function getOffset(viewLength: number, imageLength: number, center: number): number {
    const slack = viewLength - imageLength * scale;
    if (slack >= 2 * margin) return slack / 2;
    return clampValue(viewLength / 2 - center * scale, slack - margin, margin);
  }
  return {
    scale,
    x: getOffset(viewSize.width, imageSize.width, zoom.center.x),
    y: getOffset(viewSize.height, imageSize.height, zoom.center.y),
  };
}

/** The viewport of `resizeMode="cover"`. */
export function getCoveringViewport(imageSize: Size, viewSize: Size): Viewport {
  const scale = Math.max(viewSize.width / imageSize.width, viewSize.height / imageSize.height);
  return {
    scale,
    x: (viewSize.width - imageSize.width * scale) / 2,
    y: (viewSize.height - imageSize.height * scale) / 2,
  };
}

/** One step of a two-finger gesture: `scale` is applied around `from`, which then moves to `to`. */
export interface ZoomChange {
  scale: number;
  from: Point;
  to: Point;
}

export function applyZoomChange(frame: ViewFrame, zoom: Zoom, change: ZoomChange): Zoom {
  const imagePoint = toImagePoint(getViewport(frame, zoom), change.from);
  const factor = clampValue(zoom.factor * change.scale, 1, MAX_ZOOM);
  const scale = getViewport(frame).scale * factor;
  const center = {
    x: imagePoint.x + (frame.viewSize.width / 2 - change.to.x) / scale,
    y: imagePoint.y + (frame.viewSize.height / 2 - change.to.y) / scale,
  };
  return { factor, center };
}

export function toViewPoint({ scale, x, y }: Viewport, point: Point): Point {
  return { x: point.x * scale + x, y: point.y * scale + y };
}

export function toImagePoint({ scale, x, y }: Viewport, point: Point): Point {
  return { x: (point.x - x) / scale, y: (point.y - y) / scale };
}

export function toViewBox(viewport: Viewport, box: Box): Box {
  const { scale } = viewport;
  return { ...toViewPoint(viewport, box), width: box.width * scale, height: box.height * scale };
}
