import { ADMIN_PIN } from '@dev/seed/credentials';

import { getHeading, openSettings } from '../e2e/flows/access';
import { expect, test } from './support/fixtures';

test.beforeEach(async ({ device }) => {
  await device.open({});
});

test('database failure', async ({ captureScreen, device, page }) => {
  await device.failSql(/FROM settings/);
  await device.reload();
  await expect(
    getHeading(page, 'Your records couldn’t be opened'),
  ).toBeVisible();
  await captureScreen('failure-database');
});

test('newer schema', async ({ captureScreen, device, page }) => {
  await device.runSql('PRAGMA user_version = 999');
  await device.reload();
  await expect(getHeading(page, 'Update Clockface to continue')).toBeVisible();
  await captureScreen('failure-newer-schema');
});

test('launch', async ({ captureScreen, device, page }) => {
  await device.stallSql(/FROM settings/);
  await page.reload();
  await page.getByLabel('Starting Clockface').waitFor();
  await captureScreen('launch');
});

test('render error', async ({ captureScreen, device, page, pageProblems }) => {
  await openSettings(device, /^New recovery code/);
  // The next screen generates its code while it renders.
  await page.evaluate(() => {
    crypto.getRandomValues = () => {
      throw new Error('injected render error');
    };
  });
  await device.enterPin(ADMIN_PIN);
  await expect(getHeading(page, 'This screen stopped working')).toBeVisible();
  expect(pageProblems.shift()).toContain('injected render error');
  await captureScreen('failure-render');
});
