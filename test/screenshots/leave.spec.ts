import { GRANT_FOR_2027 } from '@test/builders/leave';

import { getCalendarDay, openLeave } from '../e2e/flows/leave';
import { test } from './support/fixtures';

const EMPLOYEE = {
  grants: [
    { days: 8, expiresOn: '2026-03-31', grantedOn: '2025-04-01' },
    { days: 10, expiresOn: '2027-03-31', grantedOn: '2026-04-01' },
    { ...GRANT_FOR_2027, grantedOn: '2027-04-01' },
  ],
  leave: [{ date: '2027-01-22' }, { date: '2027-01-25', days: 0.5 }],
  name: 'Amara Okafor',
  punches: ['in 2027-01-11 09:00', 'out 2027-01-11 17:00'],
};

test('leave list', async ({ captureScreen, device, page }) => {
  await device.open('demo');
  await device.openAdmin();
  await device.stallSql(/FROM leaveGrants/);
  await device.pressButton('Leave');
  await captureScreen('leave-list-loading');
  await device.restoreSql();
  await page.getByLabel('Search by name or code').waitFor();
  await captureScreen('leave-list');
  await device.failSql(/FROM leaveGrants/);
  await device.pressButton(/^Amara Okafor/);
  await page.getByText('Try again').last().waitFor();
  await captureScreen('leave-error');
});

test('leave without employees', async ({ captureScreen, device, page }) => {
  await device.open({});
  await device.openAdmin();
  await device.pressButton('Leave');
  await page.getByText('grant their days').waitFor();
  await captureScreen('leave-list-empty');
});

test('leave without a grant', async ({ captureScreen, device, page }) => {
  await device.open({ employees: [{ name: EMPLOYEE.name }] });
  await openLeave(device);
  await device.pressButton('Grants (0)');
  await page.getByText('No grants yet').waitFor();
  await captureScreen('leave-no-balance');
  await device.pressButton('Add a grant');
  await page.getByLabel('Days of leave').fill('1.2');
  await device.pressButton('Save');
  await captureScreen('leave-grant-invalid');
  await device.pressButton('Back');
  await captureScreen('leave-grant-discard');
});

test('leave with grants', async ({ captureScreen, device, page }) => {
  await device.open({ employees: [EMPLOYEE] });
  await openLeave(device);
  await getCalendarDay(device, 'Monday 11 January').click();
  await captureScreen('leave-employee');
  await getCalendarDay(device, 'Friday 22 January').click();
  await device.pressButton('Grants (3)');
  await page.getByText('Upcoming').waitFor();
  await captureScreen('leave-grants');
  await device.pressButton('Cancel leave');
  await captureScreen('leave-cancel');
  await device.pressButton('Keep it');
  await device.pressButton(/Upcoming/);
  await device.pressButton('Remove grant');
  await captureScreen('leave-grant-remove');
});
