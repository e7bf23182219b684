import type { Device } from '../e2e/support/device';
import type { Workplace } from '../e2e/support/workplace';

import { GRANT_FOR_2027 } from '@test/builders/leave';
import {
  buildShiftDescriptions,
  PUNCH_SERIES_SQL,
} from '@test/builders/reports';

import {
  choosePeriodKind,
  getFigure,
  openReports,
  submitCustomPeriod,
} from '../e2e/flows/reports';
import { test } from './support/fixtures';

/** Every kind of day, for an employee with a 60-character name. */
const VARIED_WORKPLACE: Workplace = {
  employees: [
    {
      grants: [GRANT_FOR_2027],
      leave: [{ date: '2027-01-07' }, { date: '2027-01-06', days: 0.5 }],
      name: 'María de los Ángeles Fernández-Villaverde y Montenegro Ochoa',
      punches: [
        ...buildShiftDescriptions('2027-01-04', 1, '08:00', '17:00'),
        'in 2027-01-05 09:02',
        ...buildShiftDescriptions('2027-01-06', 1, '09:30', '13:00'),
        'in 2027-01-08 21:00',
        'out 2027-01-09 07:30',
        ...buildShiftDescriptions('2027-01-11', 1, '09:00', '18:00'),
        'in 2027-01-12 08:53',
      ],
    },
    {
      active: false,
      name: '森川 葵',
      punches: buildShiftDescriptions('2027-01-04', 1, '09:00', '13:00'),
    },
  ],
  payRules: {
    breakRule: { breakMin: 60, thresholdMin: 360, type: 'threshold' },
    dailyOvertimeThresholdMin: 480,
  },
};

function waitForTotals(device: Device) {
  return getFigure(device, /^Worked: /).waitFor();
}

async function scrollToEnd({ page }: Device) {
  await page.mouse.move(195, 500);
  await page.mouse.wheel(0, 2000);
}

test('Reports and its periods', async ({ captureScreen, device }) => {
  await openReports(device, 'demo');
  await device.pressButton('Previous month');
  await waitForTotals(device);
  await captureScreen('reports');

  await choosePeriodKind(device, 'Week');
  await captureScreen('reports-period');
  await device.pressButton('Show report');
  await waitForTotals(device);
  await captureScreen('reports-week');

  await submitCustomPeriod(device, '2026-01-01', '2027-01-31');
  await captureScreen('reports-period-invalid');
  await device.pickDateTime('First day', '2026-02-01');
  await device.pressButton('Show report');
  await device.page.getByText(/^Peak week/).waitFor();
  await captureScreen('reports-year');

  await device.pressButton(/^All \d+$/);
  await device.page.getByRole('checkbox').first().click();
  await captureScreen('reports-employee-picker');
});

test('Reports without totals', async ({ captureScreen, device, page }) => {
  await openReports(device, VARIED_WORKPLACE);
  await waitForTotals(device);
  await device.stallSql(/FROM leaveGrants/);
  await device.pressButton('Next month');
  await captureScreen('reports-loading');
  await device.restoreSql();
  await page.getByText('No hours in this period').waitFor();
  await captureScreen('reports-empty');

  await device.failSql(/FROM leaveGrants/);
  await device.pressButton('Next month');
  await page.getByRole('button', { name: 'Try again' }).waitFor();
  await captureScreen('reports-error');
});

test('a report in progress', async ({ captureScreen, device, page }) => {
  const names = ['Amara', 'Callum', 'Daniel', 'Hana'];
  await openReports(device, { employees: names.map((name) => ({ name })) });
  // A year loads three employees at a time, so this holds the second batch.
  await device.stallSql(/employeeId IN \(\?\)/);
  await submitCustomPeriod(device, '2026-02-01', '2027-01-31');
  await page.getByLabel('Adding up hours').waitFor();
  await captureScreen('reports-progress');
});

test('exports', async ({ captureScreen, device, page }) => {
  await openReports(device, VARIED_WORKPLACE);
  await waitForTotals(device);
  await device.failSql(/FROM punchCorrections/);
  await device.pressButton('Export Excel');
  await page.getByRole('button', { name: 'Try again' }).waitFor();
  await captureScreen('reports-export-error');

  await device.stallSql(/FROM punchCorrections/);
  await device.pressButton('Try again');
  await captureScreen('reports-export-busy');
  await device.restoreSql();
  await page.getByText('File shared.').waitFor();
  await captureScreen('reports-export-ready');

  await device.pressButton('Close');
  await device.pressButton('Next month');
  await device.runSql(PUNCH_SERIES_SQL, [50_000, 'employee-2']);
  await device.pressButton('Previous month');
  await waitForTotals(device);
  await captureScreen('reports-export-limit');
});

test('employee report', async ({ captureScreen, device, page }) => {
  await openReports(device, VARIED_WORKPLACE);
  await device.pressButton(/^María/);
  await page.getByText('Days worked').waitFor();
  await captureScreen('employee-report');
  await scrollToEnd(device);
  await captureScreen('employee-report-days');

  await device.pressButton('Next month');
  await page.getByText('No hours in this period').waitFor();
  await captureScreen('employee-report-empty');
});

test('My records', async ({ captureScreen, device, page }) => {
  await device.open({ ...VARIED_WORKPLACE, settings: { mode: 'personal' } });
  await device.pressButton('My records');
  await waitForTotals(device);
  await captureScreen('my-records');

  await device.pressButton(/^Friday 8 January/);
  await captureScreen('my-records-day');
  await device.pressButton('Close');
  await scrollToEnd(device);
  await device.pressButton(/^Tuesday 5 January/);
  await captureScreen('my-records-flagged-day');
  await device.pressButton('Close');

  await device.pressButton('Next month');
  await page.getByText('Nothing in this month').waitFor();
  await captureScreen('my-records-empty');
});
