import { NO_CURRENCY } from '../../core/money.ts';
import { CONDITIONS } from '../conditions.ts';
import { setKey } from '../identity_keys.ts';
import { groupOf } from '../item_fields.ts';
import type { Item } from '../items.ts';
import type { ItemSort, SortOrder } from '../sorts.ts';
import { naturalKey } from '../text_search.ts';
import type { Entry } from './finding.ts';

type SortValue = string | number | null | undefined;

function amountKey({ private: facts = {} }: Item, amount: 'pricePaidCents' | 'valueCents'): SortValue {
  return facts[amount] === undefined
    ? null
    : (facts.currency ?? NO_CURRENCY) + String(facts[amount]).padStart(11, '0');
}

const SORT_VALUES: Record<ItemSort, (entry: Entry) => SortValue> = {
  pocket: ({ item }) => item.pocket,
  added: ({ item }) => item.id,
  title: ({ item }) => naturalKey(item.title),
  set({ item, numberKey }) {
    const set = setKey(groupOf(item.details));
    return set ? `${set} ${numberKey ?? '~'}` : null;
  },
  number: ({ numberKey }) => numberKey,
  year: ({ item }) => item.year,
  condition: ({ item }) => item.condition && CONDITIONS.indexOf(item.condition),
  quantity: ({ item }) => item.quantity,
  asking: ({ item }) => item.askingPriceCents,
  paid: ({ item }) => amountKey(item, 'pricePaidCents'),
  value: ({ item }) => amountKey(item, 'valueCents'),
  location: ({ item }) => item.private?.location && naturalKey(item.private.location),
};

const compare = (a: SortValue, b: SortValue): number =>
  a == null || b == null || a === b ? 0 : a < b ? -1 : 1;

/** As the server orders them: amounts in the home currency first, and items without the value last. */
export function inOrder(
  entries: readonly Entry[],
  sort: ItemSort,
  order: SortOrder,
  homeCurrency: string,
): Item[] {
  const sign = order === 'asc' ? 1 : -1;
  const keyed = entries.map((entry) => {
    const value = SORT_VALUES[sort](entry);
    const foreign = (sort === 'paid' || sort === 'value') && entry.item.private?.currency !== homeCurrency;
    return { item: entry.item, value, run: value == null ? 2 : Number(foreign) };
  });
  keyed.sort((a, b) => a.run - b.run || sign * (compare(a.value, b.value) || compare(a.item.id, b.item.id)));
  return keyed.map(({ item }) => item);
}
