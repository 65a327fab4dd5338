import { ORDER_STATUS_LABELS, type OrderStatus } from '@vitrine/domain/market/order_states';
import type { Order } from '@vitrine/domain/market/orders';
import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { Countdown } from '@/components/listings/countdown';
import { FactRow } from '@/components/ui/layout/fact_row';
import { Column, Row } from '@/components/ui/layout/layout';
import { Text } from '@/components/ui/text';
import { BORDER } from '@/theme/theme';
import { createStyles } from '@/theme/use_theme';

const WHAT_NEXT: Record<OrderStatus, [buyer: string, seller: string]> = {
  awaiting_payment: ['Pay in time, or the order is cancelled.', 'Wait for the payment before you ship.'],
  paid: [
    'The seller will ship it and enter a tracking number.',
    'Ship it, then enter the carrier and tracking number.',
  ],
  shipped: ['Mark it received when it arrives as described.', 'You are paid once it is delivered.'],
  delivered: ['It is yours. Add it to a collection.', 'The sale is complete.'],
  disputed: [
    'A moderator will refund you or pay the seller.',
    'The payout waits until a moderator settles this.',
  ],
  refunded: ['The money goes back to your card.', 'The buyer gets their money back.'],
  cancelled: ['This order has ended.', 'This order has ended. You can list the item again.'],
};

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

function whatNext({ status, chargeback, payoutStatus, addedItemId }: Order, isSeller: boolean): string {
  if (isSeller && payoutStatus && chargeback === 'lost')
    return 'The bank gave the buyer their money back, so there is no payout.';
  if (isSeller && payoutStatus && chargeback === 'open')
    return `The buyer has disputed the charge. ${status === 'paid' ? 'Do not ship' : 'The payout waits'} until their bank decides.`;
  if (addedItemId && status === 'delivered') return 'It is yours, and in your collection.';
  return WHAT_NEXT[status][isSeller ? 1 : 0];
}

export function OrderProgress({ order, isSeller }: { order: Order; isSeller: boolean }): ReactNode {
  const styles = useStyles();
  const { status, payoutStatus, refundStatus, chargeback, deliverAt } = order;
  return (
    <Column gap="none">
      <Column padded gap="xs" style={styles.status}>
        <Row spread wrap>
          <Text size="title" weight="bold" aria-live="polite">
            {ORDER_STATUS_LABELS[status]}
          </Text>
          {status === 'awaiting_payment' && <Countdown until={order.payDeadline} />}
        </Row>
        <Text>{whatNext(order, isSeller)}</Text>
      </Column>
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

const useStyles = createStyles((colors) => ({
  status: { backgroundColor: colors.field, borderWidth: BORDER, borderColor: colors.line },
}));
