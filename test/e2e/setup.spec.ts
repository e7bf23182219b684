import { ADMIN_PIN, EMPLOYEE_PIN } from '@dev/seed/credentials';

import {
  enterNewPin,
  getHeading,
  getPunchScreenButton,
  NEW_ADMIN_PIN,
  OWNER_NAME,
  readRecoveryCode,
  startKioskSetup,
  startPersonalSetup,
  submitRecoveryCode,
} from './flows/access';
import { expect, test } from './support/fixtures';

test.describe('kiosk setup', () => {
  test.beforeEach(async ({ device }) => {
    await device.open('empty');
    await startKioskSetup(device, 'Harbour Dental');
  });

  test('acceptance check 1: ends on the Punch screen with a prompt to add an employee', async ({
    device,
    page,
  }) => {
    await enterNewPin(device, ADMIN_PIN);

    await expect(
      page.getByRole('button', { name: 'Add your first employee' }),
    ).toBeVisible();
    expect(await device.runSql('SELECT id FROM employees')).toEqual([]);
  });

  test('starts the PIN again when the repeat differs', async ({
    device,
    page,
  }) => {
    await device.enterPin(ADMIN_PIN);
    await device.enterPin(NEW_ADMIN_PIN);

    await expect(page.getByText('The PINs didn’t match')).toBeVisible();
    expect(await device.runSql('SELECT id FROM settings')).toEqual([]);
  });

  test('goes one step back and keeps the typed name', async ({
    device,
    page,
  }) => {
    await device.pressButton('Back');

    await expect(page.getByRole('textbox')).toHaveValue('Harbour Dental');
  });

  test('retries a failed write with what was entered', async ({
    device,
    page,
  }) => {
    await device.setState({ isStorageFull: true });
    await enterNewPin(device, ADMIN_PIN);
    await expect(page.getByText('storage is full')).toBeVisible();
    await device.setState({ isStorageFull: false });

    await device.pressButton('Try again');

    await expect(page.getByText('Harbour Dental')).toBeVisible();
    await device.openAdmin();
  });

  test('shows the recovery code on the way to the first employee', async ({
    device,
    page,
  }) => {
    await enterNewPin(device, ADMIN_PIN);
    await device.pressButton('Add your first employee');
    await device.enterPin(ADMIN_PIN);

    await device.pressButton('I’ve saved it');

    await expect(page.getByRole('textbox', { name: 'Name' })).toBeVisible();
  });
});

test.describe('personal setup', () => {
  test('enrols a face that then punches', async ({ device, page }) => {
    await device.open('empty');
    await startPersonalSetup(device);
    await device.setScene({ identity: 'owner' });
    await device.pressButton('Agree and continue');
    await getHeading(page, 'Your face is captured').waitFor({ timeout: 0 });
    await device.pressButton('Continue');
    await device.pressButton('I’ve saved it');

    await device.pressButton('Clock In');

    await expect
      .poll(() => device.runSql('SELECT method FROM punches'))
      .toEqual([{ method: 'face' }]);
  });

  test('without a camera, leaves the owner able to punch by PIN', async ({
    device,
  }) => {
    await device.open('empty', { cameraAccess: 'denied' });
    await startPersonalSetup(device);
    await device.pressButton('Agree and continue');
    await device.pressButton('Skip');
    await device.pressButton('I’ve saved it');

    await device.pressButton(/^Clock In/);
    await device.enterPin(EMPLOYEE_PIN);

    await expect
      .poll(() => device.runSql('SELECT method FROM punches'))
      .toEqual([{ method: 'pin' }]);
  });

  test('shows a recovery code that resets the admin PIN', async ({
    device,
    page,
  }) => {
    await device.open('empty');
    await startPersonalSetup(device);
    await device.pressButton('Skip');
    const code = await readRecoveryCode(page);
    await device.pressButton('I’ve saved it');

    await device.pressButton('Admin');
    await device.pressButton('Forgot PIN?');
    await submitRecoveryCode(device, code);

    await expect(
      page.getByText('Choose a new admin PIN', { exact: true }),
    ).toBeVisible();
  });

  test('retries a failed write with what was entered', async ({
    device,
    page,
  }) => {
    await device.open('empty');
    await startPersonalSetup(device);
    await device.pressButton('Skip');
    await device.failSql(/INSERT INTO settings/);
    await device.pressButton('I’ve saved it');
    await expect(page.getByText('disk I/O error')).toBeVisible();
    await device.restoreSql();

    await device.pressButton('I’ve saved it');

    await expect(getPunchScreenButton(page)).toBeVisible();
    expect(await device.runSql('SELECT name FROM employees')).toEqual([
      { name: OWNER_NAME },
    ]);
  });

  test('leaves a fresh device when it is interrupted at the last step', async ({
    device,
    page,
  }) => {
    await device.open('empty');
    await startPersonalSetup(device);
    await device.pressButton('Skip');

    await device.reload();

    await expect(
      getHeading(page, 'How will this device be used?'),
    ).toBeVisible();
    expect(
      await device.runSql(
        'SELECT id FROM employees UNION SELECT id FROM adminCredentials',
      ),
    ).toEqual([]);
  });
});
