import type { OrderStep } from '@vitrine/domain/market/order_states';
import { ProcessorRefusal } from '#adapters/processor_refusal.ts';
import type { Context } from '#platform/context.ts';
import type { OrderChanges, StoredOrder } from './repository.ts';
import { alert, changeOrder, withOrder } from './changes.ts';
import { takeStep } from './steps.ts';

/** What came of one look at the processor. */
export interface Outcome {
  changes: OrderChanges;
  step?: OrderStep;
  tell?: [whom: 'buyer' | 'seller' | 'both', text: string];
  /** Nothing more can be done until the next check. */
  isBlocked?: boolean;
}

const MONEY_COLUMNS = [
  'status',
  'attempt',
  'payoutStatus',
  'paidOutCents',
  'refundStatus',
  'refundedCents',
  'refundDueCents',
  'chargeback',
] as const;

/** Dropped if the order moved on meanwhile: the next round reads the processor again. */
export function record(
  ctx: Context,
  seen: StoredOrder,
  { changes, step, tell }: Outcome,
): Promise<StoredOrder> {
  return withOrder(ctx, seen.id, async (ctx, current) => {
    if (MONEY_COLUMNS.some((column) => current[column] !== seen[column])) return current;
    if (tell) await alert(ctx, current, ...tell);
    if (step) return takeStep(ctx, current, step, changes);
    return Object.keys(changes).length > 0 ? changeOrder(ctx, current, changes) : current;
  });
}

/** A key replays its first answer, so only a refusal earns a new one. Any other error leaves the outcome unknown. */
export function afterRefusal(ctx: Context, order: StoredOrder, error: unknown, outcome: Outcome): Outcome {
  if (!(error instanceof ProcessorRefusal)) throw error;
  ctx.log.error({ err: error, orderId: order.id }, 'the processor refused to move money');
  return { ...outcome, changes: { ...outcome.changes, attempt: order.attempt + 1 }, isBlocked: true };
}
