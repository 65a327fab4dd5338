import * as fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';
import { ok, serverForFile } from '#test/server.ts';

const server = await serverForFile();
const viewer = await server.signUp('viewer');
const ray = await server.signUp('ink_ray', { displayName: 'Rayén Okafor' });
const keys = await ray.addCollection({ name: 'Copper Age keys', mode: 'for_sale' });
const cards = await ray.addCollection({ name: 'Ember set' });
const comic = await ray.addItem(keys.id, {
  title: 'Night Wing Tales #001',
  category: 'comics',
  tags: ['First Print'],
});
await ray.addItem(cards.id, { title: 'Pokémon Charizard', details: { set: 'Base' } });
await ray.addItem(cards.id, { title: 'リザードン 旧裏', notes: 'Not a first print.' });
await ray.addItem(cards.id, { title: 'Медведь' });
await ray.addItem(cards.id, { title: 'Tiles of Lisbon' });
await ok(ray.post('/local/payouts/complete'));
await ok(ray.post('/listings', { itemId: comic.id, type: 'buy_now', priceCents: 4200, shippingCents: 0 }));

async function hits(query, client = viewer) {
  const results = await ok(client.get(`/search?${new URLSearchParams(query)}`));
  return Object.entries(results).flatMap(([kind, entries]) =>
    entries.map((entry) => `${kind}: ${entry.handle ?? entry.name ?? entry.title}`),
  );
}

const COMIC = ['items: Night Wing Tales #001', 'listings: Night Wing Tales #001'];
const CHARIZARD = ['items: Pokémon Charizard'];

async function addCrowd() {
  const crowd = await server.signUp('crowd', { interests: ['toys', 'games', 'other'] });
  const bulk = await crowd.addCollection({ name: 'Bulk', visibility: 'private' });
  const numbers = 'from generate_series(1, 2100) n';
  await server.sql(
    `insert into users (id, auth_id, handle, display_name, created_at) select uuidv7(), uuidv7(), 'later_' || n, 'Later', now() ${numbers}`,
  );
  await server.sql(
    `insert into collections (id, owner_id, name, mode, visibility, link_key, created_at)
     select uuidv7(), $1, 'Copper box ' || n, 'display_only', 'link', 'key', now() ${numbers}`,
    [crowd.id],
  );
  await server.sql(
    `insert into items (id, owner_id, collection_id, title, category, created_at, updated_at)
     select uuidv7(), $1, $2, 'Charizard charzard ' || n, 'comics', now(), now() ${numbers}`,
    [crowd.id, bulk.id],
  );
}

describe.each([
  ['among the newest rows', () => null],
  ['behind thousands of newer, hidden rows', addCrowd],
])('%s', (_, prepare) => {
  beforeAll(prepare);

  test.each([
    [{ q: '@INK_RAY' }, ['people: ink_ray']],
    [{ q: 'rayen oka' }, ['people: ink_ray']],
    [{ q: 'okafro' }, ['people: ink_ray']],
    [{ q: 'copper' }, ['collections: Copper Age keys']],
    [{ q: 'coper age' }, ['collections: Copper Age keys']],
    [{ q: 'POKEMON chari' }, CHARIZARD],
    [{ q: 'char base' }, CHARIZARD],
    [{ q: 'charzard' }, CHARIZARD],
    [{ q: 'pokemno charizzard' }, CHARIZARD],
    [{ q: 'ザード' }, ['items: リザードン 旧裏']],
    [{ q: 'медвидь' }, ['items: Медведь']],
    [{ q: '#first-print' }, COMIC],
    [{ q: 'night wing #1' }, COMIC],
    [{ q: 'nihgt wing' }, COMIC],
    [{ q: 'tiles' }, ['items: Tiles of Lisbon']],
    [{ q: 'night wing #2' }, []],
    [{ q: 'night', category: 'toys' }, []],
    [{ q: 'night', mode: 'display_only' }, []],
    [{ category: 'comics' }, ['people: ink_ray', 'people: viewer', 'collections: Copper Age keys', ...COMIC]],
    [{ mode: 'for_sale' }, ['collections: Copper Age keys', ...COMIC]],
    [{ type: 'buy_now', minCents: 4200, maxCents: 4200 }, [COMIC[1]]],
    [{ q: 'night', type: 'auction' }, []],
    [{ maxCents: 0 }, []],
    [{ q: '%' }, []],
  ])('%j finds %j', async (query, expected) => {
    expect(await hits(query)).toEqual(expected);
  });
});

test('no search is an error', async () => {
  const text = fc.oneof(
    fc.string({ unit: 'grapheme' }),
    fc.string({ unit: fc.constantFrom(..."abc'-#@&|!:*()\\ 0ᚠ\u1680\u3000") }),
  );
  const property = fc.asyncProperty(text, async (q) => {
    expect([200, 422]).toContain((await viewer.get(`/search?${new URLSearchParams({ q })}`)).status);
  });
  await fc.assert(property, { seed: 4, numRuns: 100 });
});

test("shelves hold others' public collections in the viewer's interests", async () => {
  const toys = await ray.addCollection({ name: 'Toy box' });
  await ray.addItem(toys.id, { category: 'toys' });
  await viewer.addItem((await viewer.addCollection()).id);
  for (const { id } of [keys, toys]) await ok(viewer.put(`/collections/${id}/follow`));
  const { fresh, popular } = await ok(viewer.get('/shelves'));
  expect(fresh.map(({ name }) => name)).toEqual(['Ember set', 'Copper Age keys']);
  expect(popular.map(({ name }) => name)).toEqual(['Copper Age keys']);
});

test('a block, a suspension and a deletion request each hide everything from search', async () => {
  const everything = async (client) =>
    (await Promise.all(['ink_ray', 'copper', 'night'].map((q) => hits({ q }, client)))).flat();
  await ok(ray.put(`/users/${viewer.id}/block`));
  expect(await everything(viewer)).toEqual([]);
  for (const standing of ['suspended', 'deletion_requested']) {
    expect(await everything(server.nobody)).toHaveLength(4);
    await server.sql(`update users set ${standing} = true where id = $1`, [ray.id]);
    expect(await everything(server.nobody)).toEqual([]);
    await server.sql(`update users set ${standing} = false where id = $1`, [ray.id]);
  }
});
