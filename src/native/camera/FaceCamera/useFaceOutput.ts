import type { CameraOutput, Frame } from 'react-native-vision-camera';
import type { FaceCameraProps } from '@/platform/camera';
import type { CameraFrame } from '@/platform/cameraFrame';

import { useCallback, useState } from 'react';
import { useFrameOutput } from 'react-native-vision-camera';
import { createSynchronizable, scheduleOnRN } from 'react-native-worklets';

import { useStableCallback } from '../../useStableCallback';
import { readFrame, TARGET_RESOLUTION } from './frameReader';

/** A global of every worklet runtime. `frame.timestamp` has a different unit on each platform. */
declare const performance: { now(): number };

function ignoreDroppedFrame() {
  // Drops are expected while a frame is analysed; the default handler logs each one.
}

function toError(error: unknown): Error {
  'worklet';
  return error instanceof Error ? error : new Error(String(error));
}

/** Returns a camera output that reads frames on the camera thread and passes them to `onFrame`. */
export function useFaceOutput({
  frameIntervalMs,
  onError,
  onFrame,
}: Omit<FaceCameraProps, 'isActive'>): CameraOutput {
  const [isBusy] = useState(() => createSynchronizable(false));
  const [lastReadTimeMs] = useState(() => createSynchronizable(-Infinity));

  const reportError = useStableCallback(onError);
  const deliverFrame = useStableCallback(async (cameraFrame: CameraFrame) => {
    try {
      await onFrame(cameraFrame);
    } catch (error) {
      onError(toError(error));
    } finally {
      isBusy.setBlocking(false);
    }
  });

  const processFrame = useCallback(
    (frame: Frame) => {
      'worklet';
      try {
        const timeMs = performance.now();
        const isDue = timeMs - lastReadTimeMs.getBlocking() >= frameIntervalMs;
        // A rotation or a flip is pending on the first frames after a reconfiguration.
        const isUpright = frame.orientation === 'up' && !frame.isMirrored;
        if (isDue && isUpright && !isBusy.getBlocking()) {
          isBusy.setBlocking(true);
          lastReadTimeMs.setBlocking(timeMs);
          scheduleOnRN(deliverFrame, readFrame(frame));
        }
      } catch (error) {
        isBusy.setBlocking(false);
        scheduleOnRN(reportError, toError(error));
      } finally {
        // An undisposed frame stalls the stream.
        frame.dispose();
      }
    },
    [deliverFrame, frameIntervalMs, isBusy, lastReadTimeMs, reportError],
  );

  return useFrameOutput({
    enablePhysicalBufferRotation: true,
    onFrame: processFrame,
    onFrameDropped: ignoreDroppedFrame,
    // ML Kit rejects the other formats.
    pixelFormat: 'yuv',
    targetResolution: TARGET_RESOLUTION,
  });
}
