import { isDeepStrictEqual } from 'node:util';
import { ITEM_LIMITS, type PrivateFacts } from '@vitrine/domain/collections/items';
import { AMOUNTS } from '../bulk/edits.ts';
import type { Facts } from '../bulk/facts.ts';

/** A value before an action, after it, and now. */
type History<Value> = readonly [before: Value, after: Value, now: Value];

function revertedValue<Value>([before, after, now]: History<Value>): Value {
  return isDeepStrictEqual(now, after) ? before : now;
}

function historyOf<Whole, Part>(
  [before, after, now]: History<Whole>,
  read: (whole: Whole) => Part,
): History<Part> {
  return [read(before), read(after), read(now)];
}

function withoutGaps<Values extends object>(values: Values): Values {
  return Object.fromEntries(Object.entries(values).filter(([, value]) => value !== undefined)) as Values;
}

function revertedKeys<Values extends object>(history: History<Values>): Values {
  const maps = historyOf(history, (values) => new Map(Object.entries(values)));
  const keys = new Set(history.flatMap((values) => Object.keys(values)));
  const entries = [...keys].map((key) => [key, revertedValue(historyOf(maps, (map) => map.get(key)))]);
  return withoutGaps(Object.fromEntries(entries) as Values);
}

function revertedTags([before, after, now]: History<string[]>): string[] {
  if (isDeepStrictEqual(now, after)) return before;
  const notAdded = now.filter((tag) => before.includes(tag) || !after.includes(tag));
  const removed = before.filter((tag) => !after.includes(tag));
  return [...new Set([...notAdded, ...removed])].slice(0, ITEM_LIMITS.tags);
}

/** An amount means nothing without its currency, so an undo never puts one under another's label. */
function moneyToKeep(history: History<PrivateFacts>): PrivateFacts {
  const [, after, now] = history;
  const { currency, pricePaidCents, valueCents } = now;
  if (currency === after.currency && AMOUNTS.every((amount) => now[amount] === after[amount])) return {};
  const currencies = new Set(history.flatMap((facts) => facts.currency ?? []));
  return currency && currencies.size === 1 ? { currency } : { currency, pricePaidCents, valueCents };
}

function revertedPrivate(history: History<PrivateFacts>): PrivateFacts {
  const fields = revertedKeys(historyOf(history, (facts) => facts.fields ?? {}));
  return withoutGaps({
    ...revertedKeys(history),
    ...moneyToKeep(history),
    fields: Object.keys(fields).length > 0 ? fields : undefined,
  });
}

/** Takes back what an action wrote, and leaves whatever was written over it or beside it since. */
export function reverted(history: History<Partial<Facts>>): Partial<Facts> {
  const [, after, now] = history;
  return {
    ...now,
    ...revertedKeys(history),
    ...(after.tags && { tags: revertedTags(historyOf(history, (facts) => facts.tags ?? [])) }),
    ...(after.details && { details: revertedKeys(historyOf(history, (facts) => facts.details ?? {})) }),
    ...(after.private && { private: revertedPrivate(historyOf(history, (facts) => facts.private ?? {})) }),
  };
}
