import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Import } from '@vitrine/domain/collections/imports';
import { Collector, ok } from '../../server/src/local/api_client.ts';
import { becomeSeller } from '../../server/src/local/market_client.ts';
import { ROOT } from '../launcher/steps.mjs';
import { drawBarcode } from '../scans/barcode_picture.ts';
import { drawPage, drawPiece } from '../scans/pieces.ts';
import { printedCard } from '../scans/printed_pieces.ts';

async function importSheet(owner: Collector): Promise<void> {
  let run = await ok(owner.upload<Import>('/imports', 'Title,Quantity\nReef King,2\n', 'cards.csv'));
  run = await ok(owner.post<Import>(`/imports/${run.id}/run`, {}));
  while (run.status === 'running')
    run = await sleep(100).then(() => ok(owner.get<Import>(`/imports/${run.id}`)));
  assert.equal(run.pieces, 2);
}

/**
 * Uses a local server as a collector would, reaching each thing that bundling can break: every worker, every
 * package that reads its own files, and the code that loads late. Resolves to the id of an item.
 */
export async function exercise(origin: string): Promise<string> {
  const owner = await becomeSeller(await Collector.signUp(origin, 'first_collector'));
  const collection = await owner.addCollection();
  const heic = await owner.addPhoto(await readFile(path.join(ROOT, 'server/test/fixtures/sideways.heic')));
  const item = await owner.addItem(collection.id, { photoUrls: [await owner.addPhoto(), heic] });
  for (const url of item.photoUrls)
    assert.equal((await owner.get(url)).headers.get('content-type'), 'image/webp');

  const page = String(await ok(owner.get<Buffer>(collection.shareUrl ?? '')));
  const linked = page.match(/(?<=property="og:image" content=")[^"]+|\/fonts\/[\w/.-]+/g) ?? [];
  assert.ok(linked.length > 1, 'The public page links to its picture and its fonts.');
  for (const url of linked) await ok(owner.get(url));

  await importSheet(owner);
  for (const format of ['xlsx', 'zip']) {
    const exported = await ok(owner.get<Buffer>(`/collections/${collection.id}/export?format=${format}`));
    await ok(owner.upload('/imports', exported, `export.${format}`));
  }
  const scan = await ok(owner.upload<{ cuts: unknown[] }>('/scans', (await drawPage([1, 2, 3])).jpeg));
  assert.equal(scan.cuts.length, 3);
  const named = await ok(
    owner.upload('/items/identify', await drawPiece(printedCard({ name: 'Ash Warden' }))),
  );
  assert.match(JSON.stringify(named), /Ash Warden/);
  const barcode = await ok(owner.upload('/scans/barcode', await drawBarcode('EAN13', '4006381333931')));
  assert.match(JSON.stringify(barcode), /4006381333931/);
  await ok(
    owner.upload('/media', await readFile(path.join(ROOT, 'server/test/fixtures/clip.mp4')), 'clip.mp4'),
  );
  return item.id;
}

/** As after a restore, which ends every session and URL. */
export async function requireItemWhole(origin: string, itemId: string): Promise<void> {
  const owner = await Collector.signUp(origin, 'first_collector');
  const { photoUrls } = await ok(owner.get<{ photoUrls: string[] }>(`/items/${itemId}`));
  assert.equal(photoUrls.length, 2);
  for (const url of photoUrls) await ok(owner.get(url));
}
