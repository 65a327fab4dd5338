import { AxeBuilder } from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';
import { PALETTES } from '@vitrine/domain/core/palette';
import { startServerProcess } from '../../scripts/server_process.ts';
import { ApiClient, Collector, ok } from '../../server/src/local/api_client.ts';
import { drawArtwork } from '../../server/src/local/artwork.ts';

export { drawArtwork, expect, ok };

async function startServer() {
  const running = await startServerProcess({ TEST_CLOCK: '1' });
  const nobody = new ApiClient(running.url);
  return {
    ...running,
    nobody,
    signUp: (name = 'collector', profile = {}) =>
      Collector.signUp(running.url, `${name}_${crypto.randomUUID().slice(0, 4)}`, profile),
    advance: (advanceSeconds) => ok(nobody.post('/local/clock', { advanceSeconds })),
  };
}

export const test = base.extend({
  lastStarted: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, use) => {
      const last = {};
      await use(last);
      await last.server?.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  /** The real server. Each file has its own, so no test depends on which files its worker ran before. */
  server: [
    async ({ lastStarted }, use, { file }) => {
      if (lastStarted.file !== file) {
        await lastStarted.server?.stop();
        Object.assign(lastStarted, { file, server: await startServer() });
      }
      await use(lastStarted.server);
    },
    { timeout: 120_000 },
  ],

  baseURL: ({ server }, use) => use(server.url),

  /** `await open(collector, 'items/<id>')` gives that person's own browser, at that screen. With null, nobody is signed in. */
  open: async ({ browser }, use) => {
    const contexts = [];
    const crashes = [];
    await use(async (collector, screenPath = '', options = {}) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => crashes.push(error.stack || error.message));
      // Playwright starts to intercept pickers only after its first listener, which a quick click can outrun.
      page.on('filechooser', () => undefined);
      if (collector) {
        await page.goto('/health');
        await page.evaluate((token) => localStorage.setItem('session_token', token), collector.token);
      }
      await page.goto(`/app/${screenPath}`);
      return page;
    });
    // A request that is still being intercepted would fail as its page closes.
    const pages = contexts.flatMap((context) => context.pages());
    await Promise.all(pages.map((page) => page.unrouteAll({ behavior: 'ignoreErrors' })));
    await Promise.all(contexts.map((context) => context.close()));
    expect(crashes, 'uncaught errors in the page').toEqual([]);
  },
});

/** By its label or, for a row or a tile, by its title. */
export function button(page, name, role = 'button') {
  const titled = page.getByRole(role).filter({ has: page.getByText(name, { exact: true }) });
  return page.getByRole(role, { name, exact: true }).or(titled);
}

export const field = (page, name) => page.getByRole('textbox', { name, exact: true });

/** Text on the screen in front. Covered screens stay in the page, hidden. */
export const shown = (page, text) => page.getByText(text).filter({ visible: true });

/** Presses what opens the file picker, and picks these buffers. */
export async function pickFiles(page, opener, buffers, { name = 'photo.jpg', mimeType = 'image/jpeg' } = {}) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), opener.click()]);
  await chooser.setFiles(buffers.map((buffer) => ({ name, mimeType, buffer })));
}

/** A headless browser may be done printing, and the frame gone, before a test can read it. */
export const keepPrintedPages = (page) =>
  page.evaluate(() => (HTMLIFrameElement.prototype.remove = () => undefined));

/** As the system would, and waits for the page to follow. */
export async function switchScheme(page, colorScheme) {
  await page.emulateMedia({ colorScheme });
  // The app paints the browser's bar last. The public pages follow by CSS alone.
  if (new URL(page.url()).pathname.startsWith('/app'))
    await expect(page.locator('meta[name=theme-color]').first()).toHaveAttribute(
      'content',
      PALETTES[colorScheme].background,
    );
}

/** In both themes. They differ only in colour, so only the rules of colour are run twice. */
export async function expectAccessible(page) {
  // Otherwise each run opens a page of its own, for the sake of other sites' frames.
  const axe = () => new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
  await switchScheme(page, 'dark');
  const dark = await axe().withRules(['color-contrast', 'link-in-text-block']).analyze();
  await switchScheme(page, 'light');
  const light = await axe().analyze();
  const violations = [
    ...light.violations,
    ...dark.violations.map((found) => ({ ...found, id: `dark ${found.id}` })),
  ];
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect(serious.map(({ id, nodes }) => `${id}: ${nodes[0].html}`)).toEqual([]);
}
