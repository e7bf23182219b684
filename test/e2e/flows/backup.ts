import type { Device, TestFile } from '../support/device';

const PASSPHRASE = 'harbour tide lamp';

export async function openBackupScreen(device: Device) {
  await device.openAdmin();
  await device.pressButton('Backup');
}

export async function enterNewPassphrase({ page }: Device) {
  await page.getByLabel('Passphrase', { exact: true }).fill(PASSPHRASE);
  await page.getByLabel('Repeat the passphrase').fill(PASSPHRASE);
}

/** Starts and ends on the Backup screen, and resolves the saved file. */
export async function saveBackup(device: Device) {
  await device.pressButton('Back up now');
  await enterNewPassphrase(device);
  await device.pressButton('Create backup');
  const file = await device.receiveFile(() =>
    device.pressButton('Save to a file'),
  );
  await device.pressButton('Close');
  return file;
}

export function chooseBackup(device: Device, file: TestFile) {
  return device.chooseFile(() => device.pressButton('Choose a file'), file);
}

export async function unlockBackup(device: Device, passphrase = PASSPHRASE) {
  await device.page.getByLabel('Passphrase', { exact: true }).fill(passphrase);
  await device.pressButton('Open backup');
}
