import { fillCollection } from '../bench/support/large_collection.ts';
import { startServerProcess } from '../scripts/server_process.ts';
import { Collector } from '../server/src/local/api_client.ts';
import { button, expect, field, shown, test } from './support/fixtures.ts';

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

test('with no signal, one’s own items are searched, sorted and filtered as ever, and open with their facts', async ({
  server,
  open,
}) => {
  const owner = await server.signUp();
  const collection = await owner.addCollection();
  await fillCollection(server.databaseUrl, collection, 600, [await owner.addPhoto()]);
  for (const [title, valueCents, currency] of [
    ['Étagère', 40_000, 'USD'],
    ['Kimono', 50_000, 'JPY'],
  ])
    await owner.addItem(collection.id, {
      title,
      details: { variant: `${title} print` },
      private: { valueCents, currency, note: 'From grandma' },
    });
  const page = await open(owner, '', { serviceWorkers: 'allow' });
  await page.waitForResponse(/\/me\/items\/copy\?cursor/);
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null, null, { timeout: 60_000 });
  await page.context().setOffline(true);
  await button(page, 'Profile', 'link').click();
  await expect(button(page, 'Search all my items')).toBeVisible();
  await button(page, 'Create').click();
  await button(page, 'Do I own this?').click();
  await field(page, 'Name, set or #number').fill('grandam');
  await button(page, 'Search my items').click();
  await expect(shown(page, /From this device’s copy, updated \d+ \w+ ago/)).toBeVisible();
  await expect(shown(page, 'Private note: From grandma')).toHaveCount(2);

  await button(page, 'Sort and filter').click();
  await button(page, 'Value', 'radio').click();
  await expect(button(page, 'Kimono print (1)', 'checkbox')).toBeVisible();
  await button(page, 'Show 2 items').click();
  const left = async (amount) => (await shown(page, `Value: ${amount}`).boundingBox()).x;
  await expect.poll(async () => (await left('¥500')) - (await left('$400.00'))).toBeGreaterThan(0);
  await shown(page, 'Étagère').click();
  await expect(page.getByRole('group', { name: 'Only you see this' })).toContainText('From grandma');
  await button(page, 'Back').click();
  await page.getByLabel('Search items').fill('base');
  await expect(shown(page, /^600 /).first()).toBeVisible();
});
