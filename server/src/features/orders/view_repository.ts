import type { OrderLine } from '@vitrine/domain/market/orders';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { userSummary, type UserSummaryRow } from '#features/accounts/public.ts';
import { personVisible } from '#features/people/public.ts';
import type { Db } from '#platform/database/connection.ts';
import { mediaLinks, type MediaLink } from '#platform/database/media_links_sql.ts';
import type { Tables } from '#platform/database/tables.ts';
import type { Slice } from '#platform/http/paging.ts';
import type { StoredLine } from './line_repository.ts';
import type { StoredOrder } from './repository.ts';

const LINES_IN_A_LIST = 10;

type LineRow = Omit<StoredLine, 'orderId' | 'photoIds' | 'shippingCents'> &
  Pick<OrderLine, 'place'> & { photos: MediaLink[] };

export interface OrderRow extends StoredOrder {
  lines: LineRow[];
  buyer: UserSummaryRow | null;
  seller: UserSummaryRow | null;
  canChat: boolean;
  noteCount: number;
}

const shelved = sql`items join collections on collections.id = items.collection_id`;
const inTrash = sql`(items.trashed_at is not null or collections.trashed_at is not null)`;

/** What is private to one side is read only for them. */
function lineRows(viewerId: string, most: number | null): RawBuilder<LineRow[]> {
  return sql`to_json(array(
    select json_build_object(
      'position', line.position, 'itemId', line.item_id, 'listingId', line.listing_id, 'facts', line.facts, 'photos', ${mediaLinks('line.photoIds')},
      'quantity', line.quantity, 'priceCents', line.price_cents, 'refundCents', line.refund_cents,
      'addedItemId', case when orders.buyer_id = ${viewerId} and line.added_item_id is not null then (
        select items.id from ${shelved} where items.id = line.added_item_id and not ${inTrash}) end,
      'place', case when orders.seller_id = ${viewerId} then (
        select json_build_object(
          'collectionName', collections.name, 'location', items.private ->> 'location', 'trashed', ${inTrash},
          'pocketsPerPage', collections.pockets_per_page,
          'pocket', (select coalesce(pocket, case when former_collection_id = collections.id then former_pocket end)
            from pockets where item_id = items.id))
        from ${shelved} where items.id = line.item_id) end)
    from order_lines line where line.order_id = orders.id order by line.position limit ${most}))`;
}

type OrdersQuery = SelectQueryBuilder<Tables, 'orders', OrderRow>;

function orderRows(db: Db, viewerId: string, mostLines: number | null = null): OrdersQuery {
  return db
    .selectFrom('orders')
    .selectAll()
    .select([
      lineRows(viewerId, mostLines).as('lines'),
      userSummary('orders.buyerId').as('buyer'),
      userSummary('orders.sellerId').as('seller'),
      sql<boolean>`${personVisible(null, 'orders.buyerId')} and ${personVisible(sql.ref('orders.buyerId'), 'orders.sellerId')}`.as(
        'canChat',
      ),
      sql<number>`(select count(*) from order_notes where order_id = orders.id)`.as('noteCount'),
    ]);
}

function newestFirst(query: OrdersQuery, { after, take }: Slice<string>): Promise<OrderRow[]> {
  return (after ? query.where('id', '<', after) : query).orderBy('id', 'desc').limit(take).execute();
}

export function findOrderRow(db: Db, viewerId: string, id: string): Promise<OrderRow | undefined> {
  return orderRows(db, viewerId).where('id', '=', id).executeTakeFirst();
}

/** A Buy Now checkout that was never paid is no purchase, and no sale. */
export function listOrdersOf(
  db: Db,
  side: 'buyerId' | 'sellerId',
  userId: string,
  slice: Slice<string>,
): Promise<OrderRow[]> {
  const unpaid = side === 'buyerId' ? (['cancelled'] as const) : (['cancelled', 'awaiting_payment'] as const);
  const query = orderRows(db, userId, LINES_IN_A_LIST)
    .where(side, '=', userId)
    .where((eb) =>
      eb.or([
        eb('listingType', 'is distinct from', 'buy_now'),
        eb('status', 'not in', unpaid),
        ...(side === 'buyerId' ? [eb('chargeId', 'is not', null)] : []),
      ]),
    );
  return newestFirst(query, slice);
}

export function listDisputed(db: Db, moderatorId: string, slice: Slice<string>): Promise<OrderRow[]> {
  return newestFirst(
    orderRows(db, moderatorId)
      .where('status', '=', 'disputed')
      .where('buyerId', '<>', moderatorId)
      .where('sellerId', '<>', moderatorId),
    slice,
  );
}
