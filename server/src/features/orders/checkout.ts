import {
  CHECKOUT_MINUTES,
  MAX_OPEN_CHECKOUTS,
  platformFee,
  WINNER_PAYS_HOURS,
} from '@vitrine/domain/market/market_rules';
import { formatMoney } from '@vitrine/domain/core/money';
import type { NewOrder, Order } from '@vitrine/domain/market/orders';
import {
  lockListing,
  lockVisibleListing,
  readPiece,
  requireGoodStanding,
  requireOpenTo,
  setBeingPurchased,
  type StoredListing,
} from '#features/listings/public.ts';
import { explainProcessorError } from '#features/payouts/public.ts';
import { HOUR, MINUTE } from '#platform/clock.ts';
import type { Context } from '#platform/context.ts';
import { transaction } from '#platform/database/transaction.ts';
import { conflict, found } from '#platform/http/errors.ts';
import { newId } from '#platform/ids.ts';
import { tryCheckOrder } from './checking.ts';
import { openPayment } from './payment.ts';
import { findLiveOrder, insertOrder, ordersInStatus, updateOrder, type StoredOrder } from './repository.ts';
import { getOrder } from './service.ts';
import { alert } from './steps.ts';

async function createOrder(
  ctx: Context,
  listing: StoredListing,
  buyerId: string,
  payWithin: number,
): Promise<StoredOrder> {
  const payDeadline = ctx.clock.after(payWithin);
  return insertOrder(ctx.db, {
    ...(await readPiece(ctx.db, listing.itemId)),
    id: newId(),
    listingId: listing.id,
    listingType: listing.type,
    itemId: listing.itemId,
    buyerId,
    sellerId: listing.sellerId,
    itemCents: listing.presentCents,
    shippingCents: listing.shippingCents,
    feeCents: platformFee(listing.presentCents),
    currency: listing.currency,
    status: 'awaiting_payment',
    payDeadline,
    checkAt: payDeadline,
    createdAt: ctx.clock.now(),
  });
}

export async function orderForWinner(ctx: Context, listing: StoredListing, winnerId: string): Promise<void> {
  const order = await createOrder(ctx, listing, winnerId, WINNER_PAYS_HOURS * HOUR);
  const price = formatMoney(order.itemCents, order.currency);
  await alert(
    ctx,
    order,
    'buyer',
    `is yours: you won it for ${price}. Pay within ${WINNER_PAYS_HOURS} hours.`,
    'won',
  );
  await alert(ctx, order, 'seller', `sold for ${price}. Wait for the payment before you ship.`, 'sold');
}

/** The order is the lock: a listing has only one that is not cancelled. */
async function claimListing(ctx: Context, buyerId: string, listingId: string): Promise<StoredOrder> {
  await lockListing(ctx.db, listingId);
  const live = await findLiveOrder(ctx.db, listingId);
  // An open order carries on through a block.
  if (live?.buyerId === buyerId) return live;

  const listing = found(await lockVisibleListing(ctx.db, buyerId, listingId), 'listing');
  requireOpenTo(ctx, buyerId, listing, ctx.clock.now());
  if (listing.type === 'auction')
    throw conflict('not_buy_now', 'This is an auction. Only its winner checks out.');
  if (live) throw conflict('being_purchased', 'Being purchased by someone else. Try again in a few minutes.');
  await requireGoodStanding(ctx, buyerId);
  const unpaid = await ordersInStatus(ctx.db, buyerId, 'awaiting_payment');
  if (
    unpaid.filter((order) => order.buyerId === buyerId && order.listingType === 'buy_now').length >=
    MAX_OPEN_CHECKOUTS
  )
    throw conflict(
      'too_many_checkouts',
      `You have ${MAX_OPEN_CHECKOUTS} checkouts open. Pay or cancel one in Activity, under Purchases.`,
    );
  await setBeingPurchased(ctx, listingId, true);
  return createOrder(ctx, listing, buyerId, CHECKOUT_MINUTES * MINUTE);
}

export async function checkout(
  ctx: Context,
  buyerId: string,
  { listingId, shipTo }: NewOrder,
): Promise<Order> {
  // An earlier checkout may have run out, been paid, or lost its payment to declines.
  const earlier = await findLiveOrder(ctx.db, listingId);
  if (
    earlier?.status === 'awaiting_payment' &&
    (earlier.buyerId === buyerId || earlier.payDeadline <= ctx.clock.now())
  )
    await tryCheckOrder(ctx, earlier.id);

  const order = await transaction(ctx, async (ctx) => {
    const claimed = await claimListing(ctx, buyerId, listingId);
    return shipTo && claimed.status === 'awaiting_payment'
      ? updateOrder(ctx.db, claimed.id, { shipTo })
      : claimed;
  });
  await openPayment(ctx, order).catch((error) => explainProcessorError(ctx, error));
  return getOrder(ctx, buyerId, order.id);
}
