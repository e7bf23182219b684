import { setAppState } from '@test/native/appState';
import { cameraFactory, deviceFactory } from '@test/native/cameraFactory';

import { createAccessRequester, subscribeToAccess } from '../access';

let requestAccess: ReturnType<typeof createAccessRequester>;

beforeEach(() => {
  requestAccess = createAccessRequester();
  cameraFactory.cameraPermissionStatus = 'not-determined';
  cameraFactory.requestCameraPermission.mockImplementation(async () => {
    await new Promise((resolve) => setImmediate(resolve));
    cameraFactory.cameraPermissionStatus = 'authorized';
    return true;
  });
});

it('resolves granted when the user accepts the prompt', async () => {
  expect(await requestAccess()).toBe('granted');
});

it('makes concurrent calls wait for the same prompt', async () => {
  expect(await Promise.all([requestAccess(), requestAccess()])).toEqual([
    'granted',
    'granted',
  ]);
});

it('does not prompt again after a refusal that leaves the status undetermined', async () => {
  cameraFactory.requestCameraPermission.mockResolvedValueOnce(false);
  await requestAccess();

  expect(await requestAccess()).toBe('denied');
});

it('resolves granted after the user allows the camera in the system settings', async () => {
  cameraFactory.requestCameraPermission.mockResolvedValue(false);
  await requestAccess();
  cameraFactory.cameraPermissionStatus = 'authorized';

  expect(await requestAccess()).toBe('granted');
});

it('retries a prompt that could not be shown', async () => {
  cameraFactory.requestCameraPermission.mockRejectedValueOnce(
    new Error('No Activity!'),
  );
  await requestAccess();

  expect(await requestAccess()).toBe('granted');
});

it.each(['denied', 'restricted'] as const)(
  'resolves denied for the status %s',
  async (status) => {
    cameraFactory.cameraPermissionStatus = status;

    expect(await requestAccess()).toBe('denied');
  },
);

it('resolves unavailable when the device has no camera', async () => {
  deviceFactory.cameraDevices = [];

  expect(await requestAccess()).toBe('unavailable');
});

it('resolves unavailable when the camera service fails to initialise', async () => {
  cameraFactory.createDeviceFactory.mockRejectedValueOnce(
    new Error('InitializationException'),
  );

  expect(await requestAccess()).toBe('unavailable');
});

it('notifies a subscriber when the app returns to the foreground', () => {
  const listener = jest.fn();
  subscribeToAccess(listener);

  setAppState('background');
  setAppState('active');

  expect(listener).toHaveBeenCalledTimes(1);
});

it('does not notify after unsubscribing', () => {
  const listener = jest.fn();
  const unsubscribe = subscribeToAccess(listener);

  unsubscribe();
  setAppState('active');

  expect(listener).not.toHaveBeenCalled();
});
