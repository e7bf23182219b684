import { getIdentityVector } from '@dev/simulation/identityVectors';

import {
  countOutcomes,
  enrolPeople,
  excludePerson,
  identifyProbe,
} from '../outcomes';

describe('excludePerson', () => {
  it('makes only that person a stranger', () => {
    const ids = ['alice', 'bob', 'carol'];
    const gallery = enrolPeople(
      ids.map((id) => ({ enrolment: [getIdentityVector(id)], id })),
    );

    const matchedIds = ids.map((id) =>
      identifyProbe(getIdentityVector(id), excludePerson(gallery, 'bob')),
    );

    expect(matchedIds).toEqual(['alice', null, 'carol']);
  });
});

describe('countOutcomes', () => {
  it('counts each kind of outcome separately', () => {
    const counts = countOutcomes([
      { expectedId: 'alice', matchedId: 'alice' },
      { expectedId: 'alice', matchedId: 'bob' },
      { expectedId: 'alice', matchedId: null },
      { expectedId: null, matchedId: 'bob' },
      { expectedId: null, matchedId: null },
    ]);

    expect(counts).toEqual({
      identifiedCount: 1,
      probeCount: 3,
      strangerAcceptedCount: 1,
      strangerCount: 2,
      wrongEmployeeCount: 1,
    });
  });
});
