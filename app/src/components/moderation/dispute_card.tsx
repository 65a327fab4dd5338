import { formatMoney } from '@vitrine/domain/core/money';
import type { Order } from '@vitrine/domain/market/orders';
import type { ReactNode } from 'react';
import { PieceSummary } from '@/components/listings/piece_summary';
import { Button } from '@/components/ui/controls/button';
import { FactRow } from '@/components/ui/layout/fact_row';
import { Column } from '@/components/ui/layout/layout';
import { announceError, announceSaved } from '@/hooks/feedback';
import { useSettleDispute } from '@/hooks/moderation/use_moderation';
import { confirm } from '@/hooks/use_confirm';
import { handleOf } from '@/utils/handle_of';
import { CaseCard } from './case_card';

export function DisputeCard({ order }: { order: Order }): ReactNode {
  const settlement = useSettleDispute();
  const money = (cents: number): string => formatMoney(cents, order.currency);
  const moves = {
    refund: `Refund ${money(order.totalCents)}`,
    release: `Pay out ${money(order.payoutCents)}`,
  };

  async function settle(outcome: keyof typeof moves): Promise<void> {
    const agreed = await confirm({
      title: `Settle for the ${outcome === 'refund' ? 'buyer' : 'seller'}?`,
      message: `The money goes to ${handleOf(outcome === 'refund' ? order.buyer : order.seller)}. Nobody can undo this.`,
      action: moves[outcome],
    });
    if (!agreed) return;
    await settlement
      .mutateAsync({ params: { id: order.id }, body: { outcome } })
      .then(() => announceSaved('Settled.'), announceError);
  }

  const each = { grow: true, compact: true, needsNetwork: true, disabled: settlement.isPending };
  return (
    <CaseCard
      kind="ORDER"
      since={order.createdAt}
      complainant="The problem"
      complaint={order.disputeReason ?? ''}
      actions={
        <>
          <Button {...each} variant="secondary" label="Refund buyer" onPress={() => settle('refund')} />
          <Button {...each} variant="secondary" label="Pay seller" onPress={() => settle('release')} />
        </>
      }
    >
      <PieceSummary piece={order} caption={`${money(order.totalCents)} with shipping`} />
      <Column gap="none">
        <FactRow label="Buyer" value={handleOf(order.buyer)} />
        <FactRow label="Seller" value={handleOf(order.seller)} />
        <FactRow
          label="Tracking"
          value={order.tracking ? `${order.carrier} ${order.tracking}` : 'Not shipped'}
        />
        <FactRow label="Chargeback" value={order.chargeback} />
      </Column>
    </CaseCard>
  );
}
