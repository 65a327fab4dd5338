import type { Target } from '@vitrine/domain/collections/imports';
import { HEADER_FILLER, HEADER_PATTERNS, HEADERS } from '../vocabulary/headers.ts';
import { CURRENCY_CODES, IN_PENNIES } from '../vocabulary/values.ts';
import { folded, keyOf, keys } from '../vocabulary/words.ts';

export interface Meaning {
  target: Target;
  /** Lower is likelier. */
  rank: number;
}

const FILLED_OUT_RANK = 200;
const PATTERN_RANK = 500;
const LONGEST_HEADER = 100;

const listed = Map.groupBy(
  Object.entries(HEADERS).flatMap(([target, list]) =>
    keys(list).map((key, rank) => ({ key, rank, target: target as Target })),
  ),
  ({ key }) => key,
);

/** Without its unit or remark: "Price paid (EUR)" and "cost-in-pennies" are "pricepaid" and "cost". */
export function headerKey(header: string): string {
  const words = folded(header.slice(0, LONGEST_HEADER))
    .replace(/\(.*?\)|\[.*?\]|^[a-z]{1,2}:/g, ' ')
    .replace(/ as (?:of|at) .*/, '')
    .replace(/[-_]/g, ' ')
    .replace(IN_PENNIES, '')
    .replace(/ (?:in |en )?([a-z]{3}) *$/, (unit, code: string) =>
      CURRENCY_CODES.has(code.toUpperCase()) ? '' : unit,
    );
  return keyOf(words);
}

export function withoutFiller(key: string): string {
  return listed.has(key) ? key : key.replace(HEADER_FILLER, '');
}

export function isKnownHeader(header: string): boolean {
  return listed.has(withoutFiller(headerKey(header)));
}

export function meaningsOf(key: string): Meaning[] {
  return (
    listed.get(key) ??
    listed.get(withoutFiller(key))?.map(({ target, rank }) => ({ target, rank: rank + FILLED_OUT_RANK })) ??
    HEADER_PATTERNS.flatMap(([target, pattern], rank) =>
      pattern.test(key) ? { target, rank: PATTERN_RANK + rank } : [],
    )
  );
}
