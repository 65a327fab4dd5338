import { sql, type Insertable, type Selectable, type SelectQueryBuilder, type Updateable } from 'kysely';
import { userSummary, type UserSummaryRow } from '#features/accounts/public.ts';
import { personVisible } from '#features/people/public.ts';
import type { Db } from '#platform/database/connection.ts';
import type { Tables } from '#platform/database/tables.ts';
import type { Slice } from '#platform/http/paging.ts';
import { isSwap, reviewStands } from './review_sql.ts';

export type ReviewRow = Selectable<Tables['reviews']> & { author: UserSummaryRow | null };

export type Deal = Pick<
  Selectable<Tables['orders']>,
  'title' | 'buyerId' | 'sellerId' | 'status' | 'sellerAtFault' | 'closedAt'
> & {
  dealId: string;
  swap: boolean;
  /** In a trade, the parcel that its buyer was to send was refunded through their doing. */
  buyerAtFault: boolean;
  bothHaveAccounts: boolean;
};

function standingReviews(db: Db, viewerId: string | null): SelectQueryBuilder<Tables, 'reviews', ReviewRow> {
  const author = sql<UserSummaryRow | null>`case when ${personVisible(viewerId, 'reviews.authorId')} then ${userSummary('reviews.authorId')} end`;
  return db.selectFrom('reviews').selectAll().select(author.as('author')).where(reviewStands);
}

/** Its author sees it on their order, even once its subject has blocked them. */
export function findReview(db: Db, viewerId: string, id: string): Promise<ReviewRow | undefined> {
  return standingReviews(db, viewerId)
    .where('id', '=', id)
    .where((eb) => eb('authorId', '=', viewerId).or(personVisible(viewerId, 'reviews.subjectId')))
    .executeTakeFirst();
}

export function listReviews(
  db: Db,
  viewerId: string | null,
  of: { subjectId: string; swap?: boolean } | { dealId: string },
  { after, take }: Slice<string>,
): Promise<ReviewRow[]> {
  const query = standingReviews(db, viewerId)
    .where((eb) => eb.and(of))
    .orderBy('id', 'desc')
    .limit(take);
  return (after ? query.where('id', '<', after) : query).execute();
}

export function findDeal(
  db: Db,
  userId: string,
  orderId: string,
): Promise<(Deal & { reviewed: boolean }) | undefined> {
  const dealId = sql<string>`coalesce(orders.offer_id, orders.id)`;
  return db
    .selectFrom('orders')
    .select([
      'title',
      'buyerId',
      'sellerId',
      'status',
      'sellerAtFault',
      'closedAt',
      dealId.as('dealId'),
      isSwap.as('swap'),
      sql<boolean>`exists (select from orders partner where partner.id = orders.partner_id and partner.seller_at_fault)`.as(
        'buyerAtFault',
      ),
      sql<boolean>`(select count(*) = 2 from users where users.id in (buyer_id, seller_id))`.as(
        'bothHaveAccounts',
      ),
    ])
    .select(
      sql<boolean>`exists (select from reviews where deal_id = ${dealId} and author_id = ${userId})`.as(
        'reviewed',
      ),
    )
    .where('id', '=', orderId)
    .where((eb) => eb.or({ buyerId: userId, sellerId: userId }))
    .executeTakeFirst();
}

/** False when its author has reviewed that deal already. */
export async function insertReview(db: Db, review: Insertable<Tables['reviews']>): Promise<boolean> {
  const inserted = await db
    .insertInto('reviews')
    .values(review)
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .execute();
  return inserted.length > 0;
}

/** False when it has had one. */
export async function addReply(db: Db, id: string, reply: string): Promise<boolean> {
  const updated = await db
    .updateTable('reviews')
    .set({ reply })
    .where('id', '=', id)
    .where('reply', 'is', null)
    .returning('id')
    .execute();
  return updated.length > 0;
}

export async function updateReview(
  db: Db,
  id: string,
  changes: Updateable<Tables['reviews']>,
): Promise<void> {
  await db.updateTable('reviews').set(changes).where('id', '=', id).execute();
}

/** Does nothing unless the order is recorded as its seller's default. */
export async function removeDefaultersReview(db: Db, orderId: string): Promise<void> {
  await sql`update reviews set removed = true, text = '', reply = '' from orders
    where orders.id = ${orderId} and defaulted and deal_id = offer_id and author_id = seller_id`.execute(db);
}
