import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium, type LaunchOptions } from '@playwright/test';

/** The headless shell draws no toolbars, and so needs far less CPU. */
const NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
];
const MACOS_CHROME = '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome';

function findBrowser(): string {
  const onPath = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((folder) => NAMES.map((name) => path.join(folder, name)));
  const browser =
    process.env.CHROMIUM_PATH ??
    [...onPath, MACOS_CHROME, chromium.executablePath()].find((file) => existsSync(file));
  if (browser) return browser;
  throw new Error(
    'No browser was found. Install Chromium ("apt install chromium" or "npx playwright install chromium"), or set CHROMIUM_PATH.',
  );
}

/** The machine's own Chromium, with a fake camera and microphone. */
export function chromiumOptions(): LaunchOptions {
  return {
    executablePath: findBrowser(),
    args: [
      '--disable-quic',
      '--use-fake-device-for-media-stream',
      '--use-fake-ui-for-media-stream',
      '--allow-loopback-in-peer-connection',
    ],
  };
}

export const PHONE_VIEWPORT = { width: 390, height: 844 };
