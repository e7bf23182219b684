import { defineConfig } from '@playwright/test';

import { baseConfig } from '../e2e/support/baseConfig';

export default defineConfig(baseConfig, {
  testDir: __dirname,
  timeout: 600_000,
});
