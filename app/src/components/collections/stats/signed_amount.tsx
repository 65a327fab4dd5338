import { formatMoney } from '@vitrine/domain/core/money';
import type { ReactNode } from 'react';
import { Text } from '@/components/ui/text';

/** "+$1.75" in green, or "−$1.75" in red. */
export function SignedAmount({
  cents,
  currency,
  suffix = '',
}: {
  cents: number;
  currency: string;
  suffix?: string;
}): ReactNode {
  return (
    <Text weight="bold" color={cents < 0 ? 'danger' : cents > 0 ? 'success' : 'muted'}>
      {`${cents < 0 ? '−' : '+'}${formatMoney(Math.abs(cents), currency)} ${suffix}`.trim()}
    </Text>
  );
}
