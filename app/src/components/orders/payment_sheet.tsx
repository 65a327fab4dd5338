import { formatMoney } from '@vitrine/domain/core/money';
import { lazy, Suspense, type ReactNode } from 'react';
import type { PaymentProps } from './payment_props';
import { TestSheet } from './test_sheet';

const StripeSheet = lazy(() => import('./stripe_sheet'));

export function PaymentSheet(props: PaymentProps): ReactNode {
  const sheet = { ...props, payLabel: `Pay ${formatMoney(props.order.totalCents, props.order.currency)}` };
  return props.setup.processor === 'test' ? (
    <TestSheet {...sheet} />
  ) : (
    <Suspense>
      <StripeSheet {...sheet} />
    </Suspense>
  );
}
