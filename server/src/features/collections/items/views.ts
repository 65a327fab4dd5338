import { ITEM_FACTS, PUBLIC_FACTS } from '@vitrine/domain/collections/item_facts';
import type { Item } from '@vitrine/domain/collections/items';
import { pick } from '@vitrine/domain/core/records';
import type { Context } from '#platform/context.ts';
import { mediaUrl } from '#platform/http/media_urls.ts';
import type { ShownItem } from './repository.ts';

/** The one place where an item's private facts can leave, and only for its owner. */
export function itemView(ctx: Context, viewerId: string | null, row: ShownItem): Item {
  const facts = pick(row, viewerId === row.ownerId ? ITEM_FACTS : PUBLIC_FACTS);
  return Object.assign(facts, {
    id: row.id,
    ownerId: row.ownerId,
    collectionId: row.collectionId,
    listing: row.listing,
    photoUrls: row.photos.map((photo) => mediaUrl(ctx, photo)),
    placeholders: row.photos.map((photo) => photo.placeholder),
    askingPriceCents: row.mode === 'for_sale' ? row.askingPriceCents : null,
    pocket: row.pocket,
    createdAt: row.createdAt.toISOString(),
  });
}
