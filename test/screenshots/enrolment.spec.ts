import { goToEmployeeList } from '../e2e/flows/employees';
import { AMARA, BEN, openFaceEnrolment } from '../e2e/flows/punch';
import { test } from './support/fixtures';

const WORKPLACE = { employees: [{ name: AMARA.name }, BEN] };

test('enrolment', async ({ captureScreen, device, page }) => {
  await device.open(WORKPLACE, { cameraAccess: 'denied' });
  await openFaceEnrolment(device, AMARA.name);
  await page.getByText('Agree and continue').waitFor();
  await captureScreen('enrolment-notice');
  await device.pressButton('Agree and continue');
  await captureScreen('enrolment-camera-denied');
  await device.setState({ cameraAccess: 'granted' });
  await device.setScene({ identity: BEN.face, pitchDeg: 0 });
  await page.getByText('3 of 5 captured').waitFor();
  await captureScreen('enrolment-capture');
  await device.setScene({ identity: 'stranger' });
  await page.getByText('Start again').waitFor();
  await captureScreen('enrolment-different-person');
  await device.setScene({ identity: BEN.face });
  await page.getByText('Face not saved').waitFor();
  await captureScreen('enrolment-refused');
});

test('enrolment with an unreadable key', async ({
  captureScreen,
  device,
  page,
}) => {
  await device.open(WORKPLACE, { keyFault: 'unreadable' });
  await openFaceEnrolment(device, AMARA.name);
  await page.getByRole('button', { name: 'Fix in Settings' }).waitFor();
  await captureScreen('enrolment-key-unreadable');
});

test('team enrolment', async ({ captureScreen, device }) => {
  await device.open(WORKPLACE);
  await goToEmployeeList(device);
  await device.pressButton('Enrol next');
  await captureScreen('team-enrolment');
  await device.pressButton('Skip');
  await captureScreen('team-enrolment-finished');
});
