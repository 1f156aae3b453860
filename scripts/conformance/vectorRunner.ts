import type { z } from 'zod';

/** One file's object, or one entry of its `cases` merged over the file's other fields. */
export type Vector = Record<string, unknown>;

export interface VectorRunner {
  name: string;
  /** Decides by the vector's fields, never by its file name. */
  canRun(vector: Vector): boolean;
  /** Throws if the product disagrees with the vector. */
  run(vector: Vector): Promise<void> | void;
}

/** Creates a runner for the vectors that match `schema`. `run` receives the parsed vector. */
export function defineRunner<Schema extends z.ZodType>(
  name: string,
  schema: Schema,
  run: (vector: z.output<Schema>) => Promise<void> | void,
): VectorRunner {
  return {
    name,
    canRun: (vector) => schema.safeParse(vector).success,
    run: (vector) => run(schema.parse(vector)),
  };
}
