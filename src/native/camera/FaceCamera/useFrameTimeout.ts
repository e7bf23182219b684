import { useEffect, useEffectEvent, useRef } from 'react';

const FRAME_TIMEOUT_MS = 10_000;

/**
 * Calls `onError` when a whole timeout period passes without a frame, because a
 * stalled session raises no error. Returns the function that records a frame.
 */
export function useFrameTimeout(
  isRunning: boolean,
  onError: (error: Error) => void,
): () => void {
  const hasFrameRef = useRef(false);
  const checkForFrame = useEffectEvent(() => {
    if (!hasFrameRef.current) {
      onError(
        new Error(`No upright camera frame arrived in ${FRAME_TIMEOUT_MS} ms`),
      );
    }
    hasFrameRef.current = false;
  });

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    const intervalId = setInterval(checkForFrame, FRAME_TIMEOUT_MS);
    return () => clearInterval(intervalId);
  }, [isRunning]);

  return function recordFrame() {
    hasFrameRef.current = true;
  };
}
