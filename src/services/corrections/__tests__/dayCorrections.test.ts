import { listBreakOverrides } from '@/data/breakOverrideRepository';
import { countFlaggedDays } from '@/data/flagIndexRepository';
import { ALL_DATES } from '@/domain/time/dates';
import { findWorkDay } from '@/services/attendance/findWorkDay';
import { loadWorkDayDetail } from '@/services/attendance/loadWorkDayDetail';
import { createKiosk, seedEmployee, seedPunches } from '@test/builders/device';

import { checkDay, uncheckDay } from '../checkDay';
import { voidPunch } from '../correctPunch';
import { overrideBreak } from '../overrideBreak';

const KEY = { date: '2027-01-11', employeeId: 'a' };

let kiosk;

beforeEach(async () => {
  kiosk = await createKiosk({
    breakRule: { breakMin: 60, thresholdMin: 360, type: 'threshold' },
  });
  await seedEmployee(kiosk, { id: 'a' });
});

const loadDay = () => findWorkDay(kiosk.database, KEY, kiosk.clock.getTime());
const setBreak = (breakMin) =>
  overrideBreak(kiosk, { ...KEY, breakMin, reason: 'Lunch' });

async function listIndexedFlags() {
  const counts = await countFlaggedDays(kiosk.database, kiosk.clock.getTime());
  return counts.map(({ flag }) => flag);
}

describe('overrideBreak', () => {
  beforeEach(() =>
    seedPunches(kiosk, 'a', 'in 2027-01-11 09:00', 'out 2027-01-11 18:00'),
  );

  it('replaces the break of the rule', async () => {
    await setBreak(0);

    expect(await loadDay()).toMatchObject({ breakMin: 0, workedMin: 540 });
  });

  it('restores the break of the rule', async () => {
    await setBreak(0);

    await setBreak(null);

    expect(await loadDay()).toMatchObject({ breakMin: 60, workedMin: 480 });
  });

  it('keeps the old and the new minutes of each change', async () => {
    await setBreak(15);
    await setBreak(null);

    expect(
      await listBreakOverrides(kiosk.database, ['a'], ALL_DATES),
    ).toMatchObject([
      { breakMin: 15, oldBreakMin: 60 },
      { breakMin: null, oldBreakMin: 15 },
    ]);
  });

  it('refuses to repeat the current override', async () => {
    await setBreak(15);

    await expect(setBreak(15)).rejects.toThrow('already has that break');
  });

  it('refuses a day without a complete session', async () => {
    await seedPunches(kiosk, 'a', 'in 2027-01-12 09:00');

    await expect(
      overrideBreak(kiosk, {
        ...KEY,
        breakMin: 0,
        date: '2027-01-12',
        reason: 'Lunch',
      }),
    ).rejects.toThrow('needs a clock-in and a clock-out');
  });
});

describe('a checked day without an out', () => {
  beforeEach(async () => {
    await seedPunches(kiosk, 'a', 'in 2027-01-11 09:00');
    await checkDay(kiosk, await loadDay());
  });

  it('needs no attention', async () => {
    expect(await listIndexedFlags()).toEqual([]);
  });

  it('stays unpaid', async () => {
    expect(await loadDay()).toMatchObject({ isChecked: true, workedMin: 0 });
  });

  it('needs attention again after an undo', async () => {
    await uncheckDay(kiosk, KEY);

    expect(await listIndexedFlags()).toEqual(['missing_out']);
  });

  it('needs attention again when its punches change', async () => {
    await seedPunches(kiosk, 'a', 'out 2027-01-12 08:00');

    expect(await listIndexedFlags()).toEqual(['long_span']);
  });
});

describe('a running shift that is checked after 17 h', () => {
  beforeEach(async () => {
    await seedPunches(kiosk, 'a', 'in 2027-01-11 19:00');
    await checkDay(kiosk, await loadDay());
  });

  it('needs no attention for as long as it can still end', async () => {
    kiosk.clock.setTime('2027-01-12T19:00Z');

    expect(await listIndexedFlags()).toEqual([]);
  });

  it('needs attention as a missing out after 24 h', async () => {
    kiosk.clock.setTime('2027-01-12T19:01Z');

    expect(await listIndexedFlags()).toEqual(['missing_out']);
  });

  it('is no longer checked after 24 h', async () => {
    kiosk.clock.setTime('2027-01-12T19:01Z');

    expect(await loadDay()).toMatchObject({
      isChecked: false,
      state: 'missing_out',
    });
  });

  it('needs attention as a missing out when the next shift starts', async () => {
    await seedPunches(kiosk, 'a', 'in 2027-01-12 12:00');

    expect(await listIndexedFlags()).toEqual(['missing_out']);
  });
});

it('lists the voided out of a night shift with its work day', async () => {
  const [, punch] = await seedPunches(
    kiosk,
    'a',
    'in 2027-01-11 22:00',
    'out 2027-01-12 06:00',
  );
  await voidPunch(kiosk, { punchId: punch.id, reason: 'Mistake' });

  const { entries } = await loadWorkDayDetail(
    kiosk.database,
    KEY,
    kiosk.clock.getTime(),
  );

  expect(entries).toMatchObject([
    { punch: { voidedAt: null } },
    { punch: { id: punch.id } },
  ]);
});
