import { orderStanding } from '@vitrine/domain/market/order_states';
import type { Order } from '@vitrine/domain/market/orders';
import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { FactRow } from '@/components/ui/layout/fact_row';
import { Column } from '@/components/ui/layout/layout';
import { whatNext } from '@vitrine/domain/market/order_wording';
import { StatusPanel } from './status_panel';

const PAYOUTS = {
  held: 'Held',
  releasing: 'Being sent',
  released: 'Released',
  failed: 'Failed: check Payouts',
  reversed: 'Reversed',
};
const REFUNDS = { pending: 'Being sent', succeeded: 'Sent', failed: 'Failed, and will be tried again' };
const CHARGEBACKS = {
  inquiry: 'The bank is only asking',
  part_open: 'Part is with the bank',
  part_lost: 'Part granted by the bank',
  open: 'With the bank',
  won: 'Turned down by the bank',
  lost: 'Granted by the bank',
};

export function OrderProgress({ order, isSeller }: { order: Order; isSeller: boolean }): ReactNode {
  const { status, payoutStatus, refundStatus, chargeback, deliverAt } = order;
  return (
    <Column gap="none">
      <StatusPanel title={orderStanding(order)} until={status === 'awaiting_payment' && order.payDeadline}>
        {whatNext(order, isSeller)}
      </StatusPanel>
      <FactRow label="To be shipped by" value={order.shipBy && format(order.shipBy, 'd MMM yyyy')} />
      <FactRow label="Problem" value={order.disputeReason} />
      <FactRow label="Carrier" value={order.carrier} />
      <FactRow label="Tracking" value={order.tracking} />
      <FactRow label="Counts as delivered" value={deliverAt && format(deliverAt, 'd MMM yyyy')} />
      <FactRow label="Payout" value={isSeller && payoutStatus ? PAYOUTS[payoutStatus] : null} />
      <FactRow label="Refund" value={refundStatus && REFUNDS[refundStatus]} />
      <FactRow label="Chargeback" value={chargeback && CHARGEBACKS[chargeback]} />
    </Column>
  );
}
