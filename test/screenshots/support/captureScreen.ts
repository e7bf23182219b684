import type { CDPSession, Page } from '@playwright/test';

import path from 'node:path';

import { pauseClock } from '../../e2e/support/time';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../../screenshots');

/** `onLayout` alternates between the browser's rendering and timers, so a layout settles in several passes. */
const LAYOUT_PASS_COUNT = 4;
const LAYOUT_PASS_MS = 40;
const ENTRY_TRANSITION_MS = 250;
const OPEN_EYES_STYLE = '.figure-eye { ry: 6px }';

const PHONE = {
  fontScale: 1,
  insets: { bottom: 34, top: 47 },
  name: 'phone',
  themes: ['light', 'dark'] as ('dark' | 'light')[],
  viewport: { height: 844, width: 390 },
};

const DISPLAYS: (typeof PHONE)[] = [
  PHONE,
  { ...PHONE, fontScale: 1.5, name: 'large-text', themes: ['dark'] },
  {
    ...PHONE,
    insets: { bottom: 0, top: 20 },
    name: 'small',
    viewport: { height: 568, width: 320 },
  },
  {
    ...PHONE,
    insets: { bottom: 20, top: 24 },
    name: 'tablet',
    viewport: { height: 820, width: 1180 },
  },
];

/** The paused clock holds `requestAnimationFrame`, but not the end of an animation. */
function waitForFrame(page: Page) {
  return page.evaluate(async () => {
    await document.body.animate([], 20).finished;
  });
}

async function waitForLayout(page: Page) {
  for (let passIndex = 0; passIndex < LAYOUT_PASS_COUNT; passIndex++) {
    await waitForFrame(page);
    await page.clock.runFor(LAYOUT_PASS_MS);
  }
}

async function emulateDisplay(
  page: Page,
  session: CDPSession,
  { fontScale, insets, viewport }: typeof PHONE,
) {
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.setViewportSize(viewport);
  await page.evaluate((scale) => window.preview.setFontScale(scale), fontScale);
  await waitForLayout(page);
}

/** Resolves a function that saves the page's current state on every display, and then restores the phone. */
export async function createScreenCapturer(page: Page) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', {
    insets: PHONE.insets,
  });

  return async (name: string) => {
    // A state that lasts a few seconds must survive every capture.
    await pauseClock(page);
    await page.clock.runFor(ENTRY_TRANSITION_MS);
    for (const display of DISPLAYS) {
      await emulateDisplay(page, session, display);
      for (const colorScheme of display.themes) {
        await page.emulateMedia({ colorScheme });
        await waitForFrame(page);
        await page.screenshot({
          animations: 'disabled',
          path: path.join(
            OUTPUT_DIRECTORY,
            name,
            `${display.name}-${colorScheme}.png`,
          ),
          style: OPEN_EYES_STYLE,
        });
      }
    }
    await emulateDisplay(page, session, PHONE);
    await page.clock.resume();
  };
}
