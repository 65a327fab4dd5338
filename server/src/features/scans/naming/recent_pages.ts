import type { Quad } from '@vitrine/domain/collections/quads';
import { LRUCache } from 'lru-cache';
import { MINUTE } from '#platform/clock.ts';
import type { Context } from '#platform/context.ts';
import { defineResource } from '#platform/resources.ts';

export interface RecentPage {
  bytes: Buffer;
  /** By the id of each cut's photo. A lone piece has no outline: its label or its box may reach past its cut. */
  outlines: Map<string, Quad | undefined>;
}

/** A page shows more than its cuts do, so it stays in memory while they are named. Without it, a cut is read alone. */
const pages = defineResource(
  () =>
    new LRUCache<RecentPage, true>({
      max: 500,
      maxSize: 64 * 1024 * 1024,
      sizeCalculation: (_, page) => page.bytes.length,
      ttl: 10 * MINUTE,
      ttlAutopurge: true,
    }),
  (cache) => cache.clear(),
);

export function rememberPage(ctx: Context, page: RecentPage): void {
  pages(ctx).set(page, true);
}

export function pageOf(ctx: Context, mediaId: string): RecentPage | undefined {
  return [...pages(ctx).keys()].find(({ outlines }) => outlines.has(mediaId));
}
