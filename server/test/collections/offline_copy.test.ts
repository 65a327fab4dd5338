import { ItemSort } from '@vitrine/domain/collections/item_search';
import {
  countFacets,
  countItems,
  entryOf,
  findEntries,
  markTwins,
} from '@vitrine/domain/collections/offline/finding';
import { inOrder } from '@vitrine/domain/collections/offline/ordering';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { ok, serverForFile } from '#test/server.ts';
import { fillCollection } from '../../../bench/support/large_collection.ts';
import { shelvesOn } from './shelf.ts';

const server = await serverForFile();
const shelf = shelvesOn(server);

const any = fc.constantFrom;
const some = (fields, requiredKeys = []) => fc.record(fields, { requiredKeys, noNullPrototype: true });
const ask = (owner, path, query) =>
  ok(owner.get(`/me/items${path}?${new URLSearchParams(JSON.parse(JSON.stringify(query)))}`));

async function download(owner, held = []) {
  const parts = [];
  do {
    const { version: have, nextCursor } = held[parts.length] ?? {};
    parts.push(
      await ask(owner, '/copy', { cursor: parts.at(-1)?.nextCursor, until: nextCursor ?? undefined, have }),
    );
  } while (parts.at(-1).nextCursor);
  return parts;
}

test('the copy on a device answers any search, filter and sort as the server does', async () => {
  const [set, variant, language] = [
    any('Tides', 'Base 1', 'SV: 151'),
    any('Holo', 'Foil'),
    any('German', 'EN'),
  ];
  const [condition, year, cents] = [any('mint', 'good', 'poor'), any(1999, 2001), any(0, 5, 400, 50_000)];
  const item = some(
    {
      title: any('Reef King', 'Étagère #10', 'Tide Drifter #2', 'ピカ 100%', 'reef  queen 007'),
      condition,
      year,
      quantity: any(1, 3),
      tags: fc.subarray(['holo', 'première', '1st']),
      grade: any({ grader: 'PSA', grade: '9' }, { grader: '', grade: '8.5' }),
      barcode: any('0 36000 29145 2'),
      notes: any('See #rare, 1 crease'),
      askingPriceCents: cents,
      details: some({ set, variant, language, number: any('1', '001/102', '2A', '#10', 'TG01') }),
      private: some({
        pricePaidCents: cents,
        valueCents: cents,
        currency: any('EUR', 'ZAR'),
        location: any('Attic 10', 'Attic 2'),
        fields: any({ Artist: 'Arita' }),
      }),
    },
    ['title'],
  );
  const { owner, added } = await shelf(await fc.sample(item, { seed: 3, numRuns: 60 }), { mode: 'for_sale' });
  for (const { id, quantity } of added.slice(0, 8)) await ok(owner.post(`/items/${id}/sales`, { quantity }));
  const entries = markTwins((await download(owner)).flatMap((part) => part.items.map(entryOf)));

  const q = any(
    '',
    '',
    ...'reef|drfiter|etagere|#1|#2|#tg1|#holo#prem|#rare|#1st|attic reef|aritta|ピカ|%|psa 9|036000291452|199'.split(
      '|',
    ),
  );
  const [flag, grade, tag] = [fc.boolean(), any('PSA 9', '8.5'), any('Holo')];
  const filters = {
    set,
    variant,
    language,
    condition,
    year,
    grade,
    tag,
    graded: flag,
    duplicates: flag,
    sold: flag,
  };
  const questions = fc.subarray(Object.entries(filters), { maxLength: 2 }).chain((chosen) =>
    fc.record({
      ...Object.fromEntries(chosen),
      q,
      sort: any(...ItemSort.options),
      order: any('asc', 'desc'),
    }),
  );
  let answered = 0;
  for (const question of await fc.sample(questions, { seed: 3, numRuns: 200 })) {
    const items = inOrder(findEntries(entries, question), question.sort, question.order, 'USD');
    const [page, count, facets] = await Promise.all(
      ['', '/count', '/facets'].map((path) => ask(owner, path, { ...question, limit: 100 })),
    );
    const byCurrency = ({ totals, ...rest }) => [rest, new Set(totals)];
    const said = JSON.stringify(question);
    expect(items, said).toEqual(page.items);
    expect(byCurrency({ totals: [], ...countItems(items) }), said).toEqual(byCurrency(count));
    expect(countFacets(entries, question), said).toEqual(facets);
    answered += Number(items.length > 1);
  }
  expect(answered).toBeGreaterThan(80);
});

test('a change or a deletion sends only its own part again', async () => {
  const { owner, collection } = await shelf([]);
  await fillCollection(server.settings.DATABASE_URL, collection, 1700, [await owner.addPhoto()]);
  const parts = await download(owner);
  expect(new Set(parts.flatMap(({ items }) => items.map(({ id }) => id))).size).toBe(1700);
  await ok(owner.delete(`/items/${parts[0].items[3].id}`));
  await ok(owner.patch(`/items/${parts[2].items[0].id}`, { private: { note: 'Bent' } }));
  expect((await download(owner, parts)).map(({ items }) => items?.length)).toEqual([
    499,
    undefined,
    500,
    undefined,
  ]);
});

test('a part of wordy items ends early', async () => {
  const fields = Object.fromEntries(
    Array.from({ length: 60 }, (_, at) => [`Part ${at}`, 'word '.repeat(999)]),
  );
  const { owner } = await shelf(Array(3).fill({ private: { fields } }));
  expect((await download(owner)).map(({ items }) => items.length)).toEqual([2, 1]);
});
