import { PHOTO_SIZE } from '../../../test/support/coverFixtures';
import { applyZoomChange, getViewport, NO_ZOOM, toImagePoint, toViewPoint } from './viewport';

const frame = { imageSize: PHOTO_SIZE, viewSize: { width: 420, height: 400 }, margin: 10 };

test('an image without zoom is fitted and centred', () => {
  expect(getViewport(frame)).toEqual({ scale: 0.25, x: 10, y: 75 });
});

test('a pinch keeps the same image point between the fingers', () => {
  const focalPoint = { x: 150, y: 180 };
  const imagePoint = toImagePoint(getViewport(frame), focalPoint);

  const change = { scale: 4, from: focalPoint, to: focalPoint };
  const viewport = getViewport(frame, applyZoomChange(frame, NO_ZOOM, change));

  expect(toViewPoint(viewport, imagePoint)).toEqual(focalPoint);
});

test('panning stops at the margin', () => {
  expect(getViewport(frame, { factor: 4, center: { x: -999, y: 9999 } })).toMatchObject({
    x: 10,
    y: -610,
  });
});

test('the zoom stays between 1 and its maximum', () => {
  const origin = { x: 0, y: 0 };

  const factors = [0.1, 99].map(
    (scale) => applyZoomChange(frame, NO_ZOOM, { scale, from: origin, to: origin }).factor,
  );

  expect(factors).toEqual([1, 6]);
});
