import { parseRange } from '@vitrine/domain/checklists/ranges';

/** "Annual 1" */
const NAMED_ISSUE = /^\p{L}{3,} #?\d+$/u;

/** The numbers of "1-5, 7", where a cell holds more than one. */
export function numbersInRun(cell = ''): string[] | undefined {
  if (!/\d\s*(?:[-–—,;&+]|to|thru|through|and|bis)\s*#?\d/.test(cell) || /^\d,\d{3}$/.test(cell))
    return undefined;
  const parts = cell
    .replace(/ (?:bis|thru|through) /g, '-')
    .split(/[,;&+]|\band\b/)
    .map((part) => part.trim());
  const range = parseRange(parts.filter((part) => !NAMED_ISSUE.test(part)).join());
  // After "Annual 1", a bare 2 may be an annual too.
  const named = parts.slice(parts.findLastIndex((part) => !NAMED_ISSUE.test(part)) + 1);
  if (!('numbers' in range) || named.length < parts.filter((part) => NAMED_ISSUE.test(part)).length)
    return undefined;
  return range.numbers.length > 1 ? [...range.numbers, ...named] : undefined;
}
