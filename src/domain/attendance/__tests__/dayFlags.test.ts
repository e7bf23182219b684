import { buildPayRules, parsePunches } from '@test/builders/attendance';

import { computeWorkDays } from '../computeWorkDays';
import { getCheckSignature } from '../dayChecks';

const DATE = '2027-01-11';

function computeDay(punches, context) {
  return computeWorkDays(punches, [buildPayRules()], context)[0];
}

function buildShift(outTime) {
  return parsePunches(`in ${DATE} 09:00`, `out ${DATE} ${outTime}`);
}

describe('a session without an out', () => {
  it.each([
    ['2027-01-12T01:00Z', 'working', []],
    ['2027-01-12T01:01Z', 'working', ['long_span']],
    ['2027-01-12T09:01Z', 'missing_out', ['missing_out']],
  ])('at %s is %s with flags %j', (now, state, flags) => {
    const day = computeDay(parsePunches(`in ${DATE} 09:00`), {
      now: Date.parse(now),
    });

    expect(day).toMatchObject({ flags, state });
  });

  it('is missing its out once the employee clocks in again', () => {
    const punches = parsePunches(`in ${DATE} 22:00`, 'in 2027-01-12 08:00');

    const day = computeDay(punches, { now: Date.parse('2027-01-12T09:00Z') });

    expect(day.state).toBe('missing_out');
  });
});

describe('a punch on a leave date', () => {
  it.each([
    [1, '10:00', ['on_leave']],
    [0.5, '13:00', []],
    [0.5, '13:01', ['on_leave']],
  ])(
    'with %d days of leave and an out at %s has flags %j',
    (days, outTime, flags) => {
      const day = computeDay(buildShift(outTime), {
        leaveTaken: [{ date: DATE, days }],
      });

      expect(day.flags).toEqual(flags);
    },
  );
});

describe('a clock change', () => {
  it('flags the day of the punch', () => {
    const [inPunch, outPunch] = buildShift('17:00');

    const day = computeDay([inPunch, { ...outPunch, clockChange: 'jump' }]);

    expect(day.flags).toEqual(['clock_change']);
  });
});

describe('a day check', () => {
  const dayChecks = [
    {
      date: DATE,
      punchSignature: getCheckSignature(computeDay(buildShift('17:00'))),
    },
  ];

  it('holds while the punches are unchanged', () => {
    expect(computeDay(buildShift('17:00'), { dayChecks }).isChecked).toBe(true);
  });

  it('expires when a punch changes', () => {
    expect(computeDay(buildShift('18:00'), { dayChecks }).isChecked).toBe(
      false,
    );
  });
});
