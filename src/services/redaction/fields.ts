import { isNamedField, type NamedField, type Region } from './region';
import { findVisibleRepeats } from './repeats';

const fieldOrder: readonly NamedField[] = [
  'photo',
  'name',
  'personalNumber',
  'documentNumber',
  'birthDate',
  'sex',
  'nationality',
  'issueDate',
  'expiryDate',
  'address',
  'birthplace',
  'parents',
  'issuingOffice',
  'signature',
  'can',
  'mrz',
];

export type Visibility = 'hidden' | 'partlyHidden' | 'readable';

export interface Field {
  label: NamedField;
  regions: Region[];
}

/** The named fields that `regions` show, on either side, in the order of a document. */
export function listFields(regions: readonly Region[]): Field[] {
  return fieldOrder
    .map((label) => ({ label, regions: regions.filter((region) => region.label === label) }))
    .filter((field) => field.regions.length > 0);
}

export function getVisibility(regions: readonly Region[]): Visibility {
  if (regions.every((region) => region.isHidden)) return 'hidden';
  return regions.some((region) => region.isHidden) ? 'partlyHidden' : 'readable';
}

/** The readable fields that give away a hidden value, as the zone does when it is revealed. */
export function listExposingFields(regions: readonly Region[]): NamedField[] {
  const hiddenFields = regions.filter((region) => region.isHidden && isNamedField(region.label));
  return listFields(findVisibleRepeats(regions, hiddenFields)).map((field) => field.label);
}
