import type { NewEntry } from './checklists.ts';

/** "4", "#4", "004/102", "TG01" or "RA-AR", and what divides it from the name. */
const LEADING_NUMBER =
  /^(?:#(\S+?)|([A-Z-]{0,8}\d[\w./-]*?|[A-Z\d]{1,6}-[A-Z]{1,5}))(?:[.):]?(?: [-–—])?(?: |$)|[,;])/;
const TRAILING_VARIANT = /\[([^[\]]*)\]$/;
const HEADER = /^(#|no\.?|(card )?number) ?[\t,;] ?(card )?(name|title)\b/i;

function entryOfLine(line: string): NewEntry {
  if (line.includes('\t')) {
    const [first = '', second = '', variant] = line.split('\t').map((cell) => cell.trim());
    const nameFirst = first && !/\d/.test(first) && /^#?\d\S*$/.test(second);
    return { number: nameFirst ? second : first, name: nameFirst ? first : second, variant };
  }
  const trimmed = line.trim();
  const [start = '', signed, bare] = LEADING_NUMBER.exec(trimmed) ?? [];
  const rest = trimmed.slice(start.length);
  return {
    number: signed ?? bare ?? '',
    name: rest.replace(TRAILING_VARIANT, '').trim(),
    variant: TRAILING_VARIANT.exec(rest)?.[1],
  };
}

/** One entry a line: "4 Reef King [Holo]", or the cells of a spreadsheet. */
export function parseEntryLines(text: string): NewEntry[] {
  return text
    .replace(/[ \u00a0]+/g, ' ')
    .split(/[\r\n]+/)
    .filter((line, at) => line.trim() && !(at === 0 && HEADER.test(line)))
    .map(entryOfLine);
}

/** A line that `parseEntryLines` reads back. It falls back on tabs where spaces would be ambiguous. */
export function entryLine({ number = '', name = '', variant = '' }: NewEntry): string {
  const line = [number && `#${number}`, name, variant && `[${variant}]`].filter(Boolean).join(' ');
  const read = entryOfLine(line);
  const survives = read.number === number && read.name === name && (read.variant ?? '') === variant;
  return survives ? line : [number, name, variant].join('\t');
}
