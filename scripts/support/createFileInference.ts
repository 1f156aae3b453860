import path from 'node:path';

import type { InferenceRuntime, ModelName } from '../../src/ports/inference';
import {
  createInferenceRuntime,
  type OnnxRuntime,
} from '../../src/services/inference/createInferenceRuntime';
import { PROJECT_DIRECTORY } from './projectDirectory';

async function getModelPath(model: ModelName): Promise<string> {
  return path.join(PROJECT_DIRECTORY, 'assets/models', `${model}.onnx`);
}

/** Runs the bundled model files from the checkout on one thread, since test workers share the cores. */
export function createFileInference(onnxRuntime: OnnxRuntime): InferenceRuntime {
  return createInferenceRuntime(onnxRuntime, getModelPath, { intraOpNumThreads: 1 });
}
