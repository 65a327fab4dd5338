import { button, expect, expectAccessible, field, ok, shown, test } from './support/fixtures.ts';

async function binderOf(server, letters, { view = 'binder' } = {}) {
  const owner = await server.signUp('dex');
  const { id, shareUrl } = await owner.addCollection({ name: 'Best binder' });
  const back = await owner.addPhoto();
  const items = [];
  for (const title of letters)
    items.push(await owner.addItem(id, { title, photoUrls: [await owner.addPhoto(), back] }));
  await ok(owner.patch(`/collections/${id}`, { view, pocketsPerPage: 4 }));
  const stored = async () =>
    (await ok(owner.get(`/collections/${id}/items?sort=pocket`))).items.reduce(
      (line, { pocket, title }) => line.padEnd(pocket, '.') + title,
      '',
    );
  return { owner, id, shareUrl, items, stored, path: `collections/${id}` };
}

const pocket = (page, title, number, onPage = 1) =>
  page.getByRole('button', { name: `${title}, page ${onPage}, pocket ${number}`, exact: true });

async function middleOf(control) {
  await control.hover();
  const { x, y, width, height } = await control.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** With a finger, which the browser would rather use for scrolling. */
async function slide(page, from, to) {
  const devtools = await page.context().newCDPSession(page);
  const touch = (type, touchPoints) => devtools.send('Input.dispatchTouchEvent', { type, touchPoints });
  await touch('touchStart', [from]);
  for (const part of [0.2, 0.4, 0.7, 1])
    await touch('touchMove', [{ x: from.x + (to.x - from.x) * part, y: from.y + (to.y - from.y) * part }]);
  await touch('touchEnd', []);
}

async function swipeLeft(page, control) {
  const from = await middleOf(control);
  await slide(page, from, { ...from, x: from.x - 120 });
}

test('a binder is arranged with a gap, and a visitor and the public page see just that', async ({
  server,
  open,
}) => {
  const { owner, path, shareUrl, stored } = await binderOf(server, 'ABCD', { view: 'grid' });
  const page = await open(owner, path, { hasTouch: true });
  await button(page, 'More').click();
  await button(page, 'How it opens').click();
  await button(page, 'Binder', 'radio').click();
  await button(page, 'Save').click();
  await button(page, 'Arrange').click();
  await expect(button(page, 'Done')).toBeVisible();
  await slide(page, await middleOf(pocket(page, 'A', 1)), await middleOf(pocket(page, 'C', 3)));
  await expect.poll(stored).toBe('CBAD');
  await pocket(page, 'B', 2).click();
  await expectAccessible(page);
  await button(page, 'Leave a gap here').click();
  await expect(pocket(page, 'Empty', 2)).toBeVisible();
  await button(page, 'Done').click();
  await expect(shown(page, 'Page 1 of 2')).toBeVisible();

  const visitor = await open(await server.signUp('kai'), path);
  await expect(
    pocket(visitor, 'C', 1)
      .or(pocket(visitor, 'B', 3))
      .or(pocket(visitor, 'A', 4)),
  ).toHaveCount(3);
  await expect(button(visitor, 'Arrange')).toHaveCount(0);
  await expectAccessible(visitor);
  await visitor.goto(shareUrl);
  const pictures = visitor.getByRole('list', { name: 'Page 1' }).getByRole('img');
  for (const [at, name] of ['C', 'Empty pocket', 'B', 'A'].entries())
    await expect(pictures.nth(at)).toHaveAccessibleName(name);
  await expectAccessible(visitor);
  await visitor.getByRole('link', { name: 'Next page' }).click();
  await expect(visitor.getByRole('img').first()).toHaveAccessibleName('D');
});

test('a binder is arranged by keyboard, across pages, and each step is undone', async ({ server, open }) => {
  const { owner, path, stored } = await binderOf(server, 'ABCDEF');
  const page = await open(owner, `${path}/arrange`);
  await button(page, 'Insert', 'radio').press(' ');
  await pocket(page, 'A', 1).press('Enter');
  await expect(page.getByRole('status')).toHaveText('Choose a pocket for A, on any page.');
  await page.keyboard.press('ArrowRight');
  await pocket(page, 'E', 1, 2).press('Enter');
  await expect(pocket(page, 'A', 1, 2)).toBeFocused();
  await expect.poll(stored).toBe('BCDEAF');
  await button(page, 'Arrange all').press('Enter');
  await button(page, 'Title', 'radio').press(' ');
  await button(page, 'Z to A', 'radio').press(' ');
  await button(page, 'Arrange 6 items').press('Enter');
  await expect(pocket(page, 'B', 1, 2)).toBeVisible();
  for (const before of ['BCDEAF', 'ABCDEF']) {
    await button(page, 'Undo').press('Enter');
    await expect.poll(stored).toBe(before);
  }
  await expect(button(page, 'Undo')).toBeDisabled();
});

test('an item held at the side turns the page, and a drop that fails goes back', async ({ server, open }) => {
  const { owner, path, stored } = await binderOf(server, 'AB');
  const page = await open(owner, `${path}/arrange`);
  const { x, y } = await middleOf(pocket(page, 'A', 1));
  await page.mouse.down();
  await page.mouse.move(385, y, { steps: 5 });
  await expect(shown(page, 'Page 2 of 2')).toBeVisible();
  await page.mouse.move(x, y, { steps: 5 });
  await page.mouse.up();
  await expect(shown(page, 'Page 2 of 3')).toBeVisible();
  expect(await stored()).toBe('.B..A');

  await page.route(/\/pockets/, (route) => route.abort());
  await pocket(page, 'A', 1, 2).click();
  await pocket(page, 'Empty', 4, 2).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await expect(pocket(page, 'A', 1, 2)).toBeVisible();
});

test('pages turn by swipe, key and number, and lie open in pairs in a wide window', async ({
  server,
  open,
}) => {
  const { path } = await binderOf(server, 'ABCDEFGHI');
  const page = await open(await server.signUp('kai'), path, { hasTouch: true });
  await swipeLeft(page, pocket(page, 'B', 2));
  await expect(pocket(page, 'E', 1, 2)).toBeInViewport({ ratio: 1 });
  await page.keyboard.press('ArrowRight');
  await expect(button(page, 'Page 3 of 3')).toBeVisible();
  // Two presses before the first is drawn.
  await page.evaluate(() =>
    [1, 2].forEach(() =>
      document.body.dispatchEvent(new KeyboardEvent('keydown', { key: 'ArrowLeft', bubbles: true })),
    ),
  );
  await button(page, 'Page 1 of 3').click();
  await field(page, 'Page').fill('4');
  await button(page, 'Go').click();
  await expect(shown(page, 'Enter a page from 1 to 3.')).toBeVisible();
  await field(page, 'Page').fill('3');
  await button(page, 'Go').click();
  await expect(pocket(page, 'I', 1, 3)).toBeVisible();

  await page.setViewportSize({ width: 900, height: 800 });
  await button(page, 'Previous page').click();
  await expect(shown(page, 'Pages 1–2 of 3')).toBeVisible();
  await button(page, 'Search').click();
  await expect(page.getByRole('searchbox')).toBeFocused();
  await button(page, 'Show as a binder').click();
  await expect(pocket(page, 'H', 4, 2)).toBeInViewport({ ratio: 1 });
});

test('an item flips, and steps through its binder past empty pages with the next photo loaded', async ({
  server,
  open,
}) => {
  const { owner, id, path, items } = await binderOf(server, 'ABC');
  await ok(owner.put(`/collections/${id}/pockets`, { moves: [{ itemId: items[2].id, pocket: 45 }] }));
  const page = await open(owner, path, { hasTouch: true });
  const nextPhoto = page.waitForResponse(new RegExp(`${items[1].photoUrls[0].split('/')[2]}/medium`));
  await pocket(page, 'A', 1).click();
  await nextPhoto;
  await button(page, 'Flip to the back').click();
  await swipeLeft(page, button(page, 'Zoom in on photo 2 of 2'));
  await expect(page.getByRole('heading', { name: 'B', exact: true })).toBeVisible();
  await expect(button(page, 'Zoom in on photo 1 of 2')).toBeVisible();
  await expectAccessible(page);
  await page.keyboard.press('ArrowRight');
  await expect(shown(page, 'On page 12, pocket 2')).toBeVisible();
  await expect(button(page, 'Next item')).toHaveCount(0);
  await button(page, 'Back').click();
  await expect(pocket(page, 'C', 2, 12)).toBeVisible();
});

test('a binder follows a checklist, with gaps for what is missing', async ({ server, open }) => {
  const { owner, path, items, stored } = await binderOf(server, 'AB');
  await ok(owner.patch(`/items/${items[1].id}`, { details: { set: 'Tides', number: '3' } }));
  await ok(owner.post('/checklists', { name: 'Tides', category: 'trading_cards', range: '1-3' }));
  const page = await open(owner, `${path}/arrange`);
  await button(page, 'Arrange all').click();
  await button(page, 'By a checklist', 'tab').click();
  await button(page, 'Arrange 2 items').click();
  await expect(pocket(page, 'B', 3)).toBeVisible();
  expect(await stored()).toBe('..B.A');
});
