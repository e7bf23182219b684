import type { InferenceModel } from '@/platform/models';

import { loadAndCompile, Tensor } from '@litertjs/core';

/**
 * Compiles a `.tflite` file, given as bytes or a URL, for LiteRT's WebAssembly
 * backend in Node or a browser. `loadLiteRt` must have resolved.
 */
export async function compileLiteRtModel(
  source: string | Uint8Array,
): Promise<InferenceModel> {
  const model = await loadAndCompile(source, { accelerator: 'wasm' });
  const [{ shape }] = model.getInputDetails();

  return {
    async run(input) {
      const tensors = [new Tensor(input, shape)];
      try {
        const outputs = await model.run(tensors[0]);
        tensors.push(...outputs);
        return outputs.map((output) => new Float32Array(output.toTypedArray()));
      } finally {
        tensors.forEach((tensor) => tensor.delete());
      }
    },
  };
}
