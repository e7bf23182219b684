import {
  openSettings,
  RECORDED_WORKPLACE,
  selectRadio,
} from '../e2e/flows/access';
import { expect, test } from './support/fixtures';

const SIMPLE_SCREENS = [
  { name: 'settings-workplace', rowName: /^Workplace name/ },
  { name: 'settings-theme', rowName: /^Theme/ },
  { name: 'settings-change-pin', rowName: /^Change admin PIN/ },
  { name: 'settings-renew-code', rowName: /^New recovery code/ },
];

test('settings', async ({ captureScreen, device, page }) => {
  await device.open('demo');
  await openSettings(device);
  await expect(page.getByText('Rule history')).toBeVisible();
  await captureScreen('settings');
  for (const { name, rowName } of SIMPLE_SCREENS) {
    await device.pressButton(rowName);
    await captureScreen(name);
    await device.pressButton('Back');
  }
});

test('settings loading and error', async ({ captureScreen, device, page }) => {
  await device.open({});
  await device.openAdmin();
  await device.stallSql(/FROM payRules/);
  await device.pressButton('Settings');
  await captureScreen('settings-loading');
  await device.failSql(/FROM payRules/);
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen('settings-error');
});

test('about', async ({ captureScreen, device }) => {
  await device.open({});
  await openSettings(device, /^About/);
  await captureScreen('settings-about');
  await device.pressButton(/^dlib/);
  await captureScreen('settings-licence');
});

test('mode', async ({ captureScreen, device, page }) => {
  await device.open('demo');
  await openSettings(device, /^Mode/);
  await selectRadio(page, /^Personal/);
  await device.pressButton('Choose the owner');
  await captureScreen('settings-mode-owner-list');
  await selectRadio(page, /Amara Okafor/);
  await captureScreen('settings-mode');
});

test('mode without employees', async ({ captureScreen, device, page }) => {
  await device.open({});
  await openSettings(device, /^Mode/);
  await selectRadio(page, /^Personal/);
  await expect(page.getByText('Add an employee')).toBeVisible();
  await captureScreen('settings-mode-empty');
});

test('face recognition', async ({ captureScreen, device, page }) => {
  await device.open(RECORDED_WORKPLACE);
  await device.setState({ keyFault: 'unreadable' });
  await openSettings(device, /^Face recognition/);
  await device.pressButton('Reset face key');
  await captureScreen('settings-face-key-reset');
  await device.pressButton('Cancel');
  await captureScreen('settings-face-key-unreadable');

  await device.setState({ keyFault: null });
  await device.pressButton('Check again');
  await expect(page.getByText('Face key is ready')).toBeVisible();
  await captureScreen('settings-face');
});
