import { trimPortrait } from './findPortraits';

const portrait = { center: { x: 170, y: 200 }, width: 340, height: 400, angle: 0 };

function getRightEdge(valueLeft: number, valueY = 200) {
  const value = { center: { x: valueLeft + 50, y: valueY }, width: 100, height: 30, angle: 0 };
  const { center, width } = trimPortrait(portrait, [value]);
  return center.x + width / 2;
}

test('a portrait ends before a value that its margin overlaps', () => {
  expect(getRightEdge(320)).toBeCloseTo(310);
});

test('text across the face does not trim the portrait', () => {
  expect(getRightEdge(200)).toBeCloseTo(340);
});

test('text below the portrait does not trim it', () => {
  expect(getRightEdge(320, 450)).toBeCloseTo(340);
});
