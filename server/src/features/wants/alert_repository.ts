import { WANT_LIMITS } from '@vitrine/domain/market/wants';
import { sql } from 'kysely';
import { joinListing, onSaleTo, salePrice } from '#features/checklists/public.ts';
import { newsVisible } from '#features/notifications/public.ts';
import { personVisible } from '#features/people/public.ts';
import type { Db } from '#platform/database/connection.ts';
import { affordable, goodEnough } from './wanted_sql.ts';

/** Takes all that one seller has waiting. Two servers never work on one seller, so neither repeats the other's alert. */
export async function claimArrivals(db: Db): Promise<{ sellerId: string; itemIds: string[] } | undefined> {
  const next = await db
    .selectFrom('saleArrivals')
    .select('sellerId')
    .limit(1)
    .forUpdate()
    .skipLocked()
    .executeTakeFirst();
  if (!next) return undefined;
  await sql`select pg_advisory_xact_lock(hashtextextended(${`arrivals:${next.sellerId}`}, 0))`.execute(db);
  const { rows } = await sql<{ itemIds: string[] }>`delete from sale_arrivals
    where id = any(array(select id from sale_arrivals where seller_id = ${next.sellerId} for update skip locked))
    returning to_json(item_ids) as item_ids`.execute(db);
  return { ...next, itemIds: rows.flatMap(({ itemIds }) => itemIds) };
}

export interface News {
  userId: string;
  count: number;
  title: string;
  /** The first of them. */
  itemIds: string[];
  /** Whether they have heard of this seller's pieces since `lately`, in an alert that still shows. */
  toldLately: boolean;
}

/** Records which wants these items meet for the first time, and answers what is new for each wanter. */
export async function recordNews(
  db: Db,
  sellerId: string,
  itemIds: string[],
  now: Date,
  lately: Date,
): Promise<News[]> {
  const { rows } = await sql<News>`
    with met as materialized (
      select distinct on (want.id) want.id, want.user_id, items.id as item_id, items.title
      from items ${joinListing}, wants_met_by(items, null) want
      where items.id = any(${itemIds}::uuid[]) and want.user_id <> items.owner_id and ${onSaleTo(null)}
        and ${goodEnough} and ${affordable(salePrice)} and ${personVisible(sellerId, 'want.userId')}
        and not exists (select from want_alerts where want_id = want.id and seller_id = ${sellerId} offset 0)
    ), recorded as (
      insert into want_alerts (want_id, seller_id, told_at) select id, ${sellerId}, ${now} from met
    )
    select user_id, count(distinct item_id), min(title) as title,
      to_json((array_agg(distinct item_id))[:${sql.lit(WANT_LIMITS.picks)}]) as item_ids, user_id = any(array(
      select distinct wants.user_id from want_alerts join wants on wants.id = want_id where seller_id = ${sellerId} and told_at > ${lately}
    )) and (
      select ${newsVisible(sql.ref('met.userId'))} from notifications
      where notifications.user_id = met.user_id and kind = 'wanted' and ref_id = ${sellerId} order by id desc limit 1
    ) is true as told_lately
    from met group by user_id`.execute(db);
  return rows;
}
