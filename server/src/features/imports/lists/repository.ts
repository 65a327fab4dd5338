import { sql } from 'kysely';
import { checklistsFor, entryInList } from '#features/checklists/public.ts';
import type { Db } from '#platform/database/connection.ts';

const OFFERED = 5;

/** The checklists that a collector trusts and that have all these numbers: tracked ones first, then the closest fit. */
export async function namesOfSetsWith(db: Db, userId: string, numberKeys: string[]): Promise<string[]> {
  const { rows } = await sql<{ name: string }>`
    select name from ${checklistsFor(userId)} where trusted and ${numberKeys.length} = (
      select count(distinct piece_number) from checklist_entries entry where ${entryInList} and piece_number = any(${numberKeys}::text[]))
    order by tracked desc, from_operator, number_count, id limit ${OFFERED}`.execute(db);
  return rows.map(({ name }) => name);
}
