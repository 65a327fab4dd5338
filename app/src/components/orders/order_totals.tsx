import { sellerProceeds } from '@vitrine/domain/market/market_rules';
import { formatMoney } from '@vitrine/domain/core/money';
import type { Order } from '@vitrine/domain/market/orders';
import type { ReactNode } from 'react';
import { FactRow } from '@/components/ui/layout/fact_row';
import { Column } from '@/components/ui/layout/layout';

export function OrderTotals({ order, forSeller }: { order: Order; forSeller?: boolean }): ReactNode {
  const money = (cents: number): string => formatMoney(cents, order.currency);
  const hasPayout = order.status !== 'refunded' && order.status !== 'cancelled';
  const deductedCents = sellerProceeds({ ...order, refundedCents: 0 }) - order.payoutCents;
  return (
    <Column gap="none">
      <FactRow label="Item price" value={money(order.itemCents)} />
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
