import {
  chooseBackup,
  enterNewPassphrase,
  openBackupScreen,
  saveBackup,
  unlockBackup,
} from '../e2e/flows/backup';
import { test } from './support/fixtures';

test('backup export', async ({ captureScreen, device, page }) => {
  await device.open('demo');
  await openBackupScreen(device);
  await page.getByText('one encrypted file').waitFor();
  await captureScreen('backup-due');
  await device.pressButton('Back up now');
  await device.pressButton('Create backup');
  await captureScreen('backup-passphrase-invalid');
  await enterNewPassphrase(device);
  await device.setState({ keyFault: 'unreadable' });
  await device.stallSql(/cursor, \* FROM punchCorrections/);
  await device.pressButton('Create backup');
  await captureScreen('backup-export-busy');
  await device.restoreSql();
  await page.getByText('missing from this backup').waitFor();
  await captureScreen('backup-export-ready');
});

test('backup import', async ({ captureScreen, device, page }) => {
  await device.open('demo');
  await openBackupScreen(device);
  const file = await saveBackup(device);
  await captureScreen('backup-recent');
  await device.runSql('UPDATE punches SET rawTime = rawTime + 1 WHERE id < 13');
  await device.pressButton(/^Import a backup/);
  await chooseBackup(device, { ...file, buffer: Buffer.from('code,name') });
  await page.getByText('isn’t a Clockface backup').waitFor();
  await captureScreen('backup-import-wrong-file');
  await chooseBackup(device, file);
  await unlockBackup(device, 'not the passphrase');
  await page.getByText('Wrong passphrase').waitFor();
  await captureScreen('backup-import-wrong-passphrase');
  await unlockBackup(device);
  await page.getByText('This backup is complete').waitFor();
  await captureScreen('backup-import-summary');
  await device.pressButton('Import this backup');
  await captureScreen('backup-import-confirm');
  await device.stallSql(/INTO punchCorrections/);
  await device.pressButton('Replace data');
  await captureScreen('backup-import-busy');
});

test('restore from Setup', async ({ captureScreen, device }) => {
  await device.open('empty');
  await device.pressButton('Restore from a backup');
  await captureScreen('backup-setup-pin');
});
