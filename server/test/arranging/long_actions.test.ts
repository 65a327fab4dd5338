import { expect, test } from 'vitest';
import { ok, serverForFile } from '#test/server.ts';
import { arranger, fill } from './support.ts';

const server = await serverForFile();

async function ownerOf(count) {
  const owner = await arranger(server);
  const shelf = await owner.addCollection();
  await fill(server, shelf, count);
  return { owner, shelf };
}

async function progressHeardBy(user) {
  const { received } = await server.connect(user);
  return () => received.filter(({ event }) => event === 'bulk:progress').map(({ payload }) => payload);
}

test('deleting many items for good tells their owner how far it has got', async () => {
  const { owner, shelf } = await ownerOf(2100);
  const matching = { collectionId: shelf.id };
  await ok(owner.bulk({ action: 'trash', matching }));
  const heard = await progressHeardBy(owner);
  await ok(owner.bulk({ action: 'erase', matching }));
  await expect.poll(heard).toEqual([{ done: 2000, total: 2100 }]);
}, 60_000);

test('so do combining them and its Undo', async () => {
  const { owner, shelf } = await ownerOf(3000);
  await server.sql(
    `update items set title = 'Card ' || place % 900
     from (select id, row_number() over () as place from items where collection_id = $1) numbered
     where items.id = numbered.id`,
    [shelf.id],
  );
  const heard = await progressHeardBy(owner);
  await ok(owner.undo(await ok(owner.post(`/collections/${shelf.id}/combine`))));
  await expect.poll(heard).toEqual(Array(2).fill({ done: 2000, total: 2100 }));
}, 120_000);

test.each(['trashed_at', 'updated_at'])(
  'setting only %s holds little memory for each row',
  async (column) => {
    const { shelf } = await ownerOf(500);
    const [{ bytes }] = await server.sql(
      `with changed as (update items set ${column} = now() where collection_id = $1 returning 1)
     select (select sum(total_bytes) / count from pg_backend_memory_contexts where name = 'ExecutorState') as bytes
     from (select count(*) from changed) counted`,
      [shelf.id],
    );
    expect(Number(bytes)).toBeLessThan(4000);
  },
);
