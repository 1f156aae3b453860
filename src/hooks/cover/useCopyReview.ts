import { useMemo } from 'react';

import { listExposingFields } from '../../services/redaction/fields';
import { placeRegions, type NamedField, type PlacedRegion } from '../../services/redaction/region';
import { listSides, type CoverSide } from '../../store/cover/coverJob';
import { useCoverStore } from '../useStores';

export interface CopyReview {
  /** The regions that are on a page, of both sides. */
  regions: PlacedRegion[];
  /** Sides whose detection is running or has failed, so nothing on them is hidden by default. */
  uncheckedSides: CoverSide[];
  exposingFields: NamedField[];
}

/** What the holder should know about the whole copy before it is shared. */
export function useCopyReview(): CopyReview {
  const sidesByName = useCoverStore((state) => state.sides);
  const allRegions = useCoverStore((state) => state.history.present.regions);
  return useMemo(() => {
    const sides = listSides(sidesByName);
    const regions = sides.flatMap(({ name, crop }) => placeRegions(allRegions, name, crop));
    return {
      regions,
      uncheckedSides: sides.filter((side) => side.detection.status !== 'done'),
      exposingFields: listExposingFields(regions),
    };
  }, [sidesByName, allRegions]);
}
