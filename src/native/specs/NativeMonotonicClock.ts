import type { TurboModule } from 'react-native';

import { TurboModuleRegistry } from 'react-native';

/** Codegen requires the interface name `Spec` and the file name prefix `Native`. */
interface Spec extends TurboModule {
  /** Milliseconds since the device booted, including sleep. */
  getTimeSinceBootMs(): number;
}

export const monotonicClock =
  TurboModuleRegistry.getEnforcing<Spec>('MonotonicClock');
