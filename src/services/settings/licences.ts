export interface Licence {
  name: string;
  /** An SPDX expression. A notice for fonts, models or data states its terms in `text` alone. */
  spdxId?: string;
  text: string;
}

/** The format of `assets/licences.json`. Many packages share one text, which is stored once. */
export interface LicenceFile {
  entries: (Omit<Licence, 'text'> & { textIndex: number })[];
  texts: string[];
}

/** Evaluates the licence file on first use, not at launch. */
export async function loadLicences(): Promise<Licence[]> {
  const { entries, texts }: LicenceFile = (await import('../../../assets/licences.json')).default;
  return entries.map(({ textIndex, ...entry }) => ({ ...entry, text: texts[textIndex] }));
}
