import type { Item } from '@vitrine/domain/collections/items';
import type { Context } from '#platform/context.ts';
import { mediaUrl } from '#platform/http/media_urls.ts';
import type { ShownItem } from './repository.ts';

/** The one place where an item's private facts can leave, and only for its owner. */
export function itemView(ctx: Context, viewerId: string | null, row: ShownItem): Item {
  const {
    id,
    ownerId,
    collectionId,
    title,
    category,
    condition,
    year,
    notes,
    quantity,
    tags,
    details,
    grade,
    barcode,
    listing,
  } = row;
  return {
    id,
    ownerId,
    collectionId,
    title,
    category,
    condition,
    year,
    notes,
    quantity,
    tags,
    details,
    grade,
    barcode,
    listing,
    photoUrls: row.photos.map((photo) => mediaUrl(ctx, photo)),
    placeholders: row.photos.map((photo) => photo.placeholder),
    askingPriceCents: row.mode === 'for_sale' ? row.askingPriceCents : null,
    private: viewerId === ownerId ? row.private : undefined,
    createdAt: row.createdAt.toISOString(),
  };
}
