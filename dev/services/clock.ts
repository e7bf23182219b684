import type { Clock } from '@/platform/clock';

import { deviceState, updateDeviceState } from '../device/deviceState';

const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();

export const clock: Clock = {
  getMonotonicTime: () =>
    performance.now() + deviceState.getValue().elapsedOffsetMs,
  getTime() {
    const { elapsedOffsetMs, wallOffsetMs } = deviceState.getValue();
    return Date.now() + elapsedOffsetMs + wallOffsetMs;
  },
  getTimeZone: () => timeZone,
};

/** Simulates elapsed time: both clocks move. */
export function advanceTime(durationMs: number): void {
  if (durationMs < 0) {
    throw new RangeError(`durationMs is ${durationMs}, expected at least 0`);
  }
  updateDeviceState({
    elapsedOffsetMs: deviceState.getValue().elapsedOffsetMs + durationMs,
  });
}

/** Simulates a change in the system settings: only the wall clock moves. */
export function shiftWallClock(durationMs: number): void {
  updateDeviceState({
    wallOffsetMs: deviceState.getValue().wallOffsetMs + durationMs,
  });
}
