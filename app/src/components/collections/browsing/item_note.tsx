import type { Item } from '@vitrine/domain/collections/items';
import { matchReasons, type SearchedField } from '@vitrine/domain/collections/searched_fields';
import { SORTS, type ItemSort } from '@vitrine/domain/collections/sorts';
import { formatMoney, NO_CURRENCY } from '@vitrine/domain/core/money';
import type { ReactNode } from 'react';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { Browse } from '@/hooks/collections/browsing/use_browse';

function sortedBy({ private: facts = {} }: Item, sort: ItemSort): SearchedField[] {
  const money = (cents?: number): string =>
    cents === undefined ? '' : formatMoney(cents, facts.currency ?? NO_CURRENCY);
  const value =
    (sort === 'paid' && money(facts.pricePaidCents)) ||
    (sort === 'value' && money(facts.valueCents)) ||
    (sort === 'location' && facts.location);
  return value ? [{ label: SORTS[sort].label, value, locked: true }] : [];
}

/** What puts an item in this list or at this place in it, where its tile would not show that. */
export function itemNote(item: Item, { filters, sort }: Pick<Browse, 'filters' | 'sort'>): ReactNode {
  const fields = [...sortedBy(item, sort), ...(filters.q ? matchReasons(item, filters.q) : [])];
  if (fields.length === 0) return undefined;
  const parts = new Set(fields.map(({ label, value }) => `${label}: ${value}`));
  return (
    <Text size="caption" weight="semibold" color="accent" numberOfLines={2}>
      {fields.some(({ locked }) => locked) && (
        <>
          <Icon name="lock" size={12} color="accent" />{' '}
        </>
      )}
      {[...parts].join(' · ')}
    </Text>
  );
}
