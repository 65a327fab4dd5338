import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { ok, serverForFile } from '#test/server.ts';

const server = await serverForFile();

async function shelf(items = [], owner) {
  owner ??= await server.signUp();
  const collection = await owner.addCollection();
  const photoUrls = [await owner.addPhoto()];
  const added = [];
  for (const fields of items) added.push(await owner.addItem(collection.id, { photoUrls, ...fields }));
  return { owner, collection, added, read: () => ok(owner.get(`/collections/${collection.id}/stats`)) };
}

const priced = (quantity, pricePaidCents, valueCents, currency) => ({
  quantity,
  private: { pricePaidCents, valueCents, currency },
});

test('two at $20 and two at $2 total $44, and euros are totalled apart', async () => {
  const { read } = await shelf([priced(2, 2000), priced(2, 200), priced(3, 500, 700, 'EUR'), {}]);
  const stats = await read();
  expect(stats).toMatchObject({ items: 4, pieces: 8, itemsWith: { paid: 3, value: 1, both: 1 } });
  expect(stats.paidCents).toEqual({ USD: 4400, EUR: 1500 });
  expect(stats.valueCents).toEqual({ EUR: 2100 });
});

test('the gain compares only the items that have both a price paid and a value', async () => {
  const { read } = await shelf([
    priced(2, 1000, 800),
    priced(1, 0, 300),
    priced(1, null, 90_000),
    priced(1, 5000),
  ]);
  expect((await read()).gainCents).toEqual({ USD: -100 });
});

test('an empty collection has empty totals', async () => {
  expect(await (await shelf()).read()).toEqual({
    items: 0,
    spares: 0,
    comparedPaidCents: {},
    pieces: 0,
    paidCents: {},
    valueCents: {},
    gainCents: {},
    itemsWith: { paid: 0, value: 0, both: 0 },
    by: { category: [], condition: [], set: [], year: [] },
    soldElsewhere: { pieces: 0, priceCents: {} },
  });
});

test('the trash and what is sold out count for nothing, and sales are totalled by currency', async () => {
  const { owner, added, read } = await shelf([priced(1, 100), priced(1, 20), priced(3, 4)]);
  await ok(owner.post(`/items/${added[0].id}/sales`, { priceCents: 900 }));
  await ok(owner.post(`/items/${added[2].id}/sales`, { priceCents: 50, currency: 'EUR' }));
  await ok(owner.post(`/items/${added[2].id}/sales`, { kind: 'traded' }));
  await ok(owner.delete(`/items/${added[1].id}`));
  const { items, pieces, paidCents, soldElsewhere } = await read();
  expect({ items, pieces, paidCents }).toEqual({ items: 1, pieces: 1, paidCents: { USD: 4 } });
  expect(soldElsewhere).toEqual({ pieces: 3, priceCents: { USD: 900, EUR: 50 } });
});

test("all that one owns spans collections, but not trashed ones or other people's", async () => {
  const { owner } = await shelf([priced(1, 100)]);
  await shelf([priced(2, 10)], owner);
  await ok(owner.delete(`/collections/${(await shelf([priced(1, 7)], owner)).collection.id}`));
  await shelf([priced(1, 3)]);
  expect(await ok(owner.get('/me/stats'))).toMatchObject({ items: 2, pieces: 3, paidCents: { USD: 120 } });
});

test('only the owner may read them', async () => {
  const { owner, collection } = await shelf();
  const stranger = await server.signUp();
  const path = `/collections/${collection.id}/stats`;
  expect((await server.nobody.get(path)).status).toBe(401);
  expect((await stranger.get(path)).status).toBe(403);
  await ok(owner.patch(`/collections/${collection.id}`, { visibility: 'private' }));
  expect((await stranger.get(path)).status).toBe(404);
});

test('every breakdown adds up to the whole, and each group is what its filter finds', async () => {
  const maybe = (...values) => fc.constantFrom(undefined, ...values);
  const item = fc.record({
    category: fc.constantFrom('comics', 'toys'),
    condition: fc.constantFrom('mint', 'poor'),
    year: maybe(1999, 2001),
    quantity: fc.integer({ min: 1, max: 5 }),
    details: fc.record({ set: maybe('Tides', '1999'), series: maybe('Tides', '100% 星') }),
    private: fc.record({ pricePaidCents: maybe(0, 199), valueCents: maybe(4200), currency: maybe('EUR') }),
  });
  const sum = (entries, pick) => entries.reduce((total, entry) => total + (pick(entry) ?? 0), 0);
  const measures = [
    (tally) => tally.items,
    (tally) => tally.pieces,
    (tally) => tally.paidCents.EUR,
    (tally) => tally.valueCents.USD,
  ];
  await fc.assert(
    fc.asyncProperty(fc.array(item, { minLength: 1, maxLength: 10 }), async (items) => {
      const { owner, collection, read } = await shelf(items);
      const stats = await read();
      const inEuros = items.filter((entry) => entry.private.currency);
      expect(stats.paidCents.EUR ?? 0).toBe(
        sum(inEuros, (entry) => (entry.private.pricePaidCents ?? 0) * entry.quantity),
      );
      for (const [breakdown, groups] of Object.entries(stats.by)) {
        for (const measure of measures) expect(sum(groups, measure)).toBe(measure(stats) ?? 0);
        for (const { value, items, pieces } of groups.filter((group) => group.value !== null)) {
          const filter = new URLSearchParams({ [breakdown]: value });
          expect(await ok(owner.get(`/collections/${collection.id}/count?${filter}`))).toMatchObject({
            items,
            pieces,
          });
        }
      }
    }),
    { seed: 44, numRuns: 6 },
  );
});

test('spares are still spares in another collection', async () => {
  const { owner, added, read } = await shelf([{ title: 'Reef King', quantity: 3 }, { title: 'Star Moth' }]);
  const doubles = await owner.addCollection({ name: 'Doubles' });
  await ok(
    owner.post('/items/bulk', {
      action: 'move',
      ids: [added[0].id],
      collectionId: doubles.id,
      sparesOnly: true,
    }),
  );
  expect(await ok(owner.get('/me/stats'))).toMatchObject({ items: 3, pieces: 4, spares: 2 });
  expect((await read()).spares).toBe(0);
});

test('the gain comes with the total that it is measured from', async () => {
  const { read } = await shelf([priced(2, 1000, 700), priced(1, 50), priced(1, undefined, 9000)]);
  expect(await read()).toMatchObject({ comparedPaidCents: { USD: 2000 }, gainCents: { USD: -600 } });
});
