import {
  chooseRosterFile,
  getEmployeeRow,
  openEmployeeList,
  pasteRoster,
} from './flows/employees';
import { expect, test } from './support/fixtures';

const CODES_SQL = 'SELECT code FROM employees ORDER BY code';

test.beforeEach(async ({ device }) => {
  await openEmployeeList(device, {
    employees: [{ code: '0042', name: 'Amara Okafor' }],
  });
  await device.pressButton('Import');
});

test('a CSV file from Excel adds a person with their leave', async ({
  device,
  page,
}) => {
  await chooseRosterFile(
    device,
    '\uFEFFStaff list;;;;\r\nStaff No.;First name;Surname;Holiday days;Expires\r\n0047;Łucja;Żak;12,5;31.12.2027\r\n',
  );

  await device.pressButton('Import 1 employee');
  await device.pressButton('Done');
  await getEmployeeRow(device, 'Łucja Żak').click();

  await expect(page.getByText('12.5 days left')).toBeVisible();
});

test('pasted cells add only the new, valid rows', async ({ device, page }) => {
  await pasteRoster(
    device,
    'Name\tCode\nAmara Okafor\t0042\nTom Lee\t\n森川 葵\t0036',
  );

  await device.pressButton('Import 1 employee');

  await expect(page.getByText('Line 3 was left out')).toBeVisible();
  expect(await device.runSql(CODES_SQL)).toEqual([
    { code: '0036' },
    { code: '0042' },
  ]);
});

test('pasted text is still there after the preview', async ({
  device,
  page,
}) => {
  const text = 'Code\tName\n\tTom Lee';
  await pasteRoster(device, text);
  await page.getByText('“Tom Lee” has no code').waitFor();

  await device.pressButton('Back');

  await expect(page.getByLabel('Spreadsheet cells')).toHaveValue(text);
});

test('an ambiguous date is read in the order that the user chooses', async ({
  device,
  page,
}) => {
  await pasteRoster(
    device,
    'Code,Name,Leave days,Leave expiry\n7,Tom Lee,10,06/04/2027',
  );

  await page.getByRole('radio', { name: 'Month first' }).click();

  await expect(page.getByText('until 4 Jun 2027')).toBeVisible();
});

test('a file that is not UTF-8 gets its line and the fix', async ({
  device,
  page,
}) => {
  await chooseRosterFile(device, Buffer.from('Code,Name\n7,José', 'latin1'));

  await expect(page.getByText(/Line 2 isn’t UTF-8.*CSV UTF-8/)).toBeVisible();
});

test('a failed import can be repeated', async ({ device, page }) => {
  await chooseRosterFile(device, 'Code,Name\n7,Tom Lee');
  await device.setState({ isStorageFull: true });
  await device.pressButton('Import 1 employee');
  await page.getByText('storage is full').waitFor();

  await device.setState({ isStorageFull: false });
  await device.pressButton('Import 1 employee');

  await expect(page.getByText('1 employee added')).toBeVisible();
});

test('the template can be saved', async ({ device }) => {
  await device.pressButton(/^Get the template/);

  const file = await device.receiveFile(() =>
    device.pressButton('Save to a file'),
  );

  expect(file.buffer.toString()).toBe(
    '\uFEFFCode,Name,Leave days,Leave expiry\r\n',
  );
});
