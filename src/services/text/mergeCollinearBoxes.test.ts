import { mergeCollinearBoxes } from './mergeCollinearBoxes';

function createBox(x: number, y: number, width: number, height = 20) {
  return { center: { x: x + width / 2, y }, width, height, angle: 0 };
}

test('the pieces of one line become one box', () => {
  const pieces = [createBox(440, 50, 60), createBox(0, 50, 300), createBox(330, 50, 80)];
  expect(mergeCollinearBoxes(pieces)).toEqual([createBox(0, 50, 500)]);
});

test.each([
  ['on the next line', createBox(310, 80, 100)],
  ['far along the line', createBox(500, 50, 100)],
  ['of a much larger size', createBox(310, 50, 100, 50)],
])('a box %s stays separate', (_, box) => {
  expect(mergeCollinearBoxes([createBox(0, 50, 300), box])).toHaveLength(2);
});
