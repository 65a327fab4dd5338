import { sql } from 'kysely';
import type { Sweep } from '../work/sweeper.ts';
import { isDue } from './due_sql.ts';
import type { Tables } from './tables.ts';

/** A sweep that deletes a table's rows once their deadline, and any grace after it, has passed. */
export function deleteWhenDue<Table extends keyof Tables>(
  table: Table,
  deadline: keyof Tables[Table] & string,
  graceMs = 0,
): Sweep {
  return async ({ db, clock }) => {
    const due = isDue(table, deadline, clock.after(-graceMs), 1000, 'ctid');
    const { numAffectedRows } = await sql`delete from ${sql.table(table)} where ${due}`.execute(db);
    return Number(numAffectedRows);
  };
}
