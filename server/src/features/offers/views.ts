import { pieceFactsOf } from '@vitrine/domain/collections/item_facts';
import type { Offer, OfferPiece, OfferSide } from '@vitrine/domain/market/offers';
import { userSummaryView } from '#features/accounts/public.ts';
import { lacksToSell } from '#features/listings/public.ts';
import type { Context } from '#platform/context.ts';
import { mediaUrl } from '#platform/http/media_urls.ts';
import type { OfferRow } from './repository.ts';

export function pieceView(
  ctx: Context,
  { facts, photos, ...piece }: Omit<OfferRow['lines'][number], 'side'>,
): OfferPiece {
  return { ...pieceFactsOf(facts), ...piece, photoUrls: photos.map((photo) => mediaUrl(ctx, photo)) };
}

export function offerView(ctx: Context, { present, ...row }: OfferRow): Offer {
  const pieces = (side: OfferSide): OfferPiece[] =>
    row.lines.filter((line) => line.side === side).map((line) => pieceView(ctx, line));
  return {
    ...row,
    from: userSummaryView(ctx, row.from),
    to: userSummaryView(ctx, row.to),
    get: pieces('get'),
    give: pieces('give'),
    incomplete: present
      .map(({ itemId, ownerId, title, ...item }) => ({ itemId, ownerId, title, lacks: lacksToSell(item) }))
      .filter(({ lacks }) => lacks),
    orderIds: row.orders.map((order) => order.id),
    expiresAt: row.expiresAt.toISOString(),
    createdAt: row.createdAt.toISOString(),
  };
}
