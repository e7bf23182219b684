import type { Clock } from '@/platform/clock';

import { getTimeZone } from 'react-native-localize';

import { monotonicClock } from './specs/NativeMonotonicClock';

export const clock: Clock = {
  // `performance.now()` pauses while the device sleeps.
  getMonotonicTime: () => monotonicClock.getTimeSinceBootMs(),
  getTime: () => Date.now(),
  // Queries the operating system on each call, whereas Hermes caches the zone until a restart.
  getTimeZone,
};
