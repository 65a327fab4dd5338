import { CATEGORY_LABELS } from '@vitrine/domain/categories';
import { DETAIL_KEYS, DETAIL_LABELS } from '@vitrine/domain/item_fields';
import { conditionText, type Item } from '@vitrine/domain/items';
import { formatMoney } from '@vitrine/domain/money';
import type { ReactNode } from 'react';
import { FactRow } from '@/components/ui/fact_row';
import { Column } from '@/components/ui/layout';
import { useCurrency } from '@/hooks/use_server_info';

export function ItemFacts({ item }: { item: Item }): ReactNode {
  const currency = useCurrency();
  const price = item.listing?.priceCents ?? item.askingPriceCents;
  return (
    <Column gap="none">
      <FactRow strong label="Price" value={price === null ? null : formatMoney(price, currency)} />
      <FactRow label="Kind" value={CATEGORY_LABELS[item.category]} />
      <FactRow label="Condition" value={conditionText(item)} />
      <FactRow label="Year" value={item.year} />
      {DETAIL_KEYS.map((key) => (
        <FactRow key={key} label={DETAIL_LABELS[key]} value={item.details[key]} />
      ))}
      <FactRow label="Quantity" value={item.quantity || 'Sold out'} />
      <FactRow label="Barcode" value={item.barcode} />
    </Column>
  );
}
