import type { Weight } from './readFaceApiWeights';
import type { GraphTensor } from './serializeTflite';

const MAX_INT8_MAGNITUDE = 127;

/**
 * Returns the OHWI `filter` as symmetric int8 with one scale per output channel.
 * The runtime then quantises each float input as it runs, so no calibration data is needed.
 */
export function quantizeFilter({ data, shape }: Weight): GraphTensor {
  const [channelCount] = shape;
  const channelLength = data.length / channelCount;
  const channelScales = Array.from({ length: channelCount }, (_, channel) => {
    const maxMagnitude = data
      .subarray(channel * channelLength, (channel + 1) * channelLength)
      .reduce((maximum, value) => Math.max(maximum, Math.abs(value)), 0);
    return maxMagnitude / MAX_INT8_MAGNITUDE;
  });
  return {
    channelScales,
    data: Int8Array.from(data, (value, index) =>
      Math.round(value / channelScales[Math.floor(index / channelLength)]),
    ),
    shape,
  };
}
