import { sql, type Insertable, type Selectable, type SelectQueryBuilder, type Updateable } from 'kysely';
import { userSummary, type UserSummaryRow } from '#features/accounts/public.ts';
import type { Db } from '#platform/database/connection.ts';
import type { Tables } from '#platform/database/tables.ts';
import { mediaLinks, type MediaLink } from '#platform/database/media_links_sql.ts';
import type { Slice } from '#platform/http/paging.ts';

export type StoredOrder = Selectable<Tables['orders']>;
export type OrderChanges = Updateable<Tables['orders']>;

export interface OrderRow extends StoredOrder {
  photos: MediaLink[];
  buyer: UserSummaryRow | null;
  seller: UserSummaryRow | null;
}

type OrdersQuery = SelectQueryBuilder<Tables, 'orders', OrderRow>;

function orderRows(db: Db): OrdersQuery {
  return db
    .selectFrom('orders')
    .selectAll()
    .select([
      mediaLinks('orders.photoIds').as('photos'),
      userSummary('orders.buyerId').as('buyer'),
      userSummary('orders.sellerId').as('seller'),
    ]);
}

function newestFirst(query: OrdersQuery, { after, take }: Slice<string>): Promise<OrderRow[]> {
  return (after ? query.where('id', '<', after) : query).orderBy('id', 'desc').limit(take).execute();
}

export function findOrderRow(db: Db, id: string): Promise<OrderRow | undefined> {
  return orderRows(db).where('id', '=', id).executeTakeFirst();
}

/** A Buy Now checkout that was never paid is no purchase, and no sale. */
export function listOrdersOf(
  db: Db,
  side: 'buyerId' | 'sellerId',
  userId: string,
  slice: Slice<string>,
): Promise<OrderRow[]> {
  const unpaid = side === 'buyerId' ? (['cancelled'] as const) : (['cancelled', 'awaiting_payment'] as const);
  const query = orderRows(db)
    .where(side, '=', userId)
    .where((eb) =>
      eb.or([
        eb('listingType', '=', 'auction'),
        eb('status', 'not in', unpaid),
        ...(side === 'buyerId' ? [eb('chargeId', 'is not', null)] : []),
      ]),
    );
  return newestFirst(query, slice);
}

export function listDisputed(db: Db, moderatorId: string, slice: Slice<string>): Promise<OrderRow[]> {
  return newestFirst(
    orderRows(db)
      .where('status', '=', 'disputed')
      .where('buyerId', '<>', moderatorId)
      .where('sellerId', '<>', moderatorId),
    slice,
  );
}

export function findOrder(
  db: Db,
  by: { id: string } | { paymentIntentId: string },
): Promise<StoredOrder | undefined> {
  return db
    .selectFrom('orders')
    .selectAll()
    .where((eb) => eb.and(by))
    .executeTakeFirst();
}

export function findLiveOrder(db: Db, listingId: string): Promise<StoredOrder | undefined> {
  return db
    .selectFrom('orders')
    .selectAll()
    .where('listingId', '=', listingId)
    .where('status', '<>', 'cancelled')
    .executeTakeFirst();
}

/** Locks its listing first, as checkout and closing do. */
export async function lockOrder(db: Db, id: string): Promise<StoredOrder | undefined> {
  await db
    .selectFrom('listings')
    .select('id')
    .where('id', 'in', db.selectFrom('orders').select('listingId').where('id', '=', id))
    .forUpdate()
    .execute();
  return db.selectFrom('orders').selectAll().where('id', '=', id).forUpdate().executeTakeFirst();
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
    .orderBy('listingId')
    .execute();
}

export async function hasUnshipped(db: Db, sellerId: string): Promise<boolean> {
  const order = await db
    .selectFrom('orders')
    .select('id')
    .where('sellerId', '=', sellerId)
    .where('status', '=', 'paid')
    .limit(1)
    .executeTakeFirst();
  return order !== undefined;
}

export function insertOrder(db: Db, order: Insertable<Tables['orders']>): Promise<StoredOrder> {
  return db.insertInto('orders').values(order).returningAll().executeTakeFirstOrThrow();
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
