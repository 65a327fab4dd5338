import type { Page, PageQuery } from '@vitrine/domain/core/common';
import { countOf } from '@vitrine/domain/core/wording';
import type { Reputation, Review } from '@vitrine/domain/market/reviews';
import type { Evidence } from '#features/accounts/public.ts';
import { requireVisiblePerson } from '#features/people/public.ts';
import type { Context } from '#platform/context.ts';
import { found } from '#platform/http/errors.ts';
import { pageById } from '#platform/http/paging.ts';
import { findReview, listReviews } from './repository.ts';
import { findReputation } from './reputation_repository.ts';
import { reviewView } from './views.ts';

export async function getReputation(
  ctx: Context,
  viewerId: string | null,
  userId: string,
): Promise<Reputation> {
  const row = found(await findReputation(ctx.db, viewerId, userId), 'collector');
  return { ...row, joinedAt: row.joinedAt.toISOString() };
}

export async function listReviewsOf(
  ctx: Context,
  viewerId: string | null,
  subjectId: string,
  query: PageQuery & { swap?: boolean },
): Promise<Page<Review>> {
  await requireVisiblePerson(ctx, viewerId, subjectId);
  return pageById(
    query,
    (slice) => listReviews(ctx.db, viewerId, { subjectId, swap: query.swap }, slice),
    (row) => reviewView(ctx, viewerId, row),
  );
}

export async function reviewAsEvidence(ctx: Context, viewerId: string, id: string): Promise<Evidence> {
  const { authorId, rating, text } = found(await findReview(ctx.db, viewerId, id), 'review');
  return { authorId, title: countOf(rating, 'star'), lines: [text] };
}

export async function replyAsEvidence(ctx: Context, viewerId: string, id: string): Promise<Evidence> {
  const { subjectId, reply } = found(await findReview(ctx.db, viewerId, id), 'review');
  return { authorId: subjectId, lines: [found(reply || null, 'reply')] };
}
