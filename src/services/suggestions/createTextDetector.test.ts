import {
  idCardBack,
  idCardFront,
  passportPage,
  type Drawing,
} from '../../../dev/camera/specimenDrawings';
import { drawDocument } from '../../../test/support/drawDocument';
import { createTestInference, loadTestSkia } from '../../../test/support/runtimes';
import type { SkiaApi } from '../../ports/skia';
import { DetectionAbortedError } from '../../ports/textDetector';
import { getBoundingBox, getIntersectionArea, transformPoint } from '../imaging/geometry';
import { createTextDetector } from './createTextDetector';

/** Left, top, right and bottom of the ink, in the drawing's coordinates. */
type InkByLabel = Record<string, number[]>;

const frontInk: InkByLabel = {
  photo: [28, 137, 307, 509],
  personalNumber: [382, 99, 620, 130],
  name: [339, 160, 390, 252],
  sex: [339, 285, 351, 302],
  nationality: [447, 285, 490, 302],
  birthDate: [679, 285, 800, 302],
  issueDate: [339, 334, 460, 351],
  expiryDate: [505, 334, 626, 351],
  documentNumber: [339, 385, 470, 402],
  signature: [390, 432, 578, 480],
  can: [671, 451, 805, 477],
};
const backInk: InkByLabel = {
  address: [241, 41, 400, 58],
  birthplace: [241, 188, 332, 205],
  parents: [241, 286, 420, 303],
  mrz: [42, 368, 804, 478],
};
const passportInk: InkByLabel = {
  photo: [120, 260, 310, 480],
  documentNumber: [922, 151, 1070, 170],
  name: [432, 201, 488, 220],
  birthDate: [432, 441, 570, 460],
  sex: [762, 441, 774, 460],
  personalNumber: [922, 441, 1075, 460],
  expiryDate: [432, 521, 570, 540],
  mrz: [66, 728, 1184, 816],
};

const memberCard: Drawing = {
  size: { width: 640, height: 400 },
  draw(canvas) {
    canvas.fillBox({ x: 0, y: 0, width: 640, height: 400 }, 'white');
    canvas.drawText('Library card', { x: 40, y: 100 }, 36, 'black');
    canvas.drawText('Member 4471-2290', { x: 40, y: 250 }, 36, 'black');
  },
};

const inference = createTestInference();
let skia: SkiaApi;

beforeAll(async () => {
  skia = await loadTestSkia();
});

async function analyzeDrawing(drawing: Drawing, inkByLabel: InkByLabel = {}, placement = {}) {
  const { image, matrix } = drawDocument(skia, drawing, placement);
  const analysisPromise = createTextDetector(skia, inference).analyzeDocument(image);
  image.dispose();
  const analysis = await analysisPromise;
  const uncoveredLabels = Object.keys(inkByLabel).filter((label) => {
    const [left, top, right, bottom] = inkByLabel[label];
    const corners = [
      { x: left, y: top },
      { x: right, y: bottom },
    ];
    const ink = getBoundingBox(corners.map((corner) => transformPoint(matrix, corner)));
    return !analysis.suggestions.some(
      (suggestion) =>
        suggestion.label === label &&
        getIntersectionArea(ink, suggestion.box) > 0.999 * ink.width * ink.height,
    );
  });
  return { ...analysis, uncoveredLabels };
}

test('every field on the front of a DNI is covered by a suggestion with its label', async () => {
  const analysis = await analyzeDrawing(idCardFront, frontInk);
  expect(analysis.suggestions.map(({ label }) => label)).not.toContain('mrz');
  expect(analysis).toMatchObject({
    documentKind: 'national_id',
    issuingCountry: 'ESP',
    uncoveredLabels: [],
  });
});

test('the back of a DNI is labelled when it is sideways in an uncropped, large photo', async () => {
  const placement = { size: { width: 2400, height: 3000 }, scale: 2.4, degrees: 270 };
  expect(await analyzeDrawing(idCardBack, backInk, placement)).toMatchObject({
    documentNumber: 'ABC123456',
    uncoveredLabels: [],
  });
});

test('both sides of a DNI on one sheet are labelled', async () => {
  const photocopy: Drawing = {
    size: { width: 856, height: 1140 },
    draw(canvas) {
      idCardBack.draw(canvas);
      canvas.drawPlaced({ x: 0, y: 600 }, 1, () => idCardFront.draw(canvas));
    },
  };
  const analysis = await analyzeDrawing(photocopy, {
    ...backInk,
    signature: [390, 1032, 578, 1080],
  });
  expect(analysis.uncoveredLabels).toEqual([]);
});

test('an upside-down passport is labelled, and its zone repeats the printed values', async () => {
  const analysis = await analyzeDrawing(passportPage, passportInk, { degrees: 180 });
  expect(analysis).toMatchObject({
    documentKind: 'passport',
    issuingCountry: 'ESP',
    documentNumber: 'PAA123456',
    uncoveredLabels: [],
  });
  expect(analysis.suggestions.find(({ label }) => label === 'mrz')?.repeatedLabels).toEqual(
    expect.arrayContaining(['name', 'documentNumber', 'birthDate']),
  );
});

test('any other document gets plain boxes with keys for their repeats', async () => {
  expect(await analyzeDrawing(memberCard)).toMatchObject({
    documentKind: 'other',
    suggestions: [
      { label: 'text', valueKey: 'MEMBER44712290' },
      { label: 'text', valueKey: 'LIBRARYCARD' },
    ],
  });
});

test('a blank image has no suggestions', async () => {
  const blank = { size: { width: 300, height: 40 }, draw() {} };
  expect(await analyzeDrawing(blank)).toMatchObject({ documentKind: 'other', suggestions: [] });
});

test('an abort rejects the analysis and runs no further model', async () => {
  const controller = new AbortController();
  const runModel = jest.fn(inference.runModel);
  const { image } = drawDocument(skia, memberCard);
  const analysis = createTextDetector(skia, { runModel }).analyzeDocument(image, controller.signal);
  controller.abort();
  await expect(analysis).rejects.toThrow(DetectionAbortedError);
  expect(runModel).toHaveBeenCalledTimes(1);
});
