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
  withdraw: { from: ['paid'], to: 'refunded' },
  deliver: { from: ['shipped'], to: 'delivered' },
  dispute: { from: ['paid', 'shipped'], to: 'disputed' },
  refund: { from: ['disputed'], to: 'refunded' },
  // Made in the processor's dashboard or by the buyer's bank, and only noticed here.
  refundByHand: { from: ['paid', 'shipped', 'disputed'], to: 'refunded' },
  refundAfterDelivery: { from: ['delivered'], to: 'refunded' },
  release: { from: ['disputed'], to: 'delivered' },
} as const satisfies Record<string, { from: readonly OrderStatus[]; to: OrderStatus }>;
export type OrderStep = keyof typeof ORDER_STEPS;

export function allowsStep(status: OrderStatus, step: OrderStep): boolean {
  return ORDER_STEPS[step].from.some((from) => from === status);
}
