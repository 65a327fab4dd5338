import type { Order } from '@vitrine/domain/market/orders';
import type { PaymentSetup } from '@vitrine/domain/market/payouts';

export interface PaymentProps {
  order: Order;
  clientSecret: string;
  setup: PaymentSetup;
  /** The sheet has gone, paid or not. Only the server knows which. */
  onClose(problem?: string): void;
}

export type SheetProps = PaymentProps & { payLabel: string };
