import { isNamedField, type Region } from './region';

/** Whether `candidate` shows the value that `source` shows. */
function isRepeatOf(candidate: Region, source: Region): boolean {
  if (source.valueKey !== undefined && candidate.valueKey === source.valueKey) return true;
  return (
    isNamedField(source.label) &&
    (candidate.label === source.label || candidate.repeatedLabels.includes(source.label))
  );
}

/** The visible regions that show the value of one of `sources`. */
export function findVisibleRepeats<Item extends Region>(
  regions: readonly Item[],
  sources: readonly Region[],
): Item[] {
  return regions.filter(
    (region) => !region.isHidden && sources.some((source) => isRepeatOf(region, source)),
  );
}

/** `region` and the other parts of its field, on both sides. */
export function findFieldRegions(regions: readonly Region[], region: Region): Region[] {
  return regions.filter(({ id, label }) =>
    isNamedField(region.label) ? label === region.label : id === region.id,
  );
}

function setHidden(
  regions: readonly Region[],
  targets: readonly Region[],
  isHidden: boolean,
): Region[] {
  const targetIds = new Set(targets.map((target) => target.id));
  return regions.map((region) => (targetIds.has(region.id) ? { ...region, isHidden } : region));
}

export function hideWithRepeats(regions: readonly Region[], targets: readonly Region[]): Region[] {
  return setHidden(regions, [...targets, ...findVisibleRepeats(regions, targets)], true);
}

/** Reveals `targets` and plain text that equals them. Other fields, such as the zone, stay hidden. */
export function revealWithRepeats(
  regions: readonly Region[],
  targets: readonly Region[],
): Region[] {
  const plainRepeats = regions.filter(
    (region) => region.label === 'text' && targets.some((target) => isRepeatOf(region, target)),
  );
  return setHidden(regions, [...targets, ...plainRepeats], false);
}
