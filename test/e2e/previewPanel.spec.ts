import { openFaceEnrolment, submitPunch } from './flows/punch';
import { expect, test } from './support/fixtures';
import { operatePanel } from './support/panel';
import { pressForTransientText } from './support/time';

test.use({ previewOptions: { isPanelHidden: false } });

test('the panel shows a chosen employee to the camera', async ({
  device,
  page,
}) => {
  await device.open('demo');

  await operatePanel(page, (panel) =>
    panel.getByLabel('In view').selectOption('Hana Sato'),
  );

  await expect(page.getByText(/^Hi Hana/)).toBeVisible();
});

test('the panel holds up a card that punches', async ({ device, page }) => {
  await device.open('demo');
  await operatePanel(page, (panel) =>
    panel.getByLabel('Held-up card').selectOption('Amara Okafor'),
  );

  await device.pressButton('Use QR');
  const resultText = await submitPunch(device, 'Clock In');

  expect(resultText).toContain('Amara Okafor');
});

test('the panel denies the camera without a reload', async ({
  device,
  page,
}) => {
  await device.open('personal');

  await operatePanel(page, (panel) =>
    panel.getByLabel('Permission').selectOption('Camera denied'),
  );

  await expect(page.getByText('Camera access is off')).toBeVisible();
});

test('a time that the panel advanced survives a reload', async ({
  device,
  page,
}) => {
  await device.open({});
  await operatePanel(page, () => device.pressButton('+1 day'));

  await device.reload();

  await expect(page.getByText('Wednesday 13 January')).toBeVisible();
});

test('the figure becomes whoever is being enrolled', async ({
  device,
  page,
}) => {
  await device.open('demo', {
    isFollowingEnrolment: true,
    scene: { identity: 'Amara Okafor' },
  });
  await openFaceEnrolment(device, 'Tomás Silva');

  const bannerText = await pressForTransientText(
    page.getByText('Face enrolled for'),
    'Agree and continue',
  );

  expect(bannerText).toBe('Face enrolled for Tomás Silva');
});

test.describe('on a wide window', () => {
  test.use({ viewport: { height: 900, width: 1440 } });

  test('a reset restores the seed', async ({ device, page }) => {
    await device.open('personal');
    await device.runSql("UPDATE settings SET workplaceName = 'Renamed'");
    await device.reload();
    await page.getByText('Renamed').waitFor();

    await device.pressButton('Reset this device');

    await expect(page.getByText('Harbour Dental')).toBeVisible();
  });

  test('a sheet fits the phone frame', async ({ device, page }) => {
    await device.open({});
    await device.openAdmin();
    await device.pressButton('Punch log');

    await device.pressButton(/dates/i);

    expect(await page.getByRole('dialog').boundingBox()).toMatchObject({
      width: 374,
    });
  });
});
