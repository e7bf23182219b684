import { GRANT_FOR_2027 } from '@test/builders/leave';
import { buildShiftDescriptions } from '@test/builders/reports';
import { readSheetTexts } from '@test/reports/readExports';

import { getCalendarDay } from './flows/leave';
import { getFigure } from './flows/reports';
import { expect, test } from './support/fixtures';

test.beforeEach(async ({ device }) => {
  await device.open({
    employees: [
      {
        grants: [GRANT_FOR_2027],
        leave: [{ date: '2027-01-07' }, { date: '2027-02-03' }],
        name: 'Amara Okafor',
        punches: [
          ...buildShiftDescriptions('2027-01-11', 1, '08:53', '17:07'),
          'in 2027-01-12 08:53',
        ],
      },
      {
        name: 'Daniel Kim',
        punches: buildShiftDescriptions('2027-01-11', 1, '09:00', '14:00'),
      },
    ],
    payRules: { roundUnitMin: 15 },
    settings: { mode: 'personal' },
  });
  await device.pressButton('My records');
});

test('totals only the owner’s month, without the admin PIN', async ({
  device,
}) => {
  await expect(getFigure(device, 'Worked: 8:00')).toBeVisible();
});

test('shows a balance that later bookings reduce', async ({ device }) => {
  await expect(getFigure(device, 'Leave days left: 8')).toBeVisible();
});

test('shows the running shift as working', async ({ page }) => {
  await expect(
    page.getByRole('button', { name: 'In since 08:53, Working' }),
  ).toBeVisible();
});

test('shows the punches of a day as recorded', async ({ device, page }) => {
  await device.pressButton(/^Monday 11 January, 09:00–17:00/);

  await expect(page.getByRole('dialog')).toContainText(
    /Clock In.*08:53.*Clock Out.*17:07/,
  );
});

test('shows leave that was just taken', async ({ device, page }) => {
  await device.pressButton('Take Leave');
  await getCalendarDay(device, 'Friday 22 January').click();
  await device.pressButton('Take Leave');
  await expect(
    page.getByRole('button', { name: 'Cancel leave' }),
  ).toBeVisible();
  await device.pressButton('Back');

  await expect(
    page.getByRole('button', { name: 'Friday 22 January, Full day' }),
  ).toBeVisible();
});

test('shares the owner’s month, labelled as recorded on a personal device', async ({
  device,
}) => {
  const expectedRow = {
    Name: 'Amara Okafor',
    'Recorded on': 'Personal device',
  };

  const file = await device.receiveFile(() =>
    device.pressButton('Share month'),
  );

  expect(readSheetTexts(file.buffer, 'Days')).toMatchObject([
    expectedRow,
    expectedRow,
    expectedRow,
  ]);
});
