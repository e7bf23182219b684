import {
  buildWorkplace,
  enterBreak,
  enterReason,
  getVisibleText,
  openLatestWorkDay,
  openPunchLog,
  saveCorrection,
} from './flows/attendance';
import { expect, test } from './support/fixtures';

test('a punch added from the log opens its work day', async ({
  device,
  page,
}) => {
  await device.open(buildWorkplace());
  await openPunchLog(device);

  await device.pressButton('Add a punch');
  await device.pressButton('Employee: Choose');
  await page.getByRole('radio', { name: 'Hana Sato' }).click();
  await device.pickDateTime('Time', '08:30');
  await saveCorrection(device, 'Site visit');

  await expect(
    page.getByRole('button', {
      name: 'Clock In Manual · “Site visit” Edited 08:30',
    }),
  ).toBeVisible();
});

test('a clock-out after midnight moves back to its day with an evening time', async ({
  device,
}) => {
  await device.open(
    buildWorkplace('in 2027-01-10 09:00', 'out 2027-01-11 02:38'),
  );
  await openLatestWorkDay(device);

  await device.pressButton('Correct the clock-out');
  await device.pickDateTime('Time', '18:00');
  await saveCorrection(device, 'Punched late');

  await expect(getVisibleText(device, '8 h')).toBeVisible();
});

test.describe('a missing clock-out', () => {
  test.beforeEach(async ({ device }) => {
    await device.open(buildWorkplace('in 2027-01-08 22:00'));
    await openPunchLog(device);
    await device.pressButton('Hana Sato No clock-out Add');
  });

  test('needs a chosen time', async ({ device }) => {
    await saveCorrection(device, 'Forgot');

    await expect(getVisibleText(device, 'Choose the time.')).toBeVisible();
  });

  test('needs a reason', async ({ device }) => {
    await device.pickDateTime('Time', '06:00');
    await device.pressButton('Save');

    await expect(getVisibleText(device, 'Enter a reason.')).toBeVisible();
  });

  test('ends the next morning when its time is after midnight', async ({
    device,
    page,
  }) => {
    await device.pickDateTime('Time', '06:00');
    await device.pressButton('Forgot to clock out');
    await device.pressButton('Save');

    await expect(
      page.getByRole('button', {
        name: /night shift · “Forgot to clock out”.*06:00/,
      }),
    ).toBeVisible();
    await expect(getVisibleText(device, 'No clock-out')).toBeHidden();
  });

  test('keeps the form when the storage is full', async ({ device, page }) => {
    await device.pickDateTime('Time', '06:00');
    await device.setState({ isStorageFull: true });

    await saveCorrection(device, 'Forgot');

    await expect(getVisibleText(device, /storage is full/)).toBeVisible();
    await expect(page.getByRole('textbox', { name: 'Reason' })).toHaveValue(
      'Forgot',
    );
  });
});

test.describe('a complete day', () => {
  test.beforeEach(async ({ device }) => {
    await device.open(
      buildWorkplace('in 2027-01-11 09:00', 'out 2027-01-11 18:00'),
    );
    await openLatestWorkDay(device);
  });

  test('an edit changes the worked time', async ({ device }) => {
    await device.pressButton(/^Clock Out/);
    await device.pickDateTime('Time', '17:30');
    await saveCorrection(device, 'Left earlier');

    await expect(getVisibleText(device, '7 h 30 min')).toBeVisible();
  });

  test('an edited punch shows its original time', async ({ device }) => {
    await device.pressButton(/^Clock Out/);
    await device.pickDateTime('Time', '17:30');
    await saveCorrection(device, 'Left earlier');

    await device.pressButton(/Edited 17:30/);

    await expect(
      getVisibleText(device, /Out at 18:00 on Mon 11 Jan/),
    ).toBeVisible();
  });

  test('a future time is refused', async ({ device }) => {
    await device.pressButton(/^Clock Out/);
    await device.pickDateTime('Date', '2027-01-12');
    await saveCorrection(device, 'Mistake');

    // The form shows the refusal at once, and a banner repeats it after Save.
    await expect(
      getVisibleText(device, 'A punch can’t be in the future.'),
    ).toHaveCount(2);
    expect(await device.runSql('SELECT * FROM punchCorrections')).toEqual([]);
  });

  test('a voided punch stays listed and stops counting', async ({
    device,
    page,
  }) => {
    await device.pressButton(/^Clock Out/);
    await device.pressButton('Void');
    await enterReason(device, 'Wrong person');
    await device.pressButton('Void punch');

    await expect(
      page.getByRole('button', { name: /“Wrong person” Voided 18:00/ }),
    ).toBeVisible();
    await expect(getVisibleText(device, '0 min')).toBeVisible();
  });

  test('the break form previews the worked time', async ({ device }) => {
    await enterBreak(device, '15');

    await expect(
      getVisibleText(device, '09:00–18:00 · 8 h 45 min worked'),
    ).toBeVisible();
  });

  test('a break override changes the worked time', async ({ device }) => {
    await enterBreak(device, '0');
    await saveCorrection(device, 'Worked through lunch');

    await expect(getVisibleText(device, '9 h')).toBeVisible();
  });

  test('a break override can go back to the rule', async ({ device }) => {
    await enterBreak(device, '0');
    await saveCorrection(device, 'Worked through lunch');

    await device.pressButton(/^Break Set by hand/);
    await device.pressButton('Go back to the usual break');
    await enterReason(device, 'Wrong day');
    await device.pressButton('Use usual break');

    await expect(getVisibleText(device, '8 h')).toBeVisible();
  });
});

test.describe('Mark as checked', () => {
  test.beforeEach(async ({ device }) => {
    await device.open(buildWorkplace('in 2027-01-08 09:00'));
    await device.openAdmin();
    await device.pressButton(/^1 missing clock-out/);
    await device.pressButton('Mark as checked');
  });

  test('warns that the unpaired time stays unpaid', async ({ device }) => {
    await expect(
      getVisibleText(device, /counts as 0 min worked.*stays unpaid/),
    ).toBeVisible();
  });

  test('clears Needs attention', async ({ device }) => {
    await device.pressButton('Leave unpaid');
    await getVisibleText(device, 'Checked').waitFor();
    await device.pressButton('Back');

    await expect(getVisibleText(device, 'All clear')).toBeVisible();
  });

  test('can be undone', async ({ device, page }) => {
    await device.pressButton('Leave unpaid');

    await device.pressButton('Undo');

    await expect(
      page.getByRole('button', { name: 'Mark as checked' }),
    ).toBeVisible();
  });
});
