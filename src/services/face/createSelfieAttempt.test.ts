import { BLINK_TIMEOUT_MS } from './blinkChallenge';
import { createSelfieAttempt } from './createSelfieAttempt';
import { convertSimilarityToScore } from './matchScore';

const FRAME_INTERVAL_MS = 500;

/** A face whose cosine similarity to the portrait is `similarity`. */
function createSample(eyeAspectRatio, similarity = 0.8) {
  const embedding = [similarity, Math.sqrt(1 - similarity ** 2)];
  return { embedding, eyeAspectRatio, faceAspectRatio: 0.75 };
}

const open = createSample(0.34);
const closed = createSample(0.12);
const otherFace = createSample(0.34, -0.6);
const tooFar = { problem: 'too_far' };
const baselineSamples = [open, open, open];

function repeatUntilTimeout(observation) {
  return Array(BLINK_TIMEOUT_MS / FRAME_INTERVAL_MS).fill(observation);
}

/** Returns the progress after each observation. A `randomByte` of 0 gives the shortest delay. */
async function runAttempt(observations, randomByte = 0, frameIntervalMs = FRAME_INTERVAL_MS) {
  let frameIndex = 0;
  const attempt = createSelfieAttempt({
    portrait: [1, 0],
    getObservation: async () => observations[frameIndex],
    clock: { getNow: () => new Date(frameIndex * frameIntervalMs) },
    randomBytes: () => Uint8Array.of(randomByte),
  });
  const history = [];
  for (; frameIndex < observations.length; frameIndex += 1) {
    history.push(await attempt.addFrame(new Uint8Array()));
  }
  return history;
}

async function getLastProgress(observations) {
  return (await runAttempt(observations)).at(-1);
}

describe('liveness', () => {
  test('passes on open, closed and open eyes', async () => {
    const history = await runAttempt([...baselineSamples, closed, open]);

    expect(history.map(({ stage, result }) => result?.liveness ?? stage)).toEqual([
      'hold_still',
      'hold_still',
      'close_eyes',
      'open_eyes',
      'passed',
    ]);
  });

  test.each([
    [0, 1000],
    [255, 3000],
  ])('with random byte %d the prompt comes after %d ms', async (randomByte, expectedDelayMs) => {
    const history = await runAttempt(Array(10).fill(open), randomByte);

    const promptIndex = history.findIndex(({ stage }) => stage === 'close_eyes');
    expect(promptIndex * FRAME_INTERVAL_MS).toBe(expectedDelayMs);
  });

  test.each([1000, 2500])(
    'passes a holder who takes 5 s for each prompt, at a frame every %d ms',
    async (frameIntervalMs) => {
      const reactionFrameCount = 5000 / frameIntervalMs;
      const observations = [
        ...baselineSamples,
        ...Array(reactionFrameCount).fill(open),
        ...Array(reactionFrameCount + 1).fill(closed),
        open,
      ];

      const history = await runAttempt(observations, 0, frameIntervalMs);

      expect(history.at(-1).result.liveness).toBe('passed');
    },
  );

  test('does not count a blink before the prompt', async () => {
    const progress = await getLastProgress([open, closed, open, open, open]);

    expect(progress.stage).toBe('close_eyes');
  });

  test('gives no prompt while the eyes stay closed', async () => {
    expect((await getLastProgress(Array(30).fill(closed))).stage).toBe('hold_still');
  });

  test('fails when the eyes never close', async () => {
    const { result } = await getLastProgress([...baselineSamples, ...repeatUntilTimeout(open)]);

    expect(result.liveness).toBe('no_blink');
  });

  test('fails when the eyes never open again', async () => {
    const { result } = await getLastProgress([
      ...baselineSamples,
      closed,
      ...repeatUntilTimeout(closed),
    ]);

    expect(result.liveness).toBe('no_blink');
  });

  test('does not read narrow open eyes as a blink', async () => {
    expect((await getLastProgress(Array(6).fill(createSample(0.19)))).stage).toBe('close_eyes');
  });

  test('passes narrow eyes that close', async () => {
    const narrow = createSample(0.19);

    const { result } = await getLastProgress([narrow, narrow, narrow, createSample(0.08), narrow]);

    expect(result.liveness).toBe('passed');
  });

  test('does not read wide eyes that relax as a blink', async () => {
    const wide = createSample(0.45);

    expect((await getLastProgress([wide, wide, wide, createSample(0.25)])).stage).toBe(
      'close_eyes',
    );
  });

  test('does not read a tilted photo, whose whole face shortens, as a blink', async () => {
    const tilted = { ...closed, faceAspectRatio: 0.5 };

    expect((await getLastProgress([...baselineSamples, tilted])).stage).toBe('close_eyes');
  });

  test.each([
    ['the prompt', [...baselineSamples, otherFace]],
    ['the eyes close', [...baselineSamples, closed, otherFace]],
  ])('fails when another face appears after %s', async (_, observations) => {
    expect((await getLastProgress(observations)).result.liveness).toBe('face_changed');
  });

  test('starts again when another face appears before the prompt', async () => {
    const { result } = await getLastProgress([
      otherFace,
      otherFace,
      ...baselineSamples,
      closed,
      open,
    ]);

    expect(result).toEqual({ liveness: 'passed', score: convertSimilarityToScore(0.8) });
  });
});

describe('a framing problem', () => {
  test('never finishes the attempt, and discloses no score', async () => {
    const history = await runAttempt(
      Array(20)
        .fill([...baselineSamples, closed, tooFar])
        .flat(),
    );

    expect(new Set(history.flatMap(Object.keys))).toEqual(new Set(['stage', 'problem']));
  });

  test('discards a blink that was half done', async () => {
    const progress = await getLastProgress([...baselineSamples, closed, tooFar, open]);

    expect(progress.stage).toBe('hold_still');
  });
});

describe('the result', () => {
  test('scores the mean similarity, so that one outlier frame does not pass', async () => {
    const [typical, outlier] = [createSample(0.34, 0.4), createSample(0.34, 0.6)];

    const { result } = await getLastProgress([
      typical,
      outlier,
      typical,
      createSample(0.1, 0.4),
      typical,
    ]);

    expect(result.score).toBeCloseTo(convertSimilarityToScore(0.45));
  });

  test('does not change with later frames', async () => {
    const history = await runAttempt([...baselineSamples, otherFace, closed, open, tooFar]);

    expect(history.at(-1)).toEqual(history[3]);
  });
});
