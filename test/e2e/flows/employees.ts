import type { SeedName } from '@dev/device/types';
import type { Device } from '../support/device';
import type { Workplace } from '../support/workplace';

/** Starts on the Punch screen. */
export async function goToEmployeeList(device: Device) {
  await device.openAdmin();
  await device.pressButton('Employees');
}

/** Starts the app and goes to the Employee list. */
export async function openEmployeeList(
  device: Device,
  seed: SeedName | Workplace,
) {
  await device.open(seed);
  await goToEmployeeList(device);
}

export function getEmployeeRow({ page }: Device, name: string) {
  return page.getByRole('button', { name });
}

/** Starts the app and goes to the detail of the first employee of `workplace`. */
export async function openFirstEmployee(
  device: Device,
  workplace: Required<Pick<Workplace, 'employees'>> & Workplace,
) {
  await openEmployeeList(device, workplace);
  await getEmployeeRow(device, workplace.employees[0].name).click();
}

/** `values` maps field labels to their text. */
export async function saveEmployeeForm(
  device: Device,
  values: { Code?: string; Name?: string },
) {
  for (const [label, value] of Object.entries(values)) {
    await device.page.getByLabel(label, { exact: true }).fill(value);
  }
  await device.pressButton('Save');
}

export function chooseRosterFile(device: Device, content: Buffer | string) {
  return device.chooseFile(() => device.pressButton('Choose a file'), {
    buffer: Buffer.from(content),
    mimeType: 'text/csv',
    name: 'team.csv',
  });
}

export async function pasteRoster(device: Device, text: string) {
  await device.page.getByRole('radio', { name: 'Paste cells' }).click();
  await device.page.getByLabel('Spreadsheet cells').fill(text);
  await device.pressButton('Preview');
}
