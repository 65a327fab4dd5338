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
import { findReportable, userSummaryView } from '#features/accounts/public.ts';
import { attachmentView } from '#features/media/public.ts';
import { notify } from '#features/notifications/public.ts';
import { describeTarget, UNSTATED_REASON } from './notices.ts';
import { recordAction } from './record_service.ts';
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
  const target = await findReportable(ctx, report.targetKind);
  const evidence = await target.read(ctx, { viewerId: reporterId, key }, report.targetId);
  const { authorId, title = '', lines = [], urls = [] } = evidence;
  if (authorId === reporterId) throw invalid('own_content', 'You cannot report what is your own.');
  await enforceRateLimit(ctx, REPORTING, reporterId);
  const filed: reports.StoredReport = {
    ...report,
    id: newId(),
    reporterId,
    authorId,
    title,
    text: lines.filter(Boolean).join('\n'),
    mediaIds: [...new Set(urls.flatMap((url) => (url && mediaIdOf(url)) || []))],
    status: 'open',
    createdAt: ctx.clock.now(),
  };
  return reportView(
    (await reports.findRepeated(ctx.db, filed)) ?? (await reports.insertReport(ctx.db, filed)),
  );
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

/** A profile and a live are reported for what was said there, which differs from one report to the next. */
const isJudgedAlone = ({ targetKind }: reports.StoredReport): boolean =>
  targetKind === 'user' || targetKind === 'live';

async function remove(ctx: Context, report: reports.StoredReport, reason: string): Promise<void> {
  const { targetKind, targetId } = report;
  await (await findReportable(ctx, targetKind)).remove(ctx, targetId);
  const what = targetKind === 'user' ? 'name, bio and picture' : describeTarget(report);
  await notify(ctx, {
    userId: report.authorId,
    kind: 'removed',
    refId: targetId,
    text: `A moderator removed your ${what}. ${reason}`,
  });
}

export function decideReport(
  ctx: Context,
  moderatorId: string,
  id: string,
  decision: Decision,
): Promise<Report> {
  const { action } = decision;
  const reason = decision.reason || UNSTATED_REASON;
  return transaction(ctx, async (ctx) => {
    const report = found(await reports.lockReport(ctx.db, moderatorId, id), 'report');
    const followsRemoval = report.status === 'actioned' && action === 'suspend';
    if (report.status !== 'open' && !followsRemoval)
      throw conflict('report_closed', 'This report has been dealt with already.');
    const { authorId, targetKind, targetId } = report;
    const entry = { moderatorId, subjectId: authorId, targetKind, reportId: id };
    const status = action === 'dismiss' ? 'dismissed' : 'actioned';
    const removes = action === 'remove' || action === 'remove_and_suspend';
    const answered = removes && !isJudgedAlone(report) ? { targetKind, targetId } : { id };
    const closed = await reports.closeReports(ctx.db, answered, status);

    if (action === 'dismiss') await recordAction(ctx, { ...entry, action });
    if (removes) {
      await remove(ctx, report, reason);
      for (const { id } of closed) await recordAction(ctx, { ...entry, action: 'remove', reportId: id });
    }
    const suspends = action === 'suspend' || action === 'remove_and_suspend';
    if (suspends && (await suspend(ctx, authorId, { about: describeTarget(report), reason })))
      await recordAction(ctx, { ...entry, action: 'suspend' });
    return reportView({ ...report, status });
  });
}
