import type { Suggestion } from '../../ports/textDetector';
import { getIntersectionArea, type Box } from '../imaging/geometry';
import type { Crop } from './crop';
import { countFreeRegions, getNextRegionId, isUnderDrawnBox, type Edits } from './edits';
import { isHiddenByPreset } from './presets';
import {
  isNamedField,
  mapBoxToPhoto,
  projectRegions,
  type ProjectedRegion,
  type Region,
  type SideName,
} from './region';
import { findVisibleRepeats } from './repeats';

/** Plain text never uses up the last regions of a side, so that the holder can still draw. */
const RESERVED_REGION_COUNT = 20;

/**
 * Adds the suggestions for one page, hiding the preset's fields, what the holder has drawn over and
 * the repeats of hidden values. They replace the side's visible suggestions; hidden and drawn
 * regions always stay.
 */
export function addSuggestions(
  edits: Edits,
  sideName: SideName,
  crop: Crop,
  suggestions: readonly Suggestion[],
): Edits {
  const kept = edits.regions.filter(
    (region) => region.sideName !== sideName || region.isHidden || region.label === 'drawn',
  );
  const firstId = getNextRegionId(edits.regions);
  const projected = projectRegions(kept, sideName, crop);
  const added = selectSuggestions(suggestions, projected, countFreeRegions(kept, sideName)).map(
    ({ box, ...description }, index): Region => ({
      ...description,
      id: firstId + index,
      sideName,
      quad: mapBoxToPhoto(box, crop),
      isHidden: false,
    }),
  );
  const targets = added.filter(
    (region) => isHiddenByPreset(edits.presetName, region.label) || isUnderDrawnBox(region, kept),
  );
  const sources = [...kept.filter((region) => region.isHidden), ...targets];
  const hidden = new Set([...targets, ...findVisibleRepeats(added, sources)]);
  const addedRegions = added.map((region) => ({ ...region, isHidden: hidden.has(region) }));
  return { ...edits, regions: [...kept, ...addedRegions] };
}

/** The suggestions that are new to the side and fit its limit, named fields first. */
function selectSuggestions(
  suggestions: readonly Suggestion[],
  projected: readonly ProjectedRegion[],
  freeCount: number,
): Suggestion[] {
  const newSuggestions = suggestions.filter(
    ({ label, box }) =>
      !projected.some((region) => region.label === label && isContained(box, region.box)),
  );
  const fields = newSuggestions.filter(({ label }) => isNamedField(label));
  const plainTextCount = freeCount - fields.length - RESERVED_REGION_COUNT;
  const plainText = newSuggestions.filter(({ label }) => !isNamedField(label));
  return [...fields, ...plainText.slice(0, Math.max(0, plainTextCount))];
}

function isContained(inner: Box, outer: Box): boolean {
  return getIntersectionArea(inner, outer) >= inner.width * inner.height - 1;
}
