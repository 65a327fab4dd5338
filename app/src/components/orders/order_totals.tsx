import { countOf } from '@vitrine/domain/core/wording';
import { pieceCount } from '@vitrine/domain/market/offer_rules';
import { formatMoney } from '@vitrine/domain/core/money';
import type { Order } from '@vitrine/domain/market/orders';
import type { ReactNode } from 'react';
import { FactRow } from '@/components/ui/layout/fact_row';
import { Column } from '@/components/ui/layout/layout';

export function OrderTotals({ order, forSeller }: { order: Order; forSeller?: boolean }): ReactNode {
  const money = (cents: number): string => formatMoney(cents, order.currency);
  const hasPayout = order.status !== 'refunded' && order.status !== 'cancelled';
  const deductedCents = order.totalCents - order.feeCents - order.payoutCents;
  const pieces = pieceCount(order.lines);
  if (order.totalCents === 0) return null;
  return (
    <Column gap="none">
      <FactRow label={pieces > 1 ? countOf(pieces, 'piece') : 'Item price'} value={money(order.itemCents)} />
      <FactRow label="Shipping" value={money(order.shippingCents)} />
      <FactRow strong={!forSeller} label="Total" value={money(order.totalCents)} />
      {forSeller && hasPayout ? (
        <>
          <FactRow label="Fee" value={money(-order.feeCents)} />
          <FactRow label="Refunds and reversals" value={deductedCents > 0 ? money(-deductedCents) : null} />
          <FactRow strong label="Your payout" value={money(order.payoutCents)} />
        </>
      ) : (
        <FactRow label="Refunded" value={order.refundedCents > 0 ? money(-order.refundedCents) : null} />
      )}
    </Column>
  );
}
