import { LRUCache } from 'lru-cache';
import { MINUTE } from '#platform/clock.ts';
import type { Context } from '#platform/context.ts';
import { defineResource } from '#platform/resources.ts';
import { layoutsAfter } from './fingerprint_repository.ts';
import { LAYOUT_BYTES } from './layouts.ts';

/** All of one collector's layouts, in memory that workers read without a copy. */
export interface LayoutIndex {
  layouts: Int8Array;
  /** The photo of each layout. */
  mediaIds: string[];
  lastSerial: number;
  serialSum: number;
}

const EMPTY: LayoutIndex = { layouts: new Int8Array(), mediaIds: [], lastSerial: 0, serialSum: 0 };

const indexes = defineResource(
  () =>
    new LRUCache<string, LayoutIndex>({
      maxSize: 128 * 1024 * 1024,
      sizeCalculation: (index) => index.layouts.length + 1024,
      ttl: 30 * MINUTE,
      ttlAutopurge: true,
    }),
  (cache) => cache.clear(),
);

async function extended(ctx: Context, ownerId: string, index: LayoutIndex): Promise<LayoutIndex> {
  const rows = await layoutsAfter(ctx.db, ownerId, index.lastSerial);
  const added = rows.flatMap((row) => Array<string>(row.layouts.length / LAYOUT_BYTES).fill(row.mediaId));
  const mediaIds = index.mediaIds.concat(added);
  const layouts = new Int8Array(new SharedArrayBuffer(mediaIds.length * LAYOUT_BYTES));
  layouts.set(index.layouts);
  layouts.set(Buffer.concat(rows.map((row) => row.layouts)), index.layouts.length);
  return {
    layouts,
    mediaIds,
    lastSerial: rows.at(-1)?.serial ?? index.lastSerial,
    serialSum: rows.reduce((sum, row) => sum + row.serial, index.serialSum),
  };
}

/** Reads only the new layouts, unless `serialSum` shows that some were deleted or came out of order. */
export async function layoutIndexOf(ctx: Context, ownerId: string, serialSum: number): Promise<LayoutIndex> {
  const kept = indexes(ctx).get(ownerId);
  let index = kept?.serialSum === serialSum ? kept : await extended(ctx, ownerId, kept ?? EMPTY);
  if (kept && index.serialSum !== serialSum) index = await extended(ctx, ownerId, EMPTY);
  indexes(ctx).set(ownerId, index);
  return index;
}
