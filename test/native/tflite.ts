import { readFileUrl } from './fileSystem';

const TENSOR_LENGTH = 2;

export const assetLoader = {
  loadAsset: async (url: string) => readFileUrl(url),
};

/**
 * A model multiplies its input by the first byte of its file. Like fast-tflite, it
 * ignores an input of the wrong length, has no lock and reuses its output buffer.
 */
export const tfliteModule = {
  createModel([factor]: Buffer) {
    const input = new Float32Array(TENSOR_LENGTH);
    const output = new Float32Array(TENSOR_LENGTH);
    return {
      inputs: [
        { dataType: 'float32', name: 'input', shape: [1, TENSOR_LENGTH] },
      ],
      async run([buffer]: ArrayBuffer[]) {
        if (buffer.byteLength === input.byteLength) {
          input.set(new Float32Array(buffer));
        }
        await new Promise((resolve) => setImmediate(resolve));
        output.set(input.map((value) => value * factor));
        return [output.buffer];
      },
    };
  },
};
