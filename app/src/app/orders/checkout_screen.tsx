import { zodResolver } from '@hookform/resolvers/zod';
import { NewAddress, orderRoutes, type Address, type Order } from '@vitrine/domain/market/orders';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { Countdown } from '@/components/listings/countdown';
import { PieceSummary } from '@/components/listings/piece_summary';
import { AddressFields, BLANK_ADDRESS } from '@/components/orders/address_fields';
import { OrderTotals } from '@/components/orders/order_totals';
import { PaymentSheet } from '@/components/orders/payment_sheet';
import { Button } from '@/components/ui/controls/button';
import { EmptyState } from '@/components/ui/feedback/empty_state';
import { ErrorText } from '@/components/ui/forms/field';
import { Column, Row } from '@/components/ui/layout/layout';
import { Loaded } from '@/components/ui/feedback/loaded';
import { Screen, Scroll } from '@/components/ui/layout/screen';
import { SectionTitle } from '@/components/ui/layout/section_title';
import { Text } from '@/components/ui/text';
import { useMarketMutation } from '@/hooks/listings/use_listings';
import { useCheckout, useLastAddress } from '@/hooks/orders/use_orders';
import { usePaymentSetup } from '@/hooks/payouts/use_payouts';
import { useLeaveGuard } from '@/hooks/use_leave_guard';
import { useNavigate } from '@/hooks/use_navigate';
import type { ScreenProps } from '@/types/screen_params';
import { messageOf } from '@/utils/request_error';

export default function CheckoutScreen({ params: { listingId } }: ScreenProps<'Checkout'>): ReactNode {
  const navigation = useNavigate();
  const checkout = useCheckout(listingId);
  const order = checkout.data;
  const lastAddress = useLastAddress();
  const setup = usePaymentSetup();
  const giveAddress = useMarketMutation(orderRoutes.checkout);
  const refresh = useMarketMutation(orderRoutes.refresh);
  const [clientSecret, setClientSecret] = useState<string>();
  const [problem, setProblem] = useState<string>();
  const form = useForm<Address>({
    resolver: zodResolver(NewAddress),
    defaultValues: BLANK_ADDRESS,
    values: order?.shipTo ?? lastAddress,
    resetOptions: { keepDirtyValues: true },
  });
  const isOpen = order?.status === 'awaiting_payment';
  const isPaid = order && !isOpen && order.status !== 'cancelled';
  const markSaved = useLeaveGuard(useFormState({ control: form.control }).isDirty && isOpen);

  const showOrder = useEffectEvent(() => {
    markSaved();
    if (order) navigation.popTo('Order', { id: order.id });
  });
  useEffect(() => {
    if (isPaid) showOrder();
  }, [isPaid]);

  const pay = form.handleSubmit((shipTo) => {
    setProblem(undefined);
    if (!setup.data) void setup.refetch();
    giveAddress.mutate(
      { body: { listingId, shipTo } },
      {
        onSuccess: (addressed) => setClientSecret(addressed.clientSecret),
        onError: (error) => setProblem(messageOf(error)),
      },
    );
  });

  function closeSheet({ id }: Order, problem?: string): void {
    setClientSecret(undefined);
    setProblem(problem);
    refresh.mutate({ params: { id } });
  }

  const footer = isOpen && (
    <Column grow gap="sm">
      <ErrorText message={problem ?? (setup.error ? messageOf(setup.error) : undefined)} />
      <Button
        needsNetwork
        icon="lock"
        label="Continue to payment"
        busy={giveAddress.isPending || refresh.isPending}
        onPress={() => pay()}
      />
    </Column>
  );
  return (
    <Screen editor title="Checkout" footer={footer}>
      <Loaded query={checkout}>
        {(order) =>
          order.status === 'cancelled' ? (
            <EmptyState
              icon="timer-sand-complete"
              title="This checkout has ended"
              message={order.refundStatus ? 'Your payment is refunded.' : 'You were not charged.'}
            >
              {order.listingType === 'buy_now' && (
                <Button
                  needsNetwork
                  label="Start again"
                  onPress={() => {
                    setClientSecret(undefined);
                    checkout.refetch();
                  }}
                />
              )}
            </EmptyState>
          ) : (
            <Scroll>
              <PieceSummary
                piece={order}
                caption={order.seller ? `Sold by ${order.seller.handle}` : undefined}
              />
              <Row spread>
                <Text color="muted">Held for you</Text>
                <Countdown until={order.payDeadline} />
              </Row>
              <OrderTotals order={order} />
              <SectionTitle>Shipping address</SectionTitle>
              <AddressFields control={form.control} />
              {isOpen && clientSecret && setup.data && (
                <PaymentSheet
                  order={order}
                  clientSecret={clientSecret}
                  setup={setup.data}
                  onClose={(problem) => closeSheet(order, problem)}
                />
              )}
            </Scroll>
          )
        }
      </Loaded>
    </Screen>
  );
}
