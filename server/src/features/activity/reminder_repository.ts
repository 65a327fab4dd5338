import { sql } from 'kysely';
import { personVisible } from '#features/people/public.ts';
import type { Db } from '#platform/database/connection.ts';

export interface Deadline {
  id: string;
  title: string;
  dueAt: Date;
}

/** Auctions that the user watches or has bid on. */
export async function listEndings(
  db: Db,
  userId: string,
  limit: number,
): Promise<(Deadline & { leads: boolean })[]> {
  const { rows } = await sql<Deadline & { leads: boolean }>`
    select id, (select title from items where items.id = item_id),
      ends_at as due_at, leader_id is not distinct from ${userId} as leads from listings
    where id in (
        select listing_id from listing_marks where user_id = ${userId} and kind = 'watching'
        union select listing_id from bids where bidder_id = ${userId})
      and status = 'active' and ends_at is not null and ${personVisible(userId, 'sellerId')}
    order by ends_at limit ${limit}`.execute(db);
  return rows;
}

export function listUnpaid(db: Db, userId: string, limit: number): Promise<Omit<Deadline, 'title'>[]> {
  return db
    .selectFrom('orders')
    .select(['id', 'payDeadline as dueAt'])
    .where('buyerId', '=', userId)
    .where('status', '=', 'awaiting_payment')
    .orderBy('payDeadline')
    .limit(limit)
    .execute();
}
