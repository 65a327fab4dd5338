import { hash } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { groupOf, numberOf } from '@vitrine/domain/collections/item_fields';
import { ITEM_LIMITS } from '@vitrine/domain/collections/items';
import { NO_CURRENCY } from '@vitrine/domain/core/money';
import {
  BLANK_FACTS,
  ITEM_FACTS,
  type ItemFacts,
  type OwnedItem,
} from '@vitrine/domain/collections/item_facts';
import { mergeFacts, mergePrivate } from '@vitrine/domain/collections/fact_merging';
import type { Draft } from '../reading/draft.ts';

function factsOf(item: ItemFacts, stated: Partial<ItemFacts> = {}): ItemFacts {
  const facts: Record<string, unknown> = {};
  for (const fact of ITEM_FACTS) facts[fact] = stated[fact] === undefined ? item[fact] : stated[fact];
  return facts as ItemFacts;
}

/** Another app's row changes only what it states. Our own export states everything, so its blanks clear. */
export function factsAfter(
  { facts, kind, exportedId }: Draft,
  marketCurrency: string,
  current?: ItemFacts,
): ItemFacts {
  const base = current && !exportedId ? current : { ...BLANK_FACTS, category: kind ?? 'other' };
  const fields = { ...base.private.fields, ...facts.private.fields };
  const count = Object.keys(fields).length;
  const result = factsOf(base, facts);
  result.details = mergeFacts(base.details, facts.details);
  // A file that names no currency leaves an item's as it is.
  const currency =
    (facts.private.currency === NO_CURRENCY && base.private.currency) || facts.private.currency;
  result.private = mergePrivate(
    base.private,
    { ...facts.private, currency, fields: count > 0 && count <= ITEM_LIMITS.ownFields ? fields : undefined },
    marketCurrency,
  );
  return result;
}

/** An own field that was left empty has no cell to show for it, and is no difference. */
export function isSame(after: ItemFacts, item: ItemFacts): boolean {
  const comparable = ({ private: { fields = {}, ...rest }, ...facts }: ItemFacts): unknown => [
    facts,
    rest,
    Object.fromEntries(Object.entries(fields).filter(([, value]) => value)),
  ];
  return isDeepStrictEqual(comparable(after), comparable(factsOf(item)));
}

function identity({
  title,
  details,
  condition,
}: Pick<Draft['facts'], 'title' | 'details' | 'condition'>): string {
  return [title, groupOf(details), numberOf(details), details.variant, condition]
    .join('\n')
    .normalize('NFKC')
    .toLowerCase();
}

function fingerprint(facts: ItemFacts): string {
  const sorted = (record: object | null = {}): unknown =>
    Object.entries(record ?? {}).sort(([a], [b]) => (a < b ? -1 : 1));
  const { fields, ...rest } = facts.private;
  const { title, condition, year, quantity, barcode } = facts;
  return hash(
    'sha1',
    JSON.stringify([
      title,
      condition,
      year,
      quantity,
      barcode,
      ...[facts.details, facts.grade, rest, fields].map(sorted),
    ]),
  );
}

/**
 * Pairs rows with items, each at most once: by exported id, then with an exact twin, then in order among those of
 * the same title, set, number, variant and condition. Twins go first so that reordering a file changes nothing.
 */
export function matchDrafts(
  drafts: Draft[],
  items: OwnedItem[],
  marketCurrency: string,
): Map<Draft, OwnedItem> {
  const matches = new Map<Draft, OwnedItem>();
  const free = new Set(items);
  const pass = (ofItem: (item: OwnedItem) => string, ofDraft: (draft: Draft) => string | undefined): void => {
    if (free.size === 0) return;
    const waiting = Map.groupBy([...free].reverse(), ofItem);
    for (const draft of drafts) {
      const item = matches.has(draft) ? undefined : waiting.get(ofDraft(draft) ?? '')?.pop();
      if (!item) continue;
      matches.set(draft, item);
      free.delete(item);
    }
  };
  pass(
    ({ id }) => id,
    ({ exportedId }) => exportedId,
  );
  pass(fingerprint, (draft) => fingerprint(factsAfter(draft, marketCurrency)));
  pass(identity, ({ facts }) => identity(facts));
  return matches;
}
