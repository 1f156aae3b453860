import fc from 'fast-check';

import { extractTextBoxes } from './extractTextBoxes';
import { getSkewAngle, toLocalPoint, type OrientedBox } from './orientedBox';

const SIZE = { width: 128, height: 128 };

function drawMap(boxes: OrientedBox[], probability = 255) {
  const data = Uint8Array.from({ length: SIZE.width * SIZE.height }, (_, index) => {
    const pixel = { x: (index % SIZE.width) + 0.5, y: Math.floor(index / SIZE.width) + 0.5 };
    const isText = boxes.some((box) => {
      const { x, y } = toLocalPoint(box, pixel);
      return Math.abs(x) < box.width / 2 && Math.abs(y) < box.height / 2;
    });
    return isText ? probability : 0;
  });
  return { ...SIZE, data };
}

function createLine(y: number, angle = 0, width = 90) {
  return { center: { x: 64, y }, width, height: 6, angle };
}

test('a line at any angle gives one box with its centre and direction', () => {
  fc.assert(
    fc.property(fc.integer({ min: -90, max: 90 }), (degrees) => {
      const line = createLine(64, (degrees * Math.PI) / 180);
      const boxes = extractTextBoxes(drawMap([line]));
      expect(boxes).toHaveLength(1);
      expect(getSkewAngle(boxes[0], line)).toBeLessThan(0.02);
      expect(Math.hypot(boxes[0].center.x - 64, boxes[0].center.y - 64)).toBeLessThan(1);
    }),
    { seed: 1, numRuns: 15 },
  );
});

test('the core of a line is expanded by the unclip ratio', () => {
  const [box] = extractTextBoxes(drawMap([createLine(64)]));
  expect(box.width).toBeCloseTo(99);
  expect(box.height).toBeCloseTo(15);
});

test('lines that span the whole width do not run into the next row', () => {
  const boxes = extractTextBoxes(drawMap([createLine(20, 0, 128), createLine(28, 0, 128)]));
  expect(boxes.map((box) => Math.round(box.center.y))).toEqual([20, 28]);
});

test('two strokes that join lower down are one component', () => {
  const strokes = [40, 80].map((x) => ({ center: { x, y: 50 }, width: 6, height: 30, angle: 0 }));
  expect(extractTextBoxes(drawMap([...strokes, createLine(66)]))).toHaveLength(1);
});

test('a component of low probability is not text', () => {
  expect(extractTextBoxes(drawMap([createLine(64)], 100))).toEqual([]);
});
