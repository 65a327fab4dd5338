import { Id, type Page, type PageQuery } from '@vitrine/domain/core/common';
import type { PairingSort } from '@vitrine/domain/collections/imports';
import type { Item } from '@vitrine/domain/collections/items';
import { mediaIdOf } from '@vitrine/domain/core/media';
import { z } from 'zod';
import { claimMedia, keepAsUploads } from '#features/media/public.ts';
import type { Context } from '#platform/context.ts';
import { transaction } from '#platform/database/transaction.ts';
import { conflict } from '#platform/http/errors.ts';
import { pageByKey } from '#platform/http/paging.ts';
import { requireOwnCollection } from '../access.ts';
import { itemView } from '../items/views.ts';
import { giveFirstPhotos, listWithoutPhoto, takeOffPhotos, type PairingKey } from './pairing_repository.ts';

export async function listNeedingPhoto(
  ctx: Context,
  ownerId: string,
  collectionId: string,
  query: PageQuery & { sort: PairingSort },
): Promise<Page<Item>> {
  await requireOwnCollection(ctx, ownerId, collectionId);
  return pageByKey(query, {
    key: z.tuple([z.array(z.string()), Id]),
    fetch: (slice) => listWithoutPhoto(ctx.db, collectionId, query.sort, slice),
    keyOf: (row): PairingKey => [row.place, row.id],
    view: (row) => itemView(ctx, ownerId, row),
  });
}

type Pairs = { itemId: string; url: string }[];

/** With a `collectionId`, the items must still be in it. */
export function pairPhotos(
  ctx: Context,
  ownerId: string,
  collectionId: string | undefined,
  pairs: Pairs,
): Promise<void> {
  return transaction(ctx, async (ctx) => {
    if (collectionId) await requireOwnCollection(ctx, ownerId, collectionId);
    const photos = await claimMedia(
      ctx,
      ownerId,
      pairs.map(({ url }) => url),
    );
    const paired = pairs.map(({ itemId }, index) => ({ itemId, photoId: photos[index]?.id }));
    const given = await giveFirstPhotos(ctx.db, { ownerId, collectionId }, paired, ctx.clock.now());
    if (given.length < pairs.length)
      throw conflict(
        'pair_outdated',
        'One of these items has since been moved, deleted or given a photo. Check the pairs again.',
        { itemIds: pairs.map(({ itemId }) => itemId).filter((id) => !given.includes(id)) },
      );
  });
}

/** The photos become uploads again, so that they can be paired anew. Resolves to how many came off. */
export async function unpairPhotos(ctx: Context, ownerId: string, pairs: Pairs): Promise<number> {
  const paired = pairs.map(({ itemId, url }) => ({ itemId, photoId: mediaIdOf(url) }));
  const freed = await takeOffPhotos(ctx.db, ownerId, paired, ctx.clock.now());
  await keepAsUploads(ctx, freed);
  return freed.length;
}
