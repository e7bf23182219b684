import type { QrCameraProps } from '@/platform/camera';

import { act, renderAsync, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { setAppState } from '@test/native/appState';
import { deviceFactory } from '@test/native/cameraFactory';
import {
  findRunningSession,
  getRunningOutput,
  MockCameraSession,
} from '@test/native/cameraSession';

import { QrCamera } from '../QrCamera';

const onCodeScanned = jest.fn();
const onError = jest.fn();

function createCamera(props: Partial<QrCameraProps> = {}) {
  return (
    <QrCamera
      isActive
      onCodeScanned={onCodeScanned}
      onError={onError}
      position="front"
      {...props}
    />
  );
}

/** An interruption leaves the session stopped only on iOS. */
async function interruptSession() {
  const session = findRunningSession();
  if (Platform.OS === 'ios') {
    await session?.stop();
  }
  await act(async () => session?.emit('interruptionEnded'));
}

it('reports the text of a code', async () => {
  await renderAsync(createCamera());

  getRunningOutput().scanCode?.('token');

  expect(onCodeScanned.mock.calls).toEqual([['token']]);
});

it('ignores a code without text', async () => {
  await renderAsync(createCamera());

  getRunningOutput().scanCode?.(undefined);

  expect(onCodeScanned).not.toHaveBeenCalled();
});

it('ignores a code that arrives after deactivation', async () => {
  await renderAsync(createCamera());
  const output = getRunningOutput();
  await screen.rerenderAsync(createCamera({ isActive: false }));

  output.scanCode?.('token');

  expect(onCodeScanned).not.toHaveBeenCalled();
});

it('switches to the back camera', async () => {
  await renderAsync(createCamera({ position: 'front' }));

  await screen.rerenderAsync(createCamera({ position: 'back' }));

  expect(findRunningSession()?.connection?.input).toBe('back');
});

it('uses another camera when there is none at the position', async () => {
  deviceFactory.cameraDevices = [{ position: 'external' }];

  await renderAsync(createCamera({ position: 'back' }));

  expect(findRunningSession()?.connection?.input).toEqual({
    position: 'external',
  });
});

it('resumes after another screen has used the camera', async () => {
  await renderAsync(createCamera());
  await screen.rerenderAsync(createCamera({ isActive: false }));
  await new MockCameraSession().configure([]);

  await screen.rerenderAsync(createCamera({ isActive: true }));

  expect(findRunningSession()).toBeDefined();
});

it('stops in the background', async () => {
  await renderAsync(createCamera());

  await act(async () => setAppState('background'));

  expect(findRunningSession()).toBeUndefined();
});

it('resumes in the foreground', async () => {
  await renderAsync(createCamera());
  await act(async () => setAppState('background'));

  await act(async () => setAppState('active'));

  expect(findRunningSession()).toBeDefined();
});

it('runs after an interruption', async () => {
  await renderAsync(createCamera());

  await interruptSession();

  expect(findRunningSession()).toBeDefined();
});

it('reports a session error', async () => {
  const error = new Error('Camera is disabled');
  await renderAsync(createCamera());

  findRunningSession()?.emit('error', error);

  expect(onError).toHaveBeenCalledWith(error);
});
