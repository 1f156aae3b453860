import type * as Ort from 'onnxruntime-common';

import type { InferenceRuntime, ModelName, Tensor } from '../../ports/inference';

/** The part of the API that ONNX Runtime's React Native, web and Node packages share. */
export type OnnxRuntime = Pick<typeof Ort, 'InferenceSession' | 'Tensor'>;

/**
 * Each session has its own thread pool, which spins after a run. The face models are small and run
 * in turn on every frame, so their pools would only compete for the cores.
 */
const singleThreadModels: ModelName[] = [
  'face_detection',
  'face_landmark',
  'face_embedding',
  'iris',
];

export function createInferenceRuntime(
  onnxRuntime: OnnxRuntime,
  getModelUri: (model: ModelName) => Promise<string>,
  defaultOptions: Ort.InferenceSession.SessionOptions = {},
): InferenceRuntime {
  const sessions = new Map<ModelName, Promise<Ort.InferenceSession>>();

  function getSession(model: ModelName): Promise<Ort.InferenceSession> {
    let session = sessions.get(model);
    if (!session) {
      const options = singleThreadModels.includes(model)
        ? { intraOpNumThreads: 1 }
        : defaultOptions;
      session = getModelUri(model).then((uri) => onnxRuntime.InferenceSession.create(uri, options));
      sessions.set(model, session);
      session.catch(() => sessions.delete(model));
    }
    return session;
  }

  function toOnnxTensor({ data: view, dims }: Tensor): Ort.Tensor {
    // The React Native binding reads from the start of the buffer and ignores `byteOffset`.
    const data = view.byteOffset === 0 ? view : view.slice();
    return data instanceof Float32Array
      ? new onnxRuntime.Tensor('float32', data, dims)
      : new onnxRuntime.Tensor('uint8', data, dims);
  }

  return {
    async runModel(model, inputs) {
      const session = await getSession(model);
      const feeds = Object.entries(inputs).map(([name, tensor]) => [name, toOnnxTensor(tensor)]);
      return (await session.run(Object.fromEntries(feeds))) as Record<string, Tensor>;
    },
  };
}
