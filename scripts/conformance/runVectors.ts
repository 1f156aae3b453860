import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { readJsonFile } from '../support/readJsonFile';
import type { Vector, VectorRunner } from './vectorRunner';

const vectorFileSchema = z.looseObject({ cases: z.array(z.looseObject({})).min(1).optional() });

export interface VectorResult {
  label: string;
  /** Absent if the vector passed. */
  failure?: string;
}

/** Runs every vector in the JSON files under `inputPath`, or in that one file. */
export async function runVectors(
  inputPath: string,
  runners: readonly VectorRunner[],
): Promise<VectorResult[]> {
  const results: VectorResult[] = [];
  for (const filePath of listJsonFiles(inputPath)) {
    const fileLabel = path.relative(inputPath, filePath) || path.basename(filePath);
    try {
      for (const [caseLabel, vector] of readVectors(filePath)) {
        results.push({ label: fileLabel + caseLabel, failure: await findFailure(vector, runners) });
      }
    } catch (error) {
      results.push({ label: fileLabel, failure: describeError(error) });
    }
  }
  return results;
}

function listJsonFiles(inputPath: string): string[] {
  const stats = statSync(inputPath, { throwIfNoEntry: false });
  if (!stats) throw new Error(`${inputPath} does not exist`);
  if (stats.isFile()) return [inputPath];

  const fileNames = readdirSync(inputPath, { recursive: true, encoding: 'utf8' });
  const jsonNames = fileNames.filter((name) => /\.json$/i.test(name)).sort();
  if (jsonNames.length === 0) throw new Error(`${inputPath} holds no JSON file`);
  return jsonNames.map((name) => path.join(inputPath, name));
}

function readVectors(filePath: string): [string, Vector][] {
  const { cases, ...fileFields } = readJsonFile(filePath, vectorFileSchema);
  if (!cases) return [['', fileFields]];
  return cases.map((caseFields, index) => [
    ` [${String(caseFields.id ?? index)}]`,
    { ...fileFields, ...caseFields },
  ]);
}

async function findFailure(
  vector: Vector,
  runners: readonly VectorRunner[],
): Promise<string | undefined> {
  const matchingRunners = runners.filter((runner) => runner.canRun(vector));
  if (matchingRunners.length === 0)
    return `no runner accepts the fields ${Object.keys(vector).join(', ')}`;

  for (const runner of matchingRunners) {
    try {
      await runner.run(vector);
    } catch (error) {
      return `${runner.name}: ${describeError(error)}`;
    }
  }
  return undefined;
}

function describeError(error: unknown): string {
  return (error instanceof Error ? error.message : String(error)).replace(/\s+/g, ' ').trim();
}
