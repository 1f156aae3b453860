import { useMemo } from 'react';

import { listExposingFields } from '../../services/redaction/fields';
import {
  projectRegions,
  type NamedField,
  type ProjectedRegion,
  type SideName,
} from '../../services/redaction/region';
import { listSides } from '../../store/cover/coverJob';
import { useCoverStore } from '../useStores';

/** A side on which nothing is hidden by default, as its detection has given no result. */
export interface UncheckedSide {
  name: SideName;
  status: 'running' | 'failed';
}

export interface CopyReview {
  /** The regions that are on a page, of both sides. */
  regions: ProjectedRegion[];
  uncheckedSides: UncheckedSide[];
  exposingFields: NamedField[];
}

/** What the holder should know about the whole copy before it is shared. */
export function useCopyReview(): CopyReview {
  const sidesByName = useCoverStore((state) => state.sides);
  const allRegions = useCoverStore((state) => state.history.present.regions);
  return useMemo(() => {
    const sides = listSides(sidesByName);
    const regions = sides.flatMap(({ name, crop }) => projectRegions(allRegions, name, crop));
    return {
      regions,
      uncheckedSides: sides.flatMap(({ name, detection: { status } }) =>
        status === 'done' ? [] : [{ name, status }],
      ),
      exposingFields: listExposingFields(regions),
    };
  }, [sidesByName, allRegions]);
}
