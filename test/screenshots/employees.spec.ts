import { GRANT_FOR_2027 } from '@test/builders/leave';

import {
  getEmployeeRow,
  openEmployeeList,
  openFirstEmployee,
  saveEmployeeForm,
} from '../e2e/flows/employees';
import { test } from './support/fixtures';

const AMARA = {
  code: '0042',
  face: 'amara',
  grants: [GRANT_FOR_2027],
  leave: [{ date: '2027-01-07' }],
  name: 'Amara Okafor',
  pin: '0070',
  punches: ['in 2027-01-12 08:53'],
};

test('employee list', async ({ captureScreen, device, page }) => {
  await device.open('demo');
  await device.openAdmin();
  await device.stallSql(/FROM employees/);
  await device.pressButton('Employees');
  await captureScreen('employee-list-loading');
  await device.restoreSql();
  await getEmployeeRow(device, 'Amara Okafor').waitFor();
  await captureScreen('employee-list');
  await page.getByLabel('Search by name or code').fill('5');
  await captureScreen('employee-list-search');
  await page.getByLabel('Search by name or code').fill('xyz');
  await captureScreen('employee-list-no-match');
});

test('employee form', async ({ captureScreen, device, page }) => {
  await openEmployeeList(device, {});
  await page.getByText('No employees yet').last().waitFor();
  await captureScreen('employee-list-empty');
  await device.runSql(
    "INSERT INTO employees (code, name, createdAt, deletedAt) VALUES ('0008', 'Gareth Pryce', 0, 0)",
  );
  await device.pressButton('Add employee');
  await captureScreen('employee-form');
  await saveEmployeeForm(device, { Code: '0008', Name: 'Tom Lee' });
  await page.getByText('stays reserved').waitFor();
  await captureScreen('employee-form-reserved-code');
  await saveEmployeeForm(device, { Code: '0009' });
  await page.getByText('Code 0009').waitFor();
  await captureScreen('employee-detail-new');
});

test('employee detail', async ({ captureScreen, device, page }) => {
  await openFirstEmployee(device, { employees: [AMARA] });
  await page.getByText('9 days left').waitFor();
  await captureScreen('employee-detail');
  await device.pressButton(/^Face/);
  await captureScreen('employee-face');
  await device.pressButton('Remove face');
  await captureScreen('employee-face-remove');
  await device.pressButton('Cancel');
  await page.getByRole('switch').click();
  await captureScreen('employee-deactivate');
  await device.pressButton('Cancel');
  await device.pressButton('Delete employee');
  await captureScreen('employee-delete');
  await device.pressButton('Cancel');
  await device.pressButton(/^PIN/);
  await captureScreen('employee-pin');
  await device.pressButton('Remove PIN');
  await captureScreen('employee-pin-remove');
});

test('employee detail with a long name', async ({
  captureScreen,
  device,
  page,
}) => {
  await openEmployeeList(device, 'demo');
  await page.getByLabel('Search by name or code').fill('Maria');
  await device.failSql(/FROM leaveGrants/);
  await getEmployeeRow(device, 'Maria').click();
  await page.getByRole('button', { name: 'Try again' }).waitFor();
  await captureScreen('employee-detail-error');
  await device.stallSql(/FROM leaveGrants/);
  await device.pressButton('Try again');
  await captureScreen('employee-detail-loading');
  await device.restoreSql();
  await page.getByRole('switch').click();
  await device.pressButton('Deactivate');
  await page.getByText('History is kept').waitFor();
  await captureScreen('employee-detail-inactive');
});

test('owner of a personal device', async ({ captureScreen, device, page }) => {
  await openFirstEmployee(device, {
    employees: [AMARA],
    settings: { mode: 'personal' },
  });
  await page.getByText('Owns this device').waitFor();
  await captureScreen('employee-detail-owner');
});

test('QR card', async ({ captureScreen, device }) => {
  await openEmployeeList(device, 'demo');
  await getEmployeeRow(device, 'Amara Okafor').click();
  await device.pressButton(/Show card/);
  await captureScreen('employee-card');
  await device.pressButton('Replace');
  await captureScreen('employee-card-replace');
  await device.pressButton('Cancel');
  await device.receiveFile(() => device.pressButton('Share card'));
  await captureScreen('employee-card-shared');
});

test('print all cards', async ({ captureScreen, device }) => {
  await openEmployeeList(device, 'demo');
  await device.pressButton('Print all cards');
  await captureScreen('card-print');
  await device.stallSql(/UPDATE employees/);
  await device.pressButton('Create PDF');
  await captureScreen('card-print-busy');
  await device.receiveFile(() => device.restoreSql());
  await captureScreen('card-print-ready');
});

test('print without an active employee', async ({ captureScreen, device }) => {
  await openEmployeeList(device, {
    employees: [{ active: false, name: 'Gareth Pryce' }],
  });
  await device.pressButton('Print all cards');
  await captureScreen('card-print-empty');
});
