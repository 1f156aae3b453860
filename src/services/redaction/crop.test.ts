import fc from 'fast-check';

import { PHOTO_SIZE, WHOLE_CROP } from '../../../test/support/coverFixtures';
import { getCornerSines, isInsideQuad, mapQuad } from '../imaging/polygon';
import { getBoxCenter, getBoxCorners, transformPoint } from '../imaging/geometry';
import { createCrop, getUprightView, moveCorner, rotateQuad } from './crop';
import { drawRegion, EMPTY_EDITS } from './edits';
import { getHiddenBoxes } from './region';

const BOX = { x: 600, y: 400, width: 300, height: 80 };
const { regions } = drawRegion(EMPTY_EDITS, 'front', WHOLE_CROP, BOX);

const pointArbitrary = fc.record({
  x: fc.integer({ min: -200, max: 1800 }),
  y: fc.integer({ min: -200, max: 1200 }),
});
const quadArbitrary = fc
  .array(fc.tuple(fc.nat(3), pointArbitrary), { maxLength: 8 })
  .map((moves) =>
    moves.reduce(
      (quad, [index, target]) => rotateQuad(moveCorner(quad, index, target, PHOTO_SIZE)),
      WHOLE_CROP.quad,
    ),
  );

test('a card photographed at a tilt of 35° keeps its proportions', () => {
  const tilt = (35 * Math.PI) / 180;
  const card = getBoxCorners({ x: -42.8, y: -27, width: 85.6, height: 54 });
  const quad = mapQuad(card, ({ x, y }) => {
    const scale = 1200 / (130 + y * Math.sin(tilt));
    return { x: 800 + x * scale, y: 500 + y * Math.cos(tilt) * scale };
  });

  const { size } = createCrop(quad, PHOTO_SIZE);

  expect(size.width / size.height).toBeCloseTo(85.6 / 54, 2);
});

test('a box turns clockwise with the page', () => {
  const crop = createCrop(rotateQuad(WHOLE_CROP.quad), PHOTO_SIZE);

  const [box] = getHiddenBoxes(regions, 'front', crop);

  expect(Object.values(box).map(Math.round)).toEqual([520, 600, 80, 300]);
});

test('after any crop, each hidden pixel that is on the page is inside the box', () => {
  const points = [...getBoxCorners(BOX), getBoxCenter(BOX)];
  fc.assert(
    fc.property(quadArbitrary, (quad) => {
      const crop = createCrop(quad, PHOTO_SIZE);
      const [box] = getHiddenBoxes(regions, 'front', crop);
      return points
        .filter((point) => isInsideQuad(point, quad))
        .map((point) => transformPoint(crop.matrix, point))
        .every(
          ({ x, y }) =>
            Math.min(x - box.x, y - box.y, box.x + box.width - x, box.y + box.height - y) > -1e-6,
        );
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('a region outside the crop has no box', () => {
  const crop = createCrop(getBoxCorners({ x: 0, y: 0, width: 300, height: 200 }), PHOTO_SIZE);

  expect(getHiddenBoxes(regions, 'front', crop)).toEqual([]);
});

test('no sequence of corner moves folds the quad or leaves the photo', () => {
  fc.assert(
    fc.property(
      quadArbitrary,
      (quad) =>
        getCornerSines(quad).every((sine) => sine > 0) &&
        quad.every((corner) => isInsideQuad(corner, WHOLE_CROP.quad)),
    ),
    { seed: 1 },
  );
});

test('the upright view of a rotated page starts at the same corner as the page', () => {
  const quad = rotateQuad(WHOLE_CROP.quad);

  expect(getUprightView(quad, PHOTO_SIZE)).toMatchObject({
    quad,
    size: { width: 1000, height: 1600 },
  });
});
