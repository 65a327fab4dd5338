import { sql } from 'kysely';
import { personVisible } from '#features/people/public.ts';

/** A row of `reviews` that is shown and counted, whoever has blocked whom. */
export const reviewStands = sql<boolean>`(not reviews.removed and ${personVisible(null, 'reviews.authorId')})`;

/** No money was paid for the pieces of this row of `orders`, nor for the parcel that went the other way. */
export const isSwap = sql<boolean>`(orders.item_cents = 0 and not exists (
  select from orders partner where partner.id = orders.partner_id and partner.item_cents > 0))`;
