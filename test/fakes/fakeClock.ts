/** Tuesday 12 January 2027, 12:00 UTC. */
const DEFAULT_TIME = '2027-01-12T12:00Z';

export function createFakeClock() {
  let time = Date.parse(DEFAULT_TIME);
  let monotonicTime = 0;
  let timeZone = 'UTC';

  function advanceTime(durationMs: number) {
    time += durationMs;
    monotonicTime += durationMs;
  }

  return {
    /** Simulates elapsed time: both clocks move. */
    advanceTime,
    getMonotonicTime: () => monotonicTime,
    getTime: () => time,
    getTimeZone: () => timeZone,
    /** Moves both clocks to `isoDateTime`, which includes its UTC offset. */
    setTime: (isoDateTime: string) =>
      advanceTime(Date.parse(isoDateTime) - time),
    setTimeZone(newTimeZone: string) {
      timeZone = newTimeZone;
    },
    /** Simulates a change in the system settings: only the wall clock moves. */
    shiftWallClock(durationMs: number) {
      time += durationMs;
    },
  };
}
