import fc from 'fast-check';

import { listFlaggedDays } from '@/data/flagIndexRepository';
import { hasUncheckedFlag } from '@/domain/attendance/dayFlags';
import { ALL_PUNCHES, DAY_FLAGS } from '@/domain/attendance/punchLog';
import { addDays, ALL_DATES } from '@/domain/time/dates';
import { HOUR_MS } from '@/domain/time/units';
import { getLocalNow } from '@/services/clock/localNow';
import { checkDay, uncheckDay } from '@/services/corrections/checkDay';
import { voidPunch } from '@/services/corrections/correctPunch';
import { overrideBreak } from '@/services/corrections/overrideBreak';
import { cancelLeave, takeLeave } from '@/services/leave/bookings';
import { changePayRules } from '@/services/payRules/changePayRules';
import { recordPunch } from '@/services/punch/recordPunch';
import { createKiosk, seedEmployee } from '@test/builders/device';
import { seedGrant } from '@test/builders/leave';
import { ignoreUserError } from '@test/faults/ignoreUserError';
import { buildPunchRequest } from '@test/punch/punches';

import { loadEmployeeWorkDays } from '../loadWorkDays';

const employeeId = 'amara';
const reason = 'Correction';

function recordConfirmedPunch(kiosk, type) {
  return recordPunch(
    kiosk,
    buildPunchRequest(employeeId, type, { isRepeatConfirmed: true }),
  );
}

/** Each action receives the kiosk and one of the employee's latest work days. */
const ACTIONS = {
  cancelLeave: (kiosk, { date }) => cancelLeave(kiosk, employeeId, date),
  changeRules: (kiosk, { date }) =>
    changePayRules(
      kiosk,
      { effectiveFrom: date, values: { leaveDayHours: 20 } },
      jest.fn(),
    ),
  checkDay,
  clockIn: (kiosk) => recordConfirmedPunch(kiosk, 'in'),
  clockOut: (kiosk) => recordConfirmedPunch(kiosk, 'out'),
  overrideBreak: (kiosk, { date }) =>
    overrideBreak(kiosk, { breakMin: 600, date, employeeId, reason }),
  takeLeave: (kiosk) =>
    takeLeave(kiosk, employeeId, {
      date: addDays(getLocalNow(kiosk.clock).date, 1),
      days: 0.5,
    }),
  uncheckDay: (kiosk, { date }) => uncheckDay(kiosk, { date, employeeId }),
  voidPunch: (kiosk, { punches }) =>
    voidPunch(kiosk, { punchId: punches.at(-1).id, reason }),
};

const stepArbitrary = fc.record({
  action: fc.oneof(
    fc.constantFrom('clockIn', 'clockOut'),
    fc.constantFrom(...Object.keys(ACTIONS)),
  ),
  dayIndex: fc.constantFrom(-1, -2),
  elapsedHours: fc.constantFrom(0, 1, 3, 5, 9, 17),
});

function loadDays({ clock, database }) {
  return loadEmployeeWorkDays(database, employeeId, ALL_DATES, clock.getTime());
}

async function applyStep(kiosk, { action, dayIndex, elapsedHours }) {
  const day = (await loadDays(kiosk)).at(dayIndex);
  await ACTIONS[day ? action : 'clockIn'](kiosk, day).catch(ignoreUserError);
  kiosk.clock.advanceTime(elapsedHours * HOUR_MS);
}

async function listComputedFlags(kiosk) {
  return (await loadDays(kiosk))
    .filter(hasUncheckedFlag)
    .flatMap(({ date, flags }) => flags.map((flag) => `${date} ${flag}`))
    .sort();
}

async function listIndexedFlags({ clock, database }) {
  const indexedFlags = [];
  for (const flag of DAY_FLAGS) {
    const keys = await listFlaggedDays(
      database,
      { ...ALL_PUNCHES, flags: [flag] },
      { limit: 100, now: clock.getTime() },
    );
    indexedFlags.push(...keys.map(({ date }) => `${date} ${flag}`));
  }
  return indexedFlags.sort();
}

it('indexes exactly the unchecked flags after any sequence of actions', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, { maxLength: 40, size: 'max' }),
      async (steps) => {
        const kiosk = await createKiosk();
        await seedEmployee(kiosk, { id: employeeId });
        await seedGrant(kiosk, employeeId);

        for (const step of steps) {
          await applyStep(kiosk, step);

          expect(await listIndexedFlags(kiosk)).toEqual(
            await listComputedFlags(kiosk),
          );
        }
      },
    ),
    { endOnFailure: true, numRuns: 30, seed: 1 },
  );
});
