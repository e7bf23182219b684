import fc from 'fast-check';

import { insertPunch } from '@/data/punchRepository';
import { hasUncheckedFlag } from '@/domain/attendance/dayFlags';
import {
  ALL_PUNCHES,
  DAY_FLAGS,
  getPunchDate,
} from '@/domain/attendance/punchLog';
import { addDays, ALL_DATES, isDateInRange } from '@/domain/time/dates';
import { HOUR_MS } from '@/domain/time/units';
import { punchHistoryArbitrary } from '@test/builders/arbitraries';
import { createKiosk, seedEmployee, seedPunches } from '@test/builders/device';
import { listPlanSteps } from '@test/database/listPlanSteps';

import { loadPunchLogPage } from '../loadPunchLogPage';
import { loadWorkDays } from '../loadWorkDays';
import { refreshFlagIndex } from '../refreshFlagIndex';

const EMPLOYEE_IDS = ['a', 'b', 'c'];
const START_TIME = Date.parse('2027-01-01T00:00Z');
const NOW = Date.parse('2027-01-12T12:00Z');
const PROPERTY_OPTIONS = { endOnFailure: true, numRuns: 30, seed: 1 };

/** Few distinct instants, so that ties fall on page boundaries. */
const tiedPunchArbitrary = fc.record({
  employeeId: fc.constantFrom(...EMPLOYEE_IDS),
  rawTime: fc.nat(20).map((step) => START_TIME + step * 6 * HOUR_MS),
  type: fc.constantFrom('in', 'out'),
  utcOffsetMin: fc.constantFrom(-720, -360, 0, 345, 840),
  voidedAt: fc.constantFrom(null, null, null, NOW),
});

const filterArbitrary = fc.record({
  employeeId: fc.constantFrom(null, null, 'a'),
  flags: fc.constant([]),
  range: fc.oneof(
    fc.constant(ALL_DATES),
    fc.tuple(fc.nat(3), fc.nat(3)).map(([dayIndex, dayCount]) => ({
      endDate: addDays('2027-01-01', dayIndex + dayCount),
      startDate: addDays('2027-01-01', dayIndex),
    })),
  ),
});

async function createWorkplace(punchFields = []) {
  const kiosk = await createKiosk();
  const punches = [];
  for (const id of EMPLOYEE_IDS) {
    await seedEmployee(kiosk, { id });
  }
  for (const fields of punchFields) {
    punches.push(
      await insertPunch(kiosk.database, {
        ...fields,
        deviceMode: 'kiosk',
        method: 'pin',
      }),
    );
  }
  for (const id of EMPLOYEE_IDS) {
    await refreshFlagIndex(kiosk.database, id);
  }
  return { ...kiosk, punches };
}

async function loadAllEntries({ database }, filter = ALL_PUNCHES, now = NOW) {
  const entries = [];
  let cursor;
  do {
    const page = await loadPunchLogPage(database, { cursor, filter, now });
    entries.push(...page.entries);
    cursor = page.nextCursor;
  } while (cursor);
  return entries;
}

describe('paging', () => {
  it('returns every matching punch exactly once, latest first', async () => {
    await fc.assert(
      fc.asyncProperty(
        fc.array(tiedPunchArbitrary, {
          maxLength: 200,
          minLength: 60,
          size: 'max',
        }),
        filterArbitrary,
        async (punchFields, filter) => {
          const workplace = await createWorkplace(punchFields);
          const expectedIds = workplace.punches
            .filter(
              ({ employeeId }) =>
                employeeId === (filter.employeeId ?? employeeId),
            )
            .filter((punch) => isDateInRange(getPunchDate(punch), filter.range))
            .sort(
              (left, right) =>
                right.rawTime - left.rawTime || right.id - left.id,
            )
            .map(({ id }) => id);

          const entries = await loadAllEntries(workplace, filter);

          expect(entries.map(({ punch }) => punch.id)).toEqual(expectedIds);
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  it('returns every punch of the matching flagged days exactly once', async () => {
    await fc.assert(
      fc.asyncProperty(
        fc.tuple(...EMPLOYEE_IDS.map(() => punchHistoryArbitrary)),
        fc.subarray(DAY_FLAGS, { minLength: 1 }),
        fc.nat(30),
        async (histories, flags, idleHours) => {
          const workplace = await createWorkplace(
            histories.flatMap((history, index) =>
              history.map((punch) => ({
                ...punch,
                employeeId: EMPLOYEE_IDS[index],
              })),
            ),
          );
          const lastTime = Math.max(
            START_TIME,
            ...histories.flat().map(({ rawTime }) => rawTime),
          );
          const now = lastTime + idleHours * HOUR_MS;
          const days = await loadWorkDays(workplace.database, {
            employeeIds: EMPLOYEE_IDS,
            now,
            range: ALL_DATES,
          });
          const expectedIds = [...days.values()]
            .flat()
            .filter(hasUncheckedFlag)
            .filter((day) => day.flags.some((flag) => flags.includes(flag)))
            .flatMap(({ punches }) => punches.map(({ id }) => id));

          const entries = await loadAllEntries(
            workplace,
            { ...ALL_PUNCHES, flags },
            now,
          );

          expect(entries.map(({ punch }) => punch.id).sort()).toEqual(
            expectedIds.sort(),
          );
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});

describe('query plans', () => {
  const cursor = { date: '2027-01-12', employeeId: 'c', id: 9, rawTime: NOW };
  const range = { endDate: '2027-01-12', startDate: '2027-01-01' };

  it.each([
    ['the first page', {}, undefined],
    ['a later page', {}, cursor],
    ['one employee', { employeeId: 'a' }, cursor],
    ['a date range', { range }, cursor],
    ['flagged days', { flags: DAY_FLAGS }, cursor],
    [
      'one employee’s flagged days',
      { employeeId: 'a', flags: DAY_FLAGS },
      cursor,
    ],
  ])(
    'neither scans nor sorts the history for %s',
    async (_name, filterFields, pageCursor) => {
      const workplace = await createWorkplace();
      const { database } = workplace;
      await seedPunches(workplace, 'a', 'in 2027-01-04 09:00');

      const planSteps = await listPlanSteps(
        database,
        /FROM (punches|flagIndex)/,
        (executor) =>
          loadPunchLogPage(executor, {
            cursor: pageCursor,
            filter: { ...ALL_PUNCHES, ...filterFields },
            now: NOW,
          }),
      );

      expect(new Set(planSteps.map((step) => step.split(' ')[0]))).toEqual(
        new Set(['SEARCH']),
      );
    },
  );
});

describe('entries', () => {
  it('gives the out of a night shift the date of its in', async () => {
    const workplace = await createWorkplace();
    await seedPunches(
      workplace,
      'a',
      'in 2027-01-11 21:56',
      'out 2027-01-12 06:04',
    );
    const range = { endDate: '2027-01-12', startDate: '2027-01-12' };

    expect(
      await loadAllEntries(workplace, { ...ALL_PUNCHES, range }),
    ).toMatchObject([
      { flags: [], punch: { type: 'out' }, workDate: '2027-01-11' },
    ]);
  });

  it('names a deleted employee', async () => {
    const kiosk = await createKiosk();
    const { id } = await seedEmployee(kiosk, {
      deletedAt: NOW,
      name: 'Hana Sato',
    });
    await seedPunches(kiosk, id, 'in 2027-01-04 09:00');

    expect(await loadAllEntries(kiosk)).toMatchObject([
      { employeeName: 'Hana Sato' },
    ]);
  });
});
