import { mayHaveTypo, searchTerms, type SearchTerm } from '@vitrine/domain/collections/text_search';
import { sql, type Expression, type RawBuilder } from 'kysely';

export interface TextMatchOptions {
  /** Lets each word be one letter off. */
  typos?: boolean;
  /** The row is one of `items`, so a word with a # means its number or a tag. */
  ofItem?: boolean;
  /** A second folded column, often empty, that may hold any of the words. */
  orIn?: string;
}

const escapeLike = (text: string): string => text.replace(/[\\%_]/g, '\\$&');

export function allOf(conditions: readonly Expression<boolean>[]): RawBuilder<boolean> {
  return conditions.length > 0 ? sql`(${sql.join(conditions, sql` and `)})` : sql`true`;
}

function termMatch(
  text: Expression<unknown>,
  { pieces, pattern, hash }: SearchTerm,
  ofItem = false,
): RawBuilder<boolean>[] {
  const contains = (piece: string): RawBuilder<boolean> => sql`${text} like ${`%${escapeLike(piece)}%`}`;
  const conditions = [sql<boolean>`(${sql.join(pieces.map(contains), sql` or `)})`];
  if (hash && ofItem) {
    const ways = [
      hash.number && sql`coalesce(items.number_key ~ ${hash.number}, false)`,
      hash.text && contains(hash.text),
      sql`exists (select from unnest(items.tags) as tag where fold(tag) ~ ${hash.tag})`,
    ];
    conditions.push(sql`(${sql.join(ways.filter(Boolean), sql` or `)})`);
  } else if (pattern) conditions.push(sql`${text} ~ ${pattern}`);
  return conditions;
}

/**
 * Whether folded text has every word of a search. `text` is a column such as `items.searchText`, or an
 * expression such as `fold(name)`; a `gin_trgm_ops` index on it is used. An empty search matches everything.
 */
export function textMatch(
  text: string | Expression<unknown>,
  search: string,
  { typos, ofItem, orIn }: TextMatchOptions = {},
): RawBuilder<boolean> {
  const folded = typeof text === 'string' ? sql.ref(text) : text;
  const terms = searchTerms(search, typos);
  const inText = terms.map((term) => allOf(termMatch(folded, term, ofItem)));
  if (!orIn || terms.length === 0) return allOf(inText);
  const inOther = terms.map((term) => allOf(termMatch(sql.ref(orIn), term, ofItem)));
  const inEither = inText.map((found, index) => sql<boolean>`(${found} or ${inOther[index]})`);
  // Spelt so that the usual case, every word in `text`, is one scan of its index.
  return sql`(${allOf(inText)} or (${sql.ref(orIn)} <> '' and (${sql.join(inOther, sql` or `)}) and ${allOf(inEither)}))`;
}

/** Near misses would bury what was spelt right, so they are looked for only when nothing else is found. */
export async function exactThenTypos<Row>(
  search: string | undefined,
  find: (typos: boolean) => Promise<Row[]>,
): Promise<Row[]> {
  const exact = await find(false);
  return exact.length === 0 && mayHaveTypo(search ?? '') ? find(true) : exact;
}
