import { sql } from 'kysely';
import type { Db } from '#platform/database/connection.ts';
import type { Tables } from '#platform/database/tables.ts';
import type { Slice } from '#platform/http/paging.ts';
import { userSummary, type UserSummaryRow } from '#features/accounts/public.ts';
import { attachments, type AttachmentRow } from '#features/media/public.ts';

export type StoredReport = Tables['reports'];

export interface QueuedRow extends StoredReport {
  reporter: UserSummaryRow;
  author: UserSummaryRow;
  authorSuspended: boolean;
  media: (AttachmentRow | null)[];
}

/** A person has one open report of a thing. Reporting it again changes the reason, and keeps the first evidence. */
export function upsertReport(db: Db, report: StoredReport): Promise<StoredReport> {
  return db
    .insertInto('reports')
    .values(report)
    .onConflict((conflict) =>
      conflict
        .columns(['targetId', 'targetKind', 'reporterId'])
        .where('status', '=', sql.lit('open' as const))
        .doUpdateSet({ reason: report.reason }),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function listOpenReports(
  db: Db,
  moderatorId: string,
  { after, take }: Slice<string>,
): Promise<QueuedRow[]> {
  const oldestFirst = db
    .selectFrom('reports')
    .innerJoin('users', 'users.id', 'reports.authorId')
    .selectAll('reports')
    .select([
      userSummary('reports.reporterId').as('reporter'),
      userSummary('reports.authorId').as('author'),
      attachments('reports.mediaIds').as('media'),
      'users.suspended as authorSuspended',
    ])
    .where('status', '=', 'open')
    .where('authorId', '<>', moderatorId)
    .orderBy('reports.id')
    .limit(take);
  return (after ? oldestFirst.where('reports.id', '>', after) : oldestFirst).execute();
}

export function lockReport(db: Db, moderatorId: string, id: string): Promise<StoredReport | undefined> {
  return db
    .selectFrom('reports')
    .selectAll()
    .where('id', '=', id)
    .where('authorId', '<>', moderatorId)
    .forUpdate()
    .executeTakeFirst();
}

export async function closeReports(
  db: Db,
  which: Pick<StoredReport, 'id'> | Pick<StoredReport, 'targetKind' | 'targetId'>,
  status: StoredReport['status'],
): Promise<void> {
  await db
    .updateTable('reports')
    .set({ status })
    .where((eb) => eb.and({ ...which, status: 'open' as const }))
    .execute();
}
