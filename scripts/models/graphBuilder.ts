import { onnx } from 'onnx-proto';

import { createNode, createTensor, createValueInfo, DataType, type Attributes } from './onnxProtos';
import type { Weights } from './weights';

export interface WindowOptions {
  /** TensorFlow's padding modes. */
  padding: 'SAME' | 'VALID';
  /** Height, then width. */
  strides: readonly number[];
}

const IR_VERSION = 7;
const OPSET_VERSION = 13;
const NHWC_TO_NCHW = [0, 3, 1, 2];
const NCHW_TO_NHWC = [0, 2, 3, 1];

function getWindowAttributes({ padding, strides }: WindowOptions): Attributes {
  return { auto_pad: padding === 'SAME' ? 'SAME_UPPER' : 'VALID', strides };
}

/**
 * Builds an ONNX graph from TensorFlow operations. TensorFlow's images are NHWC and ONNX's are
 * NCHW: the input is transposed once, and the methods translate each NHWC argument. Every method
 * that adds a node returns the name of its output.
 */
export class GraphBuilder {
  private readonly nodes: onnx.INodeProto[] = [];
  private readonly initializers: onnx.ITensorProto[] = [];
  private readonly inputs: onnx.IValueInfoProto[] = [];
  private readonly outputs: onnx.IValueInfoProto[] = [];

  addImageInput(name: string, shape: readonly number[]): string {
    this.inputs.push(createValueInfo(name, DataType.FLOAT, shape));
    return this.addNode('Transpose', [name], { perm: NHWC_TO_NCHW });
  }

  addOutput(name: string, input: string): void {
    this.nodes.push(createNode('Identity', [input], name));
    this.outputs.push(createValueInfo(name, DataType.FLOAT));
  }

  addNode(opType: string, inputs: string[], attributes?: Attributes): string {
    const output = `node_${this.nodes.length}`;
    this.nodes.push(createNode(opType, inputs, output, attributes));
    return output;
  }

  /** A constant with one value per channel, shaped to broadcast over an image. */
  addChannelConstant({ values }: Weights): string {
    return this.addConstant({ values, shape: [values.length, 1, 1] });
  }

  /** `kernel` is [output channels, input channels per group, height, width]. */
  addConvolution(
    input: string,
    kernel: Weights,
    bias: Weights | undefined,
    options: WindowOptions & { isDepthwise: boolean },
  ): string {
    const constants = (bias ? [kernel, bias] : [kernel]).map((item) => this.addConstant(item));
    const group = options.isDepthwise ? kernel.shape[0] : 1;
    return this.addNode('Conv', [input, ...constants], { ...getWindowAttributes(options), group });
  }

  addMaxPool(input: string, windowShape: readonly number[], options: WindowOptions): string {
    const attributes = { ...getWindowAttributes(options), kernel_shape: windowShape };
    return this.addNode('MaxPool', [input], attributes);
  }

  /** `paddings` is [4, 2]: the amounts before and after each NHWC axis. */
  addPad(input: string, paddings: Weights): string {
    const pads = [0, 1].flatMap((side) =>
      NHWC_TO_NCHW.map((axis) => paddings.values[axis * 2 + side]),
    );
    return this.addNode('Pad', [input, this.addIntegers(pads)]);
  }

  /** Reshapes an image, taking its elements in NHWC order. */
  addReshape(input: string, shape: readonly number[]): string {
    const nhwcImage = this.addNode('Transpose', [input], { perm: NCHW_TO_NHWC });
    return this.addNode('Reshape', [nhwcImage, this.addIntegers(shape)]);
  }

  /** Concatenates images along an NHWC `axis`, which counts from the end when negative. */
  addImageConcat(inputs: string[], axis: number): string {
    return this.addNode('Concat', inputs, { axis: NHWC_TO_NCHW.indexOf((axis + 4) % 4) });
  }

  encodeModel(name: string): Uint8Array {
    const { nodes: node, initializers: initializer, inputs: input, outputs: output } = this;
    return onnx.ModelProto.encode({
      irVersion: IR_VERSION,
      opsetImport: [{ version: OPSET_VERSION }],
      graph: { name, node, initializer, input, output },
    }).finish();
  }

  private addConstant(weights: Weights): string {
    const name = `constant_${this.initializers.length}`;
    this.initializers.push(createTensor(name, weights));
    return name;
  }

  private addIntegers(values: readonly number[]): string {
    return this.addConstant({ values: Int32Array.from(values), shape: [values.length] });
  }
}
