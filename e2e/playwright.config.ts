import { defineConfig } from '@playwright/test';
import { launchOptions } from './support/chromium';

const PORT = Number(process.env.PREVIEW_PORT ?? 4817);
const VITE_OPTIONS = '--config dev/vite.config.mts';

/** Set PREVIEW_URL to test a running `npm run dev` in place of a fresh build. */
const previewUrl = process.env.PREVIEW_URL;

export default defineConfig({
  testMatch: '*.spec.ts',
  outputDir: '../build/test-results',
  fullyParallel: true,
  workers: '100%',
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000, toPass: { timeout: 15_000 } },
  use: {
    baseURL: previewUrl ?? `http://localhost:${PORT}`,
    launchOptions,
    // The preview server would otherwise compress the whole app again for each test.
    extraHTTPHeaders: { 'Accept-Encoding': 'identity' },
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    timezoneId: 'America/Chicago',
    locale: 'en-US',
  },
  webServer: previewUrl
    ? undefined
    : {
        command: `vite build ${VITE_OPTIONS} && vite preview ${VITE_OPTIONS} --port ${PORT}`,
        cwd: '..',
        port: PORT,
        timeout: 300_000,
      },
});
