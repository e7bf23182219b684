import { buildGallery } from '@/face/matching/gallery';
import { buildBlink, repeatScene } from '@test/face/scenes';
import { ALICE, BOB, startRecognition } from '@test/face/startRecognition';

import { NO_FACE_STATE } from '../recognitionSession';

async function recognizeAlice() {
  const recognition = await startRecognition();
  const state = await recognition.playClip(
    repeatScene(ALICE),
    buildBlink(ALICE),
  );
  return { ...recognition, state };
}

describe('processFrame', () => {
  it('matches an enrolled employee', async () => {
    const { playClip } = await startRecognition();

    expect(await playClip(repeatScene(BOB))).toEqual({
      employeeId: 'bob',
      hint: null,
      isLive: false,
      requiredTurn: null,
      trackId: 1,
    });
  });

  it('does not match on a single frame', async () => {
    const { playClip } = await startRecognition();

    expect(await playClip([ALICE])).toMatchObject({ employeeId: null });
  });

  it('tracks a stranger without a match', async () => {
    const { playClip } = await startRecognition();

    expect(
      await playClip(repeatScene({ identity: 'stranger' }, 50)),
    ).toMatchObject({ employeeId: null, trackId: 1 });
  });

  it('matches nobody in an empty gallery', async () => {
    const { playClip } = await startRecognition({ gallery: buildGallery([]) });

    expect(await playClip(repeatScene(ALICE))).toMatchObject({
      employeeId: null,
    });
  });

  it.each([
    ['no_face', { identity: null }],
    ['multiple_faces', { hasSecondFace: true }],
    ['too_far', { distance: 3 }],
    ['too_dark', { brightness: 0.1 }],
    ['off_centre', { offsetX: 0.42 }],
    ['turned_away', { yawDeg: 50 }],
  ])('reports %s instead of a match', async (hint, scene) => {
    const { playClip } = await startRecognition();

    expect(await playClip(repeatScene({ ...ALICE, ...scene }))).toMatchObject({
      employeeId: null,
      hint,
    });
  });

  it.each([
    ['the face is lost', { identity: null }],
    ['a second face appears', { ...ALICE, hasSecondFace: true }],
    ['the face jumps', { ...ALICE, offsetX: 0.3 }],
  ])('starts a new track after %s', async (_, scene) => {
    const { playClip, state } = await recognizeAlice();

    const nextState = await playClip([scene, ALICE]);

    expect(nextState.trackId).not.toBe(state.trackId);
    expect(nextState).toMatchObject({ employeeId: null, isLive: false });
  });

  it('starts a new track after 500 ms without a frame', async () => {
    const { advanceTime, playClip } = await recognizeAlice();

    advanceTime(500);

    expect(await playClip([ALICE])).toMatchObject({
      employeeId: null,
      trackId: 2,
    });
  });

  it('starts a new track when the identity changes in place', async () => {
    const { playClip } = await recognizeAlice();

    expect(await playClip(repeatScene(BOB, 20))).toMatchObject({
      employeeId: 'bob',
      isLive: false,
      trackId: 2,
    });
  });

  it('computes one embedding per second for a matched face', async () => {
    const { analyzer, playClip } = await recognizeAlice();
    const computeEmbedding = jest.spyOn(analyzer, 'computeEmbedding');

    await playClip(repeatScene(ALICE, 30));

    expect(computeEmbedding).toHaveBeenCalledTimes(3);
  });
});

describe('confirmMatch', () => {
  it('resolves the live, matched employee', async () => {
    const { confirmMatch } = await recognizeAlice();

    expect(await confirmMatch()).toEqual({
      employeeId: 'alice',
      matchScore: expect.closeTo(1),
    });
  });

  it('refuses when the employee has left and a colleague taps', async () => {
    const { confirmMatch, playClip } = await recognizeAlice();

    await playClip([{ identity: null }, BOB]);

    expect(await confirmMatch()).toBeNull();
  });

  it('refuses a face that replaced the match in the latest frame', async () => {
    const { confirmMatch, playClip } = await recognizeAlice();

    const staleState = await playClip([BOB]);

    expect(staleState.employeeId).toBe('alice');
    expect(await confirmMatch()).toBeNull();
  });

  it('waits for the frame that is being processed', async () => {
    const { confirmMatch, playClip } = await recognizeAlice();

    const [, match] = await Promise.all([playClip([BOB]), confirmMatch()]);

    expect(match).toBeNull();
  });

  it('refuses when the latest frame is 500 ms old', async () => {
    const { advanceTime, confirmMatch } = await recognizeAlice();

    advanceTime(500);

    expect(await confirmMatch()).toBeNull();
  });

  it('refuses when the latest frame is too dark', async () => {
    const { confirmMatch, playClip } = await recognizeAlice();

    await playClip([{ ...ALICE, brightness: 0.1 }]);

    expect(await confirmMatch()).toBeNull();
  });

  it('refuses while the face is turned away', async () => {
    const { confirmMatch, playClip } = await recognizeAlice();

    await playClip([{ ...ALICE, yawDeg: 50 }]);

    expect(await confirmMatch()).toBeNull();
  });

  it('resolves the employee on a retry after they turn back', async () => {
    const { confirmMatch, playClip } = await recognizeAlice();
    await playClip([{ ...ALICE, yawDeg: 50 }]);
    await confirmMatch();

    await playClip([ALICE]);

    expect(await confirmMatch()).toMatchObject({ employeeId: 'alice' });
  });

  it('refuses after a frame whose analysis failed', async () => {
    const { analyzer, confirmMatch, playClip } = await recognizeAlice();
    jest
      .spyOn(analyzer, 'analyzeFrame')
      .mockRejectedValueOnce(new Error('inference failed'));

    await expect(playClip([BOB])).rejects.toThrow('inference failed');

    expect(await confirmMatch()).toBeNull();
  });
});

describe('reset', () => {
  it('discards the match and the liveness evidence', async () => {
    const { playClip, session } = await recognizeAlice();

    session.reset();

    expect(await playClip([ALICE])).toMatchObject({
      employeeId: null,
      isLive: false,
      trackId: 2,
    });
  });

  it('cancels a pending confirmation', async () => {
    const { confirmMatch, session } = await recognizeAlice();
    const pendingMatch = confirmMatch();

    session.reset();

    expect(await pendingMatch).toBeNull();
  });

  it('cancels a pending frame', async () => {
    const { playClip, session } = await recognizeAlice();
    const pendingState = playClip([ALICE]);

    session.reset();

    expect(await pendingState).toEqual(NO_FACE_STATE);
  });
});
