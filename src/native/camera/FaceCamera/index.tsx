import type { FaceCameraProps } from '@/platform/camera';
import type { CameraFrame } from '@/platform/cameraFrame';

import { useIsAppActive } from '@/platform/useIsAppActive';

import { CameraPreview } from '../CameraPreview';
import { MIRROR_MODE } from './frameReader';
import { useFaceOutput } from './useFaceOutput';
import { useFrameTimeout } from './useFrameTimeout';

export function FaceCamera({
  frameIntervalMs,
  isActive,
  onError,
  onFrame,
}: FaceCameraProps) {
  const isRunning = useIsAppActive() && isActive;
  const recordFrame = useFrameTimeout(isRunning, onError);

  async function handleFrame(frame: CameraFrame) {
    // A frame can arrive after the session has stopped.
    if (isRunning) {
      recordFrame();
      await onFrame(frame);
    }
  }

  // The output owns a thread and a worklet runtime, so it outlives each session.
  const output = useFaceOutput({
    frameIntervalMs,
    onError,
    onFrame: handleFrame,
  });

  return isRunning ? (
    <CameraPreview
      mirrorMode={MIRROR_MODE}
      onError={onError}
      output={output}
      position="front"
    />
  ) : null;
}
