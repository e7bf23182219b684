import type { Clock } from '@/platform/clock';

import { getTimeZone as getSystemTimeZone } from 'react-native-localize';

import { monotonicClock } from './specs/NativeMonotonicClock';

let registeredTimeZone: string | undefined;

/** Queries the operating system on each call, because `Date` keeps its zone until a restart. */
function getTimeZone(): string {
  const timeZone = getSystemTimeZone();
  if (timeZone !== registeredTimeZone) {
    // On iOS, Hermes rejects some zone names (such as Asia/Kolkata) until a
    // formatter without a `timeZone` option has resolved them as the default.
    new Intl.DateTimeFormat('en-US').resolvedOptions();
    registeredTimeZone = timeZone;
  }
  return timeZone;
}

export const clock: Clock = {
  // `performance.now()` pauses while the device sleeps.
  getMonotonicTime: () => monotonicClock.getTimeSinceBootMs(),
  getTime: () => Date.now(),
  getTimeZone,
};
