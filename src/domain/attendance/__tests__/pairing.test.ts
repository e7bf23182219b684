import { buildPayRules, parsePunches } from '@test/builders/attendance';

import { computeWorkDays } from '../computeWorkDays';

const MON = '2027-01-11';
const TUE = '2027-01-12';

function computeDays(...descriptions) {
  return computeWorkDays(parsePunches(...descriptions), [buildPayRules()]);
}

describe('night shifts', () => {
  it('keeps a session that resumes after midnight on the same work day', () => {
    const days = computeDays(
      `in ${MON} 22:00`,
      `out ${TUE} 02:00`,
      `in ${TUE} 02:30`,
      `out ${TUE} 06:00`,
      `in ${TUE} 22:00`,
      'out 2027-01-13 06:00',
    );

    expect(days).toMatchObject([
      { date: MON, workedMin: 450 },
      { date: TUE, workedMin: 480 },
    ]);
  });

  it('starts a new work day for an afternoon shift after a night shift', () => {
    const days = computeDays(
      `in ${MON} 21:00`,
      `out ${TUE} 05:30`,
      `in ${TUE} 16:00`,
      `out ${TUE} 20:00`,
    );

    expect(days).toMatchObject([
      { date: MON, workedMin: 510 },
      { date: TUE, workedMin: 240 },
    ]);
  });

  it('starts a new work day for an in exactly 4 h after the out', () => {
    const days = computeDays(
      `in ${MON} 20:00`,
      `out ${MON} 23:00`,
      `in ${TUE} 03:00`,
      `out ${TUE} 05:00`,
    );

    expect(days.map(({ date }) => date)).toEqual([MON, TUE]);
  });

  it('keeps a shift that ends at midnight in the month of its in', () => {
    const days = computeDays('in 2027-01-31 18:00', 'out 2027-02-01 00:00');

    expect(days).toMatchObject([{ date: '2027-01-31', workedMin: 360 }]);
  });
});

describe('UTC offsets', () => {
  it('takes the date from the offset of the punch', () => {
    const days = computeDays(
      'in 2027-03-01 07:30+09:00',
      'out 2027-03-01 12:30+09:00',
    );

    expect(days).toMatchObject([{ date: '2027-03-01', workedMin: 300 }]);
  });

  it('counts elapsed time when the clocks go back', () => {
    const days = computeDays(
      'in 2026-10-31 22:00-04:00',
      'out 2026-11-01 06:00-05:00',
    );

    expect(days).toMatchObject([{ workedMin: 540 }]);
  });
});

describe('missing punches', () => {
  it('leaves a forgotten clock-out unpaid and counts the next day', () => {
    const days = computeDays(
      `in ${MON} 09:00`,
      `in ${TUE} 08:55`,
      `out ${TUE} 17:00`,
    );

    expect(days).toMatchObject([
      { date: MON, state: 'missing_out', workedMin: 0 },
      { date: TUE, state: 'complete', workedMin: 485 },
    ]);
  });

  it('pairs an out exactly 24 h after the in', () => {
    const days = computeDays(`in ${MON} 08:00`, `out ${TUE} 08:00`);

    expect(days).toMatchObject([{ flags: ['long_span'], workedMin: 1440 }]);
  });

  it('does not pair an out more than 24 h after the in', () => {
    const days = computeDays(`in ${MON} 08:00`, `out ${TUE} 08:01`);

    expect(days).toMatchObject([
      { date: MON, state: 'missing_out' },
      { date: TUE, state: 'missing_in' },
    ]);
  });

  it('counts the complete sessions of an incomplete day', () => {
    const days = computeDays(
      `in ${MON} 08:00`,
      `in ${MON} 17:00`,
      `out ${MON} 21:00`,
    );

    expect(days).toMatchObject([{ state: 'missing_out', workedMin: 240 }]);
  });

  it('does not continue a work day more than 16 h after its first in', () => {
    const days = computeDays(
      `in ${MON} 09:00`,
      `out ${TUE} 08:55`,
      `in ${TUE} 08:57`,
      `out ${TUE} 17:00`,
    );

    expect(days).toMatchObject([
      { date: MON, flags: ['long_span'], workedMin: 1435 },
      { date: TUE, flags: [], workedMin: 483 },
    ]);
  });
});

describe('repeated punches', () => {
  it('keeps the first of two ins', () => {
    const days = computeDays(
      `in ${MON} 09:02`,
      `in ${MON} 09:30`,
      `out ${MON} 18:00`,
    );

    expect(days).toMatchObject([{ flags: ['repeated_punch'], workedMin: 538 }]);
  });

  it('keeps the last of two outs', () => {
    const days = computeDays(
      `in ${MON} 09:00`,
      `out ${MON} 17:00`,
      `out ${MON} 17:30`,
    );

    expect(days).toMatchObject([{ flags: ['repeated_punch'], workedMin: 510 }]);
  });

  it('does not extend a session past 24 h with a repeated out', () => {
    const days = computeDays(
      `in ${MON} 09:00`,
      `out ${TUE} 08:00`,
      `out ${TUE} 09:30`,
    );

    expect(days).toMatchObject([
      { date: MON, workedMin: 1380 },
      { date: TUE, state: 'missing_in' },
    ]);
  });

  it('pairs back-to-back sessions that share an instant', () => {
    const days = computeDays(
      `in ${MON} 09:00`,
      `in ${MON} 12:00`,
      `out ${MON} 12:00`,
      `out ${MON} 17:00`,
    );

    expect(days).toMatchObject([{ flags: [], workedMin: 480 }]);
  });
});
