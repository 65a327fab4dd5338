import { expect, test } from 'vitest';
import { becomeSeller, bid, DAY } from '#test/market.ts';
import { ok, serverForFile } from '#test/server.ts';

const server = await serverForFile();

test('after each kind of change, a page that was read before shows what the item itself does', async () => {
  const [owner, visitor] = [await becomeSeller(await server.signUp()), await server.signUp()];
  const shelf = `/collections/${(await owner.addCollection()).id}`;
  const { id, title, category } = await owner.addItem(shelf.split('/')[2], {
    askingPriceCents: 500,
    private: { note: 'Mine' },
  });
  let listing;
  const changes = {
    nothing: () => undefined,
    edit: () => ok(owner.patch(`/items/${id}`, { notes: 'Edited' })),
    mode: () => ok(owner.patch(shelf, { mode: 'for_sale' })),
    pocket: () => ok(owner.put(`${shelf}/pockets`, { moves: [{ itemId: id, pocket: 7 }] })),
    listing: async () =>
      (listing = await ok(
        owner.post('/listings', {
          itemId: id,
          type: 'auction',
          startBidCents: 100,
          durationDays: 7,
          shippingCents: 0,
        }),
      )),
    bid: () => ok(bid(visitor, listing, 900)),
    want: () => ok(visitor.post('/wants', { title, category })),
    'photo URL': () => server.sql('select revoke_media(photo_ids) from items where id = $1', [id]),
    day: () => server.advance(DAY),
  };
  let before;
  for (const [name, change] of Object.entries(changes)) {
    await change();
    const viewers = [owner, visitor, server.nobody];
    const fromPages = [];
    for (const viewer of viewers) fromPages.push(...(await ok(viewer.get(`${shelf}/items`))).items);
    expect(fromPages, name).toEqual(
      await Promise.all(viewers.map((viewer) => ok(viewer.get(`/items/${id}`)))),
    );
    expect(fromPages, name).not.toEqual(before);
    before = fromPages;
  }
});
