import { startServerProcess } from '../scripts/server_process.ts';
import { Collector } from '../server/src/local/api_client.ts';
import { button, expect, shown, test } from './support/fixtures.ts';

test('a collection that was seen, and Home, open again with the server gone', async ({ open }) => {
  const server = await startServerProcess();
  let page;
  try {
    const owner = await Collector.signUp(server.url, 'at_the_fair');
    const { id } = await owner.addCollection();
    await owner.addItem(id, { title: 'Reef King' });
    page = await open(owner, `collections/${id}`, { baseURL: server.url, serviceWorkers: 'allow' });
    await expect
      .poll(() => page.evaluate(() => navigator.serviceWorker.controller !== null), { timeout: 60_000 })
      .toBe(true);
    await page.reload();
    await expect(shown(page, 'Reef King')).toBeVisible();
    await expect
      .poll(() => page.evaluate(async () => (await (await caches.open('pictures')).keys()).length))
      .toBeGreaterThan(0);
  } finally {
    await server.stop();
  }
  await page.reload();
  await expect(shown(page, 'Reef King')).toBeVisible();

  await button(page, 'Back').click();
  await expect(page).toHaveURL(/\/app$/);
  await page.reload();
  await expect(shown(page, 'Hello at_the_fair!')).toBeVisible();
});
