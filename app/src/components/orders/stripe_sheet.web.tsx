import type { Stripe, StripeElements } from '@stripe/stripe-js';
import { loadStripe } from '@stripe/stripe-js/pure';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/controls/button';
import { ErrorText } from '@/components/ui/forms/field';
import { Column } from '@/components/ui/layout/layout';
import { Sheet } from '@/components/ui/overlays/sheet';
import type { SheetProps } from './payment_props';

/** Stripe's Payment Element. Card numbers go from its frame to Stripe, and never reach our server. */
export default function StripeSheet({
  order,
  clientSecret,
  setup,
  payLabel,
  onClose,
}: SheetProps): ReactNode {
  const [host, setHost] = useState<HTMLElement | null>(null);
  const [ready, setReady] = useState<{ stripe: Stripe; elements: StripeElements }>();
  const [loadProblem, setLoadProblem] = useState<string>();

  useEffect(() => {
    if (!host) return;
    const mounting = loadStripe(setup.publishableKey ?? '')
      .then((stripe) => {
        if (!stripe) return;
        const elements = stripe.elements({ clientSecret });
        const element = elements.create('payment');
        element
          .on('ready', () => setReady({ stripe, elements }))
          .on('loaderror', ({ error }) => setLoadProblem(error.message));
        element.mount(host);
        return element;
      })
      .catch(() => setLoadProblem('The card form did not load. Close this and try again.'));
    return () => void mounting.then((element) => element?.destroy());
  }, [host, clientSecret, setup.publishableKey]);

  const pay = useMutation({
    async mutationFn({ stripe, elements }: NonNullable<typeof ready>) {
      const confirmParams = { return_url: `${window.location.origin}/app/orders/${order.id}` };
      const { error } = await stripe.confirmPayment({ elements, confirmParams, redirect: 'if_required' });
      // With no answer, the charge may have gone through, so the sheet closes and the server is asked.
      if (error && error.type !== 'api_connection_error' && error.type !== 'api_error')
        throw new Error(error.message);
      return error?.message;
    },
    onSuccess: (problem) => onClose(problem),
  });

  return (
    <Sheet open title="Payment" onClose={() => onClose()}>
      <Column>
        <div ref={setHost} />
        <ErrorText message={loadProblem ?? pay.error?.message} />
        <Button
          needsNetwork
          icon="lock"
          label={payLabel}
          disabled={!ready}
          busy={pay.isPending}
          onPress={() => ready && pay.mutate(ready)}
        />
      </Column>
    </Sheet>
  );
}
