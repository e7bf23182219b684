import { ADMIN_PIN } from '@dev/seed/credentials';

import {
  enterNewPin,
  getHeading,
  NEW_ADMIN_PIN,
  openSettings,
  RECORDED_WORKPLACE,
  selectRadio,
  WRONG_ADMIN_PIN,
} from './flows/access';
import { expect, test } from './support/fixtures';
import { readTransientText } from './support/time';

test.beforeEach(async ({ device }) => {
  await device.open(RECORDED_WORKPLACE);
});

test('a new workplace name appears on the Punch screen', async ({
  device,
  page,
}) => {
  await openSettings(device, /^Workplace name/);
  await page.getByRole('textbox').fill('Harbour Dental');

  await device.pressButton('Save');
  await expect(getHeading(page, 'Settings')).toBeVisible();
  await device.reload();

  await expect(page.getByText('Harbour Dental')).toBeVisible();
});

test('the light theme applies at once', async ({ device, page }) => {
  await openSettings(device, /^Theme/);

  await selectRadio(page, /^Light/);

  await expect(getHeading(page, 'Theme')).toHaveCSS('color', 'rgb(20, 25, 56)');
});

test.describe('switching to Personal', () => {
  test.beforeEach(async ({ device, page }) => {
    await openSettings(device, /^Mode/);
    await selectRadio(page, /^Personal/);
  });

  test('needs an owner', async ({ page }) => {
    await expect(page.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('offers only active employees as the owner', async ({
    device,
    page,
  }) => {
    await device.pressButton('Choose the owner');

    await expect(page.getByRole('dialog').getByRole('radio')).toHaveText([
      /Amara Okafor/,
      /Daniel Kim/,
    ]);
  });

  test('gives the owner My records and keeps everyone’s punches', async ({
    device,
    page,
  }) => {
    const expectedPunches = await device.runSql('SELECT * FROM punches');
    await device.pressButton('Choose the owner');
    await selectRadio(page, /Daniel Kim/);

    await device.pressButton('Save');
    await expect(getHeading(page, 'Settings')).toBeVisible();
    await device.pressButton('Back');
    await device.pressButton('Lock');

    await expect(
      page.getByRole('button', { name: 'My records' }),
    ).toBeVisible();
    expect(await device.runSql('SELECT * FROM punches')).toEqual(
      expectedPunches,
    );
  });
});

test.describe('changing the admin PIN', () => {
  test.beforeEach(async ({ device }) => {
    await openSettings(device, /^Change admin PIN/);
  });

  test('needs the current PIN', async ({ device, page }) => {
    await device.enterPin(WRONG_ADMIN_PIN);

    await expect(page.getByText('Wrong PIN. 4 tries left.')).toBeVisible();
  });

  test('makes the gate accept the new PIN', async ({ device, page }) => {
    await device.enterPin(ADMIN_PIN);
    await readTransientText(page.getByText('Admin PIN changed'), () =>
      enterNewPin(device, NEW_ADMIN_PIN),
    );

    await device.reload();
    await device.openAdmin(NEW_ADMIN_PIN);

    await expect(getHeading(page, 'Admin')).toBeVisible();
  });
});

test.describe('face recognition', () => {
  test('stores the threshold and the photo check', async ({ device, page }) => {
    await openSettings(device, /^Face recognition/);
    await device.pressButton('Raise the threshold');
    await selectRadio(page, /^Strict/);

    await device.pressButton('Save');

    await expect(
      page.getByText('Match 0.65 · Photo check Strict'),
    ).toBeVisible();
  });

  test('offers no reset while the key works', async ({ device, page }) => {
    await openSettings(device, /^Face recognition/);

    await expect(page.getByText('Face key is ready')).toBeVisible();
    await expect(page.getByText('Reset face key')).toBeHidden();
  });

  test('resets an unreadable key and continues with enrolment', async ({
    device,
    page,
  }) => {
    await device.setState({ keyFault: 'unreadable' });
    await openSettings(device, /^Face recognition/);

    await device.pressButton('Reset face key');
    await device.pressButton('Erase faces');

    await expect(
      page.getByRole('heading', { name: /^Enrol/ }).first(),
    ).toBeVisible();
    expect(await device.runSql('SELECT id FROM faceTemplates')).toEqual([]);
  });
});
