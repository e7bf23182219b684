import { ADMIN_PIN, EMPLOYEE_PIN } from '@dev/seed/credentials';

import {
  enterNewPin,
  getHeading,
  NEW_ADMIN_PIN,
  OWNER_NAME,
  selectRadio,
} from '../e2e/flows/access';
import { expect, test } from './support/fixtures';

test('kiosk setup', async ({ captureScreen, device, page }) => {
  await device.open('empty');
  await captureScreen('setup-mode');
  await device.pressButton('Continue');
  await captureScreen('setup-workplace');
  await device.pressButton('Continue');
  await expect(page.getByText('Choose an admin PIN')).toBeVisible();
  await captureScreen('setup-admin-pin');

  await device.enterPin(ADMIN_PIN);
  await device.enterPin(NEW_ADMIN_PIN);
  await expect(page.getByText('The PINs didn’t match')).toBeVisible();
  await captureScreen('setup-pin-mismatch');

  await device.setState({ isStorageFull: true });
  await enterNewPin(device, ADMIN_PIN);
  await expect(getHeading(page, 'Setup couldn’t be saved')).toBeVisible();
  await captureScreen('setup-write-error');
});

test('personal setup', async ({ captureScreen, device, page }) => {
  await device.open('empty');
  await selectRadio(page, /^Personal/);
  await device.pressButton('Continue');
  await device.pressButton('Continue');
  await expect(page.getByText('Enter a name.')).toBeVisible();
  await captureScreen('setup-owner-invalid');

  await page.getByLabel('Your name').fill(OWNER_NAME);
  await device.pressButton('Continue');
  await enterNewPin(device, ADMIN_PIN);
  await expect(page.getByText('Choose a punch PIN')).toBeVisible();
  await captureScreen('setup-punch-pin');

  await enterNewPin(device, EMPLOYEE_PIN);
  await device.setScene({ identity: 'owner' });
  await device.pressButton('Agree and continue');
  await getHeading(page, 'Your face is captured').waitFor({ timeout: 0 });
  await captureScreen('setup-face-captured');
  await device.pressButton('Continue');
  await captureScreen('setup-recovery-code');
});
