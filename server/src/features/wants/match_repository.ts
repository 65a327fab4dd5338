import { WANT_LIMITS, type Matched } from '@vitrine/domain/market/wants';
import { sql, type RawBuilder } from 'kysely';
import { userSummary, type UserSummaryRow } from '#features/accounts/public.ts';
import {
  joinListing,
  linesOf,
  offersOf,
  offersOfLine,
  onSaleTo,
  salePrice,
  type Sheet,
} from '#features/checklists/public.ts';
import { visibleItems, type ItemRow } from '#features/collections/public.ts';
import { personVisible } from '#features/people/public.ts';
import type { Db } from '#platform/database/connection.ts';
import type { Slice } from '#platform/http/paging.ts';
import { affordable, goodEnough, showsWants } from './wanted_sql.ts';

/** A query for wants paired with items that meet them: `sought_id, person_id, item_id, cents, buy_now_id`. */
export type Pairs = RawBuilder<unknown>;

export function soldByOthers(viewerId: string): Pairs {
  return sql`select want.id as sought_id, seller_id as person_id, item_id, cents, buy_now_id
    from wants want, lateral (${offersOf(viewerId, 'want', 'want', sql`want_fits(want, items) and ${goodEnough}`)}) offer
    where want.user_id = ${viewerId} and want.closed_at is null and ${affordable(sql`cents`)}`;
}

export function missingFrom(sheet: Sheet): Pairs {
  return sql`select line.position as sought_id, seller_id as person_id, offer.item_id, cents, buy_now_id
    from ${linesOf({ ...sheet, show: 'missing' })}, lateral (${offersOfLine(sheet)}) offer`;
}

/** Public wants only, and whatever their top price. */
export function wantedByOthers(viewerId: string): Pairs {
  return sql`select want.id as sought_id, want.user_id as person_id, items.id as item_id, ${salePrice} as cents,
      case when listing.type = 'buy_now' then listing.id end as buy_now_id
    from items ${joinListing}, wants_met_by(items, null) want
    where items.collection_id = any(array(select id from collections where owner_id = ${viewerId} and mode = 'for_sale'))
      and ${onSaleTo(viewerId)} and want.user_id <> ${viewerId}
      and ${goodEnough} and ${showsWants} and ${personVisible(viewerId, 'want.userId')}`;
}

/** For each person and want the cheapest item, and each item once. */
function cheapest(pairs: Pairs, people?: readonly string[]): RawBuilder<unknown> {
  return sql`(select distinct on (person_id, item_id) * from (
    select distinct on (person_id, sought_id) * from (${pairs} offset 0) pairs
    where ${people ? sql`person_id = any(${people}::uuid[])` : sql`true`}
    order by person_id, sought_id, cents, buy_now_id, item_id
  ) best order by person_id, item_id, sought_id) as chosen`;
}

export interface MatchRow extends Omit<Matched, 'items' | 'inReturn'> {
  person: UserSummaryRow;
}

export type MatchKey = [count: number, totalCents: number, personId: string];

/** The most first and, of equals, the cheapest. */
export async function listMatches(
  db: Db,
  pairs: Pairs,
  personId: string | undefined,
  { after, take }: Slice<MatchKey>,
): Promise<MatchRow[]> {
  const { rows } = await sql<MatchRow>`
    select person_id as id, ${userSummary('personId')} as person, count, total_cents, unpriced, to_json(picks) as picks from (
      select person_id, count(*), coalesce(sum(cents), 0) as total_cents, count(*) - count(cents) as unpriced,
        (array_agg(json_build_object('itemId', item_id, 'listingId', buy_now_id, 'priceCents', cents)
          order by sought_id))[:${sql.lit(WANT_LIMITS.picks)}] as picks
      from ${cheapest(pairs, personId ? [personId] : undefined)} group by person_id
    ) grouped
    where ${after ? sql`(-count, total_cents, person_id) > (${-after[0]}, ${after[1]}, ${after[2]})` : sql`true`}
    order by count desc, total_cents, person_id limit ${take}`.execute(db);
  return rows;
}

export async function countMatches(
  db: Db,
  pairs: Pairs,
  people: readonly string[],
): Promise<Map<string, number>> {
  const { rows } = await sql<{ personId: string; count: number }>`
    select person_id, count(*) from ${cheapest(pairs, people)} group by person_id`.execute(db);
  return new Map(rows.map(({ personId, count }) => [personId, count]));
}

export function findMatchedItems(db: Db, viewerId: string, ids: readonly string[]): Promise<ItemRow[]> {
  return visibleItems(db, { viewerId })
    .where(sql<boolean>`items.id = any(${ids}::uuid[])`)
    .execute();
}
