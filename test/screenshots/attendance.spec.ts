import {
  buildWorkplace,
  chooseFilter,
  enterBreak,
  getVisibleText,
  openLatestWorkDay,
  openPunchLog,
  saveCorrection,
} from '../e2e/flows/attendance';
import { test } from './support/fixtures';

test('admin menu', async ({ captureScreen, device, page }) => {
  await device.open('demo');
  await device.stallSql(/FROM flagIndex/);
  await device.openAdmin();
  await captureScreen('admin-loading');
  await device.restoreSql();
  await getVisibleText(device, /missing clock-outs/).waitFor();
  await captureScreen('admin-menu');
  await getVisibleText(device, /faces not enrolled/).scrollIntoViewIfNeeded();
  await captureScreen('admin-attention');
  await device.pressButton(/^Leave about to expire/);
  await captureScreen('admin-expiring-leave');
  await device.pressButton('Back');
  await device.pressButton('See who');
  await captureScreen('today-working');
  await page.getByRole('radio', { name: 'Finished' }).click();
  await captureScreen('today-finished');
});

test('admin menu without problems', async ({ captureScreen, device }) => {
  await device.open(buildWorkplace());
  await device.failSql(/FROM flagIndex/);
  await device.openAdmin();
  await getVisibleText(device, 'Try again').waitFor();
  await captureScreen('admin-error');
  await device.restoreSql();
  await device.pressButton('Try again');
  await getVisibleText(device, 'All clear').waitFor();
  await captureScreen('admin-all-clear');
  await device.pressButton('See who');
  await captureScreen('today-empty');
});

test('people without a way to punch', async ({ captureScreen, device }) => {
  await device.open({
    employees: [{ name: 'Amara Okafor' }, { name: 'Noah Bennett' }],
  });
  await device.openAdmin();
  await device.pressButton(/^2 people can’t punch yet/);
  await captureScreen('admin-no-method');
  await device.pressButton(/^Noah/);
  await device.runSql('UPDATE employees SET qrToken = id');
  await device.pressButton('Back');
  await getVisibleText(device, 'All done').waitFor();
  await captureScreen('admin-no-method-done');
});

test('punch log', async ({ captureScreen, device, page }) => {
  await device.open('demo');
  await device.stallSql(/ORDER BY rawTime DESC, id DESC/);
  await openPunchLog(device);
  await captureScreen('log-loading');
  await device.failSql(/ORDER BY rawTime DESC, id DESC/);
  await getVisibleText(device, 'Try again').waitFor();
  await captureScreen('log-error');
  await device.restoreSql();
  await device.pressButton('Try again');
  await getVisibleText(device, 'Today').waitFor();
  await captureScreen('log');
  await device.pressButton('Everyone');
  await captureScreen('log-employee-filter');
  await device.pressButton('Close');
  await device.pressButton('All dates');
  await captureScreen('log-date-filter');
  await page.getByRole('radio', { name: 'Choose dates' }).click();
  await device.pickDateTime('First day', '2026-12-14');
  await captureScreen('log-custom-dates');
  await device.pressButton('Show these dates');
  await device.pressButton('Problems');
  await captureScreen('log-problem-filter');
  await page.getByRole('radio', { name: 'Any problem' }).click();
  await getVisibleText(device, 'No clock-out').first().waitFor();
  await captureScreen('log-problems');
});

test('first punch', async ({ captureScreen, device, page }) => {
  await device.open(buildWorkplace());
  await openPunchLog(device);
  await getVisibleText(device, 'No punches yet').waitFor();
  await captureScreen('log-empty');
  await chooseFilter(device, 'All dates', 'Today');
  await captureScreen('log-no-match');
  await chooseFilter(device, 'Problems', 'Any problem');
  await captureScreen('log-no-problem');
  await device.pressButton('Add a punch');
  await device.pressButton('Save');
  await captureScreen('punch-form-invalid');
  await device.pressButton('Employee: Choose');
  await page.getByRole('radio', { name: 'Hana Sato' }).click();
  await device.pickDateTime('Time', '18:00');
  await captureScreen('punch-form-future');
  await device.pickDateTime('Date', '2026-10-25');
  await device.pickDateTime('Time', '01:30');
  await getVisibleText(device, 'The second').waitFor();
  await captureScreen('punch-form-repeated-hour');
});

test('day without a clock-out', async ({ captureScreen, device }) => {
  await device.open('demo');
  await device.openAdmin();
  await device.pressButton(/missing clock-outs/);
  await device.pressButton(/^Maria.* In · /);
  await getVisibleText(device, 'Add clock-out').waitFor();
  await captureScreen('work-day-missing');
  await device.pressButton('Mark as checked');
  await captureScreen('work-day-unpaid');
  await device.pressButton('Leave unpaid');
  await getVisibleText(device, 'Checked').waitFor();
  await captureScreen('work-day-checked');
  await device.pressButton('Add clock-out');
  await device.pickDateTime('Time', '18:07');
  await device.pressButton('Forgot to clock out');
  await captureScreen('punch-form-missing');
  await device.pressButton('Save');
  await getVisibleText(device, 'Rounded').waitFor();
  await captureScreen('work-day');
});

test('corrected night shift', async ({ captureScreen, device }) => {
  await device.open(
    buildWorkplace(
      'in 2027-01-10 21:56',
      'in 2027-01-10 22:20',
      'out 2027-01-11 15:04',
    ),
  );
  await openLatestWorkDay(device);
  await getVisibleText(device, 'Punched').waitFor();
  await captureScreen('work-day-flags');
  await device.pressButton('Correct the clock-out');
  await device.pickDateTime('Time', '06:00');
  await saveCorrection(device, 'Came back later to clock out');
  await device.pressButton(/Edited 06:00/);
  await getVisibleText(device, 'History').waitFor();
  await captureScreen('punch-form-edit');
  await device.pressButton('Back');
  await device.pressButton('Change or void it');
  await device.pressButton('Void');
  await device.pressButton('Punched twice');
  await captureScreen('punch-form-void');
  await device.pressButton('Void punch');
  await device.pressButton(/Voided 22:20/);
  await captureScreen('punch-voided');
  await device.pressButton('Back');
  await enterBreak(device, '0');
  await saveCorrection(device, 'Alone on the ward');
  await getVisibleText(device, 'Break history').waitFor();
  await captureScreen('work-day-corrected');
  await enterBreak(device, '15');
  await captureScreen('break-form');
});

test('day without punches', async ({ captureScreen, device }) => {
  await device.open(buildWorkplace('in 2027-01-12 09:00'));
  await openLatestWorkDay(device);
  await getVisibleText(device, 'Working').waitFor();
  await captureScreen('work-day-running');
  await device.pressButton('Previous day');
  await getVisibleText(device, 'No punches').waitFor();
  await captureScreen('work-day-empty');
});

test('day with a wrong button', async ({ captureScreen, device }) => {
  await device.open(
    buildWorkplace('in 2027-01-08 09:00+09:00', 'in 2027-01-08 17:00+09:00'),
  );
  await openLatestWorkDay(device);
  await getVisibleText(device, 'Change this punch').waitFor();
  await captureScreen('work-day-wrong-button');
  await device.pressButton('Change this punch');
  await getVisibleText(device, /another time zone/).waitFor();
  await captureScreen('punch-form-other-zone');
});
