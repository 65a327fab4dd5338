import { mkdtemp, rm } from 'node:fs/promises';
import { startServerProcess } from '../scripts/server_process.ts';
import { ApiClient } from '../server/src/local/api_client.ts';
import { layOutOldData, oldFile, oldWorld } from '../server/test/upgrade/old_release.ts';
import { button, expect, field, ok, shown, test } from './support/fixtures.ts';

/** Runs in the page. */
async function fillBrowserStorage({ local, records }) {
  Object.assign(localStorage, local);
  for (const { name, store, key, value, blob } of records) {
    const opening = indexedDB.open(name);
    opening.onupgradeneeded = () => opening.result.createObjectStore(store);
    await new Promise((resolve) => (opening.onsuccess = resolve));
    const writing = opening.result.transaction(store, 'readwrite');
    writing.objectStore(store).put(blob ? new Blob([Uint8Array.fromBase64(blob.base64)], blob) : value, key);
    await new Promise((resolve) => (writing.oncomplete = resolve));
    opening.result.close();
  }
}

test('a browser that release 0.1 left with unsent drafts and messages sends them all', async ({ open }) => {
  const DATA_DIR = await mkdtemp('/tmp/vitrine-upgrade-');
  await layOutOldData({ DATA_DIR });
  const server = await startServerProcess({ DATA_DIR });
  try {
    const { ids, tokens } = oldWorld;
    const list = async (path) => (await ok(new ApiClient(server.url, tokens.ann).get(path))).items;
    const page = await open(null, '', { baseURL: server.url });
    await page.goto('/health');
    await page.evaluate(fillBrowserStorage, JSON.parse(oldFile('browser.json')));

    await page.goto(`/app/chats/${ids.chat}`);
    await expect(shown(page, 'Still for sale?')).toBeVisible();
    await expect
      .poll(async () => (await list(`/conversations/${ids.chat}/messages`)).map(({ text }) => text))
      .toEqual(['Meet at table nine', 'No signal in hall two', 'Still for sale?']);
    const withPhoto = { condition: 'good', photoUrls: { length: 1 } };
    await expect
      .poll(() => list(`/collections/${ids.binder}/items?q=fair`))
      .toMatchObject([
        {
          ...withPhoto,
          title: 'Fair find',
          tags: ['holo'],
          private: { pricePaidCents: 450, currency: 'EUR' },
        },
      ]);

    await page.goto(`/app/item-editor?collectionId=${ids.binder}`);
    await expect(field(page, 'Title')).toHaveValue('Half typed');
    await button(page, 'Save').click();
    await expect.poll(() => list(`/collections/${ids.binder}/items?q=half`)).toMatchObject([withPhoto]);
  } finally {
    await server.stop();
    await rm(DATA_DIR, { recursive: true });
  }
});
