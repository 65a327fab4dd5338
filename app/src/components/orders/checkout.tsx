import { zodResolver } from '@hookform/resolvers/zod';
import { NewAddress, orderRoutes, type Address, type NewOrder } from '@vitrine/domain/market/orders';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { Countdown } from '@/components/listings/countdown';
import { AddressFields, BLANK_ADDRESS } from './address_fields';
import { OrderTotals } from './order_totals';
import { PaymentSheet } from './payment_sheet';
import { Button } from '@/components/ui/controls/button';
import { EmptyState } from '@/components/ui/feedback/empty_state';
import { ErrorText } from '@/components/ui/forms/field';
import { Column, Row } from '@/components/ui/layout/layout';
import { Loaded } from '@/components/ui/feedback/loaded';
import { Screen, Scroll } from '@/components/ui/layout/screen';
import { SectionTitle } from '@/components/ui/layout/section_title';
import { Text } from '@/components/ui/text';
import { useMarketMutation } from '@/hooks/listings/use_listings';
import { useCheckout, useLastAddress, wantedIn } from '@/hooks/orders/use_orders';
import { usePaymentSetup } from '@/hooks/payouts/use_payouts';
import { useLeaveGuard } from '@/hooks/use_leave_guard';
import { useNavigate } from '@/hooks/use_navigate';
import { messageOf } from '@/utils/request_error';
import { usePaymentCheck } from '@/hooks/orders/use_payment_check';
import { handleOf } from '@/utils/handle_of';
import { OrderLines } from './order_lines';

/** A longer parcel is listed under the address, which it would otherwise push out of sight. */
const LINES_ABOVE_FORM = 3;

export function Checkout({ wanted }: { wanted: NewOrder }): ReactNode {
  const navigation = useNavigate();
  const checkout = useCheckout(wanted);
  const order = checkout.data;
  const lastAddress = useLastAddress();
  const setup = usePaymentSetup();
  const giveAddress = useMarketMutation(orderRoutes.checkout);
  const payment = usePaymentCheck(checkout.opened);
  const [clientSecret, setClientSecret] = useState<string>();
  const [problem, setProblem] = useState<string>();
  const form = useForm<Address>({
    resolver: zodResolver(NewAddress),
    defaultValues: BLANK_ADDRESS,
    values: order?.shipTo ?? lastAddress,
    resetOptions: { keepDirtyValues: true },
  });
  const isOpen = order?.status === 'awaiting_payment';
  const isDone = order && (isOpen ? order.buyerReady : order.status !== 'cancelled');
  const isConfirming = isOpen && payment.confirming;
  const markSaved = useLeaveGuard(useFormState({ control: form.control }).isDirty && isOpen);

  const showOrder = useEffectEvent(() => {
    markSaved();
    if (order) navigation.popTo('Order', { id: order.id });
  });
  useEffect(() => {
    if (isDone) showOrder();
  }, [isDone]);

  const pay = form.handleSubmit((shipTo) => {
    if (!order) return;
    setProblem(undefined);
    if (!setup.data) void setup.refetch();
    giveAddress.mutate(
      { body: { ...wantedIn(order), shipTo } },
      {
        onSuccess(addressed) {
          // The lock ran out under the buyer's thumb, and this is a new order.
          if (addressed.id !== order.id) checkout.refetch();
          else if (addressed.confirmingPayment) payment.check();
          else setClientSecret(addressed.clientSecret);
        },
        onError: (error) => setProblem(messageOf(error)),
      },
    );
  });

  function closeSheet(problem?: string): void {
    setClientSecret(undefined);
    setProblem(problem);
    payment.check();
  }

  const footer = isOpen && !isConfirming && (
    <Column grow gap="sm">
      <ErrorText message={problem ?? (setup.error ? messageOf(setup.error) : undefined)} />
      <Button
        needsNetwork
        icon="lock"
        label={order.totalCents > 0 ? 'Continue to payment' : 'Save address'}
        busy={giveAddress.isPending || payment.checking}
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
          ) : isConfirming ? (
            <EmptyState
              icon="timer-sand"
              title="We are confirming your payment"
              message="The card processor is not answering just now. If you have paid, there is no need to pay again. This screen moves on by itself."
            />
          ) : (
            <Scroll>
              {order.lines.length <= LINES_ABOVE_FORM && <OrderLines order={order} />}
              <Row spread wrap>
                <Text color="muted">{`Held for you by ${handleOf(order.seller)}`}</Text>
                <Countdown until={order.payDeadline} />
              </Row>
              <OrderTotals order={order} />
              <SectionTitle>Shipping address</SectionTitle>
              <AddressFields control={form.control} sellerId={order.sellerId} />
              {order.lines.length > LINES_ABOVE_FORM && <OrderLines order={order} />}
              {isOpen && clientSecret && setup.data && (
                <PaymentSheet
                  order={order}
                  clientSecret={clientSecret}
                  setup={setup.data}
                  onClose={closeSheet}
                />
              )}
            </Scroll>
          )
        }
      </Loaded>
    </Screen>
  );
}
