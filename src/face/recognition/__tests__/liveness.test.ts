import type { Clip } from '@test/face/scenes';
import type { RecognitionOptions } from '../types';

import { buildBlink, buildTurn, repeatScene } from '@test/face/scenes';
import { ALICE, BOB, startRecognition } from '@test/face/startRecognition';
import { buildGalleryOf, buildVector } from '@test/face/vectors';

const PHOTO = { ...ALICE, isPhoto: true };

/** Taps after every frame of `clips`, and resolves the ids of the employees who could punch. */
async function collectConfirmedIds(
  clips: Clip[],
  options: Partial<RecognitionOptions> = {},
): Promise<string[]> {
  const { confirmMatch, playClip } = await startRecognition(options);
  const employeeIds = new Set<string>();
  for (const scene of clips.flat()) {
    await playClip([scene]);
    const match = await confirmMatch();
    if (match !== null) {
      employeeIds.add(match.employeeId);
    }
  }
  return [...employeeIds];
}

describe('standard liveness', () => {
  it.each<[string, Clip[]]>([
    ['a blink after the match', [repeatScene(ALICE), buildBlink(ALICE)]],
    ['a blink before the match', [buildBlink(ALICE), repeatScene(ALICE)]],
    ['a turn to the left', [buildTurn(ALICE, 30)]],
    ['a turn to the right', [buildTurn(ALICE, -30)]],
  ])('accepts %s', async (_, clips) => {
    expect(await collectConfirmedIds(clips)).toEqual(['alice']);
  });

  it.each<[string, Clip[]]>([
    ['a still photo', [repeatScene(PHOTO, 50)]],
    [
      'a photo tilted quickly, which narrows its eyes',
      [
        repeatScene({ ...PHOTO, yawDeg: 50 }),
        [PHOTO],
        repeatScene({ ...PHOTO, yawDeg: 50 }),
        repeatScene(PHOTO),
      ],
    ],
    [
      'a tilted photo',
      [buildTurn(PHOTO, 45), buildTurn({ ...PHOTO, pitchDeg: 20 }, -45)],
    ],
    [
      'a switch between two photos',
      [
        repeatScene(ALICE),
        repeatScene({ ...ALICE, yawDeg: 30 }),
        repeatScene(ALICE),
      ],
    ],
    [
      "a photo followed by a colleague's blink",
      [repeatScene(PHOTO), buildBlink(BOB), repeatScene(PHOTO, 30)],
    ],
    [
      "a photo followed by a colleague's turn",
      [
        repeatScene(PHOTO, 5),
        buildTurn(BOB, 30).slice(0, 8),
        repeatScene(PHOTO, 30),
      ],
    ],
    [
      "a colleague's closed eyes between two views of a photo",
      [
        repeatScene(PHOTO),
        [{ ...BOB, areEyesOpen: false }],
        repeatScene(PHOTO, 30),
      ],
    ],
    [
      "a stranger's blink followed by a photo",
      [buildBlink({ identity: 'stranger' }), repeatScene(PHOTO, 30)],
    ],
    [
      'eyes that close while the face moves',
      [
        repeatScene(ALICE),
        [{ ...ALICE, areEyesOpen: false, offsetX: 0.1 }],
        repeatScene(ALICE),
      ],
    ],
    [
      'eyes that stay closed for a second',
      [
        repeatScene(ALICE),
        repeatScene({ ...ALICE, areEyesOpen: false }),
        repeatScene(ALICE),
      ],
    ],
    [
      'a blink in the dark',
      [buildBlink({ ...ALICE, brightness: 0.1 }), repeatScene(ALICE)],
    ],
  ])('refuses %s', async (_, clips) => {
    expect(await collectConfirmedIds(clips)).toEqual([]);
  });

  it("discards the earlier blink of a colleague who resembles the photo's employee", async () => {
    const [alice, bob] = [buildVector(1), buildVector(0.55)];
    const { analyzer, playClip } = await startRecognition({
      gallery: buildGalleryOf({ alice, bob }),
    });
    const computeEmbedding = jest.spyOn(analyzer, 'computeEmbedding');
    computeEmbedding.mockResolvedValue(bob);
    await playClip(buildBlink(BOB));

    computeEmbedding.mockResolvedValue(alice);
    const state = await playClip(repeatScene(PHOTO, 60));

    expect(state).toMatchObject({
      employeeId: 'alice',
      isLive: false,
      trackId: 1,
    });
  });
});

describe('strict liveness', () => {
  it.each([
    ['left', 30],
    ['right', -30],
  ] as const)(
    'accepts the required turn to the %s',
    async (direction, yawDeg) => {
      const employeeIds = await collectConfirmedIds(
        [buildTurn(ALICE, yawDeg)],
        { livenessLevel: 'strict', pickTurnDirection: () => direction },
      );

      expect(employeeIds).toEqual(['alice']);
    },
  );

  it.each<[string, Clip]>([
    ['a turn to the other side and back', buildTurn(ALICE, -30)],
    ['a blink', buildBlink(ALICE)],
  ])('refuses %s', async (_, clip) => {
    expect(
      await collectConfirmedIds([clip, repeatScene(ALICE)], {
        livenessLevel: 'strict',
      }),
    ).toEqual([]);
  });

  it('reports the required turn until it is made', async () => {
    const { playClip } = await startRecognition({ livenessLevel: 'strict' });

    expect(await playClip([ALICE])).toMatchObject({ requiredTurn: 'left' });
    expect(await playClip(buildTurn(ALICE, 30))).toMatchObject({
      requiredTurn: null,
    });
  });
});

describe('liveness off', () => {
  it('accepts a face without evidence', async () => {
    expect(
      await collectConfirmedIds([repeatScene(PHOTO)], { livenessLevel: 'off' }),
    ).toEqual(['alice']);
  });
});
