import { getModelUri } from '../../src/adapters/modelAssets';
import type { InferenceRuntime } from '../../src/ports/inference';
import {
  createInferenceRuntime,
  type OnnxRuntime,
} from '../../src/services/inference/createInferenceRuntime';

/** Metro cannot bundle onnxruntime-web's loader, so it is served from dev/public as a script. */
async function loadRuntime(): Promise<InferenceRuntime> {
  await new Promise((onload, onerror) => {
    const script = document.createElement('script');
    document.head.append(Object.assign(script, { src: '/ort.wasm.min.js', onload, onerror }));
  });
  const { ort } = window as unknown as { ort: OnnxRuntime & { env: { wasm: { proxy: boolean } } } };
  // As on a phone, models run off the JavaScript thread.
  ort.env.wasm.proxy = true;
  return createInferenceRuntime(ort, getModelUri);
}

export function createBrowserInference(): InferenceRuntime {
  let runtime: Promise<InferenceRuntime> | undefined;
  return {
    runModel: async (model, inputs) => (await (runtime ??= loadRuntime())).runModel(model, inputs),
  };
}
