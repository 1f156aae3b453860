import { PHOTO_SIZE } from '../../../test/support/coverFixtures';
import { getViewport, MAX_ZOOM, toImagePoint, toViewPoint, zoomAround } from './viewport';

const frame = { imageSize: PHOTO_SIZE, viewSize: { width: 420, height: 400 }, margin: 10 };

test('an image without zoom is fitted and centred', () => {
  expect(getViewport(frame)).toEqual({ scale: 0.25, x: 10, y: 75 });
});

test('a pinch keeps the same image point between the fingers', () => {
  const focalPoint = { x: 150, y: 180 };
  const imagePoint = toImagePoint(getViewport(frame), focalPoint);

  const viewport = getViewport(frame, zoomAround(frame, 4, imagePoint, focalPoint));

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

  expect([0.1, 99].map((factor) => zoomAround(frame, factor, origin, origin).factor)).toEqual([
    1,
    MAX_ZOOM,
  ]);
});
