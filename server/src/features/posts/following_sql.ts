import { sql, type RawBuilder } from 'kysely';

/** Whether the viewer follows the person whom `userColumn` names. */
export function followedBy(viewerId: string, userColumn: string): RawBuilder<boolean> {
  return sql`${sql.ref(userColumn)} in (select followee_id from follows where follower_id = ${viewerId})`;
}
