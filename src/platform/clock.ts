export interface Clock {
  /**
   * Milliseconds from an arbitrary origin. It includes device sleep, ignores
   * changes to the wall clock, and is comparable only within one app launch.
   */
  getMonotonicTime(): number;
  /** The wall clock, in epoch milliseconds. */
  getTime(): number;
  /** The IANA name of the device's current time zone. */
  getTimeZone(): string;
}
