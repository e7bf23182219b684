import { buildPayRules, parsePunches } from '@test/builders/attendance';

import { computeWorkDays } from '../computeWorkDays';

const DATE = '2027-01-11';
const AFTER_SIX_HOURS = { breakMin: 60, thresholdMin: 360, type: 'threshold' };
const UP_AND_DOWN = { roundInDir: 'up', roundOutDir: 'down' };

function buildWindowRules(windowStart, windowEnd) {
  return { breakRule: { type: 'window', windowEnd, windowStart } };
}

/** `times` alternate between in and out. A time without a date is on `DATE`. */
function computeDay(times, rules, context) {
  const descriptions = times.map(
    (time, index) =>
      `${index % 2 === 0 ? 'in' : 'out'} ${time.includes(' ') ? time : `${DATE} ${time}`}`,
  );
  const [day] = computeWorkDays(
    parsePunches(...descriptions),
    [buildPayRules(rules)],
    context,
  );
  return day;
}

describe('rounding', () => {
  it('counts 08:53 to 18:07 as 09:00 to 18:00 less the break', () => {
    const day = computeDay(['08:53', '18:07'], {
      ...UP_AND_DOWN,
      breakRule: AFTER_SIX_HOURS,
      roundUnitMin: 15,
    });

    expect(day).toMatchObject({
      roundedIn: Date.parse(`${DATE}T09:00Z`),
      roundedOut: Date.parse(`${DATE}T18:00Z`),
      workedMin: 480,
    });
  });

  it('drops seconds before rounding', () => {
    const day = computeDay(['09:00:40', '13:00:10'], {
      ...UP_AND_DOWN,
      roundUnitMin: 15,
    });

    expect(day.workedMin).toBe(240);
  });

  it('rounds a tie up', () => {
    const day = computeDay(['09:05', '17:00'], { roundUnitMin: 10 });

    expect(day.roundedIn).toBe(Date.parse(`${DATE}T09:10Z`));
  });

  it('rounds on the local clock', () => {
    const day = computeDay(['08:50+05:45', '17:00+05:45'], {
      roundUnitMin: 30,
    });

    expect(day.roundedIn).toBe(Date.parse(`${DATE}T09:00+05:45`));
  });

  it('counts 0 when the out rounds to before the in', () => {
    const day = computeDay(['09:02', '09:10'], {
      ...UP_AND_DOWN,
      roundUnitMin: 15,
    });

    expect(day.workedMin).toBe(0);
  });

  it('clips a gap to the rounded span', () => {
    const day = computeDay(['09:00', '17:00', '17:20', '17:28'], {
      ...UP_AND_DOWN,
      roundUnitMin: 30,
    });

    expect(day.workedMin).toBe(480);
  });

  it('keeps the work date when the in rounds past midnight', () => {
    const day = computeDay(['23:55', '2027-01-12 06:00'], {
      ...UP_AND_DOWN,
      roundUnitMin: 15,
    });

    expect(day.date).toBe(DATE);
  });
});

describe('threshold break', () => {
  it('applies to a span exactly at the threshold', () => {
    expect(
      computeDay(['09:00', '15:00'], { breakRule: AFTER_SIX_HOURS }).breakMin,
    ).toBe(60);
  });

  it('does not apply below the threshold', () => {
    expect(
      computeDay(['09:00', '14:59'], { breakRule: AFTER_SIX_HOURS }).breakMin,
    ).toBe(0);
  });

  it('is not subtracted on top of a longer gap', () => {
    const day = computeDay(['10:00', '14:00', '17:00', '22:00'], {
      breakRule: AFTER_SIX_HOURS,
    });

    expect(day).toMatchObject({ breakMin: 180, workedMin: 540 });
  });
});

describe('window break', () => {
  const lunchRules = buildWindowRules('12:00', '13:00');

  it('adds to a gap outside the window', () => {
    expect(
      computeDay(['09:00', '10:00', '11:00', '18:00'], lunchRules).workedMin,
    ).toBe(420);
  });

  it('counts the overlap of a gap and the window once', () => {
    expect(
      computeDay(['09:00', '12:30', '13:30', '18:00'], lunchRules).breakMin,
    ).toBe(90);
  });

  it.each([
    ['02:00', '03:00'],
    ['23:30', '00:30'],
  ])('applies %s to %s to a night shift', (windowStart, windowEnd) => {
    const day = computeDay(
      ['22:00', '2027-01-12 06:00'],
      buildWindowRules(windowStart, windowEnd),
    );

    expect(day.workedMin).toBe(420);
  });

  it('follows the local clock after the clocks go forward', () => {
    const day = computeDay(
      ['2027-03-13 22:00-05:00', '2027-03-14 06:00-04:00'],
      buildWindowRules('05:00', '05:30'),
    );

    expect(day.breakMin).toBe(30);
  });
});

describe('break override', () => {
  const rules = { breakRule: AFTER_SIX_HOURS };

  it('replaces the break of the rules', () => {
    const breakOverrides = [{ breakMin: 0, date: DATE }];

    expect(
      computeDay(['09:00', '18:00'], rules, { breakOverrides }).workedMin,
    ).toBe(540);
  });

  it('does not pay the gap of a split shift', () => {
    const breakOverrides = [{ breakMin: 0, date: DATE }];

    const day = computeDay(['10:00', '14:00', '17:00', '22:00'], rules, {
      breakOverrides,
    });

    expect(day.workedMin).toBe(540);
  });

  it('is undone by a later override of null', () => {
    const breakOverrides = [
      { breakMin: 0, date: DATE },
      { breakMin: null, date: DATE },
    ];

    expect(
      computeDay(['09:00', '18:00'], rules, { breakOverrides }).workedMin,
    ).toBe(480);
  });
});

describe('rule versions', () => {
  it('applies each version from its date, and the earliest to all earlier dates', () => {
    const punches = ['2027-01-04', '2027-01-11', '2027-01-12'].flatMap((date) =>
      parsePunches(`in ${date} 09:00`, `out ${date} 18:00`),
    );
    const versions = [
      buildPayRules({
        breakRule: AFTER_SIX_HOURS,
        effectiveFrom: '2027-01-12',
      }),
      buildPayRules({ effectiveFrom: '2027-01-10' }),
    ];

    const days = computeWorkDays(punches, versions);

    expect(days.map(({ workedMin }) => workedMin)).toEqual([540, 540, 480]);
  });
});
