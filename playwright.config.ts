import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { chromiumOptions, PHONE_VIEWPORT } from './scripts/chromium.ts';

export default defineConfig({
  testDir: 'e2e',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  forbidOnly: true,
  workers: Math.max(2, Math.floor(availableParallelism() * 0.75)),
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
