import { once } from 'node:events';
import { Readable } from 'node:stream';
import { MAX_POCKET, type Placement } from '@vitrine/domain/collections/pocket_rules';
import { ZipFile } from 'yazl';
import {
  listLaterPiecesIn,
  listSalesIn,
  listValuesIn,
  placedBetween,
  type StoredCollection,
} from '#features/collections/public.ts';
import { readStoredPhoto } from '#features/media/public.ts';
import type { Context } from '#platform/context.ts';
import { ARCHIVE, type ArchivedCollection } from '../own_format.ts';
import { accountFiles } from './account.ts';
import { csvChunks } from './csv.ts';
import { pagesOfRows, photoPath } from './rows.ts';

function manifest(collections: StoredCollection[]): Buffer {
  const archived = collections.map(
    ({
      name,
      description,
      chosenCategory,
      coverId,
      view,
      sort,
      sortOrder,
      pocketsPerPage,
    }): ArchivedCollection => ({
      name,
      description,
      category: chosenCategory,
      cover: coverId && photoPath(coverId),
      display: { view, sort, sortOrder, pocketsPerPage },
    }),
  );
  return Buffer.from(
    JSON.stringify({ format: ARCHIVE.format, version: ARCHIVE.version, collections: archived }, null, 2),
  );
}

/** Adds one file after another, each as the download takes it, so that one photo at most is in memory. */
export function archiveStream(ctx: Context, collections: StoredCollection[], accountId?: string): Readable {
  const zip = new ZipFile();
  const output = zip.outputStream as Readable;
  const abandoned = new AbortController();
  output.on('close', () => abandoned.abort());

  async function add(
    name: string,
    chunks: Iterable<Buffer> | AsyncIterable<string>,
    compress: boolean,
  ): Promise<void> {
    const content = Readable.from(chunks, { objectMode: false });
    zip.addReadStream(content, name, { compress, mtime: ctx.clock.now() });
    await once(content, 'end', { signal: abandoned.signal }).finally(() => content.destroy());
  }

  async function fill(): Promise<void> {
    const photoIds = new Set(collections.flatMap(({ coverId }) => coverId ?? []));
    await add(ARCHIVE.manifest, [manifest(collections)], true);
    await add(ARCHIVE.items, csvChunks(pagesOfRows(ctx, collections, photoIds)), true);
    const ids = collections.map(({ id }) => id);
    const sales = await listSalesIn(ctx.db, ids);
    await add(ARCHIVE.values, [Buffer.from(JSON.stringify(await listValuesIn(ctx.db, ids)))], true);
    await add(ARCHIVE.laterPieces, [Buffer.from(JSON.stringify(await listLaterPiecesIn(ctx.db, ids)))], true);
    await add(ARCHIVE.sales, [Buffer.from(JSON.stringify(sales, null, 2))], true);
    const pockets: Placement[][] = [];
    for (const id of ids) pockets.push(await placedBetween(ctx.db, id, 0, MAX_POCKET));
    await add(ARCHIVE.pockets, [Buffer.from(JSON.stringify(pockets.flat()))], true);
    for await (const { name, content, compress } of accountId ? accountFiles(ctx, accountId, photoIds) : [])
      await add(name, content, compress);
    for (const id of photoIds) {
      const photo = await readStoredPhoto(ctx, id, 'large');
      if (photo) await add(photoPath(id), [photo], false);
    }
    zip.end();
  }

  zip.on('error', (error: Error) => output.destroy(error));
  fill().catch((error: Error) => output.destroy(error));
  return output;
}
