import type { Clip } from '@test/face/scenes';

import { TURN_PROMPTS } from '@/components/organisms/camera/facePrompts';

import { repeatScene } from '@test/face/scenes';
import { ALICE, startRecognition } from '@test/face/startRecognition';

import { createSceneAnimator } from '../sceneAnimator';

const FRAME_COUNT = 30;

function animateClip(clip: Clip, screenText = ''): Clip {
  const animateScene = createSceneAnimator();
  return clip.map((scene) => animateScene(scene, screenText));
}

describe('createSceneAnimator', () => {
  it('passes the standard photo check by blinking', async () => {
    const { playClip } = await startRecognition();

    const state = await playClip(animateClip(repeatScene(ALICE, FRAME_COUNT)));

    expect(state.isLive).toBe(true);
  });

  it('passes the strict photo check by following its prompt', async () => {
    const { playClip } = await startRecognition({ livenessLevel: 'strict' });

    const state = await playClip(
      animateClip(repeatScene(ALICE, FRAME_COUNT), TURN_PROMPTS.left),
    );

    expect(state.isLive).toBe(true);
  });

  it('fails the photo check once a photo replaces the person', async () => {
    const { playClip } = await startRecognition();

    const state = await playClip(
      animateClip([
        ...repeatScene(ALICE, FRAME_COUNT),
        ...repeatScene({ ...ALICE, isPhoto: true }, FRAME_COUNT),
      ]),
    );

    expect(state).toMatchObject({ employeeId: 'alice', isLive: false });
  });
});
