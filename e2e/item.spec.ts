import { button, drawArtwork, expect, expectAccessible, field, ok, shown, test } from './support/fixtures.ts';

async function showcase(server, collectionFields = {}, itemFields = {}) {
  const owner = await server.signUp('mara');
  const collection = await owner.addCollection({ name: 'Doubles', ...collectionFields });
  const photoUrls = [];
  for (const seed of [1, 2, 3]) photoUrls.push(await owner.addPhoto(await drawArtwork(seed)));
  const item = await owner.addItem(collection.id, {
    title: 'Star Courier #10',
    condition: 'mint',
    year: 2001,
    tags: ['holo'],
    askingPriceCents: 4200,
    private: { pricePaidCents: 6400, acquiredOn: '2024-03-12', location: 'Case 2' },
    photoUrls,
    ...itemFields,
  });
  return {
    owner,
    collection,
    item,
    path: `items/${item.id}`,
    read: () => ok(owner.get(`/items/${item.id}`)),
  };
}

async function fromMenu(page, action) {
  await button(page, 'More').click();
  await button(page, action).click();
}

test('the owner sees the facts and the private panel on a small phone, and deletes with Undo', async ({
  server,
  open,
}) => {
  const { owner, item, path } = await showcase(server, { mode: 'for_sale' });
  const page = await open(owner, path, { viewport: { width: 320, height: 640 } });
  await expect(shown(page, 'Trading cards · Mint · 2001')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Only you see this' })).toContainText(
    /\$64\.00.*12 Mar 2024.*Case 2/,
  );
  await expect(button(page, 'Sell this')).toBeVisible();
  const rows = await Promise.all(['Sell this', 'Edit'].map((name) => button(page, name).boundingBox()));
  expect(rows[0].height).toBeLessThan(50);
  await expectAccessible(page);

  await fromMenu(page, 'Delete');
  await expect(shown(page, 'Nothing here yet')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(button(page, item.title)).toBeVisible();
});

test('an item that was never opened opens from its collection when the server cannot be reached', async ({
  server,
  open,
}) => {
  const { owner, collection, item } = await showcase(server);
  const page = await open(owner, `collections/${collection.id}`);
  await expect(button(page, item.title)).toBeVisible();
  await page.route(new RegExp(`^${server.url}/items/|/medium`), (route) => route.abort());
  await button(page, item.title).click();
  await expect(shown(page, 'Case 2')).toBeVisible();
  await expect(button(page, 'Zoom in on photo 1 of 3').locator('img[src*="/thumb"]').first()).toBeVisible();
});

test('the photos step by thumbnail and by key, and Enter zooms in on the one in view', async ({
  server,
  open,
}) => {
  const { owner, path } = await showcase(server);
  const page = await open(owner, path);
  const photo = (number) => button(page, `Zoom in on photo ${number} of 3`);
  await button(page, 'Photo 3', 'radio').click();
  await expect(photo(3)).toBeInViewport({ ratio: 0.9 });
  await page.keyboard.press('ArrowLeft');
  await expect(photo(2)).toBeInViewport({ ratio: 0.9 });
  await photo(2).press('Enter');
  await expect(page.getByRole('heading', { name: 'Photo 2 of 3' })).toBeVisible();
});

test('photos are reordered by dragging', async ({ server, open }) => {
  const { owner, item, path, read } = await showcase(server);
  const page = await open(owner, path);
  await button(page, 'Edit').click();
  await button(page, 'Edit photo 2').hover();
  const target = await button(page, 'Edit photo 1').boundingBox();
  await page.mouse.down();
  await page.mouse.move(target.x + target.width / 2, target.y + target.height / 2, { steps: 8 });
  await expect
    .poll(async () => (await button(page, 'Edit photo 1').boundingBox()).x)
    .toBeGreaterThan(target.x + 50);
  await page.mouse.up();
  // A drop swallows clicks until its own 50 ms timer has fired, and the page's timers fire in order.
  await page.evaluate(() => new Promise((resolve) => setTimeout(resolve, 50)));
  await button(page, 'Save').click();
  await expect(shown(page, 'Changes saved.')).toBeVisible();
  const ids = ({ photoUrls }) => photoUrls.map((url) => url.split('/')[2]);
  const [first, second, third] = ids(item);
  expect(ids(await read())).toEqual([second, first, third]);
});

test('pieces are recorded as sold elsewhere until none is left, and each sale can be undone', async ({
  server,
  open,
}) => {
  const { owner, item, path, read } = await showcase(server, {}, { quantity: 3 });
  const page = await open(owner, path);
  await fromMenu(page, 'Sold or traded elsewhere');
  await field(page, 'Pieces').fill('4');
  await field(page, 'Date').fill('5 march 2025');
  await field(page, 'Price').fill('1.200,50 €');
  await button(page, 'Record').click();
  await expect(shown(page, 'You have only 3 pieces.')).toBeVisible();
  await expectAccessible(page);
  await field(page, 'Pieces').fill('2');
  await button(page, 'Record').click();
  await expect(shown(page, 'Sold 2 pieces for €1,200.50')).toBeVisible();
  await expect(shown(page, '5 Mar 2025')).toBeVisible();

  await fromMenu(page, 'Sold or traded elsewhere');
  await button(page, 'Traded', 'radio').click();
  await button(page, 'Record').click();
  await expect(shown(page, 'Sold out')).toBeVisible();
  await page.getByRole('alert').filter({ hasText: 'traded' }).getByRole('button', { name: 'Undo' }).click();
  await expect(shown(page, 'Traded 1 piece')).toHaveCount(0);
  expect((await read()).quantity).toBe(1);

  await button(page, 'Undo').click();
  await button(page, 'Undo the sale').click();
  await expect(shown(page, '$64.00 each')).toBeVisible();
  expect((await read()).quantity).toBe(item.quantity);
});

test('the menu moves an item and duplicates it', async ({ server, open }) => {
  const { owner, path, read } = await showcase(server);
  const shelf = await owner.addCollection({ name: 'Desk shelf' });
  const page = await open(owner, path);
  await fromMenu(page, 'Move');
  await page.getByRole('button', { name: /^Move to/ }).click();
  await page.getByRole('radio', { name: /Desk shelf/ }).click();
  await button(page, 'Move 1 item').click();
  await expect(page.getByRole('heading', { name: 'Desk shelf' })).toBeVisible();
  expect((await read()).collectionId).toBe(shelf.id);
  await fromMenu(page, 'Duplicate');
  await expect(field(page, 'Title')).toHaveValue('Star Courier #10');
});

test('a visitor sees the asking price and nothing private, and reaches the collection and its owner', async ({
  server,
  open,
}) => {
  const { owner, path } = await showcase(server, { mode: 'for_sale' });
  const page = await open(await server.signUp(), path);
  await expect(shown(page, '$42.00')).toBeVisible();
  await expect(button(page, 'Doubles', 'link')).toBeVisible();
  await expect(page.getByText(/Only you see this|Case 2|Sell this/)).toHaveCount(0);
  await expectAccessible(page);
  await button(page, 'Doubles', 'link').click();
  await expect(button(page, 'Follow collection')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, `@${owner.handle}`, 'link').click();
  await expect(button(page, 'Message')).toBeVisible();
});

test('"Ask about this" carries the key of a link-only collection', async ({ server, open }) => {
  const { owner, collection, item, path } = await showcase(server, { visibility: 'link' });
  const page = await open(await server.signUp(), path + new URL(collection.shareUrl).search);
  await button(page, 'Ask about this').click();
  await expect(shown(page, 'This gives them the link')).toBeVisible();
  await field(page, 'Message').fill('Would you trade it?');
  await button(page, 'Send').click();
  const messages = async () => {
    const [chat] = (await ok(owner.get('/conversations'))).items;
    return JSON.stringify(chat ? await ok(owner.get(`/conversations/${chat.id}/messages`)) : '');
  };
  await expect.poll(messages).toContain(item.title);
});
