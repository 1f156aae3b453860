import { createSuggestion, paintJpeg } from '../../../test/support/coverFixtures';
import { loadTestSkia } from '../../../test/support/runtimes';
import { moveCorner, rotateQuad } from '../../services/redaction/crop';
import { drawRegion } from '../../services/redaction/edits';
import { createCoverStore } from './coverStore';

const PHOTO_SIZE = { width: 320, height: 80 };
const COPY = { size: PHOTO_SIZE, jpegBytes: Uint8Array.of(1), dataUri: '' };
const ZONE_ANALYSIS = {
  documentKind: 'passport',
  issuingCountry: 'ESP',
  documentNumber: 'PAA123456',
  suggestions: [createSuggestion('mrz')],
};

let services;
let getState;
let photoBytes;
/** One entry per call of the detector. */
let detections;

beforeEach(async () => {
  const skia = await loadTestSkia();
  photoBytes = paintJpeg(skia, PHOTO_SIZE, 'white');
  detections = [];
  services = {
    skia,
    textDetector: {
      analyzeDocument: (_, signal) =>
        new Promise((resolve) => detections.push({ signal, resolve })),
    },
    temporaryFiles: { writeExport: jest.fn(async () => 'file:///copy') },
    validationLog: { addValidation: jest.fn(async (draft) => draft) },
    shareSheet: { shareFile: jest.fn(async () => {}) },
  };
  getState = createCoverStore(services).getState;
});

async function addSide(sideName) {
  await getState().draftPhoto(sideName, photoBytes);
  getState().acceptDraft();
}

async function finishDetection(index = 0) {
  await detections[index].resolve(ZONE_ANALYSIS);
}

function drawBox(sideName) {
  const box = { x: 900, y: 200, width: 100, height: 50 };
  getState().applyEdit((edits) =>
    drawRegion(edits, sideName, getState().sides[sideName].crop, box),
  );
}

function recropFront(changeQuad) {
  getState().draftSide('front');
  getState().setDraftQuad(changeQuad(getState().draft.quad));
  getState().acceptDraft();
}

function listHidden() {
  return getState()
    .history.present.regions.filter((region) => region.isHidden)
    .map(({ sideName, label }) => `${sideName} ${label}`);
}

test('undo does not take back a zone that was found after the edit', async () => {
  await addSide('front');
  drawBox('front');
  await finishDetection();

  getState().undoEdit();

  expect(listHidden()).toEqual(['front mrz']);
});

test('a rotation keeps the running detection, and its result', async () => {
  await addSide('front');
  recropFront(rotateQuad);

  await finishDetection();

  expect([detections.length, listHidden()]).toEqual([1, ['front mrz']]);
  expect(getState().sides.front.crop.size).toEqual({ width: 400, height: 1600 });
});

test('a new crop is analysed again, as it may show a new zone', async () => {
  await addSide('front');
  await finishDetection();

  recropFront((quad) => moveCorner(quad, 2, { x: 310, y: 76 }, PHOTO_SIZE));

  expect(getState().sides.front.detection.status).toBe('running');
});

test("a retake drops that side's regions and its late result, and keeps the other side's", async () => {
  await addSide('front');
  await addSide('back');
  drawBox('front');
  drawBox('back');

  await addSide('back');
  await finishDetection(1);

  expect(listHidden()).toEqual(['front drawn']);
});

test('undo does not bring back the regions of a removed side', async () => {
  await addSide('back');
  drawBox('back');
  drawBox('back');

  getState().removeBack();
  getState().undoEdit();

  expect(listHidden()).toEqual([]);
});

test('ending the flow disposes each image once and aborts detection', async () => {
  await addSide('front');
  const { photo, page } = getState().sides.front;
  const spies = [photo, page].map((image) => jest.spyOn(image, 'dispose'));

  getState().endFlow();

  expect(spies.map((spy) => spy.mock.calls.length)).toEqual([1, 1]);
  expect(detections[0].signal.aborted).toBe(true);
});

test('a photo that is imported after the flow ended is dropped', async () => {
  const importing = getState().draftPhoto('front', photoBytes);

  getState().endFlow();
  await importing;

  expect(getState().draft).toBeUndefined();
});

test('the row has the last four characters of the number and nothing more of it', async () => {
  await addSide('front');
  await finishDetection();

  await getState().exportCopy(COPY, 'jpeg');

  expect(getState().exported.validation).toEqual({
    type: 'cover',
    status: 'completed',
    exportFormat: 'jpeg',
    documentKind: 'passport',
    issuingCountry: 'ESP',
    docNumberLast4: '3456',
  });
});

test.each([
  ['file', 'temporaryFiles', 'writeExport'],
  ['log', 'validationLog', 'addValidation'],
])('a failure at stage "%s" shares nothing and keeps the job', async (stage, service, method) => {
  await addSide('front');
  services[service][method].mockRejectedValue(new Error('No space left on device'));

  await expect(getState().exportCopy(COPY, 'jpeg')).rejects.toMatchObject({ stage });

  expect(services.shareSheet.shareFile).not.toHaveBeenCalled();
  expect(getState().sides.front).toBeDefined();
});
