import { SECOND_MS } from '@/domain/time/units';
import { EMPLOYEE_PIN } from '@dev/seed/credentials';

import { NEW_ADMIN_PIN } from './flows/access';
import {
  chooseBackup,
  enterNewPassphrase,
  openBackupScreen,
  saveBackup,
  unlockBackup,
} from './flows/backup';
import { submitPunch } from './flows/punch';
import { expect, test } from './support/fixtures';

const SMALL_WORKPLACE = {
  employees: [{ name: 'Noor Haddad', punches: ['in 2027-01-12 09:00'] }],
};

function readTables(device, tables) {
  return Promise.all(
    tables.map((table) =>
      device.runSql(`SELECT * FROM ${table} ORDER BY rowid`),
    ),
  );
}

async function transferBackup(source, target) {
  await openBackupScreen(source);
  const file = await saveBackup(source);
  await openBackupScreen(target);
  await target.pressButton(/^Import a backup/);
  await chooseBackup(target, file);
}

async function confirmImport(device) {
  await unlockBackup(device);
  await device.pressButton('Import this backup');
  await device.pressButton('Replace data');
}

/** Ends after the timeout of the result. */
async function clockOut(device) {
  await submitPunch(device, 'Clock Out');
  await device.advanceTime(5 * SECOND_MS);
}

async function clockOutByEachMethod(device) {
  await device.setScene({ identity: 'Amara Okafor' });
  await clockOut(device);
  await device.setScene({});

  const [{ qrToken }] = await device.runSql(
    "SELECT qrToken FROM employees WHERE name = 'Daniel Kim'",
  );
  await device.pressButton('Use QR');
  await device.showQrText(qrToken);
  await clockOut(device);

  await device.pressButton('Use PIN');
  await device.page.getByLabel('Search by name or code').fill('Hana');
  await device.pressButton(/^Hana Sato/);
  await device.enterPin(EMPLOYEE_PIN);
  await clockOut(device);
}

test('acceptance check 11: a backup moves all data to a device with another key', async ({
  device,
  secondDevice,
}) => {
  const tables = [
    'employees',
    'punches',
    'punchCorrections',
    'breakOverrides',
    'payRules',
    'leaveGrants',
    'leaveTaken',
  ];
  await device.open('demo');
  await secondDevice.open(SMALL_WORKPLACE);

  await transferBackup(device, secondDevice);
  await confirmImport(secondDevice);

  await expect(secondDevice.page.getByText('Backed up recently')).toBeVisible();
  expect(await readTables(secondDevice, tables)).toEqual(
    await readTables(device, tables),
  );

  await secondDevice.pressButton('Back');
  await secondDevice.pressButton('Lock');
  await clockOutByEachMethod(secondDevice);

  expect(
    await secondDevice.runSql(
      `SELECT name, method FROM punches JOIN employees ON employees.id = employeeId
       ORDER BY punches.id DESC LIMIT 3`,
    ),
  ).toEqual([
    { method: 'pin', name: 'Hana Sato' },
    { method: 'qr', name: 'Daniel Kim' },
    { method: 'face', name: 'Amara Okafor' },
  ]);
});

test.describe('importing onto a device with a newer punch', () => {
  test.beforeEach(async ({ device, secondDevice }) => {
    await secondDevice.open({ employees: [{ name: 'Amara Okafor' }] });
    await device.open(SMALL_WORKPLACE);
    await transferBackup(secondDevice, device);
  });

  test('names a wrong passphrase', async ({ device, page }) => {
    await unlockBackup(device, 'not the passphrase');

    await expect(page.getByText('Wrong passphrase')).toBeVisible();
  });

  test('warns about the punch that would be lost', async ({ device, page }) => {
    await unlockBackup(device);

    await expect(page.getByText(/^1 newer .* would be lost/)).toBeVisible();
  });

  test('reports full storage and keeps the data', async ({ device, page }) => {
    await device.setState({ isStorageFull: true });

    await confirmImport(device);

    await expect(page.getByText('storage is full')).toBeVisible();
    expect(await device.runSql('SELECT name FROM employees')).toEqual([
      { name: 'Noor Haddad' },
    ]);
  });
});

test('a cancelled share does not count as a backup', async ({
  device,
  page,
}) => {
  await device.open(SMALL_WORKPLACE, { isDeliveryCancelled: true });
  await openBackupScreen(device);
  await device.pressButton('Back up now');
  await enterNewPassphrase(device);

  for (const label of ['Create backup', 'Share', 'Close', 'Back', 'Discard']) {
    await device.pressButton(label);
  }

  await expect(page.getByText('No backup yet').last()).toBeVisible();
});

test('a restore from Setup is guarded by the new admin PIN', async ({
  device,
  page,
  secondDevice,
}) => {
  await secondDevice.open(SMALL_WORKPLACE);
  await openBackupScreen(secondDevice);
  const file = await saveBackup(secondDevice);
  await device.open('empty');

  await device.pressButton('Restore from a backup');
  await device.enterPin(NEW_ADMIN_PIN);
  await device.enterPin(NEW_ADMIN_PIN);
  await chooseBackup(device, file);
  await unlockBackup(device);
  await device.pressButton('Import this backup');
  await device.pressButton('Restore');
  await device.openAdmin(NEW_ADMIN_PIN);

  await expect(
    page.getByRole('heading', { name: /recovery code/i }).first(),
  ).toBeVisible();
});
