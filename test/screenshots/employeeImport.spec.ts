import {
  chooseRosterFile,
  openEmployeeList,
  pasteRoster,
} from '../e2e/flows/employees';
import { test } from './support/fixtures';

const ROSTER_TEXT = `Employee ID,First name,Last name,Leave days,Leave expiry
0042,Amara,Okafor,20,2027-12-31
0101,Inès,Garnier,20,2027-12-31
,Tom,Lee,,
0102,陽翔,佐藤,12.5,2028-03-31
0101,Ben,Walker,,
0103,Olu,Adeyemi,,`;

test.beforeEach(async ({ device }) => {
  await openEmployeeList(device, {
    employees: [{ code: '0042', name: 'Amara Okafor' }],
  });
  await device.pressButton('Import');
});

test('import from a file', async ({ captureScreen, device, page }) => {
  await captureScreen('import-file');
  await chooseRosterFile(device, Buffer.from('Code,Name\n7,José', 'latin1'));
  await page.getByText('isn’t UTF-8').waitFor();
  await captureScreen('import-file-error');
  await chooseRosterFile(device, ROSTER_TEXT);
  await page.getByText('Columns used').waitFor();
  await captureScreen('import-preview');
  await device.pressButton('Import 3 employees');
  await page.getByText('3 employees added').waitFor();
  await captureScreen('import-result');
});

test('import pasted cells', async ({ captureScreen, device, page }) => {
  await pasteRoster(device, '0101\tInès Garnier\n0102\tTom Lee');
  await page.getByText('no header row').waitFor();
  await captureScreen('import-paste-error');
  await pasteRoster(
    device,
    'Code\tName\tLeave\tExpires\n0101\tInès Garnier\t20\t06/04/2027\n0042\tAmara Okafor\t\t',
  );
  await page.getByText('Columns used').waitFor();
  await captureScreen('import-date-order');
  await page.getByRole('radio', { name: 'Day first' }).click();
  await page.getByText('until 6 Apr 2027').waitFor();
  await captureScreen('import-date-order-chosen');
});
