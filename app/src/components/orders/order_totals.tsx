import { formatMoney } from '@vitrine/domain/money';
import type { Order } from '@vitrine/domain/orders';
import type { ReactNode } from 'react';
import { FactRow } from '@/components/ui/fact_row';
import { Column } from '@/components/ui/layout';

export function OrderTotals({ order, forSeller }: { order: Order; forSeller?: boolean }): ReactNode {
  const money = (cents: number): string => formatMoney(cents, order.currency);
  return (
    <Column gap="none">
      <FactRow label="Item price" value={money(order.itemCents)} />
      <FactRow label="Shipping" value={money(order.shippingCents)} />
      <FactRow strong={!forSeller} label="Total" value={money(order.totalCents)} />
      {forSeller && (
        <>
          <FactRow label="Fee" value={money(-order.feeCents)} />
          <FactRow
            strong
            label="Your payout"
            value={
              order.status === 'refunded' || order.status === 'cancelled' ? null : money(order.payoutCents)
            }
          />
        </>
      )}
    </Column>
  );
}
