import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { newModerator } from '#test/market.ts';
import { ok, serverForFile } from '#test/server.ts';
import { everythingStored, placesWith } from '#test/traces.ts';
import { importFile } from '../imports/support.ts';
import { decide, report } from '../moderation/support.ts';
import { DAY, idsOf } from './support.ts';

const server = await serverForFile();

const WAYS = {
  async 'deleted for good'(owner, _shelf, ids) {
    for (const action of ['trash', 'erase']) await ok(owner.post('/items/bulk', { ids, action }));
  },
  async 'deleted for good with their collection'(owner, { id }) {
    for (const path of [`/collections/${id}`, `/trash/collections/${id}`]) await ok(owner.delete(path));
  },
  async 'left in the Trash'(owner, _shelf, ids) {
    await ok(owner.post('/items/bulk', { ids, action: 'trash' }));
    await server.advance(30 * DAY + 1);
  },
  async 'removed by a moderator'(_owner, { id }) {
    const filed = await ok(report(await server.signUp(), 'collection', id));
    await ok(decide(await newModerator(server), filed, 'remove'));
  },
};

test.each(Object.keys(WAYS))('items %s leave their private facts in no table or file', async (way) => {
  const marker = `zq${randomUUID().slice(0, 8)}`;
  const owner = await server.signUp();
  const send = (method, path, body, key = randomUUID()) =>
    owner.send(method, path, body, { 'idempotency-key': key });
  const sheet = (note) => `Title,Private note,Location\nReef King,${marker} ${note},${marker} attic\n`;
  const { collectionIds, items } = await importFile(server, owner, sheet('first'));
  const shelf = await ok(owner.patch(`/collections/${collectionIds[0]}`, { visibility: 'community' }));
  await importFile(server, owner, sheet('second'), { collectionId: shelf.id });

  const typed = {
    collectionId: shelf.id,
    title: 'Dune Golem',
    category: 'trading_cards',
    condition: 'mint',
    quantity: 2,
    photoUrls: [await owner.addPhoto()],
    private: { note: marker, certificate: marker, fields: { [marker]: marker } },
  };
  const made = await ok(send('POST', '/items', typed, 'first-try'));
  const ids = idsOf(items, made);
  await ok(send('PATCH', `/items/${made.id}`, { private: { location: marker } }));
  await ok(send('POST', `/items/${made.id}/sales`, { note: marker }));
  await ok(
    send('POST', '/items/bulk', {
      ids,
      action: 'edit',
      changes: { private: { location: `${marker} safe` } },
    }),
  );
  const traces = async () => placesWith(await everythingStored(server), [marker]);
  expect(await traces()).toEqual(expect.arrayContaining(['items', 'idempotency_keys', 'bulk_batches']));

  await WAYS[way](owner, shelf, ids);
  await server.advance(0);
  expect(await traces()).toEqual([]);
  expect((await send('POST', '/items', typed, 'first-try')).body.code).toBe('since_deleted');
  expect(await traces()).toEqual([]);
});
