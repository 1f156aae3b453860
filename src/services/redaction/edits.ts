import { coverLimits } from '../../config/limits';
import { getIntersectionArea, type Box } from '../imaging/geometry';
import type { Crop } from './crop';
import { isHiddenByPreset, type PresetName } from './presets';
import { isNamedField, mapBoxToPhoto, placeRegions, type Region, type SideName } from './region';
import { hideWithRepeats, revealWithRepeats } from './repeats';

/** A drawn box over this much of a suggestion hides that value, and so its repeats. */
const COVERED_AREA_RATIO = 0.7;

/** What undo and redo restore. */
export interface Edits {
  regions: readonly Region[];
  presetName: PresetName;
}

export const EMPTY_EDITS: Edits = { regions: [], presetName: 'custom' };

export function getNextRegionId(regions: readonly Region[]): number {
  return Math.max(0, ...regions.map((region) => region.id)) + 1;
}

export function countFreeRegions(regions: readonly Region[], sideName: SideName): number {
  const usedCount = regions.filter((region) => region.sideName === sideName).length;
  return coverLimits.maxRegionCountPerSide - usedCount;
}

export function setRegionsHidden(edits: Edits, ids: readonly number[], isHidden: boolean): Edits {
  const targets = edits.regions.filter((region) => ids.includes(region.id));
  const regions = (isHidden ? hideWithRepeats : revealWithRepeats)(edits.regions, targets);
  const changesField = targets.some((target) => isNamedField(target.label));
  return { regions, presetName: changesField ? 'custom' : edits.presetName };
}

/** Sets every named field. Drawn boxes stay as they are, and `custom` changes no region. */
export function applyPreset(edits: Edits, presetName: PresetName): Edits {
  if (presetName === 'custom') return { ...edits, presetName };
  const fields = edits.regions.filter((region) => isNamedField(region.label));
  const hiddenFields = fields.filter(({ label }) => isHiddenByPreset(presetName, label));
  const regions = hideWithRepeats(revealWithRepeats(edits.regions, fields), hiddenFields);
  return { regions, presetName };
}

/** Adds a hidden box, given in page pixels. A side at its limit is left as it is. */
export function drawRegion(edits: Edits, sideName: SideName, crop: Crop, box: Box): Edits {
  if (countFreeRegions(edits.regions, sideName) <= 0) return edits;
  const coveredIds = placeRegions(edits.regions, sideName, crop)
    .filter((region) => region.label !== 'drawn' && isMostlyCovered(region.box, box))
    .map((region) => region.id);
  const { regions, presetName } = setRegionsHidden(edits, coveredIds, true);
  const drawn: Region = {
    id: getNextRegionId(regions),
    sideName,
    quad: mapBoxToPhoto(box, crop),
    label: 'drawn',
    repeatedLabels: [],
    isHidden: true,
  };
  return { regions: [...regions, drawn], presetName };
}

export function isMostlyCovered(box: Box, cover: Box): boolean {
  return getIntersectionArea(box, cover) >= COVERED_AREA_RATIO * box.width * box.height;
}

export function setRegionBox(edits: Edits, id: number, crop: Crop, box: Box): Edits {
  const quad = mapBoxToPhoto(box, crop);
  const regions = edits.regions.map((region) => (region.id === id ? { ...region, quad } : region));
  return { ...edits, regions };
}

export function deleteRegions(edits: Edits, isDeleted: (region: Region) => boolean): Edits {
  return { ...edits, regions: edits.regions.filter((region) => !isDeleted(region)) };
}
