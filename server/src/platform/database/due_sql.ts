import { sql, type RawBuilder } from 'kysely';
import type { Tables } from './tables.ts';

/** Picks, and locks, the rows whose deadline passed longest ago. It skips those that another server holds. */
export function isDue<Table extends keyof Tables>(
  table: Table,
  deadline: keyof Tables[Table] & string,
  now: Date,
  limit: number,
  key = 'id',
): RawBuilder<boolean> {
  return sql`${sql.ref(key)} = any(array(
    select ${sql.ref(key)} from ${sql.table(table)} where ${sql.ref(deadline)} <= ${now}
    order by ${sql.ref(deadline)} limit ${limit} for update skip locked))`;
}

/** For the `claim` of `sweepRows`. */
export function notSetAside(idColumn: string, setAside: string[]): RawBuilder<boolean> {
  return sql`${sql.ref(idColumn)}::text <> all(${setAside}::text[])`;
}
