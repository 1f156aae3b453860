import { cpSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_DIRECTORY } from '../support/projectDirectory';

/** The WebAssembly runtimes that the dev entry fetches in the browser. */
const runtimePaths = [
  'canvaskit-wasm/bin/full/canvaskit.wasm',
  'onnxruntime-web/dist/ort.wasm.min.js',
  'onnxruntime-web/dist/ort-wasm-simd-threaded.mjs',
  'onnxruntime-web/dist/ort-wasm-simd-threaded.wasm',
];

for (const runtimePath of runtimePaths) {
  cpSync(
    path.join(PROJECT_DIRECTORY, 'node_modules', runtimePath),
    path.join(PROJECT_DIRECTORY, 'dev/public', path.basename(runtimePath)),
  );
}
