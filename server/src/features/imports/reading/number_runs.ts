import { parseRange } from '@vitrine/domain/checklists/ranges';

/** The numbers of "1-5, 7", where a cell holds more than one. */
export function numbersInRun(cell = ''): string[] | undefined {
  if (!/\d\s*(?:[-–—,;&+]|to|and|bis)\s*#?\d/.test(cell) || /^\d,\d{3}$/.test(cell)) return undefined;
  const range = parseRange(cell.replace(/[&+]|\band\b/g, ',').replaceAll(' bis ', '-'));
  return 'numbers' in range && range.numbers.length > 1 ? range.numbers : undefined;
}
