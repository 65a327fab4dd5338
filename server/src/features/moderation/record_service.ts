import type { Page, PageQuery } from '@vitrine/domain/core/common';
import type { ModerationAction } from '@vitrine/domain/safety/moderation';
import type { Context } from '#platform/context.ts';
import { newId } from '#platform/ids.ts';
import { pageById } from '#platform/http/paging.ts';
import { userSummaryView } from '#features/accounts/public.ts';
import { insertAction, listActions, type StoredAction } from './record_repository.ts';

type Entry = Pick<StoredAction, 'moderatorId' | 'subjectId' | 'action' | 'targetKind'> & {
  reportId?: string;
  orderId?: string;
};

/** Call it in the transaction that does the deed. */
export function recordAction(ctx: Context, entry: Entry): Promise<void> {
  return insertAction(ctx.db, {
    reportId: null,
    orderId: null,
    ...entry,
    id: newId(),
    createdAt: ctx.clock.now(),
  });
}

export function readRecord(
  ctx: Context,
  viewerId: string,
  query: PageQuery,
): Promise<Page<ModerationAction>> {
  return pageById(
    query,
    (slice) => listActions(ctx.db, viewerId, slice),
    (row) => ({
      ...row,
      moderator: row.moderator && userSummaryView(ctx, row.moderator),
      subject: row.subject && userSummaryView(ctx, row.subject),
      createdAt: row.createdAt.toISOString(),
    }),
  );
}
