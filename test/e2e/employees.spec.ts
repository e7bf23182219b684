import { GRANT_FOR_2027 } from '@test/builders/leave';

import {
  getEmployeeRow,
  openEmployeeList,
  openFirstEmployee,
  saveEmployeeForm,
} from './flows/employees';
import { submitPunch } from './flows/punch';
import { expect, test } from './support/fixtures';
import { readTransientText } from './support/time';

const AMARA = { code: '0042', name: 'Amara Okafor' };
const LUCJA = { code: '0047', name: 'Łucja Żak' };
const WORKING_AMARA = { ...AMARA, punches: ['in 2027-01-12 08:53'] };

test('adding an employee opens their detail, with the next free code', async ({
  device,
  page,
}) => {
  await openEmployeeList(device, { employees: [AMARA] });

  await device.pressButton('Add employee');
  await saveEmployeeForm(device, { Name: 'Tom Lee' });

  await expect(page.getByText('Code 0043')).toBeVisible();
});

test('an edit shows in the list', async ({ device }) => {
  await openFirstEmployee(device, { employees: [AMARA] });

  await device.pressButton('Edit');
  await saveEmployeeForm(device, { Code: 'A7', Name: 'Amara Reid' });
  await device.page.getByText('Code A7').waitFor();
  await device.pressButton('Back');

  await expect(getEmployeeRow(device, 'Amara Reid')).toContainText('A7');
});

test('a duplicate code names its holder', async ({ device, page }) => {
  await openEmployeeList(device, { employees: [AMARA] });

  await device.pressButton('Add employee');
  await saveEmployeeForm(device, { Code: ' 0042 ', Name: 'Tom Lee' });

  await expect(
    page.getByText('Amara Okafor already has code 0042'),
  ).toBeVisible();
});

test('a failed save keeps what was typed', async ({ device, page }) => {
  await openEmployeeList(device, {});
  await device.pressButton('Add employee');
  await device.setState({ isStorageFull: true });

  await saveEmployeeForm(device, { Name: 'Tom Lee' });

  await expect(page.getByText('storage is full')).toBeVisible();
  await expect(page.getByLabel('Name', { exact: true })).toHaveValue('Tom Lee');
});

test('search ignores case and accents', async ({ device, page }) => {
  await openEmployeeList(device, { employees: [AMARA, LUCJA] });

  await page.getByLabel('Search by name or code').fill('LUCJA zak');

  await expect(getEmployeeRow(device, AMARA.name)).toBeHidden();
  await expect(getEmployeeRow(device, LUCJA.name)).toBeVisible();
});

test('the detail shows the leave balance', async ({ device, page }) => {
  const leave = [{ date: '2027-01-11' }];

  await openFirstEmployee(device, {
    employees: [{ ...AMARA, grants: [GRANT_FOR_2027], leave }],
  });

  await expect(
    page.getByRole('button', { name: 'Leave 9 days left' }),
  ).toBeVisible();
});

test('a new PIN records a punch', async ({ device, page }) => {
  await openFirstEmployee(device, { employees: [AMARA] });
  await device.pressButton(/^PIN/);
  await device.enterPin('0070');
  await readTransientText(page.getByText('PIN saved'), () =>
    device.enterPin('0070'),
  );

  await device.reload();
  await device.pressButton('Use PIN');
  await getEmployeeRow(device, AMARA.name).click();
  await device.enterPin('0070');
  const resultText = await submitPunch(device, 'Clock In');

  expect(resultText).toContain('Clocked in');
});

test('a PIN can be removed', async ({ device, page }) => {
  await openFirstEmployee(device, { employees: [{ ...AMARA, pin: '0070' }] });

  await device.pressButton(/^PIN/);
  await device.pressButton('Remove PIN');
  await device.pressButton('Remove');

  await expect(page.getByRole('button', { name: 'PIN Not set' })).toBeVisible();
});

test('a face can be removed on its own', async ({ device, page }) => {
  await openFirstEmployee(device, {
    employees: [{ ...AMARA, face: 'amara', pin: '0070' }],
  });

  await device.pressButton(/^Face/);
  await device.pressButton('Remove face');
  await device.pressButton('Remove');

  await expect(
    page.getByRole('button', { name: 'Face not enrolled' }),
  ).toBeVisible();
  await expect(page.getByRole('button', { name: 'PIN Set' })).toBeVisible();
});

test('an inactive employee is marked in the list', async ({ device, page }) => {
  await openFirstEmployee(device, { employees: [AMARA] });

  await page.getByRole('switch', { name: 'Active' }).click();
  await device.pressButton('Back');

  await expect(getEmployeeRow(device, AMARA.name)).toContainText('Inactive');
});

test('deactivating warns about a running shift', async ({ device, page }) => {
  await openFirstEmployee(device, { employees: [WORKING_AMARA] });

  await page.getByRole('switch', { name: 'Active' }).click();

  await expect(
    page.getByText('Amara Okafor is still clocked in'),
  ).toBeVisible();
});

test('deleting warns about a running shift', async ({ device, page }) => {
  await openFirstEmployee(device, { employees: [WORKING_AMARA] });

  await device.pressButton('Delete employee');

  await expect(
    page.getByText('Amara Okafor is still clocked in'),
  ).toBeVisible();
});

test('a deleted employee leaves the list', async ({ device }) => {
  await openFirstEmployee(device, { employees: [WORKING_AMARA, LUCJA] });

  await device.pressButton('Delete employee');
  await device.pressButton('Delete');

  await expect(getEmployeeRow(device, LUCJA.name)).toBeVisible();
  await expect(getEmployeeRow(device, AMARA.name)).toBeHidden();
});

test('the detail says why the owner of a personal device cannot be deleted', async ({
  device,
  page,
}) => {
  await openFirstEmployee(device, {
    employees: [AMARA],
    settings: { mode: 'personal' },
  });

  await expect(page.getByText('can’t be deactivated or deleted')).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'Delete employee' }),
  ).toBeHidden();
});
