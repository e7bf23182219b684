import { Builder } from 'flatbuffers';

// Field indexes and enum values are those of TensorFlow Lite's schema.fbs.
const SCHEMA_VERSION = 3;
const FILE_IDENTIFIER = 'TFL3';
const FLOAT32_TYPE = 0;
const INT32_TYPE = 2;
const INT8_TYPE = 9;
const BUFFER_ALIGNMENT_BYTES = 16;

/** A FlatBuffers table field. Its index in the table's array is its field index. */
type Field = { int8: number } | { int32: number } | { offset: number };

const ABSENT_FIELD: Field = { offset: 0 };

export interface GraphTensor {
  /** Present for constants only. */
  data?: Float32Array | Int8Array | Int32Array;
  /** An int8 element stands for itself times the scale of its index on the first axis. */
  channelScales?: number[];
  shape: number[];
}

interface OperatorType {
  builtinCode: number;
  optionsType: number;
  version: number;
}

export interface GraphOperator {
  inputs: GraphTensor[];
  options: Field[];
  output: GraphTensor;
  type: OperatorType;
}

function writeTable(builder: Builder, fields: Field[]): number {
  builder.startObject(fields.length);
  fields.forEach((field, index) => {
    if ('offset' in field) {
      builder.addFieldOffset(index, field.offset, 0);
    } else if ('int32' in field) {
      builder.addFieldInt32(index, field.int32, 0);
    } else {
      builder.addFieldInt8(index, field.int8, 0);
    }
  });
  return builder.endObject();
}

function writeInt32Vector(builder: Builder, values: number[]): Field {
  builder.startVector(4, values.length, 4);
  values.toReversed().forEach((value) => builder.addInt32(value));
  return { offset: builder.endVector() };
}

function writeTableVector(builder: Builder, offsets: number[]): Field {
  builder.startVector(4, offsets.length, 4);
  offsets.toReversed().forEach((offset) => builder.addOffset(offset));
  return { offset: builder.endVector() };
}

function writeBuffer(builder: Builder, data: GraphTensor['data']): number {
  if (data === undefined) {
    return writeTable(builder, []);
  }
  const bytes = new Uint8Array(data.buffer, data.byteOffset, data.byteLength);
  builder.prep(BUFFER_ALIGNMENT_BYTES, bytes.length);
  return writeTable(builder, [{ offset: builder.createByteVector(bytes) }]);
}

function writeQuantization(
  builder: Builder,
  { channelScales }: GraphTensor,
): Field {
  if (channelScales === undefined) {
    return ABSENT_FIELD;
  }
  builder.startVector(4, channelScales.length, 4);
  channelScales.toReversed().forEach((scale) => builder.addFloat32(scale));
  const scales = { offset: builder.endVector() };
  builder.startVector(8, channelScales.length, 8);
  channelScales.forEach(() => builder.addInt64(0n));
  const zeroPoints = { offset: builder.endVector() };
  return {
    offset: writeTable(builder, [
      ABSENT_FIELD,
      ABSENT_FIELD,
      scales,
      zeroPoints,
    ]),
  };
}

function getTensorType({ data }: GraphTensor): number {
  if (data instanceof Int8Array) {
    return INT8_TYPE;
  }
  return data instanceof Int32Array ? INT32_TYPE : FLOAT32_TYPE;
}

function writeTensor(
  builder: Builder,
  tensor: GraphTensor,
  index: number,
): number {
  // Buffer 0 is reserved and empty.
  const bufferIndex = index + 1;
  return writeTable(builder, [
    writeInt32Vector(builder, tensor.shape),
    { int8: getTensorType(tensor) },
    { int32: bufferIndex },
    { offset: builder.createString(`tensor_${index}`) },
    writeQuantization(builder, tensor),
  ]);
}

function writeOperatorCode(
  builder: Builder,
  { builtinCode, version }: OperatorType,
): number {
  return writeTable(builder, [
    { int8: builtinCode },
    ABSENT_FIELD,
    { int32: version },
    { int32: builtinCode },
  ]);
}

/**
 * Returns a `.tflite` file that runs `operators` in order. The model's input is
 * the first input of the first operator, and its output is that of the last.
 */
export function serializeTflite(
  operators: GraphOperator[],
  description: string,
): Uint8Array {
  const builder = new Builder();
  const tensors = [
    ...new Set(operators.flatMap(({ inputs, output }) => [...inputs, output])),
  ];
  const operatorTypes = [...new Set(operators.map(({ type }) => type))];

  const writeTensorIndexes = (subset: GraphTensor[]) =>
    writeInt32Vector(
      builder,
      subset.map((tensor) => tensors.indexOf(tensor)),
    );
  const writeOperator = (operator: GraphOperator) =>
    writeTable(builder, [
      { int32: operatorTypes.indexOf(operator.type) },
      writeTensorIndexes(operator.inputs),
      writeTensorIndexes([operator.output]),
      { int8: operator.type.optionsType },
      { offset: writeTable(builder, operator.options) },
    ]);

  const buffers = [undefined, ...tensors.map(({ data }) => data)].map((data) =>
    writeBuffer(builder, data),
  );
  const subgraph = writeTable(builder, [
    writeTableVector(
      builder,
      tensors.map((tensor, index) => writeTensor(builder, tensor, index)),
    ),
    writeInt32Vector(builder, [0]),
    writeInt32Vector(builder, [tensors.length - 1]),
    writeTableVector(builder, operators.map(writeOperator)),
  ]);
  const model = writeTable(builder, [
    { int32: SCHEMA_VERSION },
    writeTableVector(
      builder,
      operatorTypes.map((type) => writeOperatorCode(builder, type)),
    ),
    writeTableVector(builder, [subgraph]),
    { offset: builder.createString(description) },
    writeTableVector(builder, buffers),
  ]);
  builder.finish(model, FILE_IDENTIFIER);
  return builder.asUint8Array();
}
