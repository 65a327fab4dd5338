import type { ReactNode } from 'react';
import { Loaded } from '@/components/ui/feedback/loaded';
import { Screen } from '@/components/ui/layout/screen';
import { useOrder, wantedIn } from '@/hooks/orders/use_orders';
import type { ScreenProps } from '@/types/screen_params';
import { Checkout } from '@/components/orders/checkout';

/** For a basket or an accepted offer, whose order exists already. */
export default function OrderCheckoutScreen({ params: { id } }: ScreenProps<'OrderCheckout'>): ReactNode {
  const order = useOrder(id);
  if (order.data) return <Checkout key={id} wanted={wantedIn(order.data)} />;
  return (
    <Screen editor title="Checkout">
      <Loaded query={order}>{() => null}</Loaded>
    </Screen>
  );
}
