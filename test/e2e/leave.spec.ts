import { openFirstEmployee } from './flows/employees';
import { EMPLOYEE_WITH_GRANT, getCalendarDay, openLeave } from './flows/leave';
import { expect, test } from './support/fixtures';

const { name } = EMPLOYEE_WITH_GRANT;

test.describe('with a 10-day grant', () => {
  test.beforeEach(async ({ device }) => {
    await device.open({ employees: [EMPLOYEE_WITH_GRANT] });
    await openLeave(device);
  });

  test('acceptance check 7: the balance after one day is 9, not 9.0', async ({
    device,
    page,
  }) => {
    await getCalendarDay(device, 'Friday 22 January').click();
    await device.pressButton('Take Leave');

    await expect(
      page.getByLabel('days left').getByText('9', { exact: true }),
    ).toBeVisible();
  });

  test('acceptance check 8: a Saturday cannot be selected', async ({
    device,
    page,
  }) => {
    const saturday = getCalendarDay(device, 'Saturday 16 January');

    await saturday.click({ force: true });

    await expect(saturday).not.toBeChecked();
    await expect(page.getByText('Choose a date in the calendar')).toBeVisible();
  });

  test('cancelling a half day restores the balance', async ({
    device,
    page,
  }) => {
    await device.pressButton('Next month');
    await getCalendarDay(device, 'Monday 1 February').click();
    await page.getByRole('radio', { name: 'Half day' }).click();
    await device.pressButton('Take Leave');
    await expect(page.getByLabel('9.5 days left')).toBeVisible();

    await device.pressButton('Cancel leave');
    await page
      .getByRole('dialog')
      .getByRole('button', { name: 'Cancel leave' })
      .click();

    await expect(page.getByLabel('10 days left')).toBeVisible();
  });

  test('the grant list stays expanded after an added grant and a restart', async ({
    device,
    page,
  }) => {
    const newGrantRow = page.getByText('2.5 days · 0 used');
    await device.pressButton('Grants (1)');

    await device.pressButton('Add a grant');
    await page.getByLabel('Days of leave').fill('2,5');
    await device.pickDateTime('Expires on', '2027-03-31');
    await device.pressButton('Save');
    await expect(newGrantRow).toBeVisible();
    await device.reload();
    await openLeave(device);

    await expect(newGrantRow).toBeVisible();
  });

  test('a double tap on Save adds one grant', async ({ device, page }) => {
    await device.pressButton('Add a grant');
    await page.getByLabel('Days of leave').fill('1');

    await page.getByRole('button', { name: 'Save' }).dblclick();

    await expect(page.getByLabel('11 days left')).toBeVisible();
  });

  test('a booked day can be shortened to half a day', async ({
    device,
    page,
  }) => {
    await getCalendarDay(device, 'Friday 22 January').click();
    await device.pressButton('Take Leave');

    await device.pressButton('Cancel leave');
    await device.pressButton('Make it a half day instead');

    await expect(page.getByLabel('9.5 days left')).toBeVisible();
  });

  test('the default expiry follows the start date', async ({
    device,
    page,
  }) => {
    await device.pressButton('Add a grant');

    await device.pickDateTime('Valid from', '2028-01-01');

    await expect(page.getByLabel('Expires on: 31 Dec 2028')).toBeVisible();
  });

  test('an unused grant can be removed', async ({ device, page }) => {
    await device.pressButton('Grants (1)');
    await device.pressButton(/^10 days/);

    await device.pressButton('Remove grant');
    await device.pressButton('Remove');

    await expect(page.getByText('No grants yet')).toBeVisible();
  });
});

test('acceptance check 9: Take Leave is disabled with no balance', async ({
  device,
  page,
}) => {
  await device.open({ employees: [{ name }] });

  await openLeave(device);

  await expect(page.getByRole('button', { name: 'Take Leave' })).toBeDisabled();
  await expect(page.getByText('No leave balance')).toBeVisible();
});

test('the owner of a personal device takes leave without the admin PIN', async ({
  device,
  page,
}) => {
  await device.open({
    employees: [EMPLOYEE_WITH_GRANT],
    settings: { mode: 'personal' },
  });
  await device.pressButton(/My records/);
  await device.pressButton('Take Leave');

  await getCalendarDay(device, 'Friday 22 January').click();
  await device.pressButton('Take Leave');

  await expect(page.getByText('Leave already taken on 22 Jan')).toBeVisible();
});

test('deleting an employee warns about their future leave', async ({
  device,
  page,
}) => {
  await openFirstEmployee(device, {
    employees: [{ ...EMPLOYEE_WITH_GRANT, leave: [{ date: '2027-01-22' }] }],
  });

  await device.pressButton('Delete employee');

  await expect(
    page.getByText('1 day of leave booked after today'),
  ).toBeVisible();
});
