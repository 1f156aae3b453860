import path from 'node:path';

import type { InferenceRuntime } from '../../src/ports/inference';
import {
  createInferenceRuntime,
  type OnnxRuntime,
} from '../../src/services/inference/createInferenceRuntime';
import { PROJECT_DIRECTORY } from './projectDirectory';

/** Runs the bundled model files from the checkout. */
export function createFileInference(onnxRuntime: OnnxRuntime): InferenceRuntime {
  return createInferenceRuntime(onnxRuntime, async (model) =>
    path.join(PROJECT_DIRECTORY, 'assets/models', `${model}.onnx`),
  );
}
