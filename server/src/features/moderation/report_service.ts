import type { Page, PageQuery } from '@vitrine/domain/core/common';
import { mediaIdOf } from '@vitrine/domain/core/media';
import type { Decision, NewReport, QueuedReport, Report } from '@vitrine/domain/safety/moderation';
import { enforceRateLimit, type RateLimit } from '#platform/http/rate_limit.ts';
import { HOUR } from '#platform/clock.ts';
import type { Context } from '#platform/context.ts';
import { transaction } from '#platform/database/transaction.ts';
import { conflict, found, invalid } from '#platform/http/errors.ts';
import { newId } from '#platform/ids.ts';
import { pageById } from '#platform/http/paging.ts';
import { userSummaryView } from '#features/accounts/public.ts';
import { attachmentView } from '#features/media/public.ts';
import { notify } from '#features/notifications/public.ts';
import { READ_EVIDENCE } from './evidence.ts';
import { recordAction } from './record_service.ts';
import { REMOVE } from './removal.ts';
import * as reports from './report_repository.ts';
import { suspend } from './suspension_service.ts';

const REPORTING: RateLimit = {
  name: 'reports',
  limit: 60,
  windowMs: HOUR,
  message: 'You have sent many reports in the last hour. Try again later.',
};

function reportView(row: reports.StoredReport): Report {
  return { ...row, createdAt: row.createdAt.toISOString() };
}

export async function fileReport(
  ctx: Context,
  reporterId: string,
  { key, ...report }: NewReport,
): Promise<Report> {
  const evidence = await READ_EVIDENCE[report.targetKind](
    ctx,
    { viewerId: reporterId, key },
    report.targetId,
  );
  const { authorId, title = '', lines = [], urls = [] } = evidence;
  if (authorId === reporterId) throw invalid('own_content', 'You cannot report what is your own.');
  await enforceRateLimit(ctx, REPORTING, reporterId);
  const stored = await reports.upsertReport(ctx.db, {
    ...report,
    id: newId(),
    reporterId,
    authorId,
    title,
    text: lines.filter(Boolean).join('\n'),
    mediaIds: [...new Set(urls.flatMap((url) => (url && mediaIdOf(url)) || []))],
    status: 'open',
    createdAt: ctx.clock.now(),
  });
  return reportView(stored);
}

export function listQueue(ctx: Context, moderatorId: string, query: PageQuery): Promise<Page<QueuedReport>> {
  return pageById(
    query,
    (slice) => reports.listOpenReports(ctx.db, moderatorId, slice),
    (row) => ({
      ...reportView(row),
      reporter: userSummaryView(ctx, row.reporter),
      author: userSummaryView(ctx, row.author),
      authorSuspended: row.authorSuspended,
      content: {
        title: row.title,
        text: row.text,
        media: row.media.flatMap((file) => (file ? [attachmentView(ctx, file)] : [])),
      },
    }),
  );
}

/** Removing a thing answers every report of it. */
async function remove(ctx: Context, report: reports.StoredReport): Promise<void> {
  const { targetKind, targetId, title } = report;
  await REMOVE[targetKind](ctx, targetId);
  await reports.closeReports(ctx.db, { targetKind, targetId }, 'actioned');
  const what = targetKind === 'user' ? 'name, bio and picture' : targetKind + (title && ` “${title}”`);
  await notify(ctx, {
    userId: report.authorId,
    kind: 'removed',
    refId: targetId,
    text: `A moderator removed your ${what}.`,
  });
}

export function decideReport(
  ctx: Context,
  moderatorId: string,
  id: string,
  decision: Decision,
): Promise<Report> {
  return transaction(ctx, async (ctx) => {
    const report = found(await reports.lockReport(ctx.db, moderatorId, id), 'report');
    if (report.status !== 'open') throw conflict('report_closed', 'This report has been dealt with already.');
    const { authorId, targetKind } = report;
    const actions =
      decision.action === 'remove_and_suspend' ? (['remove', 'suspend'] as const) : [decision.action];
    for (const action of actions) {
      if (action === 'remove') await remove(ctx, report);
      if (action === 'suspend') await suspend(ctx, authorId);
      await recordAction(ctx, { moderatorId, subjectId: authorId, action, targetKind, reportId: id });
    }
    const status = decision.action === 'dismiss' ? 'dismissed' : 'actioned';
    await reports.closeReports(ctx.db, { id }, status);
    return reportView({ ...report, status });
  });
}
