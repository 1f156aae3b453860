import { findPlacementProblem, INITIAL_FRAMING_LIMITS, isTurnedAway } from './framing';

const frameSize = { width: 480, height: 640 };

function createFace(x, y, width) {
  return { box: { x, y, width, height: width }, score: 0.9, rollAngle: 0 };
}

function createLandmarks(noseTip, angle = 0) {
  const farCorner = { x: 100 * Math.cos(angle), y: 100 * Math.sin(angle) };
  return {
    leftEye: { left: { x: 0, y: 0 } },
    rightEye: { right: farCorner },
    noseTip,
    region: { angle },
  };
}

test('a small face in the background is not a framing problem', () => {
  const face = createFace(120, 200, 240);

  expect(
    findPlacementProblem(face, [face, createFace(0, 0, 60)], frameSize, INITIAL_FRAMING_LIMITS),
  ).toBeUndefined();
});

test.each([
  [50, false],
  [25, true],
  [75, true],
])('a nose tip at %d percent of the eye span is turned away: %s', (x, expected) => {
  expect(isTurnedAway(createLandmarks({ x, y: 40 }), INITIAL_FRAMING_LIMITS)).toBe(expected);
});

test('a head tilted sideways is not turned away', () => {
  const landmarks = createLandmarks({ x: -40, y: 50 }, Math.PI / 2);

  expect(isTurnedAway(landmarks, INITIAL_FRAMING_LIMITS)).toBe(false);
});
