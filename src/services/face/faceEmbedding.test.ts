import { transformPoint } from '../imaging/geometry';
import { fitSimilarityMatrix } from './faceEmbedding';
import { createRegionMatrix } from './modelInput';

test('fitSimilarityMatrix recovers a rotation, scale and translation', () => {
  const region = { center: { x: 30, y: -12 }, sideLength: 250, angle: 0.4 };
  const expectedMatrix = createRegionMatrix(region, 112);
  const sources = [
    { x: 0, y: 0 },
    { x: 40, y: 3 },
    { x: 18, y: 50 },
  ];
  const targets = sources.map((point) => transformPoint(expectedMatrix, point));

  expect(fitSimilarityMatrix(sources, targets)).toEqual(
    expectedMatrix.map((value) => expect.closeTo(value, 8)),
  );
});
