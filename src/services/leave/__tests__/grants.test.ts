import fc from 'fast-check';

import { addDays } from '@/domain/time/dates';
import { UserError } from '@/utils/errors';
import { createKiosk, seedEmployee } from '@test/builders/device';
import { GRANT_FOR_2027, seedGrant } from '@test/builders/leave';
import { ignoreUserError } from '@test/faults/ignoreUserError';

import { cancelLeave, takeLeave } from '../bookings';
import { correctGrant, removeGrant } from '../grants';
import { loadGrantUsages } from '../loadGrantUsages';

let kiosk;
let employeeId;
let grantId;

beforeEach(async () => {
  kiosk = await createKiosk();
  ({ id: employeeId } = await seedEmployee(kiosk));
  grantId = await seedGrant(kiosk, employeeId);
});

const listGrants = () => loadGrantUsages(kiosk.database, [employeeId]);

it('removes an unused grant', async () => {
  await removeGrant(kiosk, grantId);

  expect(await listGrants()).toEqual([]);
});

describe('a grant with one day used', () => {
  const correctFields = (fields) =>
    correctGrant(kiosk, grantId, { ...GRANT_FOR_2027, ...fields });

  beforeEach(() =>
    takeLeave(kiosk, employeeId, { date: '2027-06-01', days: 1 }),
  );

  it('can be corrected down to one day', async () => {
    await correctFields({ days: 1 });

    expect(await listGrants()).toMatchObject([{ days: 1, remainingDays: 0 }]);
  });

  it('cannot be corrected below one day', async () => {
    await expect(correctFields({ days: 0.5 })).rejects.toThrow(
      '1 day already used',
    );
  });

  it('cannot expire before that day', async () => {
    await expect(correctFields({ expiresOn: '2027-05-31' })).rejects.toThrow(
      '1 Jun 2027',
    );
  });

  it('cannot be removed', async () => {
    await expect(removeGrant(kiosk, grantId)).rejects.toThrow(UserError);
  });
});

describe('any sequence of leave actions', () => {
  const ACTIONS = {
    add: ({ fields }) => seedGrant(kiosk, employeeId, fields),
    cancel: ({ date }) => cancelLeave(kiosk, employeeId, date),
    correct: ({ fields }) => correctGrant(kiosk, grantId, fields),
    takeFullDay: ({ date }) => takeLeave(kiosk, employeeId, { date, days: 1 }),
    takeHalfDay: ({ date }) =>
      takeLeave(kiosk, employeeId, { date, days: 0.5 }),
  };
  const createDateArbitrary = (startDate, dayCount) =>
    fc.nat(dayCount).map((index) => addDays(startDate, index));
  const stepArbitrary = fc.record({
    action: fc.constantFrom(...Object.keys(ACTIONS)),
    date: createDateArbitrary('2027-01-04', 12),
    fields: fc.record({
      days: fc.constantFrom(0.5, 1, 1.5),
      expiresOn: createDateArbitrary('2027-01-10', 6),
      grantedOn: createDateArbitrary('2027-01-04', 6),
    }),
  });

  it('never overdraws a grant', async () => {
    await fc.assert(
      fc.asyncProperty(
        fc.array(stepArbitrary, { minLength: 15 }),
        async (steps) => {
          ({ id: employeeId } = await seedEmployee(kiosk));
          grantId = await seedGrant(kiosk, employeeId, { days: 1.5 });
          for (const step of steps) {
            await ACTIONS[step.action](step).catch(ignoreUserError);

            const grants = await listGrants();
            expect(
              grants.filter(({ days, usedDays }) => usedDays > days),
            ).toEqual([]);
          }
        },
      ),
      { numRuns: 40, seed: 1 },
    );
  });
});
