import type { GraphOperator, GraphTensor } from './serializeTflite';

// BuiltinOperator and BuiltinOptions values of TensorFlow Lite's schema.fbs.
const OPERATOR_TYPES = {
  add: { builtinCode: 0, optionsType: 11, version: 1 },
  averagePool: { builtinCode: 1, optionsType: 5, version: 1 },
  convolution: { builtinCode: 3, optionsType: 1, version: 1 },
  fullyConnected: { builtinCode: 9, optionsType: 8, version: 1 },
  int8Convolution: { builtinCode: 3, optionsType: 1, version: 5 },
  maxPool: { builtinCode: 17, optionsType: 5, version: 1 },
  multiply: { builtinCode: 18, optionsType: 21, version: 1 },
  pad: { builtinCode: 34, optionsType: 22, version: 1 },
};
const ACTIVATIONS = { none: { int8: 0 }, relu: { int8: 1 } };
const PADDINGS = { same: { int8: 0 }, valid: { int8: 1 } };

export type Activation = keyof typeof ACTIVATIONS;

function getValidSize(
  inputSize: number,
  windowSize: number,
  stride: number,
): number {
  return Math.floor((inputSize - windowSize) / stride) + 1;
}

/** Collects operators over square NHWC tensors. Each method returns its output tensor. */
export class GraphBuilder {
  readonly operators: GraphOperator[] = [];

  addSum(
    left: GraphTensor,
    right: GraphTensor,
    activation: Activation,
  ): GraphTensor {
    return this.addOperator('add', [left, right], left.shape, [
      ACTIVATIONS[activation],
    ]);
  }

  addProduct(
    left: GraphTensor,
    right: GraphTensor,
    activation: Activation,
  ): GraphTensor {
    return this.addOperator('multiply', [left, right], left.shape, [
      ACTIVATIONS[activation],
    ]);
  }

  /** `filter` is OHWI. Padding is SAME when `stride` is 1, and VALID otherwise. */
  addConvolution(
    input: GraphTensor,
    { bias, filter }: { bias: GraphTensor; filter: GraphTensor },
    stride: number,
    activation: Activation,
  ): GraphTensor {
    const [channelCount, filterSize] = filter.shape;
    const size =
      stride === 1
        ? input.shape[1]
        : getValidSize(input.shape[1], filterSize, stride);
    return this.addOperator(
      filter.channelScales ? 'int8Convolution' : 'convolution',
      [input, filter, bias],
      [1, size, size, channelCount],
      [
        stride === 1 ? PADDINGS.same : PADDINGS.valid,
        { int32: stride },
        { int32: stride },
        ACTIVATIONS[activation],
      ],
    );
  }

  /** Pools with a stride of 2 and VALID padding. */
  addPooling(
    input: GraphTensor,
    type: 'averagePool' | 'maxPool',
    windowSize: number,
  ): GraphTensor {
    const stride = 2;
    const size = getValidSize(input.shape[1], windowSize, stride);
    return this.addOperator(
      type,
      [input],
      [1, size, size, input.shape[3]],
      [
        PADDINGS.valid,
        { int32: stride },
        { int32: stride },
        { int32: windowSize },
        { int32: windowSize },
      ],
    );
  }

  /** Appends zeros to each axis of `input` until it has `shape`. */
  addPadding(input: GraphTensor, shape: number[]): GraphTensor {
    const paddings = shape.flatMap((size, axis) => [
      0,
      size - input.shape[axis],
    ]);
    if (paddings.every((padding) => padding === 0)) {
      return input;
    }
    const paddingTensor = {
      data: Int32Array.from(paddings),
      shape: [shape.length, 2],
    };
    return this.addOperator('pad', [input, paddingTensor], shape);
  }

  /** `weights` has the shape [outputs, inputs]. */
  addFullyConnected(input: GraphTensor, weights: GraphTensor): GraphTensor {
    const [outputCount] = weights.shape;
    const bias = { data: new Float32Array(outputCount), shape: [outputCount] };
    return this.addOperator(
      'fullyConnected',
      [input, weights, bias],
      [1, outputCount],
    );
  }

  private addOperator(
    type: keyof typeof OPERATOR_TYPES,
    inputs: GraphTensor[],
    outputShape: number[],
    options: GraphOperator['options'] = [],
  ): GraphTensor {
    const output = { shape: outputShape };
    this.operators.push({
      inputs,
      options,
      output,
      type: OPERATOR_TYPES[type],
    });
    return output;
  }
}
