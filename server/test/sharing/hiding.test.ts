import { mediaIdOf } from '@vitrine/domain/core/media';
import { describe, expect, test } from 'vitest';
import { becomeSeller, buy, listNewItem } from '#test/market.ts';
import { ok, serverForFile } from '#test/server.ts';

const server = await serverForFile();
const statusOf = async (client, url) => (await client.get(url)).status;
const setAudience = (owner, { id }, visibility) => ok(owner.patch(`/collections/${id}`, { visibility }));
const keyed = ({ shareUrl }) => new URL(shareUrl).search;

test.each(['community', 'private'])('link-only again after being %s has a new link', async (between) => {
  const [owner, fan] = [await server.signUp(), await server.signUp()];
  const first = await owner.addCollection({ visibility: 'link' });
  const path = `/collections/${first.id}`;
  await ok(fan.put(`${path}/follow${keyed(first)}`));
  expect((await setAudience(owner, first, 'link')).shareUrl).toBe(first.shareUrl);
  await setAudience(owner, first, between);
  const second = await setAudience(owner, first, 'link');
  expect([await statusOf(fan, path), await statusOf(fan, path + keyed(first))]).toEqual([404, 404]);
  expect(await statusOf(fan, path + keyed(second))).toBe(200);
});

describe.each(['chosen from the item', 'uploaded before the item', 'taken from another collection'])(
  'a cover %s',
  (how) => {
    async function covered() {
      const owner = await server.signUp();
      const coverUrl = await owner.addPhoto();
      const shelf = await owner.addCollection(how.startsWith('uploaded') ? { coverUrl } : {});
      const home = how.startsWith('taken') ? await owner.addCollection() : shelf;
      const item = await owner.addItem(home.id, { photoUrls: [coverUrl] });
      if (!shelf.coverUrl) await ok(owner.patch(`/collections/${shelf.id}`, { coverUrl }));
      const shown = async () => [
        (await ok(server.nobody.get(`/collections/${shelf.id}`))).coverUrl !== null,
        await statusOf(server.nobody, `/c/${shelf.id}/photos/${mediaIdOf(coverUrl)}/thumb`),
      ];
      expect(await shown()).toEqual([true, 200]);
      return { owner, home, item, shown };
    }

    test('gives way while the item is private or sold out, and comes back with it', async () => {
      const { owner, home, item, shown } = await covered();
      const vault = await owner.addCollection({ visibility: 'private' });
      await ok(owner.patch(`/items/${item.id}`, { collectionId: vault.id }));
      expect(await shown()).toEqual([false, 404]);
      await ok(owner.patch(`/items/${item.id}`, { collectionId: home.id }));
      expect(await shown()).toEqual([true, 200]);
      await ok(owner.post(`/items/${item.id}/sales`, {}));
      expect(await shown()).toEqual([false, 404]);
    });

    test('gives way when the item is trashed, and its file goes when the item is erased', async () => {
      const { owner, item, shown } = await covered();
      await ok(owner.delete(`/items/${item.id}`));
      expect(await shown()).toEqual([false, 404]);
      await ok(owner.post('/items/bulk', { ids: [item.id], action: 'erase' }));
      expect(await shown()).toEqual([false, 404]);
      await server.advance(0);
      expect(await server.sql('select from media where id = $1', [mediaIdOf(item.photoUrls[0])])).toEqual([]);
    });
  },
);

test('a photo URL ends when its item sells out, and the buyer gets another', async () => {
  const listing = await listNewItem(await becomeSeller(await server.signUp()));
  const [url] = (await ok(server.nobody.get(`/items/${listing.itemId}`))).photoUrls;
  const order = await buy(await server.signUp(), listing.id);
  expect(await statusOf(server.nobody, url)).toBe(404);
  expect(await statusOf(server.nobody, order.photoUrls[0])).toBe(200);
});

test('a signed-in browser is kept from the public pages of someone who blocks its user', async () => {
  const [owner, pest] = [await server.signUp(), await server.signUp()];
  const shelf = await owner.addCollection();
  const item = await owner.addItem(shelf.id);
  const [cookie] = (await pest.put('/session/cookie')).headers.get('set-cookie').split(';');
  const browse = async (path) => (await server.nobody.send('GET', path, undefined, { cookie })).status;
  const pages = () => Promise.all([`/c/${shelf.id}`, `/i/${item.id}`, `/u/${owner.id}`].map(browse));
  expect(await pages()).toEqual([200, 200, 200]);
  await ok(owner.put(`/users/${pest.id}/block`));
  expect(await pages()).toEqual([404, 404, 404]);
  expect(await browse('/me')).toBe(401);
  await ok(pest.delete('/session'));
  expect(await pages()).toEqual([200, 200, 200]);
});

test.each([
  ['hidden', (seller, path) => seller.patch(path, { mode: 'display_only', visibility: 'private' })],
  ['deleted', (seller, path) => seller.delete(path)],
])('a listed item cannot move into a collection as that is %s', async (_, withdraw) => {
  const seller = await becomeSeller(await server.signUp());
  const { itemId } = await listNewItem(seller);
  for (let round = 0; round < 20; round++) {
    const { id } = await seller.addCollection({ mode: 'for_sale' });
    const replies = await Promise.all([
      seller.patch(`/items/${itemId}`, { collectionId: id }),
      withdraw(seller, `/collections/${id}`),
    ]);
    expect(replies.map(({ status }) => Math.floor(status / 100)).sort()).toEqual([2, 4]);
  }
});

test('an edit that moves an item into For Sale publishes only a price that it names', async () => {
  const owner = await server.signUp();
  const [shelf, shop] = [await owner.addCollection(), await owner.addCollection({ mode: 'for_sale' })];
  for (const askingPriceCents of [undefined, 700]) {
    const { id } = await owner.addItem(shelf.id, { askingPriceCents: 500 });
    await ok(owner.patch(`/items/${id}`, { collectionId: shop.id, askingPriceCents }));
    expect((await ok(server.nobody.get(`/items/${id}`))).askingPriceCents).toBe(askingPriceCents ?? null);
  }
});
