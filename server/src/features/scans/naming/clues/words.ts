import { nameKey } from '@vitrine/domain/collections/identity_keys';
import type { Details } from '@vitrine/domain/collections/item_fields';
import type { Grade } from '@vitrine/domain/collections/items';
import type { Category } from '@vitrine/domain/core/categories';
import { distance } from 'fastest-levenshtein';
import type { Line } from '../lines.ts';

/** What a piece's own print says of it. */
export interface Printed {
  category: Category;
  /** What may be its name, the likeliest first. */
  names: string[];
  details: Details;
  year?: number;
  grade?: Grade;
  certificate?: string;
}

/** From 0 to 1, for two keys. */
export function likeness(first: string, second: string): number {
  return 1 - distance(first, second) / Math.max(1, first.length, second.length);
}

/** Finds which of some fixed wordings a text is, even if a letter or two are misread. */
export function oneOf(wordings: string, leastLikeness = 0.75): (text: string) => string | undefined {
  const keyed = wordings.split(/,\s+/).map((wording) => ({ wording, key: nameKey(wording) }));
  return (text) => {
    const read = nameKey(text);
    return keyed.find(({ key }) => likeness(key, read) >= (key.length > 4 ? leastLikeness : 1))?.wording;
  };
}

export function isWordy({ text, confidence }: Line): boolean {
  const letters = text.match(/\p{Script=Latin}/gu)?.length ?? 0;
  return confidence > 0.6 && letters >= 3 && letters > 0.55 * text.length;
}

export function bestFirst(lines: readonly Line[], worthOf: (line: Line) => number): Line[] {
  return lines.toSorted((a, b) => worthOf(b) - worthOf(a));
}

export function firstMatch(lines: readonly Line[], pattern: RegExp): RegExpExecArray | undefined {
  return lines.map(({ text }) => pattern.exec(text)).find((match) => match !== null);
}

export function joined(first: Line, second: Line): Line {
  return {
    text: `${first.text} ${second.text}`,
    confidence: (first.confidence + second.confidence) / 2,
    left: Math.min(first.left, second.left),
    right: Math.max(first.right, second.right),
    y: (first.y + second.y) / 2,
    height: Math.max(first.height, second.height),
  };
}

export function areOfOneSize(first: Line, second: Line): boolean {
  return Math.min(first.height, second.height) > 0.7 * Math.max(first.height, second.height);
}

/** A wide space or a change of typeface can part one line into several. */
export function withRowsJoined(lines: readonly Line[]): Line[] {
  const rows: Line[] = [];
  for (const line of lines.toSorted((a, b) => a.left - b.left)) {
    const at = rows.findIndex(
      (row) =>
        Math.abs(row.y - line.y) < 0.4 * line.height &&
        Math.abs(line.left - row.right) < 0.07 &&
        areOfOneSize(row, line),
    );
    const row = rows[at];
    if (row) rows[at] = joined(row, line);
    else rows.push(line);
  }
  return rows.sort((a, b) => a.y - b.y);
}

const SMALL_WORDS = /(?<= )(A|An|And|At|For|In|Of|On|The|To|With)(?= )/g;
const CAPITALS = /(?<= )(gx|vmax|vstar|lv\.x|ii|iii|iv)\b/gi;

/** As a collector would type it: "SON GOKU" is "Son Goku". */
export function asTitle(printed: string): string {
  const text = printed
    .replace(/(?<=\w)·(?=\w)/g, '-')
    .replace(/\s+/g, ' ')
    .trim();
  const isShouted = (text.match(/[a-z]/g)?.length ?? 0) <= 0.25 * (text.match(/[A-Z]/g)?.length ?? 0);
  const cased = isShouted
    ? text
        .toLowerCase()
        .replace(/(?<![\p{L}'’])\p{L}/gu, (letter) => letter.toUpperCase())
        .replace(SMALL_WORDS, (word) => word.toLowerCase())
    : // No name starts with a small letter, and most typefaces draw I like l.
      text.replace(/^l/, 'I');
  return cased.replace(CAPITALS, (word) => word.toUpperCase());
}

/** The latest, since a notice may give a span. */
export function yearIn(lines: readonly Line[]): number | undefined {
  // "©" is often read as a 0.
  const years = lines.flatMap(({ text }) => text.match(/(?<![1-9/#])(19[3-9]|20[0-3])\d(?![\d/])/g) ?? []);
  return years.length > 0 ? Math.max(...years.map(Number)) : undefined;
}

export function withoutBlanks(details: Details): Details {
  return Object.fromEntries(Object.entries(details).filter(([, value]) => value));
}
