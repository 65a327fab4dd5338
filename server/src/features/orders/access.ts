import { ORDER_STEPS, type OrderStep } from '@vitrine/domain/market/order_states';
import { forbidden, notFound } from '#platform/http/errors.ts';
import type { StoredOrder } from './repository.ts';

type Side = 'buyer' | 'seller';

export function sideOf(order: StoredOrder, userId: string): Side {
  if (order.buyerId === userId) return 'buyer';
  if (order.sellerId === userId) return 'seller';
  throw notFound('order');
}

export function requireSide(order: StoredOrder, userId: string, side: Side): void {
  if (sideOf(order, userId) !== side) throw forbidden(`not_${side}`, `Only the ${side} can do that.`);
}

/**
 * Steps that go on to the processor commit before their reply does. If the server dies in between, the
 * retry finds its own work done, which is no refusal.
 */
export const hasTaken = (order: StoredOrder, step: OrderStep): boolean =>
  order.status === ORDER_STEPS[step].to;
