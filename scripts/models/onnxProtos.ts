import { onnx } from 'onnx-proto';

import type { Weights } from './weights';

export type Attributes = Record<string, number | string | readonly number[]>;

const { AttributeType } = onnx.AttributeProto;
export const { DataType } = onnx.TensorProto;

function createAttribute(name: string, value: Attributes[string]): onnx.IAttributeProto {
  if (typeof value === 'number') return { name, type: AttributeType.INT, i: value };
  if (typeof value === 'string') return { name, type: AttributeType.STRING, s: Buffer.from(value) };
  return { name, type: AttributeType.INTS, ints: [...value] };
}

export function createNode(
  opType: string,
  inputs: string[],
  output: string,
  attributes: Attributes = {},
): onnx.INodeProto {
  const attribute = Object.entries(attributes).map(([name, value]) => createAttribute(name, value));
  return { opType, input: inputs, output: [output], attribute };
}

/** Integers become INT64, the type that ONNX takes for shapes, pads and indices. */
export function createTensor(name: string, { values, shape }: Weights): onnx.ITensorProto {
  const dims = [...shape];
  if (values instanceof Int32Array) {
    return { name, dims, dataType: DataType.INT64, int64Data: [...values] };
  }
  const rawData = new Uint8Array(values.buffer, values.byteOffset, values.byteLength);
  return { name, dims, dataType: DataType.FLOAT, rawData };
}

/** A string in `shape` is a dynamic axis. Without `shape`, the runtime infers it. */
export function createValueInfo(
  name: string,
  elemType: onnx.TensorProto.DataType,
  shape?: readonly (number | string)[],
): onnx.IValueInfoProto {
  const dim = shape?.map((length) =>
    typeof length === 'number' ? { dimValue: length } : { dimParam: length },
  );
  return { name, type: { tensorType: { elemType, shape: dim && { dim } } } };
}
