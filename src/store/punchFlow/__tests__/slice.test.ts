import { NO_FACE_STATE } from '@/face/recognition/recognitionSession';
import { FRAME_INTERVAL_MS } from '@test/face/scenes';
import { buildPunchRequest } from '@test/punch/punches';

import { selectChosenType } from '../selectors';
import { punchFlowActions as actions, punchFlowSlice } from '../slice';

const UNMATCHED_FACE = { ...NO_FACE_STATE, hint: null, trackId: 1 };
const AMARA_PHOTO = { ...UNMATCHED_FACE, employeeId: 'amara' };
const AMARA = { ...AMARA_PHOTO, isLive: true };
const BEN = { ...AMARA, employeeId: 'ben', trackId: 2 };

let state;
let time: number;

function dispatchEvent(createAction, payload = {}) {
  state = punchFlowSlice.reducer(state, createAction({ ...payload, time }));
}

/** Shows `face` now, and then in each frame for `durationMs`. */
function showFace(face, durationMs = 0) {
  const endTime = time + durationMs;
  dispatchEvent(actions.observeFace, { face });
  while (time < endTime) {
    time += FRAME_INTERVAL_MS;
    dispatchEvent(actions.observeFace, { face });
  }
}

function advanceTime(durationMs: number) {
  time += durationMs;
  dispatchEvent(actions.advanceTime);
}

function tapButton(type = 'in') {
  dispatchEvent(actions.startTap, { type });
}

function acceptMatch(employeeId: string, stepId = state.step.id) {
  dispatchEvent(actions.acceptMatch, {
    match: { employeeId, matchScore: 0.9 },
    stepId,
  });
}

function startFacePunch() {
  showFace(AMARA);
  tapButton();
  acceptMatch('amara');
}

function finishSaving(status: string) {
  dispatchEvent(actions.finishSaving, {
    result: { status },
    stepId: state.step.id,
  });
}

beforeEach(() => {
  state = punchFlowSlice.getInitialState();
  time = 0;
});

describe('without a tap', () => {
  it.each([
    [4900, false],
    [5000, true],
  ])(
    'sets isUnrecognised after %i ms unmatched to %s',
    (durationMs, expected) => {
      showFace(UNMATCHED_FACE, durationMs);

      expect(state.isUnrecognised).toBe(expected);
    },
  );

  it('does not count a face that is too far', () => {
    showFace({ ...UNMATCHED_FACE, hint: 'too_far' }, 6000);

    expect(state.isUnrecognised).toBe(false);
  });

  it('keeps counting across a late frame', () => {
    showFace(UNMATCHED_FACE, 2000);
    advanceTime(1000);

    showFace({ ...UNMATCHED_FACE, trackId: 2 }, 2000);

    expect(state.isUnrecognised).toBe(true);
  });

  it('clears the face after 500 ms without a frame', () => {
    showFace(AMARA);

    advanceTime(500);

    expect(state.face).toEqual(NO_FACE_STATE);
  });
});

describe('a tap', () => {
  it.each([
    ['no_face', NO_FACE_STATE, 5000],
    ['not_recognised', UNMATCHED_FACE, 5000],
    ['not_live', AMARA_PHOTO, 8000],
    ['multiple_faces', { ...NO_FACE_STATE, hint: 'multiple_faces' }, 0],
  ])('fails with %s', (failure, face, durationMs) => {
    showFace(face);
    tapButton();

    showFace(face, durationMs);

    expect(state.step).toMatchObject({ failure, name: 'failedTap' });
  });

  it('fails when its face leaves before it is recognised', () => {
    showFace(UNMATCHED_FACE);
    tapButton();

    showFace(NO_FACE_STATE);

    expect(state.step).toMatchObject({ failure: 'face_lost' });
  });

  it('survives a new track of the same employee', () => {
    showFace(AMARA_PHOTO);
    tapButton();
    showFace(NO_FACE_STATE);
    showFace({ ...AMARA, trackId: 2 });

    acceptMatch('amara');

    expect(state.step.name).toBe('saving');
  });

  it('ignores the match of an earlier tap', () => {
    showFace(AMARA);
    tapButton('in');
    const staleStepId = state.step.id;
    tapButton('out');

    acceptMatch('amara', staleStepId);

    expect(state.step).toMatchObject({ name: 'pendingTap', type: 'out' });
  });

  it('ignores the match of another employee', () => {
    showFace(AMARA);
    tapButton();

    acceptMatch('ben');

    expect(state.step.name).toBe('pendingTap');
  });

  it('passes its type to QR and PIN when the face is not recognised', () => {
    tapButton('out');
    showFace(UNMATCHED_FACE, 5000);

    expect(selectChosenType({ punchFlow: state })).toBe('out');
  });

  it('passes its type on when its face was already unrecognised', () => {
    showFace(UNMATCHED_FACE, 6000);
    tapButton('out');

    expect(selectChosenType({ punchFlow: state })).toBe('out');
  });

  it('passes no type to the person after an unrecognised one', () => {
    showFace(UNMATCHED_FACE);
    tapButton('out');
    showFace(UNMATCHED_FACE, 5000);
    showFace({ ...UNMATCHED_FACE, trackId: 2 });

    expect(selectChosenType({ punchFlow: state })).toBeUndefined();
  });

  it('passes no type on once its face has left', () => {
    showFace(AMARA_PHOTO);
    tapButton('out');
    showFace(NO_FACE_STATE);

    expect(selectChosenType({ punchFlow: state })).toBeUndefined();
  });
});

describe('while a punch is being saved', () => {
  beforeEach(startFacePunch);

  it('ignores a QR result', () => {
    dispatchEvent(actions.submitRequest, {
      request: buildPunchRequest('ben', 'in', { method: 'qr' }),
    });

    expect(state.step.request.employeeId).toBe('amara');
  });

  it('still shows the result after recognition stops', () => {
    dispatchEvent(actions.stopRecognition);

    finishSaving('recorded');

    expect(state.step.name).toBe('result');
  });
});

describe('a result', () => {
  beforeEach(startFacePunch);

  it.each([
    [2999, 'result'],
    [3000, 'idle'],
  ])('is followed after %i ms by the step %s', (durationMs, expectedName) => {
    finishSaving('recorded');

    advanceTime(durationMs);

    expect(state.step.name).toBe(expectedName);
  });

  it('saves the confirmed request of its question', () => {
    finishSaving('already_in');

    dispatchEvent(actions.confirmFollowUp, { stepId: state.step.id });

    expect(state.step).toMatchObject({
      name: 'saving',
      request: { employeeId: 'amara', isRepeatConfirmed: true },
    });
  });

  it('refuses an answer after the deadline, even before the next tick', () => {
    finishSaving('already_in');
    time += 10_000;

    dispatchEvent(actions.confirmFollowUp, { stepId: state.step.id });

    expect(state.step.name).toBe('idle');
  });

  it('ends when another employee is recognised', () => {
    finishSaving('already_in');

    showFace(BEN);

    expect(state.step.name).toBe('idle');
  });
});
