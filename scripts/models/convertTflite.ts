import type { FlatBufferTable } from './flatBufferTable';
import { GraphBuilder, type WindowOptions } from './graphBuilder';
import { readTflite, type TfliteOperator, type TfliteTensor } from './readTflite';
import { transposeWeights, type Weights } from './weights';

/** A tensor of the source graph; `name` is its ONNX value, set when its operator is converted. */
type Value = TfliteTensor & { name?: string };

// Enum values and option field indices of tensorflow/lite/schema/schema.fbs.
const OperatorCode = {
  add: 0,
  concatenation: 2,
  conv2d: 3,
  depthwiseConv2d: 4,
  dequantize: 6,
  maxPool2d: 17,
  mul: 18,
  relu: 19,
  reshape: 22,
  pad: 34,
  sub: 41,
  prelu: 54,
  abs: 101,
};
const WindowField = { padding: 0, strideWidth: 1, strideHeight: 2, width: 3, height: 4 };
const CONCATENATION_AXIS_FIELD = 0;
const PADDING_SAME = 0;

const elementwiseOpTypeByCode: Partial<Record<number, string>> = {
  [OperatorCode.abs]: 'Abs',
  [OperatorCode.add]: 'Add',
  [OperatorCode.mul]: 'Mul',
  [OperatorCode.prelu]: 'PRelu',
  [OperatorCode.relu]: 'Relu',
  [OperatorCode.sub]: 'Sub',
};

function getWeights({ weights, shape }: Value): Weights {
  if (!weights) throw new Error(`Tensor of shape [${shape}] is not a constant`);
  return weights;
}

function getOptions({ options, code }: TfliteOperator): FlatBufferTable {
  if (!options) throw new Error(`TFLite operator ${code} has no options`);
  return options;
}

function readWindowOptions(options: FlatBufferTable): WindowOptions {
  return {
    padding: options.getInt8(WindowField.padding) === PADDING_SAME ? 'SAME' : 'VALID',
    strides: [
      options.getInt32(WindowField.strideHeight),
      options.getInt32(WindowField.strideWidth),
    ],
  };
}

/** The graphs that this converts have no fused activation or dilation; neither is read. */
function convertOperator(builder: GraphBuilder, operator: TfliteOperator, values: Value[]): string {
  const inputs = operator.inputs.map((index) => values[index]);
  const getName = (value: Value): string =>
    value.name ?? builder.addChannelConstant(getWeights(value));

  const opType = elementwiseOpTypeByCode[operator.code];
  if (opType) return builder.addNode(opType, inputs.map(getName));

  const image = getName(inputs[0]);
  switch (operator.code) {
    case OperatorCode.conv2d:
    case OperatorCode.depthwiseConv2d: {
      // A kernel is [output, height, width, input], or [1, height, width, channel] if depthwise.
      const isDepthwise = operator.code === OperatorCode.depthwiseConv2d;
      const permutation = isDepthwise ? [3, 0, 1, 2] : [0, 3, 1, 2];
      const kernel = transposeWeights(getWeights(inputs[1]), permutation);
      const options = { ...readWindowOptions(getOptions(operator)), isDepthwise };
      return builder.addConvolution(image, kernel, getWeights(inputs[2]), options);
    }
    case OperatorCode.maxPool2d: {
      const options = getOptions(operator);
      const shape = [options.getInt32(WindowField.height), options.getInt32(WindowField.width)];
      return builder.addMaxPool(image, shape, readWindowOptions(options));
    }
    case OperatorCode.pad:
      return builder.addPad(image, getWeights(inputs[1]));
    case OperatorCode.reshape:
      return builder.addReshape(image, setBatchSizeToOne(values[operator.output].shape));
    case OperatorCode.concatenation: {
      // Its inputs are already reshaped, so the axis needs no translation.
      const axis = getOptions(operator).getInt32(CONCATENATION_AXIS_FIELD);
      return builder.addNode('Concat', inputs.map(getName), { axis });
    }
    default:
      throw new Error(`Unsupported TFLite operator ${operator.code}`);
  }
}

function setBatchSizeToOne(shape: readonly number[]): number[] {
  return [1, ...shape.slice(1)];
}

/** Converts a TFLite model to ONNX with a batch size of 1 and an input named `input`. */
export function convertTflite(bytes: Uint8Array, name: string, outputNames: string[]): Uint8Array {
  const { tensors, operators, input, outputs } = readTflite(bytes);
  const values: Value[] = tensors;
  const builder = new GraphBuilder();

  values[input].name = builder.addImageInput('input', setBatchSizeToOne(values[input].shape));
  for (const operator of operators) {
    if (operator.code === OperatorCode.dequantize) {
      // `readTflite` has already widened the float16 weights.
      values[operator.output] = values[operator.inputs[0]];
    } else {
      values[operator.output].name = convertOperator(builder, operator, values);
    }
  }
  outputs.forEach((tensorIndex, index) => {
    const valueName = values[tensorIndex].name;
    if (!valueName) throw new Error(`No operator of ${name} computes output ${index}`);
    builder.addOutput(outputNames[index], valueName);
  });
  return builder.encodeModel(name);
}
