import { defineConfig } from '@playwright/test';
import { launchOptions, PHONE } from './e2e/support/chromium';

export default defineConfig({
  testDir: 'e2e',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  workers: process.env.CI ? 2 : 1,
  reporter: 'list',
  use: { ...PHONE, launchOptions, actionTimeout: 20_000, screenshot: 'only-on-failure' },
});
