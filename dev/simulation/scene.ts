/** What the simulated camera sees in one frame. */
export interface Scene {
  areEyesOpen: boolean;
  /** From 0 to 1. At 0.1 the face is too dark. */
  brightness: number;
  /** Relative to arm's length. At 3 the face is too far. */
  distance: number;
  hasSecondFace: boolean;
  /** Any string, each of which is a different face, or null for nobody. */
  identity: string | null;
  isBlurred: boolean;
  /** A flat print. `yawDeg` and `pitchDeg` then tilt the print, and its eyes stay open. */
  isPhoto: boolean;
  /** The face's displacement to the person's own left, as a fraction of the frame width. */
  offsetX: number;
  /** Positive looks up. 15 is enough for an enrolment pose. */
  pitchDeg: number;
  /** Positive turns to the person's own left. 18 is enough for an enrolment pose, and a gradual 30 for liveness. */
  yawDeg: number;
}

export const DEFAULT_SCENE: Scene = {
  areEyesOpen: true,
  brightness: 1,
  distance: 1,
  hasSecondFace: false,
  identity: null,
  isBlurred: false,
  isPhoto: false,
  offsetX: 0,
  pitchDeg: 0,
  yawDeg: 0,
};
