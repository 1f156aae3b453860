import { readFileSync } from 'node:fs';

import { listJsonSchemas } from './jsonSchemas';

test('docs/schemas is what `npm run schemas:build` writes', () => {
  for (const { filePath, schema } of listJsonSchemas()) {
    expect(JSON.parse(readFileSync(filePath, 'utf8'))).toEqual(schema);
  }
});
