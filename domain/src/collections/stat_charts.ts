import { CATEGORY_LABELS } from '../core/categories.ts';
import { CONDITION_LABELS, CONDITIONS } from './conditions.ts';
import { MAX_FACET_VALUES } from './item_search.ts';
import { formatMoney, NO_CURRENCY } from '../core/money.ts';
import type { Breakdown, Group, Tally } from './stats.ts';
import { formatCount } from '../core/wording.ts';

export const BREAKDOWN_NOUNS: Record<Breakdown, string> = {
  category: 'kind',
  condition: 'condition',
  set: 'set or series',
  year: 'year',
};

const VALUE_LABELS: Partial<Record<Breakdown, Record<string, string>>> = {
  category: CATEGORY_LABELS,
  condition: CONDITION_LABELS,
};

/** What a chart's bars are as long as. An amount is always of one currency. */
export interface Measure {
  label: string;
  of(tally: Tally): number;
  format(amount: number): string;
}

export interface ChartBar {
  value: string;
  label: string;
  figure: string;
  /** From 0 to 1, of the longest bar. */
  share: number;
}

export const currencyLabel = (currency: string): string =>
  currency === NO_CURRENCY ? 'no currency' : currency;

/** The one with the largest figure first. */
export function currenciesOf({ paidCents, valueCents }: Tally): string[] {
  const size = (currency: string): number => Math.max(paidCents[currency] ?? 0, valueCents[currency] ?? 0);
  return Object.keys({ ...paidCents, ...valueCents }).sort((a, b) => size(b) - size(a));
}

export function measuresOf(whole: Tally): [Measure, ...Measure[]] {
  const currencies = currenciesOf(whole);
  const amounts = (name: string, key: 'paidCents' | 'valueCents'): Measure[] =>
    currencies
      .filter((currency) => whole[key][currency])
      .map((currency) => ({
        label: currencies.length > 1 ? `${name}, ${currencyLabel(currency)}` : name,
        of: (tally) => tally[key][currency] ?? 0,
        format: (cents) => formatMoney(cents, currency),
      }));
  return [
    { label: 'Items', of: (tally) => tally.items, format: formatCount },
    { label: 'Pieces', of: (tally) => tally.pieces, format: formatCount },
    ...amounts('Paid', 'paidCents'),
    ...amounts('Value', 'valueCents'),
  ];
}

/** Years run in time and conditions from the best; the others are longest first. */
export function barsOf(breakdown: Breakdown, groups: readonly Group[], measure: Measure): ChartBar[] {
  const amounts = groups.flatMap((group) =>
    group.value === null ? [] : [{ value: group.value, amount: measure.of(group) }],
  );
  const place = ({ value, amount }: (typeof amounts)[number]): number => {
    if (breakdown === 'year') return Number(value);
    return breakdown === 'condition' ? CONDITIONS.findIndex((name) => name === value) : -amount;
  };
  const longest = Math.max(1, ...amounts.map(({ amount }) => amount));
  return amounts
    .sort((a, b) => place(a) - place(b))
    .map(({ value, amount }) => ({
      value,
      label: VALUE_LABELS[breakdown]?.[value] ?? value,
      figure: measure.format(amount),
      share: amount / longest,
    }));
}

/** What the bars leave out. The items with no value get no bar, since theirs would often dwarf the rest. */
export function footnoteOf(breakdown: Breakdown, groups: readonly Group[], measure: Measure): string {
  const without = groups.find(({ value }) => value === null);
  return [
    without && `With no ${BREAKDOWN_NOUNS[breakdown]}: ${measure.format(measure.of(without))}.`,
    groups.length === MAX_FACET_VALUES && `Only the ${MAX_FACET_VALUES} with the most items are charted.`,
  ]
    .filter(Boolean)
    .join(' ');
}
