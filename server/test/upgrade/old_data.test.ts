import { expect, test } from 'vitest';
import { ApiClient } from '#local/api_client.ts';
import { activity, checkOut, DAY, newModerator, payFor, SHIPMENT } from '#test/market.ts';
import { emptyTarget } from '#test/operating.ts';
import { ok, serverForFile } from '#test/server.ts';
import { lasting, layOutOldData, MEDIA_URL, oldWorld } from './old_release.ts';

// These run in order, on one data folder that release 0.1 left with its work unfinished.

const settings = await emptyTarget();
await layOutOldData(settings);
const server = await serverForFile(settings);
const { ids, undoIds, orders, tokens, replies } = oldWorld;
const [ann, bob] = [tokens.ann, tokens.bob].map((token) => new ApiClient(server.url, token));
const read = (path) => ok(ann.get(path));
const titlesIn = async (id) =>
  (await read(`/collections/${id}/items?sort=title`)).items.map(({ title }) => title);

test('everything is there, under the same sessions and photo URLs', async () => {
  const now = {};
  for (const path of Object.keys(replies)) now[path] = await read(path);
  expect(lasting(now)).toMatchObject(lasting(replies));
  const urls = new Set(JSON.stringify(replies).match(MEDIA_URL));
  expect(urls.size).toBeGreaterThan(2);
  for (const url of urls) expect((await ok(server.nobody.get(url))).length).toBeGreaterThan(0);
  expect((await read('/me/items?q=harpy')).items).toMatchObject([{ title: 'Night Harpy' }]);
});

test('a write that is retried across the upgrade adds nothing', async () => {
  const { collectionId, title, category, condition, photoUrls } = oldWorld.calls.find(
    ({ name }) => name === 'POST /items',
  ).body;
  const sent = {
    collectionId,
    title,
    category,
    condition,
    photoUrls,
    quantity: 4,
    details: { set: 'Tides' },
  };
  expect((await ok(ann.post('/items', sent, { 'idempotency-key': encodeURI(title) }))).id).toBe(ids.drifter);
});

test('its bulk changes can be undone, and its Trash restored', async () => {
  for (const id of Object.values(undoIds).reverse()) await ok(ann.post(`/me/bulk-actions/${id}/undo`));
  expect(await read(`/items/${ids.drifter}`)).toMatchObject({ quantity: 3, collectionId: ids.doubles });
  expect(await read(`/items/${ids.prized}`)).toMatchObject({
    year: null,
    private: { location: 'Box 2', valueCents: 4000 },
  });
  expect([await titlesIn(ids.binder), await titlesIn(ids.box)]).toEqual([
    ['リーフ King #12'],
    ['Frost Golem'],
  ]);
  await ok(ann.post('/items/bulk', { action: 'restore', ids: [ids.trashed] }));
  expect(await titlesIn(ids.doubles)).toContain('Ash Moth');
});

test('its finished import can be undone, and its previewed one run', async () => {
  await ok(ann.post(`/imports/${ids.imported}/undo`));
  await expect.poll(async () => (await read('/me/items?q=harpy')).items).toEqual([]);
  await ok(ann.post(`/imports/${ids.previewed}/run`, {}));
  await expect.poll(() => read(`/imports/${ids.previewed}`)).toMatchObject({ status: 'done', imported: 1 });
});

test('its checkout is paid, its auction is won, and every order is delivered and paid out', async () => {
  await ok(payFor(bob, await ok(bob.get(`/orders/${orders.unpaid}`))));
  await server.advance(3 * DAY);
  const won = await checkOut(bob, ids.auction);
  await ok(payFor(bob, won));
  for (const id of [orders.paid, orders.unpaid, won.id]) await ok(ann.post(`/orders/${id}/ship`, SHIPMENT));
  await ok(bob.post(`/orders/${orders.paid}/receive`));
  await server.advance(15 * DAY);
  const finished = { status: 'delivered', payoutStatus: 'released' };
  expect(await activity(ann, 'sold')).toMatchObject([
    { ...finished, title: 'Ember Wyvern', totalCents: 1600 },
    finished,
    finished,
    finished,
  ]);
  expect(await titlesIn(ids.doubles)).toEqual(['Ash Moth', 'Tide Drifter #2']);
});

test('its report keeps the picture of a story that has expired since', async () => {
  const [{ content }] = (await ok((await newModerator(server)).get('/moderation/reports'))).items;
  expect((await read('/stories')).items).toEqual([]);
  expect((await server.nobody.get(content.media[0].url)).status).toBe(200);
});
