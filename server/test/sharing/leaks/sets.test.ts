import { expect, test, vi } from 'vitest';
import { ok, serverForFile } from '#test/server.ts';
import { card, collector, ENTRIES } from '../../sets/support.ts';
import { markersIn, SECRET } from './markers.ts';
import { listOperations, walk } from './walk.ts';

vi.setConfig({ testTimeout: 600_000 });

const server = await serverForFile();

test('nothing hidden, Display Only or blocked makes a match, an alert or a count', async () => {
  const [maker, owner, stranger, blocked] = await Promise.all([1, 2, 3, 4].map(() => collector(server)));
  const list = await maker.makeList({ shared: true });
  const piece = (number) => card(list.name, number);
  await ok(owner.put(`/checklists/${list.id}/track`));
  await ok(owner.put(`/users/${blocked.id}/block`));
  const spare = await stranger.add(stranger.shop, piece(6));
  for (const outsider of [stranger, blocked]) await ok(outsider.post(`/checklists/${list.id}/want-missing`));
  const offered = await owner.add(owner.shop, piece(1));
  await owner.add(owner.binder, piece(2));
  await ok(maker.patch('/me', { wantsPublic: true }));
  const publicWant = await maker.want(piece(6));
  await stranger.edit(spare, { askingPriceCents: 9_000_000 });

  const reads = (await listOperations(server.nobody)).filter(
    ({ method, path }) =>
      method === 'GET' &&
      /checklist|want|sets|^\/(notifications|suggestions|feed|[cius]\/\{id\})$/.test(path),
  );
  const ofOwner = ['', '/entries'].map((part) => ({
    method: 'GET',
    path: `/checklists/${list.id}${part}?userId=${owner.id}`,
    parameters: [],
  }));
  const ids = [list.id, owner.id, maker.id, owner.binder.id, owner.shop.id, spare.id, offered.id];
  async function look() {
    await server.advance(0);
    const walks = [server.nobody, stranger, blocked].map((client) =>
      walk(client, [...reads, ...ofOwner], ids, []),
    );
    return (await Promise.all(walks)).flat();
  }
  // Past the sitting in which further pieces would join the first alert.
  for (const seconds of [0, 3600]) await server.advance(seconds);
  const before = await look();
  const changed = (replies) =>
    replies.filter(({ digest }, at) => digest !== before[at].digest).map(({ request }) => request);
  expect(await stranger.list('/wants/matches')).toMatchObject([{ seller: { id: owner.id }, count: 1 }]);
  expect((await blocked.alerts()).join()).not.toContain(owner.handle);

  const [hidden, photoUrls] = [[], [await owner.addPhoto()]];
  for (const visibility of ['private', 'link', 'community']) {
    const collection = await owner.addCollection({ visibility });
    hidden.push(await owner.add(collection, { ...piece(3), photoUrls, askingPriceCents: 100 }));
    if (visibility === 'community') await ok(owner.delete(`/collections/${collection.id}`));
  }
  hidden.push(await owner.add(owner.binder, { ...piece(4), photoUrls }));
  await ok(owner.delete(`/items/${hidden.at(-1).id}`));
  await server.sql('update items set collection_id = $1 where id = $2', [owner.shop.id, hidden.at(-1).id]);
  hidden.push(await owner.want({ ...piece(6), note: SECRET }));
  hidden.push(
    await owner.makeList({ name: SECRET, aliases: [list.name], entries: [...ENTRIES, { name: SECRET }] }),
  );
  await ok(owner.put(`/checklists/${list.id}/spellings`, { spellings: [SECRET] }));
  await ok(maker.patch(`/wants/${publicWant.id}`, { maxCents: 8_765_431, note: SECRET }));

  const after = await look();
  const markers = [SECRET, '8765431', ...hidden.map(({ id }) => id)];
  expect(after.flatMap(({ text, request }) => markersIn(text, markers, request))).toEqual([]);
  expect(changed(after)).toEqual([]);

  // The same walk does notice a piece that is put on show.
  await owner.add(owner.shop, piece(5));
  expect(changed(await look())).toEqual(
    expect.arrayContaining(['GET /wants/matches', 'GET /notifications', `GET ${ofOwner[0].path}`]),
  );
});
