import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { batchedRead } from '#platform/database/batched_sql.ts';
import { ok, serverForFile } from '#test/server.ts';

const server = await serverForFile({}, { logTo: { write: () => undefined } });

test.each([{}, { 'idempotency-key': randomUUID() }])(
  'a write that fails late leaves nothing, with headers %o',
  async (headers) => {
    const owner = await server.signUp();
    // The collection is inserted, and reading it back for the reply then fails.
    await server.sql('alter table collection_follows rename to out_of_reach');
    const failed = await owner.post('/collections', { name: 'Half made', mode: 'display_only' }, headers);
    await server.sql('alter table out_of_reach rename to collection_follows');
    expect(failed.status).toBe(500);
    expect(await server.sql('select from collections where owner_id = $1', [owner.id])).toEqual([]);
  },
);

test('a stored reply goes with its item, and a late retry does not make the item again', async () => {
  const owner = await server.signUp();
  const shelf = await owner.addCollection();
  const item = {
    collectionId: shelf.id,
    title: 'Reef King',
    category: 'other',
    condition: 'good',
    photoUrls: [await owner.addPhoto()],
  };
  const send = (note) => owner.post('/items', { ...item, private: { note } }, { 'idempotency-key': note });
  const [erased, kept] = [await ok(send('first')), await ok(send('second'))];
  await server.sql('delete from items where id = $1', [erased.id]);

  expect(await server.sql("select from idempotency_keys where reply like '%first%'")).toEqual([]);
  expect(await send('first')).toMatchObject({ status: 404, body: { code: 'since_deleted' } });
  expect(await ok(send('second'))).toEqual(kept);
  expect(await ok(owner.get(`/collections/${shelf.id}`))).toMatchObject({ itemCount: 1 });
});

test('a batched read refuses a value that did not come through `asked`', async () => {
  const sound = batchedRead((asked) => sql`select ${asked('word')} as word`);
  const unsound = batchedRead((asked) => sql`select ${asked('word')} || ${'!'} as word`);
  expect(await sound(server.ctx.db, { word: 'holo' })).toEqual({ word: 'holo' });
  await expect(unsound(server.ctx.db, { word: 'holo' })).rejects.toThrow('through `asked`');
});
