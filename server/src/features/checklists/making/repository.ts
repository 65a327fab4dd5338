import { soughtSet } from '@vitrine/domain/checklists/sought';
import type { ItemFacts } from '@vitrine/domain/collections/item_facts';
import { sql, type RawBuilder } from 'kysely';
import { itemInStock } from '#features/collections/public.ts';
import type { Db } from '#platform/database/connection.ts';
import { entrySlot } from '../checklist_sql.ts';
import type { StoredEntry } from '../tables.ts';
import type { Latest, Revision } from './revising.ts';

const ENTRIES_A_STATEMENT = 5000;

/** A maker's writes take turns, so that two loads of one file make its sets once. Null is the operator. */
export async function lockChecklistsOf(db: Db, makerId: string | null, id?: string): Promise<Latest[]> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${`checklists:${makerId}`}, 0))`.execute(db);
  const { rows } = await sql<Latest>`
    select id, shared, checklists.revision, digest, json_build_object('name', name, 'category', category, 'game', game,
      'code', code, 'year', year, 'printedTotal', printed_total, 'aliases', aliases) as heading
    from checklists join checklist_revisions edition on (edition.checklist_id, edition.revision) = (id, checklists.revision)
    where ${makerId ? sql`maker_id = ${makerId}` : sql`from_operator`} and ${id ? sql`id = ${id}` : sql`true`}
    order by id for no key update of checklists`.execute(db);
  return rows;
}

export async function countMadeBy(db: Db, makerId: string): Promise<number> {
  const made = db.selectFrom('checklists').where('makerId', '=', makerId);
  return (await made.select(sql<number>`count(*)`.as('count')).executeTakeFirstOrThrow()).count;
}

/** Of every revision. */
export function listStoredEntries(db: Db, checklistId: string): Promise<StoredEntry[]> {
  return db
    .selectFrom('checklistEntries')
    .selectAll()
    .where('checklistId', '=', checklistId)
    .orderBy('position')
    .execute();
}

function* inStatements(entries: StoredEntry[]): Generator<RawBuilder<unknown>> {
  for (let from = 0; from < entries.length; from += ENTRIES_A_STATEMENT)
    yield sql`json_to_recordset(${JSON.stringify(entries.slice(from, from + ENTRIES_A_STATEMENT))}) as given (
      id uuid, "checklistId" uuid, since integer, until integer, position integer, number text, name text, variant text,
      language text, year integer, "pieceNumber" text, "pieceName" text, "pieceVariant" text, "otherVariants" text[],
      "pieceLanguage" text, "byName" boolean)`;
}

async function saveEntries(db: Db, revisions: readonly Revision[]): Promise<void> {
  for (const given of inStatements(revisions.flatMap(({ added }) => added)))
    await sql`insert into checklist_entries select * from ${given}`.execute(db);
  for (const given of inStatements(revisions.flatMap(({ changed }) => changed)))
    await sql`insert into checklist_entries select * from ${given} on conflict (checklist_id, piece_number, id) do update
      set (until, position, other_variants, by_name) = (excluded.until, excluded.position, excluded.other_variants, excluded.by_name)`.execute(
      db,
    );
}

const inEdition = sql`entry.checklist_id = edition.checklist_id
  and entry.since <= edition.revision and (entry.until is null or entry.until > edition.revision)`;

/** Drops the revisions that nobody is on, and withdrawn checklists that nobody tracks. */
export async function dropUnused(db: Db, ids: readonly string[]): Promise<void> {
  await sql`delete from checklists
    where id = any(${ids}::uuid[]) and maker_id is null and not from_operator and tracker_count = 0`.execute(
    db,
  );
  await sql`delete from checklist_revisions edition using checklists
    where checklists.id = any(${ids}::uuid[]) and edition.checklist_id = checklists.id and edition.revision < checklists.revision
      and not exists (select from checklist_trackers where (checklist_id, revision) = (checklists.id, edition.revision))`.execute(
    db,
  );
  await sql`delete from checklist_entries entry where checklist_id = any(${ids}::uuid[]) and until is not null
    and not exists (select from checklist_revisions edition where ${inEdition})`.execute(db);
}

export async function saveRevisions(
  db: Db,
  makerId: string | null,
  revisions: readonly Revision[],
  now: Date,
): Promise<void> {
  const ids = revisions.map(({ id }) => id);
  const rows = revisions.map(({ added, changed, heading, ...list }) => ({
    ...list,
    ...heading,
    ...soughtSet(heading),
  }));
  const given = sql`json_to_recordset(${JSON.stringify(rows)}) as given (
    id uuid, shared boolean, revision integer, digest text, name text, category text, game text, code text, year integer,
    "printedTotal" integer, aliases text[], "setKeys" text[], "bareKey" text, "pieceGame" text, "pieceYear" integer)`;
  await sql`insert into checklists (id, maker_id, from_operator, shared, revision, digest, created_at)
    select id, ${makerId}, ${makerId === null}, shared, revision, digest, ${now} from ${given}
    on conflict (id) do update set (shared, revision, digest) = (excluded.shared, excluded.revision, excluded.digest)`.execute(
    db,
  );
  await sql`insert into checklist_revisions (
      checklist_id, revision, name, category, game, code, year, printed_total, aliases, set_keys, bare_key, piece_game, piece_year)
    select id, revision, name, category, game, code, year, "printedTotal", aliases, "setKeys", "bareKey", "pieceGame", "pieceYear"
    from ${given} on conflict do nothing`.execute(db);
  await saveEntries(db, revisions);
  await sql`update checklist_trackers set revision = checklists.revision from checklists
    where checklists.id = any(${ids}::uuid[]) and (user_id, checklist_id) = (${makerId}, checklists.id)`.execute(
    db,
  );
  const revised = revisions.filter(({ revision }) => revision > 1).map(({ id }) => id);
  if (revised.length > 0) await dropUnused(db, revised);
  await sql`update checklist_revisions edition set (number_count, entry_count) = (
      select count(distinct ${entrySlot}), count(*) from checklist_entries entry where ${inEdition})
    where checklist_id = any(${ids}::uuid[])`.execute(db);
}

/** They stop being their maker's, and stay only for those who track them. */
export async function withdrawChecklists(db: Db, ids: readonly string[]): Promise<void> {
  await sql`delete from checklist_trackers using checklists
    where checklists.id = any(${ids}::uuid[]) and (user_id, checklist_id) = (maker_id, checklists.id)`.execute(
    db,
  );
  await sql`update checklists set maker_id = null, from_operator = false, shared = false where id = any(${ids}::uuid[])`.execute(
    db,
  );
  await dropUnused(db, ids);
}

export function listPiecesIn(
  db: Db,
  collectionId: string,
): Promise<(Pick<ItemFacts, 'title' | 'category' | 'details'> & { pieceSet: string })[]> {
  return db
    .selectFrom('items')
    .select(['title', 'category', 'details', 'pieceSet'])
    .where('collectionId', '=', collectionId)
    .where('pieceSet', '<>', '')
    .where(itemInStock)
    .orderBy('numberKey')
    .orderBy('titleKey')
    .execute();
}
