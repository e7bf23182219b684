import { updateEmployee } from '@/data/employeeRepository';
import { listPunchCorrections } from '@/data/punchCorrectionRepository';
import { updateSettings } from '@/data/settingsRepository';
import { storeManualPunch } from '@/services/attendance/punchWrites';
import { createKiosk, seedEmployee, seedPunches } from '@test/builders/device';
import { buildPunchRequest, listAllPunches } from '@test/punch/punches';

import { recordPunch } from '../recordPunch';

let kiosk;

function punchAmara(type, fields = {}) {
  return recordPunch(kiosk, buildPunchRequest('amara', type, fields));
}

beforeEach(async () => {
  kiosk = await createKiosk({
    breakRule: { breakMin: 60, thresholdMin: 360, type: 'threshold' },
    roundInDir: 'up',
    roundOutDir: 'down',
    roundUnitMin: 15,
  });
  await seedEmployee(kiosk, { id: 'amara' });
  await seedEmployee(kiosk, { id: 'ben' });
});

it('stores the instant, UTC offset, method, score and device mode', async () => {
  kiosk.clock.setTimeZone('Asia/Tokyo');

  await punchAmara('in', { matchScore: 0.8, method: 'face' });

  expect(await listAllPunches(kiosk)).toMatchObject([
    {
      deviceMode: 'kiosk',
      employeeId: 'amara',
      matchScore: 0.8,
      method: 'face',
      rawTime: kiosk.clock.getTime(),
      type: 'in',
      utcOffsetMin: 540,
    },
  ]);
});

it.each([
  ['GMT+05:30', 330],
  ['GMT-0330', -210],
])(
  'stores a punch in the fixed-offset zone %s',
  async (timeZone, utcOffsetMin) => {
    kiosk.clock.setTimeZone(timeZone);

    await punchAmara('in');

    expect(await listAllPunches(kiosk)).toMatchObject([{ utcOffsetMin }]);
  },
);

describe('eligibility', () => {
  it.each([{ active: false }, { deletedAt: 1 }])(
    'refuses an employee with %j',
    async (changes) => {
      await updateEmployee(kiosk.database, 'amara', changes);

      expect(await punchAmara('in')).toMatchObject({ refusal: 'inactive' });
      expect(await listAllPunches(kiosk)).toEqual([]);
    },
  );

  it('refuses everyone but the owner in personal mode', async () => {
    await updateSettings(kiosk.database, {
      mode: 'personal',
      ownerEmployeeId: 'ben',
    });

    expect(await punchAmara('in')).toMatchObject({ refusal: 'not_owner' });
  });
});

describe('duplicates', () => {
  it.each([
    [59_999, 'duplicate'],
    [60_000, 'recorded'],
  ])(
    'treats a punch %i ms after the previous one as %s',
    async (elapsedMs, status) => {
      await punchAmara('in');
      kiosk.clock.advanceTime(elapsedMs);

      expect(await punchAmara('out')).toMatchObject({ status });
    },
  );

  it('stores one of a simultaneous face and QR punch', async () => {
    await Promise.all([
      punchAmara('in', { method: 'face' }),
      punchAmara('in', { method: 'qr' }),
    ]);

    expect(await listAllPunches(kiosk)).toHaveLength(1);
  });

  it('ignores the punch of another employee', async () => {
    await recordPunch(kiosk, buildPunchRequest('ben', 'in'));

    expect(await punchAmara('in')).toMatchObject({ status: 'recorded' });
  });

  it('ignores a manual entry', async () => {
    const rawTime = kiosk.clock.getTime() - 1000;
    await storeManualPunch(
      kiosk.database,
      {
        deviceMode: 'kiosk',
        employeeId: 'amara',
        rawTime,
        type: 'out',
        utcOffsetMin: 0,
      },
      { correctedAt: rawTime, reason: 'Forgot' },
    );

    expect(await punchAmara('in')).toMatchObject({ status: 'recorded' });
  });
});

describe('changing the type of the last punch', () => {
  it('voids it and stores the new type', async () => {
    const { punch } = await punchAmara('out');

    await punchAmara('in', { replacedPunchId: punch.id });

    expect(await listAllPunches(kiosk)).toMatchObject([
      { type: 'out', voidedAt: kiosk.clock.getTime() },
      { type: 'in', voidedAt: null },
    ]);
  });

  it('appends a correction', async () => {
    const { punch } = await punchAmara('out');

    await punchAmara('in', { replacedPunchId: punch.id });

    expect(
      await listPunchCorrections(kiosk.database, [punch.id]),
    ).toMatchObject([
      { action: 'void', reason: 'Changed to Clock In by the employee' },
    ]);
  });

  it('treats a repeated change as a duplicate', async () => {
    const { punch } = await punchAmara('out');
    await punchAmara('in', { replacedPunchId: punch.id });

    expect(await punchAmara('in', { replacedPunchId: punch.id })).toMatchObject(
      { status: 'duplicate' },
    );
  });

  it('never voids the punch of another employee', async () => {
    const { punch } = await recordPunch(kiosk, buildPunchRequest('ben', 'out'));

    await punchAmara('in', { replacedPunchId: punch.id });

    expect(await listAllPunches(kiosk)).toContainEqual(punch);
  });

  it('asks before repeating the clock-in that the void reopens', async () => {
    await seedPunches(kiosk, 'amara', 'in 2027-01-12 09:00');
    const { punch } = await punchAmara('out');

    expect(await punchAmara('in', { replacedPunchId: punch.id })).toMatchObject(
      { status: 'already_in' },
    );
  });
});

describe('a clock-in while already in', () => {
  it('stores nothing and returns the open punch', async () => {
    const [openPunch] = await seedPunches(
      kiosk,
      'amara',
      'in 2027-01-11 22:00',
    );

    expect(await punchAmara('in')).toMatchObject({
      openPunch,
      status: 'already_in',
    });
    expect(await listAllPunches(kiosk)).toEqual([openPunch]);
  });

  it('is stored once confirmed', async () => {
    await seedPunches(kiosk, 'amara', 'in 2027-01-12 09:02');

    expect(await punchAmara('in', { isRepeatConfirmed: true })).toMatchObject({
      status: 'recorded',
    });
  });

  it('is stored without a question after 24 h', async () => {
    await seedPunches(kiosk, 'amara', 'in 2027-01-11 11:59');

    expect(await punchAmara('in')).toMatchObject({ status: 'recorded' });
  });
});

describe('the summary of a clock-out', () => {
  it('has the first clock-in and the minutes under the pay rules', async () => {
    const [firstInPunch] = await seedPunches(
      kiosk,
      'amara',
      'in 2027-01-12 08:53',
    );
    kiosk.clock.setTime('2027-01-12T18:07Z');

    const { summary } = await punchAmara('out');

    expect(summary).toEqual({
      firstInPunch,
      isRepeatedOut: false,
      workedMin: 480,
    });
  });

  it('covers every session of a night shift', async () => {
    await seedPunches(
      kiosk,
      'amara',
      'in 2027-01-12 22:00',
      'out 2027-01-13 01:00',
      'in 2027-01-13 02:30',
    );
    kiosk.clock.setTime('2027-01-13T06:00Z');

    expect(await punchAmara('out')).toMatchObject({
      summary: { workedMin: 390 },
    });
  });

  it('marks a repeated clock-out', async () => {
    await seedPunches(
      kiosk,
      'amara',
      'in 2027-01-12 09:00',
      'out 2027-01-12 11:00',
    );

    expect(await punchAmara('out')).toMatchObject({
      summary: { isRepeatedOut: true, workedMin: 180 },
    });
  });

  it('is null without a clock-in', async () => {
    expect(await punchAmara('out')).toMatchObject({
      status: 'recorded',
      summary: null,
    });
  });
});
