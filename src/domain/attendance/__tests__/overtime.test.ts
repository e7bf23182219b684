import type { PayRules } from '../payRules';

import { addDays } from '@/domain/time/dates';
import { sumValues } from '@/utils/collections';
import { buildPayRules } from '@test/builders/attendance';

import { computeOvertime, getOvertimeStartDate } from '../overtime';

const MONDAY = '2027-01-04';
const DAILY_8_HOURS = { dailyOvertimeThresholdMin: 480 };
const WEEKLY_40_HOURS = { weeklyOvertimeThresholdMin: 2400 };

/** Splits consecutive days from `MONDAY` on. */
function splitHours(workedHours: number[], ...versions: Partial<PayRules>[]) {
  return computeOvertime(
    workedHours.map((hourCount, index) => ({
      date: addDays(MONDAY, index),
      workedMin: hourCount * 60,
    })),
    versions.map(buildPayRules),
  );
}

function listOvertimeHours(...parameters: Parameters<typeof splitHours>) {
  return splitHours(...parameters).map(({ overtimeMin }) => overtimeMin / 60);
}

describe('computeOvertime', () => {
  it('is off by default', () => {
    expect(listOvertimeHours([16, 16, 16], {})).toEqual([0, 0, 0]);
  });

  it('counts the time above the daily threshold', () => {
    expect(listOvertimeHours([7, 8, 9.5], DAILY_8_HOURS)).toEqual([0, 0, 1.5]);
  });

  it('counts the time above the weekly threshold on the days that exceed it', () => {
    expect(listOvertimeHours([12, 12, 12, 12, 3], WEEKLY_40_HOURS)).toEqual([
      0, 0, 0, 8, 3,
    ]);
  });

  it('splits six 9-hour days into 40 regular and 14 overtime hours', () => {
    const days = splitHours([9, 9, 9, 9, 9, 9], {
      ...DAILY_8_HOURS,
      ...WEEKLY_40_HOURS,
    });

    expect(sumValues(days, ({ regularMin }) => regularMin)).toBe(40 * 60);
    expect(sumValues(days, ({ overtimeMin }) => overtimeMin)).toBe(14 * 60);
  });

  it('restarts the weekly count on the first day of the week', () => {
    const rules = { ...WEEKLY_40_HOURS, weekStartDay: 7 };

    expect(listOvertimeHours([8, 8, 8, 8, 8, 8, 8], rules)).toEqual([
      0, 0, 0, 0, 0, 8, 0,
    ]);
  });

  it('applies a daily threshold only from its effective date', () => {
    const newRules = { ...DAILY_8_HOURS, effectiveFrom: '2027-01-05' };

    expect(listOvertimeHours([9, 9], {}, newRules)).toEqual([0, 1]);
  });

  it('counts earlier days towards a weekly threshold that starts in mid-week', () => {
    const newRules = { ...WEEKLY_40_HOURS, effectiveFrom: '2027-01-08' };

    expect(listOvertimeHours([12, 12, 12, 12, 5], {}, newRules)).toEqual([
      0, 0, 0, 0, 5,
    ]);
  });

  it('does not count overtime towards a second week when the week start changes', () => {
    const newRules = {
      ...WEEKLY_40_HOURS,
      effectiveFrom: '2027-01-08',
      weekStartDay: 2,
    };

    expect(
      listOvertimeHours([12, 12, 12, 12, 13], WEEKLY_40_HOURS, newRules),
    ).toEqual([0, 0, 0, 8, 1]);
  });
});

describe('getOvertimeStartDate', () => {
  it('is the start date itself without a weekly threshold', () => {
    expect(
      getOvertimeStartDate('2027-01-07', [buildPayRules(DAILY_8_HOURS)]),
    ).toBe('2027-01-07');
  });

  it('is the start of the week with a weekly threshold', () => {
    expect(
      getOvertimeStartDate('2027-01-07', [buildPayRules(WEEKLY_40_HOURS)]),
    ).toBe(MONDAY);
  });
});
