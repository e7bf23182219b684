import { getPunch } from '@/data/punchRepository';
import { storePunchVoid } from '@/services/attendance/punchWrites';
import {
  BACKED_UP_EMPLOYEE,
  createBackupBytes,
  createPopulatedKiosk,
  unlockBackupBytes,
} from '@test/builders/backup';
import { createKiosk, seedEmployee, seedPunches } from '@test/builders/device';

import { summarizeBackup } from '../summarizeBackup';

let kiosk;
let backup;

beforeAll(async () => {
  const source = await createPopulatedKiosk();
  backup = await unlockBackupBytes(source, await createBackupBytes(source));
});

beforeEach(async () => {
  kiosk = await createPopulatedKiosk();
});

it('gives the same counts for the backup and the unchanged device', async () => {
  const counts = {
    employeeCount: 1,
    faceCount: 1,
    leaveDayCount: 0.5,
    punchCount: 3,
  };

  expect(await summarizeBackup(kiosk.database, backup)).toEqual({
    backupCounts: counts,
    deviceCounts: counts,
    exportedAt: kiosk.clock.getTime(),
    lostPunchCount: 0,
  });
});

it('counts punches stored after the backup as lost, whatever their date', async () => {
  await seedPunches(
    kiosk,
    BACKED_UP_EMPLOYEE.id,
    'out 2027-01-07 17:00',
    'in 2027-01-13 09:00',
  );

  expect(await summarizeBackup(kiosk.database, backup)).toMatchObject({
    lostPunchCount: 2,
  });
});

it('counts a punch corrected after the backup as lost', async () => {
  await storePunchVoid(kiosk.database, await getPunch(kiosk.database, 1), {
    correctedAt: 1,
    reason: 'Wrong person',
  });

  expect(await summarizeBackup(kiosk.database, backup)).toMatchObject({
    lostPunchCount: 1,
  });
});

it('counts the older punches of an unrelated device as lost', async () => {
  const otherKiosk = await createKiosk();
  const { id } = await seedEmployee(otherKiosk);
  await seedPunches(otherKiosk, id, 'in 2027-01-07 09:00');

  expect(await summarizeBackup(otherKiosk.database, backup)).toMatchObject({
    lostPunchCount: 1,
  });
});
