import type { Device } from './support/device';

import { MINUTE_MS } from '@/domain/time/units';
import { ADMIN_PIN, RECOVERY_CODE } from '@dev/seed/credentials';

import {
  enterNewPin,
  getHeading,
  getPunchScreenButton,
  lockAdminPin,
  lockRecoveryCode,
  NEW_ADMIN_PIN,
  openSettings,
  readRecoveryCode,
  RECORDED_WORKPLACE,
  submitRecoveryCode,
} from './flows/access';
import { expect, test } from './support/fixtures';

async function openRecoveryForm(device: Device) {
  await device.pressButton('Admin');
  await device.pressButton('Forgot PIN?');
}

test.describe('a kiosk without a recovery code', () => {
  test.beforeEach(async ({ device }) => {
    await device.open({ ...RECORDED_WORKPLACE, hasRecoveryCode: false });
  });

  test('shows a new code when the app stopped before the confirmation', async ({
    device,
    page,
  }) => {
    await device.openAdmin();
    const unconfirmedCode = await readRecoveryCode(page);

    await device.reload();
    await device.openAdmin();

    expect(await readRecoveryCode(page)).not.toBe(unconfirmedCode);
  });

  test('opens the menu directly once a code is confirmed', async ({
    device,
    page,
  }) => {
    await device.openAdmin();
    await device.pressButton('I’ve saved it');
    await device.pressButton('Lock');

    await device.openAdmin();

    await expect(getHeading(page, 'Admin')).toBeVisible();
  });

  test('lets the owner in when storage is full', async ({ device, page }) => {
    await device.setState({ isStorageFull: true });
    await device.openAdmin();
    await device.pressButton('I’ve saved it');

    await device.pressButton('Continue without this code');

    await expect(getHeading(page, 'Admin')).toBeVisible();
  });
});

test.describe('the recovery code', () => {
  test.beforeEach(async ({ device }) => {
    await device.open(RECORDED_WORKPLACE);
  });

  test('resets the admin PIN while the PIN is locked', async ({
    device,
    page,
  }) => {
    await device.pressButton('Admin');
    await lockAdminPin(device);

    await device.pressButton('Forgot PIN?');
    await submitRecoveryCode(
      device,
      [...RECOVERY_CODE.toLowerCase()].join(' '),
    );
    await enterNewPin(device, NEW_ADMIN_PIN);
    await device.pressButton('I’ve saved it');
    await device.pressButton('Lock');
    await device.openAdmin(NEW_ADMIN_PIN);

    await expect(getHeading(page, 'Admin')).toBeVisible();
  });

  test('works only once', async ({ device, page }) => {
    await openRecoveryForm(device);
    await submitRecoveryCode(device, RECOVERY_CODE);
    await enterNewPin(device, NEW_ADMIN_PIN);
    await device.pressButton('I’ve saved it');
    await device.pressButton('Lock');

    await openRecoveryForm(device);
    await submitRecoveryCode(device, RECOVERY_CODE);

    await expect(page.getByText('Wrong code. 4 tries left.')).toBeVisible();
  });

  test('is locked after 5 wrong tries', async ({ device, page }) => {
    await openRecoveryForm(device);

    await lockRecoveryCode(device);

    await expect(page.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });

  test('lets the owner in when the new PIN cannot be stored', async ({
    device,
    page,
  }) => {
    await device.setState({ isStorageFull: true });
    await openRecoveryForm(device);
    await submitRecoveryCode(device, RECOVERY_CODE);
    await enterNewPin(device, NEW_ADMIN_PIN);

    await device.pressButton('Continue without a new PIN');

    await expect(getHeading(page, 'Admin')).toBeVisible();
  });

  test('does not leave an abandoned PIN reset open', async ({
    device,
    page,
  }) => {
    await openRecoveryForm(device);
    await submitRecoveryCode(device, RECOVERY_CODE);
    await expect(
      page.getByText('Choose a new admin PIN', { exact: true }),
    ).toBeVisible();

    await device.advanceTime(2 * MINUTE_MS);

    await expect(getPunchScreenButton(page)).toBeVisible();
  });

  test('can be renewed in Settings with the admin PIN', async ({
    device,
    page,
  }) => {
    await openSettings(device, /^New recovery code/);
    await device.enterPin(ADMIN_PIN);
    const newCode = await readRecoveryCode(page);
    await device.pressButton('I’ve saved it');
    await expect(getHeading(page, 'Settings')).toBeVisible();

    await device.reload();
    await openRecoveryForm(device);
    await submitRecoveryCode(device, newCode);

    await expect(
      page.getByText('Choose a new admin PIN', { exact: true }),
    ).toBeVisible();
  });
});
