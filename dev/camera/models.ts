import type { FaceCameraProps } from '@/platform/camera';
import type { CameraFrame } from '@/platform/cameraFrame';
import type { InferenceModel, ModelLoader, ModelName } from '@/platform/models';
import type { Scene } from '../simulation/scene';

import { createTaskQueue } from '@/utils/scheduling';

import { createFaceSimulator } from '../simulation/faceSimulator';

type FrameListener = FaceCameraProps['onFrame'];

const simulator = createFaceSimulator();
const enqueueTask = createTaskQueue();
let currentLoader = simulator.loadModel;
let realModelsPromise: Promise<Record<ModelName, InferenceModel>> | undefined;

function loadRealModels() {
  realModelsPromise ??= import('./liteRtModels').then(({ compileModels }) =>
    compileModels(),
  );
  return realModelsPromise;
}

const loadRealModel: ModelLoader = async (name) =>
  (await loadRealModels())[name];

/** Resolves a model that is simulated or real, according to the source of the latest frame. */
export const loadModel: ModelLoader = async (name) => ({
  run: async (input) => (await currentLoader(name)).run(input),
});

function deliverFrame(
  frame: CameraFrame,
  loader: ModelLoader,
  onFrame: FrameListener,
): Promise<void> {
  return enqueueTask(async () => {
    if (loader !== currentLoader) {
      // An empty frame ends the face track, whose past frames need the previous models.
      await onFrame(simulator.renderFrame({}));
      currentLoader = loader;
    }
    await onFrame(frame);
  });
}

export function deliverScene(
  scene: Scene,
  onFrame: FrameListener,
): Promise<void> {
  return deliverFrame(
    simulator.renderFrame(scene),
    simulator.loadModel,
    onFrame,
  );
}

export async function deliverImage(
  { data, height, width }: ImageData,
  onFrame: FrameListener,
): Promise<void> {
  const frame: CameraFrame = {
    faceBoxes: null,
    height,
    isMirrored: false,
    region: {
      height,
      pixelFormat: 'RGBA',
      pixels: new Uint8Array(data.buffer),
      width,
      x: 0,
      y: 0,
    },
    width,
  };
  await loadRealModels();
  await deliverFrame(frame, loadRealModel, onFrame);
}
