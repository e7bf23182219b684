import { MINUTE_MS } from '@/domain/time/units';

import {
  AMARA,
  BEN,
  enterWrongPins,
  listStoredPunches,
  openPinPad,
  scanQrCard,
  submitPunch,
} from './flows/punch';
import { expect, test } from './support/fixtures';

test.beforeEach(async ({ device }) => {
  await device.open({ employees: [AMARA, BEN] });
});

test('acceptance check 4: a QR card clocks out', async ({ device }) => {
  await scanQrCard(device, AMARA.qrToken);

  const resultText = await submitPunch(device, 'Clock Out');

  expect(resultText).toMatch(/Amara Okafor.*Clocked out.*No clock-in found/);
  expect(await listStoredPunches(device)).toEqual([
    { method: 'qr', name: AMARA.name, type: 'out' },
  ]);
});

test('a revoked card offers no punch', async ({ device, page }) => {
  await scanQrCard(device, '0'.repeat(32));

  await expect(page.getByText('This card is no longer valid')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Clock In' })).toBeHidden();
});

test('a scanned card is forgotten when its holder walks away', async ({
  device,
  page,
}) => {
  await scanQrCard(device, AMARA.qrToken);
  await page.getByText('Card recognised').waitFor();

  await device.advanceTime(10_000);

  await expect(page.getByRole('button', { name: 'Admin' })).toBeVisible();
});

test('a PIN with leading zeros clocks in', async ({ device }) => {
  await openPinPad(device, AMARA.name);

  await device.enterPin(AMARA.pin);
  const resultText = await submitPunch(device, 'Clock In');

  expect(resultText).toContain('Clocked in');
  expect(await listStoredPunches(device)).toEqual([
    { method: 'pin', name: AMARA.name, type: 'in' },
  ]);
});

test('acceptance check 5: five wrong PINs lock PIN entry for 5 minutes', async ({
  device,
  page,
}) => {
  const digitKey = page.getByRole('button', { exact: true, name: '1' });
  await openPinPad(device, AMARA.name);

  await enterWrongPins(device, 5);
  await expect(page.getByText(/Try again in (5:00|4:5\d)/)).toBeVisible();

  await device.advanceTime(4 * MINUTE_MS);
  await openPinPad(device, AMARA.name);
  await expect(digitKey).toBeDisabled();

  await device.advanceTime(MINUTE_MS);
  await openPinPad(device, AMARA.name);
  await expect(digitKey).toBeEnabled();
});
