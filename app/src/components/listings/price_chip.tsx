import { formatMoney } from '@vitrine/domain/core/money';
import type { ReactNode } from 'react';
import { SheetChip } from '@/components/ui/controls/filter_bar';
import { useCurrency } from '@/hooks/use_server_info';
import { PriceRangeForm, type PriceRange } from './price_range_form';

function rangeText({ minCents, maxCents }: PriceRange, currency: string): string | undefined {
  const [from, to] = [minCents, maxCents].map((cents) =>
    cents === undefined ? undefined : formatMoney(cents, currency),
  );
  if (from && to) return `${from} to ${to}`;
  return from ? `From ${from}` : to && `Up to ${to}`;
}

export function PriceChip({
  range,
  onChange,
}: {
  range: PriceRange;
  onChange(range: PriceRange): void;
}): ReactNode {
  return (
    <SheetChip name="Price" chosen={rangeText(range, useCurrency())} onChange={onChange}>
      {(apply) => <PriceRangeForm range={range} onApply={apply} />}
    </SheetChip>
  );
}
