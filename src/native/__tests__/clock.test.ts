import { NativeModules } from 'react-native';
import { getTimeZone } from 'react-native-localize';

import { clock } from '../clock';

it('reads the monotonic time from the native module', () => {
  NativeModules.MonotonicClock.getTimeSinceBootMs.mockReturnValueOnce(1234);

  expect(clock.getMonotonicTime()).toBe(1234);
});

it('follows a change of the time zone', () => {
  clock.getTimeZone();
  jest.mocked(getTimeZone).mockReturnValueOnce('Asia/Tokyo');

  expect(clock.getTimeZone()).toBe('Asia/Tokyo');
});

it('registers a new time zone with Intl once', () => {
  const resolveOptions = jest.spyOn(
    Intl.DateTimeFormat.prototype,
    'resolvedOptions',
  );
  jest
    .mocked(getTimeZone)
    .mockReturnValueOnce('Asia/Kolkata')
    .mockReturnValueOnce('Asia/Kolkata');

  clock.getTimeZone();
  clock.getTimeZone();

  expect(resolveOptions).toHaveBeenCalledTimes(1);
});
