import { compareIdentities, identityOf, pieceKey, type Identity } from '../identity.ts';
import { groupOf } from '../item_fields.ts';
import {
  CHOICE_FILTERS,
  chosenValues,
  FLAG_FILTERS,
  MAX_FACET_VALUES,
  type ChoiceFilter,
  type Facets,
  type FlagFilter,
  type ItemCount,
  type ItemFilters,
} from '../item_search.ts';
import { normaliseTag, type Item } from '../items.ts';
import { gradeText, searchedOf } from '../searched_fields.ts';
import { searchTexts, type Searched } from '../text_search.ts';

// The twin of the server's search of one's own items. A test asks both the same questions.

export interface Entry extends Required<Searched> {
  item: Item;
  /** Another item in stock is the same piece. */
  hasTwin?: boolean;
}

export const entryOf = (item: Item): Entry => ({ item, ...searchedOf(item) });

/** For all of an owner's entries at once, as a twin may be in another collection. */
export function markTwins(entries: readonly Entry[]): Entry[] {
  const inStock = new Map<string, Identity[]>();
  const known = entries.map((entry) => {
    const identity = identityOf(entry.item);
    const alike = inStock.get(pieceKey(identity)) ?? [];
    inStock.set(pieceKey(identity), alike);
    if (entry.item.quantity > 0) alike.push(identity);
    return { entry, identity, alike };
  });
  return known.map(({ entry, identity, alike }) => ({
    ...entry,
    hasTwin: alike.some((other) => other !== identity && compareIdentities(other, identity) === 'same'),
  }));
}

const CHOICE_VALUES: Record<ChoiceFilter, (item: Item) => readonly (string | null | undefined)[]> = {
  category: (item) => [item.category],
  condition: (item) => [item.condition],
  set: (item) => [groupOf(item.details)],
  variant: (item) => [item.details.variant],
  grade: (item) => [gradeText(item)],
  language: (item) => [item.details.language],
  year: (item) => [item.year?.toString()],
  tag: (item) => item.tags,
};

const FLAG_TESTS: Record<FlagFilter, (entry: Entry) => boolean> = {
  graded: ({ item }) => item.grade !== null,
  duplicates: ({ item, hasTwin = false }) => item.quantity > 1 || hasTwin,
  listed: ({ item }) => item.listing !== null,
  needsPhoto: ({ item }) => item.photoUrls.length === 0,
  sold: ({ item }) => item.quantity === 0,
};

function passing(entries: readonly Entry[], filters: ItemFilters): Entry[] {
  const choices = CHOICE_FILTERS.flatMap((filter) => {
    const chosen = chosenValues(filters, filter).map((value) =>
      filter === 'tag' ? normaliseTag(value) : value,
    );
    if (chosen.length === 0) return [];
    return ({ item }: Entry) => CHOICE_VALUES[filter](item).some((value) => value && chosen.includes(value));
  });
  const flags = FLAG_FILTERS.flatMap((filter) => {
    const wanted = filter === 'sold' ? Boolean(filters.sold) : filters[filter];
    return wanted === undefined ? [] : (entry: Entry) => FLAG_TESTS[filter](entry) === wanted;
  });
  const tests = [...choices, ...flags];
  return entries.filter((entry) => tests.every((test) => test(entry)));
}

const searched = (entries: readonly Entry[], { q = '', sold }: ItemFilters): Entry[] =>
  searchTexts(passing(entries, { sold }), q);

export function findEntries(entries: readonly Entry[], filters: ItemFilters): Entry[] {
  return passing(searched(entries, filters), filters);
}

export function countItems(items: readonly Item[]): ItemCount {
  const totals = new Map<string, NonNullable<ItemCount['totals']>[number]>();
  for (const { quantity, private: { currency, pricePaidCents = 0, valueCents = 0 } = {} } of items) {
    if (!currency || quantity * (pricePaidCents + valueCents) === 0) continue;
    const total = totals.get(currency) ?? { currency, paidCents: 0, valueCents: 0 };
    total.paidCents += pricePaidCents * quantity;
    total.valueCents += valueCents * quantity;
    totals.set(currency, total);
  }
  return {
    items: items.length,
    pieces: items.reduce((sum, { quantity }) => sum + quantity, 0),
    totals: [...totals.values()].sort((a, b) => b.valueCents - a.valueCents || b.paidCents - a.paidCents),
  };
}

function valueCounts(entries: readonly Entry[], filter: ChoiceFilter): Facets['choices'][ChoiceFilter] {
  const counts = new Map<string, number>();
  for (const { item } of entries)
    for (const value of CHOICE_VALUES[filter](item))
      if (value) counts.set(value, (counts.get(value) ?? 0) + 1);
  return [...counts]
    .map(([value, count]) => ({ value, count }))
    .sort((a, b) => b.count - a.count || (a.value < b.value ? -1 : 1))
    .slice(0, MAX_FACET_VALUES);
}

export function countFacets(entries: readonly Entry[], filters: ItemFilters): Facets {
  const found = searched(entries, filters);
  const choices = CHOICE_FILTERS.map((filter) => [
    filter,
    valueCounts(passing(found, { ...filters, [filter]: undefined }), filter),
  ]);
  const flags = FLAG_FILTERS.map((filter) => {
    const chosen = { ...filters, [filter]: true };
    return [filter, (filter === 'sold' ? findEntries(entries, chosen) : passing(found, chosen)).length];
  });
  return { choices: Object.fromEntries(choices), flags: Object.fromEntries(flags) } as Facets;
}
