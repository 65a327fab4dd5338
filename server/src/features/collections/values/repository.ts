import {
  MOVERS_SHOWN,
  type ItemValue,
  type Mover,
  type SalesResult,
} from '@vitrine/domain/collections/values';
import type { WorthChange } from '@vitrine/domain/collections/worth';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '#platform/database/connection.ts';
import type { Slice } from '#platform/http/paging.ts';
import { inPlace, type Place } from '../finding/filters_sql.ts';
import { dayOf, departures } from './departures_sql.ts';

export interface Period {
  place: Place;
  utcOffset: number;
  /** The day before it begins. Without it, all time. */
  since?: string;
}

export type ValueKey = [on: string, position: number];

const valuedOn = (utcOffset: number): RawBuilder<string> =>
  sql`coalesce(as_of, ${dayOf('notedAt', utcOffset)})`;

const lastFirst = (utcOffset: number): RawBuilder<unknown> =>
  sql`partition by item_id order by ${valuedOn(utcOffset)} desc, position desc`;

/** An export that found a value unchanged is left out. */
export async function listItemValues(
  db: Db,
  itemId: string,
  utcOffset: number,
  { after, take }: Slice<ValueKey>,
): Promise<(ItemValue & { position: number })[]> {
  const { rows } = await sql<ItemValue & { position: number }>`
    select * from (
      select "on", position, value_cents, currency from (
        select *, row(value_cents, currency)::text = lag(row(value_cents, currency)::text) over (order by "on", position) as repeats
        from (select ${valuedOn(utcOffset)} as "on", * from item_values where item_id = ${itemId}) dated
      ) noted where repeats is not true
      union all
      select ${dayOf('createdAt', utcOffset)}, 0, (private ->> 'valueCents')::bigint, private ->> 'currency' from items
      where id = ${itemId} and private ? 'valueCents' and not exists (select from item_values where item_id = ${itemId})
    ) entries ${after ? sql`where ("on", position) > (${after[0]}::date, ${after[1]}::bigint)` : sql``}
    order by "on", position limit ${take}`.execute(db);
  return rows;
}

/**
 * An item's pieces count from the day that it was acquired, or else added, until each left. Later pieces are
 * counted as the opposite of those that left. An item's first known value stands for the time before, so that
 * learning a value is no gain.
 */
export async function listWorthChanges(db: Db, { place, utcOffset }: Period): Promise<WorthChange[]> {
  const { rows } = await sql<WorthChange>`
    with held as materialized (
      select id, quantity, private ->> 'currency' as currency,
        (private ->> 'pricePaidCents')::bigint as paid, (private ->> 'valueCents')::bigint as value,
        case when private ->> 'acquiredOn' >= '0001' then (private ->> 'acquiredOn')::date else ${dayOf('createdAt', utcOffset)} end as came_on
      from items where ${inPlace(place)}
    ), sold as materialized (
      select item_id, left_on, pieces, sum(pieces) over (partition by item_id) - sum(pieces) over (partition by item_id order by left_on) as sold_later
      from ${departures(place.ownerId, utcOffset)} departure
    ), gone as materialized (
      select item_id, left_on, pieces from sold
      union all
      -- Pieces that a sale needed were there by its day.
      select later.item_id, least(later."on", min(left_on)), -later.pieces from (
        select item_id, position, pieces, ${valuedOn(utcOffset)} as "on", quantity - sum(pieces) over (${lastFirst(utcOffset)}) as without_them
        from later_pieces join held on id = item_id
      ) later left join sold on sold.item_id = later.item_id and without_them + sold_later < 0
      group by later.item_id, position, later."on", later.pieces
    ), steps as materialized (
      select *, lag(value_cents) over course as old_cents, lag(currency) over course as old_currency,
        row_number() over course = 1 as is_first
      from (
        select distinct on (item_id, "on") item_id, ${valuedOn(utcOffset)} as "on", value_cents, item_values.currency
        from item_values join held on id = item_id order by item_id, "on", position desc
      ) daily window course as (partition by item_id order by "on")
    ), lots as materialized (
      select held.*, quantity + coalesce(left_pieces, 0) as first_pieces, least(came_on, steps."on", first_left_on) as from_day,
        case when is_first then value_cents else value end as first_cents, coalesce(steps.currency, held.currency) as first_currency
      from held left join steps on steps.item_id = id and is_first
      left join (select item_id, sum(pieces)::bigint as left_pieces, min(left_on) filter (where pieces > 0) as first_left_on from gone group by 1) net on net.item_id = id
    )
    select "on", currency, sum(pieces) as pieces, sum(paid) as paid_cents, sum(value) as value_cents, sum(gain) as gain_cents from (
      select from_day as "on", currency, first_pieces as pieces, paid * first_pieces as paid, null::bigint as value, null::bigint as gain from lots
      union all
      select from_day, first_currency, 0, null, first_cents * first_pieces, 0 from lots where first_cents is not null
      union all
      select steps."on", move.currency, 0, null, move.cents * pieces_then, case when steps.currency = old_currency then move.cents * pieces_then end
      from (
        select steps.*, max(first_pieces) - coalesce(sum(gone.pieces), 0)::bigint as pieces_then
        from steps join lots on id = steps.item_id left join gone on gone.item_id = id and left_on < steps."on"
        where not is_first and (value_cents, steps.currency) is distinct from (old_cents, old_currency) group by 1, 2, 3, 4, 5, 6, 7
      ) steps, lateral (values (steps.currency, value_cents), (old_currency, -old_cents)) move (currency, cents)
      union all
      select left_on, currency, -pieces, -paid * pieces, null, null from gone join lots on id = item_id
      union all
      select left_on, coalesce(last.currency, first_currency), 0, null,
        -pieces * case when last.position is null then first_cents else last.value_cents end, null
      from gone join lots on id = item_id left join lateral (
        select * from item_values where item_id = id and ${valuedOn(utcOffset)} <= left_on
        order by ${valuedOn(utcOffset)} desc, position desc limit 1
      ) last on true
    ) changes group by 1, 2 order by 1`.execute(db);
  return rows;
}

/** The largest rises and falls in each currency. Later pieces count from the value that they came at, and are sold last. */
export async function listMovers(
  db: Db,
  { place, utcOffset, since = '-infinity' }: Period,
): Promise<Mover[]> {
  const { rows } = await sql<Mover>`
    with valued as materialized (
      select distinct on (id) id, title, quantity, currency, "on" as from_day, value_cents as from_cents, to_cents
      from items join item_values on item_id = id and currency = private ->> 'currency',
        lateral (select ${valuedOn(utcOffset)} as "on", (private ->> 'valueCents')::bigint as to_cents) entry
      where ${inPlace(place)}
      order by id, case when "on" <= ${since}::date then "on" end desc nulls last, "on", position desc
    ), missed as (
      select id, sum(greatest(held, 0) * (came_at.value_cents - from_cents)) as cents from (
        select valued.*, ${valuedOn(utcOffset)} as came_on, least(pieces, quantity + pieces - sum(pieces) over (${lastFirst(utcOffset)})) as held
        from valued join later_pieces on item_id = id
      ) later, lateral (
        select value_cents from item_values where item_id = id and currency = later.currency
          and ${valuedOn(utcOffset)} between from_day and came_on order by ${valuedOn(utcOffset)} desc, position desc limit 1
      ) came_at group by id
    )
    select * from (
      select *, row_number() over (partition by currency, sign(change_cents) order by abs(change_cents) desc, id) as rank from (
        select id, title, currency, from_cents, to_cents, (to_cents - from_cents) * quantity - coalesce(missed.cents, 0) as change_cents
        from valued left join missed using (id)
      ) moved where change_cents <> 0
    ) ranked where rank <= ${MOVERS_SHOWN} order by currency, change_cents desc`.execute(db);
  return rows;
}

export async function sumSalesResults(
  db: Db,
  { place, utcOffset, since = '-infinity' }: Period,
): Promise<SalesResult[]> {
  const { rows } = await sql<SalesResult>`
    select currency, sum(pieces) as pieces, round(sum(received_cents)) as received_cents,
      coalesce(sum(pieces) filter (where cost is not null), 0) as costed_pieces, coalesce(round(sum(received_cents - cost)), 0) as profit_cents
    from ${departures(place.ownerId, utcOffset)} departure join items on id = item_id,
      lateral (select case when private ->> 'currency' = currency then (private ->> 'pricePaidCents')::bigint * pieces end as cost) paid
    where ${inPlace(place)} and received_cents is not null and left_on > ${since}::date
    group by currency order by currency`.execute(db);
  return rows;
}
