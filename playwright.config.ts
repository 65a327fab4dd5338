import { defineConfig } from '@playwright/test';
import { chromiumOptions, PHONE_VIEWPORT } from './scripts/chromium.ts';

export default defineConfig({
  testDir: 'e2e',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  forbidOnly: true,
  workers: 2,
  // A test that passes only when repeated is listed as flaky, and still needs its cause found.
  retries: process.env.CI ? 2 : 0,
  reporter: 'list',
  use: {
    viewport: PHONE_VIEWPORT,
    // Requests that pass through one cannot be intercepted.
    serviceWorkers: 'block',
    actionTimeout: 30_000,
    launchOptions: chromiumOptions(),
    screenshot: 'only-on-failure',
  },
});
