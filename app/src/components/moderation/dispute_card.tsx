import { formatMoney } from '@vitrine/domain/core/money';
import { keysOf } from '@vitrine/domain/core/records';
import type { Order, Settlement } from '@vitrine/domain/market/orders';
import { useState, type ReactNode } from 'react';
import { OrderLines } from '@/components/orders/order_lines';
import { OrderNotes } from '@/components/orders/order_notes';
import { Button } from '@/components/ui/controls/button';
import { ToggleRow } from '@/components/ui/forms/toggle_row';
import { FactRow } from '@/components/ui/layout/fact_row';
import { Column } from '@/components/ui/layout/layout';
import { announceError, announceSaved } from '@/hooks/feedback';
import { useSettleDispute } from '@/hooks/moderation/use_moderation';
import { confirm } from '@/hooks/use_confirm';
import { handleOf } from '@/utils/handle_of';
import { CaseCard } from './case_card';

interface Ruling {
  label: string;
  message: string;
  action: string;
}

function rulingsOn(order: Order): Record<Settlement['outcome'], Ruling> {
  const money = (cents: number): string => formatMoney(cents, order.currency);
  const plain = (label: string, message: string): Ruling => ({
    label,
    message,
    action: `Yes, ${label.toLowerCase()}`,
  });
  const rulings =
    order.totalCents === 0
      ? {
          refund: plain('Call it off', 'This parcel ends. It has no money to return.'),
          release: plain('Count as delivered', 'This parcel has no money to release.'),
        }
      : {
          refund: {
            label: 'Refund buyer',
            message: `The money goes to ${handleOf(order.buyer)}.`,
            action: `Refund ${money(order.totalCents - order.refundedCents)}`,
          },
          release: {
            label: 'Pay seller',
            message: `The money goes to ${handleOf(order.seller)}.`,
            action: `Pay out ${money(order.payoutCents)}`,
          },
        };
  const goAhead = plain(
    'Let it go ahead',
    'The problem closes, and nobody is paid until it is shipped and delivered.',
  );
  return order.tracking === null ? { ...rulings, release: goAhead } : rulings;
}

export function DisputeCard({ order }: { order: Order }): ReactNode {
  const settlement = useSettleDispute();
  const [recordDefault, setRecordDefault] = useState(false);
  const [suspend, setSuspend] = useState(false);
  const rulings = rulingsOn(order);
  const isOwed = order.partnerShipped && order.tracking === null;

  async function settle(outcome: Settlement['outcome']): Promise<void> {
    const { message, action } = rulings[outcome];
    const title = `Settle for the ${outcome === 'refund' ? 'buyer' : 'seller'}?`;
    if (!(await confirm({ title, message: `${message} Nobody can undo this.`, action }))) return;
    const body = isOwed && outcome === 'refund' ? { outcome, recordDefault, suspend } : { outcome };
    await settlement
      .mutateAsync({ params: { id: order.id }, body })
      .then(() => announceSaved('Settled.'), announceError);
  }

  return (
    <CaseCard
      kind={order.partnerId ? 'TRADE' : 'ORDER'}
      since={order.createdAt}
      complainant="The problem"
      complaint={order.disputeReason ?? ''}
      actions={keysOf(rulings).map((outcome) => (
        <Button
          key={outcome}
          grow
          compact
          needsNetwork
          variant="secondary"
          label={rulings[outcome].label}
          disabled={settlement.isPending}
          onPress={() => settle(outcome)}
        />
      ))}
    >
      <Column gap="none">
        <OrderLines order={order} />
        <FactRow label="Order" value={order.number} />
        <FactRow label="With shipping" value={formatMoney(order.totalCents, order.currency)} />
        <FactRow label="Buyer" value={handleOf(order.buyer)} />
        <FactRow label="Seller" value={handleOf(order.seller)} />
        <FactRow
          label="Tracking"
          value={order.tracking ? `${order.carrier} ${order.tracking}` : 'Not shipped'}
        />
        <FactRow
          label="The other parcel"
          value={order.partnerId && (order.partnerShipped ? 'Shipped' : 'Not shipped')}
        />
        <FactRow label="Chargeback" value={order.chargeback} />
        {isOwed && (
          <>
            <ToggleRow
              label="Record the default"
              hint="On the seller’s profile, if you settle for the buyer"
              value={recordDefault}
              onChange={setRecordDefault}
            />
            <ToggleRow
              label="Suspend the seller"
              hint="If you settle for the buyer"
              value={suspend}
              onChange={setSuspend}
            />
          </>
        )}
      </Column>
      {order.noteCount > 0 && <OrderNotes order={order} />}
    </CaseCard>
  );
}
