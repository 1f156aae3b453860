import { coverLimits } from '../../config/limits';
import { clipPolygon, getPolygonArea } from '../imaging/polygon';
import type { Box } from '../imaging/geometry';
import type { Crop } from './crop';
import { isHiddenByPreset, type PresetName } from './presets';
import { isNamedField, mapBoxToPhoto, type Region, type SideName } from './region';
import { hideWithRepeats, revealWithRepeats } from './repeats';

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

/** Sets every named field. What the holder has drawn over stays hidden; `custom` changes nothing. */
export function applyPreset(edits: Edits, presetName: PresetName): Edits {
  if (presetName === 'custom') return { ...edits, presetName };
  const fields = edits.regions.filter((region) => isNamedField(region.label));
  const hiddenFields = fields.filter(
    (field) => isHiddenByPreset(presetName, field.label) || isUnderDrawnBox(field, edits.regions),
  );
  const regions = hideWithRepeats(revealWithRepeats(edits.regions, fields), hiddenFields);
  return { regions, presetName };
}

/** Adds a hidden box, given in page pixels. A side at its limit is left as it is. */
export function drawRegion(edits: Edits, sideName: SideName, crop: Crop, box: Box): Edits {
  if (countFreeRegions(edits.regions, sideName) <= 0) return edits;
  const drawn: Region = {
    id: getNextRegionId(edits.regions),
    sideName,
    quad: mapBoxToPhoto(box, crop),
    label: 'drawn',
    repeatedLabels: [],
    isHidden: true,
  };
  return hideCoveredRegions({ ...edits, regions: [...edits.regions, drawn] }, drawn);
}

function hideCoveredRegions(edits: Edits, cover: Region): Edits {
  const coveredIds = edits.regions
    .filter((region) => region.label !== 'drawn' && isUnderDrawnBox(region, [cover]))
    .map((region) => region.id);
  return setRegionsHidden(edits, coveredIds, true);
}

/** Whether the holder has hidden the value in `region` by drawing over most of it. */
export function isUnderDrawnBox(region: Region, regions: readonly Region[]): boolean {
  const minArea = COVERED_AREA_RATIO * getPolygonArea(region.quad);
  return regions.some(
    ({ label, isHidden, sideName, quad }) =>
      label === 'drawn' &&
      isHidden &&
      sideName === region.sideName &&
      getPolygonArea(clipPolygon(region.quad, quad)) >= minArea,
  );
}

export function setRegionBox(edits: Edits, id: number, crop: Crop, box: Box): Edits {
  const quad = mapBoxToPhoto(box, crop);
  const regions = edits.regions.map((region) => (region.id === id ? { ...region, quad } : region));
  const moved = regions.find((region) => region.id === id);
  return moved ? hideCoveredRegions({ ...edits, regions }, moved) : edits;
}

export function deleteRegions(edits: Edits, isDeleted: (region: Region) => boolean): Edits {
  return { ...edits, regions: edits.regions.filter((region) => !isDeleted(region)) };
}
