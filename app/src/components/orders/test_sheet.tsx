import { testPaymentRoutes } from '@vitrine/domain/market/payouts';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/controls/button';
import { Column } from '@/components/ui/layout/layout';
import { selectOnFocus } from '@/components/ui/forms/select_on_focus';
import { Sheet } from '@/components/ui/overlays/sheet';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/forms/text_field';
import { useApiMutation } from '@/hooks/use_api';
import { isRefusal, messageOf } from '@/utils/request_error';
import type { SheetProps } from './payment_props';

/** Stands in for Stripe's sheet on a local server. */
export function TestSheet({ clientSecret, payLabel, onClose }: SheetProps): ReactNode {
  const [cardNumber, setCardNumber] = useState('4242 4242 4242 4242');
  const { mutate, reset, data, error, isPending } = useApiMutation(testPaymentRoutes.confirm, []);
  const authenticated = data?.status === 'requires_action';
  const pay = (): void =>
    mutate(
      { body: { clientSecret, cardNumber, authenticated } },
      {
        onSuccess: ({ status }) => status === 'succeeded' && onClose(),
        // With no answer, the charge may have gone through.
        onError: (error) => isRefusal(error) || onClose(messageOf(error)),
      },
    );
  return (
    <Sheet open title="Test payment" onClose={() => onClose()}>
      <Column>
        <Text size="small" color="muted">
          No real money moves. This card pays, and 4000 0000 0000 0002 is declined.
        </Text>
        <TextField
          label="Card number"
          inputMode="numeric"
          autoComplete="off"
          maxLength={23}
          {...selectOnFocus}
          value={cardNumber}
          onChangeText={(text) => {
            setCardNumber(text);
            reset();
          }}
          error={error ? messageOf(error) : undefined}
          hint={authenticated ? 'The test bank asks you to approve this payment.' : undefined}
        />
        <Button
          needsNetwork
          icon="lock"
          label={authenticated ? 'Approve' : payLabel}
          busy={isPending}
          onPress={pay}
        />
      </Column>
    </Sheet>
  );
}
