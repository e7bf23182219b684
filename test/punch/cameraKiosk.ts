import type { FaceCameraProps } from '@/platform/camera';
import type { Clip } from '../face/scenes';

import { act } from '@testing-library/react-native';

import { createFaceSimulator } from '@dev/simulation/faceSimulator';

import { createKiosk } from '../builders/device';
import { FRAME_INTERVAL_MS } from '../face/scenes';

/** Resolves a kiosk whose face camera shows the scenes passed to `playClip`, through simulated models. */
export async function createCameraKiosk() {
  const kiosk = await createKiosk();
  const { loadModel, renderFrame } = createFaceSimulator();
  const accessListeners = new Set<() => void>();
  let cameraProps: FaceCameraProps;

  const camera: typeof kiosk.camera = {
    ...kiosk.camera,
    FaceCamera(props) {
      cameraProps = props;
      return null;
    },
    requestAccess: async () => 'granted',
    subscribeToAccess(listener) {
      accessListeners.add(listener);
      return () => accessListeners.delete(listener);
    },
  };

  async function playClip(clip: Clip) {
    for (const scene of clip) {
      kiosk.clock.advanceTime(FRAME_INTERVAL_MS);
      await act(() => cameraProps.onFrame(renderFrame(scene)));
    }
  }

  return {
    ...kiosk,
    accessListeners,
    camera,
    getCameraProps: () => cameraProps,
    loadModel,
    playClip,
  };
}
