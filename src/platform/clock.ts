export interface Clock {
  /**
   * Milliseconds from an arbitrary origin. It includes device sleep, ignores
   * changes to the wall clock, and is comparable only within one app launch.
   */
  getMonotonicTime(): number;
  /** The wall clock, in epoch milliseconds. */
  getTime(): number;
  /** The device's current time zone: an IANA name, or a fixed offset such as `GMT+05:30`. */
  getTimeZone(): string;
}
