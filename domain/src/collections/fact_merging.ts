import type { Item, ItemChanges, PrivateFacts } from './items.ts';

/** Key by key; null or an empty text clears a key. */
export function mergeFacts<Facts extends object>(
  current: Facts,
  changes: { [Key in keyof Facts]?: Facts[Key] | null } = {},
): Facts {
  const given = Object.entries(changes).filter(([, value]) => value !== undefined);
  const merged = Object.entries({ ...current, ...Object.fromEntries(given) });
  return Object.fromEntries(merged.filter(([, value]) => value !== null && value !== '')) as Facts;
}

/** An amount is always stored with its currency, so that a later change of the default cannot relabel it. */
export function mergePrivate(
  current: PrivateFacts,
  changes: ItemChanges['private'],
  defaultCurrency: string,
): PrivateFacts {
  const merged = mergeFacts(current, changes);
  const hasAmount = merged.pricePaidCents !== undefined || merged.valueCents !== undefined;
  return hasAmount ? { currency: defaultCurrency, ...merged } : merged;
}

/** An item as it will be once the server has these changes. */
export function withChanges(
  item: Item,
  { details, private: secrets, ...plain }: ItemChanges,
  defaultCurrency: string,
): Item {
  return {
    ...item,
    ...Object.fromEntries(Object.entries(plain).filter(([, value]) => value !== undefined)),
    details: mergeFacts(item.details, details),
    private: mergePrivate(item.private ?? {}, secrets, defaultCurrency),
  };
}
