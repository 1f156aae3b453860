import fc from 'fast-check';

import { icaoZones, PITCH, simulateZone } from '../../../test/support/simulatedZone';
import { scanImage } from '../mrz-scan/scanImage';
import { toLocalPoint } from '../text/orientedBox';
import { extendZoneBox, getZoneBox } from './zoneField';

async function findZoneBox(...parameters: Parameters<typeof simulateZone>) {
  const { reader, glyphCenters } = simulateZone(...parameters);
  const box = getZoneBox((await scanImage(reader))!.zone);
  const uncoveredCount = glyphCenters
    .map((center) => toLocalPoint(box, center))
    .filter(
      ({ x, y }) =>
        Math.abs(x) + PITCH / 2 > box.width / 2 || Math.abs(y) + 0.6 * PITCH > box.height / 2,
    ).length;
  return { box, uncoveredCount };
}

const linesArbitrary = fc.constantFrom(...Object.values(icaoZones));
const angleArbitrary = fc.integer({ min: 0, max: 359 }).map((degrees) => (degrees * Math.PI) / 180);

test('the box covers the whole zone when only one of its lines was detected', async () => {
  await fc.assert(
    fc.asyncProperty(linesArbitrary, angleArbitrary, fc.nat(2), async (lines, angle, row) => {
      const undetectedRows = [0, 1, 2].filter((index) => index !== row % lines.length);
      expect((await findZoneBox(lines, { angle, undetectedRows })).uncoveredCount).toBe(0);
    }),
    { seed: 1, numRuns: 40 },
  );
});

test('the box covers the whole zone when glare hides either end of every line', async () => {
  await fc.assert(
    fc.asyncProperty(linesArbitrary, fc.nat(10), fc.boolean(), async (lines, count, isStart) => {
      const isHidden = (_: number, column: number) =>
        isStart ? column < count : column >= lines[0].length - count;
      expect((await findZoneBox(lines, { isHidden })).uncoveredCount).toBe(0);
    }),
    { seed: 1, numRuns: 40 },
  );
});

test('the box covers a zone whose middle line was not detected', async () => {
  expect((await findZoneBox(icaoZones.TD1, { undetectedRows: [1] })).uncoveredCount).toBe(0);
});

test('the box covers a zone that follows no ICAO format', async () => {
  const lines = ['IDFRABERTHIER<<<<<<<<<<<<<<<<<<<<<<<', '8806923102858CORINNE<<<<<<<6512068F6'];
  expect((await findZoneBox(lines)).uncoveredCount).toBe(0);
});

test('the box of a zone that was read whole is little larger than the zone', async () => {
  const { box } = await findZoneBox(icaoZones.TD3);
  expect(box.width / PITCH).toBeLessThan(47);
  expect(box.height / PITCH).toBeLessThan(5);
});

describe('extendZoneBox', () => {
  const zoneBox = { center: { x: 1000, y: 500 }, width: 600, height: 120, angle: 0 };

  function getLeftEdge({ center, width }) {
    return center.x - width / 2;
  }

  test('it takes in the start of a row that was not recognised as zone text', () => {
    const rowStart = { center: { x: 450, y: 530 }, width: 700, height: 40, angle: 0 };

    expect(getLeftEdge(extendZoneBox(zoneBox, [rowStart]))).toBeLessThan(getLeftEdge(rowStart));
  });

  test('it leaves out a line printed above the zone', () => {
    const printedLine = { center: { x: 450, y: 400 }, width: 700, height: 40, angle: 0 };

    expect(extendZoneBox(zoneBox, [printedLine])).toEqual(zoneBox);
  });
});
