import { Id, type Page, type PageQuery } from '@vitrine/domain/core/common';
import type { PairingSort } from '@vitrine/domain/collections/imports';
import type { Item } from '@vitrine/domain/collections/items';
import { z } from 'zod';
import { claimMedia } from '#features/media/public.ts';
import type { Context } from '#platform/context.ts';
import { transaction } from '#platform/database/transaction.ts';
import { conflict } from '#platform/http/errors.ts';
import { pageByKey } from '#platform/http/paging.ts';
import { requireOwnCollection } from '../access.ts';
import { itemView } from '../items/views.ts';
import { giveFirstPhotos, listWithoutPhoto, type PairingKey } from './pairing_repository.ts';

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

export function pairPhotos(
  ctx: Context,
  ownerId: string,
  collectionId: string,
  pairs: { itemId: string; url: string }[],
): Promise<void> {
  return transaction(ctx, async (ctx) => {
    await requireOwnCollection(ctx, ownerId, collectionId);
    const photos = await claimMedia(
      ctx,
      ownerId,
      pairs.map(({ url }) => url),
    );
    const paired = pairs.map(({ itemId }, index) => ({ itemId, photoId: photos[index]?.id }));
    if ((await giveFirstPhotos(ctx.db, collectionId, paired, ctx.clock.now())) < pairs.length)
      throw conflict(
        'pair_outdated',
        'One of these items has since been moved, deleted or given a photo. Check the pairs again.',
      );
  });
}
