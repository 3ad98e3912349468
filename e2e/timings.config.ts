import { defineConfig } from '@playwright/test';
import testConfig from './playwright.config';

export default defineConfig({
  ...testConfig,
  testMatch: 'timings.ts',
  workers: 1,
  timeout: 1_800_000,
});
