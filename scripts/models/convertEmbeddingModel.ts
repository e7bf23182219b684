import type { Activation } from './graphBuilder';
import type { Weight } from './readFaceApiWeights';
import type { GraphTensor } from './serializeTflite';

import { GraphBuilder } from './graphBuilder';
import { quantizeFilter } from './quantizeFilter';
import { readFaceApiWeights } from './readFaceApiWeights';
import { serializeTflite } from './serializeTflite';

const INPUT_SHAPE = [1, 150, 150, 3];
const MEAN_RGB = [122.782, 117.001, 104.298];

/** In execution order. A block whose name contains `_down` halves the resolution. */
const RESIDUAL_BLOCK_NAMES = [
  'conv32_1',
  'conv32_2',
  'conv32_3',
  'conv64_down',
  'conv64_1',
  'conv64_2',
  'conv64_3',
  'conv128_down',
  'conv128_1',
  'conv128_2',
  'conv256_down',
  'conv256_1',
  'conv256_2',
  'conv256_down_out',
];

/** Moves the output axis from last to first: HWIO becomes OHWI. */
function moveOutputAxisFirst({ data, shape }: Weight): Weight {
  const [outputCount] = shape.slice(-1);
  const inputCount = data.length / outputCount;
  return {
    data: data.map((_, index) => {
      const outputIndex = Math.floor(index / inputCount);
      return data[(index % inputCount) * outputCount + outputIndex];
    }),
    shape: [outputCount, ...shape.slice(0, -1)],
  };
}

/** Returns convolution `name` with the per-channel scale layer that follows it folded in. */
function readLayer(
  weights: Record<string, Weight>,
  name: string,
): Record<'bias' | 'filter', Weight> {
  const bias = weights[`${name}/conv/bias`];
  const filter = weights[`${name}/conv/filters`];
  const scales = weights[`${name}/scale/weights`].data;
  const offsets = weights[`${name}/scale/biases`].data;
  return {
    bias: {
      ...bias,
      data: bias.data.map(
        (value, index) => value * scales[index] + offsets[index],
      ),
    },
    filter: moveOutputAxisFirst({
      ...filter,
      data: filter.data.map(
        (value, index) => value * scales[index % scales.length],
      ),
    }),
  };
}

/**
 * Returns dlib's ResNet as a `.tflite` file: 150×150 RGB in 0..255 to 128 floats.
 * `filterType` applies to the residual blocks. The first convolution has only
 * three input channels, for which int8 is hardly faster.
 */
export function convertEmbeddingModel(
  filterType: 'float32' | 'int8',
): Uint8Array {
  const weights = readFaceApiWeights();
  const graph = new GraphBuilder();

  function addLayer(
    input: GraphTensor,
    name: string,
    stride: number,
    activation: Activation,
  ): GraphTensor {
    const { bias, filter } = readLayer(weights, name);
    return graph.addConvolution(
      input,
      { bias, filter: filterType === 'int8' ? quantizeFilter(filter) : filter },
      stride,
      activation,
    );
  }

  function addResidualBlock(input: GraphTensor, name: string): GraphTensor {
    const isDownsampling = name.includes('_down');
    const hidden = addLayer(
      input,
      `${name}/conv1`,
      isDownsampling ? 2 : 1,
      'relu',
    );
    const residual = addLayer(hidden, `${name}/conv2`, 1, 'none');
    const shortcut = isDownsampling
      ? graph.addPooling(input, 'averagePool', 2)
      : input;
    const shape = [...shortcut.shape.slice(0, 3), residual.shape[3]];
    return graph.addSum(
      graph.addPadding(residual, shape),
      graph.addPadding(shortcut, shape),
      'relu',
    );
  }

  const negatedMean = {
    data: Float32Array.from(MEAN_RGB, (mean) => -mean),
    shape: [3],
  };
  const centred = graph.addSum({ shape: INPUT_SHAPE }, negatedMean, 'none');
  const normalized = graph.addProduct(
    centred,
    {
      data: Float32Array.of(1 / 255),
      shape: [1],
    },
    'none',
  );

  let features = graph.addConvolution(
    normalized,
    readLayer(weights, 'conv32_down'),
    2,
    'relu',
  );
  features = graph.addPooling(features, 'maxPool', 3);
  for (const name of RESIDUAL_BLOCK_NAMES) {
    features = addResidualBlock(features, name);
  }
  features = graph.addPooling(features, 'averagePool', features.shape[1]);
  graph.addFullyConnected(features, moveOutputAxisFirst(weights.fc));

  return serializeTflite(
    graph.operators,
    'dlib_face_recognition_resnet_model_v1',
  );
}
