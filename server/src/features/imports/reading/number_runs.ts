const LONGEST_RUN = 2000;

/** The numbers of "1-5, 7", where a cell holds more than one. */
export function numbersInRun(cell = ''): string[] | undefined {
  if (!/\d\s*(?:[-–—,;&+]|to|and|bis)\s*#?\d/.test(cell) || /^\d,\d{3}$/.test(cell)) return undefined;
  const numbers: string[] = [];
  for (const part of cell.replaceAll('#', '').split(/[,;&+]|\band\b/)) {
    const [, first = '', last] =
      /^(\d+(?:\.\d)?[A-Za-z]?)(?: ?(?:[-–—]|to|bis) ?(\d+))?$/.exec(part.trim()) ?? [];
    const length = last ? Number(last) - Number(first) + 1 : 1;
    if (!first || !Number.isInteger(length) || length < 1 || numbers.length + length > LONGEST_RUN)
      return undefined;
    numbers.push(...(last ? Array.from({ length }, (_, step) => String(Number(first) + step)) : [first]));
  }
  return numbers.length > 1 ? numbers : undefined;
}
