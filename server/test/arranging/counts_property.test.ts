import * as fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { ok, serverForFile } from '#test/server.ts';
import { arranger, fill, idsOf } from './support.ts';

vi.setConfig({ testTimeout: 300_000 });

const server = await serverForFile();
const SHELVES = 3;

const step = fc.record({
  kind: fc.constantFrom(
    'add',
    'add',
    'move',
    'moveAll',
    'split',
    'spares',
    'merge',
    'trash',
    'restore',
    'rekind',
    'undo',
    'undo',
    'reopen',
  ),
  shelf: fc.nat(SHELVES - 1),
  other: fc.integer({ min: 1, max: SHELVES - 1 }),
  picks: fc.array(fc.nat(50), { minLength: 1, maxLength: 3 }),
  amount: fc.integer({ min: 1, max: 4 }),
});

async function newWorld() {
  const owner = await arranger(server);
  const shelves = await Promise.all(Array.from({ length: SHELVES }, () => owner.addCollection()));
  const facts = { quantity: 4, private: { pricePaidCents: 100 } };
  const items = await Promise.all(shelves.map((shelf) => owner.add(shelf, facts)));
  return {
    owner,
    shelves,
    template: items[0],
    ids: idsOf(items),
    done: [],
    pieces: 4 * SHELVES,
    cost: 400 * SHELVES,
  };
}

function send({ owner, shelves, template, ids: known, done }, { kind, shelf, other, picks, amount }) {
  const [here, there] = [shelves[shelf], shelves[(shelf + other) % SHELVES]];
  const ids = picks.map((pick) => known[pick % known.length]);
  const [move, matching] = [{ action: 'move', collectionId: there.id }, { collectionId: here.id }];
  return {
    add: () =>
      owner.post('/items', {
        ...template,
        collectionId: here.id,
        quantity: amount,
        private: { pricePaidCents: amount },
      }),
    move: () => owner.bulk({ ...move, ids }),
    moveAll: () => owner.bulk({ ...move, matching }),
    split: () => owner.bulk({ ...move, ids: ids.slice(0, 1), pieces: amount }),
    spares: () => owner.bulk({ ...move, matching, sparesOnly: true }),
    merge: () => owner.merge(here, there),
    trash: () => (amount > 2 ? owner.delete(`/items/${ids[0]}`) : owner.bulk({ action: 'trash', ids })),
    restore: () => owner.bulk({ action: 'restore', ...(amount > 2 ? { ids } : { matching: {} }) }),
    rekind: () => owner.bulk({ action: 'edit', ids, changes: { category: amount > 2 ? 'comics' : 'toys' } }),
    undo: () => owner.undo(done[picks[0] % done.length] ?? { undoId: crypto.randomUUID() }),
    reopen: () => owner.post(`/collections/${here.id}/restore`),
  }[kind]();
}

const succeeded = new Set();

async function run(world, action) {
  const { status, body } = await send(world, action);
  expect([200, 201, 204, 404, 409], JSON.stringify(body)).toContain(status);
  if (status >= 300) return;
  succeeded.add(action.kind);
  if (body.undoId) world.done.push(body);
  if (action.kind !== 'add') return;
  world.pieces += action.amount;
  world.cost += action.amount ** 2;
}

/** Each collection's stored counts against a recount, and all pieces and cost against what was added. */
async function check(world) {
  const [items, collections] = await Promise.all(
    ['items', 'collections'].map((table) =>
      server.sql(`select * from ${table} where owner_id = $1 order by id`, [world.owner.id]),
    ),
  );
  const sum = (rows, read) => rows.reduce((total, row) => total + read(row), 0);
  for (const collection of collections) {
    const held = items.filter((item) => item.collection_id === collection.id);
    const live = held.filter((item) => !item.trashed_at);
    expect([collection.item_count, collection.piece_count]).toEqual([
      live.length,
      sum(live, (item) => item.quantity),
    ]);
    for (const kind of ['trading_cards', 'comics', 'toys'])
      expect(collection.category_counts[kind] ?? 0).toBe(
        live.filter((item) => item.category === kind).length,
      );
    if (collection.merged) expect(held).toEqual([]);
  }
  expect(items.filter((item) => item.quantity < 1 && !item.trashed_at)).toEqual([]);
  expect(sum(items, (item) => item.quantity)).toBe(world.pieces);
  expect(sum(items, (item) => item.quantity * item.private.pricePaidCents)).toBe(world.cost);
  // In one statement, since a sweep may delete an emptied item at any moment.
  const [photo] = await server.sql(
    'select reference_count, (select count(*)::integer from items where owner_id = $2) as items from media where id = $1',
    [items[0].photo_ids[0], world.owner.id],
  );
  expect(photo.reference_count).toBe(photo.items);
  world.ids = idsOf(items);
}

test.each([
  ['one after another', 1, 24],
  ['several at once', 6, 8],
])('counts, pieces and cost stay right under any actions, %s', async (_name, together, length) => {
  succeeded.clear();
  const rounds = fc.array(fc.array(step, { minLength: Math.ceil(together / 2), maxLength: together }), {
    minLength: length / 2,
    maxLength: length,
  });
  await fc.assert(
    fc.asyncProperty(rounds, async (rounds) => {
      const world = await newWorld();
      for (const round of rounds) {
        await Promise.all(round.map((action) => run(world, action)));
        await check(world);
      }
    }),
    { seed: 20_270_106, numRuns: 8, endOnFailure: true },
  );
  expect([...succeeded]).toEqual(
    expect.arrayContaining(['add', 'move', 'split', 'spares', 'merge', 'trash', 'restore', 'undo']),
  );
});

test('bulk actions that cross each other do not deadlock', async () => {
  const owner = await arranger(server);
  const [left, right] = [await owner.addCollection(), await owner.addCollection()];
  await Promise.all([fill(server, left, 100), fill(server, right, 100)]);
  // A deadlock would be retried unseen, so every attempt at a move is counted. A rollback leaves a sequence alone.
  await server.sql(`
    create sequence attempts;
    create function count_attempt() returns trigger language plpgsql as $$ begin perform nextval('attempts'); return null; end $$;
    create trigger attempted before update on items execute function count_attempt()`);
  const [lefts, rights] = [idsOf(await owner.itemsIn(left)), idsOf(await owner.itemsIn(right))];
  const replies = await Promise.all(
    Array.from({ length: 8 }, (_, turn) => {
      const [ids, target] = turn % 2 ? [lefts, right] : [rights, left];
      return ok(
        owner.bulk({
          action: 'move',
          ids: ids.filter((_, index) => index % 4 === turn >> 1),
          collectionId: target.id,
        }),
      );
    }),
  );
  expect(replies.map(({ count }) => count)).toEqual(Array(8).fill(25));
  expect(await server.sql('select last_value from attempts')).toEqual([{ last_value: 8 }]);
});
