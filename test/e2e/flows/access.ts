import type { Page } from '@playwright/test';
import type { Device } from '../support/device';
import type { Workplace } from '../support/workplace';

import { expect } from '@playwright/test';

import { ADMIN_PIN, EMPLOYEE_PIN } from '@dev/seed/credentials';

export const NEW_ADMIN_PIN = '135790';
export const WRONG_ADMIN_PIN = '000001';
export const WRONG_RECOVERY_CODE = 'AAAA-AAAA-AAAA-AAAA';
export const OWNER_NAME = 'Amara Okafor';

const MAX_FAILURE_COUNT = 5;

/** Rounding to 15 minutes changes the first two days, but not the third. */
export const RECORDED_WORKPLACE: Workplace = {
  employees: [
    {
      name: OWNER_NAME,
      pin: EMPLOYEE_PIN,
      punches: [
        'in 2027-01-06 08:53',
        'out 2027-01-06 18:07',
        'in 2027-01-07 08:53',
        'out 2027-01-07 18:07',
        'in 2027-01-08 09:00',
        'out 2027-01-08 17:00',
      ],
    },
    { face: 'daniel', name: 'Daniel Kim' },
    { active: false, name: 'Hana Sato' },
  ],
};

export function getPunchScreenButton(page: Page) {
  return page.getByRole('button', { exact: true, name: 'Admin' });
}

export function getHeading(page: Page, name: string) {
  return page.getByRole('heading', { exact: true, name });
}

export function selectRadio(page: Page, name: RegExp) {
  return page.getByRole('radio', { name }).click();
}

export async function enterNewPin(device: Device, pin: string) {
  await device.enterPin(pin);
  await device.enterPin(pin);
}

export async function readRecoveryCode(page: Page) {
  return page.getByText(/^\w{4}-\w{4}\s\w{4}-\w{4}$/).innerText();
}

export async function submitRecoveryCode(device: Device, code: string) {
  await device.page.getByRole('textbox', { name: 'Recovery code' }).fill(code);
  await device.pressButton('Continue');
}

/** Starts on the gate. */
export async function lockAdminPin(device: Device) {
  for (let attemptIndex = 0; attemptIndex < MAX_FAILURE_COUNT; attemptIndex++) {
    await device.enterPin(WRONG_ADMIN_PIN);
  }
  await expect(device.page.getByText('PIN entry is locked')).toBeVisible();
}

/** Starts on the recovery form. */
export async function lockRecoveryCode(device: Device) {
  for (let tryCount = MAX_FAILURE_COUNT - 1; tryCount > 0; tryCount--) {
    await submitRecoveryCode(device, WRONG_RECOVERY_CODE);
    await expect(
      device.page.getByText(`Wrong code. ${tryCount}`),
    ).toBeVisible();
  }
  await submitRecoveryCode(device, WRONG_RECOVERY_CODE);
  await expect(device.page.getByText('Too many wrong codes')).toBeVisible();
}

/** Goes from a fresh install to the admin PIN step. */
export async function startKioskSetup(device: Device, workplaceName = '') {
  await selectRadio(device.page, /^Kiosk/);
  await device.pressButton('Continue');
  await device.page.getByLabel('Workplace name (optional)').fill(workplaceName);
  await device.pressButton('Continue');
}

/** Goes from a fresh install to the face step. */
export async function startPersonalSetup(device: Device) {
  await selectRadio(device.page, /^Personal/);
  await device.pressButton('Continue');
  await device.page.getByLabel('Your name').fill(OWNER_NAME);
  await device.pressButton('Continue');
  await enterNewPin(device, ADMIN_PIN);
  await enterNewPin(device, EMPLOYEE_PIN);
}

/** Goes from the Punch screen to Settings, and then to the row `rowName`, if given. */
export async function openSettings(device: Device, rowName?: RegExp) {
  await device.openAdmin();
  await device.pressButton('Settings');
  if (rowName) {
    await device.pressButton(rowName);
  }
}

export async function selectQuarterHourRounding(page: Page) {
  await page.getByLabel('Round to').selectOption('15 minutes');
  await page.getByLabel('Clock in', { exact: true }).selectOption('Round up');
  await page
    .getByLabel('Clock out', { exact: true })
    .selectOption('Round down');
}
