import {
  decodePixels,
  getPixelRatio,
  isBlack,
  paintImage,
} from '../../../test/support/coverFixtures';
import { createTestHost } from '../../../test/support/createTestHost';
import { flattenCopy } from './flattenCopy';
import { createWatermarkFont, findUnprintableCharacters } from './watermark';

const SIZE = { width: 800, height: 500 };
const PAGE = { x: 0, y: 0, ...SIZE };
const BOX = { x: 101.4, y: 203.6, width: 300.3, height: 41.2 };
let skia;
let font;

beforeAll(async () => {
  const host = await createTestHost();
  skia = host.skia;
  font = createWatermarkFont(skia, await host.loadFontBytes());
});

function flatten(pages, options = {}) {
  const content = { pages, font, watermarkText: 'Copy for: Hotel', isGreyscale: false, ...options };
  return flattenCopy(skia, content);
}

function createPage(background, hiddenBoxes = [], patches = []) {
  return { image: paintImage(skia, SIZE, background, patches), hiddenBoxes };
}

function flattenToPixels(pages, options) {
  return decodePixels(skia, flatten(pages, options).jpegBytes);
}

test('every pixel that a hidden box touches decodes as exactly black', () => {
  const pixels = flattenToPixels([createPage('white', [BOX])]);

  expect(getPixelRatio(pixels, BOX, (...channels) => Math.max(...channels) === 0)).toBe(1);
});

test('the file does not depend on what was under a box', () => {
  const [first, second] = ['red', 'blue'].map(
    (color) => flatten([createPage('white', [BOX], [[color, BOX]])]).jpegBytes,
  );

  expect(Buffer.compare(first, second)).toBe(0);
});

test('the watermark reaches every part of the page', () => {
  const pixels = flattenToPixels([createPage('white')]);
  const cells = [0, 200, 400, 600].flatMap((x) =>
    [0, 250].map((y) => ({ x, y, width: 200, height: 250 })),
  );

  const inkRatios = cells.map((cell) => getPixelRatio(pixels, cell, (red) => red < 220));

  expect(Math.min(...inkRatios)).toBeGreaterThan(0.02);
});

test('the watermark is drawn at 35% opacity', () => {
  const pixels = flattenToPixels([createPage('white')], { watermarkText: '■■■■' });
  const expectedLevel = 0.65 * 255 + 0.35 * 0x26;

  const exactRatio = getPixelRatio(pixels, PAGE, (red) => Math.abs(red - expectedLevel) <= 5);

  expect(exactRatio / getPixelRatio(pixels, PAGE, (red) => red < 220)).toBeGreaterThan(0.75);
});

test('an accent is drawn, whether it is composed or not', () => {
  const [plain, composed, decomposed] = ['Pena', 'Peña', 'Pen\u0303a'].map(
    (watermarkText) => flatten([createPage('white')], { watermarkText }).dataUri,
  );

  expect([composed === plain, composed === decomposed]).toEqual([false, true]);
});

test('only characters that the font lacks are unprintable', () => {
  expect(findUnprintableCharacters(font, 'Muñoz – Łódź ßç€ Ж 東 😀東')).toEqual(['東', '😀']);
});

test('a greyscale copy has no colour', () => {
  const pixels = flattenToPixels([createPage('orange')], { isGreyscale: true });

  expect(getPixelRatio(pixels, PAGE, (red, green, blue) => red === green && red === blue)).toBe(1);
});

test('the back goes below the front with its own boxes', () => {
  const pixels = flattenToPixels([createPage('white'), createPage('white', [BOX])]);
  const backBox = { ...BOX, y: BOX.y + pixels.height - SIZE.height };

  expect([BOX, backBox].map((box) => getPixelRatio(pixels, box, isBlack))).toEqual([0, 1]);
});

test('the preview is the exported file', () => {
  const { dataUri, jpegBytes } = flatten([createPage('white', [BOX])]);

  expect(dataUri).toBe(`data:image/jpeg;base64,${Buffer.from(jpegBytes).toString('base64')}`);
});
