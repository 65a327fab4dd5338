import { sql, type Expression, type RawBuilder } from 'kysely';

interface Arrival {
  movedAt: RawBuilder<Date | null>;
  formerCollectionId: RawBuilder<string | null>;
  formerMovedAt: RawBuilder<Date | null>;
}

/** What an update that sets an item's collection sets with it. Going back where it came from is not a new arrival. */
export function arrivalIn(collectionId: Expression<unknown> | string, now: Date): Arrival {
  const unlessItStays = <Value>(column: string, next: RawBuilder<unknown>): RawBuilder<Value> =>
    sql`case when items.collection_id = ${collectionId} then ${sql.ref(column)} else ${next} end`;
  return {
    movedAt: unlessItStays(
      'movedAt',
      sql`case when former_collection_id = ${collectionId} then former_moved_at else ${now} end`,
    ),
    formerCollectionId: unlessItStays('formerCollectionId', sql`items.collection_id`),
    formerMovedAt: unlessItStays('formerMovedAt', sql`moved_at`),
  };
}
