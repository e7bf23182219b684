import { getEmployee, listEmployees } from '@/data/employeeRepository';
import { listFaceTemplateRows } from '@/data/faceTemplateRepository';
import { insertLeaveTaken } from '@/data/leaveTakenRepository';
import { updateSettings } from '@/data/settingsRepository';
import { loadEmployeeWorkDays } from '@/services/attendance/loadWorkDays';
import { enrolFace } from '@/services/face/enrolFace';
import { loadGrantUsages } from '@/services/leave/loadGrantUsages';
import { createKiosk, seedEmployee, seedPunches } from '@test/builders/device';
import { seedGrant } from '@test/builders/leave';
import {
  dumpDatabase,
  listAtomicityViolations,
} from '@test/faults/statementFailures';
import { buildFaceCapture } from '@test/punch/seedFace';

import {
  addEmployee,
  deleteEmployee,
  editEmployee,
  setEmployeeActive,
} from '../employeeWrites';

const AMARA = { code: 'A47', name: 'Amara Okafor' };
const SHIFT = ['in 2027-01-11 09:00', 'out 2027-01-11 17:00'];

let kiosk: Awaited<ReturnType<typeof createKiosk>>;
let employeeId: string;

beforeEach(async () => {
  kiosk = await createKiosk();
  const employee = await seedEmployee(kiosk, {
    ...AMARA,
    pinHash: 'hash',
    pinSalt: 'salt',
    qrToken: 'token',
  });
  employeeId = employee.id;
  await enrolFace(kiosk, employeeId, buildFaceCapture(AMARA.name));
});

describe('codes', () => {
  it('refuses a used code in another case, and names its holder', async () => {
    await expect(
      addEmployee(kiosk, { code: 'a47', name: 'Tom' }),
    ).rejects.toThrow('Amara Okafor already has code A47');
  });

  it('lets an employee keep their own code in an edit', async () => {
    await editEmployee(kiosk, employeeId, { ...AMARA, name: 'Amara Reid' });

    expect(await getEmployee(kiosk.database, employeeId)).toMatchObject({
      code: 'A47',
      name: 'Amara Reid',
    });
  });

  it('refuses an edit to a used code', async () => {
    const { id } = await seedEmployee(kiosk);

    await expect(editEmployee(kiosk, id, AMARA)).rejects.toThrow(
      'already has code',
    );
  });
});

describe('deleting an employee who has punches', () => {
  beforeEach(() => seedPunches(kiosk, employeeId, ...SHIFT));

  it('erases the face, PIN and card', async () => {
    await deleteEmployee(kiosk, employeeId);

    expect(await getEmployee(kiosk.database, employeeId)).toMatchObject({
      faceEnrolledAt: null,
      pinHash: null,
      pinSalt: null,
      qrToken: null,
    });
  });

  it('overwrites their face template in the database file', async () => {
    const [{ vectors: ciphertext }] = await listFaceTemplateRows(
      kiosk.database,
    );

    await deleteEmployee(kiosk, employeeId);

    const fileBytes = Buffer.from(kiosk.sqlite.export());
    expect(fileBytes.includes(ciphertext.subarray(0, 16))).toBe(false);
  });

  it('removes them from the list', async () => {
    await deleteEmployee(kiosk, employeeId);

    expect(await listEmployees(kiosk.database)).toEqual([]);
  });

  it('keeps their hours', async () => {
    const range = { endDate: '2027-01-31', startDate: '2027-01-01' };

    await deleteEmployee(kiosk, employeeId);

    expect(
      await loadEmployeeWorkDays(kiosk.database, employeeId, range),
    ).toMatchObject([{ workedMin: 480 }]);
  });

  it('reserves their code', async () => {
    await deleteEmployee(kiosk, employeeId);

    await expect(addEmployee(kiosk, AMARA)).rejects.toThrow(
      'Code A47 stays reserved for Amara Okafor',
    );
  });

  it('is atomic', async () => {
    expect(
      await listAtomicityViolations(kiosk, (services) =>
        deleteEmployee(services, employeeId),
      ),
    ).toEqual([]);
  });
});

describe('deleting an employee who has a grant but no punch', () => {
  let grantId: string;

  beforeEach(async () => {
    grantId = await seedGrant(kiosk, employeeId);
  });

  it('leaves no row that refers to them', async () => {
    await deleteEmployee(kiosk, employeeId);

    expect(JSON.stringify(dumpDatabase(kiosk.sqlite))).not.toContain(
      employeeId,
    );
  });

  it('keeps leave that they have taken', async () => {
    await insertLeaveTaken(kiosk.database, [
      { date: '2027-01-11', days: 1, employeeId, grantId },
    ]);

    await deleteEmployee(kiosk, employeeId);

    expect(await loadGrantUsages(kiosk.database, [employeeId])).toMatchObject([
      { usedDays: 1 },
    ]);
  });

  it('is atomic', async () => {
    expect(
      await listAtomicityViolations(kiosk, (services) =>
        deleteEmployee(services, employeeId),
      ),
    ).toEqual([]);
  });
});

describe('the owner of a personal device', () => {
  beforeEach(() =>
    updateSettings(kiosk.database, {
      mode: 'personal',
      ownerEmployeeId: employeeId,
    }),
  );

  it('cannot be deleted', async () => {
    await expect(deleteEmployee(kiosk, employeeId)).rejects.toThrow(
      'owner of a personal device',
    );
  });

  it('cannot be deactivated', async () => {
    await expect(setEmployeeActive(kiosk, employeeId, false)).rejects.toThrow(
      'owner of a personal device',
    );
  });
});
