import { FlatBufferTable } from './flatBufferTable';
import { copyToArrayBuffer, decodeFloat16, type Weights } from './weights';

export interface TfliteTensor {
  shape: number[];
  /** Present for a constant. */
  weights?: Weights;
}

/** Inputs and the output are indices of tensors. */
export interface TfliteOperator {
  code: number;
  inputs: number[];
  output: number;
  options?: FlatBufferTable;
}

export interface TfliteGraph {
  tensors: TfliteTensor[];
  operators: TfliteOperator[];
  input: number;
  outputs: number[];
}

// Field indices and enum values of tensorflow/lite/schema/schema.fbs.
const ModelField = { operatorCodes: 1, subgraphs: 2, buffers: 4 };
const SubGraphField = { tensors: 0, inputs: 1, outputs: 2, operators: 3 };
const TensorField = { shape: 0, type: 1, buffer: 2 };
const OperatorField = { opcodeIndex: 0, inputs: 1, outputs: 2, builtinOptions: 4 };
const OperatorCodeField = { builtinCode: 0 };
const BufferField = { data: 0 };
const TensorType = { float32: 0, float16: 1, int32: 2 };

function decodeValues(bytes: Uint8Array, type: number): Weights['values'] {
  const buffer = copyToArrayBuffer(bytes);
  if (type === TensorType.float32) return new Float32Array(buffer);
  if (type === TensorType.float16) return Float32Array.from(new Uint16Array(buffer), decodeFloat16);
  if (type === TensorType.int32) return new Int32Array(buffer);
  throw new Error(`Unsupported TFLite tensor type ${type}`);
}

function readTensor(table: FlatBufferTable, buffers: FlatBufferTable[]): TfliteTensor {
  const shape = table.getInt32Vector(TensorField.shape);
  const bytes = buffers[table.getInt32(TensorField.buffer)].getBytes(BufferField.data);
  if (bytes.length === 0) return { shape };
  return {
    shape,
    weights: { shape, values: decodeValues(bytes, table.getInt8(TensorField.type)) },
  };
}

function readOperator(table: FlatBufferTable, codes: FlatBufferTable[]): TfliteOperator {
  return {
    code: codes[table.getInt32(OperatorField.opcodeIndex)].getInt8(OperatorCodeField.builtinCode),
    inputs: table.getInt32Vector(OperatorField.inputs),
    output: table.getInt32Vector(OperatorField.outputs)[0],
    options: table.getTable(OperatorField.builtinOptions),
  };
}

/** Reads the first subgraph of a TFLite file with one input. */
export function readTflite(bytes: Uint8Array): TfliteGraph {
  const model = FlatBufferTable.readRoot(bytes);
  const buffers = model.getTableVector(ModelField.buffers);
  const codes = model.getTableVector(ModelField.operatorCodes);
  const [graph] = model.getTableVector(ModelField.subgraphs);
  return {
    tensors: graph.getTableVector(SubGraphField.tensors).map((table) => readTensor(table, buffers)),
    operators: graph
      .getTableVector(SubGraphField.operators)
      .map((table) => readOperator(table, codes)),
    input: graph.getInt32Vector(SubGraphField.inputs)[0],
    outputs: graph.getInt32Vector(SubGraphField.outputs),
  };
}
