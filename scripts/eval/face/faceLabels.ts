import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { parse } from 'csv-parse/sync';
import { z } from 'zod';

const faceLabelSchema = z.object({
  file: z.string().min(1),
  dataset: z.string().toLowerCase(),
  identity: z.string(),
  role: z.enum(['chip', 'selfie', 'eye_state']),
  eye_state: z.enum(['open', 'closed', 'unknown']),
});

export type FaceLabel = z.infer<typeof faceLabelSchema>;

export function readFaceLabels(facesDirectory: string): FaceLabel[] {
  const labelsPath = path.join(facesDirectory, 'labels.csv');
  if (!existsSync(labelsPath)) throw new Error(`${labelsPath} does not exist`);

  const options = { columns: true, bom: true, trim: true, skip_empty_lines: true } as const;
  const labels = z.array(faceLabelSchema).safeParse(parse(readFileSync(labelsPath), options));
  if (!labels.success) {
    const [{ path: issuePath, message }] = labels.error.issues;
    const [rowIndex, column] = issuePath;
    throw new Error(`${labelsPath}, row ${Number(rowIndex) + 1}, ${String(column)}: ${message}`);
  }
  if (labels.data.length === 0) throw new Error(`${labelsPath} has no rows`);
  return labels.data;
}
