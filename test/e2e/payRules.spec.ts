import type { Device } from './support/device';

import { ALL_DATES } from '@/domain/time/dates';

import {
  getHeading,
  openSettings,
  RECORDED_WORKPLACE,
  selectQuarterHourRounding,
  selectRadio,
} from './flows/access';
import { expect, test } from './support/fixtures';

const FIRST_VERSION = { effectiveFrom: ALL_DATES.startDate, roundUnitMin: 1 };

function listVersions(device: Device) {
  return device.runSql(
    'SELECT effectiveFrom, roundUnitMin FROM payRules ORDER BY effectiveFrom',
  );
}

test('a change replaces the first version while nothing is recorded', async ({
  device,
  page,
}) => {
  await device.open({});
  await openSettings(device, /^Rounding and breaks/);
  await selectQuarterHourRounding(page);

  await device.pressButton('Save');

  await expect
    .poll(() => listVersions(device))
    .toEqual([{ ...FIRST_VERSION, roundUnitMin: 15 }]);
});

test.describe('rounding with recorded days', () => {
  test.beforeEach(async ({ device, page }) => {
    await device.open(RECORDED_WORKPLACE);
    await openSettings(device, /^Rounding and breaks/);
    await selectQuarterHourRounding(page);
  });

  test('updates the worked example', async ({ page }) => {
    await selectRadio(page, /By hours/);

    await expect(page.getByText('09:00–18:00 · 8 h worked')).toBeVisible();
  });

  test('notes directions that always favour the employer', async ({ page }) => {
    await expect(page.getByText('always favours the employer')).toBeVisible();
  });

  test('asks before discarding the change', async ({ device, page }) => {
    await device.pressButton('Back');

    await expect(getHeading(page, 'Discard changes?')).toBeVisible();
  });

  test('applies from today without a confirmation', async ({ device }) => {
    await device.pressButton('Save');

    await expect
      .poll(() => listVersions(device))
      .toEqual([
        FIRST_VERSION,
        { effectiveFrom: '2027-01-12', roundUnitMin: 15 },
      ]);
  });

  test('is back-dated after a confirmation that counts the changed days', async ({
    device,
    page,
  }) => {
    await device.pickDateTime('Applies from', '2027-01-01');
    await device.pressButton('Save');
    await expect(page.getByText('This changes 2 recorded days.')).toBeVisible();

    await device.pressButton('Apply');

    await expect
      .poll(() => listVersions(device))
      .toEqual([
        FIRST_VERSION,
        { effectiveFrom: '2027-01-01', roundUnitMin: 15 },
      ]);
  });

  test('stores nothing when the confirmation is cancelled', async ({
    device,
  }) => {
    await device.pickDateTime('Applies from', '2027-01-01');
    await device.pressButton('Save');

    await device.pressButton('Cancel');

    expect(await listVersions(device)).toEqual([FIRST_VERSION]);
  });

  test('warns when a back-dated break would also back-date later rounding', async ({
    device,
    page,
  }) => {
    await device.pressButton('Save');
    await device.pressButton(/^Rounding and breaks/);
    await selectRadio(page, /By hours/);
    await device.pickDateTime('Applies from', '2027-01-01');

    await device.pressButton('Save');

    await expect(page.getByText('also back-dates')).toContainText(
      '“Round to”, “Clock in”, “Clock out”.',
    );
  });
});

test('overtime is saved with both thresholds', async ({ device, page }) => {
  await device.open(RECORDED_WORKPLACE);
  await openSettings(device, /^Overtime/);
  await page.getByRole('switch', { name: 'Daily overtime' }).click();
  await page.getByRole('switch', { name: 'Weekly overtime' }).click();
  await page.getByLabel('Regular hours in a week').fill('37,5');

  await device.pressButton('Save');

  await expect(
    page.getByText('After 8 h a day or 37 h 30 min a week'),
  ).toBeVisible();
});

test('leave-day hours above 24 are refused', async ({ device, page }) => {
  await device.open(RECORDED_WORKPLACE);
  await openSettings(device, /^Leave-day hours/);
  await page.getByRole('textbox').fill('25');

  await device.pressButton('Save');

  await expect(page.getByText('Enter 1 to 24 hours')).toBeVisible();
  expect(await listVersions(device)).toEqual([FIRST_VERSION]);
});
