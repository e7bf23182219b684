import {
  AMARA,
  BEN,
  getPunchResult,
  listStoredPunches,
  punchByFace,
  showEnrolledFace,
  submitPunch,
} from './flows/punch';
import { expect, test } from './support/fixtures';
import { readTransientText } from './support/time';

const NOT_RECOGNISED = 'Not recognised – try QR or PIN';

test('acceptance check 2: an enrolled employee clocks in by face', async ({
  device,
}) => {
  await device.open({ employees: [AMARA, BEN] });

  const resultText = await punchByFace(device, AMARA.face, 'Clock In');

  expect(resultText).toMatch(/Amara Okafor.*Clocked in/);
  expect(await listStoredPunches(device)).toEqual([
    { method: 'face', name: AMARA.name, type: 'in' },
  ]);
});

test('acceptance check 3: a face that is not enrolled is not recognised', async ({
  device,
  page,
}) => {
  await device.open({ employees: [{ name: AMARA.name }, BEN] });

  await device.setScene({ identity: AMARA.face });

  await expect(page.getByText(NOT_RECOGNISED)).toBeVisible();
  expect(await listStoredPunches(device)).toEqual([]);
});

test('a held-up photo is refused', async ({ device, page }) => {
  await device.open({ employees: [AMARA] });
  await device.setScene({ identity: AMARA.face, isPhoto: true });
  await page.getByText('Hi Amara').waitFor();

  await device.pressButton('Clock In');

  await expect(page.getByText('Blink or turn your head')).toBeVisible();
  await expect(
    page.getByText('Photo check failed – try QR or PIN'),
  ).toBeVisible();
  expect(await listStoredPunches(device)).toEqual([]);
});

test('the strict photo check accepts the requested turn', async ({
  device,
}) => {
  await device.open({
    employees: [AMARA],
    settings: { livenessLevel: 'strict' },
  });

  await punchByFace(device, AMARA.face, 'Clock In');

  expect(await listStoredPunches(device)).toHaveLength(1);
});

test('an unrecognised tap carries its type to the QR card', async ({
  device,
  page,
}) => {
  await device.open({ employees: [AMARA] });
  await device.setScene({ identity: 'stranger' });
  await page.getByText(NOT_RECOGNISED).waitFor();
  await device.pressButton('Clock In');

  await device.pressButton('Use QR');
  const resultText = await readTransientText(getPunchResult(device), () =>
    device.showQrText(AMARA.qrToken),
  );

  expect(resultText).toContain('Clocked in');
  expect(await listStoredPunches(device)).toEqual([
    { method: 'qr', name: AMARA.name, type: 'in' },
  ]);
});

test('a second clock-in is stored after the question', async ({
  device,
  page,
}) => {
  await device.open({
    employees: [{ ...AMARA, punches: ['in 2027-01-12 09:02'] }],
  });
  await punchByFace(device, AMARA.face, 'Clock In');
  await page
    .getByText('Already clocked in at 09:02 – record anyway?')
    .waitFor();

  const resultText = await submitPunch(device, 'Record anyway');

  expect(resultText).toContain('Clocked in');
  expect(await listStoredPunches(device)).toHaveLength(2);
});

test('a mistaken clock-out is changed to a clock-in', async ({ device }) => {
  await device.open({ employees: [AMARA] });
  await punchByFace(device, AMARA.face, 'Clock Out');
  await punchByFace(device, AMARA.face, 'Clock In');

  const resultText = await submitPunch(device, 'Change to Clock In');

  expect(resultText).toContain('Clocked in');
  expect(await listStoredPunches(device)).toMatchObject([{ type: 'in' }]);
});

test('a double tap stores one punch', async ({ device, page }) => {
  await device.open({ employees: [AMARA] });
  await showEnrolledFace(device, AMARA.face);

  const resultText = await readTransientText(getPunchResult(device), () =>
    page.getByRole('button', { name: 'Clock In' }).dblclick(),
  );

  expect(resultText).toContain('Clocked in');
  expect(await listStoredPunches(device)).toHaveLength(1);
});

test('a punch on full storage is not acknowledged', async ({ device }) => {
  await device.open({ employees: [AMARA] });
  await device.setState({ isStorageFull: true });

  const resultText = await punchByFace(device, AMARA.face, 'Clock In');

  expect(resultText).toMatch(/Punch not saved.*storage is full/);
  expect((await device.getActivity()).feedback).toEqual(['failure']);
  expect(await listStoredPunches(device)).toEqual([]);
});

test('a punch survives a restart', async ({ device, page }) => {
  await device.open({ employees: [AMARA] });
  await punchByFace(device, AMARA.face, 'Clock In');

  await device.reload();

  await expect(page.getByText('Hi Amara, tap Clock Out')).toBeVisible();
});

test('the owner of a personal device sees their state change after a punch', async ({
  device,
  page,
}) => {
  await device.open({
    employees: [{ ...AMARA, punches: ['in 2027-01-12 09:00'] }],
    settings: { mode: 'personal' },
  });
  await page.getByText('In since 09:00').waitFor();

  await punchByFace(device, AMARA.face, 'Clock Out');

  await expect(page.getByText(/^Out since 12:0/)).toBeVisible();
});
