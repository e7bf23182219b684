import { HOUR_MS, MINUTE_MS } from '@/domain/time/units';
import { ADMIN_PIN } from '@dev/seed/credentials';

import {
  getHeading,
  getPunchScreenButton,
  lockAdminPin,
  openSettings,
  RECORDED_WORKPLACE,
  selectRadio,
  WRONG_ADMIN_PIN,
} from './flows/access';
import { expect, test } from './support/fixtures';

const GATE_TITLE = 'Enter the admin PIN';

test.beforeEach(async ({ device }) => {
  await device.open(RECORDED_WORKPLACE);
});

test.describe('the admin gate', () => {
  test.beforeEach(async ({ device }) => {
    await device.pressButton('Admin');
  });

  test('shows the tries left after a wrong PIN', async ({ device, page }) => {
    await device.enterPin(WRONG_ADMIN_PIN);

    await expect(page.getByText('Wrong PIN. 4 tries left.')).toBeVisible();
  });

  test('stays locked after a restart', async ({ device, page }) => {
    await lockAdminPin(device);

    await device.reload();
    await device.pressButton('Admin');

    await expect(page.getByText('PIN entry is locked')).toBeVisible();
  });

  test('accepts the PIN 5 minutes after a lockout', async ({
    device,
    page,
  }) => {
    await lockAdminPin(device);

    await device.advanceTime(5 * MINUTE_MS);
    await device.openAdmin();

    await expect(getHeading(page, 'Admin')).toBeVisible();
  });

  test('returns to the Punch screen when it is abandoned', async ({
    device,
    page,
  }) => {
    await expect(page.getByText(GATE_TITLE)).toBeVisible();

    await device.advanceTime(MINUTE_MS);

    await expect(getPunchScreenButton(page)).toBeVisible();
  });

  test('does not unlock when it is left during the PIN check', async ({
    device,
    page,
  }) => {
    await device.stallSql(/FROM adminCredentials/);
    await device.enterPin(ADMIN_PIN);
    await device.pressButton('Back');
    await device.restoreSql();

    await device.pressButton('Admin');
    await device.enterPin(WRONG_ADMIN_PIN);

    await expect(page.getByText('Wrong PIN')).toBeVisible();
  });
});

test.describe('the admin session', () => {
  for (const buttonName of ['Back', 'Lock']) {
    test(`ends when the menu is left with ${buttonName}`, async ({
      device,
      page,
    }) => {
      await device.openAdmin();

      await device.pressButton(buttonName);
      await device.pressButton('Admin');

      await expect(page.getByText(GATE_TITLE)).toBeVisible();
    });
  }

  test('leaves no admin screen mounted after 2 idle minutes', async ({
    device,
    page,
  }) => {
    await openSettings(device, /^Theme/);

    await device.advanceTime(2 * MINUTE_MS);

    await expect(getPunchScreenButton(page)).toBeVisible();
    await expect(page.getByText(/^(Theme|Settings|Punch log)$/)).toHaveCount(0);
  });

  test('ends in the background, even with a changed form and an open sheet', async ({
    device,
    page,
  }) => {
    await openSettings(device, /^Mode/);
    await selectRadio(page, /^Personal/);
    await device.pressButton('Choose the owner');

    await device.setAppState('background');
    await device.setAppState('active');

    await expect(getPunchScreenButton(page)).toBeVisible();
    await expect(page.getByRole('dialog')).toHaveCount(0);
  });

  test('counts typing inside a sheet as activity', async ({ device, page }) => {
    await openSettings(device, /^Mode/);
    await selectRadio(page, /^Personal/);
    await device.pressButton('Choose the owner');

    await device.advanceTime(MINUTE_MS);
    await page.getByRole('textbox').fill('Daniel');
    await device.advanceTime(MINUTE_MS);

    await expect(page.getByRole('radio', { name: 'Daniel Kim' })).toBeVisible();
  });

  test('is not extended by setting the clock back', async ({
    device,
    page,
  }) => {
    await device.openAdmin();

    await device.shiftWallClock(-HOUR_MS);
    await device.advanceTime(2 * MINUTE_MS);

    await expect(getPunchScreenButton(page)).toBeVisible();
  });

  test('waits for a save that takes longer than the idle timeout', async ({
    device,
    page,
  }) => {
    await openSettings(device, /^Workplace name/);
    await page.getByRole('textbox').fill('Harbour Dental');
    await device.stallSql(/UPDATE settings/);
    await device.pressButton('Save');
    await expect(page.getByRole('button', { name: 'Save' })).toBeDisabled();

    await device.advanceTime(10 * MINUTE_MS);
    await device.restoreSql();

    await expect(getHeading(page, 'Settings')).toBeVisible();
  });
});

test.describe('a file picker that moves the app to the background', () => {
  test.beforeEach(async ({ device, page }) => {
    await device.openAdmin();
    await device.pressButton('Backup');
    await device.pressButton(/^Import a backup/);
    await Promise.all([
      page.waitForEvent('filechooser'),
      device.pressButton('Choose a file'),
    ]);
    await device.setAppState('background');
  });

  test('keeps the session for longer than the idle timeout', async ({
    device,
    page,
  }) => {
    await device.advanceTime(3 * MINUTE_MS);
    await device.setAppState('active');

    await expect(getHeading(page, 'Import a backup')).toBeVisible();
  });

  test('ends the session when it is abandoned for 5 minutes', async ({
    device,
    page,
  }) => {
    await device.advanceTime(5 * MINUTE_MS);
    await device.setAppState('active');

    await expect(getPunchScreenButton(page)).toBeVisible();
  });
});
