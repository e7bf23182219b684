import {
  getHeading,
  openSettings,
  RECORDED_WORKPLACE,
  selectQuarterHourRounding,
  selectRadio,
} from '../e2e/flows/access';
import { expect, test } from './support/fixtures';

test.beforeEach(async ({ device }) => {
  await device.open(RECORDED_WORKPLACE);
});

test('rounding and breaks', async ({ captureScreen, device, page }) => {
  await openSettings(device, /^Rounding and breaks/);
  await captureScreen('rules-rounding-default');
  await selectQuarterHourRounding(page);
  await selectRadio(page, /By hours/);
  await captureScreen('rules-rounding');
  await page.getByLabel('Hours before the break applies').fill('60');
  await captureScreen('rules-rounding-invalid');
  await selectRadio(page, /By window/);
  await captureScreen('rules-break-window');
});

test('back-dated change', async ({ captureScreen, device, page }) => {
  await openSettings(device, /^Rounding and breaks/);
  await page.getByLabel('Round to').selectOption('15 minutes');
  await device.pressButton('Save');
  await device.pressButton(/^Rounding and breaks/);
  await selectRadio(page, /By hours/);
  await device.pickDateTime('Applies from', '2027-01-01');
  await device.pressButton('Save');
  await expect(getHeading(page, 'Apply from 1 Jan 2027?')).toBeVisible();
  await expect(page.getByText('Rules saved')).toBeHidden();
  await captureScreen('rules-backdate');

  await device.stallSql(/DELETE FROM payRules/);
  await device.pressButton('Apply');
  await captureScreen('rules-backdate-busy');
  await device.restoreSql();
  await device.pressButton(/^Rule history/);
  await expect(page.getByText('Rules saved')).toBeHidden();
  await captureScreen('rules-history');
});

test('overtime', async ({ captureScreen, device, page }) => {
  await openSettings(device, /^Overtime/);
  await captureScreen('rules-overtime-off');
  await page.getByRole('switch', { name: 'Daily overtime' }).click();
  await page.getByRole('switch', { name: 'Weekly overtime' }).click();
  await captureScreen('rules-overtime');
});

test('leave-day hours', async ({ captureScreen, device, page }) => {
  await openSettings(device, /^Leave-day hours/);
  await page.getByRole('textbox').fill('7.5');
  await device.setState({ isStorageFull: true });
  await device.pressButton('Save');
  await expect(page.getByText('storage is full')).toBeVisible();
  await captureScreen('rules-leave-day-error');
});
