import { getHeading } from '../e2e/flows/access';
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
