import { CATEGORY_LABELS } from '@vitrine/domain/core/categories';
import type { Card, CardKind } from '@vitrine/domain/social/chat';
import { conditionText } from '@vitrine/domain/collections/items';
import { formatMoney } from '@vitrine/domain/core/money';
import { countOf } from '@vitrine/domain/core/wording';
import { leadingPiece, offerStanding, offerSummary } from '@vitrine/domain/market/offer_wording';
import type { Scope } from '#features/collections/public.ts';
import type { ListingRow } from '#features/listings/public.ts';
import { readOffers } from '#features/offers/public.ts';
import type { Context } from '#platform/context.ts';
import type { MediaLink } from '#platform/database/media_links_sql.ts';
import { mediaUrl } from '#platform/http/media_urls.ts';
import { findCollections, findItems, findListings } from './card_repository.ts';

function listingCaption(row: ListingRow): string {
  const price = formatMoney(row.currentBidCents ?? row.startBidCents ?? row.priceCents ?? 0, row.currency);
  if (row.status !== 'active') return `Not on sale · ${price}`;
  return `${row.type === 'auction' ? 'Auction' : 'Buy Now'} · ${price}`;
}

/** Leaves out what the scope may not see. */
export async function readCards(
  ctx: Context,
  scope: Scope & { viewerId: string },
  kind: CardKind,
  ids: string[],
): Promise<Card[]> {
  const card = (
    facts: Pick<Card, 'id' | 'title' | 'category' | 'caption'>,
    photo: MediaLink | undefined,
  ): Card => ({ ...facts, kind, key: scope.key, photoUrls: photo ? [mediaUrl(ctx, photo)] : [] });

  switch (kind) {
    case 'listing':
      return (await findListings(ctx.db, scope, ids)).map((row) =>
        card(
          { id: row.id, title: row.facts.title, category: row.facts.category, caption: listingCaption(row) },
          row.photos[0],
        ),
      );
    case 'offer':
      return (await readOffers(ctx, scope.viewerId, ids)).map((offer) => ({
        ...leadingPiece(scope.viewerId, offer),
        kind,
        id: offer.id,
        title: offerSummary(scope.viewerId, offer),
        caption: `Offer · ${offerStanding(scope.viewerId, offer)}`,
      }));
    case 'item':
      return (await findItems(ctx.db, scope, ids)).map(({ id, title, category, photos, ...row }) =>
        card({ id, title, category, caption: conditionText(row) ?? CATEGORY_LABELS[category] }, photos[0]),
      );
    case 'collection':
      return (await findCollections(ctx.db, scope, ids)).map(
        ({ id, name, category, itemCount, cover, mosaic }) =>
          card({ id, title: name, category, caption: countOf(itemCount, 'item') }, cover ?? mosaic[0]),
      );
  }
}
