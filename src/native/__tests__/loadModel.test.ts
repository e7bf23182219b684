import { Image } from 'react-native';

import { fileSystem } from '@test/native/fileSystem';

import { loadModel } from '../loadModel';

/** Installs an app version whose model multiplies its input by `factor`. */
function installModel(factor: number) {
  fileSystem.files.set('/app/face_embedding.tflite', Buffer.of(factor));
  fileSystem.resources.set('face_embedding.tflite', Buffer.of(factor));
}

beforeEach(() => installModel(2));

it('runs the model of a release build', async () => {
  const model = await loadModel('face_embedding');

  expect(await model.run(Float32Array.of(1, 2))).toEqual([
    Float32Array.of(2, 4),
  ]);
});

it('loads the new model after an app update', async () => {
  await loadModel('face_embedding');
  installModel(3);

  const model = await loadModel('face_embedding');

  expect(await model.run(Float32Array.of(1, 2))).toEqual([
    Float32Array.of(3, 6),
  ]);
});

it('keeps an output unchanged after a later run', async () => {
  const model = await loadModel('face_embedding');

  const outputs = await model.run(Float32Array.of(1, 2));
  await model.run(Float32Array.of(5, 6));

  expect(outputs).toEqual([Float32Array.of(2, 4)]);
});

it('gives concurrent runs their own results', async () => {
  const model = await loadModel('face_embedding');

  const results = await Promise.all([
    model.run(Float32Array.of(1, 2)),
    model.run(Float32Array.of(5, 6)),
  ]);

  expect(results).toEqual([[Float32Array.of(2, 4)], [Float32Array.of(10, 12)]]);
});

it('accepts a subarray as input', async () => {
  const model = await loadModel('face_embedding');

  expect(await model.run(Float32Array.of(9, 1, 2).subarray(1))).toEqual([
    Float32Array.of(2, 4),
  ]);
});

it('rejects an input of the wrong length', async () => {
  const model = await loadModel('face_embedding');

  await expect(model.run(Float32Array.of(1))).rejects.toThrow(
    'input.length is 1, expected 2',
  );
});

it('runs again after a rejected run', async () => {
  const model = await loadModel('face_embedding');
  await model.run(Float32Array.of(1)).catch(() => undefined);

  expect(await model.run(Float32Array.of(1, 2))).toEqual([
    Float32Array.of(2, 4),
  ]);
});

describe('an asset that resolves to a resource name', () => {
  beforeEach(() => {
    jest.mocked(Image.resolveAssetSource).mockReturnValue({
      height: 0,
      scale: 1,
      uri: 'face_embedding',
      width: 0,
    });
    fileSystem.files.clear();
  });

  it('leaves no copy on disk', async () => {
    await loadModel('face_embedding');

    expect(fileSystem.files.size).toBe(0);
  });

  it('rejects when the storage is full', async () => {
    fileSystem.isFull = true;

    await expect(loadModel('face_embedding')).rejects.toThrow('ENOSPC');
  });
});
