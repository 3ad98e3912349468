import { defineConfig } from '@playwright/test';
import testConfig from './playwright.config';

export default defineConfig({
  ...testConfig,
  testMatch: 'timings.ts',
  workers: 1,
  // Chromium caches neither the uncompressed app nor its compiled code, because of its size.
  use: { ...testConfig.use, extraHTTPHeaders: {} },
  timeout: 1_800_000,
});
