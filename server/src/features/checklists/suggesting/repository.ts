import type { StatedEntry } from '@vitrine/domain/checklists/checklists';
import type { SetFacts } from '@vitrine/domain/checklists/sought';
import type { Category } from '@vitrine/domain/core/categories';
import { sql } from 'kysely';
import { allOf } from '#features/collections/public.ts';
import type { Db } from '#platform/database/connection.ts';
import { checklistsFor, entryInList } from '../checklist_sql.ts';

const MOST_SUGGESTIONS = 8;

export interface EntryKeys {
  category?: Category;
  set: string;
  number: string;
  name: string;
}

/** One entry for each number, tracked sets first. Within a set the letters may be anywhere in the name. */
export async function findTrustedEntries(
  db: Db,
  viewerId: string,
  { category, set, number, name }: EntryKeys,
): Promise<(Pick<StatedEntry, 'number' | 'name' | 'year'> & { set: SetFacts })[]> {
  const named = set
    ? sql<boolean>`strpos(entry.piece_name, ${name}) > 0`
    : sql<boolean>`starts_with(entry.piece_name, ${name})`;
  const tests = [
    category && sql<boolean>`list.category = ${category}`,
    set && sql<boolean>`${set} = any(list.set_keys)`,
    number && sql<boolean>`entry.piece_number = ${number}`,
    name && named,
  ].flatMap((test) => test || []);
  const { rows } = await sql<StatedEntry & { set: SetFacts }>`
    select distinct on (list.tracked, entry.piece_name, list.id, entry.piece_number) entry.number, entry.name, entry.year,
      json_build_object('name', list.name, 'category', list.category, 'game', list.game, 'year', list.year) as set
    from ${checklistsFor(viewerId)} join checklist_entries entry on ${entryInList}
    where list.trusted and ${allOf(tests)}
    order by list.tracked desc, entry.piece_name, list.id, entry.piece_number limit ${MOST_SUGGESTIONS}`.execute(
    db,
  );
  return rows;
}
