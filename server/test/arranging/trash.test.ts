import { expect, test } from 'vitest';
import { ok, serverForFile } from '#test/server.ts';
import { arranger, DAY, fill, idsOf, refusal } from './support.ts';

const server = await serverForFile();

test('the trash restores for its owner for 30 days, and then lets go of rows and photos', async () => {
  const [owner, stranger] = [await arranger(server), await server.signUp()];
  const [kept, lost] = [await owner.addCollection({ name: 'Kept' }), await owner.addCollection()];
  const item = await owner.add(kept, { quantity: 2 });
  await owner.add(lost);
  for (const path of [`/items/${item.id}`, `/collections/${kept.id}`, `/collections/${lost.id}`]) {
    await ok(owner.delete(path));
    await server.advance(1);
  }
  expect(await refusal(owner.bulk({ action: 'restore', ids: [item.id] }))).toBe('409 collection_trashed');

  await server.advance(29 * DAY);
  expect((await ok(stranger.get('/trash'))).items).toEqual([]);
  expect((await stranger.post(`/collections/${kept.id}/restore`)).status).toBe(404);
  expect((await stranger.delete(`/trash/collections/${kept.id}`)).status).toBe(404);
  await ok(owner.post(`/collections/${kept.id}/restore`));
  const { items } = await owner.read('/trash');
  expect(items).toMatchObject([
    { id: lost.id, kind: 'collection', size: 1, daysLeft: 1 },
    { id: item.id, kind: 'item', size: 2, daysLeft: 1, home: 'Kept' },
  ]);
  expect((await owner.get(items[1].photoUrl)).status).toBe(200);

  await server.advance(2 * DAY);
  expect(await server.sql('select id from collections')).toEqual([{ id: kept.id }]);
  expect(await server.sql('select id from items union select id from media')).toEqual([]);
});

test('items deleted in one moment are paged without a gap, searched, and restored by a search', async () => {
  const owner = await arranger(server);
  const [binder, box] = [await owner.addCollection(), await owner.addCollection()];
  await fill(server, binder, 230);
  await owner.add(box, { title: 'Étagère' });
  await ok(owner.bulk({ action: 'trash', matching: {} }));
  const seen = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await owner.read(`/trash?collectionId=${binder.id}&cursor=${cursor}`);
    seen.push(...idsOf(page.items));
    cursor = page.nextCursor;
  }
  expect([seen.length, new Set(seen).size]).toEqual([230, 230]);
  expect(await owner.read('/trash/count?q=etagere')).toEqual({ item: 1, collection: 0 });
  await ok(owner.bulk({ action: 'restore', matching: { q: 'card', except: seen.slice(0, 30) } }));
  expect([(await owner.counts(binder))[0], await owner.read('/trash/count')]).toEqual([
    200,
    { item: 31, collection: 0 },
  ]);
});

test('only what is in the trash can be deleted for good', async () => {
  const owner = await arranger(server);
  const shelf = await owner.addCollection();
  const [live, trashed] = [await owner.add(shelf), await owner.add(shelf)];
  await ok(owner.delete(`/items/${trashed.id}`));
  expect(await refusal(owner.bulk({ action: 'erase', ids: idsOf(live, trashed) }))).toBe('409 not_in_trash');
  expect(await refusal(owner.delete(`/trash/collections/${shelf.id}`))).toBe('409 not_in_trash');
  expect(await ok(owner.bulk({ action: 'erase', matching: {} }))).toMatchObject({ count: 1, undoId: null });
  const rows = () => server.sql('select id from items where owner_id = $1', [owner.id]);
  expect(await rows()).toEqual([{ id: live.id }]);

  await ok(owner.delete(`/collections/${shelf.id}`));
  await ok(owner.delete(`/trash/collections/${shelf.id}`));
  expect(await refusal(owner.post(`/collections/${shelf.id}/restore`))).toBe('404 not_found');
  await server.advance(1);
  expect(await rows()).toEqual([]);
});

test('a collection waits in the trash while another has its name', async () => {
  const owner = await arranger(server);
  const old = await owner.addCollection({ name: 'Promos' });
  await ok(owner.delete(`/collections/${old.id}`));
  await owner.addCollection({ name: 'PROMOS' });
  expect(await refusal(owner.post(`/collections/${old.id}/restore`))).toBe('409 name_taken');
});
