import type { Database as SqlJsDatabase } from 'sql.js';
import type { AppServices } from '@/services/appServices';

import { insertAdminCredentials } from '@/data/adminCredentialsRepository';
import { insertBreakOverride } from '@/data/breakOverrideRepository';
import { saveDayCheck } from '@/data/dayCheckRepository';
import { savePayRules } from '@/data/payRulesRepository';
import { updateSettings } from '@/data/settingsRepository';
import { insertRows } from '@/data/sql';
import { setGrantListExpanded } from '@/data/uiStateRepository';
import {
  storePunchEdit,
  storePunchVoid,
} from '@/services/attendance/punchWrites';
import { exportBackup } from '@/services/backup/exportBackup';
import { importBackup } from '@/services/backup/importBackup';
import { openBackup, unlockBackup } from '@/services/backup/openBackup';
import { hashPin } from '@/services/crypto/secretHash';
import { enrolFace } from '@/services/face/enrolFace';
import { readFaceCipher } from '@/services/face/faceKey';
import { readFaceTemplates } from '@/services/face/faceTemplates';

import { createInputFile } from '../fakes/fakeFiles';
import { dumpDatabase } from '../faults/statementFailures';
import { buildPayRules } from './attendance';
import { createKiosk, seedEmployee, seedPunches } from './device';
import { seedGrant } from './leave';

export const PASSPHRASE = 'correct horse';
export const BACKED_UP_EMPLOYEE = {
  code: '0047',
  id: 'employee-1',
  name: 'Łucja Żak',
  qrToken: '0123456789abcdef0123456789abcdef',
};

const NOTE = {
  correctedAt: Date.parse('2027-01-12T09:00Z'),
  reason: 'Site visit',
};

async function seedAttendance(kiosk: AppServices, employeeId: string) {
  const { database } = kiosk;
  const date = '2027-01-11';
  const [, inPunch, outPunch] = await seedPunches(
    kiosk,
    employeeId,
    'in 2027-01-07 09:00',
    `in ${date} 09:00+01:00`,
    `out ${date} 12:00+01:00`,
    `out ${date} 17:00+01:00`,
  );
  await storePunchEdit(
    database,
    inPunch,
    { ...inPunch, rawTime: inPunch.rawTime - 60_000 },
    NOTE,
  );
  await storePunchVoid(database, outPunch, NOTE);
  await insertBreakOverride(database, {
    ...NOTE,
    breakMin: 0,
    date,
    employeeId,
    oldBreakMin: 60,
  });
  await saveDayCheck(database, {
    checkedAt: NOTE.correctedAt,
    date,
    employeeId,
    punchSignature: 'in@0',
  });
}

/** Resolves a kiosk with a row in every table. Its data is the same on every call, except for salts and keys. */
export async function createPopulatedKiosk() {
  const kiosk = await createKiosk();
  const { clock, crypto, database } = kiosk;
  const { pinHash, pinSalt } = await hashPin(crypto, '0070');
  const { id: employeeId } = await seedEmployee(kiosk, {
    ...BACKED_UP_EMPLOYEE,
    pinHash,
    pinSalt,
  });
  await seedEmployee(kiosk, {
    active: false,
    code: '47',
    deletedAt: NOTE.correctedAt,
    id: 'employee-2',
    name: '森川 葵',
  });
  const vectors = Float32Array.from(
    { length: 640 },
    (_, index) => (index % 17) / 16,
  );
  await enrolFace(kiosk, employeeId, { consentAt: NOTE.correctedAt, vectors });
  await insertAdminCredentials(database, {
    pinHash,
    pinSalt,
    recoveryCodeHash: null,
    recoveryCodeSalt: null,
  });
  await updateSettings(database, {
    lastBackupAt: clock.getTime(),
    workplaceName: 'Harbour Dental',
  });
  await savePayRules(
    database,
    buildPayRules({
      breakRule: { type: 'window', windowEnd: '13:00', windowStart: '12:00' },
      effectiveFrom: '2027-01-01',
      weeklyOvertimeThresholdMin: 2400,
    }),
  );
  await seedAttendance(kiosk, employeeId);
  const grantId = await seedGrant(kiosk, employeeId, { id: 'grant-1' });
  await insertRows(database, 'leaveTaken', [
    { date: '2027-01-22', days: 0.5, employeeId, grantId, id: 'leave-1' },
  ]);
  await setGrantListExpanded(database, employeeId, true);
  return kiosk;
}

export async function createBackupBytes(
  kiosk: Awaited<ReturnType<typeof createKiosk>>,
  passphrase = PASSPHRASE,
) {
  const { file } = await exportBackup(kiosk, passphrase);
  await file.deliver('save');
  const [{ bytes }] = kiosk.files.deliveredFiles.slice(-1);
  return bytes;
}

export async function unlockBackupBytes(
  { crypto }: AppServices,
  bytes: Uint8Array,
  passphrase = PASSPHRASE,
) {
  return unlockBackup(
    crypto,
    await openBackup(createInputFile(bytes)),
    passphrase,
  );
}

export async function importBackupBytes(
  device: AppServices,
  bytes: Uint8Array,
  passphrase = PASSPHRASE,
) {
  await importBackup(
    device,
    await unlockBackupBytes(device, bytes, passphrase),
  );
}

/** Resolves all that a backup must carry: every table except the admin credentials, with faces decrypted. */
export async function dumpPortableData(
  device: AppServices & { sqlite: SqlJsDatabase },
) {
  return {
    ...dumpDatabase(device.sqlite),
    adminCredentials: undefined,
    faceTemplates: await readFaceTemplates(
      device.database,
      await readFaceCipher(device),
    ),
  };
}
