import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { Linking, NativeModules } from 'react-native';
import { getTimeZone } from 'react-native-localize';

import { nativeServices } from '../services';

it('reads the monotonic time from the native module', () => {
  NativeModules.MonotonicClock.getTimeSinceBootMs.mockReturnValueOnce(1234);

  expect(nativeServices.clock.getMonotonicTime()).toBe(1234);
});

it('follows a change of the time zone', () => {
  nativeServices.clock.getTimeZone();
  jest.mocked(getTimeZone).mockReturnValueOnce('Asia/Tokyo');

  expect(nativeServices.clock.getTimeZone()).toBe('Asia/Tokyo');
});

it('keeps the screen awake', () => {
  nativeServices.setKeepAwake(true);

  expect(activateKeepAwake).toHaveBeenCalledTimes(1);
});

it('lets the screen sleep', () => {
  nativeServices.setKeepAwake(false);

  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});

it('opens the system settings', async () => {
  await nativeServices.camera.openSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
