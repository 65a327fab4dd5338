import { CONDITIONS } from '@vitrine/domain/collections/conditions';
import { sql, type RawBuilder } from 'kysely';

const bestFirst = sql`array[${sql.join(CONDITIONS.map((condition) => sql.lit(condition)))}]`;

/** Whether a row of `items` is in the least condition of `want`, or better. An unknown condition is not. */
export const goodEnough = sql<boolean>`(want.least_condition is null
  or array_position(${bestFirst}, items.condition) <= array_position(${bestFirst}, want.least_condition))`;

/** A piece with no price may yet be had for less than the top price of `want`. */
export function affordable(cents: RawBuilder<unknown>): RawBuilder<boolean> {
  return sql`coalesce(${cents} <= want.max_cents, true)`;
}

export const showsWants = sql<boolean>`(select wants_public from users where users.id = want.user_id)`;

/** Whether a collector wants a row of `items`, as far as the viewer may know: it is their own want, or a public one. */
export function knownWanted(viewerId: string, userId: RawBuilder<string> | string): RawBuilder<boolean> {
  return sql`exists (select from wants_met_by(items, ${userId}) want
    where ${goodEnough} and (want.user_id = ${viewerId} or ${showsWants}))`;
}
