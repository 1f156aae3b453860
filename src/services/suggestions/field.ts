import type { FieldLabel } from '../../ports/textDetector';
import { getIntersectionArea } from '../imaging/geometry';
import { getLocalBounds, type OrientedBox } from '../text/orientedBox';

/** A suggestion before padding, in pixels of the working image. */
export interface Field {
  box: OrientedBox;
  label: FieldLabel;
  repeatedLabels?: readonly FieldLabel[];
  text?: string;
}

/** The fraction of `inner` that lies in `outer`. */
export function getCoverage(inner: OrientedBox, outer: OrientedBox): number {
  const bounds = getLocalBounds(outer, [inner]);
  const area = getIntersectionArea(bounds, getLocalBounds(outer, [outer]));
  return area / (bounds.width * bounds.height);
}
