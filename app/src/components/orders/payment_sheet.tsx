import { formatMoney } from '@vitrine/domain/core/money';
import type { Order } from '@vitrine/domain/market/orders';
import type { PaymentSetup } from '@vitrine/domain/market/payouts';
import { lazy, Suspense, type ReactNode } from 'react';
import { TestSheet } from './test_sheet';

const StripeSheet = lazy(() => import('./stripe_sheet'));

export interface PaymentProps {
  order: Order;
  clientSecret: string;
  setup: PaymentSetup;
  /** The sheet has gone, paid or not. Only the server knows which. */
  onClose(problem?: string): void;
}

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

export type SheetProps = PaymentProps & { payLabel: string };
