import { formatMoney } from '@vitrine/domain/core/money';
import { platformFee, WINNER_PAYS_HOURS } from '@vitrine/domain/market/market_rules';
import { pieceCount } from '@vitrine/domain/market/offer_rules';
import { sumOf } from '@vitrine/domain/market/postage';
import { updateListing, type StoredListing } from '#features/listings/public.ts';
import { HOUR } from '#platform/clock.ts';
import type { Context } from '#platform/context.ts';
import { newId } from '#platform/ids.ts';
import { alert } from './changes.ts';
import { insertLines, type NewLine } from './line_repository.ts';
import { insertOrder, type StoredOrder } from './repository.ts';

type Parcel = Pick<StoredOrder, 'buyerId' | 'sellerId' | 'shippingCents' | 'currency'> &
  Partial<Pick<StoredOrder, 'id' | 'listingType' | 'offerId' | 'partnerId' | 'furtherPieceCents'>>;

export const lineOf = ({ id, itemId, presentCents, shippingCents }: StoredListing): NewLine => ({
  itemId,
  listingId: id,
  quantity: 1,
  priceCents: presentCents,
  shippingCents,
});

/** The lines' pieces must be held already. */
export async function createOrder(
  ctx: Context,
  parcel: Parcel,
  lines: NewLine[],
  payWithin: number,
): Promise<StoredOrder> {
  const payDeadline = ctx.clock.after(payWithin);
  const itemCents = sumOf(lines, (line) => line.priceCents);
  const further = pieceCount(lines) - 1;
  const order = await insertOrder(
    ctx.db,
    {
      id: newId(),
      ...parcel,
      itemCents,
      feeCents: platformFee(itemCents),
      status: 'awaiting_payment',
      payDeadline,
      checkAt: payDeadline,
      createdAt: ctx.clock.now(),
    },
    { itemId: lines[0]?.itemId, suffix: further > 0 ? ` and ${further} more` : '' },
  );
  await insertLines(ctx.db, order.id, lines);
  return order;
}

export async function orderForWinner(ctx: Context, listing: StoredListing, buyerId: string): Promise<void> {
  const { sellerId, shippingCents, currency } = listing;
  const parcel: Parcel = { listingType: 'auction', buyerId, sellerId, shippingCents, currency };
  const order = await createOrder(ctx, parcel, [lineOf(listing)], WINNER_PAYS_HOURS * HOUR);
  await updateListing(ctx.db, listing.id, { orderId: order.id });
  const price = formatMoney(order.itemCents, currency);
  await alert(
    ctx,
    order,
    'buyer',
    `is yours: you won it for ${price}. Pay within ${WINNER_PAYS_HOURS} hours.`,
    'won',
  );
  await alert(ctx, order, 'seller', `sold for ${price}. Wait for the payment before you ship.`, 'sold');
}
