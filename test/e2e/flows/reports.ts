import type { Device } from '../support/device';

export async function openReports(
  device: Device,
  seed: Parameters<Device['open']>[0],
) {
  await device.open(seed);
  await device.openAdmin();
  await device.pressButton('Reports');
}

export async function choosePeriodKind(
  device: Device,
  kindLabel: 'Custom' | 'Week',
) {
  await device.pressButton(/^(Month|Week|Custom)$/);
  await device.page.getByRole('radio', { name: kindLabel }).click();
}

export async function submitCustomPeriod(
  device: Device,
  startDate: string,
  endDate: string,
) {
  await choosePeriodKind(device, 'Custom');
  await device.pickDateTime('First day', startDate);
  await device.pickDateTime('Last day', endDate);
  await device.pressButton('Show report');
}

/** Locates a figure of the visible screen by its label and value, such as `Worked: 8:00`. */
export function getFigure({ page }: Device, label: RegExp | string) {
  return page.getByLabel(label, { exact: true }).filter({ visible: true });
}
