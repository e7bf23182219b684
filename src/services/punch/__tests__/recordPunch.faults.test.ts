import { HOUR_MS } from '@/domain/time/units';
import { createKiosk, seedEmployee } from '@test/builders/device';
import { limitDiskSpace } from '@test/faults/fullDisk';
import {
  dumpDatabase,
  listAtomicityViolations,
} from '@test/faults/statementFailures';
import { buildPunchRequest } from '@test/punch/punches';

import { recordPunch } from '../recordPunch';

/** More punches than fit in one database page. */
const MAX_ATTEMPT_COUNT = 500;

let kiosk;

/** Repeats `operation` until the free space in the existing pages is used up. */
async function repeatUntilFailure(operation: () => Promise<unknown>) {
  limitDiskSpace(kiosk.sqlite);
  for (let index = 0; index < MAX_ATTEMPT_COUNT; index++) {
    const dataBeforeFailure = dumpDatabase(kiosk.sqlite);
    try {
      await operation();
    } catch (error) {
      return { dataBeforeFailure, error };
    }
  }
  throw new Error(
    `operation succeeded ${MAX_ATTEMPT_COUNT} times, expected a failure`,
  );
}

beforeEach(async () => {
  kiosk = await createKiosk();
  await seedEmployee(kiosk, { id: 'amara' });
});

describe('a punch', () => {
  it.each(['in', 'out'] as const)(
    'of type %s is atomic at each statement',
    async (type) => {
      const violations = await listAtomicityViolations(kiosk, (services) =>
        recordPunch(services, buildPunchRequest('amara', type)),
      );

      expect(violations).toEqual([]);
    },
  );

  it('rejects and changes nothing on a full disk', async () => {
    const { dataBeforeFailure, error } = await repeatUntilFailure(() => {
      kiosk.clock.advanceTime(HOUR_MS);
      return recordPunch(kiosk, buildPunchRequest('amara', 'out'));
    });

    expect(error.message).toContain('disk is full');
    expect(dumpDatabase(kiosk.sqlite)).toEqual(dataBeforeFailure);
  });
});

describe('a change of type', () => {
  let lastPunch;

  async function changeLastPunch(services) {
    const type = lastPunch.type === 'in' ? 'out' : 'in';
    const request = buildPunchRequest('amara', type, {
      replacedPunchId: lastPunch.id,
    });
    ({ punch: lastPunch } = await recordPunch(services, request));
  }

  beforeEach(async () => {
    ({ punch: lastPunch } = await recordPunch(
      kiosk,
      buildPunchRequest('amara', 'out'),
    ));
  });

  it('is atomic at each statement', async () => {
    expect(await listAtomicityViolations(kiosk, changeLastPunch)).toEqual([]);
  });

  it('rejects and changes nothing on a full disk', async () => {
    const { dataBeforeFailure, error } = await repeatUntilFailure(() =>
      changeLastPunch(kiosk),
    );

    expect(error.message).toContain('disk is full');
    expect(dumpDatabase(kiosk.sqlite)).toEqual(dataBeforeFailure);
  });
});
