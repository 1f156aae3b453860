import { icaoZones } from '../../../test/support/simulatedZone';
import { parseMrz } from '../../emrtd/lds/parseMrz';
import { findPassportFields } from './passportFields';

const zoneFields = parseMrz(icaoZones.TD3.join(''));
const zoneBox = { center: { x: 625, y: 780 }, width: 1150, height: 120, angle: 0 };

function createLine(text: string, x: number, y: number, { height = 20, confidence = 1 } = {}) {
  const width = 14 * text.length;
  const box = { center: { x: x + width / 2, y }, width, height, angle: 0 };
  return { box, text, confidence, positions: [] };
}

function listLabels(...lines: ReturnType<typeof createLine>[]) {
  return findPassportFields(lines, zoneFields, zoneBox).map(({ label, text }) => [label, text]);
}

test('a value takes the label of the caption above it, even a misread one', () => {
  const lines = [createLine('LUGARPLACEOFBRTH', 400, 300), createLine('ZENITH', 400, 325)];
  expect(listLabels(...lines)).toEqual([['birthplace', 'ZENITH']]);
});

test('a value in the next column does not take the label', () => {
  const lines = [createLine('PLACEOFBIRTH', 400, 300), createLine('ZENITH', 800, 325)];
  expect(listLabels(...lines)).toContainEqual(['text', 'ZENITH']);
});

test('a value that the zone repeats keeps its label under any caption', () => {
  const lines = [createLine('NATIONALITY', 400, 300), createLine('12081974', 400, 325)];
  expect(listLabels(...lines)).toEqual([['birthDate', '12081974']]);
});

test('the area under the sex caption is suggested when its letter was not detected', () => {
  expect(listLabels(createLine('SEXSEXE', 400, 300))).toEqual([['sex', undefined]]);
});

test('the area under the signature caption is suggested when no writing was detected', () => {
  const [signature] = findPassportFields([createLine('SIGNATURE', 800, 550)], zoneFields, zoneBox);
  expect(signature.label).toBe('signature');
  expect(signature.box.center.y).toBeGreaterThan(590);
});

test('a tall, illegible line is a signature only near the zone', () => {
  const handwriting = { height: 60, confidence: 0.6 };
  const printed = [200, 230, 260].map((y) => createLine('UTOPIA', 400, y));
  const labels = listLabels(
    ...printed,
    createLine('AMMAERISM', 800, 620, handwriting),
    createLine('WATERMARK', 800, 100, handwriting),
  );
  expect(labels.filter(([, text]) => text !== 'UTOPIA')).toEqual([
    ['text', 'WATERMARK'],
    ['signature', undefined],
  ]);
});
