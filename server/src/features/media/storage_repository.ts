import { sql } from 'kysely';
import type { Db } from '#platform/database/connection.ts';
import { prepared } from '#platform/database/prepared_sql.ts';

export async function bytesStoredBy(db: Db, userId: string): Promise<number> {
  const read = sql<{ bytes: number }>`select bytes from storage_use where user_id = ${userId} ${prepared}`;
  return (await read.execute(db)).rows[0]?.bytes ?? 0;
}
