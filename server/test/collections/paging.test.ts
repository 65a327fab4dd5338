import { ItemSort, SortOrder } from '@vitrine/domain/collections/item_search';
import { expect, test } from 'vitest';
import { ok, serverForFile } from '#test/server.ts';
import { fillCollection } from '../../../bench/support/large_collection.ts';

const COUNT = 5000;

const server = await serverForFile();
const owner = await server.signUp();
const collection = await owner.addCollection();
const photoUrls = [await owner.addPhoto()];
await fillCollection(server.settings.DATABASE_URL, collection, COUNT, photoUrls);
await server.sql("update items set title = 'Same', details = '{}' where details ->> 'number' like '%7'");

const NUMERIC_VALUES = {
  pocket: (item) => item.pocket,
  year: (item) => item.year,
  quantity: (item) => item.quantity,
  paid: (item) => item.private.pricePaidCents,
  value: (item) => item.private.valueCents,
  number: (item) => item.details.number && Number(item.details.number),
};

test.each(ItemSort.options.flatMap((sort) => SortOrder.options.map((order) => [sort, order])))(
  'paging by %s, %s, repeats and skips nothing while items are added',
  async (sort, order) => {
    const before = (await server.sql('select id from items')).map((row) => row.id);
    const seen = [];
    let cursor = '';
    for (let turn = 0; cursor !== null; turn++) {
      const [page] = await Promise.all([
        ok(
          owner.get(
            `/collections/${collection.id}/items?limit=100&sort=${sort}&order=${order}&cursor=${cursor}`,
          ),
        ),
        turn % 8 === 1 &&
          owner.addItem(collection.id, { photoUrls, title: 'Same', year: turn % 16 === 1 ? 1999 : null }),
      ]);
      seen.push(...page.items);
      cursor = page.nextCursor;
    }

    const ids = new Set(seen.map((item) => item.id));
    expect(ids.size).toBe(seen.length);
    expect(before.filter((id) => !ids.has(id))).toEqual([]);
    if (!(sort in NUMERIC_VALUES)) return;
    const ranks = seen
      .map(NUMERIC_VALUES[sort])
      .map((value) => (value == null ? Infinity : order === 'asc' ? value : -value));
    expect(ranks).toEqual(ranks.toSorted((a, b) => a - b || 0));
  },
);

test('the offline index comes in parts that hold every item once', async () => {
  const ids = [];
  for (let query = ''; query !== null;) {
    const { shelves, nextCursor } = await ok(owner.get(`/me/items/index${query}`));
    ids.push(...shelves.flatMap((shelf) => shelf.rows.map(([id]) => id)));
    query = nextCursor && `?cursor=${nextCursor}`;
  }
  expect(ids).toEqual((await server.sql('select id from items order by id')).map((row) => row.id));
});
