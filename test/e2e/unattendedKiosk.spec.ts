import { MINUTE_MS } from '@/domain/time/units';
import { ADMIN_PIN } from '@dev/seed/credentials';

import {
  AMARA,
  getPunchResult,
  listStoredPunches,
  scanQrCard,
  submitPunch,
} from './flows/punch';
import { expect, test } from './support/fixtures';
import { readTransientText } from './support/time';

const WORKPLACE = { employees: [AMARA] };
const scene = { identity: AMARA.face };

test('acceptance check 12: a denied camera leaves an explanation and PIN punching', async ({
  device,
  page,
}) => {
  await device.open(WORKPLACE, { cameraAccess: 'denied' });

  await expect(page.getByText('Camera access is off')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Use QR' })).toBeHidden();

  await device.pressButton('Clock In');
  await device.pressButton(/^Amara Okafor/);
  const resultText = await readTransientText(getPunchResult(device), () =>
    device.enterPin(AMARA.pin),
  );

  expect(resultText).toContain('Clocked in');
  expect(await listStoredPunches(device)).toEqual([
    { method: 'pin', name: AMARA.name, type: 'in' },
  ]);
});

test('granting the camera in the system settings recovers without a restart', async ({
  device,
  page,
}) => {
  await device.open(WORKPLACE, { cameraAccess: 'denied', scene });

  await device.pressButton('Open settings');
  await device.setState({ cameraAccess: 'granted' });

  await expect(page.getByText('Hi Amara')).toBeVisible();
  expect((await device.getActivity()).openSettingsCount).toBe(1);
});

test('a failed camera restarts by itself', async ({ device, page }) => {
  await device.open(WORKPLACE, { hasCameraError: true, scene });
  await page.getByText('The camera stopped').waitFor();

  await device.setState({ hasCameraError: false });

  await expect(page.getByText('Hi Amara')).toBeVisible();
});

test('an unreadable key leaves QR cards working', async ({ device, page }) => {
  await device.open(WORKPLACE, { keyFault: 'unreadable', scene });
  await page.getByText('Face recognition is off').waitFor();

  await scanQrCard(device, AMARA.qrToken);
  const resultText = await submitPunch(device, 'Clock In');

  expect(resultText).toContain('Clocked in');
});

test('an unreadable key leads the administrator to its reset', async ({
  device,
  page,
}) => {
  await device.open(WORKPLACE, { keyFault: 'unreadable' });

  await device.pressButton('Fix in Settings');
  await device.enterPin(ADMIN_PIN);

  await expect(page.getByRole('button', { name: /reset.*key/i })).toBeVisible();
});

test('the date rolls over at midnight', async ({ device, page }) => {
  await device.open(WORKPLACE, { time: '2027-01-12 23:55' });
  await page.getByText('Tuesday 12 January').waitFor();

  await device.advanceTime(5 * MINUTE_MS);

  await expect(page.getByText('Wednesday 13 January')).toBeVisible();
});

test.describe('the camera', () => {
  test.beforeEach(async ({ device, page }) => {
    await device.open(WORKPLACE, { scene });
    await page.getByText('Hi Amara').waitFor();
  });

  test('stops in the background', async ({ device }) => {
    await device.setAppState('background');

    await expect
      .poll(() => device.getActivity())
      .toMatchObject({ activeCameraCount: 0 });
  });

  test('stops behind another screen', async ({ device }) => {
    await device.pressButton('Admin');

    await expect
      .poll(() => device.getActivity())
      .toMatchObject({ activeCameraCount: 0 });
  });
});
