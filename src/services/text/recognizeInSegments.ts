import { CHARACTER_CLASSES, type LineProbabilities } from './lineProbabilities';
import { getAspectRatio, toOrientedBox, type OrientedBox } from './orientedBox';
import type { TextReader } from './textReader';

const MAX_SEGMENT_ASPECT_RATIO = 8;
/** Context on each side of a segment, as a fraction of its width. */
const OVERLAP = 0.1;

/**
 * Recognises a long line as overlapping segments and joins their outputs. The model was trained on
 * short lines: on long ones it replaces letters with likelier digits, or reads nothing at all.
 */
export async function recognizeInSegments(
  reader: TextReader,
  box: OrientedBox,
  stretch: number,
): Promise<LineProbabilities> {
  const segmentCount = Math.ceil(getAspectRatio(box) / MAX_SEGMENT_ASPECT_RATIO);
  const segmentWidth = box.width / segmentCount;
  const parts: Float32Array[] = [];
  for (let index = 0; index < segmentCount; index++) {
    const segment = toOrientedBox(box, {
      x: (index - OVERLAP) * segmentWidth - box.width / 2,
      y: -box.height / 2,
      width: (1 + 2 * OVERLAP) * segmentWidth,
      height: box.height,
    });
    const { data, stepCount } = await reader.recognizeBox(segment, stretch);
    const margin = Math.round((stepCount * OVERLAP) / (1 + 2 * OVERLAP)) * CHARACTER_CLASSES.length;
    parts.push(data.subarray(margin, data.length - margin));
  }

  const data = new Float32Array(parts.reduce((sum, part) => sum + part.length, 0));
  parts.forEach((part, index) => data.set(part, index * parts[0].length));
  return { data, stepCount: data.length / CHARACTER_CLASSES.length };
}
