import { describe, expect, test } from 'vitest';
import { becomeSeller } from '#test/market.ts';
import { ok, serverForFile } from '#test/server.ts';
import { arranger, fill, idsOf, refusal } from './support.ts';

const server = await serverForFile();
const [owner, stranger] = [await arranger(server), await arranger(server)];

describe('choosing items', () => {
  test('all that match are taken, less the exceptions, from one collection or all', async () => {
    const me = await arranger(server);
    const [binder, box] = [await me.addCollection(), await me.addCollection()];
    const [holo, spared, plain, elsewhere] = [
      await me.add(binder, { title: 'Reef King', year: 1999 }),
      await me.add(binder, { title: 'Reef Queen', year: 1999 }),
      await me.add(binder, { title: 'Reef Jack', year: 2001 }),
      await me.add(box, { title: 'Reef Ace', year: 1999 }),
    ];
    await stranger.add(await stranger.addCollection(), { title: 'Reef Two', year: 1999 });
    const matching = { q: 'reef', year: 1999, except: [spared.id] };
    await ok(me.bulk({ action: 'tag', add: ['a'], matching: { ...matching, collectionId: binder.id } }));
    expect(await ok(me.bulk({ action: 'tag', add: ['b'], matching }))).toMatchObject({
      count: 2,
      description: 'Added #b to 2 items',
    });
    const tags = await Promise.all(
      [holo, spared, plain, elsewhere].map(async (item) => (await me.item(item)).tags),
    );
    expect(tags).toEqual([['a', 'b'], [], [], ['b']]);
  });

  test('more items than one batch holds are split, moved and put back', async () => {
    const [from, to] = [await owner.addCollection(), await owner.addCollection()];
    await fill(server, from, 4500);
    const move = { action: 'move', matching: { collectionId: from.id }, collectionId: to.id };
    const spares = await ok(owner.bulk({ ...move, sparesOnly: true }));
    const socket = await server.connect(owner);
    const rest = await ok(owner.bulk(move));
    await expect
      .poll(() =>
        socket.received.filter(({ event }) => event === 'bulk:progress').map(({ payload }) => payload),
      )
      .toEqual([
        { done: 2000, total: 4500 },
        { done: 4000, total: 4500 },
        // Half of them then rejoin their spares.
        { done: 2000, total: 2250 },
      ]);
    expect([await owner.counts(from), await owner.counts(to)]).toEqual([
      [0, 0],
      [4500, 6750],
    ]);
    expect(await ok(owner.undo(rest))).toEqual({ count: 4500, kept: 0 });
    expect(await ok(owner.undo(spares))).toEqual({ count: 2250, kept: 0 });
    expect([await owner.counts(from), await owner.counts(to)]).toEqual([
      [4500, 6750],
      [0, 0],
    ]);
  }, 120_000);

  test.each([
    ['no selection', { action: 'trash' }],
    ['two selections', { action: 'trash', ids: [crypto.randomUUID()], matching: {} }],
    ['a misspelt filter', { action: 'trash', matching: { tags: 'holo' } }],
    ['no tag', { action: 'tag', matching: {}, add: ['#'] }],
    ['no field', { action: 'edit', matching: {}, changes: {} }],
    ['an unknown field', { action: 'edit', matching: {}, changes: { colour: 'red' } }],
    [
      'a change too long to repeat',
      {
        action: 'edit',
        matching: {},
        changes: { private: { fields: Object.fromEntries([1, 2, 3, 4].map((n) => [n, 'x'.repeat(5000)])) } },
      },
    ],
    ['pieces of many', { action: 'move', matching: {}, pieces: 1, collectionId: crypto.randomUUID() }],
  ])('%s is refused as invalid', async (_name, body) => {
    expect(await refusal(owner.bulk(body))).toBe('422 invalid');
  });

  test("one item that is missing or another's changes nothing", async () => {
    const [mine, theirs] = [await owner.addCollection(), await stranger.addCollection()];
    const hidden = await stranger.addCollection({ visibility: 'private' });
    const [own, other, unseen] = [
      await owner.add(mine),
      await stranger.add(theirs),
      await stranger.add(hidden),
    ];
    for (const action of [
      { action: 'move', collectionId: mine.id },
      { action: 'tag', add: ['x'] },
      { action: 'edit', changes: { year: 1990 } },
      { action: 'trash' },
      { action: 'restore' },
      { action: 'erase' },
    ]) {
      expect(await refusal(owner.bulk({ ...action, ids: idsOf(own, other) }))).toBe('403 not_owner');
      expect(await refusal(owner.bulk({ ...action, ids: idsOf(own, unseen) }))).toBe('404 not_found');
      expect(await refusal(owner.bulk({ ...action, ids: [own.id, crypto.randomUUID()] }))).toBe(
        '404 not_found',
      );
      expect(await refusal(owner.bulk({ ...action, matching: { collectionId: theirs.id } }))).toBe(
        '403 not_owner',
      );
    }
    expect(await refusal(owner.bulk({ action: 'move', ids: [own.id], collectionId: theirs.id }))).toBe(
      '403 not_owner',
    );
    expect([await owner.item(own), await stranger.item(other)]).toEqual([own, other]);
    expect(await ok(owner.post('/items/bulk/summary', { ids: idsOf(other, unseen) }))).toEqual({
      items: 0,
      sources: [],
      categories: [],
      tags: [],
    });
  });

  test('a summary counts by collection, for the question about widening', async () => {
    const hidden = await owner.addCollection({ visibility: 'private' });
    const items = [
      await owner.add(hidden, { quantity: 4, tags: ['holo', 'slab'] }),
      await owner.add(hidden, { tags: ['slab'] }),
    ];
    expect(await ok(owner.post('/items/bulk/summary', { ids: idsOf(items) }))).toEqual({
      items: 2,
      sources: [
        {
          id: hidden.id,
          visibility: 'private',
          hiddenPrices: 0,
          items: 2,
          pieces: 5,
          withSpares: 1,
          spares: 3,
        },
      ],
      categories: ['trading_cards'],
      tags: [
        { tag: 'slab', count: 2 },
        { tag: 'holo', count: 1 },
      ],
    });
  });
});

describe('editing', () => {
  test('public, per-kind and private fields change, and those beside them stay', async () => {
    const item = await owner.add(await owner.addCollection(), {
      details: { set: 'Tides', number: '2', variant: 'Holo' },
      private: { note: 'Gift', fields: { Artist: 'Okafor', Sleeve: 'Yes' } },
    });
    const changes = {
      condition: 'good',
      grade: { grader: 'PSA', grade: '6' },
      details: { set: 'Orbit', variant: null },
      private: { pricePaidCents: 450, fields: { Sleeve: '', Box: '3' } },
    };
    await ok(owner.bulk({ action: 'edit', ids: [item.id], changes }));
    expect(await owner.item(item)).toEqual({
      ...item,
      ...changes,
      fieldOrder: ['Artist', 'Box'],
      details: { set: 'Orbit', number: '2' },
      private: { note: 'Gift', pricePaidCents: 450, currency: 'USD', fields: { Artist: 'Okafor', Box: '3' } },
    });
  });

  test('an item that cannot take the change stops it for all, and is named', async () => {
    const shelf = await owner.addCollection();
    const tags = Array.from({ length: 30 }, (_, index) => `t${index}`);
    const items = [
      await owner.add(shelf),
      await owner.add(shelf, { title: 'Full', tags, private: { valueCents: 900 } }),
    ];
    const tagging = await owner.bulk({ action: 'tag', ids: idsOf(items), add: ['more'] });
    const pricing = await owner.bulk({
      action: 'edit',
      ids: idsOf(items),
      changes: { private: { pricePaidCents: 500, currency: 'EUR' } },
    });
    expect([tagging.body.message, pricing.body.message]).toEqual([
      '“Full” would have more than 30 tags.',
      '“Full” has another amount in USD, so this one cannot be in EUR.',
    ]);
    expect(await owner.itemsIn(shelf)).toEqual(items);
  });
});

describe('moving some of the pieces', () => {
  const facts = {
    quantity: 5,
    tags: ['holo'],
    details: { set: 'Tides' },
    private: { pricePaidCents: 200, currency: 'EUR' },
  };

  test('a split keeps photos, facts and the cost per piece', async () => {
    const [from, to] = [await owner.addCollection(), await owner.addCollection()];
    const item = await owner.add(from, facts);
    const move = { action: 'move', ids: [item.id], collectionId: to.id };
    expect(await refusal(owner.bulk({ ...move, pieces: 6 }))).toBe('409 too_few_pieces');
    await ok(owner.bulk({ ...move, pieces: 2 }));
    const [part] = await owner.itemsIn(to);
    expect(part).toEqual({
      ...item,
      id: part.id,
      createdAt: part.createdAt,
      collectionId: to.id,
      quantity: 2,
    });
    expect(await owner.item(item)).toEqual({ ...item, quantity: 3 });
    await ok(owner.bulk({ ...move, pieces: 3 }));
    expect(idsOf(await owner.itemsIn(to))).toEqual(idsOf(part));
  });

  test('"spares only" leaves one of each, and the totals as they were', async () => {
    const me = await arranger(server);
    const [binder, shop] = [
      await me.addCollection(),
      await me.addCollection({ name: 'Doubles', mode: 'for_sale' }),
    ];
    for (const quantity of [1, 2, 5])
      await me.add(binder, { ...facts, quantity, details: { number: quantity } });
    const { pieces, totals } = await me.read('/me/items/count');
    const moved = await ok(
      me.bulk({
        action: 'move',
        matching: { collectionId: binder.id },
        collectionId: shop.id,
        sparesOnly: true,
      }),
    );
    expect(moved.description).toBe('Moved 5 spares to Doubles');
    expect([await me.counts(binder), await me.counts(shop)]).toEqual([
      [3, 3],
      [2, 5],
    ]);
    expect(await me.read('/me/items/count')).toEqual({ items: 5, pieces, totals });
  });
});

describe('items that listings hold', async () => {
  const seller = await arranger(server, await becomeSeller(await server.signUp()));
  async function stock() {
    const [shop, binder] = [await seller.addCollection({ mode: 'for_sale' }), await seller.addCollection()];
    const [free, held] = [
      await seller.add(shop),
      await seller.add(shop, { title: 'Reef King', quantity: 3 }),
    ];
    const listing = await ok(
      seller.post('/listings', { itemId: held.id, type: 'buy_now', priceCents: 900, shippingCents: 0 }),
    );
    return { shop, binder, free, held, listing, ids: idsOf(free, held) };
  }

  test('refuse, naming their listings, unless they are left out', async () => {
    const { shop, binder, free, listing, ids } = await stock();
    const actions = [
      { action: 'tag', add: ['x'] },
      { action: 'edit', changes: { details: { set: 'Orbit' } } },
      { action: 'move', collectionId: binder.id },
      { action: 'trash' },
    ];
    const named = { status: 409, body: { listings: [{ id: listing.id, title: 'Reef King' }] } };
    for (const action of actions) expect(await seller.bulk({ ...action, ids })).toMatchObject(named);
    expect(await seller.merge(shop, binder)).toMatchObject(named);
    expect(await seller.item(free)).toEqual(free);
    for (const action of actions)
      expect((await ok(seller.bulk({ ...action, ids, skipListed: true }))).count).toBe(1);
  });

  test('still take private edits, give up their spares, and go to another For Sale collection', async () => {
    const { binder, held, listing, ids } = await stock();
    await ok(seller.bulk({ action: 'edit', ids, changes: { private: { location: 'Case 2' } } }));
    await ok(seller.bulk({ action: 'move', ids, collectionId: binder.id, sparesOnly: true }));
    await ok(
      seller.bulk({
        action: 'move',
        ids,
        collectionId: (await seller.addCollection({ mode: 'for_sale' })).id,
      }),
    );
    expect(await seller.item(held)).toMatchObject({ quantity: 1, listing: { id: listing.id } });
    expect(await seller.itemsIn(binder)).toMatchObject([{ quantity: 2, listing: null }]);
  });

  test('stop an Undo that would take them out of For Sale', async () => {
    const { shop, binder } = await stock();
    const item = await seller.add(binder, { quantity: 2 });
    const moved = await ok(seller.bulk({ action: 'move', ids: [item.id], collectionId: shop.id, pieces: 1 }));
    const part = (await seller.itemsIn(shop)).at(-1);
    await ok(
      seller.post('/listings', { itemId: part.id, type: 'buy_now', priceCents: 900, shippingCents: 0 }),
    );
    expect(await refusal(seller.undo(moved))).toBe('409 held_by_listing');
    expect(await seller.counts(binder)).toEqual([1, 1]);
  });
});

test('photo URLs end when items are hidden or trashed, and last when nobody loses sight of them', async () => {
  const [open, alsoOpen, hidden] = await Promise.all(
    ['community', 'community', 'private'].map((visibility) => owner.addCollection({ visibility })),
  );
  const items = await Promise.all([1, 2, 3].map(() => owner.addItem(open.id)));
  await ok(owner.bulk({ action: 'move', ids: idsOf(items), collectionId: alsoOpen.id }));
  await ok(owner.bulk({ action: 'move', ids: [items[1].id], collectionId: hidden.id }));
  await ok(owner.bulk({ action: 'trash', ids: [items[2].id] }));
  const replies = await Promise.all(items.map(({ photoUrls }) => stranger.get(photoUrls[0])));
  expect(replies.map(({ status }) => status)).toEqual([200, 404, 404]);
});
