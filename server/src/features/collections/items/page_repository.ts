import { sql, type RawBuilder } from 'kysely';
import { batchedRead } from '#platform/database/batched_sql.ts';
import type { Db } from '#platform/database/connection.ts';
import { mediaLinks } from '#platform/database/media_links_sql.ts';
import { markFor } from '../identity/marks_sql.ts';
import { itemPocket } from '../pockets/pockets_sql.ts';
import { holdingListing, STORED_COLUMNS, type ItemRow } from './repository.ts';

export type ShownItem = Omit<ItemRow, 'photoIds' | 'heldPieces' | 'trashedAt'>;

type Columns = Record<string, RawBuilder<unknown>>;
type PageRead<Row> = (db: Db, ids: string[], visitorId?: string | null) => Promise<Row[]>;

const ownColumns: Columns = Object.fromEntries(
  STORED_COLUMNS.filter((name) => !['photoIds', 'heldPieces', 'trashedAt'].includes(name)).map((name) => [
    name,
    sql.ref(`items.${name}`),
  ]),
);

/** All that an item shows from other tables, but for its photos. */
const joinedColumns: Columns = { mode: sql`collections.mode`, pocket: itemPocket, listing: holdingListing };

/** Begins with the id, and changes with anything that is shown: `xmin` with the row, and an epoch with a photo's URL. */
const versionOf = (joined: Columns): RawBuilder<string> => sql`concat(items.id, ' ', items.xmin, ' ',
  (select sum(epoch) from media where media.id = any(items.photo_ids)), ' ', ${sql.join(Object.values(joined), sql`, ' ', `)})`;

/** For ids that have passed an access check. A page arrives as one JSON value, which parses faster than its fields would. */
function pageRead<Row>(entry: (joined: Columns) => RawBuilder<unknown>): PageRead<Row> {
  const reader = (
    joined: Columns,
  ): ReturnType<typeof batchedRead<{ ids: string; visitorId?: string | null }, { entries: Row[] | null }>> =>
    batchedRead(
      (asked) => sql`
      select json_agg(${entry(joined)}) as entries
      from (select ${asked('visitorId')}::uuid as id offset 0) visitor, items join collections on collections.id = items.collection_id
      where items.id = any(string_to_array(${asked('ids')}, ',')::uuid[])`,
    );
  const [plain, marked] = [
    reader(joinedColumns),
    reader({ ...joinedColumns, mark: markFor(sql`visitor.id`) }),
  ];
  return async (db, ids, visitorId) =>
    ids.length === 0
      ? []
      : ((await (visitorId ? marked : plain)(db, { ids: ids.join(), visitorId }))?.entries ?? []);
}

/** In no order, like `shownItems`. */
export const itemVersions = pageRead<string>(versionOf);

const readShown = pageRead<Omit<ShownItem, 'createdAt'> & { createdAt: string; version: string }>(
  (joined) => {
    const columns = {
      ...ownColumns,
      ...joined,
      photos: mediaLinks('items.photoIds'),
      version: versionOf(joined),
    };
    const named = Object.entries(columns).map(([name, value]) => sql`${value} as "${sql.raw(name)}"`);
    return sql`(select shown from (select ${sql.join(named)}) shown)`;
  },
);

export const shownItems: PageRead<ShownItem & { version: string }> = async (db, ids, visitorId) =>
  (await readShown(db, ids, visitorId)).map((item) =>
    Object.assign(item, { createdAt: new Date(item.createdAt) }),
  );
