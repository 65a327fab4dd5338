import type { EntryFacts } from '@vitrine/domain/checklists/sought';
import type { Category } from '@vitrine/domain/core/categories';
import { sql, type RawBuilder } from 'kysely';
import { checklistsFor, entryInList } from '#features/checklists/public.ts';
import { collectionVisible, itemInStock } from '#features/collections/public.ts';
import type { Db } from '#platform/database/connection.ts';
import { ownItems, type OwnItem } from '../item_repository.ts';
import type { Lookup } from './lookup.ts';

const MOST = { entries: 300, ofOthers: 30 };

const LAST_CHARACTER = '\u{10ffff}';

export interface FoundEntry {
  setName: string;
  category: Category;
  game: string | null;
  code: string | null;
  setYear: number | null;
  printedTotal: number | null;
  setKeys: string[];
  trusted: boolean;
  tracked: boolean;
  number: string;
  name: string;
  year: number | null;
}

/** Each is a test that an index answers. */
function nameTests(column: string, { nearNames, prefixes }: Lookup): RawBuilder<unknown>[] {
  const name = sql.ref(column);
  return [
    sql`${name} = any(${nearNames}::text[])`,
    ...prefixes.map((prefix) => sql`${name} between ${prefix} and ${prefix + LAST_CHARACTER}`),
  ];
}

/** For when more are found than are kept. */
function likeliestFirst(table: string, { number, names }: Lookup): RawBuilder<unknown> {
  const row = sql.table(table);
  return sql`(${row}.piece_number = ${number}) desc nulls last, similarity(${row}.piece_name, ${names[0] ?? ''}) desc`;
}

const unionOf = (queries: RawBuilder<unknown>[]): RawBuilder<unknown> => sql.join(queries, sql` union `);

export async function findEntries(db: Db, viewerId: string, lookup: Lookup): Promise<FoundEntry[]> {
  const { number, total, codes, series } = lookup;
  const byName = nameTests('entry.pieceName', lookup).map(
    (test) => sql`select entry.* from checklist_entries entry where ${test}`,
  );
  const byNumber = sql`select entry.* from list join checklist_entries entry on entry.checklist_id = list.id
    where entry.piece_number = ${number} and (coalesce(list.printed_total, list.number_count) = ${total}
      or upper(list.code) = any(${codes}::text[]) or list.set_keys && ${series}::text[])`;
  const { rows } = await sql<FoundEntry>`
    with list as (select * from ${checklistsFor(viewerId)})
    select list.name as set_name, list.category, list.game, list.code, list.year as set_year, list.set_keys,
      list.trusted, list.tracked, entry.number, entry.name, entry.year,
      coalesce(list.printed_total, case when list.number_count = ${total} then list.number_count end) as printed_total
    from (${unionOf([...byName, byNumber])}) entry join list on ${entryInList}
    order by ${likeliestFirst('entry', lookup)}, upper(list.code) = any(${codes}::text[]) desc nulls last,
      list.tracked desc, list.trusted desc, list.tracker_count desc, list.id, entry.position
    limit ${MOST.entries}`.execute(db);
  return rows;
}

/** A UPC is the EAN that starts with 0. Any add-on may follow. */
function barcodeTest(main: string): RawBuilder<unknown> {
  const digits = main.replace(/^0+/, '');
  return sql`items.barcode is not null and ltrim(translate(items.barcode, ' +-', ''), '0') collate "C" between ${digits} and ${digits + LAST_CHARACTER}`;
}

function numberTest(sets: string[], number: string | null): RawBuilder<unknown> {
  return sql`items.piece_set = any(${sets}::text[]) and items.piece_set <> '' and items.piece_number = ${number}`;
}

export function findOwnItems(db: Db, ownerId: string, lookup: Lookup, barcode?: string): Promise<OwnItem[]> {
  const tests = [
    ...nameTests('items.pieceName', lookup),
    numberTest(lookup.series, lookup.number),
    ...(barcode ? [barcodeTest(barcode)] : []),
  ];
  const found = tests.map(
    (test) => sql`select id from items where owner_id = ${ownerId} and ${itemInStock} and ${test}`,
  );
  return ownItems(db, { ownerId })
    .where(sql<boolean>`items.id = any(array(${unionOf(found)}))`)
    .orderBy(sql`${likeliestFirst('items', lookup)}, items.id`)
    .execute();
}

/** Only exact keys, and a few of each, so that the cost does not grow with the community. */
export async function findPublicItems(
  db: Db,
  viewerId: string,
  { names, series, number }: Lookup,
  barcodes: string[],
): Promise<(EntryFacts & { barcode: string | null })[]> {
  const named = sql`items.piece_name = any(${names}::text[])`;
  const tests = [
    named,
    sql`${named} and items.piece_number = ${number}`,
    numberTest(series, number),
    ...barcodes.map(barcodeTest),
  ];
  const found = tests.map(
    (test) => sql`(select title, items.category, year, details, barcode from items
      where ${test} and ${itemInStock} and items.owner_id <> ${viewerId}
        and (select ${collectionVisible({ viewerId, listed: true })} from collections where collections.id = items.collection_id)
      limit ${MOST.ofOthers})`,
  );
  return (await sql<EntryFacts & { barcode: string | null }>`${unionOf(found)} order by 1, 3, 4`.execute(db))
    .rows;
}
