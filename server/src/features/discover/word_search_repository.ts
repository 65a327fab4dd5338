import { fold } from '@vitrine/domain/collections/text_search';
import { sql, type RawBuilder } from 'kysely';
import { textMatch } from '#features/collections/public.ts';
import type { Db } from '#platform/database/connection.ts';
import { wordQuery } from './word_query.ts';

/** A word that fills a page from this many of the newest rows is common, and needs no index. */
const RECENT_ROWS = 2000;
/** Only this many matches are ranked. */
const CANDIDATES = 200;

export interface Searchable {
  table: 'users' | 'collections' | 'items';
  /** Folded, and spelled as in the table's word index. */
  text: RawBuilder<string>;
  /** What the row is called. A match here ranks first. */
  name: RawBuilder<string>;
  ofItem?: boolean;
  /** Visibility and filters. */
  allowed: RawBuilder<boolean>;
}

export interface WordSearch {
  q: string;
  typos: boolean;
  limit: number;
}

interface Candidate {
  id: string;
  name: string;
}

/** 0 for the very name, then for a name that has the search in it, then for the rest. */
function distance(name: string, q: string): number {
  const [folded, wanted] = [fold(name), fold(q)];
  return folded === wanted ? 0 : folded.includes(wanted) ? 1 : 2;
}

/** The ids of the best matches. Neither way of looking reads more rows as the table grows. */
export async function searchIds(
  db: Db,
  { table, text, name, ofItem, allowed }: Searchable,
  { q, typos, limit }: WordSearch,
): Promise<string[]> {
  const rows = sql.table(table);
  // `case` keeps the access check, which costs more, for rows whose text matches.
  const matches = sql`case when ${textMatch(text, q, { typos, ofItem })} then ${allowed} end`;
  const words = wordQuery(q, typos);
  const inIndex = table === 'items' ? sql`trashed_at is null` : sql`true`;

  const recent = await sql<Candidate>`
    select id, ${name} as name from (select * from ${rows} order by id desc limit ${RECENT_ROWS}) as ${rows}
    where ${matches} limit ${CANDIDATES}`.execute(db);
  // Materialized, so that the limit cannot tempt the planner into scanning the table for an early match.
  const indexed =
    recent.rows.length < limit && words !== ''
      ? await sql<Candidate>`
          with found as materialized (
            select id, ${name} as name from ${rows} where search_words(${text}) @@ ${words}::tsquery and ${inIndex} and ${matches}
          ) select * from found limit ${CANDIDATES}`.execute(db)
      : { rows: [] };

  const ranked = [...recent.rows, ...indexed.rows]
    .map((row) => ({ id: row.id, distance: distance(row.name, q) }))
    .sort((a, b) => a.distance - b.distance || b.id.localeCompare(a.id));
  return [...new Set(ranked.map(({ id }) => id))].slice(0, limit);
}
