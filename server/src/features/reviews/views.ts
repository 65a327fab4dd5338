import type { Review } from '@vitrine/domain/market/reviews';
import { userSummaryView } from '#features/accounts/public.ts';
import type { Context } from '#platform/context.ts';
import type { ReviewRow } from './repository.ts';

export function reviewView(ctx: Context, viewerId: string | null, row: ReviewRow): Review {
  return {
    ...row,
    author: row.author && userSummaryView(ctx, row.author),
    reply: row.reply || null,
    canReply: viewerId === row.subjectId && row.reply === null,
    createdAt: row.createdAt.toISOString(),
  };
}
