import { mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Import } from '@vitrine/domain/collections/imports';
import { Collector, ok } from '../server/src/local/api_client.ts';
import { drawArtwork } from '../server/src/local/artwork.ts';
import { becomeSeller, buy, listNewItem } from '../server/src/local/market_client.ts';
import { backUp } from '../server/src/operating/backup.ts';
import { readConfig } from '../server/src/platform/startup/config.ts';
import { ROOT } from './launcher/steps.mjs';
import { startServerProcess } from './server_process.ts';
import { migrationDigests } from './migration_digests.ts';

// Stores a little of everything, and keeps it as this release's backup with what the API then answered.

const FIXTURES = path.join(ROOT, 'server/test/fixtures');
const { version } = JSON.parse(readFileSync(path.join(ROOT, 'package.json'), 'utf8')) as { version: string };
const folder = path.join(FIXTURES, 'stored', version);

type Made = { id: string };

/** Each of these resolves to the paths that show what it stored. */
async function addCatalogue(owner: Collector, visitor: Collector, photoUrls: string[]): Promise<string[]> {
  const shelf = await owner.addCollection({ name: 'Ember set', visibility: 'link' });
  const item = await owner.addItem(shelf.id, {
    title: 'リーフ King #12',
    photoUrls,
    quantity: 3,
    tags: ['foil'],
    private: { pricePaidCents: 1250, currency: 'EUR', acquiredOn: '2019-02-28', location: 'Box 2' },
  });
  await ok(owner.delete(`/items/${(await owner.addItem(shelf.id, { photoUrls })).id}`));
  await ok(visitor.put(`/collections/${shelf.id}/follow${new URL(shelf.shareUrl ?? '').search}`));
  const sheet = await ok(owner.upload<Import>('/imports', 'Title,Year\nAsh Moth,1994\n', 'cards.csv'));
  await ok(owner.post(`/imports/${sheet.id}/run`, {}));
  while ((await ok(owner.get<Import>(`/imports/${sheet.id}`))).status === 'running') await sleep(100);
  return [
    `/users/${owner.id}/collections`,
    `/collections/${shelf.id}/items`,
    `/items/${item.id}`,
    `/imports/${sheet.id}`,
  ];
}

async function addTrade(seller: Collector, buyer: Collector, photoUrls: string[]): Promise<string[]> {
  const auction = await listNewItem(seller, { startBidCents: 1000, reserveCents: 5000 }, { photoUrls });
  await ok(buyer.post(`/listings/${auction.id}/bids`, { amountCents: 1200 }));
  const order = await buy(buyer, (await listNewItem(seller, {}, { photoUrls })).id);
  await ok(seller.post(`/orders/${order.id}/ship`, { carrier: 'USPS', tracking: '9400 1000' }));
  return [`/listings/${auction.id}`, `/orders/${order.id}`];
}

async function addTalk(author: Collector, reader: Collector, photoUrl: string): Promise<string[]> {
  const clip = readFileSync(path.join(FIXTURES, 'clip.mp4'));
  const { url } = await ok(author.upload<{ url: string }>('/media', clip, 'clip.mp4'));
  const post = await ok(
    author.post<Made>('/posts', { caption: 'Mail day', media: [{ url, kind: 'video' }] }),
  );
  await ok(author.post('/stories', { mediaUrl: photoUrl, kind: 'photo' }));
  await ok(reader.put(`/users/${author.id}/follow`));
  await ok(reader.put(`/posts/${post.id}/like`));
  await ok(reader.post('/reports', { targetKind: 'post', targetId: post.id, reason: 'Sample report' }));
  const chat = await ok(reader.post<Made>('/conversations', { userId: author.id }));
  await ok(
    reader.post(`/conversations/${chat.id}/messages`, {
      clientId: crypto.randomUUID(),
      text: 'Still for sale?',
    }),
  );
  return [`/posts/${post.id}`, '/stories', `/conversations/${chat.id}/messages`, '/notifications'];
}

const server = await startServerProcess();
try {
  const owner = await becomeSeller(await Collector.signUp(server.url, 'sample_seller'));
  const other = await Collector.signUp(server.url, 'sample_buyer');
  const photoUrl = await owner.addPhoto(await drawArtwork(1, 'trading_cards', 120));
  const paths = [
    '/me',
    ...(await addCatalogue(owner, other, [photoUrl])),
    ...(await addTrade(owner, other, [photoUrl])),
    ...(await addTalk(owner, other, photoUrl)),
  ];
  const replies: Record<string, unknown> = {};
  for (const path of paths) replies[path] = await ok(owner.get(path));

  rmSync(folder, { recursive: true, force: true });
  mkdirSync(folder, { recursive: true });
  const seen = { handle: owner.handle, replies };
  writeFileSync(path.join(folder, 'replies.json'), JSON.stringify(seen, null, 1));
  writeFileSync(path.join(folder, 'migrations.json'), JSON.stringify(migrationDigests(), null, 1));
  await using cleanup = new AsyncDisposableStack();
  await backUp(readConfig({ DATA_DIR: server.dataDir }), path.join(folder, 'backup.tar'), cleanup);
  console.log(`Wrote ${folder}.`);
} finally {
  await server.stop();
}
