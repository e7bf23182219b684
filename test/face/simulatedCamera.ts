import type { CameraFrame } from '@/platform/cameraFrame';
import type { Clip } from './scenes';

import { createFaceAnalyzer } from '@/face/faceAnalyzer';
import { createFaceSimulator } from '@dev/simulation/faceSimulator';

import { FRAME_INTERVAL_MS } from './scenes';

interface Session<State> {
  processFrame(frame: CameraFrame, timeMs: number): Promise<State>;
}

/** Returns the real analyzer on simulated models, and a clock that advances with each played frame. */
export async function createSimulatedCamera() {
  const { loadModel, renderFrame } = createFaceSimulator();
  let timeMs = 0;

  /** Resolves the state after the last frame of `clip`. */
  async function playClip<State>(
    session: Session<State>,
    clip: Clip,
  ): Promise<State> {
    const states: State[] = [];
    for (const scene of clip) {
      timeMs += FRAME_INTERVAL_MS;
      states.unshift(await session.processFrame(renderFrame(scene), timeMs));
    }
    return states[0];
  }

  return {
    advanceTime(durationMs: number) {
      timeMs += durationMs;
    },
    analyzer: await createFaceAnalyzer(loadModel),
    getTime: () => timeMs,
    playClip,
  };
}
