/** Each name is the base name of a `.tflite` file in `src/assets/models/`. */
export type ModelName = 'face_detector' | 'face_embedding' | 'face_landmarks';

export interface InferenceModel {
  /**
   * Runs the model on its single input tensor and resolves copies of the output
   * tensors, in the order of the file's subgraph outputs. The caller must not
   * modify `input` until the promise settles.
   */
  run(input: Float32Array): Promise<Float32Array[]>;
}

export type ModelLoader = (name: ModelName) => Promise<InferenceModel>;
