import path from 'node:path';

import { z } from 'zod';

import { answerSchema } from '../../src/services/answer/answerPayload';
import { linkParametersSchema } from '../../src/services/request/linkSchemas';
import { PROJECT_DIRECTORY } from '../support/projectDirectory';

const SCHEMA_DIRECTORY = path.join(PROJECT_DIRECTORY, 'docs/schemas');

/** The published JSON Schemas, generated from the zod schemas that the app uses. */
export function listJsonSchemas(): { filePath: string; schema: object }[] {
  return Object.entries({ request: linkParametersSchema, answer: answerSchema }).map(
    ([name, schema]) => ({
      filePath: path.join(SCHEMA_DIRECTORY, `${name}.schema.json`),
      schema: z.toJSONSchema(schema, { io: 'input' }),
    }),
  );
}
