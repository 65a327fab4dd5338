import { formatMoney } from '@vitrine/domain/core/money';
import { namesOf } from '@vitrine/domain/core/wording';
import { orderTotal, platformFee } from '@vitrine/domain/market/market_rules';
import { allowsLineRefund } from '@vitrine/domain/market/order_states';
import type { Order } from '@vitrine/domain/market/orders';
import { parcelPostage, sumOf } from '@vitrine/domain/market/postage';
import type { Context } from '#platform/context.ts';
import { conflict, notFound } from '#platform/http/errors.ts';
import { requireSide } from './access.ts';
import { alert, changeOrder, withOrder } from './changes.ts';
import { linesOf, markMissing, type StoredLine } from './line_repository.ts';
import type { StoredOrder } from './repository.ts';
import { refreshOrder } from './service.ts';
import { takeStep, wrongStatus } from './steps.ts';

const priceOf = (lines: StoredLine[]): number => sumOf(lines, (line) => line.priceCents);

/** What these lines would have cost by themselves. An offer's lines have no postage of their own. */
function costOf(order: StoredOrder, lines: StoredLine[]): number {
  const pieces = lines.map(({ facts, shippingCents }) => ({ category: facts.category, shippingCents }));
  return priceOf(lines) + parcelPostage(pieces, order.furtherPieceCents);
}

async function strikeOut(ctx: Context, order: StoredOrder, positions: Set<number>): Promise<unknown> {
  const lines = await linesOf(ctx.db, order.id);
  if (lines.filter((line) => positions.has(line.position)).length < positions.size) throw notFound('line');
  let left = lines.filter((line) => line.refundCents === null);
  const missing = left.filter((line) => positions.has(line.position));
  if (missing.length === 0) return;
  if (order.partnerId)
    throw conflict('is_trade', 'A trade goes whole or not at all. Cancel it, and make a new offer.');
  if (!allowsLineRefund(order) || (missing.length === left.length && order.tracking !== null))
    throw wrongStatus(order);

  let refunded = 0;
  for (const line of missing) {
    const before = costOf(order, left);
    left = left.filter((other) => other !== line);
    const refundCents = before - costOf(order, left);
    await markMissing(ctx.db, line, refundCents);
    refunded += refundCents;
  }
  if (left.length === 0) return takeStep(ctx, order, 'withdraw');
  const refundDueCents = Math.max(order.refundDueCents, order.refundedCents) + refunded;
  if (refundDueCents >= orderTotal(order))
    throw conflict(
      'nothing_left',
      'That is all that is left of this order’s money. Cancel the order instead.',
    );
  const names = namesOf(missing.map((line) => line.facts.title));
  await alert(
    ctx,
    order,
    'buyer',
    `comes without ${names}. You get ${formatMoney(refunded, order.currency)} back.`,
  );
  return changeOrder(ctx, order, {
    refundDueCents,
    lineRefundCents: order.lineRefundCents + refunded,
    feeCents: platformFee(priceOf(left)),
    checkAt: ctx.clock.now(),
  });
}

/** The buyer ends up paying, and the fee is taken, as if the missing lines had never been ordered. */
export async function refundLines(
  ctx: Context,
  userId: string,
  id: string,
  positions: number[],
): Promise<Order> {
  await withOrder(ctx, id, (ctx, order) => {
    requireSide(order, userId, 'seller');
    return strikeOut(ctx, order, new Set(positions));
  });
  return refreshOrder(ctx, userId, id);
}
