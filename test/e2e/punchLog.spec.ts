import type { Page } from '@playwright/test';

import { listDates } from '@/domain/time/dates';

import {
  buildWorkplace,
  chooseFilter,
  getVisibleText,
  openPunchLog,
} from './flows/attendance';
import { expect, test } from './support/fixtures';

const WORKPLACE = {
  employees: [
    {
      name: 'Hana Sato',
      punches: ['in 2027-01-11 21:56', 'out 2027-01-12 06:04'],
    },
    { name: 'Daniel Kim', punches: ['in 2027-01-08 09:10'] },
  ],
};

function getPunchRows(page: Page) {
  return page.getByRole('button', { name: /\d\d:\d\d$/ });
}

test('scrolling reaches the earliest of 120 punches', async ({
  device,
  page,
}) => {
  const dates = listDates({ endDate: '2026-12-30', startDate: '2026-11-01' });
  await device.open(
    buildWorkplace(
      ...dates.flatMap((date) => [`in ${date} 09:00`, `out ${date} 17:00`]),
    ),
  );
  await openPunchLog(device);
  await getPunchRows(page).first().hover();

  await expect
    .poll(
      async () => {
        await page.mouse.wheel(0, 3000);
        return getVisibleText(device, 'Sunday 1 November 2026').count();
      },
      { intervals: [100] },
    )
    .toBe(1);
});

test.describe('filters', () => {
  test.beforeEach(async ({ device }) => {
    await device.open(WORKPLACE);
    await device.runSql(
      "UPDATE employees SET active = 0, deletedAt = 1 WHERE id = 'employee-2'",
    );
    await openPunchLog(device);
  });

  test('selects a deleted employee', async ({ device, page }) => {
    await chooseFilter(device, 'Everyone', 'Daniel Kim');

    await expect(getPunchRows(page)).toHaveText([/Daniel Kim.*09:10/]);
  });

  test('selects today, with the end of a night shift', async ({
    device,
    page,
  }) => {
    await chooseFilter(device, 'All dates', 'Today');

    await expect(getPunchRows(page)).toHaveText([
      /Out · PIN · night shift.*06:04/,
    ]);
  });

  test('selects a custom range', async ({ device, page }) => {
    await chooseFilter(device, 'All dates', 'Choose dates');
    await device.pickDateTime('First day', '2027-01-09');
    await device.pickDateTime('Last day', '2027-01-11');
    await device.pressButton('Show these dates');

    await expect(getPunchRows(page)).toHaveText([/Hana Sato.*21:56/]);
  });

  test('selects the days with a problem', async ({ device, page }) => {
    await chooseFilter(device, 'Problems', 'Any problem');

    await expect(getPunchRows(page)).toHaveText([/Daniel Kim.*09:10/]);
  });
});
