import type { MrzFields } from './mrzFields';

/** Start and exclusive end in the concatenated lines. */
export type MrzRange = readonly [number, number];

/** The document number, the two dates and the composite ranges are each followed by a check digit. */
export interface MrzLayout {
  format: MrzFields['format'];
  length: number;
  name: MrzRange;
  documentNumber: MrzRange;
  nationality: MrzRange;
  birthDate: MrzRange;
  sex: MrzRange;
  expiryDate: MrzRange;
  optionalData: readonly MrzRange[];
  composite: readonly MrzRange[];
}

/** Doc 9303-5 §4.2.2, 9303-6 §4.2.2 and 9303-4 §4.2.2. */
export const mrzLayouts: readonly MrzLayout[] = [
  {
    format: 'TD1',
    length: 90,
    name: [60, 90],
    documentNumber: [5, 14],
    nationality: [45, 48],
    birthDate: [30, 36],
    sex: [37, 38],
    expiryDate: [38, 44],
    optionalData: [
      [15, 30],
      [48, 59],
    ],
    composite: [
      [5, 37],
      [38, 45],
      [48, 59],
    ],
  },
  {
    format: 'TD2',
    length: 72,
    name: [5, 36],
    documentNumber: [36, 45],
    nationality: [46, 49],
    birthDate: [49, 55],
    sex: [56, 57],
    expiryDate: [57, 63],
    optionalData: [[64, 71]],
    composite: [
      [36, 46],
      [49, 56],
      [57, 71],
    ],
  },
  {
    format: 'TD3',
    length: 88,
    name: [5, 44],
    documentNumber: [44, 53],
    nationality: [54, 57],
    birthDate: [57, 63],
    sex: [64, 65],
    expiryDate: [65, 71],
    optionalData: [[72, 86]],
    composite: [
      [44, 54],
      [57, 64],
      [65, 87],
    ],
  },
];
