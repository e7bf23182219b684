import type { FaceCameraProps } from '@/platform/camera';

import { useState } from 'react';

import { deviceState, updateDeviceState } from '../../device/deviceState';
import { DEFAULT_SCENE } from '../../simulation/scene';
import { Figure } from '../Figure';
import { deliverScene } from '../models';
import { createSceneAnimator } from '../sceneAnimator';
import { useFrameLoop } from '../useFrameLoop';

const MIN_FRAME_INTERVAL_MS = 80;

/** The title and the progress of the enrolment screen. */
const ENROLMENT_PATTERN = /^Enrol (.+)$[^]*\d captured/m;

function readScreenText(): string {
  return document.getElementById('app')?.innerText ?? '';
}

function followEnrolment(screenText: string): void {
  const { isFollowingEnrolment, scene } = deviceState.getValue();
  const name = ENROLMENT_PATTERN.exec(screenText)?.[1];
  if (isFollowingEnrolment && name !== undefined && name !== scene.identity) {
    updateDeviceState({ scene: { ...scene, identity: name } });
  }
}

export function SimulatedFaceView({
  frameIntervalMs,
  onError,
  onFrame,
}: Omit<FaceCameraProps, 'isActive'>) {
  const [animateScene] = useState(createSceneAnimator);
  const [scene, setScene] = useState({
    ...DEFAULT_SCENE,
    ...deviceState.getValue().scene,
  });

  useFrameLoop(
    () => {
      const screenText = readScreenText();
      followEnrolment(screenText);
      const nextScene = animateScene(deviceState.getValue().scene, screenText);
      setScene(nextScene);
      return deliverScene(nextScene, onFrame);
    },
    {
      frameIntervalMs: Math.max(MIN_FRAME_INTERVAL_MS, frameIntervalMs),
      onError,
    },
  );

  return <Figure scene={scene} />;
}
