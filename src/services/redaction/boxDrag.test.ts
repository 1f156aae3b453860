import { PHOTO_SIZE } from '../../../test/support/coverFixtures';
import { findRegionAt, getDraggedBox, startBoxDrag } from './boxDrag';

const BOX = { x: 100, y: 100, width: 400, height: 100 };

function dragBox([x, y], [endX, endY], selectedBox) {
  const drag = startBoxDrag({ x, y }, selectedBox, 40);
  return Object.values(getDraggedBox(drag, { x: endX, y: endY }, PHOTO_SIZE));
}

test.each([
  ['draws a box in any direction', [900, 600], [700, 500], [700, 500, 200, 100]],
  ['draws only on the page', [1500, 900], [1900, 1300], [1500, 900, 100, 100]],
  ['gives a flat stroke the minimum height', [700, 500], [900, 500], [700, 490, 200, 20]],
  ['moves the selected box from its body', [300, 150], [350, 250], [150, 200, 400, 100]],
  ['stops a moved box at the edge', [300, 150], [-300, 150], [0, 100, 400, 100]],
  ['resizes the selected box from near a corner', [510, 210], [610, 260], [100, 100, 500, 150]],
])('a drag %s', (_, start, end, expected) => {
  expect(dragBox(start, end, BOX)).toEqual(expected);
});

test('a box smaller than a finger can still be moved from its middle', () => {
  const box = { x: 100, y: 100, width: 30, height: 30 };

  expect(dragBox([115, 115], [215, 115], box)).toEqual([200, 100, 30, 30]);
});

test('a tap on overlapping boxes finds the smaller', () => {
  const small = { box: { x: 120, y: 120, width: 30, height: 30 } };

  expect(findRegionAt([{ box: BOX }, small], { x: 130, y: 130 }, 10)).toBe(small);
});

test.each([
  ['a black box, not the readable text under it', 'mrz', false],
  ['a drawn box, not the hidden field under it', 'drawn', true],
])('a tap finds %s', (_, label, isHidden) => {
  const covering = { box: BOX, label, isHidden: true };
  const covered = { box: { x: 120, y: 120, width: 30, height: 30 }, label: 'name', isHidden };

  expect(findRegionAt([covered, covering], { x: 130, y: 130 }, 10)).toBe(covering);
});

test('a tap finds a box only within the tolerance', () => {
  const regions = [{ box: BOX }];

  expect([95, 85].map((x) => findRegionAt(regions, { x, y: 150 }, 10))).toEqual([
    regions[0],
    undefined,
  ]);
});
