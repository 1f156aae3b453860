import type { InferenceRuntime, ModelName } from '../ports/inference';
import { createInferenceRuntime } from '../services/inference/createInferenceRuntime';
import { getModelUri } from './modelAssets';

/** The binding strips `file://` and opens the rest as a path, without decoding escapes. */
async function getUnescapedModelUri(model: ModelName): Promise<string> {
  return decodeURIComponent(await getModelUri(model));
}

export function createOnnxInference(): InferenceRuntime {
  let runtime: InferenceRuntime | undefined;

  return {
    async runModel(model, inputs) {
      // Importing the package loads its native library, so the import waits for the first use.
      const onnxRuntime = await import('onnxruntime-react-native');
      runtime ??= createInferenceRuntime(onnxRuntime, getUnescapedModelUri);
      return runtime.runModel(model, inputs);
    },
  };
}
