import { ItemSort, SORTS, type SortOrder } from '@vitrine/domain/collections/sorts';
import type { ReactNode } from 'react';
import { ChipChoice, choicesOf } from '@/components/ui/controls/chip';

export interface Order {
  sort: ItemSort;
  sortOrder: SortOrder;
}

interface Props {
  label: string;
  offers(sort: ItemSort): boolean;
  value: Order;
  onChange(order: Order): void;
}

/** A sort, and its direction. */
export function OrderFields({ label, offers, value, onChange }: Props): ReactNode {
  const sorts = ItemSort.options.filter(offers).map((sort) => ({
    value: sort,
    label: SORTS[sort].label,
    icon: SORTS[sort].ownerOnly && ('lock' as const),
  }));
  return (
    <>
      <ChipChoice
        label={label}
        choices={sorts}
        value={value.sort}
        onChange={(sort) => onChange({ sort, sortOrder: SORTS[sort].usualOrder })}
      />
      <ChipChoice
        label="Order"
        choices={choicesOf(SORTS[value.sort].orderLabels)}
        value={value.sortOrder}
        onChange={(sortOrder) => onChange({ sort: value.sort, sortOrder })}
      />
    </>
  );
}
