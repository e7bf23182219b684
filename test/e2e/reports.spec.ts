import type { Workplace } from './support/workplace';

import { GRANT_FOR_2027 } from '@test/builders/leave';
import {
  buildShiftDescriptions,
  PUNCH_SERIES_SQL,
} from '@test/builders/reports';
import { readCsvRows, readSheetTexts } from '@test/reports/readExports';

import { submitPunch } from './flows/punch';
import {
  choosePeriodKind,
  getFigure,
  openReports,
  submitCustomPeriod,
} from './flows/reports';
import { expect, test } from './support/fixtures';

const WORKPLACE: Workplace = {
  employees: [
    {
      code: '0047',
      grants: [GRANT_FOR_2027],
      leave: [{ date: '2027-01-06' }],
      name: 'Amara Okafor',
      punches: buildShiftDescriptions('2027-01-04', 2, '09:00', '17:00'),
    },
    {
      code: '47',
      name: 'Daniel Kim',
      punches: [
        ...buildShiftDescriptions('2026-12-31', 1, '09:00', '12:00'),
        ...buildShiftDescriptions('2027-01-11', 1, '09:00', '14:00'),
      ],
    },
  ],
};

test('acceptance check 6: 08:53 to 18:07 shows as 09:00–18:00 and 480 min', async ({
  device,
  page,
}) => {
  await device.open(
    {
      employees: [{ face: 'amara', name: 'Amara Okafor' }],
      payRules: {
        breakRule: { breakMin: 60, thresholdMin: 360, type: 'threshold' },
        roundInDir: 'up',
        roundOutDir: 'down',
        roundUnitMin: 15,
      },
    },
    { scene: { identity: 'amara' }, time: '2027-01-12 08:53' },
  );
  expect(await submitPunch(device, 'Clock In')).toContain('Clocked in');
  await device.setTime('2027-01-12 18:07');
  expect(await submitPunch(device, 'Clock Out')).toContain('Clocked out');

  await device.openAdmin();
  await device.pressButton('Reports');
  await device.pressButton(/^Amara Okafor/);

  const dayRow = page.getByRole('button', { name: 'Tuesday 12 January' });
  await expect(dayRow).toContainText('09:00–18:00');
  await expect(dayRow).toContainText('480 min');
});

test('acceptance check 10: Excel has a row per employee-day, leave columns and totals, and is shared', async ({
  device,
}) => {
  await openReports(device, WORKPLACE);

  const file = await device.receiveFile(() =>
    device.pressButton('Export Excel'),
  );

  expect(file.method).toBe('share');
  expect(readSheetTexts(file.buffer, 'Days')).toMatchObject([
    { Code: '0047', Date: '2027-01-04', 'Worked hours': '8.00' },
    { Code: '0047', Date: '2027-01-05', 'Worked hours': '8.00' },
    {
      Code: '0047',
      'Cumulative leave days': '1',
      Date: '2027-01-06',
      'Leave hours': '8.00',
      'Remaining leave days': '9',
      'Total worked + leave hours': '24.00',
      'Total worked hours': '16.00',
    },
    { Code: '47', Date: '2027-01-11', 'Total worked hours': '5.00' },
  ]);
});

test.describe('totals', () => {
  test('add leave to the worked time of everyone', async ({ device }) => {
    await openReports(device, WORKPLACE);

    await expect(getFigure(device, 'Worked + leave: 29:00')).toBeVisible();
  });

  test('cover only the chosen employees', async ({ device, page }) => {
    await openReports(device, WORKPLACE);

    await device.pressButton('All 2');
    await page.getByRole('checkbox', { name: 'Daniel Kim' }).click();
    await device.pressButton('Show 1 person');

    await expect(getFigure(device, 'Worked: 5:00')).toBeVisible();
  });

  test('split six 9-hour days into 40 regular and 14 overtime hours', async ({
    device,
  }) => {
    await openReports(device, {
      employees: [
        {
          name: 'Amara Okafor',
          punches: buildShiftDescriptions('2027-01-04', 6, '08:00', '17:00'),
        },
      ],
      payRules: {
        dailyOvertimeThresholdMin: 480,
        weeklyOvertimeThresholdMin: 2400,
      },
    });

    await expect(getFigure(device, 'Regular: 40:00')).toBeVisible();
    await expect(getFigure(device, 'Overtime: 14:00')).toBeVisible();
  });

  test('load on a retry after a failed read', async ({ device }) => {
    await openReports(device, WORKPLACE);
    await device.failSql(/FROM leaveGrants/);
    await device.pressButton('Previous month');
    await expect(
      device.page.getByRole('button', { name: 'Try again' }),
    ).toBeVisible();

    await device.restoreSql();
    await device.pressButton('Try again');

    await expect(getFigure(device, 'Worked: 3:00')).toBeVisible();
  });
});

test.describe('periods', () => {
  test.beforeEach(({ device }) => openReports(device, WORKPLACE));

  test('a week steps to the previous week', async ({ device, page }) => {
    await choosePeriodKind(device, 'Week');
    await device.pressButton('Show report');
    await device.pressButton('Previous week');

    await expect(page.getByText('4–10 Jan 2027')).toBeVisible();
    await expect(getFigure(device, 'Worked: 16:00')).toBeVisible();
  });

  test('a custom period includes its first and last days', async ({
    device,
  }) => {
    await submitCustomPeriod(device, '2026-12-31', '2027-01-04');

    await expect(getFigure(device, 'Worked: 11:00')).toBeVisible();
  });

  test('more than a year is refused', async ({ device, page }) => {
    await submitCustomPeriod(device, '2026-01-01', '2027-01-31');

    await expect(
      page.getByText('A report can cover up to a year.'),
    ).toBeVisible();
  });
});

test.describe('a day with a missing out', () => {
  test.beforeEach(({ device }) =>
    openReports(device, {
      employees: [{ name: 'Amara Okafor', punches: ['in 2027-01-05 09:00'] }],
    }),
  );

  test('is counted with a link to the punch log', async ({ device, page }) => {
    await device.pressButton(/^1 day needs fixing/);

    await expect(
      page.getByRole('heading', { name: 'Punch log' }),
    ).toBeVisible();
    await expect(
      page.getByRole('button', { name: 'No clock-out' }),
    ).toBeVisible();
  });

  test('opens as a work day from the employee’s report', async ({
    device,
    page,
  }) => {
    await device.pressButton(/^Amara Okafor/);
    await device.pressButton(/^Tuesday 5 January, In 09:00, No clock-out/);

    await expect(
      page.getByRole('button', { name: 'Mark as checked' }),
    ).toBeVisible();
  });
});

test.describe('exports', () => {
  test.beforeEach(async ({ device }) => {
    await openReports(device, WORKPLACE);
    await expect(getFigure(device, 'Worked: 21:00')).toBeVisible();
  });

  test('an empty month has only the header', async ({ device, page }) => {
    await device.pressButton('Next month');
    await expect(page.getByText('No hours in this period')).toBeVisible();

    const file = await device.receiveFile(() =>
      device.pressButton('Export CSV'),
    );

    expect(file.buffer.toString()).toMatch(/^\uFEFFCode,Name,Date,.*\r\n$/);
  });

  test('the file has data that is newer than the screen', async ({
    device,
  }) => {
    await device.runSql("UPDATE employees SET code = 'A1' WHERE code = '0047'");

    const file = await device.receiveFile(() =>
      device.pressButton('Export CSV'),
    );

    expect(readCsvRows(file.buffer)[0].Code).toBe('A1');
  });

  test('a cancelled share is no error, and the file can still be saved', async ({
    device,
    page,
  }) => {
    await device.setState({ isDeliveryCancelled: true });
    await device.pressButton('Export CSV');
    await expect(page.getByText('Your file is ready')).toBeVisible();
    await expect(
      page.getByText(/Something went wrong|File shared/),
    ).toBeHidden();

    await device.setState({ isDeliveryCancelled: false });
    const file = await device.receiveFile(() =>
      device.pressButton('Save to a file'),
    );

    expect(file.method).toBe('save');
  });

  test('Excel is disabled with a reason above its size limit', async ({
    device,
    page,
  }) => {
    await device.pressButton('Next month');
    await device.runSql(PUNCH_SERIES_SQL, [50_000, 'employee-1']);
    await device.pressButton('Previous month');

    await expect(page.getByText(/up to 50,000 punches/)).toBeVisible();
    await expect(
      page.getByRole('button', { name: 'Export Excel' }),
    ).toBeDisabled();
  });
});
