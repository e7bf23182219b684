import type { FaceCameraProps } from '@/platform/camera';

import { useState } from 'react';

import { deviceState } from '../../device/deviceState';
import { DEFAULT_SCENE } from '../../simulation/scene';
import { Figure } from '../Figure';
import { deliverScene } from '../models';
import { createSceneAnimator } from '../sceneAnimator';
import { useFrameLoop } from '../useFrameLoop';

const MIN_FRAME_INTERVAL_MS = 80;

function readScreenText(): string {
  return document.getElementById('app')?.innerText ?? '';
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
      const nextScene = animateScene(
        deviceState.getValue().scene,
        readScreenText(),
      );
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
