import { becomeSeller, completeCheckout, stockShop } from '../server/src/local/market_client.ts';
import { button, drawArtwork, expect, expectAccessible, field, ok, shown, test } from './support/fixtures.ts';
import { fillAddress, receiveInto, ship } from './support/market.ts';
import { newModerator } from './support/moderation.ts';

async function dealer(server, name, titles, facts = {}) {
  const who = await becomeSeller(await server.signUp(name));
  const pieces = [];
  for (const [index, title] of titles.entries()) {
    const photoUrls = [await who.addPhoto(await drawArtwork(title.length + index, 'trading_cards', 300))];
    pieces.push({ title, photoUrls, details: { set: 'Tides', number: `${title.length + index}` }, ...facts });
  }
  return Object.assign(who, {
    stock: await stockShop(who, pieces),
    keepers: await who.addCollection({ name: 'Keepers' }),
  });
}

const kept = async (who) =>
  (await ok(who.get(`/collections/${who.keepers.id}/items`))).items.map((item) => item.title).sort();
const THREE = ['Ash Warden', 'Frost Wing', 'Glass Owl'];

test('three $4 cards take one payment and one postage', async ({ server, open }) => {
  const mara = await dealer(server, 'mara', THREE, { priceCents: 400, private: { location: 'Blue box' } });
  const ann = await dealer(server, 'ann', []);
  const page = await open(ann, `listings/${mara.stock[0].listingId}`);
  await button(page, 'Add to basket').click();
  await button(page, 'Add more', 'tab').click();
  for (const title of THREE.slice(1)) {
    await button(page, title, 'checkbox').click();
    await expect(button(page, title, 'checkbox')).toBeChecked();
  }
  await button(page, 'In the basket', 'tab').click();
  await expectAccessible(page);
  await button(page, 'Check out 3 for $16.50').click();
  await fillAddress(page);
  await button(page, 'Pay $16.50').click();
  await expect(shown(page, /^Paid$/)).toBeVisible();

  const maraPage = await open(mara, 'activity?segment=sold');
  await button(maraPage, 'Ash Warden and 2 more').click();
  await expect(button(maraPage, 'Glass Owl')).toContainText(/Blue box.*page 1, pocket 3/);
  await expectAccessible(maraPage);
  await button(maraPage, 'Missing? Refund Frost Wing').click();
  await button(maraPage, 'Refund it').click();
  await expect(shown(page, 'Missing: $4.00 back to the buyer')).toBeVisible();
  await ship(maraPage);
  await receiveInto(page, 'Keepers');
  expect(await kept(ann)).toEqual(['Ash Warden', 'Glass Owl']);
});

test('two cards are traded for one and $5, after a counter', async ({ server, open }) => {
  test.slow();
  const mara = await dealer(server, 'mara', ['Glass Owl'], { priceCents: 1200 });
  const ann = await dealer(server, 'ann', ['Night Drifter', 'Star Moth'], { askingPriceCents: 600 });
  const annPage = await open(ann, `listings/${mara.stock[0].listingId}`);
  await button(annPage, 'Make an offer').click();
  await expect(field(annPage, 'Money you offer')).toHaveValue('12.00');
  await button(annPage, 'Add from your For Sale collections').click();
  for (const title of ['Night Drifter', 'Star Moth']) await button(annPage, title, 'checkbox').click();
  await expectAccessible(annPage);
  await button(annPage, 'Done, 2 picked').click();
  await expect(shown(annPage, /A swap is free.*cannot hold pieces/)).toBeVisible();
  await button(annPage, 'Send offer').click();
  await expect(shown(annPage, 'Waiting for an answer')).toBeVisible();

  const chat = await ok(mara.post('/conversations', { userId: ann.id }));
  const maraPage = await open(mara, `chats/${chat.id}`);
  await shown(maraPage, 'You get 2 pieces for “Glass Owl”').click();
  await button(maraPage, 'Counter').click();
  await field(maraPage, 'Money you offer').fill('5');
  await field(maraPage, 'Postage, once').fill('1');
  await expectAccessible(maraPage);
  await button(maraPage, 'Send counter').click();

  await button(annPage, 'See the counter').click();
  await expect(shown(annPage, '$5.60')).toBeVisible();
  await expectAccessible(annPage);
  await button(annPage, 'Accept').click();
  await button(annPage, 'Yes, accept').click();
  await button(annPage, 'Give your address').click();
  await fillAddress(annPage, 'Save address');
  await expect(shown(annPage, 'Nothing ships until they are too.')).toBeVisible();
  await expectAccessible(annPage);
  await button(maraPage, 'Give your address and pay').click();
  await fillAddress(maraPage);
  await button(maraPage, 'Pay $6.00').click();
  await expect(shown(maraPage, 'The seller will ship it and')).toBeVisible();

  for (const page of [annPage, maraPage]) {
    await button(page, 'The parcel you send').click();
    await ship(page);
    await button(page, 'The parcel you get').click();
  }
  for (const page of [annPage, maraPage]) await receiveInto(page, 'Keepers');
  expect([await kept(ann), await kept(mara)]).toEqual([['Glass Owl'], ['Night Drifter', 'Star Moth']]);

  for (const [page, stars] of [
    [annPage, '4 stars'],
    [maraPage, '5 stars'],
  ]) {
    await button(page, 'Write a review').click();
    await button(page, stars, 'radio').click();
    await field(page, 'How did it go?').fill(`Worth ${stars}.`);
    await button(page, 'Send review').click();
    await expect(button(page, 'Write a review')).toBeHidden();
  }
  await maraPage.goto(`/app/users/${mara.id}`);
  await maraPage.getByRole('link', { name: /4\.0 \(1\)/ }).click();
  await button(maraPage, 'Reply').click();
  await field(maraPage, 'Your reply').fill('Any time.');
  await button(maraPage, 'Send reply').click();
  await expect(maraPage.getByRole('dialog')).toBeHidden();
  await expect(shown(maraPage, 'Any time.')).toBeVisible();
  await expectAccessible(maraPage);
  expect((await ok(mara.get(`/users/${ann.id}/reputation`))).rating).toBe(5);
});

test('of two offers accepted for one last piece, the second is refused clearly', async ({ server, open }) => {
  const mara = await dealer(server, 'mara', ['Glass Owl'], { priceCents: 1200 });
  for (const cashCents of [900, 1000])
    await ok((await server.signUp()).post('/offers', { toUserId: mara.id, get: mara.stock, cashCents }));
  const page = await open(mara, 'activity?segment=offers');
  async function accept(amount) {
    await button(page, `You get ${amount} for “Glass Owl”`).click();
    await button(page, 'Accept').click();
    await button(page, 'Yes, accept').click();
  }
  await accept('$10.00');
  await expect(button(page, 'The parcel you send')).toBeVisible();
  await button(page, 'Back').click();
  await expectAccessible(page);
  await accept('$9.00');
  await expect(shown(page, '“Glass Owl” is promised in another accepted offer')).toBeVisible();
});

test('a moderator sees what was traded and the notes, and records a default', async ({ server, open }) => {
  const [mara, ann] = [
    await dealer(server, 'mara', ['Glass Owl'], { notes: 'Pack fresh' }),
    await dealer(server, 'ann', ['Star Moth']),
  ];
  const { id: offerId } = await ok(
    ann.post('/offers', { toUserId: mara.id, get: mara.stock, give: ann.stock, cashCents: 0 }),
  );
  await ok(mara.post(`/offers/${offerId}/accept`));
  const [owed, sent] = [await completeCheckout(ann, { offerId }), await completeCheckout(mara, { offerId })];
  await ok(ann.post(`/orders/${sent.id}/ship`, { carrier: 'USPS', tracking: '9400' }));
  await ok(ann.post(`/orders/${owed.id}/notes`, { text: 'Mine went on Monday' }));
  await server.advance(7 * 24 * 3600);

  const page = await open(await newModerator(server), 'moderation');
  await button(page, 'Orders', 'tab').click();
  await expect(shown(page, 'Mine went on Monday')).toBeVisible();
  await button(page, 'Glass Owl').click();
  await expect(shown(page, 'Pack fresh')).toBeVisible();
  await expectAccessible(page);
  await page.keyboard.press('Escape');
  for (const choice of ['Record the default', 'Suspend the seller'])
    await button(page, choice, 'switch').click();
  await expectAccessible(page);
  await button(page, 'Call it off').click();
  await button(page, 'Yes, call it off').click();
  await expect(shown(page, 'Settled.')).toBeVisible();
  expect((await ok(mara.get('/me'))).suspended).toBe(true);
});

test('a basket is filled from a collection, at the seller’s postage for further pieces', async ({
  server,
  open,
}) => {
  const mara = await dealer(server, 'mara', THREE, { priceCents: 400 });
  const settings = await open(mara, 'settings/postage');
  await field(settings, 'Postage for each further piece').fill('0,25');
  await button(settings, 'Save').click();
  await expect(shown(settings, /saved\./i)).toBeVisible();
  const { collectionId } = await ok(mara.get(`/items/${mara.stock[0].itemId}`));
  const page = await open(await server.signUp(), `collections/${collectionId}`);
  await expect(button(page, 'Make an offer')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Fill a basket').click();
  for (const title of THREE) await button(page, title, 'checkbox').click();
  await expect(button(page, 'Check out 3 for $17.00')).toBeVisible();
  await expectAccessible(page);
});

test('Take all fills a basket, or an offer at the asking prices where some are not listed', async ({
  server,
  open,
}) => {
  const titles = ['Kelp Sprite', 'Dune Golem', 'Moss Giant'];
  await dealer(server, 'mara', titles, { priceCents: 400 });
  await dealer(server, 'kai', titles.slice(0, 2), { askingPriceCents: 350, quantity: 2 });
  const ann = await server.signUp('ann');
  for (const title of titles) await ok(ann.post('/wants', { title, category: 'trading_cards' }));
  const page = await open(ann, 'wants');
  await expect(button(page, 'Take all 3')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Take all 3').click();
  await expect(button(page, 'Check out 3 for $16.50')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Take all 2').click();
  await expect(field(page, 'Money you offer')).toHaveValue('7.00');
  await expect(shown(page, 'You want this')).toHaveCount(2);
  await expectAccessible(page);
});
