import { pieceFactsOf } from '@vitrine/domain/collections/item_facts';
import type { BidNews, Listing } from '@vitrine/domain/market/listings';
import { meetsReserve, minimumBid } from '@vitrine/domain/market/market_rules';
import { userSummaryView } from '#features/accounts/public.ts';
import type { Context } from '#platform/context.ts';
import { mediaUrl } from '#platform/http/media_urls.ts';
import type { ListingRow, StoredListing } from './repository.ts';

export function bidding(row: StoredListing): Omit<BidNews, 'listingId' | 'placedAt'> {
  const isAuction = row.type === 'auction';
  return {
    currentBidCents: row.currentBidCents,
    minimumBidCents: isAuction ? minimumBid(row) : null,
    bidCount: row.bidCount,
    reserveMet: isAuction ? meetsReserve(row) : null,
    endsAt: row.endsAt?.toISOString() ?? null,
  };
}

/** The one place where a reserve can leave, and only for its seller. */
export function listingView(ctx: Context, viewerId: string | null, row: ListingRow): Listing {
  return {
    ...pieceFactsOf(row.facts),
    ...bidding(row),
    id: row.id,
    itemId: row.itemId,
    sellerId: row.sellerId,
    seller: userSummaryView(ctx, row.seller),
    photoUrls: row.photos.map((photo) => mediaUrl(ctx, photo)),
    placeholders: row.photos.map((photo) => photo.placeholder),
    type: row.type,
    status: row.status,
    priceCents: row.priceCents,
    startBidCents: row.startBidCents,
    reserveCents: viewerId === row.sellerId ? row.reserveCents : undefined,
    hasReserve: row.reserveCents !== null,
    shippingCents: row.shippingCents,
    currency: row.currency,
    durationDays: row.durationDays,
    beingPurchased: row.beingPurchased,
    keepListed: row.keepListed,
    inBasket: row.inBasket,
    saved: row.saved,
    watching: row.watching,
    mark: row.mark ?? undefined,
    myBidCents: row.myBidCents,
    orderId: row.ownOrderId,
    createdAt: row.createdAt.toISOString(),
  };
}
