import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { collectionVisible } from '#features/collections/public.ts';
import type { Tables } from '#platform/database/tables.ts';

/** Discover shows only Public collections, even to the owner of others. */
export function isDiscoverable(viewerId: string | null): RawBuilder<boolean> {
  return sql`(collections.visibility = 'community' and ${collectionVisible({ viewerId, listed: true })})`;
}

/** The rows with these ids, in their order. */
export async function inOrder<From extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, From, Row>,
  idColumn: string,
  ids: string[],
): Promise<Row[]> {
  if (ids.length === 0) return [];
  const id = sql.ref(idColumn);
  return query
    .where(sql<boolean>`${id} = any(${ids})`)
    .orderBy(sql`array_position(${ids}::uuid[], ${id})`)
    .execute();
}
