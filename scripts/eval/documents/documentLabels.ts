import path from 'node:path';
import { parseArgs } from 'node:util';

import { z } from 'zod';

import { resolveArgumentPath } from '../../support/command';
import { readInputFile, readJsonFile } from '../../support/readJsonFile';

const pointSchema = z.tuple([z.number(), z.number()]).transform(([x, y]) => ({ x, y }));

const labelSchema = z.object({
  file: z.string(),
  kind: z.string().default('image'),
  mrz: z.object({ format: z.string(), lines: z.array(z.string()).min(2) }).nullish(),
  /** `null` when a reader must return no key; absent when the image is not labelled for it. */
  chipKey: z
    .object({ documentNumber: z.string(), birthDate: z.string(), expiryDate: z.string() })
    .nullish(),
  corners: z.tuple([pointSchema, pointSchema, pointSchema, pointSchema]).nullish(),
});

export type LabeledDocument = z.output<typeof labelSchema> & { readBytes(): Uint8Array };

/** The images of the directory named on the command line of `scriptName`, from its labels.json. */
export function readLabeledDocuments(scriptName: string): LabeledDocument[] {
  const { positionals } = parseArgs({ allowPositionals: true });
  if (positionals.length !== 1) {
    throw new Error(`Usage: npm run ${scriptName} -- <documents_directory>`);
  }
  const directory = resolveArgumentPath(positionals[0]);
  return readJsonFile(path.join(directory, 'labels.json'), z.array(labelSchema)).map((label) => ({
    ...label,
    readBytes: () => readInputFile(path.join(directory, label.file)),
  }));
}

/** The fraction of `outcomes` that are true; `null` when there are none. */
export function getRate(outcomes: readonly boolean[]): number | null {
  if (outcomes.length === 0) return null;
  return Number((outcomes.filter(Boolean).length / outcomes.length).toFixed(4));
}
