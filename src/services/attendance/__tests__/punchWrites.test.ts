import fc from 'fast-check';

import { listPunchCorrections } from '@/data/punchCorrectionRepository';
import { getPunch } from '@/data/punchRepository';
import { ALL_DATES } from '@/domain/time/dates';
import { HOUR_MS } from '@/domain/time/units';
import { punchHistoryArbitrary } from '@test/builders/arbitraries';
import { createKiosk, seedEmployee, seedPunches } from '@test/builders/device';

import { loadEmployeeWorkDays } from '../loadWorkDays';
import {
  storeManualPunch,
  storePunchEdit,
  storePunchVoid,
} from '../punchWrites';
import { refreshFlagIndex } from '../refreshFlagIndex';

const NOTE = { correctedAt: 1, reason: 'Site visit' };

let kiosk;
let database;
let punch;

beforeEach(async () => {
  kiosk = await createKiosk();
  database = kiosk.database;
  const employee = await seedEmployee(kiosk);
  [punch] = await seedPunches(kiosk, employee.id, 'in 2027-01-11 09:00');
});

it('records the old and new values of an edit', async () => {
  const rawTime = punch.rawTime - HOUR_MS;

  await storePunchEdit(database, punch, { ...punch, rawTime }, NOTE);

  expect(await listPunchCorrections(database, [punch.id])).toMatchObject([
    { ...NOTE, action: 'edit', newRawTime: rawTime, oldRawTime: punch.rawTime },
  ]);
});

it('keeps a voided punch', async () => {
  await storePunchVoid(database, punch, NOTE);

  expect(await getPunch(database, punch.id)).toMatchObject({
    rawTime: punch.rawTime,
    voidedAt: NOTE.correctedAt,
  });
});

it('leaves a voided punch out of the work days', async () => {
  await storePunchVoid(database, punch, NOTE);

  expect(
    await loadEmployeeWorkDays(database, punch.employeeId, ALL_DATES),
  ).toEqual([]);
});

it('keeps the flag index equal to a full rebuild after any adds, edits and voids', async () => {
  await fc.assert(
    fc.asyncProperty(
      punchHistoryArbitrary,
      fc.integer({ max: 100, min: -100 }),
      async (history, shiftHours) => {
        const { id: employeeId } = await seedEmployee(kiosk);
        const readIndex = () =>
          database.execute('SELECT * FROM flagIndex WHERE employeeId = ?', [
            employeeId,
          ]);
        const punches = [];
        for (const event of history) {
          punches.push(
            await storeManualPunch(
              database,
              { ...event, deviceMode: 'kiosk', employeeId },
              NOTE,
            ),
          );
        }
        for (const editedPunch of punches.slice(10, 12)) {
          const rawTime = editedPunch.rawTime + shiftHours * HOUR_MS;
          await storePunchEdit(
            database,
            editedPunch,
            { ...editedPunch, rawTime },
            NOTE,
          );
        }
        for (const voidedPunch of punches.slice(12)) {
          await storePunchVoid(database, voidedPunch, NOTE);
        }
        const incrementalIndex = await readIndex();

        await refreshFlagIndex(database, employeeId);

        expect(incrementalIndex).toEqual(await readIndex());
      },
    ),
    { endOnFailure: true, numRuns: 30, seed: 1 },
  );
});
