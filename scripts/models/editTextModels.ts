import { onnx } from 'onnx-proto';

import { createNode, createTensor, createValueInfo, DataType } from './onnxProtos';
import { copyToArrayBuffer } from './weights';

/** PaddleOCR feeds `(byte / 255 - mean) / deviation`, per channel in BGR order. */
interface Normalization {
  means: number[];
  deviations: number[];
}

const DETECTION_NORMALIZATION = { means: [0.485, 0.456, 0.406], deviations: [0.229, 0.224, 0.225] };
const RECOGNITION_NORMALIZATION = { means: [0.5, 0.5, 0.5], deviations: [0.5, 0.5, 0.5] };

/** The weights and bias of the last layer, whose last axis has one entry per class. */
const CLASSIFIER_CONSTANTS = ['linear_85.w_0', 'linear_85.b_0'];
/** The end of Unicode's Latin Extended-B block. */
const MAX_LATIN_CODE_POINT = 0x24f;
/** Classes that the model sometimes gives to the filler `<` of a machine-readable zone. */
const FILLER_LOOKALIKES = ['〈', '《', '≤', '＜'];

function editGraph(bytes: Uint8Array, edit: (graph: onnx.GraphProto) => void): Uint8Array {
  const model = onnx.ModelProto.decode(bytes);
  edit(model.graph as onnx.GraphProto);
  return onnx.ModelProto.encode(model).finish();
}

/** Replaces the float NCHW input with RGBA bytes, so that no JavaScript loops over the pixels. */
function prependNormalization(graph: onnx.GraphProto, { means, deviations }: Normalization): void {
  const shape = [1, 3, 1, 1];
  const scales = Float32Array.from(deviations, (deviation) => 1 / (255 * deviation));
  const biases = Float32Array.from(means, (mean, channel) => -mean / deviations[channel]);
  graph.initializer.push(
    createTensor('bgr_channels', { values: Int32Array.of(2, 1, 0), shape: [3] }),
    createTensor('input_scales', { values: scales, shape }),
    createTensor('input_biases', { values: biases, shape }),
  );
  graph.node.unshift(
    createNode('Transpose', ['rgba'], 'rgba_planes', { perm: [0, 3, 1, 2] }),
    createNode('Gather', ['rgba_planes', 'bgr_channels'], 'bgr_planes', { axis: 1 }),
    createNode('Cast', ['bgr_planes'], 'float_planes', { to: DataType.FLOAT }),
    createNode('Mul', ['float_planes', 'input_scales'], 'scaled_planes'),
    createNode('Add', ['scaled_planes', 'input_biases'], String(graph.input[0].name)),
  );
  graph.input = [createValueInfo('rgba', DataType.UINT8, ['n', 'h', 'w', 4])];
}

function appendByteOutput(graph: onnx.GraphProto): void {
  graph.initializer.push(createTensor('max_byte', { values: Float32Array.of(255), shape: [] }));
  graph.node.push(
    createNode('Mul', [String(graph.output[0].name), 'max_byte'], 'scaled_probability'),
    createNode('Cast', ['scaled_probability'], 'probability', { to: DataType.UINT8 }),
  );
  graph.output = [createValueInfo('probability', DataType.UINT8, ['n', 1, 'h', 'w'])];
}

function selectClasses(graph: onnx.GraphProto, constantName: string, classIndices: number[]): void {
  const attribute = graph.node.find(({ output }) => output?.[0] === constantName)?.attribute?.[0];
  if (!attribute?.t?.rawData || !attribute.t.dims) {
    throw new Error(`Graph has no constant ${constantName}`);
  }
  const source = new Float32Array(copyToArrayBuffer(attribute.t.rawData));
  const shape = attribute.t.dims.map(Number);
  const classCount = shape[shape.length - 1];
  const rows = Array.from({ length: source.length / classCount }, (_, rowIndex) =>
    classIndices.map((classIndex) => source[rowIndex * classCount + classIndex]),
  );
  attribute.t = createTensor(constantName, {
    values: Float32Array.from(rows.flat()),
    shape: [...shape.slice(0, -1), classIndices.length],
  });
}

function isRetainedClass(character: string): boolean {
  return (
    (character.codePointAt(0) ?? 0) <= MAX_LATIN_CODE_POINT || FILLER_LOOKALIKES.includes(character)
  );
}

export function editTextDetection(bytes: Uint8Array): Uint8Array {
  return editGraph(bytes, (graph) => {
    prependNormalization(graph, DETECTION_NORMALIZATION);
    appendByteOutput(graph);
  });
}

/** Also cuts the output to Latin classes. `dictionary` has one character per line. */
export function editTextRecognition(
  bytes: Uint8Array,
  dictionary: string,
): { model: Uint8Array; classes: string[] } {
  // PaddleOCR puts the CTC blank before the dictionary and a space after it.
  const allClasses = ['', ...dictionary.split('\n'), ' '];
  const classIndices = [...allClasses.keys()].filter((index) => isRetainedClass(allClasses[index]));
  const model = editGraph(bytes, (graph) => {
    prependNormalization(graph, RECOGNITION_NORMALIZATION);
    for (const name of CLASSIFIER_CONSTANTS) selectClasses(graph, name, classIndices);
    const shape = ['n', 't', classIndices.length];
    graph.output = [createValueInfo(String(graph.output[0].name), DataType.FLOAT, shape)];
  });
  return { model, classes: classIndices.map((index) => allClasses[index]) };
}
