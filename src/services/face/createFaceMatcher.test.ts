import { createTestInference, loadTestSkia } from '../../../test/support/runtimes';
import { loadPhoto, renderSelfieFrame } from '../../../test/support/selfieFrames';
import { decodeImage, ImageDecodeError } from '../imaging/raster';
import { createFaceMatcher } from './createFaceMatcher';
import { isHolderConfirmed } from './matchScore';

const FRAME_INTERVAL_MS = 4000;
const inference = createTestInference();
let skia;
let matcher;
let nowMs = 0;
const enrolledFaces = {};

const openEyes = { rollDegrees: 6 };
const closedEyes = { rollDegrees: 6, hasClosedEyes: true };

/** Shows one frame for each face in turn and returns the progress after the last. */
async function showFaces(portrait, faces) {
  const attempt = enrolledFaces[portrait].startAttempt();
  let progress;
  for (const face of faces) {
    nowMs += FRAME_INTERVAL_MS;
    progress = await attempt.addFrame(renderSelfieFrame(skia, [face]));
  }
  return progress;
}

beforeAll(async () => {
  skia = await loadTestSkia();
  const clock = { getNow: () => new Date(nowMs) };
  matcher = createFaceMatcher(skia, inference, clock, (length) => new Uint8Array(length));
  for (const person of ['collins', 'hopper']) {
    enrolledFaces[person] = await matcher.enrollPortrait(loadPhoto(skia, person));
  }
});

describe('with the real models', () => {
  const untilPrompt = [openEyes, openEyes, openEyes];

  test('the person in the portrait is confirmed after a blink', async () => {
    const { result } = await showFaces('collins', [...untilPrompt, closedEyes, openEyes]);

    expect(isHolderConfirmed(result)).toBe(true);
  });

  test('another person who blinks is live but scores under 0.80', async () => {
    const { result } = await showFaces('hopper', [...untilPrompt, closedEyes, openEyes]);

    expect(result.liveness).toBe('passed');
    expect(result.score).toBeLessThan(0.8);
  });

  test('a repeated still photo of the holder fails liveness', async () => {
    const { result } = await showFaces('collins', Array(6).fill(openEyes));

    expect(result.liveness).toBe('no_blink');
    expect(result.score).toBeGreaterThan(0.8);
  });

  test('tilting a still photo so that its eyes narrow is not a blink', async () => {
    const [stretched, flattened] = [{ verticalScale: 1.25 }, { verticalScale: 0.6 }];

    const { stage } = await showFaces('collins', [stretched, stretched, stretched, flattened]);

    expect(stage).not.toBe('open_eyes');
  });

  test('a photo of the holder followed by another person blinking fails liveness', async () => {
    const photo = { person: 'hopper' };

    const { result } = await showFaces('hopper', [photo, photo, photo, closedEyes]);

    expect(result.liveness).toBe('face_changed');
  });

  test.each([
    ['no_face', [], 1],
    ['too_dark', [], 0.1],
    ['too_dark', [{}], 0.12],
    ['too_far', [{ faceWidth: 0.24 }], 1],
    ['too_close', [{ faceWidth: 0.95 }], 1],
    ['off_center', [{ centerY: 0.24, faceWidth: 0.4 }], 1],
    [
      'multiple_faces',
      [
        { centerX: 0.27, faceWidth: 0.33 },
        { person: 'hopper', centerX: 0.75, faceWidth: 0.33 },
      ],
      1,
    ],
  ])('reports %s for faces %j at exposure %d', async (problem, faces, exposure) => {
    const frame = renderSelfieFrame(skia, faces, exposure);

    const progress = await enrolledFaces.collins.startAttempt().addFrame(frame);

    expect(progress).toEqual({ stage: 'framing', problem });
  });

  test('a face that drifts a little after the attempt began does not restart it', async () => {
    const progress = await showFaces('collins', [...untilPrompt, { centerY: 0.26 }]);

    expect(progress.stage).toBe('close_eyes');
  });

  test('a portrait without a face is not enrolled', async () => {
    const portrait = decodeImage(skia, renderSelfieFrame(skia, []));

    expect(await matcher.enrollPortrait(portrait)).toBeUndefined();
  });

  test('a frame that is not an image is rejected with ImageDecodeError', async () => {
    const attempt = enrolledFaces.collins.startAttempt();

    await expect(attempt.addFrame(Uint8Array.of(1, 2, 3))).rejects.toThrow(ImageDecodeError);
  });
});
