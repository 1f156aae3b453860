export type ModelName =
  | 'face_detection'
  | 'face_landmark'
  | 'face_embedding'
  | 'iris'
  | 'text_detection'
  | 'text_recognition';

export interface Tensor {
  data: Float32Array | Uint8Array;
  dims: readonly number[];
}

export interface InferenceRuntime {
  /** Runs `model`, loading it on first use. Inputs and outputs are keyed by their graph names. */
  runModel(model: ModelName, inputs: Record<string, Tensor>): Promise<Record<string, Tensor>>;
}
