import { inGoodStanding } from '@vitrine/domain/core/accounts';
import type { Address, Order } from '@vitrine/domain/market/orders';
import type { ReactNode } from 'react';
import { PieceSummary } from '@/components/listings/piece_summary';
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

function addressText({ name, line1, line2, city, region, postalCode, country }: Address): string {
  return [name, line1, line2, `${[city, region].filter(Boolean).join(', ')} ${postalCode}`.trim(), country]
    .filter(Boolean)
    .join('\n');
}

function OrderDetail({ order }: { order: Order }): ReactNode {
  const { navigate } = useNavigate();
  const me = useMe();
  const isSeller = me.id === order.sellerId;
  const other = isSeller ? order.buyer : order.seller;
  return (
    <Scroll>
      <PieceSummary
        piece={order}
        caption={`${isSeller ? 'Bought by' : 'Sold by'} ${other?.handle ?? 'a deleted account'}`}
      />
      <OrderProgress order={order} isSeller={isSeller} />
      {!isSeller && <BuyerActions order={order} />}
      {order.shipTo && (
        <Column gap="sm">
          <SectionTitle>Ship to</SectionTitle>
          <Text selectable>{addressText(order.shipTo)}</Text>
        </Column>
      )}
      {isSeller && order.status === 'paid' && <SellerActions order={order} />}
      {isSeller && order.status === 'cancelled' && inGoodStanding(me) && (
        <Button
          variant="secondary"
          label="View listing"
          onPress={() => navigate('Listing', { id: order.listingId })}
        />
      )}
      {isSeller && order.payoutStatus === 'failed' && (
        <Button label="Open Payouts" onPress={() => navigate('Payouts')} />
      )}
      <Column gap="xs">
        <SectionTitle>Payment</SectionTitle>
        <OrderTotals order={order} forSeller={isSeller} />
      </Column>
      {other && inGoodStanding(me) && (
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
      <Loaded query={useOrder(params.id)}>{(order) => <OrderDetail order={order} />}</Loaded>
    </Screen>
  );
}
