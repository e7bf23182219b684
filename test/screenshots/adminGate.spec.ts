import { ADMIN_PIN, RECOVERY_CODE } from '@dev/seed/credentials';

import {
  enterNewPin,
  getHeading,
  lockAdminPin,
  lockRecoveryCode,
  NEW_ADMIN_PIN,
  submitRecoveryCode,
  WRONG_RECOVERY_CODE,
} from '../e2e/flows/access';
import { expect, test } from './support/fixtures';

test('gate and lockouts', async ({ captureScreen, device }) => {
  await device.open({});
  await device.pressButton('Admin');
  await captureScreen('gate');
  await lockAdminPin(device);
  await captureScreen('gate-locked');
  await device.pressButton('Forgot PIN?');
  await lockRecoveryCode(device);
  await captureScreen('recovery-locked');
});

test('forgotten PIN', async ({ captureScreen, device, page }) => {
  await device.open({});
  await device.pressButton('Admin');
  await device.pressButton('Forgot PIN?');
  await submitRecoveryCode(device, WRONG_RECOVERY_CODE);
  await expect(page.getByText('Wrong code')).toBeVisible();
  await captureScreen('recovery-wrong-code');

  await submitRecoveryCode(device, RECOVERY_CODE);
  await device.setState({ isStorageFull: true });
  await enterNewPin(device, NEW_ADMIN_PIN);
  await expect(page.getByText('storage is full')).toBeVisible();
  await captureScreen('recovery-new-pin-error');
});

test('first recovery code', async ({ captureScreen, device, page }) => {
  await device.open({ hasRecoveryCode: false });
  await device.pressButton('Admin');
  await device.pressButton('Forgot PIN?');
  await expect(getHeading(page, 'No recovery code was saved')).toBeVisible();
  await captureScreen('recovery-no-code');

  await device.pressButton('Try the PIN again');
  await device.enterPin(ADMIN_PIN);
  await expect(getHeading(page, 'Save your recovery code')).toBeVisible();
  await captureScreen('recovery-code');

  await device.setState({ isStorageFull: true });
  await device.pressButton('I’ve saved it');
  await expect(page.getByText('storage is full')).toBeVisible();
  await captureScreen('recovery-code-error');
});
