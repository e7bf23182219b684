import { createFaceAnalyzer } from '@/face/faceAnalyzer';
import { computeMatchScore } from '@/face/matching/score';

import {
  readSampleFrames,
  SAMPLE_PORTRAITS,
} from '../../evaluation/samplePhotos';
import { convertEmbeddingModel } from '../convertEmbeddingModel';
import { loadFaceApi } from '../loadFaceApi';
import { compileNodeModel, loadNodeModel } from '../loadNodeModel';

function compileFloatModel() {
  return compileNodeModel(convertEmbeddingModel('float32'));
}

function buildImageTensor(size: number): Float32Array {
  return Float32Array.from(
    { length: size * size * 3 },
    (_, index) => 128 + 60 * Math.sin(index / 37) + 60 * Math.cos(index / 4001),
  );
}

describe('built models', () => {
  it("converts the embedding model to within 1e-4 of face-api's output", async () => {
    const input = buildImageTensor(150);
    const faceApi = await loadFaceApi();
    const referenceOutput = await faceApi.nets.faceRecognitionNet.forward(
      faceApi.tf.tensor3d(input, [150, 150, 3]),
    );
    const expected = await referenceOutput.data();
    const model = await compileFloatModel();

    const [actual] = await model.run(input);

    const errors = Array.from(expected, (value, index) =>
      Math.abs(value - actual[index]),
    );
    expect(Math.max(...errors)).toBeLessThan(1e-4);
  });

  it('scores a face from the shipped int8 model above 0.99 against the float32 model', async () => {
    const analyzer = await createFaceAnalyzer(loadNodeModel);
    const floatAnalyzer = await createFaceAnalyzer((name) =>
      name === 'face_embedding' ? compileFloatModel() : loadNodeModel(name),
    );

    for (const frame of readSampleFrames(SAMPLE_PORTRAITS)) {
      const { face } = await analyzer.analyzeFrame(frame);
      const matchScore = computeMatchScore(
        await analyzer.computeEmbedding(face),
        await floatAnalyzer.computeEmbedding(face),
      );

      expect(matchScore).toBeGreaterThan(0.99);
    }
  });

  it.each([
    { inputSize: 128, name: 'face_detector', outputLengths: [896 * 16, 896] },
    { inputSize: 192, name: 'face_landmarks', outputLengths: [468 * 3, 1] },
    { inputSize: 150, name: 'face_embedding', outputLengths: [128] },
  ] as const)(
    'resolves the outputs of $name in file order',
    async ({ inputSize, name, outputLengths }) => {
      const model = await loadNodeModel(name);

      const outputs = await model.run(buildImageTensor(inputSize));

      expect(outputs.map((output) => output.length)).toEqual(outputLengths);
    },
  );
});
