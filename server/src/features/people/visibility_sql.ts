import { sql, type Expression, type RawBuilder } from 'kysely';

/**
 * Whether the viewer may see the person whom `userColumn` names, and so anything of theirs:
 * they are not suspended or being deleted, and neither has blocked the other. Every read uses it.
 */
export function personVisible(
  viewerId: Expression<string> | string | null,
  userColumn: string,
): RawBuilder<boolean> {
  const person = sql.ref(userColumn);
  const inGoodStanding = sql<boolean>`not exists (
    select from users hidden where hidden.id = ${person} and (hidden.suspended or hidden.deletion_requested)
  )`;
  if (!viewerId) return inGoodStanding;
  return sql`(${person} = ${viewerId} or (${inGoodStanding} and ${person} not in (
    select blocked_id from blocks where blocker_id = ${viewerId} union all select blocker_id from blocks where blocked_id = ${viewerId}
  )))`;
}
