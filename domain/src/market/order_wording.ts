import { formatMoney } from '../core/money.ts';
import { namesOf } from '../core/wording.ts';
import { pieceCount } from './offer_rules.ts';
import type { OrderStatus } from './order_states.ts';
import type { Order } from './orders.ts';

type Advice = [buyer: string, seller: string];

const USUAL: Record<OrderStatus, Advice> = {
  awaiting_payment: ['Pay in time, or the order is cancelled.', 'Wait for the payment before you ship.'],
  paid: [
    'The seller will ship it and enter a tracking number.',
    'Ship it, then enter the carrier and tracking number.',
  ],
  shipped: ['Mark it received when it arrives as described.', 'You are paid once it is delivered.'],
  delivered: ['It is yours. Add it to a collection.', 'The sale is complete.'],
  disputed: [
    'A moderator will refund you or pay the seller.',
    'The payout waits until a moderator settles this.',
  ],
  refunded: ['The money goes back to your card.', 'The buyer gets their money back.'],
  cancelled: ['This order has ended.', 'This order has ended. You can list the item again.'],
};

const WITHOUT_MONEY: Partial<Record<OrderStatus, Advice>> = {
  awaiting_payment: ['Give your address in time, or the trade is called off.', 'Wait for their address.'],
  shipped: [USUAL.shipped[0], 'It is on its way.'],
  delivered: [USUAL.delivered[0], 'It has arrived.'],
  disputed: ['A moderator will look into it.', 'A moderator will look into it.'],
  refunded: ['This parcel is called off.', 'This parcel is called off.'],
};

function adviceOn(order: Order): Advice {
  const { status } = order;
  const usual = (order.totalCents === 0 && WITHOUT_MONEY[status]) || USUAL[status];
  if (status === 'awaiting_payment' && order.buyerReady)
    return [
      'You are ready. Nothing ships until they are too.',
      'They are ready. Now complete the parcel that you get.',
    ];
  if (status === 'paid' && order.partnerShipped)
    return [usual[0], 'Their parcel has been shipped, so you owe them this one. Enter its tracking number.'];
  if (status === 'disputed' && order.tracking === null)
    return [
      'A moderator will look into it. The seller can still ship it.',
      'A moderator will look into it. You can still ship it.',
    ];
  if (status === 'disputed' && order.shippedInDispute)
    return [
      'It has now been shipped. Marking it received closes the problem.',
      'The buyer or a moderator closes the problem.',
    ];
  if (status === 'delivered' && order.addedItemId) return ['It is yours, and in your collection.', usual[1]];
  if (status === 'cancelled' && order.listingType !== 'auction') return [usual[0], usual[0]];
  return usual;
}

export function whatNext(order: Order, isSeller: boolean): string {
  const { chargeback, payoutStatus, tracking } = order;
  if (isSeller && payoutStatus && chargeback === 'lost')
    return 'The bank gave the buyer their money back, so there is no payout.';
  if (isSeller && payoutStatus && chargeback === 'open')
    return `The buyer has disputed the charge. ${tracking === null ? 'Do not ship' : 'The payout waits'} until their bank decides.`;
  return adviceOn(order)[isSeller ? 1 : 0];
}

/** For the seller: where the money and each piece would go. */
export function cancellingMeans({ lines, totalCents, refundedCents, currency, partnerId }: Order): string {
  const present = lines.filter((line) => line.refundCents === null);
  const shelved = pieceCount(present.filter(({ place }) => place && !place.trashed));
  const trashed = present.filter(({ place }) => place?.trashed).map((line) => line.title);
  const deleted = present.filter(({ place }) => !place).map((line) => line.title);
  return [
    partnerId && 'Both parcels of the trade are called off.',
    totalCents > 0 && `The buyer gets ${formatMoney(totalCents - refundedCents, currency)} back.`,
    shelved > 0 && `${shelved === 1 ? '1 piece returns' : `${shelved} pieces return`} to your collection.`,
    trashed.length > 0 && `To see ${namesOf(trashed)} again, restore from the Trash.`,
    deleted.length > 0 && `You deleted ${namesOf(deleted)} for good, which this does not undo.`,
  ]
    .filter(Boolean)
    .join(' ');
}
