import { findWorkDay } from '@/services/attendance/findWorkDay';
import { createKiosk, seedEmployee, seedPunches } from '@test/builders/device';
import { limitDiskSpace, MULTI_PAGE_TEXT } from '@test/faults/fullDisk';
import {
  dumpDatabase,
  listAtomicityViolations,
} from '@test/faults/statementFailures';

import { checkDay, uncheckDay } from '../checkDay';
import { addPunch, editPunch, voidPunch } from '../correctPunch';
import { overrideBreak } from '../overrideBreak';

const FIELDS = {
  breakMin: 0,
  clockTime: '17:00',
  date: '2027-01-11',
  employeeId: MULTI_PAGE_TEXT,
  preferredOffsetMin: null,
  punchId: 2,
  reason: MULTI_PAGE_TEXT,
  type: 'out',
};

let kiosk;
let day;

beforeEach(async () => {
  kiosk = await createKiosk();
  await seedEmployee(kiosk, { id: FIELDS.employeeId });
  await seedPunches(
    kiosk,
    FIELDS.employeeId,
    'in 2027-01-11 09:00',
    'in 2027-01-11 09:30',
    'out 2027-01-11 18:00',
  );
  day = await findWorkDay(kiosk.database, FIELDS, kiosk.clock.getTime());
});

describe.each([
  ['addPunch', (services) => addPunch(services, FIELDS)],
  ['editPunch', (services) => editPunch(services, FIELDS)],
  ['voidPunch', (services) => voidPunch(services, FIELDS)],
  ['overrideBreak', (services) => overrideBreak(services, FIELDS)],
  ['checkDay', (services) => checkDay(services, day)],
])('%s', (_name, applyCorrection) => {
  it('is atomic when any statement fails', async () => {
    expect(await listAtomicityViolations(kiosk, applyCorrection)).toEqual([]);
  });

  it('rejects and changes nothing on a full disk', async () => {
    limitDiskSpace(kiosk.sqlite);
    const expectedData = dumpDatabase(kiosk.sqlite);

    await expect(applyCorrection(kiosk)).rejects.toThrow('disk is full');
    expect(dumpDatabase(kiosk.sqlite)).toEqual(expectedData);
  });
});

describe('uncheckDay', () => {
  it('is atomic when any statement fails', async () => {
    await checkDay(kiosk, day);

    expect(
      await listAtomicityViolations(kiosk, (services) =>
        uncheckDay(services, FIELDS),
      ),
    ).toEqual([]);
  });
});
