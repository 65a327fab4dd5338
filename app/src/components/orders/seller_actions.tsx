import { zodResolver } from '@hookform/resolvers/zod';
import { orderRoutes, Shipment, type Order } from '@vitrine/domain/market/orders';
import { useState, type ReactNode } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { Button } from '@/components/ui/controls/button';
import { ErrorText } from '@/components/ui/forms/field';
import { FormText } from '@/components/ui/forms/form_text';
import { Column } from '@/components/ui/layout/layout';
import { useMarketMutation } from '@/hooks/listings/use_listings';
import { useLeaveGuard } from '@/hooks/use_leave_guard';
import { showOnForm } from '@/utils/form_errors';
import { CancelSale } from './cancel_buttons';

function ShipmentForm({ order, onSaved }: { order: Order; onSaved?(): void }): ReactNode {
  const ship = useMarketMutation(orderRoutes.ship);
  const form = useForm({
    resolver: zodResolver(Shipment),
    defaultValues: { carrier: order.carrier ?? '', tracking: order.tracking ?? '' },
  });
  const { isDirty, errors } = useFormState({ control: form.control });
  useLeaveGuard(isDirty && !ship.isSuccess);
  const submit = form.handleSubmit((body) =>
    ship.mutate(
      { params: { id: order.id }, body },
      { onSuccess: onSaved, onError: (error) => showOnForm(form, error) },
    ),
  );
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
        label={order.tracking === null ? 'Mark as shipped' : 'Save tracking'}
        busy={ship.isPending}
        onPress={() => submit()}
      />
    </Column>
  );
}

/** For an order that is paid and not yet delivered. */
export function SellerActions({ order }: { order: Order }): ReactNode {
  const [correcting, setCorrecting] = useState(false);
  if (correcting) return <ShipmentForm order={order} onSaved={() => setCorrecting(false)} />;
  if (order.tracking !== null)
    return (
      <Button
        variant="secondary"
        icon="pencil"
        label="Correct the tracking"
        onPress={() => setCorrecting(true)}
      />
    );
  return (
    <Column>
      <ShipmentForm order={order} />
      {!order.partnerShipped && <CancelSale order={order} />}
    </Column>
  );
}
