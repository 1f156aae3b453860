import { paintImage } from '../../../test/support/coverFixtures';
import { loadTestSkia } from '../../../test/support/runtimes';
import { createRectifyingMatrix, getDistance, invertMatrix } from '../imaging/geometry';
import { drawTransformedImage, renderImage } from '../imaging/raster';
import { detectDocumentEdges } from './detectDocumentEdges';

const CARD_SIZE = { width: 428, height: 270 };
const FRAME_SIZE = { width: 800, height: 600 };
const toQuad = (points) => points.map(([x, y]) => ({ x, y }));
// prettier-ignore
const TILTED_QUAD = toQuad([[170, 190], [630, 110], [690, 420], [200, 500]]);
// prettier-ignore
const SIDEWAYS_QUAD = toQuad([[530, 80], [560, 520], [270, 530], [260, 90]]);
let skia;
let card;

beforeAll(async () => {
  skia = await loadTestSkia();
  const textRows = [70, 110, 150, 190].map((y) => ['#333', { x: 170, y, width: 200, height: 12 }]);
  card = paintImage(skia, CARD_SIZE, '#f3eed8', [
    ['#556', { x: 20, y: 60, width: 130, height: 175 }],
    ['#b9c8ee', { x: 0, y: 0, width: 428, height: 40 }],
    ...textRows,
  ]);
});

function photographCard(quad, tableColor, patches = []) {
  return renderImage(skia, FRAME_SIZE, (canvas) => {
    canvas.drawImage(paintImage(skia, FRAME_SIZE, tableColor, patches), 0, 0);
    drawTransformedImage(canvas, card, invertMatrix(createRectifyingMatrix(quad, CARD_SIZE)));
  });
}

async function getCornerError(photo, expectedQuad) {
  const quad = await detectDocumentEdges(skia, photo);
  return Math.max(...expectedQuad.map((corner, index) => getDistance(corner, quad[index])));
}

const tileJoints = [40, 140, 240, 340, 440, 540, 640, 740].flatMap((offset) => [
  ['#222', { x: offset, y: 0, width: 5, height: 600 }],
  ['#222', { x: 0, y: offset, width: 800, height: 5 }],
]);

test.each([
  ['a dark table', '#4a3f35', []],
  ['a white table', '#f0f0f0', []],
  ['a tiled floor', '#a0856a', tileJoints],
])('the corners of a card on %s are found within 1%% of the frame', async (_, color, patches) => {
  const photo = photographCard(TILTED_QUAD, color, patches);

  expect(await getCornerError(photo, TILTED_QUAD)).toBeLessThan(8);
});

test("lines near the photo's border do not displace the short sides of a small card", async () => {
  // prettier-ignore
  const quad = toQuad([[303, 197], [535, 259], [497, 403], [265, 341]]);
  const stripes = Array.from({ length: 29 }, (_, index) =>
    [0, 470].map((y) => ['#ddd', { x: 28 * index + 4, y, width: 14, height: 130 }]),
  ).flat();

  expect(await getCornerError(photographCard(quad, '#4a3f35', stripes), quad)).toBeLessThan(8);
});

test("the corners of a sideways card start at the photo's top left", async () => {
  const expectedQuad = [SIDEWAYS_QUAD[3], ...SIDEWAYS_QUAD.slice(0, 3)];

  expect(await getCornerError(photographCard(SIDEWAYS_QUAD, '#345'), expectedQuad)).toBeLessThan(8);
});

test('a scan that is already cropped has no outline', async () => {
  expect(await detectDocumentEdges(skia, card)).toBeUndefined();
});

test.each([FRAME_SIZE, { width: 1, height: 1 }, { width: 3000, height: 2 }])(
  'a blank image of $width×$height has no outline',
  async (size) => {
    expect(await detectDocumentEdges(skia, paintImage(skia, size, 'white'))).toBeUndefined();
  },
);
