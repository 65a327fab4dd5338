import type { NewOrder, Order } from '@vitrine/domain/market/orders';
import { findShop } from '#features/listings/public.ts';
import { explainProcessorError } from '#features/payouts/public.ts';
import type { Context } from '#platform/context.ts';
import { transaction } from '#platform/database/transaction.ts';
import { found, invalidField } from '#platform/http/errors.ts';
import { endCheckout } from './cancelling.ts';
import { changeOrder, withOrder } from './changes.ts';
import { tryCheckOrder } from './checking.ts';
import { claimListings } from './claiming.ts';
import { isOverdue, openPayment, startIfReady } from './payment.ts';
import { claimsOn, findOrder, lockListings, lockOrder, type Claim, type StoredOrder } from './repository.ts';
import { getOrder } from './service.ts';

/** One listing leads to whichever order has it. A basket is the same only with the same pieces. */
function isSameCheckout(claim: Claim, buyerId: string, { listingIds }: NewOrder): boolean {
  const isWhole = !listingIds || (claim.claimed === listingIds.length && claim.lines === claim.claimed);
  return claim.buyerId === buyerId && isWhole;
}

const listingIdsIn = ({ listingId, listingIds }: NewOrder): string[] =>
  listingIds ?? (listingId ? [listingId] : []);

/**
 * An earlier checkout may have run out, been paid, lost its payment to declines, or be the buyer's own with
 * other pieces in it. Resolves to false if the processor could not say.
 */
async function settleEarlier(ctx: Context, buyerId: string, wanted: NewOrder): Promise<boolean> {
  if (wanted.offerId) {
    const order = await findOrder(ctx.db, { offerId: wanted.offerId, buyerId });
    return order?.status !== 'awaiting_payment' || tryCheckOrder(ctx, order.id);
  }
  let checked = true;
  for (const claim of await claimsOn(ctx.db, listingIdsIn(wanted))) {
    const isOwn = claim.buyerId === buyerId;
    if (claim.status !== 'awaiting_payment' || !(isOwn || isOverdue(ctx, claim))) continue;
    if (isOwn && claim.listingType === 'buy_now' && !isSameCheckout(claim, buyerId, wanted))
      await withOrder(ctx, claim.id, endCheckout);
    checked = (await tryCheckOrder(ctx, claim.id)) && checked;
  }
  return checked;
}

async function lockOrCreate(ctx: Context, buyerId: string, wanted: NewOrder): Promise<StoredOrder> {
  const lock = async (order?: StoredOrder): Promise<StoredOrder> =>
    found(order && (await lockOrder(ctx.db, order.id)), 'order');
  if (wanted.offerId) return lock(await findOrder(ctx.db, { offerId: wanted.offerId, buyerId }));
  const ids = listingIdsIn(wanted);
  await lockListings(ctx.db, ids);
  // Looked for first, since an open order carries on through a block.
  const own = (await claimsOn(ctx.db, ids)).find((claim) => isSameCheckout(claim, buyerId, wanted));
  return own ? lock(own) : claimListings(ctx, buyerId, ids);
}

export async function checkout(ctx: Context, buyerId: string, wanted: NewOrder): Promise<Order> {
  const checked = await settleEarlier(ctx, buyerId, wanted);
  const order = await transaction(ctx, async (ctx) => {
    const locked = await lockOrCreate(ctx, buyerId, wanted);
    if (!wanted.shipTo || locked.status !== 'awaiting_payment' || isOverdue(ctx, locked)) return locked;
    const { shipsTo } = await findShop(ctx.db, locked.sellerId);
    if (shipsTo.length > 0 && !shipsTo.includes(wanted.shipTo.country))
      throw invalidField('shipTo.country', `This seller ships only to ${shipsTo.join(', ')}.`);
    return startIfReady(ctx, await changeOrder(ctx, locked, { shipTo: wanted.shipTo }));
  });
  await openPayment(ctx, order).catch((error) => explainProcessorError(ctx, error));
  return getOrder(ctx, buyerId, order.id, checked);
}
