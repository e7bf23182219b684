import type { CameraService, FaceCameraProps } from '@/platform/camera';
import type { CameraFrame } from '@/platform/cameraFrame';
import type { Clip } from '../face/scenes';

import { createFaceSimulator } from '@dev/simulation/faceSimulator';

import { FRAME_INTERVAL_MS } from '../face/scenes';

/** Returns a camera service that delivers the scenes passed to `playClip`, and the simulated models that analyse them. */
export function createScriptedCamera(clock: {
  advanceTime(durationMs: number): void;
}) {
  const { loadModel, renderFrame } = createFaceSimulator();
  const framesByScene = new Map<string, CameraFrame>();
  let cameraProps: FaceCameraProps;

  const camera: CameraService = {
    FaceCamera(props) {
      cameraProps = props;
      return null;
    },
    openSettings: async () => undefined,
    QrCamera: () => null,
    requestAccess: async () => 'granted',
    subscribeToAccess: () => () => undefined,
  };

  /** Renders each distinct scene once, so that a benchmark measures the app and not the simulator. */
  function getFrame(scene: Clip[number]): CameraFrame {
    const key = JSON.stringify(scene);
    const frame = framesByScene.get(key) ?? renderFrame(scene);
    framesByScene.set(key, frame);
    return frame;
  }

  async function playClip(clip: Clip) {
    for (const scene of clip) {
      clock.advanceTime(FRAME_INTERVAL_MS);
      await cameraProps.onFrame(getFrame(scene));
    }
  }

  return { camera, getCameraProps: () => cameraProps, loadModel, playClip };
}
