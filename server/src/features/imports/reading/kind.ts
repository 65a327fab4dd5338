import type { Category } from '@vitrine/domain/core/categories';
import { COMIC_PUBLISHERS, KIND_HEADERS, KIND_WORDS } from '../vocabulary/kinds.ts';
import { CARD_BRANDS, SPORTS_HEADERS } from '../vocabulary/values.ts';
import { anyOf, folded } from '../vocabulary/words.ts';
import { share, type Table } from './table.ts';

const WEIGHTS = { header: 2, name: 3, fullColumn: 5, issues: 7 };
const ENOUGH = 2;
const CLEAR_LEAD = 1.5;
const SPORTS = anyOf('baseball, basketball, football, hockey, soccer, sports, mlb, nba, nfl, nhl');

/** The kind that a table's headers, values and name agree on, if they do. */
export function evidentKind(table: Table, fileName: string): Category | undefined {
  const scores = new Map<Category, number>();
  const add = (kind: Category | undefined, weight: number): unknown =>
    kind && scores.set(kind, (scores.get(kind) ?? 0) + weight);
  const wordsIn = (text: string): Category | undefined =>
    KIND_WORDS.find(([, words]) => words.test(text))?.[0];

  add(
    wordsIn(folded(table.name)) ?? wordsIn(folded(table.caption)) ?? wordsIn(folded(fileName)),
    WEIGHTS.name,
  );
  for (const { key, sample } of table.columns) {
    // Comics have a rarity and a printing too, but no card has an issue number.
    const numbersIssues =
      key.startsWith('issue') && sample.some((cell) => /^#?\d{1,3}(?:$| ?[-–,])/.test(cell));
    add(KIND_HEADERS.get(key), numbersIssues ? WEIGHTS.issues : WEIGHTS.header);
    const weight = WEIGHTS.fullColumn / Math.max(sample.length, Math.min(table.rows.length, 150));
    for (const text of sample.map(folded))
      add(key === 'publisher' && COMIC_PUBLISHERS.test(text) ? 'comics' : wordsIn(text), weight);
  }
  const [best, second] = [...scores].toSorted((a, b) => b[1] - a[1]);
  return best && best[1] >= Math.max(ENOUGH, (second?.[1] ?? 0) * CLEAR_LEAD) ? best[0] : undefined;
}

/** Whether its cards are graded as sports cards are, where "Good" is a low mark. */
export function isAboutSports(table: Table, fileName: string): boolean {
  const namesSport = (text: string): boolean => CARD_BRANDS.test(folded(text)) || SPORTS.test(folded(text));
  return (
    namesSport(table.name || fileName) ||
    table.columns.some((column) => SPORTS_HEADERS.has(column.key) || share(column, namesSport) > 0.3)
  );
}
