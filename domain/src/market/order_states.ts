import { z } from 'zod';

export const OrderStatus = z.enum([
  'awaiting_payment',
  'paid',
  'shipped',
  'delivered',
  'disputed',
  'refunded',
  'cancelled',
]);
export type OrderStatus = z.infer<typeof OrderStatus>;

export const ORDER_STATUS_LABELS: Record<OrderStatus, string> = {
  awaiting_payment: 'Awaiting payment',
  paid: 'Paid',
  shipped: 'Shipped',
  delivered: 'Delivered',
  disputed: 'Problem opened',
  refunded: 'Refunded',
  cancelled: 'Cancelled',
};

/** Every way in which an order's status can change. */
export const ORDER_STEPS = {
  pay: { from: ['awaiting_payment'], to: 'paid' },
  lapse: { from: ['awaiting_payment'], to: 'cancelled' },
  ship: { from: ['paid'], to: 'shipped' },
  // The problem stays open: a tracking number alone settles nothing.
  shipInDispute: { from: ['disputed'], to: 'disputed' },
  withdraw: { from: ['paid', 'disputed'], to: 'refunded' },
  // Not shipped in time.
  expire: { from: ['paid', 'disputed'], to: 'refunded' },
  // The other parcel of its trade ended before either was shipped.
  callOff: { from: ['paid', 'disputed'], to: 'refunded' },
  deliver: { from: ['shipped'], to: 'delivered' },
  deliverInDispute: { from: ['disputed'], to: 'delivered' },
  dispute: { from: ['paid', 'shipped'], to: 'disputed' },
  refund: { from: ['disputed'], to: 'refunded' },
  // Made in the processor's dashboard or by the buyer's bank, and only noticed here.
  refundByHand: { from: ['paid', 'shipped', 'disputed'], to: 'refunded' },
  refundAfterDelivery: { from: ['delivered'], to: 'refunded' },
  release: { from: ['disputed'], to: 'delivered' },
  resume: { from: ['disputed'], to: 'paid' },
} as const satisfies Record<string, { from: readonly OrderStatus[]; to: OrderStatus }>;
export type OrderStep = keyof typeof ORDER_STEPS;

export function allowsStep(status: OrderStatus, step: OrderStep): boolean {
  return ORDER_STEPS[step].from.some((from) => from === status);
}

/** Paid for, and still with its seller. */
export function awaitsShipping({
  status,
  tracking,
}: {
  status: OrderStatus;
  tracking: string | null;
}): boolean {
  return (status === 'paid' || status === 'disputed') && tracking === null;
}

export function isUnderWay(status: OrderStatus): boolean {
  return status === 'paid' || status === 'shipped' || status === 'disputed';
}

/** A Buy Now checkout is no order to its seller until it is paid. */
export function takesNotes({
  status,
  listingType,
}: {
  status: OrderStatus;
  listingType: string | null;
}): boolean {
  return isUnderWay(status) || (status === 'awaiting_payment' && listingType !== 'buy_now');
}

/** Shipping answers a problem that was opened before it, so its buyer can then close that themselves. */
export function canBeReceived(order: { status: OrderStatus; shippedInDispute: boolean }): boolean {
  return order.status === 'shipped' || (order.status === 'disputed' && order.shippedInDispute);
}

/** In a trade, a missing piece would change what was agreed. */
export function allowsLineRefund(order: { status: OrderStatus; partnerId: string | null }): boolean {
  return isUnderWay(order.status) && order.partnerId === null;
}

const WITHOUT_MONEY: Partial<Record<OrderStatus, string>> = {
  awaiting_payment: 'Awaiting an address',
  paid: 'Agreed',
  refunded: 'Called off',
};

export function orderStanding(order: {
  status: OrderStatus;
  totalCents: number;
  buyerReady: boolean;
}): string {
  if (order.status === 'awaiting_payment' && order.buyerReady) return 'Ready and waiting';
  return (order.totalCents === 0 && WITHOUT_MONEY[order.status]) || ORDER_STATUS_LABELS[order.status];
}
