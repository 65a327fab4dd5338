import { zodResolver } from '@hookform/resolvers/zod';
import { formatMoney } from '@vitrine/domain/core/money';
import { orderRoutes, Shipment, type Order } from '@vitrine/domain/market/orders';
import type { ReactNode } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { Button } from '@/components/ui/controls/button';
import { ErrorText } from '@/components/ui/forms/field';
import { FormText } from '@/components/ui/forms/form_text';
import { Column } from '@/components/ui/layout/layout';
import { announceError } from '@/hooks/feedback';
import { useMarketMutation } from '@/hooks/listings/use_listings';
import { confirm } from '@/hooks/use_confirm';
import { useLeaveGuard } from '@/hooks/use_leave_guard';
import { showOnForm } from '@/utils/form_errors';

/** For an order that is paid and not yet shipped. */
export function SellerActions({ order }: { order: Order }): ReactNode {
  const params = { id: order.id };
  const ship = useMarketMutation(orderRoutes.ship);
  const cancel = useMarketMutation(orderRoutes.cancel);
  const form = useForm({ resolver: zodResolver(Shipment), defaultValues: { carrier: '', tracking: '' } });
  const { isDirty, errors } = useFormState({ control: form.control });
  useLeaveGuard(isDirty && !ship.isSuccess);
  const submit = form.handleSubmit((body) =>
    ship.mutate({ params, body }, { onError: (error) => showOnForm(form, error) }),
  );

  async function askToRefund(): Promise<void> {
    const message = `The buyer gets ${formatMoney(order.totalCents, order.currency)} back, and the piece returns to your collection.`;
    if (
      await confirm({
        title: 'Cancel this sale?',
        message,
        action: 'Refund',
        cancel: 'Keep the sale',
        danger: true,
      })
    )
      cancel.mutate({ params }, { onError: announceError });
  }

  return (
    <Column>
      <FormText control={form.control} name="carrier" label="Carrier" />
      <FormText
        control={form.control}
        name="tracking"
        label="Tracking number"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <ErrorText message={errors.root?.message} />
      <Button
        needsNetwork
        icon="truck-outline"
        label="Mark as shipped"
        busy={ship.isPending}
        onPress={() => submit()}
      />
      <Button
        needsNetwork
        variant="danger"
        label="Cancel and refund"
        busy={cancel.isPending}
        onPress={askToRefund}
      />
    </Column>
  );
}
