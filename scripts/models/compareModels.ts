import { createHash } from 'node:crypto';

import { InferenceSession, Tensor } from 'onnxruntime-node';

import { getElementCount } from './weights';

/** Lengths of the text models' dynamic axes; 96 suits the detector and 48 the recogniser. */
function getAxisLength(axis: number | string, isRecognizer: boolean): number {
  if (typeof axis === 'number') return axis;
  if (axis === 'n') return 1;
  return axis === 'h' && isRecognizer ? 48 : 96;
}

/** Seeded noise in the input's type and shape. */
function createInput(session: InferenceSession, isRecognizer: boolean): Record<string, Tensor> {
  const [metadata] = session.inputMetadata;
  if (!metadata.isTensor) throw new Error(`Input ${metadata.name} is not a tensor`);
  const dims = metadata.shape.map((axis) => getAxisLength(axis, isRecognizer));
  const noise = createHash('shake256', { outputLength: getElementCount(dims) }).digest();
  const data =
    metadata.type === 'uint8'
      ? Uint8Array.from(noise)
      : Float32Array.from(noise, (byte) => byte / 255);
  return { [metadata.name]: new Tensor(data, dims) };
}

/** The largest absolute difference between the outputs of two models on the same input. */
export async function compareModels(modelPath: string, referencePath: string): Promise<number> {
  const session = await InferenceSession.create(modelPath);
  const referenceSession = await InferenceSession.create(referencePath);
  const input = createInput(session, modelPath.endsWith('text_recognition.onnx'));
  const outputs = await session.run(input);
  const referenceOutputs = await referenceSession.run(input);

  let maxDifference = 0;
  for (const [name, expected] of Object.entries(referenceOutputs)) {
    const actual = outputs[name];
    if (String(actual?.dims) !== String(expected.dims)) {
      throw new Error(`Output ${name} has shape [${actual?.dims}], expected [${expected.dims}]`);
    }
    for (let index = 0; index < expected.size; index += 1) {
      const difference = Math.abs(Number(actual.data[index]) - Number(expected.data[index]));
      maxDifference = Math.max(maxDifference, difference);
    }
  }
  return maxDifference;
}
