import { once } from 'node:events';
import { Readable } from 'node:stream';
import { ZipFile } from 'yazl';
import { listSalesIn, type StoredCollection } from '#features/collections/public.ts';
import { readStoredPhoto } from '#features/media/public.ts';
import type { Context } from '#platform/context.ts';
import { ARCHIVE, type ArchivedCollection } from '../own_format.ts';
import { csvChunks } from './csv.ts';
import { pagesOfRows, photoPath } from './rows.ts';

function manifest(collections: StoredCollection[]): Buffer {
  const archived = collections.map(({ name, description, chosenCategory, coverId }): ArchivedCollection => ({
    name,
    description,
    category: chosenCategory,
    cover: coverId && photoPath(coverId),
  }));
  return Buffer.from(
    JSON.stringify({ format: ARCHIVE.format, version: ARCHIVE.version, collections: archived }, null, 2),
  );
}

/** Adds one file after another, each as the download takes it, so that one photo at most is in memory. */
export function archiveStream(ctx: Context, collections: StoredCollection[]): Readable {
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
    const sales = await listSalesIn(
      ctx.db,
      collections.map(({ id }) => id),
    );
    await add(ARCHIVE.sales, [Buffer.from(JSON.stringify(sales, null, 2))], true);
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
