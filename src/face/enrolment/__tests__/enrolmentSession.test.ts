import type { Clip } from '@test/face/scenes';

import { buildGallery, findConflictingEmployee } from '@/face/matching/gallery';
import { getTemplateVectors } from '@dev/simulation/identityVectors';
import { repeatScene } from '@test/face/scenes';
import { createSimulatedCamera } from '@test/face/simulatedCamera';

import {
  createEnrolmentSession,
  INITIAL_ENROLMENT_STATE,
} from '../enrolmentSession';

const FRONT = { identity: 'alice', pitchDeg: 0 };
const LEFT = { ...FRONT, yawDeg: 15 };
const RIGHT = { ...FRONT, yawDeg: -15 };
const UP = { ...FRONT, pitchDeg: 10 };
const DOWN = { ...FRONT, pitchDeg: -10 };
const ALL_POSES = [FRONT, LEFT, RIGHT, UP, DOWN];

async function startEnrolment() {
  const { analyzer, playClip } = await createSimulatedCamera();
  const session = createEnrolmentSession({ analyzer });
  return {
    /** Shows each scene for one second. */
    holdScenes: (scenes: Clip) =>
      playClip(
        session,
        scenes.flatMap((scene) => repeatScene(scene)),
      ),
    session,
  };
}

describe('createEnrolmentSession', () => {
  it.each([
    [1, 'left'],
    [2, 'right'],
    [3, 'up'],
    [4, 'down'],
    [5, null],
  ])('after %i captures, requests the pose %s', async (capturedCount, pose) => {
    const { holdScenes } = await startEnrolment();

    expect(await holdScenes(ALL_POSES.slice(0, capturedCount))).toMatchObject({
      capturedCount,
      hint: null,
      pose,
    });
  });

  it('returns vectors that identify the enrolled person', async () => {
    const { holdScenes, session } = await startEnrolment();
    await holdScenes(ALL_POSES);

    const gallery = buildGallery([
      {
        employeeId: 'alice',
        vectors: session.getVectors() ?? new Float32Array(),
      },
    ]);

    expect(
      findConflictingEmployee(getTemplateVectors('alice'), gallery, 0.6),
    ).toBe('alice');
  });

  it('returns no vectors before the last capture', async () => {
    const { holdScenes, session } = await startEnrolment();

    await holdScenes([FRONT, LEFT, RIGHT, UP]);

    expect(session.getVectors()).toBeNull();
  });

  it('captures a pose that is shown out of order', async () => {
    const { holdScenes } = await startEnrolment();

    expect(await holdScenes([FRONT, RIGHT])).toMatchObject({
      capturedCount: 2,
      pose: 'left',
    });
  });

  it('captures each pose once', async () => {
    const { holdScenes } = await startEnrolment();

    expect(await holdScenes([FRONT, LEFT, FRONT, LEFT])).toMatchObject({
      capturedCount: 2,
    });
  });

  it('measures poses from the front pose of a device that is held low', async () => {
    const { holdScenes } = await startEnrolment();

    const state = await holdScenes(
      ALL_POSES.map((scene) => ({ ...scene, pitchDeg: scene.pitchDeg + 25 })),
    );

    expect(state.pose).toBeNull();
  });

  it('moves on from a pose that is not reached within 6 s', async () => {
    const { holdScenes } = await startEnrolment();

    expect(await holdScenes(repeatScene(FRONT, 7))).toMatchObject({
      capturedCount: 2,
      pose: 'right',
    });
  });

  it('does not count time without a face towards the pose timeout', async () => {
    const { holdScenes } = await startEnrolment();

    expect(
      await holdScenes([FRONT, ...repeatScene({ identity: null }, 7), FRONT]),
    ).toMatchObject({ capturedCount: 1 });
  });

  it.each([
    [{ hint: 'too_dark', isLightOk: false }, { brightness: 0.1 }],
    [{ hint: 'too_far', isDistanceOk: false }, { distance: 3 }],
    [{ hint: 'blurred', isSharp: false }, { isBlurred: true }],
    [{ hint: 'multiple_faces' }, { hasSecondFace: true }],
  ])('captures nothing and reports %j', async (expected, scene) => {
    const { holdScenes } = await startEnrolment();

    expect(await holdScenes([{ ...FRONT, ...scene }])).toMatchObject({
      ...expected,
      capturedCount: 0,
    });
  });

  it('refuses a different person after the first capture', async () => {
    const { holdScenes } = await startEnrolment();

    expect(
      await holdScenes([FRONT, { ...LEFT, identity: 'bob' }]),
    ).toMatchObject({ capturedCount: 1, hint: 'different_person' });
  });

  it('discards the captures on reset', async () => {
    const { holdScenes, session } = await startEnrolment();
    await holdScenes([FRONT, LEFT]);

    session.reset();

    expect(await holdScenes([{ identity: null }])).toEqual(
      INITIAL_ENROLMENT_STATE,
    );
  });
});
