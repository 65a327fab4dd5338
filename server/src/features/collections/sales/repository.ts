import type { Sale } from '@vitrine/domain/collections/sales';
import { sql, type Selectable } from 'kysely';
import type { Db } from '#platform/database/connection.ts';
import type { Tables } from '#platform/database/tables.ts';
import type { Slice } from '#platform/http/paging.ts';
import type { StoredItem } from '../items/repository.ts';
import { keptShare, moneyWentBack, piecesLeft } from './order_lines_sql.ts';

export type StoredSale = Selectable<Tables['itemSales']>;

/** The date and the id. */
export type SaleKey = [string, string];

/** Leaves the items' quantities as they are. */
export async function insertSales(db: Db, sales: readonly StoredSale[]): Promise<void> {
  await sql`insert into item_sales (id, item_id, kind, quantity, sold_on, price_cents, currency, note, created_at)
    select * from json_to_recordset(${JSON.stringify(sales)}) as sale (
      id uuid, "itemId" uuid, kind text, quantity integer, "soldOn" date, "priceCents" bigint, currency text, note text, "createdAt" timestamptz
    )`.execute(db);
}

/** With the orders that took pieces: those paid, unless a refund gave the pieces back. */
export async function listSales(
  db: Db,
  { id, ownerId }: Pick<StoredItem, 'id' | 'ownerId'>,
  { after, take }: Slice<SaleKey>,
): Promise<Sale[]> {
  const { rows } = await sql<Omit<Sale, 'soldAt'> & { soldAt: Date | null }>`
    select * from (
      select id, item_id, kind, quantity, sold_on, null as sold_at, price_cents, currency, note, false as in_marketplace
      from item_sales where item_id = ${id}
      union all
      select orders.id, line.item_id,
        case when ${moneyWentBack} then 'refunded' when orders.partner_id is null then 'sold' else 'traded' end,
        line.quantity, (paid_at at time zone 'UTC')::date, paid_at,
        case when not ${moneyWentBack} and orders.item_cents > 0 then round(line.price_cents * ${keptShare})::bigint end,
        currency, '', true
      from order_lines line join orders on orders.id = line.order_id
      where line.item_id = ${id} and seller_id = ${ownerId} and ${piecesLeft}
    ) sales ${after ? sql`where (sold_on, id) < (${after[0]}::date, ${after[1]}::uuid)` : sql``}
    order by sold_on desc, id desc limit ${take}`.execute(db);
  return rows.map((row) => ({ ...row, soldAt: row.soldAt?.toISOString() }));
}

export function findOwnSale(db: Db, ownerId: string, id: string): Promise<{ itemId: string } | undefined> {
  return db
    .selectFrom('itemSales')
    .innerJoin('items', 'items.id', 'itemSales.itemId')
    .select('itemSales.itemId')
    .where('itemSales.id', '=', id)
    .where('items.ownerId', '=', ownerId)
    .executeTakeFirst();
}

export function deleteSale(db: Db, id: string): Promise<{ quantity: number } | undefined> {
  return db.deleteFrom('itemSales').where('id', '=', id).returning('quantity').executeTakeFirst();
}
