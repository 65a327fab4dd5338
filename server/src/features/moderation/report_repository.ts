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

/** The same person's open report that says and shows the same. */
export function findRepeated(db: Db, report: StoredReport): Promise<StoredReport | undefined> {
  const { id, createdAt, mediaIds, ...alike } = report;
  return db
    .selectFrom('reports')
    .selectAll()
    .where((eb) => eb.and(alike))
    .where(sql<boolean>`media_ids = ${mediaIds}::uuid[]`)
    .executeTakeFirst();
}

export function insertReport(db: Db, report: StoredReport): Promise<StoredReport> {
  return db.insertInto('reports').values(report).returningAll().executeTakeFirstOrThrow();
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

/** They let go of their files. */
export function closeReports(
  db: Db,
  which: Pick<StoredReport, 'id'> | Pick<StoredReport, 'targetKind' | 'targetId'>,
  status: StoredReport['status'],
): Promise<{ id: string }[]> {
  return db
    .updateTable('reports')
    .set({ status, mediaIds: [] })
    .where((eb) => eb.and({ ...which, status: 'open' as const }))
    .returning('id')
    .execute();
}
