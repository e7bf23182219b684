import {
  AMARA,
  BEN,
  enterWrongPins,
  getPunchResult,
  openPinPad,
  punchByFace,
  showEnrolledFace,
} from '../e2e/flows/punch';
import { test } from './support/fixtures';

const settings = { workplaceName: 'Harbour Dental' };
const AMARA_AT_WORK = { ...AMARA, punches: ['in 2027-01-12 08:53'] };
const LONG_NAME =
  'María de los Ángeles Fernández-Villaverde y Castellanos 森川 葵';
const WORKPLACE = {
  employees: [AMARA_AT_WORK, { ...BEN, name: LONG_NAME }, { name: 'Chen Wei' }],
  settings,
};

test('punch prompts', async ({ captureScreen, device, page }) => {
  await device.open(WORKPLACE);
  await page.getByText('Show your face').waitFor();
  await captureScreen('punch-idle');
  await device.setScene({ distance: 3, identity: AMARA.face });
  await page.getByText('Move closer').waitFor();
  await captureScreen('punch-too-far');
  await showEnrolledFace(device, AMARA.face);
  await captureScreen('punch-recognised');
  await device.setScene({ identity: 'stranger' });
  await page.getByText('Not recognised').waitFor();
  await captureScreen('punch-not-recognised');
  await device.setScene({ identity: AMARA.face, isPhoto: true });
  await page.getByText('Hi Amara').waitFor();
  await device.pressButton('Clock Out');
  await captureScreen('punch-photo-check');
});

test('punch results', async ({ captureScreen, device, page }) => {
  await device.open(WORKPLACE, { time: '2027-01-12 18:07' });
  await punchByFace(device, AMARA.face, 'Clock In');
  await captureScreen('punch-already-in');
  await device.pressButton('Cancel');
  await device.setState({ isStorageFull: true });
  await punchByFace(device, AMARA.face, 'Clock Out');
  await captureScreen('punch-not-saved');
  await device.setState({ isStorageFull: false });
  await device.pressButton('Try again');
  await page.getByText('Worked today').waitFor();
  await captureScreen('punch-clocked-out');
  await getPunchResult(device).waitFor({ state: 'hidden' });
  await punchByFace(device, AMARA.face, 'Clock In');
  await captureScreen('punch-duplicate');
  await device.setScene({ identity: BEN.face });
  await page.getByText('Hi María').waitFor();
  await punchByFace(device, BEN.face, 'Clock Out');
  await captureScreen('punch-no-clock-in');
});

test('punch camera problems', async ({ captureScreen, device, page }) => {
  await device.open(WORKPLACE, { cameraAccess: 'denied' });
  await page.getByText('Camera access is off').waitFor();
  await captureScreen('punch-camera-denied');
  await device.setState({ cameraAccess: 'unavailable' });
  await page.getByText('No camera found').waitFor();
  await captureScreen('punch-no-camera');
  await device.setState({ cameraAccess: 'granted', hasCameraError: true });
  await page.getByText('The camera stopped').waitFor();
  await captureScreen('punch-camera-failed');
});

test('punch with an unreadable key', async ({
  captureScreen,
  device,
  page,
}) => {
  await device.open(WORKPLACE, { keyFault: 'unreadable' });
  await page.getByText('Face recognition is off').waitFor();
  await captureScreen('punch-key-unreadable');
});

test('punch while faces load', async ({ captureScreen, device, page }) => {
  await device.open(WORKPLACE);
  await device.stallSql(/FROM faceTemplates/);
  await device.reload();
  await captureScreen('punch-loading');
  await device.failSql(/FROM faceTemplates/);
  await device.reload();
  await page.getByText('Face recognition failed').waitFor();
  await captureScreen('punch-recognition-failed');
});

test('punch without employees', async ({ captureScreen, device }) => {
  await device.open({ settings });
  await captureScreen('punch-no-employees');
});

test('punch without faces', async ({ captureScreen, device, page }) => {
  await device.open({ employees: [{ name: AMARA.name }], settings });
  await page.getByText('No faces enrolled yet').waitFor();
  await captureScreen('punch-nobody-enrolled');
});

test('punch on a personal device', async ({ captureScreen, device }) => {
  await device.open({
    employees: [AMARA_AT_WORK],
    settings: { mode: 'personal' },
  });
  await showEnrolledFace(device, AMARA.face);
  await captureScreen('punch-personal');
});

test('punch by QR card', async ({ captureScreen, device, page }) => {
  await device.open(WORKPLACE);
  await device.pressButton('Use QR');
  await captureScreen('qr-scan');
  await device.showQrText('0'.repeat(32));
  await page.getByText('no longer valid').waitFor();
  await captureScreen('qr-scan-revoked');
  await device.showQrText(BEN.qrToken);
  await page.getByText('Card recognised').waitFor();
  await captureScreen('qr-scan-choice');
});

test('punch by PIN', async ({ captureScreen, device, page }) => {
  await device.open(WORKPLACE);
  await device.pressButton('Use PIN');
  await captureScreen('pin-names');
  await device.pressButton(/^Chen Wei/);
  await captureScreen('pin-not-set');
  await device.pressButton('Back');
  await device.pressButton(/^María/);
  await enterWrongPins(device, 2);
  await captureScreen('pin-wrong');
  await device.enterPin(BEN.pin);
  await page.getByText('Are you clocking in or out?').waitFor();
  await captureScreen('pin-choice');
});

test('punch with a locked PIN', async ({ captureScreen, device }) => {
  await device.open(WORKPLACE);
  await openPinPad(device, AMARA.name);
  await enterWrongPins(device, 5);
  await captureScreen('pin-locked');
});
