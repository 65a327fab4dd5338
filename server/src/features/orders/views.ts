import { pieceFactsOf } from '@vitrine/domain/collections/item_facts';
import { orderTotal, sellerProceeds, SHIP_OVERDUE_DAYS } from '@vitrine/domain/market/market_rules';
import type { Order } from '@vitrine/domain/market/orders';
import { userSummaryView } from '#features/accounts/public.ts';
import type { Context } from '#platform/context.ts';
import { found } from '#platform/http/errors.ts';
import { mediaUrl } from '#platform/http/media_urls.ts';
import { isReady, unshippedDay } from './schedule.ts';
import type { OrderRow } from './view_repository.ts';

/** The random end of its id. */
const numberOf = (id: string): string => `${id.slice(-8, -4)}-${id.slice(-4)}`.toUpperCase();

/** The one place where an address or a client secret can leave. The response schema drops the other columns. */
export function orderView(ctx: Context, viewerId: string, row: OrderRow): Order {
  const isBuyer = viewerId === row.buyerId;
  const isUnpaid = row.status === 'awaiting_payment';
  const isPaidSeller = viewerId === row.sellerId && !isUnpaid && row.status !== 'cancelled';
  const isSent = row.payoutStatus === 'released' || row.payoutStatus === 'reversed';
  const lines = row.lines.map(({ facts, photos, ...line }) => ({
    ...pieceFactsOf(facts),
    ...line,
    photoUrls: photos.map((photo) => mediaUrl(ctx, photo)),
  }));
  const first = found(lines[0], 'order');
  return {
    ...row,
    number: numberOf(row.id),
    lines,
    listingId: row.offerId ? null : first.listingId,
    category: first.category,
    photoUrls: first.photoUrls,
    buyer: row.buyer && userSummaryView(ctx, row.buyer),
    seller: row.seller && userSummaryView(ctx, row.seller),
    totalCents: orderTotal(row),
    payoutCents: isSent ? row.paidOutCents : sellerProceeds(row),
    clientSecret: (isBuyer && isUnpaid && row.clientSecret) || undefined,
    confirmingPayment: false,
    buyerReady: isReady(row),
    shipTo: isBuyer || isPaidSeller ? row.shipTo : null,
    addedItemId: lines.find((line) => line.addedItemId)?.addedItemId ?? null,
    payDeadline: row.payDeadline.toISOString(),
    paidAt: row.paidAt?.toISOString() ?? null,
    shipBy: unshippedDay(row, SHIP_OVERDUE_DAYS)?.toISOString() ?? null,
    deliverAt: row.deliverAt?.toISOString() ?? null,
    createdAt: row.createdAt.toISOString(),
  };
}
