import type { ChecklistQuery } from '@vitrine/domain/checklists/routes';
import type { SoughtSet } from '@vitrine/domain/checklists/sought';
import { sql, type RawBuilder } from 'kysely';
import { userSummary, type UserSummaryRow } from '#features/accounts/public.ts';
import { allOf, exactThenTypos, textMatch } from '#features/collections/public.ts';
import type { Db } from '#platform/database/connection.ts';
import type { Slice } from '#platform/http/paging.ts';
import { checklistsFor } from './checklist_sql.ts';
import type { Heading } from './tables.ts';

export interface ChecklistRow extends Heading, SoughtSet {
  id: string;
  maker: UserSummaryRow | null;
  shared: boolean;
  revision: number;
  latest: number;
  digest: string;
  numberCount: number;
  entryCount: number;
  trackerCount: number;
  tracked: boolean;
  trusted: boolean;
  spellings: string[];
}

/** Who looks, and whose items they look at. */
export interface Onlooker {
  viewerId: string | null;
  collectorId?: string | null;
}

async function read(
  db: Db,
  { viewerId, collectorId }: Onlooker,
  which: RawBuilder<unknown>,
): Promise<ChecklistRow[]> {
  // One JSON value parses several times faster than hundreds of rows with arrays in them.
  const { rows } = await sql<{ lists: ChecklistRow[] | null }>`
    select json_agg(found) as lists from (
      select id, name, category, game, code, year, aliases, shared, revision, latest, digest, tracked, trusted, spellings,
        printed_total as "printedTotal", number_count as "numberCount", entry_count as "entryCount", tracker_count as "trackerCount",
        set_keys as "setKeys", bare_key as "bareKey", piece_game as "pieceGame", piece_year as "pieceYear",
        ${userSummary('list.makerId')} as maker
      from ${checklistsFor(viewerId, collectorId)} where ${which}
    ) found`.execute(db);
  return rows[0]?.lists ?? [];
}

export function findChecklists(db: Db, onlooker: Onlooker, ids: readonly string[]): Promise<ChecklistRow[]> {
  return read(db, onlooker, sql`id = any(${ids}::uuid[]) order by array_position(${ids}::uuid[], id)`);
}

export function listTracked(db: Db, onlooker: Required<Onlooker>): Promise<ChecklistRow[]> {
  return read(
    db,
    onlooker,
    sql`id in (select checklist_id from checklist_trackers where user_id = ${onlooker.collectorId})`,
  );
}

/** One's own, the tracked and the operator's. With `setKeys`, only those that one of the keys names. */
export function listTrusted(db: Db, viewerId: string, setKeys?: readonly string[]): Promise<ChecklistRow[]> {
  const named = setKeys ? sql`set_keys && ${setKeys}::text[]` : sql`true`;
  return read(db, { viewerId }, sql`trusted and ${named} order by tracked desc, from_operator, id`);
}

/** The likeliest to be meant first. */
export function listNamedBy(db: Db, viewerId: string, setKeys: readonly string[]): Promise<ChecklistRow[]> {
  return read(
    db,
    { viewerId },
    sql`stated_keys && ${setKeys}::text[] and entry_count > 0
    order by trusted desc, from_operator, tracker_count desc, id`,
  );
}

export function searchChecklists(
  db: Db,
  viewerId: string,
  { q, category, shared }: ChecklistQuery,
  { after, take }: Slice<[trackers: number, id: string]>,
): Promise<ChecklistRow[]> {
  return exactThenTypos(q, (typos) => {
    const tests = [
      q && textMatch('list.searchText', q, { typos }),
      category && sql<boolean>`category = ${category}`,
      shared !== undefined && sql<boolean>`shared = ${shared}`,
      after && sql<boolean>`(tracker_count, id) < (${after[0]}, ${after[1]})`,
    ].flatMap((test) => test || []);
    return read(db, { viewerId }, sql`${allOf(tests)} order by tracker_count desc, id desc limit ${take}`);
  });
}
