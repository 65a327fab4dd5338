import { sql } from 'kysely';
import type { Db } from './connection.ts';

export function countUse(
  db: Db,
  key: string,
  now: Date,
  resetsAt: Date,
): Promise<{ uses: number; resetsAt: Date }> {
  const lapsed = sql`rate_limits.resets_at <= ${now}`;
  return db
    .insertInto('rateLimits')
    .values({ key, uses: 1, resetsAt })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        uses: sql`case when ${lapsed} then 1 else rate_limits.uses + 1 end`,
        resetsAt: sql`case when ${lapsed} then excluded.resets_at else rate_limits.resets_at end`,
      }),
    )
    .returning(['uses', 'resetsAt'])
    .executeTakeFirstOrThrow();
}

export async function deleteUses(db: Db, key: string): Promise<void> {
  await db.deleteFrom('rateLimits').where('key', '=', key).execute();
}

export async function uncountUse(db: Db, key: string): Promise<void> {
  await db
    .updateTable('rateLimits')
    .set({ uses: sql`greatest(uses - 1, 0)` })
    .where('key', '=', key)
    .execute();
}
