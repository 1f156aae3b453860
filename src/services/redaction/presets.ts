import type { NamedField, RegionLabel } from './region';

export const presetNames = ['landlord', 'hotel', 'carRental', 'custom'] as const;
export type PresetName = (typeof presetNames)[number];

/** With these a stranger can unlock the chip or sign as the holder. */
const DEFAULT_HIDDEN_FIELDS: readonly NamedField[] = ['mrz', 'can', 'signature'];

const hiddenFieldsByPreset: Record<PresetName, readonly NamedField[]> = {
  landlord: [
    ...DEFAULT_HIDDEN_FIELDS,
    'photo',
    'documentNumber',
    'birthDate',
    'issueDate',
    'sex',
    'nationality',
    'birthplace',
    'parents',
    'issuingOffice',
  ],
  hotel: [...DEFAULT_HIDDEN_FIELDS, 'photo', 'birthplace', 'parents', 'issuingOffice'],
  carRental: [
    ...DEFAULT_HIDDEN_FIELDS,
    'issueDate',
    'sex',
    'birthplace',
    'parents',
    'issuingOffice',
  ],
  custom: DEFAULT_HIDDEN_FIELDS,
};

export function isHiddenByPreset(presetName: PresetName, label: RegionLabel): boolean {
  return hiddenFieldsByPreset[presetName].some((field) => field === label);
}
