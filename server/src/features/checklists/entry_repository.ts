import type { Entry, SetSummary, StatedEntry } from '@vitrine/domain/checklists/checklists';
import type { ShowQuery } from '@vitrine/domain/checklists/routes';
import { sql, type RawBuilder } from 'kysely';
import type { Scope } from '#features/collections/public.ts';
import type { Db } from '#platform/database/connection.ts';
import { mediaLink, type MediaLink } from '#platform/database/media_links_sql.ts';
import type { Slice } from '#platform/http/paging.ts';
import {
  checklistsFor,
  entryInList,
  entrySlot,
  heldInList,
  itemFitsEntry,
  shelvesOf,
} from './checklist_sql.ts';
import { offersOf } from './for_sale_sql.ts';
import type { StoredEntry } from './tables.ts';

/** One checklist, as a viewer sees it filled by a collector's items. */
export interface Sheet extends ShowQuery {
  scope: Scope;
  ownerId: string | null;
  checklistId: string;
}

export interface EntryRow extends Omit<Entry, 'item'> {
  position: number;
  item: { id: string; title: string; photo: MediaLink | null } | null;
}

const SHOWN = {
  all: sql`true`,
  missing: sql`pieces = 0`,
  owned: sql`pieces > 0`,
  spares: sql`spares > 0`,
};

/**
 * The tables `list`, `line` and `entry`: a row for each line that the sheet shows. Entries and the items that fill them
 * are paired by grouping, which stays linear where a join planned for a few rows would not.
 */
export function linesOf({
  scope,
  ownerId,
  checklistId,
  show = 'all',
  variants = true,
}: Sheet): RawBuilder<unknown> {
  return sql`(select * from ${checklistsFor(scope.viewerId, ownerId)} where id = ${checklistId} limit 1) list
    cross join lateral (
      select * from (
        select (array_agg(entry order by position) filter (where position is not null))[1] as entry, min(position) as position,
          sum(quantity) as pieces, sum(quantity) - count(distinct printing) as spares,
          (array_agg(item_id order by pictured desc, item_id) filter (where item_id is not null))[1] as item_id
        from (
          select ${variants ? sql`entry.id` : entrySlot} as line, entry, entry.position,
            0 as quantity, null as printing, null as item_id, null as pictured
          from checklist_entries entry where ${entryInList}
          union all
          select distinct ${variants ? sql`filled.id` : sql`filled.slot`}, null::checklist_entries, null::integer, items.quantity,
            piece_variant(items.details, items.title) || ' ' || piece_language(items.details), items.id, items.photo_ids <> '{}'
          from ${heldInList(ownerId, shelvesOf(scope, ownerId))} and (filled.exact or ${!variants})
        ) parts group by line
      ) lines where ${SHOWN[show]} order by position offset 0
    ) line
    cross join lateral unnest(array[line.entry]) entry`;
}

/** What others sell of a line's `entry`. */
export function offersOfLine({ scope, variants = true }: Sheet): RawBuilder<unknown> {
  const fits = variants ? sql<boolean>`${itemFitsEntry} and printing_fits(entry, items)` : itemFitsEntry;
  return offersOf(scope.viewerId, 'entry', 'list', fits);
}

/** The viewer's open want that a line's `entry` would meet. It starts from the key, whatever the statistics say. */
function wantOfLine({ scope, variants = true }: Sheet): RawBuilder<string | null> {
  return sql`(select want.id from want_keys, lateral (
      select wants.id from wants where wants.id = want_keys.want_id
        and (wants.closed_at is null) is true and wants.category = list.category and wants.set_keys && list.set_keys
        and coalesce(wants.piece_year = coalesce(entry.year, list.piece_year), true) and want_names(wants, entry.piece_name)
        and (wants.piece_variant = entry.piece_variant or ${!variants}
          or (wants.piece_variant = '' and entry.piece_variant <> all(wants.other_variants))) offset 0
    ) want
    where want_keys.user_id = ${scope.viewerId} and want_keys.key = any(array(
      select want_key(set_key, entry.piece_number, entry.piece_name) from unnest(list.set_keys) set_key))
    limit 1)`;
}

const STATED = sql`entry.number, entry.name, entry.variant, entry.language, entry.year`;

export async function listEntries(
  db: Db,
  sheet: Sheet,
  { after, take }: Slice<[position: number, id: string]>,
): Promise<EntryRow[]> {
  const { rows } = await sql<EntryRow>`
    select entry.id, ${STATED}, line.position, line.pieces, line.spares, ${wantOfLine(sheet)} as want_id,
      (select json_build_object('id', id, 'title', title, 'photo', ${mediaLink('shown.photoId')})
        from (select id, title, photo_ids[1] as photo_id from items where id = line.item_id) shown) as item,
      case when line.pieces = 0 then (select json_build_object('itemId', item_id, 'lowestCents', cents)
        from (${offersOfLine(sheet)}) offer order by cents, item_id limit 1) end as for_sale
    from ${linesOf(sheet)}
    where ${after ? sql`(line.position, entry.id) > (${after[0]}, ${after[1]})` : sql`true`}
    order by line.position, entry.id limit ${take}`.execute(db);
  return rows;
}

export async function listStatedEntries(db: Db, sheet: Sheet): Promise<StatedEntry[]> {
  return (await sql<StatedEntry>`select ${STATED} from ${linesOf(sheet)} order by line.position`.execute(db))
    .rows;
}

export async function listUnwantedEntries(db: Db, sheet: Sheet): Promise<StoredEntry[]> {
  const { rows } = await sql<StoredEntry>`
    select entry.* from ${linesOf(sheet)} where ${wantOfLine(sheet)} is null order by line.position`.execute(
    db,
  );
  return rows;
}

export async function summarise(db: Db, sheet: Sheet): Promise<SetSummary> {
  const { rows } = await sql<SetSummary>`
    select count(*) filter (where pieces = 0) as missing, count(*) filter (where pieces > 0) as owned,
      coalesce(sum(spares), 0) as spares,
      count(*) filter (where pieces = 0 and exists (${offersOfLine(sheet)})) as for_sale,
      count(*) filter (where pieces = 0 and ${wantOfLine(sheet)} is not null) as wanted
    from ${linesOf(sheet)}`.execute(db);
  return rows[0] as SetSummary;
}

/** The entries of checklists that the viewer may see, in order. With `entryId`, only that one. */
export async function entriesOf(
  db: Db,
  viewerId: string,
  checklistIds: readonly string[],
  entryId?: string,
): Promise<StoredEntry[]> {
  const { rows } = await sql<StoredEntry>`
    select entry.* from ${checklistsFor(viewerId)} join checklist_entries entry on ${entryInList}
    where list.id = any(${checklistIds}::uuid[]) and ${entryId ? sql`entry.id = ${entryId}` : sql`true`}
    order by list.id, entry.position`.execute(db);
  return rows;
}

export interface ItemPlace {
  itemId: string;
  /** Its entry's place in the checklist, from 0. Copies of one piece share it. */
  place: number;
}

/** Where a collection's items come in a checklist, in that order. Those that are not in it are left out. */
export async function placesInChecklist(
  db: Db,
  ownerId: string,
  checklistId: string,
  collectionId: string,
): Promise<ItemPlace[]> {
  const entries = await entriesOf(db, ownerId, [checklistId]);
  const places = new Map(entries.map(({ id }, place) => [id, place]));
  const { rows } = await sql<{ itemId: string; entryId: string }>`
    select distinct on (items.id) items.id as item_id, filled.id as entry_id
    from ${checklistsFor(ownerId)}, ${heldInList(ownerId, sql`array[${collectionId}::uuid]`)} and list.id = ${checklistId}
    order by items.id, filled.exact desc, filled.position`.execute(db);
  return rows
    .map(({ itemId, entryId }) => ({ itemId, place: places.get(entryId) ?? 0 }))
    .sort((a, b) => a.place - b.place);
}
