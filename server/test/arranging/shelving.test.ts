import pg from 'pg';
import { describe, expect, test, vi } from 'vitest';
import { ok, serverForFile } from '#test/server.ts';
import { arranger, DAY, idsOf, refusal } from './support.ts';

const server = await serverForFile();
const [owner, stranger] = [await arranger(server), await arranger(server)];
const follows = async (person, { id }) => (await person.get(`/collections/${id}`)).body.followedByMe ?? false;
const keyOf = ({ shareUrl }) => shareUrl.slice(shareUrl.indexOf('?'));

describe('merging', () => {
  test('takes items, trashed items and followers along, and Undo brings them back', async () => {
    const [source, target] = [await owner.addCollection(), await owner.addCollection()];
    const [item, trashed, resident] = [
      await owner.add(source, { quantity: 2 }),
      await owner.add(source),
      await owner.add(target),
    ];
    await ok(owner.delete(`/items/${trashed.id}`));
    const [ofSource, ofBoth] = [await server.signUp(), await server.signUp()];
    for (const [person, { id }] of [
      [ofSource, source],
      [ofBoth, source],
      [ofBoth, target],
    ])
      await ok(person.put(`/collections/${id}/follow`));

    const merged = await ok(owner.merge(source, target));
    expect(await owner.read(`/collections/${target.id}`)).toMatchObject({
      itemCount: 2,
      pieceCount: 3,
      followerCount: 2,
    });
    expect((await owner.get(`/collections/${source.id}`)).status).toBe(404);
    expect(idsOf((await owner.read(`/trash?collectionId=${target.id}`)).items)).toEqual([trashed.id]);

    await ok(owner.undo(merged));
    expect([idsOf(await owner.itemsIn(source)), idsOf(await owner.itemsIn(target))]).toEqual([
      [item.id],
      [resident.id],
    ]);
    expect([
      await follows(ofSource, source),
      await follows(ofSource, target),
      await follows(ofBoth, target),
    ]).toEqual([true, false, true]);
  });

  test('lets nobody into a link-only collection', async () => {
    const [source, target] = await Promise.all([1, 2].map(() => owner.addCollection({ visibility: 'link' })));
    const item = await owner.add(source);
    await ok(stranger.put(`/collections/${source.id}/follow${keyOf(source)}`));
    const { photoUrls } = await stranger.item(item);
    await ok(owner.merge(source, target));
    for (const path of [`/collections/${target.id}`, `/items/${item.id}${keyOf(source)}`, photoUrls[0]])
      expect((await stranger.get(path)).status).toBe(404);
  });

  test("is refused with itself, and with another's collection either way round", async () => {
    const [mine, theirs] = [await owner.addCollection(), await stranger.addCollection()];
    expect(await refusal(owner.merge(mine, mine))).toBe('422 invalid');
    expect(await refusal(owner.merge(mine, theirs))).toBe('403 not_owner');
    expect(await refusal(owner.merge(theirs, mine))).toBe('403 not_owner');
  });

  test('refuses an item that arrives meanwhile, instead of burying it', async () => {
    const [source, target] = [await owner.addCollection(), await owner.addCollection()];
    const item = await owner.add(source);
    const waiting = (count) =>
      vi.waitFor(async () => {
        const blocked = await server.sql(
          `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
        );
        expect(blocked).toHaveLength(count);
      }, 60_000);
    // Stops the merge at its last step, with the collections locked.
    const gate = new pg.Client(server.settings.DATABASE_URL);
    await gate.connect();
    await gate.query('begin; lock table bulk_batches in share mode');
    const merging = owner.merge(source, target);
    await waiting(1);
    const adding = owner.post('/items', { ...item, id: undefined });
    await waiting(2);
    await gate.end();
    await ok(merging);
    expect(await refusal(adding)).toBe('409 just_removed');
  });

  test('loses no item when the emptied collection expires', async () => {
    const [source, target] = [await owner.addCollection(), await owner.addCollection()];
    const item = await owner.add(source);
    await server.sql('update items set quantity = 0 where id = $1', [item.id]);
    await ok(owner.merge(source, target));
    await server.advance(31 * DAY);
    expect(await owner.item(item)).toMatchObject({ collectionId: target.id, quantity: 0 });
  });
});

test('a profile shows collections in their order, pinned ones first, to visitors too', async () => {
  const me = await server.signUp();
  const [a, b, c, d] = [
    await me.addCollection(),
    await me.addCollection(),
    await me.addCollection(),
    await me.addCollection(),
  ];
  const shown = async () => idsOf((await ok(server.nobody.get(`/users/${me.id}/collections`))).items);
  await ok(me.put('/me/collections/order', { ids: idsOf(c, a, d), pinnedIds: [d.id] }));
  expect(await shown()).toEqual(idsOf(d, c, a, b));
  await ok(me.put('/me/collections/order', { ids: idsOf(b) }));
  expect(await shown()).toEqual(idsOf(d, b, c, a));
  expect(await refusal(stranger.put('/me/collections/order', { ids: [a.id] }))).toBe('403 not_owner');
  await ok(stranger.put('/me/collections/order', { ids: [], pinnedIds: [a.id] }));
  expect(await shown()).toEqual(idsOf(d, b, c, a));
});

test("a cover can be a photo of one of the items, even one that its seller took, but not anyone else's", async () => {
  const [owner, stranger] = [await arranger(server), await arranger(server)];
  const shelf = await owner.addCollection();
  const item = await owner.add(shelf);
  const [coverUrl] = (await stranger.add(await stranger.addCollection())).photoUrls;
  const photoId = coverUrl.split('/')[2];
  expect((await owner.patch(`/collections/${shelf.id}`, { coverUrl })).status).toBe(422);
  await server.sql('update items set photo_ids = $1 where id = $2', [[photoId], item.id]);
  expect((await ok(owner.patch(`/collections/${shelf.id}`, { coverUrl }))).coverUrl).toContain(photoId);
  expect(await ok(owner.patch(`/collections/${shelf.id}`, { coverUrl: null }))).toMatchObject({
    coverUrl: null,
    mosaicUrls: [expect.stringContaining(photoId)],
  });
});
