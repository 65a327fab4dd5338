import type { Target } from '@vitrine/domain/imports';
import { HEADER_PATTERNS, HEADERS } from '../vocabulary/headers.ts';
import { CURRENCY_CODES, IN_PENNIES } from '../vocabulary/values.ts';
import { folded, keyOf, keys } from '../vocabulary/words.ts';

export interface Meaning {
  target: Target;
  /** Lower is likelier. */
  rank: number;
}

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
    .replace(/[-_]/g, ' ')
    .replace(IN_PENNIES, '')
    .replace(/ (?:in |en )?([a-z]{3}) *$/, (unit, code: string) =>
      CURRENCY_CODES.has(code.toUpperCase()) ? '' : unit,
    );
  return keyOf(words);
}

export function isKnownHeader(header: string): boolean {
  return listed.has(headerKey(header));
}

export function meaningsOf(key: string): Meaning[] {
  const exact = listed.get(key);
  if (exact) return exact;
  return HEADER_PATTERNS.filter(([, pattern]) => pattern.test(key)).map(([target]) => ({
    target,
    rank: PATTERN_RANK,
  }));
}
