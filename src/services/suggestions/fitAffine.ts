import { invertMatrix, multiplyMatrices, type Matrix3, type Point } from '../imaging/geometry';

export interface PointPair {
  source: Point;
  target: Point;
  weight: number;
}

/** The weighted least-squares affine map. The sources of `pairs` must not be collinear. */
export function fitAffine(pairs: readonly PointPair[]): Matrix3 {
  function sumOuterProducts(side: 'source' | 'target'): Matrix3 {
    const sum = Array<number>(9).fill(0);
    for (const pair of pairs) {
      const left = [pair[side].x, pair[side].y, 1];
      const right = [pair.source.x, pair.source.y, 1];
      sum.forEach((_, index) => {
        sum[index] += pair.weight * left[Math.floor(index / 3)] * right[index % 3];
      });
    }
    return sum;
  }

  return multiplyMatrices(sumOuterProducts('target'), invertMatrix(sumOuterProducts('source')));
}
