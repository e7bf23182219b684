import type { Device } from '../support/device';
import type { Workplace } from '../support/workplace';

/** Returns a kiosk with a 60 min break after 6 h, whose only employee has `punches`. */
export function buildWorkplace(...punches: string[]): Workplace {
  return {
    employees: [{ name: 'Hana Sato', punches, qrToken: 'a'.repeat(32) }],
    payRules: {
      breakRule: { breakMin: 60, thresholdMin: 360, type: 'threshold' },
    },
  };
}

/** Covered screens stay mounted, so the same text can also exist hidden. */
export function getVisibleText({ page }: Device, text: RegExp | string) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export async function openPunchLog(device: Device) {
  await device.openAdmin();
  await device.pressButton('Punch log');
}

/** Goes from the Punch screen to the work day of the latest punch. */
export async function openLatestWorkDay(device: Device) {
  await openPunchLog(device);
  await device.page
    .getByRole('button', { name: /\d\d:\d\d$/ })
    .first()
    .click();
}

export function enterReason({ page }: Device, reason: string) {
  return page.getByRole('textbox', { name: 'Reason' }).last().fill(reason);
}

export async function saveCorrection(device: Device, reason: string) {
  await enterReason(device, reason);
  await device.pressButton('Save');
}

export async function chooseFilter(
  device: Device,
  chipLabel: string,
  optionName: string,
) {
  await device.pressButton(chipLabel);
  await device.page.getByRole('radio', { name: optionName }).click();
}

/** Opens the break form from a work day and types `breakMin`. */
export async function enterBreak(device: Device, breakMin: string) {
  await device.pressButton(/^Break/);
  await device.page.getByRole('textbox', { name: 'Break' }).fill(breakMin);
}
