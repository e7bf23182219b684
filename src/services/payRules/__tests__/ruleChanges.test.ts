import { listPayRules } from '@/data/payRulesRepository';
import { ALL_DATES } from '@/domain/time/dates';
import { loadEmployeeWorkDays } from '@/services/attendance/loadWorkDays';
import { buildPayRules } from '@test/builders/attendance';
import { createKiosk, seedEmployee, seedPunches } from '@test/builders/device';
import { seedLeave } from '@test/builders/leave';
import { listAtomicityViolations } from '@test/faults/statementFailures';

import { changePayRules } from '../changePayRules';
import { countChangedDays } from '../countChangedDays';

const MONDAY = '2027-01-04';
const TUESDAY = '2027-01-05';
const QUARTER_HOURS = {
  roundInDir: 'up',
  roundOutDir: 'down',
  roundUnitMin: 15,
};

let kiosk;
let employeeId: string;

function seedShift(date: string, inTime = '08:53', outTime = '18:07') {
  return seedPunches(
    kiosk,
    employeeId,
    `in ${date} ${inTime}`,
    `out ${date} ${outTime}`,
  );
}

function seedHalfDayLeave(date: string) {
  return seedLeave(kiosk, employeeId, { date, days: 0.5 });
}

function changeFromTuesday(values: object, services = kiosk) {
  return changePayRules(
    services,
    { effectiveFrom: TUESDAY, values },
    jest.fn(),
  );
}

function countFromTuesday(values: object) {
  return countChangedDays(kiosk, { effectiveFrom: TUESDAY, values }, jest.fn());
}

beforeEach(async () => {
  kiosk = await createKiosk();
  employeeId = (await seedEmployee(kiosk)).id;
});

describe('changePayRules', () => {
  it('replaces the first version while no punch or leave exists', async () => {
    await changeFromTuesday({ roundUnitMin: 15 });

    expect(await listPayRules(kiosk.database)).toEqual([
      buildPayRules({ roundUnitMin: 15 }),
    ]);
  });

  it('adds a version once leave exists', async () => {
    await seedHalfDayLeave(MONDAY);

    await changeFromTuesday({ leaveDayHours: 7 });

    expect(await listPayRules(kiosk.database)).toEqual([
      buildPayRules(),
      buildPayRules({ effectiveFrom: TUESDAY, leaveDayHours: 7 }),
    ]);
  });

  it('changes worked minutes only from the effective date', async () => {
    await seedShift(MONDAY);
    await seedShift(TUESDAY);

    await changeFromTuesday(QUARTER_HOURS);

    const days = await loadEmployeeWorkDays(
      kiosk.database,
      employeeId,
      ALL_DATES,
    );
    expect(days.map(({ workedMin }) => workedMin)).toEqual([554, 540]);
  });

  it('flags a half day that a shorter leave day no longer fits', async () => {
    await seedHalfDayLeave(TUESDAY);
    await seedShift(TUESDAY, '09:00', '13:00');

    await changeFromTuesday({ leaveDayHours: 6 });

    expect(
      await kiosk.database.execute('SELECT date, flag FROM flagIndex'),
    ).toEqual([{ date: TUESDAY, flag: 'on_leave' }]);
  });

  it('clears the flag of a half day that fits after rounding', async () => {
    await seedHalfDayLeave(TUESDAY);
    await seedShift(TUESDAY, '08:53', '13:07');

    await changeFromTuesday(QUARTER_HOURS);

    expect(await kiosk.database.execute('SELECT flag FROM flagIndex')).toEqual(
      [],
    );
  });

  it('is atomic', async () => {
    await seedHalfDayLeave(TUESDAY);
    await seedShift(TUESDAY);

    expect(
      await listAtomicityViolations(kiosk, (services) =>
        changeFromTuesday(QUARTER_HOURS, services),
      ),
    ).toEqual([]);
  });
});

describe('countChangedDays', () => {
  it('counts only days from the effective date', async () => {
    await seedShift(MONDAY);
    await seedShift(TUESDAY);

    expect(await countFromTuesday(QUARTER_HOURS)).toBe(1);
  });

  it('skips a day that the new rules leave as it is', async () => {
    await seedShift(TUESDAY, '09:00', '17:00');

    expect(await countFromTuesday(QUARTER_HOURS)).toBe(0);
  });

  it('counts a day whose rounded times move while its minutes stay', async () => {
    await seedShift(TUESDAY, '09:05', '17:05');

    expect(await countFromTuesday({ roundUnitMin: 15 })).toBe(1);
  });

  it('counts weekly overtime that builds on days before the effective date', async () => {
    await seedShift(MONDAY);
    await seedShift(TUESDAY);

    expect(await countFromTuesday({ weeklyOvertimeThresholdMin: 600 })).toBe(1);
  });

  it('counts a day whose leave hours change', async () => {
    await seedHalfDayLeave(TUESDAY);

    expect(await countFromTuesday({ leaveDayHours: 7 })).toBe(1);
  });

  it('counts a day with both work and leave once', async () => {
    await seedHalfDayLeave(TUESDAY);
    await seedShift(TUESDAY);

    expect(await countFromTuesday({ ...QUARTER_HOURS, leaveDayHours: 7 })).toBe(
      1,
    );
  });

  it('counts the same date for each employee, including a deleted one', async () => {
    const { id } = await seedEmployee(kiosk, { active: false, deletedAt: 1 });
    await seedPunches(kiosk, id, `in ${TUESDAY} 08:53`, `out ${TUESDAY} 18:07`);
    await seedShift(TUESDAY);

    expect(await countFromTuesday(QUARTER_HOURS)).toBe(2);
  });
});
