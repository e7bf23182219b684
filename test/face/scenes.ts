import type { Scene } from '@dev/simulation/scene';

export type Clip = Partial<Scene>[];

/** The time between two scenes of a clip. */
export const FRAME_INTERVAL_MS = 100;

export function repeatScene(scene: Partial<Scene>, frameCount = 10): Clip {
  return Array.from({ length: frameCount }, () => scene);
}

/** Includes the frames that identifying the evidence takes. */
export function buildBlink(scene: Partial<Scene>): Clip {
  return [
    ...repeatScene(scene, 3),
    { ...scene, areEyesOpen: false },
    ...repeatScene(scene, 3),
  ];
}

/** Turns gradually from the front to `yawDeg`, and back. */
export function buildTurn(scene: Partial<Scene>, yawDeg: number): Clip {
  const fractions = [
    0, 0, 0.2, 0.4, 0.6, 0.8, 1, 1, 1, 0.8, 0.6, 0.4, 0.2, 0, 0, 0,
  ];
  return fractions.map((fraction) => ({ ...scene, yawDeg: yawDeg * fraction }));
}
