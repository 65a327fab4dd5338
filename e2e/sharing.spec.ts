import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import {
  button,
  drawArtwork,
  expect,
  expectAccessible,
  field,
  keepPrintedPages,
  ok,
  pickFiles,
  shown,
  test,
} from './support/fixtures.ts';

async function showcase(server, fields = {}) {
  const owner = await server.signUp('mara');
  const collection = await owner.addCollection({ name: 'Doubles', description: 'Spare holos.', ...fields });
  const item = await owner.addItem(collection.id, {
    title: 'Star Courier #10',
    tags: ['holo'],
    askingPriceCents: 4200,
    private: { note: 'Case 2' },
  });
  return { owner, collection, item };
}

async function scan(picture) {
  const wasm = await readFile(new URL(import.meta.resolve('zxing-wasm/reader/zxing_reader.wasm')));
  prepareZXingModule({ overrides: { wasmBinary: wasm } });
  return (await readBarcodes(picture))[0]?.text;
}

test('public pages are accessible, break no policy and fit a small phone', async ({ server, page }) => {
  const { owner, collection, item } = await showcase(server, { mode: 'for_sale', name: 'W'.repeat(60) });
  const refusals = [];
  page.on(
    'console',
    (message) => message.text().includes('Content Security') && refusals.push(message.text()),
  );
  await page.setViewportSize({ width: 320, height: 640 });
  for (const url of [collection.shareUrl, `/i/${item.id}`, `/u/${owner.id}`, '/c/gone']) {
    await page.goto(url);
    expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
    expect(refusals).toEqual([]);
    await expectAccessible(page);
    refusals.length = 0;
  }
});

test('a link-only page works without JavaScript', async ({ server, browser }) => {
  const { collection } = await showcase(server, { visibility: 'link' });
  const page = await browser.newPage({ javaScriptEnabled: false });
  await page.goto(collection.shareUrl);
  await page.getByRole('searchbox').fill('corier');
  await page.getByRole('button', { name: 'Search' }).click();
  await page.getByRole('link', { name: /Star Courier/ }).click();
  await page.getByRole('link', { name: '#holo' }).click();
  await expect(page.getByText('Tagged #holo')).toBeVisible();
  await page.close();
});

test('a newcomer signs up from a link-only page, lands on it, follows and sees what is new', async ({
  server,
  open,
}) => {
  const { owner, collection } = await showcase(server, { visibility: 'link' });
  const page = await open(null);
  await page.goto(collection.shareUrl);
  await page.getByRole('link', { name: 'Open in the app' }).click();
  await field(page, 'Email address').fill(`new.${owner.handle}@example.org`);
  await button(page, 'Send code').click();
  await field(page, 'Code').fill('000000');
  await button(page, 'Continue').click();
  await field(page, 'Handle').fill(`new_${owner.handle}`);
  await button(page, 'Continue').click();
  for (const kind of ['Comics', 'Games', 'Toys']) await button(page, kind, 'checkbox').click();
  await button(page, 'Continue').click();

  const visited = page.waitForResponse(/\/visit/);
  await button(page, 'Follow collection').click();
  await visited;
  await expectAccessible(page);
  await owner.addItem(collection.id);
  await page.goto(new URL('/app/discover', collection.shareUrl).href);
  await expect(shown(page, '1 new')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Doubles').click();
  await expect(shown(page, 'Star Courier #10')).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByText('1 new')).toHaveCount(0);
});

test('the Share sheet copies the link, saves the picture and shows a code that scans', async ({
  server,
  open,
}) => {
  const { owner, collection } = await showcase(server, { visibility: 'link' });
  const page = await open(owner, `collections/${collection.id}`, {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await button(page, 'Share').click();
  await expect(page.getByRole('img', { name: 'Share picture of Doubles' }).last()).toHaveJSProperty(
    'naturalWidth',
    1200,
  );
  await button(page, 'Copy link').click();
  await expect(shown(page, 'Link copied.')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(collection.shareUrl);

  await page.reload();
  await button(page, 'Share').click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Save the picture').click(),
  ]);
  expect(await sharp(await download.path()).metadata()).toMatchObject({ width: 1200, height: 630 });

  await button(page, 'QR code').click();
  await expect.poll(async () => scan(await page.screenshot())).toBe(collection.shareUrl);
  await keepPrintedPages(page);
  await button(page, 'Print a table sign').click();
  await expect(page.locator('iframe')).toHaveAttribute('srcdoc', /<h1>Doubles<\/h1>/);
});

test('a visitor finds an item despite a typo, likes it and votes', async ({ server, open }) => {
  const { owner, item } = await showcase(server);
  await ok(owner.patch(`/items/${item.id}`, { title: 'Quillfeather Heron' }));
  const page = await open(await server.signUp(), 'discover');
  await page.getByRole('searchbox').fill('quilfeather');
  await button(page, 'Quillfeather Heron').click();
  await button(page, 'Like, 0').click();
  await button(page, 'Rarity').click();
  await button(page, 'Grail', 'radio').click();
  await expect
    .poll(() => ok(owner.get(`/items/${item.id}/reactions`)))
    .toMatchObject({ likeCount: 1, rarityVotes: { grail: 1 } });
  await expect(shown(page, '1 vote')).toBeVisible();
  await expectAccessible(page);
});

test('a collector is followed, blocked and unblocked', async ({ server, open }) => {
  const { owner } = await showcase(server);
  const visitor = await server.signUp();
  const page = await open(visitor, `users/${owner.id}`);
  await button(page, 'Follow').click();
  await page.getByRole('button', { name: '1 follower' }).click();
  await expect(shown(page, `@${visitor.handle}`)).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'More').click();
  await button(page, 'Block').click();
  await expect(shown(page, 'Block this collector?')).toBeVisible();
  await button(page, 'Block').click();
  await expect(shown(page, 'Blocked.')).toBeVisible();
  await page.goto('/app/settings/blocked');
  await button(page, 'Unblock').click();
  await expect(shown(page, 'Nobody is blocked')).toBeVisible();
});

test('an owner edits their profile, and views it as a visitor', async ({ server, open }) => {
  const { owner } = await showcase(server);
  await owner.addCollection({ name: 'Vault', visibility: 'private' });
  const page = await open(owner, 'profile');
  await expect(shown(page, 'Vault')).toBeVisible();
  await button(page, 'Edit profile').click();
  await pickFiles(page, button(page, 'Add a photo'), [await drawArtwork(3)]);
  await expect(button(page, 'Change photo')).toBeVisible();
  await field(page, 'Bio').fill('Too many robots.');
  await button(page, 'Show in search engines', 'switch').click();
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(shown(page, 'Profile saved.')).toBeVisible();
  expect(await ok(owner.get('/me'))).toMatchObject({
    bio: 'Too many robots.',
    indexable: true,
    avatarUrl: expect.any(String),
  });
  await button(page, 'View as a visitor').click();
  await expect(shown(page, 'As a visitor sees you')).toBeVisible();
  await expect(shown(page, 'Doubles')).toBeVisible();
  await expect(shown(page, 'Vault')).toHaveCount(0);
});
