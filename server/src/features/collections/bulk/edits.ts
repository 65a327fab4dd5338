import type { BulkChanges } from '@vitrine/domain/collections/bulk';
import { ITEM_LIMITS, type PrivateFacts } from '@vitrine/domain/collections/items';
import { conflict } from '#platform/http/errors.ts';
import { mergeFacts, mergePrivate } from '@vitrine/domain/collections/fact_merging';
import type { Facts, ItemWith } from './facts.ts';

export const AMOUNTS = ['pricePaidCents', 'valueCents'] as const;

export function retagged(item: ItemWith<'tags'>, add: string[] = [], remove: string[] = []): string[] {
  const tags = [...new Set([...item.tags, ...add])].filter((tag) => !remove.includes(tag));
  if (tags.length > ITEM_LIMITS.tags)
    throw conflict('too_many_tags', `“${item.title}” would have more than ${ITEM_LIMITS.tags} tags.`);
  return tags;
}

/** An item has one currency, so a price in another would relabel the amount beside it. */
function refuseRelabelling(item: ItemWith<'private'>, changes: NonNullable<BulkChanges['private']>): void {
  const { currency } = item.private;
  const setsAmount = AMOUNTS.some((amount) => changes[amount] != null);
  const leavesAmount = AMOUNTS.some((amount) => changes[amount] === undefined && amount in item.private);
  if (setsAmount && leavesAmount && changes.currency && changes.currency !== currency) {
    throw conflict(
      'other_currency',
      `“${item.title}” has another amount in ${currency}, so this one cannot be in ${changes.currency}.`,
    );
  }
}

function editedPrivate(
  item: ItemWith<'private'>,
  changes: NonNullable<BulkChanges['private']>,
  defaultCurrency: string,
): PrivateFacts {
  refuseRelabelling(item, changes);
  if (!changes.fields) return mergePrivate(item.private, changes, defaultCurrency);
  const fields = mergeFacts(item.private.fields ?? {}, changes.fields);
  const count = Object.keys(fields).length;
  if (count > ITEM_LIMITS.ownFields)
    throw conflict(
      'too_many_fields',
      `“${item.title}” would have more than ${ITEM_LIMITS.ownFields} fields.`,
    );
  return mergePrivate(item.private, { ...changes, fields: count > 0 ? fields : null }, defaultCurrency);
}

/** Reads only the facts that `changes` names. */
export function edited(
  item: ItemWith<keyof BulkChanges>,
  { details, private: secrets, ...plain }: BulkChanges,
  defaultCurrency: string,
): Partial<Facts> {
  return {
    ...plain,
    ...(details && { details: mergeFacts(item.details, details) }),
    ...(secrets && { private: editedPrivate(item, secrets, defaultCurrency) }),
  };
}
