import { sharePictureUrl } from '@vitrine/domain/social/sharing';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { ok, serverForFile } from '#test/server.ts';

const server = await serverForFile();
const { nobody } = server;
const HOSTILE = '</title><script>alert(1)</script>';

const read = async (url) => String(await ok(nobody.get(url)));
const found = (page, pattern) =>
  [...page.matchAll(pattern)].map(([, value]) => value.replaceAll('&amp;', '&'));
const pictures = (page) => found(page, /(?:src|"og:image" content)="([^"]+)"/g);
const titles = (page) => found(page, /<b>([^<]+)<\/b\s*>\s*<small/g);
const statuses = async (urls) =>
  new Set(await Promise.all(urls.map(async (url) => (await nobody.get(url)).status)));

async function showcase(fields = {}, itemFields = {}) {
  const owner = await server.signUp();
  const collection = await owner.addCollection(fields);
  return {
    owner,
    collection,
    item: await owner.addItem(collection.id, itemFields),
    path: `/collections/${collection.id}`,
  };
}

test('hostile text stays text in every page, under a policy that allows no script', async () => {
  const quote = '"><img src=x onerror=alert(1)>';
  const { owner, collection, item } = await showcase(
    { name: HOSTILE, description: quote },
    {
      title: HOSTILE,
      notes: quote,
      tags: [quote],
      details: { set: HOSTILE },
      grade: { grader: quote, grade: '9' },
    },
  );
  await ok(owner.patch('/me', { displayName: HOSTILE, bio: quote }));
  const search = new URLSearchParams({ q: quote, tag: quote, key: quote, sort: '"><img' });
  for (const url of [
    collection.shareUrl,
    `${collection.shareUrl}?${search}`,
    `/i/${item.id}`,
    `/u/${owner.id}`,
  ]) {
    const { headers, body } = await nobody.get(url);
    expect(String(body)).not.toMatch(/<script|<img src=x|<img-src/);
    expect(String(body)).toContain(
      '<title>&lt;/title&gt;&lt;script&gt;alert(1)&lt;/script&gt; · Vitrine</title>',
    );
    expect(String(body)).toContain('property="og:title" content="&lt;/title&gt;&lt;script&gt;');
    expect(headers.get('content-security-policy')).toMatch(/^default-src 'none';/);
    expect(headers.get('content-security-policy')).not.toMatch(/script-src|unsafe/);
    expect(await statuses(pictures(String(body)))).toEqual(new Set([200]));
  }
});

test('the share picture keeps its URL through a rename, and draws any name', async () => {
  const { owner, collection, path } = await showcase();
  const drawings = new Set();
  const names = [HOSTILE, '</title><script>alert(2)</script>', 'W'.repeat(60), 'Łódź & Škoda', 'ポケモン 🎴'];
  for (const name of names) {
    await ok(owner.patch(path, { name }));
    expect(pictures(await read(collection.shareUrl))).toContain(sharePictureUrl(collection.shareUrl));
    const picture = await ok(nobody.get(sharePictureUrl(collection.shareUrl)));
    expect(await sharp(picture).metadata()).toMatchObject({ format: 'jpeg', width: 1200, height: 630 });
    drawings.add(picture.toString('base64'));
  }
  expect(drawings.size).toBe(names.length);
});

test.each([
  ['Japanese', 'ポケモン', 'リザードン', '旧裏面'],
  ['Korean', '초판', '리자몽'],
  ['Chinese', '喷', '龙'],
  ['Cyrillic and Greek', 'Дракон', 'Δράκος'],
  ['Thai and Hindi', 'การ์ด', 'कार्ड'],
  ['Arabic and Hebrew', 'بطاقات', 'نادرة', 'אוסף', 'קלפים'],
  ['emoji and signs', '🔥', '❤️', '👩', '👩‍🚀', '🇯🇵', '🇫🇷', '♂', '♀', '™'],
])('the share picture draws %s', async (_, ...names) => {
  const { owner, collection, path } = await showcase();
  const drawings = new Set();
  // A name that was not drawn would look like one of the first two.
  for (const name of ['A collection', 'No.', ...names.map((name) => `No. ${name}`)]) {
    await ok(owner.patch(path, { name }));
    drawings.add((await ok(nobody.get(sharePictureUrl(collection.shareUrl)))).toString('base64'));
  }
  expect(drawings.size).toBe(names.length + 2);
});

test('a name that would come out blank or with words missing gives way to a plain title', async () => {
  const { owner, collection, path } = await showcase();
  const drawings = new Set();
  for (const name of ['A collection', 'அட்டைகள்', 'Not அட்டைகள் cards', '\u3164']) {
    await ok(owner.patch(path, { name }));
    drawings.add((await ok(nobody.get(sharePictureUrl(collection.shareUrl)))).toString('base64'));
  }
  expect(drawings.size).toBe(1);
});

test.each([
  ['making it private', 'community', (owner, path) => owner.patch(path, { visibility: 'private' })],
  ['making it link-only', 'community', (owner, path) => owner.patch(path, { visibility: 'link' })],
  ['renewing its link', 'link', (owner, path) => owner.post(`${path}/link`)],
  ['deleting it', 'link', (owner, path) => owner.delete(path)],
])('%s ends the old pages and their pictures at once', async (_, visibility, withdraw) => {
  const { owner, collection, item, path } = await showcase({ visibility });
  const { search } = new URL(collection.shareUrl);
  const pages = [collection.shareUrl, `/i/${item.id}${search}`];
  const signed = (await ok(nobody.get(`/items/${item.id}${search}`))).photoUrls;
  const urls = [...pages, ...signed, ...(await Promise.all(pages.map(read))).flatMap(pictures)];
  expect(await statuses(urls)).toEqual(new Set([200]));
  const kept = { 'if-none-match': (await nobody.get(urls.at(-1))).headers.get('etag') };
  expect((await nobody.send('GET', urls.at(-1), undefined, kept)).status).toBe(304);

  await ok(withdraw(owner, path));
  expect(await statuses(urls)).toEqual(new Set([404]));
  expect((await nobody.send('GET', urls.at(-1), undefined, kept)).status).toBe(404);
  expect((await nobody.get(collection.shareUrl)).body).toEqual((await nobody.get('/c/cut-short')).body);
});

test('a photo is served only under the thing that shows it', async () => {
  const { owner, item, collection } = await showcase();
  const secret = await owner.addItem((await owner.addCollection({ visibility: 'private' })).id);
  const photoId = secret.photoUrls[0].split('/')[2];
  const pages = [`/i/${item.id}`, `/i/${secret.id}`, `/c/${collection.id}`, `/u/${owner.id}`];
  expect(await statuses(pages.map((page) => `${page}/photos/${photoId}/thumb`))).toEqual(new Set([404]));
});

test('items added while private all show once shared, page by page, and the key is kept', async () => {
  const { owner, collection, item, path } = await showcase({ visibility: 'private' }, { title: 'Card 0' });
  for (let n = 1; n < 30; n++)
    await owner.addItem(collection.id, { title: `Card ${n}`, photoUrls: item.photoUrls });
  const { shareUrl } = await ok(owner.patch(path, { visibility: 'link' }));
  const first = await read(shareUrl);
  const second = await read(found(first, /href="([^"]+)"\s*>Next page/g)[0]);
  expect(new Set([...titles(first), ...titles(second)]).size).toBe(30);
  expect(await statuses(pictures(second))).toEqual(new Set([200]));
  expect(first).toContain(`href="/app/collections/${collection.id}${new URL(shareUrl).search}"`);
  expect(await read(`/u/${owner.id}`)).not.toContain(collection.id);
});

test('a link can carry a tag or a sort, but not a private one', async () => {
  const { owner, collection } = await showcase(
    {},
    { title: 'Beta', tags: ['pickups'], private: { valueCents: 5 } },
  );
  await owner.addItem(collection.id, { title: 'Gamma', private: { valueCents: 900 } });
  await owner.addItem(collection.id, { title: 'Alpha', tags: ['pickups'], private: { valueCents: 70 } });
  const shown = async (query) => titles(await read(`${collection.shareUrl}?${query}`));
  expect(await shown('tag=Pickups&sort=title&order=desc')).toEqual(['Beta', 'Alpha']);
  expect(await shown('q=gama')).toEqual(['Gamma']);
  for (const order of ['asc', 'desc'])
    expect(await shown(`sort=value&order=${order}`)).toEqual(['Beta', 'Gamma', 'Alpha']);
});

test('prices are the present ones, and go with For Sale', async () => {
  const { owner, collection, item, path } = await showcase({ mode: 'for_sale' }, { askingPriceCents: 4200 });
  const pages = async () =>
    (await Promise.all([collection.shareUrl, `/i/${item.id}`].map(read))).map(
      (page) => /\$[\d.]+/.exec(page)?.[0],
    );
  expect(await pages()).toEqual(['$42.00', '$42.00']);
  await ok(owner.patch(path, { mode: 'display_only' }));
  expect(await pages()).toEqual([undefined, undefined]);
  await ok(owner.patch(path, { mode: 'for_sale' }));
  await ok(owner.post('/local/payouts/complete'));
  const listing = await ok(
    owner.post('/listings', {
      itemId: item.id,
      type: 'auction',
      startBidCents: 1000,
      durationDays: 1,
      shippingCents: 0,
    }),
  );
  await ok((await server.signUp()).post(`/listings/${listing.id}/bids`, { amountCents: 1950 }));
  expect(await pages()).toEqual(['$19.50', '$19.50']);
});

test('search engines are kept out unless the owner opts in, and always from a link-only page', async () => {
  const { owner, collection, item } = await showcase();
  const byLink = await owner.addCollection({ visibility: 'link' });
  const urls = [collection.shareUrl, `/i/${item.id}`, `/u/${owner.id}`, byLink.shareUrl];
  const barred = async () =>
    (await Promise.all(urls.map(read))).map((page) => page.includes('content="noindex"'));
  expect(await barred()).toEqual([true, true, true, true]);
  await ok(owner.patch('/me', { indexable: true }));
  expect(await barred()).toEqual([false, false, false, true]);
});
