import { getBoxCorners, getDistance, transformPoint, type Matrix3 } from '../imaging/geometry';
import { locateText, type TextLine } from '../text/textLine';
import { CARD_SIZE, type CardLayout } from './dniLayouts';
import { fitAffine, type PointPair } from './fitAffine';

export interface Registration {
  layout: CardLayout;
  /** From card coordinates to the image. */
  matrix: Matrix3;
  anchorCount: number;
}

/** An anchor (`source`) and a place in the image where its pattern matched (`target`). */
interface AnchorMatch extends PointPair {
  angle: number;
}

const CARD_CORNERS = getBoxCorners({ x: 0, y: 0, ...CARD_SIZE });
const MIN_ANCHOR_COUNT = 4;
/** In card units. */
const MIN_BASELINE_LENGTH = 150;
const MAX_ANCHOR_ERROR = 16;
const MAX_ANGLE_ERROR = 0.15;
const MAX_MATCH_COUNT_PER_ANCHOR = 4;
/** Keeps the affine fit near the similarity in directions in which the anchors hardly spread. */
const CORNER_WEIGHT = 0.01;

/** The layout with the most anchors in consistent positions among `lines`, wherever the card lies. */
export function registerLayout(
  layouts: readonly CardLayout[],
  lines: readonly TextLine[],
): Registration | undefined {
  return layouts
    .flatMap((layout) => fitLayout(layout, findMatches(layout, lines)) ?? [])
    .sort((first, second) => second.anchorCount - first.anchorCount)[0];
}

function findMatches({ anchors }: CardLayout, lines: readonly TextLine[]): AnchorMatch[] {
  return anchors.flatMap(([pattern, x, y]) =>
    lines
      .filter((line) => pattern.test(line.text))
      .slice(0, MAX_MATCH_COUNT_PER_ANCHOR)
      .map((line) => {
        const { index, 0: text } = pattern.exec(line.text) as RegExpExecArray;
        const target = locateText(line, index, text.length);
        return { source: { x, y }, target, weight: 1, angle: line.box.angle };
      }),
  );
}

/** Tries the similarity through every two matches, then refines the one that most matches support. */
function fitLayout(layout: CardLayout, matches: readonly AnchorMatch[]): Registration | undefined {
  const [best] = matches
    .flatMap((first, index) =>
      matches.slice(index + 1).flatMap((second) => {
        const matrix = fitSimilarity(first, second);
        return matrix ? [{ matrix, inliers: findInliers(matrix, matches) }] : [];
      }),
    )
    .sort((first, second) => second.inliers.length - first.inliers.length);
  if (!best || best.inliers.length < MIN_ANCHOR_COUNT) return undefined;

  const corners = CARD_CORNERS.map((source) => ({
    source,
    target: transformPoint(best.matrix, source),
    weight: CORNER_WEIGHT,
  }));
  const inliers = findInliers(fitAffine([...best.inliers, ...corners]), matches);
  return { layout, matrix: fitAffine([...inliers, ...corners]), anchorCount: inliers.length };
}

/** `undefined` when the anchors are too close, or the rotation disagrees with the text's. */
function fitSimilarity(first: AnchorMatch, second: AnchorMatch): Matrix3 | undefined {
  const sourceLength = getDistance(first.source, second.source);
  if (sourceLength < MIN_BASELINE_LENGTH) return undefined;
  const angle =
    Math.atan2(second.target.y - first.target.y, second.target.x - first.target.x) -
    Math.atan2(second.source.y - first.source.y, second.source.x - first.source.x);
  if (Math.cos(angle - first.angle) < Math.cos(MAX_ANGLE_ERROR)) return undefined;

  const scale = getDistance(first.target, second.target) / sourceLength;
  const [a, b] = [scale * Math.cos(angle), scale * Math.sin(angle)];
  const { source, target } = first;
  const offsetX = target.x - a * source.x + b * source.y;
  const offsetY = target.y - b * source.x - a * source.y;
  return [a, -b, offsetX, b, a, offsetY, 0, 0, 1];
}

function findInliers(matrix: Matrix3, matches: readonly AnchorMatch[]): AnchorMatch[] {
  const maxDistance = MAX_ANCHOR_ERROR * Math.hypot(matrix[0], matrix[3]);
  return matches.filter(
    ({ source, target }) => getDistance(transformPoint(matrix, source), target) < maxDistance,
  );
}
