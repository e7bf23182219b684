import { updateEmployee } from '@/data/employeeRepository';
import { updateSettings } from '@/data/settingsRepository';
import { createKiosk, seedEmployee } from '@test/builders/device';

import { identifyQrCard } from '../identifyQrCard';

const QR_TOKEN = 'a1'.repeat(16);

let kiosk;
let holder;

beforeEach(async () => {
  kiosk = await createKiosk();
  holder = await seedEmployee(kiosk, { qrToken: QR_TOKEN });
});

it('resolves the holder of a valid card', async () => {
  expect(await identifyQrCard(kiosk.database, QR_TOKEN)).toEqual(holder);
});

it.each(['', 'WIFI:S:Office;;', `${QR_TOKEN}0`])(
  'refuses the foreign code %j',
  async (text) => {
    await expect(identifyQrCard(kiosk.database, text)).rejects.toThrow(
      'isn’t a Clockface card',
    );
  },
);

it('refuses a replaced card', async () => {
  await updateEmployee(kiosk.database, holder.id, { qrToken: 'b2'.repeat(16) });

  await expect(identifyQrCard(kiosk.database, QR_TOKEN)).rejects.toThrow(
    'no longer valid',
  );
});

it('refuses the card of an inactive employee', async () => {
  await updateEmployee(kiosk.database, holder.id, { active: false });

  await expect(identifyQrCard(kiosk.database, QR_TOKEN)).rejects.toThrow(
    'inactive',
  );
});

it('refuses a colleague’s card on a personal device', async () => {
  const owner = await seedEmployee(kiosk);
  await updateSettings(kiosk.database, {
    mode: 'personal',
    ownerEmployeeId: owner.id,
  });

  await expect(identifyQrCard(kiosk.database, QR_TOKEN)).rejects.toThrow(
    'owner',
  );
});
