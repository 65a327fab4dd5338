import { sql, type RawBuilder } from 'kysely';
import type { Db } from '#platform/database/connection.ts';

const turnOf = (importId: string, position: number): RawBuilder<unknown> =>
  sql`hashtextextended(${`import:${importId}:${position}`}, 0)`;

/** Until the commit. */
export async function holdTurn(db: Db, importId: string, position: number): Promise<void> {
  await sql`select pg_advisory_xact_lock(${turnOf(importId, position)})`.execute(db);
}

/** An expression that waits for the batch before this one to end, and then locks the import. */
export function awaitTurn(importId: string, position: number): RawBuilder<unknown> {
  return sql`case when pg_advisory_xact_lock_shared(${turnOf(importId, position - 1)}) is not null
    then (select true from imports where id = ${importId} for no key update) end`;
}
