import { sql } from 'kysely';
import type { Sweep } from '../sweeper.ts';
import type { Tables } from './tables.ts';

/** A sweep that deletes a table's rows once their deadline, and any grace after it, has passed. */
export function deleteWhenDue<Table extends keyof Tables>(
  table: Table,
  deadline: keyof Tables[Table] & string,
  graceMs = 0,
): Sweep {
  return async ({ db, clock }) => {
    const { numAffectedRows } = await sql`
      delete from ${sql.table(table)} where ctid = any(array(
        select ctid from ${sql.table(table)} where ${sql.ref(deadline)} <= ${clock.after(-graceMs)} limit 1000 for update skip locked
      ))`.execute(db);
    return Number(numAffectedRows);
  };
}
