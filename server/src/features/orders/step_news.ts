import type { Notification } from '@vitrine/domain/core/notifications';
import type { OrderStep } from '@vitrine/domain/market/order_states';
import type { StoredOrder } from './repository.ts';

type News = [whom: 'buyer' | 'seller' | 'both', text: string, kind?: Notification['kind']];

const ifCharged = (order: StoredOrder, text: string): string => (order.chargeId ? ` ${text}` : '');
const yourMoneyBack = (order: StoredOrder): string => ifCharged(order, 'You get your money back.');
const theirMoneyBack = (order: StoredOrder): string => ifCharged(order, 'The buyer gets their money back.');

function lapseNews(order: StoredOrder, now: Date): News[] {
  if (order.listingType === 'buy_now') return [];
  if (order.offerId) {
    const text = 'is called off: the deal was not completed.';
    const toBuyer: News = ['buyer', text + yourMoneyBack(order)];
    return order.partnerId ? [toBuyer] : [toBuyer, ['seller', text]];
  }
  if (order.payDeadline > now) return [['both', 'has had its order cancelled. No payment is due.']];
  return [
    ['buyer', 'was not paid for in time, so your win has lapsed.'],
    ['seller', 'was not paid for, and its order is cancelled. You can list it again.'],
  ];
}

/** Who hears of each step. The text follows the order's title. */
export const STEP_NEWS: Record<OrderStep, (order: StoredOrder, now: Date) => News[]> = {
  pay: ({ partnerId }) =>
    partnerId
      ? [['seller', 'is traded, and both of you are ready. Ship it, and enter the tracking number.', 'sold']]
      : [
          ['seller', 'is sold and paid for. Ship it, and enter the tracking number.', 'sold'],
          ['buyer', 'is paid for. The seller will ship it.'],
        ],
  lapse: lapseNews,
  ship: () => [['buyer', 'has been shipped.']],
  shipInDispute: () => [['buyer', 'has been shipped. Marking it received closes the problem.']],
  withdraw: (order) => [['buyer', `was cancelled by its seller.${yourMoneyBack(order)}`]],
  expire: (order) => [
    ['buyer', `was not shipped in time, and is cancelled.${yourMoneyBack(order)}`],
    ['seller', `was not shipped in time, and is cancelled. Do not ship it.${theirMoneyBack(order)}`],
  ],
  callOff: (order) => [
    ['buyer', `is called off with the rest of its trade.${yourMoneyBack(order)}`],
    ['seller', 'is called off with the rest of its trade. Do not ship it.'],
  ],
  deliver: () => [['both', 'is delivered.']],
  deliverInDispute: () => [['both', 'is delivered, which closes its problem.']],
  dispute: (order) => [
    ['both', `has an open problem. ${order.chargeId ? 'The payout' : 'It'} waits for a moderator.`],
  ],
  refund: (order) => [
    ['both', `is settled: ${order.chargeId ? 'the buyer gets their money back' : 'it is called off'}.`],
  ],
  refundByHand: () => [['seller', 'was refunded in full. Do not ship it, if you have not yet.']],
  refundAfterDelivery: () => [['seller', 'was refunded in full, which cancels its payout.']],
  release: (order) => [
    ['both', `is settled: ${order.chargeId ? 'the seller is paid' : 'it counts as delivered'}.`],
  ],
  resume: () => [['both', 'goes ahead: a moderator closed its problem. It is still to be shipped.']],
};
