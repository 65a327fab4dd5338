import { MAX_EARLIER_VALUES, type SuggestedField } from '@vitrine/domain/collections/adding/adding';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '#platform/database/connection.ts';

const OTHER_FIELDS: Partial<Record<SuggestedField, RawBuilder<string>>> = {
  tags: sql`unnest(items.tags)`,
  grader: sql`items.grade ->> 'grader'`,
  location: sql`items.private ->> 'location'`,
  currency: sql`items.private ->> 'currency'`,
  ownField: sql`jsonb_object_keys(items.private -> 'fields')`,
};

export async function earlierValues(db: Db, ownerId: string, field: SuggestedField): Promise<string[]> {
  const entered = db
    .selectFrom('items')
    .innerJoin('collections', 'collections.id', 'items.collectionId')
    .where('items.ownerId', '=', ownerId)
    .where('items.trashedAt', 'is', null)
    .where('collections.trashedAt', 'is', null)
    .select((OTHER_FIELDS[field] ?? sql<string>`items.details ->> ${field}`).as('value'));
  const rows = await db
    .selectFrom(entered.as('entered'))
    .select('value')
    .where('value', '<>', '')
    .groupBy('value')
    .orderBy(sql`count(*)`, 'desc')
    .orderBy('value')
    .limit(MAX_EARLIER_VALUES)
    .execute();
  return rows.map((row) => row.value);
}
