import type { Locator, Page } from '@playwright/test';

import { expect } from '@playwright/test';

import { resolveLocalTime } from '@dev/seed/resolveLocalTime';

/** Its UTC offset is 0 in January. */
export const TIME_ZONE = 'Europe/London';

/** A Tuesday. */
export const DEFAULT_DATE_TIME = '2027-01-12 12:00';

/** The frame interval of the camera while it tracks a face. */
const CLOCK_STEP_MS = 60;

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

/**
 * Runs `action` with the clock paused, advances the clock in steps until `locator` is visible,
 * and resolves its text. A slow machine therefore cannot miss a message that has a timeout.
 */
export async function readTransientText(
  locator: Locator,
  action: () => Promise<unknown>,
) {
  const page = locator.page();
  await pauseClock(page);
  await action();
  await expect
    .poll(
      async () => {
        await page.clock.runFor(CLOCK_STEP_MS);
        return locator.isVisible();
      },
      {
        intervals: [20],
        message: `expected ${locator} to be visible`,
        timeout: 60_000,
      },
    )
    .toBe(true);
  const text = await locator.textContent();
  await page.clock.resume();
  return text;
}

/** `readTransientText` for the press of a button. */
export async function pressForTransientText(
  locator: Locator,
  buttonName: string,
) {
  const button = locator
    .page()
    .getByRole('button', { exact: true, name: buttonName });
  // A timer can enable the button, so this waits with the clock running.
  await button.click({ trial: true });
  return readTransientText(locator, () => button.click());
}
