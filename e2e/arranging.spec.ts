import { fillCollection } from '../bench/support/large_collection.ts';
import { becomeSeller } from '../server/src/local/market_client.ts';
import {
  button,
  drawArtwork,
  expect,
  expectAccessible,
  field,
  ok,
  pickFiles,
  shown,
  test,
} from './support/fixtures.ts';

const tiles = (page) => page.getByTestId('item-tile').filter({ visible: true });
const read = (owner, { id }) => ok(owner.get(`/collections/${id}`));
const itemsIn = async (owner, { id }) => (await ok(owner.get(`/collections/${id}/items?order=asc`))).items;

async function binderOf(server, facts = {}) {
  const owner = await server.signUp();
  const binder = await owner.addCollection({ name: 'Binder', ...facts });
  const items = [
    await owner.addItem(binder.id, { title: 'Reef King', quantity: 3, tags: ['holo'] }),
    await owner.addItem(binder.id, { title: 'Dune Coil', year: 1999 }),
  ];
  return { owner, binder, items, path: `collections/${binder.id}` };
}

async function selectAll(page, count) {
  await button(page, 'Select items').click();
  await button(page, 'Select all').click();
  await expect(shown(page, `${count} selected`)).toBeVisible();
}

async function choose(page, select, collection) {
  await button(page, `${select}: Choose`).click();
  await button(page, collection, 'radio').click();
}

test('a taken name shows by its field, and the rest of the form is kept', async ({ server, open }) => {
  const { owner } = await binderOf(server);
  const page = await open(owner, 'collection-editor');
  await field(page, 'Name').fill('BINDER');
  await button(page, 'For Sale', 'radio').click();
  await pickFiles(page, button(page, 'Upload a photo'), [await drawArtwork(3)]);
  await expect(button(page, 'Use the mosaic')).toBeEnabled();
  await button(page, 'Save').click();
  await expect(page.getByRole('main').getByRole('alert')).toHaveText(
    'You already have a collection with this name.',
  );
  await expectAccessible(page);
  await field(page, 'Name').fill('Doubles');
  await button(page, 'Save').click();
  await expect(button(page, 'Add items')).toBeVisible();
  const { items } = await ok(owner.get(`/users/${owner.id}/collections`));
  expect(items[1]).toMatchObject({
    name: 'Doubles',
    mode: 'for_sale',
    coverUrl: expect.stringContaining('/media/'),
  });
});

test('a private collection goes For Sale only after a question, with a cover from an item', async ({
  server,
  open,
}) => {
  const { owner, binder, items, path } = await binderOf(server, { visibility: 'private' });
  const page = await open(owner, path);
  await button(page, 'Edit').click();
  await button(page, 'Pick an item').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Dune Coil' }).click();
  await button(page, 'For Sale', 'radio').click();
  await expect(shown(page, /The collection will become Public/)).toBeVisible();
  await button(page, 'Save').click();
  await expect(shown(page, 'Show 2 items to more people?')).toBeVisible();
  await button(page, 'Cancel').click();
  expect(await read(owner, binder)).toMatchObject({ visibility: 'private', coverUrl: null });
  await button(page, 'Save').click();
  await button(page, 'Show them').click();
  await expect(button(page, 'Add items')).toBeVisible();
  expect(await read(owner, binder)).toMatchObject({
    mode: 'for_sale',
    visibility: 'community',
    coverUrl: items[1].photoUrls[0],
  });
});

test('a listing that is in the way is named, and can be opened or left out', async ({ server, open }) => {
  const { owner, binder, items, path } = await binderOf(server, { mode: 'for_sale' });
  await becomeSeller(owner);
  const listing = await ok(
    owner.post('/listings', { itemId: items[0].id, type: 'buy_now', priceCents: 900, shippingCents: 0 }),
  );
  const page = await open(owner, path);
  await selectAll(page, 2);
  await button(page, 'Delete').click();
  await button(page, 'Leave out listed items').click();
  await expect(tiles(page)).toHaveText([/Reef King/]);

  await page.goto(`/app/collection-editor?id=${binder.id}`);
  await button(page, 'Display Only', 'radio').click();
  await button(page, 'Save').click();
  await expect(shown(page, /You cannot switch to Display Only while “Reef King” is listed/)).toBeVisible();
  await button(page, 'Reef King').click();
  await expect(page).toHaveURL(new RegExp(listing.id));
});

test('spares go from a private binder to a For Sale one, and come back with Undo', async ({
  server,
  open,
}) => {
  const { owner, binder, path } = await binderOf(server, { visibility: 'private' });
  const shop = await owner.addCollection({ name: 'Doubles', mode: 'for_sale' });
  const page = await open(owner, path);
  await selectAll(page, 2);
  await button(page, 'Move').click();
  await choose(page, 'Move to', 'Doubles');
  await button(page, 'Spares only, keep one', 'radio').click();
  await button(page, 'Move 2 spares').click();
  await expect(shown(page, 'Show 1 item to more people?')).toBeVisible();
  await button(page, 'Show them').click();
  await expect(shown(page, 'Moved 2 spares to Doubles')).toBeVisible();
  expect(await itemsIn(owner, shop)).toMatchObject([{ title: 'Reef King', quantity: 2 }]);
  await page.goto('/app/recent-changes');
  await button(page, 'Undo').click();
  await expect(page.getByTestId('past-action')).toContainText('Undone');
  expect(await read(owner, binder)).toMatchObject({ itemCount: 2, pieceCount: 4 });

  await page.goto(`/app/${path}`);
  await button(page, 'Select items').click();
  await button(page, 'Reef King', 'checkbox').click();
  await button(page, 'Move').click();
  await field(page, 'Pieces').fill('4');
  await expect(shown(page, 'Enter a number from 1 to 3.')).toBeVisible();
  await field(page, 'Pieces').fill('1');
  await choose(page, 'Move to', 'Doubles');
  await button(page, 'Move 1 piece').click();
  await button(page, 'Show them').click();
  await expect(tiles(page).filter({ hasText: 'Reef King' })).toContainText('×2');
});

test('selected items are tagged and edited, with prices read as typed', async ({ server, open }) => {
  const { owner, binder, path } = await binderOf(server);
  const page = await open(owner, path);
  await selectAll(page, 2);
  await button(page, 'Tag').click();
  await field(page, 'Add tags').fill('First Print, #fair');
  await button(page, '#holo · 1', 'checkbox').click();
  await button(page, 'Save tags').click();
  await expect(shown(page, 'Changed the tags of 2 items')).toBeVisible();

  await selectAll(page, 2);
  await button(page, 'Edit').last().click();
  await button(page, 'Price paid').click();
  await field(page, 'Price paid').fill('four');
  await button(page, 'Set on 2 items').click();
  await expect(shown(page, 'Enter an amount, such as 4.50.')).toBeVisible();
  await field(page, 'Price paid').fill('4,50 €');
  await button(page, 'Set on 2 items').click();
  await expect(shown(page, /^Changed Price paid.* on 2 items/)).toBeVisible();
  const facts = { tags: ['first-print', 'fair'], private: { pricePaidCents: 450, currency: 'EUR' } };
  expect(await itemsIn(owner, binder)).toMatchObject([facts, facts]);
});

test('more than a thousand items are deleted, found in the Trash, restored and deleted for good', async ({
  server,
  open,
}) => {
  const owner = await server.signUp();
  const binder = await owner.addCollection({ name: 'Binder' });
  await fillCollection(server.databaseUrl, binder, 1200, [await owner.addPhoto()]);
  for (const title of ['Zebra Crossing', 'Dune Coil']) await owner.addItem(binder.id, { title });
  const page = await open(owner, `collections/${binder.id}`);
  await selectAll(page, '1,202');
  await tiles(page).first().click();
  await button(page, 'Delete').click();
  await expect(tiles(page)).toHaveCount(1);

  await button(page, 'More').click();
  await button(page, 'Trash').click();
  const rows = page.getByTestId('trash-row');
  await expect(rows.first()).toContainText('30 days left');
  expect(await rows.count()).toBeLessThan(60);
  await expectAccessible(page);
  await page.getByRole('searchbox', { name: 'Search the Trash' }).fill('zebra');
  await expect(shown(page, /^1 item from Binder/)).toBeVisible();
  await button(page, 'Restore Zebra Crossing').click();
  await expect(shown(page, 'Nothing matches')).toBeVisible();
  await button(page, 'Clear search').click();
  await expect(shown(page, /^1,200 items from Binder/)).toBeVisible();
  await selectAll(page, '1,200');
  await button(page, 'Delete for good').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete for good' }).click();
  await expect(shown(page, 'The Trash is empty')).toBeVisible();
  expect((await read(owner, binder)).itemCount).toBe(2);
});

test('a collection is merged into another, and one that is deleted comes back from the Trash', async ({
  server,
  open,
}) => {
  const { owner, path } = await binderOf(server, { visibility: 'link' });
  const target = await owner.addCollection({ name: 'Everything' });
  const page = await open(owner, path);
  await button(page, 'More').click();
  await button(page, 'Merge into another').click();
  await choose(page, 'Merge into', 'Everything');
  await button(page, 'Merge').click();
  await button(page, 'Show them').click();
  await expect(page).toHaveURL(new RegExp(target.id));
  await expect(tiles(page)).toHaveCount(2);

  await button(page, 'More').click();
  await button(page, 'Delete collection').click();
  await button(page, 'Delete').click();
  await expect(shown(page, 'No collections yet')).toBeVisible();
  await button(page, 'Arrange and tidy').click();
  await button(page, 'Trash').click();
  await button(page, 'Restore Everything').click();
  await expect(shown(page, 'Restored Everything')).toBeVisible();
  expect((await read(owner, target)).itemCount).toBe(2);
});

test('a visitor sees the shelves as their owner ordered and pinned them', async ({ server, open }) => {
  const owner = await server.signUp();
  for (const [name, category] of [
    ['Ember', 'trading_cards'],
    ['Promos', 'trading_cards'],
    ['Keys', 'comics'],
    ['Robots', 'toys'],
  ])
    await owner.addCollection({ name, category });
  const page = await open(owner, 'arrange');
  for (const name of ['Move Promos up', 'Pin Robots', 'Move the Comics shelf up'])
    await button(page, name).click();
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(shown(page, 'Shelves arranged')).toBeVisible();
  const visit = await open(await server.signUp(), `users/${owner.id}`);
  await expect(shown(visit, /^(Pinned|Comics|Trading cards|Toys|Ember|Promos|Keys|Robots)$/)).toHaveText([
    'Pinned',
    'Robots',
    'Comics',
    'Keys',
    'Trading cards',
    'Promos',
    'Ember',
  ]);
});

test('a long change shows its progress on the next screen, until its result', async ({ server, open }) => {
  const owner = await server.signUp();
  const binder = await owner.addCollection({ name: 'Binder' });
  await fillCollection(server.databaseUrl, binder, 2100, [await owner.addPhoto()]);
  const page = await open(owner, `collections/${binder.id}`);
  await page.clock.install();
  const reply = Promise.withResolvers();
  await page.route(/items\/bulk$/, async (route) => {
    const [response] = await Promise.all([route.fetch(), reply.promise]);
    await route.fulfill({ response });
  });
  await selectAll(page, '2,100');
  await button(page, 'Tag').click();
  await field(page, 'Add tags').fill('counted');
  await button(page, 'Save tags').click();
  const progress = shown(page, 'Changing 2,000 of 2,100 items…');
  await expect(progress).toBeVisible();
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await button(page, 'Close').click();
  await button(page, 'Home', 'link').click();
  await page.clock.fastForward(20_000);
  await expect(progress).toBeVisible();
  reply.resolve(undefined);
  await expect(shown(page, 'Added #counted to 2,100 items')).toBeVisible();
});

test('after a lost reply the same button tries again, and says what was done', async ({ server, open }) => {
  const { owner, path } = await binderOf(server);
  const page = await open(owner, path);
  await page.route(/items\/bulk$/, (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await selectAll(page, 2);
  await button(page, 'Tag').click();
  await field(page, 'Add tags').fill('counted');
  await button(page, 'Save tags').click();
  await expect(shown(page, 'cannot be reached')).toBeInViewport();
  await button(page, 'Save tags').click();
  await expect(shown(page, 'Added #counted to 2 items')).toBeVisible();
});
