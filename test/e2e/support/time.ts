import type { Page } from '@playwright/test';

import { resolveLocalTime } from '@/domain/time/localTime';

/** Its UTC offset is 0 in January. */
export const TIME_ZONE = 'Europe/London';

/** A Tuesday. */
export const DEFAULT_DATE_TIME = '2027-01-12 12:00';

/** Returns the instant of `dateTime`, which is `yyyy-MM-dd HH:mm` with optional seconds. */
export function parseDateTime(dateTime: string): number {
  const [date, clockTime] = dateTime.split(' ');
  const { rawTime } = resolveLocalTime(date, clockTime, TIME_ZONE);
  if (Number.isNaN(rawTime)) {
    throw new RangeError(`dateTime is ${dateTime}, expected yyyy-MM-dd HH:mm`);
  }
  return rawTime;
}

/** Stops the page's clocks and timers. `page.clock.runFor` then advances them. */
export async function pauseClock(page: Page) {
  const time = await page.evaluate(() => Date.now());
  // `pauseAt` rejects a past time, so the time is fixed first.
  await page.clock.setFixedTime(time);
  await page.clock.pauseAt(time);
  await page.clock.setSystemTime(time);
}
