import type { CameraFrame } from '@/platform/cameraFrame';
import type { ModelLoader, ModelName } from '@/platform/models';
import type { Scene } from './scene';

import { EMBEDDING_INPUT } from '@/face/analysis/alignment';
import { LANDMARK_INPUT } from '@/face/analysis/landmarks';

import { projectHead } from './headModel';
import { getIdentityVector } from './identityVectors';
import { DEFAULT_SCENE } from './scene';
import { readSceneIndex, renderSceneFrame } from './sceneFrame';

/** A scene index is one byte. Index 0 is a black pixel, outside the frame, and shows nobody. */
const MAX_SCENE_INDEX = 255;
const PRESENCE_LOGIT = 10;

export interface FaceSimulator {
  /** Loads stand-in models that answer for the scene of whichever frame their input was cropped from. */
  loadModel: ModelLoader;
  /** Omitted fields are those of `DEFAULT_SCENE`. The models know the latest 255 frames. */
  renderFrame(scene: Partial<Scene>): CameraFrame;
}

/** Simulates a camera and the models, so that the real analyzer and sessions run without photos. */
export function createFaceSimulator(): FaceSimulator {
  const scenes = [DEFAULT_SCENE];
  let sceneIndex = 0;

  function runModel(name: ModelName, input: Float32Array): Float32Array[] {
    switch (name) {
      case 'face_detector':
        throw new Error(
          'face_detector is not simulated: expected a frame with faceBoxes',
        );
      case 'face_embedding': {
        const { identity } = scenes[readSceneIndex(input, EMBEDDING_INPUT)];
        return [getIdentityVector(identity ?? '')];
      }
      case 'face_landmarks': {
        const scene = scenes[readSceneIndex(input, LANDMARK_INPUT)];
        return [
          projectHead(scene),
          Float32Array.of(
            scene.identity === null ? -PRESENCE_LOGIT : PRESENCE_LOGIT,
          ),
        ];
      }
    }
  }

  return {
    loadModel: async (name) => ({
      run: async (input) => runModel(name, input),
    }),
    renderFrame(scene) {
      sceneIndex = (sceneIndex % MAX_SCENE_INDEX) + 1;
      scenes[sceneIndex] = { ...DEFAULT_SCENE, ...scene };
      return renderSceneFrame(scenes[sceneIndex], sceneIndex);
    },
  };
}
