import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';

import { App } from '@/App';
import { updateSettings } from '@/data/settingsRepository';
import { createKiosk } from '@test/builders/device';
import { buildBlink, repeatScene } from '@test/face/scenes';
import { createScriptedCamera } from '@test/punch/scriptedCamera';
import { seedEnrolledEmployee } from '@test/punch/seedFace';
import { mockBackButton } from '@test/ui/mockBackButton';

const AMARA = { identity: 'Amara' };
const READY_PROMPT = 'Show your face in the oval';

let kiosk;

async function renderReadyApp(onRender = jest.fn()) {
  render(
    <Profiler id="app" onRender={onRender}>
      <App services={kiosk} />
    </Profiler>,
  );
  await screen.findByText(READY_PROMPT);
}

async function showAmara() {
  await act(() =>
    kiosk.playClip([...repeatScene(AMARA), ...buildBlink(AMARA)]),
  );
  await screen.findByText('Hi Amara, tap Clock In');
}

beforeEach(async () => {
  const services = await createKiosk();
  kiosk = { ...services, ...createScriptedCamera(services.clock) };
  await seedEnrolledEmployee(kiosk, 'Amara', { id: 'amara' });
});

afterEach(() => {
  jest.restoreAllMocks();
});

it('does not render for frames that change nothing', async () => {
  const onRender = jest.fn();
  await renderReadyApp(onRender);
  await showAmara();
  onRender.mockClear();

  await act(() => kiosk.playClip(repeatScene(AMARA, 30)));

  expect(onRender).not.toHaveBeenCalled();
});

it('requests more frames once a face appears', async () => {
  await renderReadyApp();
  const idleIntervalMs = kiosk.getCameraProps().frameIntervalMs;

  await act(() => kiosk.playClip([AMARA]));

  expect(kiosk.getCameraProps().frameIntervalMs).toBeLessThan(idleIntervalMs);
});

it('does not decrypt the gallery again after a punch', async () => {
  await renderReadyApp();
  const readKey = jest.spyOn(kiosk.keyStore, 'readKey');
  await showAmara();

  fireEvent.press(screen.getByRole('button', { name: 'Clock In' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Next person' }));
  await screen.findByText(READY_PROMPT);

  expect(readKey).not.toHaveBeenCalled();
});

it('follows the 12-hour setting of the device', async () => {
  kiosk.uses24HourClock = () => false;
  kiosk.clock.setTime('2027-01-12T18:07Z');

  await renderReadyApp();

  expect(screen.getByText('6:07')).toBeVisible();
  expect(screen.getByText('PM')).toBeVisible();
});

it('recovers from a model failure on a retry', async () => {
  jest
    .spyOn(kiosk, 'loadModel')
    .mockRejectedValueOnce(new Error('out of memory'));
  render(<App services={kiosk} />);
  await screen.findByText('Face recognition failed');

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByText(READY_PROMPT)).toBeVisible();
});

describe.each([
  { expected: true, mode: 'kiosk', ownerEmployeeId: null },
  { expected: false, mode: 'personal', ownerEmployeeId: 'amara' },
] as const)('in $mode mode', ({ expected, mode, ownerEmployeeId }) => {
  beforeEach(() => updateSettings(kiosk.database, { mode, ownerEmployeeId }));

  it('keeps the display awake only on a kiosk', async () => {
    let isKeptAwake = false;
    kiosk.setKeepAwake = (isEnabled: boolean) => (isKeptAwake = isEnabled);

    await renderReadyApp();

    expect(isKeptAwake).toBe(expected);
  });

  it('consumes the Android back button only on a kiosk', async () => {
    const pressBackButton = mockBackButton();

    await renderReadyApp();

    expect(await pressBackButton()).toBe(expected);
  });
});
