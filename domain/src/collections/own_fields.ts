import type { Item, ItemChanges } from './items.ts';

/** The collector's own fields in their order. Those that were added in bulk since come last. */
export function ownFieldsOf(
  item: Pick<Item, 'private'> & { fieldOrder?: readonly string[] | null },
): [string, string][] {
  const fields = new Map(Object.entries(item.private?.fields ?? {}));
  const names = new Set([...(item.fieldOrder ?? []), ...fields.keys()]);
  return [...names].filter((name) => fields.has(name)).map((name) => [name, fields.get(name) ?? '']);
}

/** Undefined where a write leaves the order as it is. */
export function fieldOrderIn({ fieldOrder, private: facts }: ItemChanges): string[] | undefined {
  return fieldOrder ?? (facts?.fields === undefined ? undefined : Object.keys(facts.fields ?? {}));
}
