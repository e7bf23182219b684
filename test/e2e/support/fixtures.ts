import type { LaunchOptions } from '@dev/device/types';

import { test as baseTest, expect } from '@playwright/test';

import { KEY_BYTE_LENGTH } from '@/services/crypto/aesGcm';

import { Device } from './device';
import { collectPageProblems } from './pageProblems';

const SECOND_KEY_HEX = '02'.repeat(KEY_BYTE_LENGTH);

interface Fixtures {
  device: Device;
  /** Any entry that is left at the end of a test fails it. */
  pageProblems: string[];
  previewOptions: LaunchOptions;
  /** Has its own page, storage and key. */
  secondDevice: Device;
}

export const test = baseTest.extend<Fixtures>({
  async device({ page, previewOptions }, use) {
    await use(new Device(page, previewOptions));
  },
  pageProblems: [
    async ({ page }, use) => {
      const problems: string[] = [];
      await collectPageProblems(page, problems);
      await use(problems);
      expect(problems).toEqual([]);
    },
    { auto: true },
  ],
  previewOptions: [{ isPanelHidden: true }, { option: true }],
  async secondDevice({ browser, pageProblems, previewOptions }, use) {
    const context = await browser.newContext();
    const page = await context.newPage();
    await collectPageProblems(page, pageProblems);
    await use(
      new Device(page, {
        ...previewOptions,
        initialState: { keyHex: SECOND_KEY_HEX },
      }),
    );
    await context.close();
  },
});

export { expect };
