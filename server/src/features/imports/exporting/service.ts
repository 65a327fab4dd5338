import { Readable } from 'node:stream';
import type { ExportFormat } from '@vitrine/domain/collections/imports';
import {
  listOwnCollections,
  requireOwnCollection,
  type StoredCollection,
} from '#features/collections/public.ts';
import type { Context } from '#platform/context.ts';
import { csvChunks } from './csv.ts';
import { pagesOfRows } from './rows.ts';

export interface Exported {
  name: string;
  collections: StoredCollection[];
  /** With it, an archive holds the rest of the account too. */
  accountId?: string;
}

/** One collection or, without an id, all of the owner's. */
export async function chooseExported(
  ctx: Context,
  ownerId: string,
  collectionId?: string,
): Promise<Exported> {
  if (!collectionId)
    return {
      name: 'All collections',
      collections: await listOwnCollections(ctx.db, ownerId),
      accountId: ownerId,
    };
  const collection = await requireOwnCollection(ctx, ownerId, collectionId);
  return { name: collection.name, collections: [collection] };
}

export async function exportStream(
  ctx: Context,
  { collections, accountId }: Exported,
  format: ExportFormat,
): Promise<Readable> {
  if (format === 'zip') return (await import('./archive.ts')).archiveStream(ctx, collections, accountId);
  const pages = pagesOfRows(ctx, collections);
  return format === 'xlsx'
    ? (await import('./xlsx.ts')).xlsxStream(pages)
    : Readable.from(csvChunks(pages), { objectMode: false });
}
