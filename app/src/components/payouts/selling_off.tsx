import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/feedback/empty_state';

export function SellingOff(): ReactNode {
  return (
    <EmptyState
      icon="credit-card-off-outline"
      title="Selling is off"
      message="This server cannot take card payments. You can still build and share collections."
    />
  );
}
