import fc from 'fast-check';

import { FRAME_TIMEOUT_MS } from '@/face/recognition/faceTrack';
import { NO_FACE_STATE } from '@/face/recognition/recognitionSession';

import { punchFlowActions as actions, punchFlowSlice } from '../slice';
import { LIVENESS_TIMEOUT_MS, RECOGNITION_TIMEOUT_MS } from '../timeouts';

const PEOPLE = ['amara', 'ben'];
const PROPERTY_OPTIONS = { numRuns: 300, seed: 1 };

const personArbitrary = fc.constantFrom(...PEOPLE);

const eventsArbitrary = fc.array(
  fc.record({
    elapsedMs: fc.constantFrom(0, 50, 100, 100, 100, 600, 3000),
    isMatched: fc.boolean(),
    isStale: fc.boolean(),
    name: fc.constantFrom(
      'face',
      'face',
      'finish',
      'match',
      'match',
      'noFace',
      'tap',
      'tick',
    ),
    person: personArbitrary,
    type: fc.constantFrom('in', 'out'),
  }),
  { maxLength: 80, minLength: 40 },
);

function buildAction(
  { isMatched, isStale, name, person, type },
  state,
  time: number,
) {
  const stepId = state.lastStepId - Number(isStale);
  const face = {
    ...NO_FACE_STATE,
    employeeId: isMatched ? person : null,
    hint: null,
    trackId: PEOPLE.indexOf(person),
  };
  return {
    face: actions.observeFace({ face, time }),
    finish: actions.finishSaving({
      result: { status: 'recorded' },
      stepId,
      time,
    }),
    match: actions.acceptMatch({
      match: { employeeId: person, matchScore: 1 },
      stepId,
      time,
    }),
    noFace: actions.observeFace({ face: NO_FACE_STATE, time }),
    tap: actions.startTap({ time, type }),
    tick: actions.advanceTime({ time }),
  }[name];
}

/**
 * Runs `events` through the reducer, and returns each started save with the latest
 * tap. A tap's person is whoever is in view, or else the first to appear.
 */
function listSaves(events) {
  const saves = [];
  let state = punchFlowSlice.getInitialState();
  let time = 0;
  let lastFrame = { person: null, time };
  let tap = null;

  for (const event of events) {
    time += event.elapsedMs;
    if (event.name === 'face' || event.name === 'noFace') {
      lastFrame = { person: event.name === 'face' ? event.person : null, time };
    }
    if (event.name === 'tap') {
      tap = { person: null, time, type: event.type };
    }
    if (tap !== null && time - lastFrame.time < FRAME_TIMEOUT_MS) {
      tap.person ??= lastFrame.person;
    }

    const previousStep = state.step;
    state = punchFlowSlice.reducer(state, buildAction(event, state, time));
    if (state.step.name === 'saving' && state.step !== previousStep) {
      saves.push({ request: state.step.request, tap, time });
    }
  }
  return saves;
}

it('generates sequences that reach a save', () => {
  const saves = fc.sample(eventsArbitrary, PROPERTY_OPTIONS).flatMap(listSaves);

  expect(saves.length).toBeGreaterThan(100);
});

it('saves only the type and the person of the latest tap', () => {
  fc.assert(
    fc.property(eventsArbitrary, (events) => {
      for (const { request, tap } of listSaves(events)) {
        expect(request).toMatchObject({
          employeeId: tap.person,
          type: tap.type,
        });
      }
    }),
    PROPERTY_OPTIONS,
  );
});

it('saves each tap at most once', () => {
  fc.assert(
    fc.property(eventsArbitrary, (events) => {
      const taps = listSaves(events).map(({ tap }) => tap);

      expect(new Set(taps).size).toBe(taps.length);
    }),
    PROPERTY_OPTIONS,
  );
});

it('never saves an expired tap', () => {
  fc.assert(
    fc.property(eventsArbitrary, (events) => {
      for (const { tap, time } of listSaves(events)) {
        expect(time - tap.time).toBeLessThan(
          RECOGNITION_TIMEOUT_MS + LIVENESS_TIMEOUT_MS,
        );
      }
    }),
    PROPERTY_OPTIONS,
  );
});
