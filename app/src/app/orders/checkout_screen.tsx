import type { ReactNode } from 'react';
import { Checkout } from '@/components/orders/checkout';
import type { ScreenProps } from '@/types/screen_params';

export default function CheckoutScreen({ params: { listingId } }: ScreenProps<'Checkout'>): ReactNode {
  return <Checkout key={listingId} wanted={{ listingId }} />;
}
