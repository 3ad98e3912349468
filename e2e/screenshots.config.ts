import { defineConfig } from '@playwright/test';
import testConfig from './playwright.config';

// The preview is built in this mode, because React prints its warnings in no other.
process.env.NODE_ENV = 'development';

export default defineConfig({ ...testConfig, testMatch: 'screenshots.ts' });
