/** The outer tag of each elementary file that the app reads (Doc 9303-10 §4.6, §4.7). */
export const fileTags = {
  sod: 0x77,
  dg1: 0x61,
  dg2: 0x75,
  dg11: 0x6b,
  dg14: 0x6e,
  dg15: 0x6f,
} as const;
