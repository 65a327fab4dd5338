import { FACT_SQL_TYPES, ITEM_FACTS } from '@vitrine/domain/collections/item_facts';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '#platform/database/connection.ts';
import { arrivalIn } from '../items/arrival_sql.ts';
import { takeLaterPieces } from '../values/later_pieces_repository.ts';
import { copyValues } from '../values/recording_repository.ts';
import type { Change, Fact, ItemWith } from './facts.ts';
import { among } from './selection_repository.ts';

const FACT_TYPES: Record<Fact, string> = {
  collectionId: 'uuid',
  ...FACT_SQL_TYPES,
  trashedAt: 'timestamptz',
};

/** What both halves of a split item have. */
const SHARED_COLUMNS = [
  'ownerId',
  'photoIds',
  'createdAt',
  'fieldOrder',
  ...ITEM_FACTS.filter((fact) => fact !== 'quantity'),
];
const sharedColumns = (table = ''): RawBuilder<unknown> =>
  sql.join(SHARED_COLUMNS.map((column) => sql.ref(table + column)));

export async function readFacts<Name extends Fact>(
  db: Db,
  ids: readonly string[],
  facts: readonly Name[],
): Promise<ItemWith<Name>[]> {
  const rows = await db
    .selectFrom('items')
    .select(['id', 'title', 'heldPieces', ...(facts as readonly Fact[])])
    .where(among(ids))
    .orderBy('id')
    .execute();
  const asJson = rows.map((row) =>
    row.trashedAt ? { ...row, trashedAt: row.trashedAt.toISOString() } : row,
  );
  return asJson as unknown as ItemWith<Name>[];
}

/** Every change must name the same facts. */
export async function writeFacts(db: Db, changes: readonly Change[], now: Date): Promise<void> {
  const facts = Object.keys(changes[0]?.after ?? {}) as Fact[];
  const columns = facts.map((fact) => `"${fact}" ${FACT_TYPES[fact]}`);
  const assignments = facts.map((fact) => sql`${sql.ref(fact)} = next.${sql.raw(`"${fact}"`)}`);
  // A spell in the trash is not an edit.
  if (!facts.includes('trashedAt')) assignments.push(sql`updated_at = ${now}`);
  if (facts.includes('collectionId')) {
    const arrival = Object.entries(arrivalIn(sql`next."collectionId"`, now));
    assignments.push(...arrival.map(([column, value]) => sql`${sql.ref(column)} = ${value}`));
  }
  const rows = JSON.stringify(changes.map(({ id, after }) => ({ id, ...after })));
  await sql`update items set ${sql.join(assignments)}
    from json_to_recordset(${rows}) as next (id uuid, ${sql.raw(columns.join())})
    where items.id = next.id`.execute(db);
}

function splitsOf(changes: readonly Change[]): RawBuilder<unknown> {
  const rows = changes.map(({ id, after, split }) => ({
    id,
    original: split?.originalId,
    pieces: split?.pieces,
    target: after.collectionId,
  }));
  return sql`json_to_recordset(${JSON.stringify(rows)})
    as split (id uuid, original uuid, pieces integer, target uuid)`;
}

/** Takes pieces from each original, and makes a copy of it that has them. */
export async function splitItems(db: Db, changes: readonly Change[], now: Date): Promise<void> {
  await sql`
    with original as (
      update items set quantity = quantity - split.pieces, updated_at = ${now}
      from ${splitsOf(changes)} where items.id = split.original
      returning split.id, split.target, split.pieces, ${sharedColumns('items.')}
    )
    insert into items (id, collection_id, quantity, ${sharedColumns()}, updated_at, moved_at)
    select *, ${now}, ${now} from original`.execute(db);
  await sql`
    insert into item_splits (item_id, root_id, split_at)
    select id, coalesce((select root_id from item_splits where item_id = original), original), ${now} from ${splitsOf(changes)}`.execute(
    db,
  );
  const moves = changes.flatMap(({ id, split }) =>
    split ? { fromId: split.originalId, toId: id, pieces: split.pieces } : [],
  );
  await copyValues(db, moves);
  await takeLaterPieces(db, moves);
}

export async function deleteItems(db: Db, ids: readonly string[]): Promise<void> {
  await db.deleteFrom('items').where(among(ids)).execute();
}

export async function ownerOfItem(db: Db, id: string): Promise<string> {
  return (await db.selectFrom('items').select('ownerId').where('id', '=', id).executeTakeFirstOrThrow())
    .ownerId;
}
