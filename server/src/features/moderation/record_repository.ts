import { sql } from 'kysely';
import type { Db } from '#platform/database/connection.ts';
import type { Tables } from '#platform/database/tables.ts';
import type { Slice } from '#platform/http/paging.ts';
import { userSummary, type UserSummaryRow } from '#features/accounts/public.ts';

export type StoredAction = Tables['moderationActions'];

export interface ActionRow extends StoredAction {
  moderator: UserSummaryRow | null;
  subject: UserSummaryRow | null;
  reason: string | null;
  canSuspend: boolean;
}

export async function insertAction(db: Db, { subjectId, ...action }: StoredAction): Promise<void> {
  // A disputed order's seller may be gone already.
  const subject = db.selectFrom('users').select('id').where('id', '=', subjectId);
  await db
    .insertInto('moderationActions')
    .values({ ...action, subjectId: subject })
    .execute();
}

export function listActions(db: Db, viewerId: string, { after, take }: Slice<string>): Promise<ActionRow[]> {
  const newestFirst = db
    .selectFrom('moderationActions')
    .selectAll()
    .select([
      userSummary('moderationActions.moderatorId').as('moderator'),
      userSummary('moderationActions.subjectId').as('subject'),
      // A reason can give its writer away, so a moderator does not get those about themselves.
      sql<string | null>`coalesce(
        (select reason from reports where reports.id = report_id and author_id <> ${viewerId}),
        (select dispute_reason from orders where orders.id = order_id)
      )`.as('reason'),
      sql<boolean>`action = 'remove' and report_id is not null and exists (
        select from users where users.id = subject_id and role = 'user' and not suspended
      )`.as('canSuspend'),
    ])
    .orderBy('id', 'desc')
    .limit(take);
  return (after ? newestFirst.where('id', '<', after) : newestFirst).execute();
}
