import { GraphBuilder } from './graphBuilder';
import { decodeFloat16, transposeWeights } from './weights';

const { InferenceSession, Tensor } = globalThis.sharedRuntimes.onnxRuntime;

/** Runs the graph that `build` makes on one NHWC image, and returns the output in NHWC order. */
async function runGraph(shape, values, outputCount, build) {
  const builder = new GraphBuilder();
  const image = build(builder, builder.addImageInput('input', shape));
  builder.addOutput('output', builder.addReshape(image, [outputCount]));
  const session = await InferenceSession.create(builder.encodeModel('test'));
  const { output } = await session.run({ input: new Tensor(Float32Array.from(values), shape) });
  return [...output.data];
}

test('SAME padding adds the odd pixel at the end, as TensorFlow does', async () => {
  const kernel = { values: Float32Array.of(1, 10, 100), shape: [1, 1, 1, 3] };
  const options = { padding: 'SAME', strides: [1, 2], isDepthwise: false };

  const output = await runGraph([1, 1, 4, 1], [1, 2, 3, 4], 2, (builder, input) =>
    builder.addConvolution(input, kernel, undefined, options),
  );

  expect(output).toEqual([321, 43]);
});

test('a depthwise convolution keeps the channels apart', async () => {
  const kernel = { values: Float32Array.of(2, 3), shape: [2, 1, 1, 1] };
  const options = { padding: 'VALID', strides: [1, 1], isDepthwise: true };

  const output = await runGraph([1, 1, 2, 2], [1, 10, 2, 20], 4, (builder, input) =>
    builder.addConvolution(input, kernel, undefined, options),
  );

  expect(output).toEqual([2, 30, 4, 60]);
});

test('paddings of the last NHWC axis add channels', async () => {
  const paddings = { values: Int32Array.of(0, 0, 0, 0, 0, 0, 0, 1), shape: [4, 2] };

  const output = await runGraph([1, 1, 2, 1], [5, 6], 4, (builder, input) =>
    builder.addPad(input, paddings),
  );

  expect(output).toEqual([5, 0, 6, 0]);
});

test('transposeWeights reorders the shape and the values', () => {
  const weights = { values: Float32Array.of(1, 2, 3, 4, 5, 6), shape: [1, 2, 3] };

  expect(transposeWeights(weights, [2, 0, 1])).toEqual({
    values: Float32Array.of(1, 4, 2, 5, 3, 6),
    shape: [3, 1, 2],
  });
});

test.each([
  [0x3c00, 1],
  [0xc000, -2],
  [0x7bff, 65504],
  [0x0001, 2 ** -24],
])('float16 bits %d decode to %d', (bits, expected) => {
  expect(decodeFloat16(bits)).toBe(expected);
});
