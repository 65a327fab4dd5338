import { sql, type Expression, type Insertable, type Selectable, type Updateable } from 'kysely';
import type { Db } from '#platform/database/connection.ts';
import type { Tables } from '#platform/database/tables.ts';

export type StoredOrder = Selectable<Tables['orders']>;
export type OrderChanges = Updateable<Tables['orders']>;

export function findOrder(
  db: Db,
  by: { id: string } | { paymentIntentId: string } | { offerId: string; buyerId?: string },
): Promise<StoredOrder | undefined> {
  return db
    .selectFrom('orders')
    .selectAll()
    .where((eb) => eb.and(by))
    .executeTakeFirst();
}

export async function findPartner(db: Db, { partnerId }: StoredOrder): Promise<StoredOrder | undefined> {
  return partnerId ? findOrder(db, { id: partnerId }) : undefined;
}

export interface Claim extends StoredOrder {
  /** How many of the listings asked about it has, and how many lines in all. */
  claimed: number;
  lines: number;
}

/** The orders that have any of these listings. */
export async function claimsOn(db: Db, listingIds: string[]): Promise<Claim[]> {
  const { rows } = await sql<Claim>`
    select orders.*, claimed, (select count(*) from order_lines where order_id = orders.id) as lines
    from (select order_id as id, count(*) as claimed from listings where id = any(${listingIds}) group by 1) claims
    join orders using (id)`.execute(db);
  return rows;
}

/** Checkouts and wins of these listings, and the deals that took one over. */
export async function unpaidOrdersFor(db: Db, listingIds: string[]): Promise<{ id: string }[]> {
  const { rows } = await sql<{ id: string }>`
    select distinct orders.id from listings
    join order_lines line on line.item_id = listings.item_id and line.listing_id = listings.id
    join orders on orders.id = line.order_id
    where listings.id = any(${listingIds}) and orders.status = 'awaiting_payment' order by 1`.execute(db);
  return rows;
}

export async function lockListings(db: Db, ids: string[] | Expression<unknown>): Promise<void> {
  await sql`select from listings where id = any(${ids}) order by id for update`.execute(db);
}

/** With the other parcel of its trade. It locks their listings first, as checkout and closing do. */
export async function lockOrder(db: Db, id: string): Promise<StoredOrder | undefined> {
  const pair = sql`array[${id}::uuid, (select partner_id from orders where id = ${id})]`;
  await lockListings(db, sql`array(select listing_id from order_lines where order_id = any(${pair}))`);
  const orders = await db
    .selectFrom('orders')
    .selectAll()
    .where(sql<boolean>`id = any(${pair})`)
    .orderBy('id')
    .forUpdate()
    .execute();
  return orders.find((order) => order.id === id);
}

/** A buyer's open checkouts, and those cancelled that began after `since`. Oldest first. */
export function unpaidCheckouts(
  db: Db,
  buyerId: string,
  since: Date,
): Promise<Pick<StoredOrder, 'status' | 'sellerId' | 'createdAt'>[]> {
  return db
    .selectFrom('orders')
    .select(['status', 'sellerId', 'createdAt'])
    .where((eb) => eb.and({ buyerId, listingType: 'buy_now' }))
    .where(sql<boolean>`(status = 'awaiting_payment' or (status = 'cancelled' and created_at > ${since}))`)
    .orderBy('id')
    .execute();
}

export function ordersInStatus(
  db: Db,
  userId: string,
  status: StoredOrder['status'],
): Promise<StoredOrder[]> {
  return db
    .selectFrom('orders')
    .selectAll()
    .where((eb) => eb.or({ buyerId: userId, sellerId: userId }))
    .where('status', '=', status)
    .orderBy('id')
    .execute();
}

export async function hasUnshipped(db: Db, sellerId: string): Promise<boolean> {
  const order = await db
    .selectFrom('orders')
    .select('id')
    .where('sellerId', '=', sellerId)
    .where(sql<boolean>`status in ('paid', 'disputed') and tracking is null`)
    .limit(1)
    .executeTakeFirst();
  return order !== undefined;
}

/** It takes its title from an item. */
export function insertOrder(
  db: Db,
  order: Omit<Insertable<Tables['orders']>, 'title'>,
  { itemId, suffix }: { itemId?: string; suffix: string },
): Promise<StoredOrder> {
  const title = sql<string>`(select title || ${suffix} from items where id = ${itemId})`;
  return db
    .insertInto('orders')
    .values({ ...order, title })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function updateOrder(db: Db, id: string, changes: OrderChanges): Promise<StoredOrder> {
  return db.updateTable('orders').set(changes).where('id', '=', id).returningAll().executeTakeFirstOrThrow();
}

/** Puts the next check off until `leaseEnd`, when it is tried again if this one never finishes. */
export async function claimDueOrders(db: Db, unpaid: boolean, now: Date, leaseEnd: Date): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    with due as materialized (
      select id from orders where check_at <= ${now} and (status = 'awaiting_payment') = ${unpaid}
      order by check_at limit 4 for update skip locked
    )
    update orders set check_at = ${leaseEnd} from due where orders.id = due.id returning orders.id`.execute(
    db,
  );
  return rows.map((row) => row.id);
}

export async function retryFailedPayouts(db: Db, sellerId: string, checkAt: Date): Promise<void> {
  await db
    .updateTable('orders')
    .set({ checkAt })
    .where('sellerId', '=', sellerId)
    .where('payoutStatus', '=', 'failed')
    .execute();
}

/** An address is a record only where money moved. */
export async function forgetUnusedAddresses(db: Db, buyerId: string): Promise<void> {
  await db
    .updateTable('orders')
    .set({ shipTo: null })
    .where('buyerId', '=', buyerId)
    .where('chargeId', 'is', null)
    .execute();
}
