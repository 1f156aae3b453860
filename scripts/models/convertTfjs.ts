import { GraphBuilder, type WindowOptions } from './graphBuilder';
import { copyToArrayBuffer, getElementCount, transposeWeights, type Weights } from './weights';

/** Strings are base64 and integers are decimal strings, as in protobuf's JSON encoding. */
interface TfjsAttribute {
  s?: string;
  list?: { i?: string[]; s?: string[] };
  shape?: { dim: { size: string }[] };
}

interface TfjsNode {
  name: string;
  op: string;
  input?: string[];
  attr?: Partial<Record<string, TfjsAttribute>>;
}

export interface TfjsGraphModel {
  modelTopology: { node: TfjsNode[] };
  weightsManifest: { weights: { name: string; shape: number[]; dtype: string }[] }[];
}

interface Conversion {
  builder: GraphBuilder;
  weightsByName: Record<string, Weights>;
  valueByName: Record<string, string>;
}

function readWeights(model: TfjsGraphModel, bytes: Uint8Array): Record<string, Weights> {
  const buffer = copyToArrayBuffer(bytes);
  const weightsByName: Record<string, Weights> = {};
  let byteOffset = 0;
  for (const { name, shape, dtype } of model.weightsManifest.flatMap(({ weights }) => weights)) {
    const ValueArray = dtype === 'int32' ? Int32Array : Float32Array;
    const values = new ValueArray(buffer, byteOffset, getElementCount(shape));
    weightsByName[name] = { values, shape };
    byteOffset += values.byteLength;
  }
  return weightsByName;
}

/** The height and width of an attribute that lists one integer per NHWC axis. */
function readSpatialPair(attribute: TfjsAttribute | undefined): number[] {
  return (attribute?.list?.i ?? []).slice(1, 3).map(Number);
}

function readWindowOptions({ attr }: TfjsNode): WindowOptions {
  return {
    padding: atob(attr?.padding?.s ?? '') === 'SAME' ? 'SAME' : 'VALID',
    strides: readSpatialPair(attr?.strides),
  };
}

function convertNode({ builder, weightsByName, valueByName }: Conversion, node: TfjsNode): string {
  const inputNames = node.input ?? [];
  const inputs = inputNames.map((name) => valueByName[name]);
  const weights = inputNames.map((name) => weightsByName[name]);
  const addPrelu = (input: string, slopes: Weights): string =>
    builder.addNode('PRelu', [input, builder.addChannelConstant(slopes)]);

  switch (node.op) {
    case 'Placeholder': {
      const shape = (node.attr?.shape?.shape?.dim ?? []).map(({ size }) => Number(size));
      return builder.addImageInput('input', [1, ...shape.slice(1)]);
    }
    case '_FusedConv2D': {
      // The kernel is [height, width, input, output]; a bias follows, then optional PReLU slopes.
      const kernel = transposeWeights(weights[1], [3, 2, 0, 1]);
      const options = { ...readWindowOptions(node), isDepthwise: false };
      const output = builder.addConvolution(inputs[0], kernel, weights[2], options);
      return weights[3] ? addPrelu(output, weights[3]) : output;
    }
    case 'DepthwiseConv2dNative': {
      // The kernel is [height, width, channel, 1].
      const kernel = transposeWeights(weights[1], [2, 3, 0, 1]);
      const options = { ...readWindowOptions(node), isDepthwise: true };
      return builder.addConvolution(inputs[0], kernel, undefined, options);
    }
    case 'MaxPool':
      return builder.addMaxPool(
        inputs[0],
        readSpatialPair(node.attr?.ksize),
        readWindowOptions(node),
      );
    case 'Prelu':
      return addPrelu(inputs[0], weights[1]);
    case 'Pad':
      return builder.addPad(inputs[0], weights[1]);
    case 'AddV2':
      return builder.addNode('Add', inputs);
    case 'ConcatV2':
      return builder.addImageConcat(inputs.slice(0, -1), weights[weights.length - 1].values[0]);
    case 'Identity':
      return inputs[0];
    default:
      throw new Error(`Unsupported TensorFlow.js operation ${node.op}`);
  }
}

/** Converts a graph model whose nodes are in topological order, and whose last node is its output. */
export function convertTfjs(
  model: TfjsGraphModel,
  weightBytes: Uint8Array,
  name: string,
  outputName: string,
): Uint8Array {
  const conversion: Conversion = {
    builder: new GraphBuilder(),
    weightsByName: readWeights(model, weightBytes),
    valueByName: {},
  };
  const nodes = model.modelTopology.node.filter(({ op }) => op !== 'Const');
  for (const node of nodes) conversion.valueByName[node.name] = convertNode(conversion, node);
  conversion.builder.addOutput(outputName, conversion.valueByName[nodes[nodes.length - 1].name]);
  return conversion.builder.encodeModel(name);
}
