import { gzipSync } from 'node:zlib';
import { sharePictureUrl } from '@vitrine/domain/social/sharing';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { ok, serverForFile } from '#test/server.ts';
import { arranger, fill } from '../arranging/support.ts';

const server = await serverForFile();
const { nobody } = server;

const read = async (url, headers = {}) => String(await ok(nobody.send('GET', url, undefined, headers)));
const pockets = (page) =>
  [...page.matchAll(/alt="(\w)"|Empty pocket/g)].map(([, title]) => title ?? '.').join('');
const titles = (page) => [...page.matchAll(/<b>(\w)<\/b/g)].map(([, title]) => title).join('');
const picture = (url) => ok(nobody.get(sharePictureUrl(url)));

/** An item for each letter, numbered in the set Tides by its place in the alphabet. */
async function shelfOf(letters, facts = {}) {
  const owner = await arranger(server);
  const shelf = await owner.addCollection(facts);
  const items = [];
  for (const title of letters)
    items.push(
      await owner.add(shelf, { title, details: { set: 'Tides', number: title.charCodeAt(0) - 96 } }),
    );
  const tides = await ok(
    owner.post('/checklists', { name: 'Tides', category: 'trading_cards', shared: true, range: '1-6' }),
  );
  const path = `/collections/${shelf.id}`;
  return { owner, shelf, items, tides, path, change: (changes) => ok(owner.patch(path, changes)) };
}

test("the page opens in the owner's view and order", async () => {
  const { shelf, change } = await shelfOf('bca');
  expect(titles(await read(shelf.shareUrl))).toBe('bca');
  await change({ view: 'list', sort: 'title', sortOrder: 'desc' });
  expect(await read(shelf.shareUrl)).toContain('<ul class="rows');
  expect(titles(await read(shelf.shareUrl))).toBe('cba');
  await change({ view: 'binder', pocketsPerPage: 4 });
  for (const page of ['', '0', '99', 'x', '1.5'])
    expect(pockets(await read(`${shelf.shareUrl}?page=${page}`))).toBe('bca.....');
  expect(titles(await read(`${shelf.shareUrl}?sort=title`))).toBe('abc');
});

test('a binder follows a checklist, with a gap for each missing number and the rest on a new page', async () => {
  const { owner, shelf, tides, path, change } = await shelfOf('zeaca');
  await change({ view: 'binder' });
  const arrange = (body) => owner.post(`${path}/pockets/checklist`, { checklistId: tides.id, ...body });
  const shown = async () => pockets(await read(shelf.shareUrl)).replace(/\.+$/, '');
  const done = await ok(arrange({}));
  expect(await shown()).toBe('a.c.e....za');
  await ok(owner.undo(done));
  expect(await shown()).toBe('zeaca');
  await ok(arrange({ gaps: false }));
  expect(await shown()).toBe('aceza');
  const other = await ok(
    owner.post('/checklists', { name: 'Orbit', category: 'trading_cards', range: '1-6' }),
  );
  expect((await arrange({ checklistId: other.id })).body.code).toBe('not_in_checklist');
});

test('progress counts only what a visitor may see, and wants show only once they are public', async () => {
  const { owner, shelf, tides } = await shelfOf('ab');
  await owner.add(await owner.addCollection({ visibility: 'private' }), {
    title: 'Hidden',
    details: { set: 'Tides', number: 3 },
  });
  await ok(
    owner.post('/wants', {
      title: 'Tide Caller',
      category: 'trading_cards',
      details: { set: 'Tides', number: 6 },
      maxCents: 4321,
    }),
  );
  const pages = [shelf.shareUrl, `/u/${owner.id}`];
  for (const url of [...pages, `/u/${owner.id}?set=${tides.id}`]) {
    expect(await read(url)).toContain('2 of 6');
    expect(await read(url)).not.toMatch(/Tide Caller|Hidden/);
  }
  await ok(owner.patch('/me', { wantsPublic: true }));
  for (const url of pages) expect(await read(url)).toMatch(/Still looking for: #6 Tide Caller\s*</);
  expect((await nobody.get(`/u/${owner.id}?set=cut-short`)).status).toBe(404);
});

test("a collector's page leads with their favourites, but none from a hidden collection", async () => {
  const { owner, items, change } = await shelfOf('abc');
  for (const item of [items[2], items[0]]) await ok(owner.put(`/items/${item.id}/favourite`));
  expect(pockets(await read(`/u/${owner.id}`))).toBe('ca');
  await change({ visibility: 'link' });
  expect(pockets(await read(`/u/${owner.id}`))).toBe('');
});

test('a page takes the theme chosen in the app, folds a long description, and stays light', async () => {
  const { shelf } = await shelfOf('abcdefghijklmnopqrstuvwxyz', {
    description: 'Eight years in the making. '.repeat(30),
  });
  const page = await read(shelf.shareUrl, { cookie: 'appearance=dark' });
  expect(page).toMatch(/<html class="dark".*<details>/);
  expect(await read(shelf.shareUrl, { cookie: 'appearance="><script>' })).toContain('<html lang="en">');
  const fonts = await Promise.all(
    ['400', '700'].map((weight) => ok(nobody.get(`/fonts/vend-sans/basic/${weight}`))),
  );
  expect(Buffer.concat([gzipSync(page), ...fonts]).length).toBeLessThan(30_000);
});

test("each of a binder's pages, and a set's progress, has a picture of its own", async () => {
  const { owner, shelf, tides, change } = await shelfOf('abcde');
  await change({ pocketsPerPage: 4 });
  const set = `/u/${owner.id}?set=${tides.id}`;
  const urls = [shelf.shareUrl, `${shelf.shareUrl}?view=binder`, `${shelf.shareUrl}?view=binder&page=2`, set];
  const drawn = await Promise.all(urls.map(picture));
  await owner.add(shelf, { details: { set: 'Tides', number: 6 } });
  expect(new Set([...drawn, await picture(set)].map((jpeg) => jpeg.toString('base64'))).size).toBe(5);
  expect(await read(urls[2])).toContain('share.jpg?view=binder&amp;page=2');
});

test('no share picture is blank, with no photos or no items', async () => {
  const owner = await arranger(server);
  const [empty, bare] = [await owner.addCollection(), await owner.addCollection()];
  await fill(server, bare, 3);
  const [item] = await owner.itemsIn(bare);
  for (const url of [
    empty.shareUrl,
    bare.shareUrl,
    `${bare.shareUrl}?tag=none`,
    `/i/${item.id}`,
    `/u/${owner.id}`,
    `/u/${(await server.signUp()).id}`,
  ]) {
    const frame = await sharp(await picture(url))
      .extract({ left: 40, top: 40, width: 550, height: 550 })
      .greyscale()
      .raw()
      .toBuffer();
    const lettering = frame.filter((lightness) => lightness > 200);
    expect(lettering.length, url).toBeGreaterThan(500);
  }
});
