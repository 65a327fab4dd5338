import { formatCount } from '../core/wording.ts';

export const MAX_RANGE_NUMBERS = 10_000;

const SPAN = /^#?(\D{0,20}|[a-z]\w{0,20}-)(\d{1,7})-#?(\D{0,20}|[a-z]\w{0,20}-)(\d{1,7})$/i;
const SINGLE = /^#?([\p{L}\d][\p{L}\d./-]{0,39})$/u;

export type ParsedRange = { numbers: string[] } | { problem: string };

const TOO_MANY = { problem: `A range can hold at most ${formatCount(MAX_RANGE_NUMBERS)} numbers.` };

function parsePart(part: string): ParsedRange {
  const [, prefix = '', first, lastPrefix, last] = SPAN.exec(part) ?? [];
  if (!first || !last) {
    const single = SINGLE.exec(part)?.[1];
    return single && /\d/.test(single) && !/\d-/.test(single)
      ? { numbers: [single] }
      : { problem: `“${part.slice(0, 40)}” is not a number or a range. Write it like 1-50, 75, A1-A9.` };
  }
  if (lastPrefix && lastPrefix.toLowerCase() !== prefix.toLowerCase())
    return { problem: `Both ends of “${part}” need the same letters.` };
  const length = Number(last) - Number(first) + 1;
  if (length < 1) return { problem: `“${part}” runs backwards. Put the lower number first.` };
  if (length > MAX_RANGE_NUMBERS) return TOO_MANY;
  const numberAt = (step: number): string => String(Number(first) + step).padStart(first.length, '0');
  return { numbers: Array.from({ length }, (_, step) => prefix + numberAt(step)) };
}

/** Reads "1-50, 75, A1-A9". Each number comes once, in the order written. */
export function parseRange(typed: string): ParsedRange {
  const parts = typed
    .normalize('NFKC')
    .replace(/\s+/g, ' ')
    .replace(/ ?(?:[-\u2010-\u2015\u2212]|\.{2,3}) ?| to /gi, '-')
    .split(/[ ,;]/)
    .filter(Boolean);
  const numbers = new Set<string>();
  for (const part of new Set(parts)) {
    const parsed = parsePart(part);
    if ('problem' in parsed) return parsed;
    for (const number of parsed.numbers) numbers.add(number);
    if (numbers.size > MAX_RANGE_NUMBERS) return TOO_MANY;
  }
  return numbers.size > 0 ? { numbers: [...numbers] } : { problem: 'Enter a range, such as 1-102.' };
}

export interface Gaps {
  first: number;
  last: number;
  count: number;
  /** As `parseRange` reads it. */
  text: string;
}

/** The whole numbers that are absent between the lowest and the highest. */
export function gapsBetween(numbers: readonly number[]): Gaps {
  const sorted = [...new Set(numbers)].sort((a, b) => a - b);
  const [first = 0] = sorted;
  const last = sorted.at(-1) ?? -1;
  const spans = sorted.flatMap((number, at) => {
    const [from, to] = [number + 1, (sorted[at + 1] ?? 0) - 1];
    if (from > to) return [];
    return from === to ? `${from}` : `${from}-${to}`;
  });
  return { first, last, count: last - first + 1 - sorted.length, text: spans.join(', ') };
}
