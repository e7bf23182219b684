import type { Scene } from '../simulation/scene';

import {
  POSE_PROMPTS,
  TURN_PROMPTS,
} from '@/components/organisms/camera/facePrompts';

import { DEFAULT_SCENE } from '../simulation/scene';

// Movements are counted in frames, so that a slow machine misses none.
const BLINK_PERIOD_FRAME_COUNT = 24;
const CLOSED_EYE_FRAME_INDEXES = [6, 7];
const MAX_ROTATION_PER_FRAME_DEG = 4;

const FRONT_POSE = { pitchDeg: 0, yawDeg: 0 };

const PROMPTED_POSES = [
  { pitchDeg: 0, prompt: POSE_PROMPTS.left, yawDeg: 18 },
  { pitchDeg: 0, prompt: POSE_PROMPTS.right, yawDeg: -18 },
  { pitchDeg: 15, prompt: POSE_PROMPTS.up, yawDeg: 0 },
  { pitchDeg: -15, prompt: POSE_PROMPTS.down, yawDeg: 0 },
  { pitchDeg: 0, prompt: TURN_PROMPTS.left, yawDeg: 30 },
  { pitchDeg: 0, prompt: TURN_PROMPTS.right, yawDeg: -30 },
];

function rotateTowards(angleDeg: number, targetDeg: number): number {
  const remainingDeg = targetDeg - angleDeg;
  return (
    angleDeg +
    Math.sign(remainingDeg) *
      Math.min(Math.abs(remainingDeg), MAX_ROTATION_PER_FRAME_DEG)
  );
}

/**
 * Returns a function that gives the next frame's scene: a person who blinks and
 * follows the prompt in `screenText`. The fields of `fixedFields` take precedence.
 */
export function createSceneAnimator() {
  let scene = DEFAULT_SCENE;
  let frameIndex = 0;

  return (fixedFields: Partial<Scene>, screenText: string): Scene => {
    const isSamePerson = fixedFields.identity === scene.identity;
    if (isSamePerson && fixedFields.isPhoto && !scene.isPhoto) {
      // The person leaves before their photo appears, so that it does not inherit their blink.
      scene = DEFAULT_SCENE;
      return scene;
    }
    frameIndex = isSamePerson ? (frameIndex + 1) % BLINK_PERIOD_FRAME_COUNT : 0;
    const targetPose =
      PROMPTED_POSES.find(({ prompt }) => screenText.includes(prompt)) ??
      FRONT_POSE;
    scene = {
      ...DEFAULT_SCENE,
      areEyesOpen: !CLOSED_EYE_FRAME_INDEXES.includes(frameIndex),
      pitchDeg: rotateTowards(scene.pitchDeg, targetPose.pitchDeg),
      yawDeg: rotateTowards(scene.yawDeg, targetPose.yawDeg),
      ...fixedFields,
    };
    return scene;
  };
}
