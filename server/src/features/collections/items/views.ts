import { ITEM_FACTS, PUBLIC_FACTS, type ItemFacts } from '@vitrine/domain/collections/item_facts';
import type { Item } from '@vitrine/domain/collections/items';
import { ownFieldsOf } from '@vitrine/domain/collections/own_fields';
import { pick } from '@vitrine/domain/core/records';
import type { Context } from '#platform/context.ts';
import { mediaUrl } from '#platform/http/media_urls.ts';
import type { ShownItem } from './page_repository.ts';

function ownersFacts(row: ShownItem): ItemFacts & Pick<Item, 'fieldOrder'> {
  const facts = pick(row, ITEM_FACTS);
  if (!row.fieldOrder || !row.private.fields) return facts;
  const fields = ownFieldsOf(row);
  return {
    ...facts,
    private: { ...row.private, fields: Object.fromEntries(fields) },
    fieldOrder: fields.map(([name]) => name),
  };
}

/** The one place where an item's private facts can leave, and only for its owner. */
export function itemView(ctx: Context, viewerId: string | null, row: ShownItem): Item {
  const facts = viewerId === row.ownerId ? ownersFacts(row) : pick(row, PUBLIC_FACTS);
  return Object.assign(facts, {
    id: row.id,
    ownerId: row.ownerId,
    collectionId: row.collectionId,
    listing: row.listing,
    photoUrls: row.photos.map((photo) => mediaUrl(ctx, photo)),
    placeholders: row.photos.map((photo) => photo.placeholder),
    askingPriceCents: row.mode === 'for_sale' ? row.askingPriceCents : null,
    pocket: row.pocket,
    mark: row.mark ?? undefined,
    createdAt: row.createdAt.toISOString(),
  });
}
