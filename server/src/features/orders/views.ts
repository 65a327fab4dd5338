import { orderTotal, sellerProceeds } from '@vitrine/domain/market/market_rules';
import type { Order } from '@vitrine/domain/market/orders';
import { userSummaryView } from '#features/accounts/public.ts';
import type { Context } from '#platform/context.ts';
import { mediaUrl } from '#platform/http/media_urls.ts';
import type { OrderRow } from './repository.ts';

/** The one place where an address or a client secret can leave. The response schema drops the other columns. */
export function orderView(ctx: Context, viewerId: string, row: OrderRow): Order {
  const isBuyer = viewerId === row.buyerId;
  const isPaidSeller = viewerId === row.sellerId && row.paidAt !== null && row.status !== 'cancelled';
  const isSent = row.payoutStatus === 'released' || row.payoutStatus === 'reversed';
  return {
    ...row,
    title: row.facts.title,
    category: row.facts.category,
    photoUrls: row.photos.map((photo) => mediaUrl(ctx, photo)),
    buyer: row.buyer && userSummaryView(ctx, row.buyer),
    seller: row.seller && userSummaryView(ctx, row.seller),
    totalCents: orderTotal(row),
    payoutCents: isSent ? row.paidOutCents : sellerProceeds(row),
    clientSecret: (isBuyer && row.status === 'awaiting_payment' && row.clientSecret) || undefined,
    shipTo: isBuyer || isPaidSeller ? row.shipTo : null,
    addedItemId: isBuyer ? row.addedItemId : null,
    payDeadline: row.payDeadline.toISOString(),
    deliverAt: row.deliverAt?.toISOString() ?? null,
    createdAt: row.createdAt.toISOString(),
  };
}
