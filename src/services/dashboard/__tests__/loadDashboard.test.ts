import { updateSettings } from '@/data/settingsRepository';
import { DAY_MS } from '@/domain/time/units';
import { createKiosk, seedEmployee, seedPunches } from '@test/builders/device';
import { seedGrant, seedLeave } from '@test/builders/leave';
import { seedEnrolledEmployee } from '@test/punch/seedFace';

import { loadDashboard } from '../loadDashboard';

const TODAY = '2027-01-12';

let kiosk;

beforeEach(async () => {
  kiosk = await createKiosk();
  await seedEmployee(kiosk, { id: 'a', name: 'Hana Sato', qrToken: 'token' });
});

async function listEntryGroups() {
  const { todayBoard } = await loadDashboard(kiosk);
  return Object.entries(todayBoard).flatMap(([group, entries]) =>
    entries.map(() => group),
  );
}

describe('the Today board', () => {
  it.each([
    ['no punch', 'absent', [], 0],
    ['yesterday’s missing out', 'absent', ['in 2027-01-11 09:00'], 0],
    ['a clock-in that is dated tomorrow', 'absent', ['in 2027-01-13 09:00'], 0],
    ['a running night shift', 'working', ['in 2027-01-11 23:00'], 0],
    ['a running shift on leave', 'working', ['in 2027-01-12 09:00'], 1],
    ['an unpaired out', 'finished', ['out 2027-01-12 09:00'], 0],
    [
      'an ended night shift',
      'finished',
      ['in 2027-01-11 22:00', 'out 2027-01-12 06:00'],
      0,
    ],
    [
      'a shift and a half day of leave',
      'finished',
      ['in 2027-01-12 07:00', 'out 2027-01-12 11:00'],
      0.5,
    ],
    ['a half day of leave', 'leave', [], 0.5],
    [
      'leave after a night shift',
      'leave',
      ['in 2027-01-11 22:00', 'out 2027-01-12 06:00'],
      1,
    ],
  ])(
    'puts an employee with %s only in "%s"',
    async (_name, expectedGroup, punches, leaveDays) => {
      if (leaveDays > 0) {
        await seedLeave(kiosk, 'a', { date: TODAY, days: leaveDays });
      }
      await seedPunches(kiosk, 'a', ...punches);

      expect(await listEntryGroups()).toEqual([expectedGroup]);
    },
  );

  it('omits inactive and deleted employees', async () => {
    await seedEmployee(kiosk, { active: false });
    await seedEmployee(kiosk, { deletedAt: 1 });

    expect(await listEntryGroups()).toHaveLength(1);
  });
});

describe('flagged days', () => {
  it.each([
    ['2027-01-12T01:00Z', []],
    ['2027-01-12T01:01Z', ['long_span']],
    ['2027-01-12T09:01Z', ['missing_out']],
  ])(
    'flags an open shift at %s as %j without a write',
    async (time, expectedFlags) => {
      await seedPunches(kiosk, 'a', 'in 2027-01-11 09:00');
      kiosk.clock.setTime(time);

      const { flagSummaries } = await loadDashboard(kiosk);

      expect(flagSummaries.map(({ flag }) => flag)).toEqual(expectedFlags);
    },
  );

  it('counts the days of a flag and names the latest', async () => {
    const { id } = await seedEmployee(kiosk, { deletedAt: 1 });
    await seedPunches(kiosk, id, 'in 2026-03-02 09:00');
    await seedPunches(kiosk, 'a', 'in 2027-01-08 09:00');

    expect(await loadDashboard(kiosk)).toMatchObject({
      flagSummaries: [
        { date: '2027-01-08', dayCount: 2, employeeName: 'Hana Sato' },
      ],
    });
  });
});

describe('punch methods', () => {
  it('lists an active employee without face, card or PIN', async () => {
    const { id } = await seedEmployee(kiosk);
    await seedEmployee(kiosk, { active: false });

    expect(await loadDashboard(kiosk)).toMatchObject({
      employeesWithoutMethod: [{ id }],
    });
  });

  it('considers only the owner in personal mode', async () => {
    await seedEmployee(kiosk);
    await updateSettings(kiosk.database, {
      mode: 'personal',
      ownerEmployeeId: 'a',
    });

    expect(await loadDashboard(kiosk)).toMatchObject({
      employeesWithoutMethod: [],
    });
  });

  it('lists no missing face while nobody is enrolled', async () => {
    expect(await loadDashboard(kiosk)).toMatchObject({
      employeesWithoutFace: [],
    });
  });

  it('lists a missing face once a colleague is enrolled', async () => {
    await seedEnrolledEmployee(kiosk, 'Ben');

    expect(await loadDashboard(kiosk)).toMatchObject({
      employeesWithoutFace: [{ id: 'a' }],
    });
  });

  it('reports a lost face key in place of the missing faces', async () => {
    await seedEnrolledEmployee(kiosk, 'Ben');
    kiosk.keyStore.key = null;

    expect(await loadDashboard(kiosk)).toMatchObject({
      employeesWithoutFace: [],
      isFaceKeyUsable: false,
    });
  });
});

describe('expiring leave', () => {
  it.each([
    ['2027-01-11', 0],
    ['2027-01-12', 1],
    ['2027-02-11', 1],
    ['2027-02-12', 0],
  ])('for an expiry on %s has %i entries', async (expiresOn, expectedCount) => {
    await seedGrant(kiosk, 'a', { expiresOn });

    const { expiringLeave } = await loadDashboard(kiosk);

    expect(expiringLeave).toHaveLength(expectedCount);
  });

  it('omits a grant that is used up', async () => {
    await seedLeave(
      kiosk,
      'a',
      { date: TODAY, days: 1 },
      { days: 1, expiresOn: '2027-01-31' },
    );

    expect(await loadDashboard(kiosk)).toMatchObject({ expiringLeave: [] });
  });
});

describe('the backup reminder', () => {
  it('is absent for a backup that is exactly 14 days old', async () => {
    await updateSettings(kiosk.database, {
      lastBackupAt: kiosk.clock.getTime(),
    });
    kiosk.clock.advanceTime(14 * DAY_MS);

    expect(await loadDashboard(kiosk)).toMatchObject({ overdueBackup: null });
  });

  it('gives the age of an older backup', async () => {
    await updateSettings(kiosk.database, {
      lastBackupAt: kiosk.clock.getTime(),
    });
    kiosk.clock.advanceTime(16 * DAY_MS);

    expect(await loadDashboard(kiosk)).toMatchObject({
      overdueBackup: { ageDayCount: 16, hasBackup: true },
    });
  });

  it('is absent in a new workplace', async () => {
    expect(await loadDashboard(kiosk)).toMatchObject({ overdueBackup: null });
  });

  it('appears when a workplace has had no backup for over 14 days', async () => {
    kiosk.clock.advanceTime(15 * DAY_MS);

    expect(await loadDashboard(kiosk)).toMatchObject({
      overdueBackup: { hasBackup: false },
    });
  });
});
