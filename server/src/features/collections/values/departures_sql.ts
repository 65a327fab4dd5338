import { sql, type RawBuilder } from 'kysely';
import { keptShare, moneyWentBack, piecesLeft } from '../sales/order_lines_sql.ts';

export function dayOf(column: string, utcOffset: number): RawBuilder<string> {
  return sql`(${sql.ref(column)} at time zone 'UTC' + make_interval(mins => ${sql.lit(utcOffset)}))::date`;
}

/**
 * Each time that pieces left one of the owner's items. `received_cents` is after fees and refunds. It is null for
 * a trade, where the pieces received have no price.
 */
export function departures(ownerId: string, utcOffset: number): RawBuilder<unknown> {
  return sql`(
    select item_id, sold_on as left_on, sale.quantity as pieces, currency, case when kind = 'sold' then price_cents end as received_cents
    from item_sales sale join items on items.id = item_id where owner_id = ${ownerId}
    union all
    select line.item_id, ${dayOf('paidAt', utcOffset)}, line.quantity, currency, case
      when orders.partner_id is not null or orders.item_cents = 0 then null
      when ${moneyWentBack} then 0
      else line.price_cents * ${keptShare} * (orders.item_cents - orders.fee_cents) / orders.item_cents end
    from order_lines line join orders on orders.id = line.order_id where seller_id = ${ownerId} and ${piecesLeft}
  )`;
}
