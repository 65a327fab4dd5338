import { inGoodStanding } from '@vitrine/domain/core/accounts';
import type { Address, Order } from '@vitrine/domain/market/orders';
import type { ReactNode } from 'react';
import { BuyerActions } from '@/components/orders/buyer_actions';
import { OrderProgress } from '@/components/orders/order_progress';
import { OrderTotals } from '@/components/orders/order_totals';
import { SellerActions } from '@/components/orders/seller_actions';
import { Button } from '@/components/ui/controls/button';
import { Column } from '@/components/ui/layout/layout';
import { Loaded } from '@/components/ui/feedback/loaded';
import { Screen, Scroll } from '@/components/ui/layout/screen';
import { SectionTitle } from '@/components/ui/layout/section_title';
import { Text } from '@/components/ui/text';
import { useMe } from '@/hooks/accounts/use_session';
import { useOrder } from '@/hooks/orders/use_orders';
import { useNavigate } from '@/hooks/use_navigate';
import type { ScreenProps } from '@/types/screen_params';
import { isUnderWay, takesNotes } from '@vitrine/domain/market/order_states';
import { format } from 'date-fns/format';
import { CancelUnpaid } from '@/components/orders/cancel_buttons';
import { OrderLines } from '@/components/orders/order_lines';
import { OrderNoteForm, OrderNotes } from '@/components/orders/order_notes';
import { handleOf } from '@/utils/handle_of';
import { OrderReviews } from '@/components/reviews/order_reviews';

function addressText({ name, line1, line2, city, region, postalCode, country }: Address): string {
  return [name, line1, line2, `${[city, region].filter(Boolean).join(', ')} ${postalCode}`.trim(), country]
    .filter(Boolean)
    .join('\n');
}

function OrderDetail({ order }: { order: Order }): ReactNode {
  const { navigate, replace } = useNavigate();
  const me = useMe();
  const isSeller = me.id === order.sellerId;
  const { listingId, partnerId } = order;
  const writesNotes = !order.canChat && takesNotes(order);
  const other = isSeller ? order.buyer : order.seller;
  return (
    <Scroll>
      <Text selectable size="small" color="muted">
        {`Order ${order.number} · ${format(order.paidAt ?? order.createdAt, 'd MMM yyyy')} · ${isSeller ? 'To' : 'From'} ${handleOf(other)}`}
      </Text>
      <OrderProgress order={order} isSeller={isSeller} />
      <OrderLines order={order} isSeller={isSeller} />
      {!isSeller && <BuyerActions order={order} />}
      {order.status === 'awaiting_payment' && <CancelUnpaid order={order} isSeller={isSeller} />}
      {(order.status === 'delivered' || order.status === 'refunded') && <OrderReviews orderId={order.id} />}
      {order.shipTo && (
        <Column gap="sm">
          <SectionTitle>Ship to</SectionTitle>
          <Text selectable>{addressText(order.shipTo)}</Text>
        </Column>
      )}
      {isSeller && isUnderWay(order.status) && <SellerActions order={order} />}
      {isSeller && order.status === 'cancelled' && listingId && inGoodStanding(me) && (
        <Button
          variant="secondary"
          label="View listing"
          onPress={() => navigate('Listing', { id: listingId })}
        />
      )}
      {isSeller && order.payoutStatus === 'failed' && (
        <Button label="Open Payouts" onPress={() => navigate('Payouts')} />
      )}
      {partnerId && (
        <Button
          variant="secondary"
          icon="swap-horizontal"
          label={`The parcel you ${isSeller ? 'get' : 'send'}`}
          onPress={() => replace('Order', { id: partnerId })}
        />
      )}
      {order.totalCents > 0 && (
        <Column gap="xs">
          <SectionTitle>Payment</SectionTitle>
          <OrderTotals order={order} forSeller={isSeller} />
        </Column>
      )}
      {(writesNotes || order.noteCount > 0) && <SectionTitle>Notes</SectionTitle>}
      {order.noteCount > 0 && <OrderNotes order={order} />}
      {writesNotes && <OrderNoteForm order={order} />}
      {other && order.canChat && (
        <Button
          variant="quiet"
          icon="message-outline"
          label={isSeller ? 'Message buyer' : 'Message seller'}
          onPress={() => navigate('NewMessage', { userId: other.id })}
        />
      )}
    </Scroll>
  );
}

export default function OrderScreen({ params }: ScreenProps<'Order'>): ReactNode {
  return (
    <Screen title="Order">
      <Loaded query={useOrder(params.id)}>{(order) => <OrderDetail key={order.id} order={order} />}</Loaded>
    </Screen>
  );
}
