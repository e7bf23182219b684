import type { Device } from '../support/device';

import { expect } from '@playwright/test';

import { pressForTransientText } from '../support/time';
import { goToEmployeeList } from './employees';

export const AMARA = {
  face: 'amara',
  name: 'Amara Okafor',
  pin: '0070',
  qrToken: 'a1'.repeat(16),
};
export const BEN = {
  face: 'ben',
  name: 'Ben Carter',
  pin: '246810',
  qrToken: 'b2'.repeat(16),
};

export function getPunchResult({ page }: Device) {
  return page.getByRole('alert');
}

/** Resolves the punches that are not voided, in the order they were stored. */
export function listStoredPunches(device: Device) {
  return device.runSql(
    `SELECT name, type, method FROM punches
     JOIN employees ON employees.id = employeeId
     WHERE voidedAt IS NULL ORDER BY punches.id`,
  );
}

/** Shows the face of `identity` and waits for its greeting. */
export async function showEnrolledFace(device: Device, identity: string) {
  await device.setScene({ identity });
  await expect(device.page.getByText(/^Hi .*, tap Clock/)).toBeVisible();
}

/** Presses `buttonName` and resolves the text of the punch result. */
export function submitPunch(device: Device, buttonName: string) {
  return pressForTransientText(getPunchResult(device), buttonName);
}

/** Resolves the text of the punch result. */
export async function punchByFace(
  device: Device,
  identity: string,
  buttonName: 'Clock In' | 'Clock Out',
) {
  await showEnrolledFace(device, identity);
  return submitPunch(device, buttonName);
}

export async function scanQrCard(device: Device, text: string) {
  await device.pressButton('Use QR');
  await device.showQrText(text);
}

export async function openPinPad(device: Device, name: string) {
  await device.pressButton('Use PIN');
  await device.pressButton(new RegExp(`^${name}`));
}

/** Enters a wrong PIN `failureCount` times, waiting for each refusal. */
export async function enterWrongPins(device: Device, failureCount: number) {
  const messages = [
    '4 tries left',
    '3 tries left',
    '2 tries left',
    '1 try left',
    'PIN entry is locked',
  ];
  for (const message of messages.slice(0, failureCount)) {
    await device.enterPin('9999');
    await expect(device.page.getByText(message)).toBeVisible();
  }
}

/** Goes from the Punch screen to the enrolment notice of an employee who has no face. */
export async function openFaceEnrolment(device: Device, name: string) {
  await goToEmployeeList(device);
  await device.pressButton(new RegExp(`^${name}`));
  await device.pressButton(/^Face/);
}
