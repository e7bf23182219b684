import { goToEmployeeList } from './flows/employees';
import {
  AMARA,
  BEN,
  listStoredPunches,
  openFaceEnrolment,
  punchByFace,
} from './flows/punch';
import { expect, test } from './support/fixtures';
import { pressForTransientText } from './support/time';

/** Five poses, with a simulated head that turns a few degrees per frame. */
const CAPTURE_TIMEOUT = { timeout: 40_000 };

test('an employee enrols and then clocks in by face', async ({
  device,
  page,
}) => {
  await device.open({ employees: [{ name: AMARA.name }, BEN] });
  await openFaceEnrolment(device, AMARA.name);
  await device.setScene({ identity: AMARA.face });

  await pressForTransientText(
    page.getByText('Face enrolled for Amara Okafor'),
    'Agree and continue',
  );
  await device.pressButton('Back');
  await device.pressButton('Back');
  await device.pressButton('Lock');
  await punchByFace(device, AMARA.face, 'Clock In');

  expect(await listStoredPunches(device)).toEqual([
    { method: 'face', name: AMARA.name, type: 'in' },
  ]);
});

test('the face of another employee is refused by name', async ({
  device,
  page,
}) => {
  await device.open({ employees: [{ name: AMARA.name }, BEN] });
  await openFaceEnrolment(device, AMARA.name);
  await device.setScene({ identity: BEN.face });

  await device.pressButton('Agree and continue');

  await expect(page.getByText('already enrolled for Ben Carter')).toBeVisible(
    CAPTURE_TIMEOUT,
  );
});

test('Enrol next steps through everyone without a face', async ({
  device,
  page,
}) => {
  await device.open({
    employees: [{ name: AMARA.name }, BEN, { name: 'Chen Wei' }],
  });
  await goToEmployeeList(device);
  await device.pressButton('Enrol next');
  await device.setScene({ identity: 'chen' });

  await device.pressButton('Skip');
  await device.pressButton('Enrol next');
  await device.pressButton('Agree and continue');

  await expect(page.getByText('You skipped 1 person')).toBeVisible(
    CAPTURE_TIMEOUT,
  );
  await expect(page.getByLabel('Enrolled: 2 of 3')).toBeVisible();
});
