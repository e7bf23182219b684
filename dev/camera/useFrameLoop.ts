import { useEffect, useEffectEvent } from 'react';

import { activity } from '../device/activity';
import { deviceState } from '../device/deviceState';

/** Leaves the main thread time to render between two frames. */
const MIN_IDLE_MS = 15;

export interface FrameLoopOptions {
  frameIntervalMs: number;
  onError: (error: Error) => void;
}

/** Calls `processFrame` repeatedly, one call at a time, until it rejects or the component unmounts. */
export function useFrameLoop(
  processFrame: () => Promise<void>,
  { frameIntervalMs, onError }: FrameLoopOptions,
): void {
  const reportError = useEffectEvent(onError);
  const getIntervalMs = useEffectEvent(() => frameIntervalMs);
  const processCurrentFrame = useEffectEvent(async () => {
    if (deviceState.getValue().hasCameraError) {
      throw new Error('hasCameraError is true');
    }
    await processFrame();
  });

  useEffect(() => {
    let isRunning = true;
    async function runLoop() {
      let delayMs = 0;
      for (;;) {
        await new Promise((resolve) =>
          setTimeout(resolve, Math.max(MIN_IDLE_MS, delayMs)),
        );
        if (!isRunning) {
          return;
        }
        const startTime = performance.now();
        await processCurrentFrame();
        delayMs = startTime + getIntervalMs() - performance.now();
      }
    }
    runLoop().catch((error: Error) => reportError(error));
    activity.activeCameraCount += 1;
    return () => {
      isRunning = false;
      activity.activeCameraCount -= 1;
    };
  }, []);
}
