import path from 'node:path';
import { defineConfig } from '@playwright/test';

import { chromiumLaunchOptions } from './chromium';
import { TIME_ZONE } from './time';

// Workers load this file again, and inherit the variable from the main process.
process.env.TEST_RUN_ID ??= String(process.pid);

export const baseConfig = defineConfig({
  expect: { timeout: 15_000 },
  forbidOnly: true,
  fullyParallel: true,
  globalSetup: path.join(__dirname, 'servePreview.ts'),
  outputDir: path.join(
    __dirname,
    '../../../test-results',
    process.env.TEST_RUN_ID,
  ),
  preserveOutput: 'failures-only',
  reporter: 'list',
  timeout: 120_000,
  use: {
    actionTimeout: 20_000,
    baseURL: process.env.PREVIEW_URL,
    colorScheme: 'dark',
    launchOptions: chromiumLaunchOptions,
    locale: 'en-GB',
    screenshot: 'only-on-failure',
    timezoneId: TIME_ZONE,
    viewport: { height: 844, width: 390 },
  },
});
