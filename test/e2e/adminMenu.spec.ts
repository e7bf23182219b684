import { GRANT_FOR_2027 } from '@test/builders/leave';

import {
  buildWorkplace,
  getVisibleText,
  saveCorrection,
} from './flows/attendance';
import { expect, test } from './support/fixtures';

test('Lock returns to the Punch screen', async ({ device, page }) => {
  await device.open(buildWorkplace());
  await device.openAdmin();

  await device.pressButton('Lock');

  await expect(page.getByRole('button', { name: 'Clock In' })).toBeVisible();
});

test('the tiles work when the dashboard fails', async ({ device, page }) => {
  await device.open(buildWorkplace('in 2027-01-12 09:00'));
  await device.failSql(/FROM flagIndex/);
  await device.openAdmin();
  await getVisibleText(device, 'This couldn’t be loaded').waitFor();

  await device.pressButton('Punch log');

  await expect(
    page.getByRole('button', { name: /^Hana Sato.*09:00/ }),
  ).toBeVisible();
});

test('each group of Today opens its people with their times', async ({
  device,
  page,
}) => {
  await device.open({
    employees: [
      { name: 'Amara', punches: ['in 2027-01-12 08:53'] },
      {
        name: 'Hana',
        punches: ['in 2027-01-11 22:00', 'out 2027-01-12 06:04'],
      },
      {
        grants: [GRANT_FOR_2027],
        leave: [{ date: '2027-01-12' }],
        name: 'Priya',
      },
      { name: 'Daniel' },
      { active: false, name: 'Gareth' },
    ],
  });
  await device.openAdmin();

  for (const [groupLabel, expectedRow] of [
    ['In now: 1', 'Amara In since 08:53'],
    ['Finished: 1', 'Hana Out at 06:04 · 8 h 4 min'],
    ['On leave: 1', 'Priya Full day of leave'],
    ['Not in: 1', 'Daniel No punch today'],
  ]) {
    await device.pressButton(groupLabel);
    await expect(page.getByRole('button', { name: expectedRow })).toBeVisible();
    await device.pressButton('Back');
  }
});

test.describe('Needs attention', () => {
  test('becomes all clear when the missing clock-out is added', async ({
    device,
  }) => {
    await device.open(buildWorkplace('in 2027-01-08 09:00'));
    await device.openAdmin();

    await device.pressButton(/^1 missing clock-out/);
    await device.pressButton('Add clock-out');
    await device.pickDateTime('Time', '18:00');
    await saveCorrection(device, 'Forgot');
    await getVisibleText(device, '8 h').waitFor();
    await device.pressButton('Back');

    await expect(getVisibleText(device, 'All clear')).toBeVisible();
  });

  test('opens the filtered log for several days', async ({ device, page }) => {
    await device.open(
      buildWorkplace(
        'in 2027-01-05 09:00',
        'in 2027-01-08 09:00',
        'in 2027-01-12 09:00',
      ),
    );
    await device.openAdmin();

    await device.pressButton(/^2 missing clock-outs/);

    await expect(page.getByRole('button', { name: /09:00$/ })).toHaveCount(2);
  });

  test('is all clear although one person has no face', async ({
    device,
    page,
  }) => {
    await device.open({
      employees: [
        { face: 'Amara', name: 'Amara' },
        { name: 'Noah', pin: '1234' },
      ],
    });
    await device.openAdmin();

    await expect(
      page.getByRole('button', { name: '1 face not enrolled' }),
    ).toBeVisible();
    await expect(getVisibleText(device, 'All clear')).toBeVisible();
  });

  test('leads to each person who has no way to punch', async ({
    device,
    page,
  }) => {
    await device.open({ employees: [{ name: 'Amara' }, { name: 'Noah' }] });
    await device.openAdmin();

    await device.pressButton(/^2 people can’t punch yet/);
    await device.pressButton(/^Noah/);

    await expect(
      page.getByRole('button', { name: 'Issue QR card' }),
    ).toBeVisible();
  });

  test('leads from a lost face key to the face settings', async ({
    device,
    page,
  }) => {
    await device.open({ employees: [{ face: 'Amara', name: 'Amara' }] });
    await device.setState({ keyFault: 'missing' });
    await device.openAdmin();

    await device.pressButton(/^Face data can’t be read/);

    await expect(
      page.getByRole('heading', { exact: true, name: 'Face recognition' }),
    ).toBeVisible();
  });
});
