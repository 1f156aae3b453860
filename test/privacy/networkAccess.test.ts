import { readdirSync, readFileSync } from 'node:fs';

const NETWORK_API_PATTERN =
  /\bfetch\(|expo\/fetch|XMLHttpRequest|WebSocket|EventSource|downloadFileAsync|UploadTask/;

test('only the callback’s client and adapter use a network API', () => {
  const filePaths = readdirSync('src', { recursive: true })
    .map((filePath) => `src/${filePath}`.replaceAll('\\', '/'))
    .filter((filePath) => /(?<!\.test)\.tsx?$/.test(filePath))
    .filter((filePath) => NETWORK_API_PATTERN.test(readFileSync(filePath, 'utf8')));
  expect(filePaths.sort()).toEqual([
    'src/adapters/callbackClient.ts',
    'src/services/answer/createCallbackClient.ts',
  ]);
});
