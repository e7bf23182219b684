import { getSettings } from '@/data/settingsRepository';
import { createKiosk, seedEmployee, seedPunches } from '@test/builders/device';
import { dumpDatabase } from '@test/faults/statementFailures';

import { changeMode } from '../changeMode';

let kiosk;

beforeEach(async () => {
  kiosk = await createKiosk();
});

it('switches to personal mode for an active employee', async () => {
  const { id } = await seedEmployee(kiosk);

  await changeMode(kiosk, id);

  expect(await getSettings(kiosk.database)).toMatchObject({
    mode: 'personal',
    ownerEmployeeId: id,
  });
});

it.each([{ active: false }, { deletedAt: 1 }])(
  'refuses an owner with %j',
  async (fields) => {
    const { id } = await seedEmployee(kiosk, fields);

    await expect(changeMode(kiosk, id)).rejects.toThrow('isn’t active');
  },
);

it('loses no data in a switch to personal mode and back', async () => {
  const owner = await seedEmployee(kiosk);
  const colleague = await seedEmployee(kiosk);
  await seedPunches(kiosk, colleague.id, 'in 2027-01-11 09:00');
  const expectedData = dumpDatabase(kiosk.sqlite);

  await changeMode(kiosk, owner.id);
  await changeMode(kiosk, null);

  expect(dumpDatabase(kiosk.sqlite)).toEqual(expectedData);
});
