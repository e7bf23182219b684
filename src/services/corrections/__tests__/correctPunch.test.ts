import { listPunchCorrections } from '@/data/punchCorrectionRepository';
import { getPunch, updatePunch } from '@/data/punchRepository';
import { findWorkDay } from '@/services/attendance/findWorkDay';
import { parsePunches } from '@test/builders/attendance';
import { createKiosk, seedEmployee, seedPunches } from '@test/builders/device';
import { listAllPunches } from '@test/punch/punches';

import { addPunch, editPunch, voidPunch } from '../correctPunch';
import { previewPunch } from '../previewPunch';

const REASON = 'Site visit';

let kiosk;
let employeeId;

beforeEach(async () => {
  kiosk = await createKiosk();
  ({ id: employeeId } = await seedEmployee(kiosk));
});

/** Returns the form's fields for `out 2027-01-11 17:00`. */
function parseFields(description: string, preferredOffsetMin = null) {
  const [type, date, clockTime] = description.split(' ');
  return {
    clockTime,
    date,
    employeeId,
    preferredOffsetMin,
    reason: REASON,
    type,
  };
}

async function getWorkedMin(date: string) {
  const day = await findWorkDay(
    kiosk.database,
    { date, employeeId },
    kiosk.clock.getTime(),
  );
  return day.workedMin;
}

/** Edits `punch` as the form does, and resolves the stored result. */
async function applyEdit(punch, description: string) {
  await editPunch(kiosk, {
    ...parseFields(description, punch.utcOffsetMin),
    punchId: punch.id,
  });
  return getPunch(kiosk.database, punch.id);
}

describe('addPunch', () => {
  it('completes a day that had no out', async () => {
    await seedPunches(kiosk, employeeId, 'in 2027-01-08 09:00');

    await addPunch(kiosk, parseFields('out 2027-01-08 17:00'));

    expect(await getWorkedMin('2027-01-08')).toBe(480);
  });

  it('resolves the work day of a night shift’s out', async () => {
    await seedPunches(kiosk, employeeId, 'in 2027-01-08 22:00');

    expect(await addPunch(kiosk, parseFields('out 2027-01-09 06:00'))).toEqual({
      date: '2027-01-08',
      employeeId,
    });
  });

  it('accepts the current minute', async () => {
    await expect(
      addPunch(kiosk, parseFields('in 2027-01-12 12:00')),
    ).resolves.toMatchObject({ date: '2027-01-12' });
  });

  it('refuses the next minute', async () => {
    await expect(
      addPunch(kiosk, parseFields('in 2027-01-12 12:01')),
    ).rejects.toThrow('in the future');
  });

  it('refuses a date that a backup could not restore', async () => {
    await expect(
      addPunch(kiosk, parseFields('in 1827-01-11 09:00')),
    ).rejects.toThrow('Check the year');
  });

  it('stores one punch for a double tap', async () => {
    const fields = parseFields('in 2027-01-11 09:00');

    await Promise.allSettled([
      addPunch(kiosk, fields),
      addPunch(kiosk, fields),
    ]);

    expect(await listAllPunches(kiosk)).toHaveLength(1);
  });

  it('uses the offset of an in that was recorded in another zone', async () => {
    await seedPunches(kiosk, employeeId, 'in 2027-01-08 09:00+09:00');

    await addPunch(kiosk, parseFields('out 2027-01-08 17:00'));

    expect(await getWorkedMin('2027-01-08')).toBe(480);
  });
});

describe('editPunch', () => {
  it('keeps the instant, seconds included, when only the type changes', async () => {
    const [punch] = await seedPunches(
      kiosk,
      employeeId,
      'in 2027-01-11 17:00:42+05:45',
    );

    expect(await applyEdit(punch, 'out 2027-01-11 17:00')).toMatchObject(
      parsePunches('out 2027-01-11 17:00:42+05:45')[0],
    );
  });

  it('keeps the offset of a punch from another zone', async () => {
    const [punch] = await seedPunches(
      kiosk,
      employeeId,
      'in 2027-01-11 09:30+09:00',
    );

    expect(await applyEdit(punch, 'in 2027-01-11 09:00')).toMatchObject(
      parsePunches('in 2027-01-11 09:00+09:00')[0],
    );
  });

  it.each([
    ['keeps', 'type', 'out 2027-01-11 09:00', 'jump'],
    ['clears', 'time', 'in 2027-01-11 08:00', null],
  ])(
    '%s the clock change flag when the %s changes',
    async (_verb, _field, description, clockChange) => {
      const [punch] = await seedPunches(
        kiosk,
        employeeId,
        'in 2027-01-11 09:00',
      );
      await updatePunch(kiosk.database, punch.id, { clockChange: 'jump' });

      expect(await applyEdit(punch, description)).toMatchObject({
        clockChange,
      });
    },
  );

  it('refuses a future time', async () => {
    const [punch] = await seedPunches(kiosk, employeeId, 'in 2027-01-12 09:00');

    await expect(applyEdit(punch, 'in 2027-01-12 19:00')).rejects.toThrow(
      'in the future',
    );
  });

  it('refuses an edit that changes nothing', async () => {
    const [punch] = await seedPunches(
      kiosk,
      employeeId,
      'in 2027-01-11 09:00:30',
    );

    await expect(applyEdit(punch, 'in 2027-01-11 09:00')).rejects.toThrow(
      'Change the type',
    );
  });

  it('refuses a voided punch', async () => {
    const [punch] = await seedPunches(kiosk, employeeId, 'in 2027-01-11 09:00');
    await voidPunch(kiosk, { punchId: punch.id, reason: REASON });

    await expect(applyEdit(punch, 'in 2027-01-11 08:00')).rejects.toThrow(
      'already been voided',
    );
  });
});

it('appends one correction for each change of a punch', async () => {
  const [punch] = await seedPunches(kiosk, employeeId, 'in 2027-01-11 09:00');

  await applyEdit(punch, 'in 2027-01-11 08:00');
  await applyEdit(punch, 'in 2027-01-11 07:00');
  await voidPunch(kiosk, { punchId: punch.id, reason: REASON });

  expect(await listPunchCorrections(kiosk.database, [punch.id])).toMatchObject([
    { action: 'edit', oldRawTime: Date.parse('2027-01-11T09:00Z') },
    { action: 'edit', oldRawTime: Date.parse('2027-01-11T08:00Z') },
    { action: 'void', oldRawTime: Date.parse('2027-01-11T07:00Z') },
  ]);
});

describe('around a DST change', () => {
  beforeEach(() => {
    kiosk.clock.setTimeZone('America/New_York');
  });

  it('refuses a time in the skipped hour', async () => {
    await expect(
      addPunch(kiosk, parseFields('in 2026-03-08 02:30')),
    ).rejects.toThrow('clocks went forward');
  });

  it('counts the extra hour when the added out follows the change', async () => {
    await seedPunches(kiosk, employeeId, 'in 2026-10-31 22:00-04:00');

    await addPunch(kiosk, parseFields('out 2026-11-01 06:00'));

    expect(await getWorkedMin('2026-10-31')).toBe(540);
  });

  it.each([
    [-240, 210],
    [-300, 270],
  ])(
    'reads the repeated hour at the chosen offset %i',
    async (offsetMin, expectedMin) => {
      await seedPunches(kiosk, employeeId, 'in 2026-10-31 22:00-04:00');

      await addPunch(kiosk, parseFields('out 2026-11-01 01:30', offsetMin));

      expect(await getWorkedMin('2026-10-31')).toBe(expectedMin);
    },
  );

  it('takes the new offset when an edit crosses the change', async () => {
    const [punch] = await seedPunches(
      kiosk,
      employeeId,
      'out 2026-11-01 08:00-05:00',
    );

    expect(await applyEdit(punch, 'out 2026-10-31 17:00')).toMatchObject(
      parsePunches('out 2026-10-31 17:00-04:00')[0],
    );
  });
});

describe('previewPunch', () => {
  it('gives the minutes that the saved edit then has', async () => {
    const [, punch] = await seedPunches(
      kiosk,
      employeeId,
      'in 2027-01-10 09:00',
      'out 2027-01-11 08:55',
    );
    const { day } = await previewPunch(
      kiosk,
      parseFields('out 2027-01-10 17:30'),
      punch,
    );

    await applyEdit(punch, 'out 2027-01-10 17:30');

    expect([day.workedMin, await getWorkedMin('2027-01-10')]).toEqual([
      510, 510,
    ]);
  });

  it('flags an out that would precede its in', async () => {
    await seedPunches(kiosk, employeeId, 'in 2027-01-08 22:00');

    const { day } = await previewPunch(
      kiosk,
      parseFields('out 2027-01-08 06:00'),
    );

    expect(day.flags).toEqual(['missing_out', 'missing_in']);
  });
});
