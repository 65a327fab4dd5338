import type { Reputation } from '@vitrine/domain/market/reviews';
import { sql } from 'kysely';
import { personVisible } from '#features/people/public.ts';
import type { Db } from '#platform/database/connection.ts';
import { isSwap, reviewStands } from './review_sql.ts';

type ReputationRow = Omit<Reputation, 'joinedAt'> & { joinedAt: Date };

export async function findReputation(
  db: Db,
  viewerId: string | null,
  userId: string,
): Promise<ReputationRow | undefined> {
  const { rows } = await sql<ReputationRow>`
    select users.created_at as joined_at, ships_from, coalesce(ships_to, '{}') as ships_to, rated.*, dealt.*
    from users left join shops on shops.seller_id = users.id, (
      select round(avg(rating) filter (where not swap), 1) as rating, count(*) filter (where not swap) as rating_count,
        round(avg(rating) filter (where swap), 1) as swap_rating, count(*) filter (where swap) as swap_rating_count
      from (
        select distinct on (author_id, swap) swap, rating from reviews
        where subject_id = ${userId} and ${reviewStands} order by author_id, swap, id desc
      ) latest
    ) rated, (
      select count(*) filter (where done and paid and sent) as sales, count(*) filter (where done and paid and not sent) as purchases,
        count(*) filter (where done and swap and sent) as swaps, count(*) filter (where defaulted and sent) as defaults
      from (
        select status = 'delivered' as done, item_cents > 0 as paid, seller_id = ${userId} as sent, ${isSwap} as swap, defaulted
        from orders where seller_id = ${userId} or buyer_id = ${userId}
      ) parcels
    ) dealt
    where users.id = ${userId} and ${personVisible(viewerId, 'users.id')}`.execute(db);
  return rows[0];
}
