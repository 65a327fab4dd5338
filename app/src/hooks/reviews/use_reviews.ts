import type { UseQueryResult } from '@tanstack/react-query';
import { reviewRoutes, type DealReviews, type Reputation, type Review } from '@vitrine/domain/market/reviews';
import { useApiMutation, useApiPages, useApiQuery, type ApiMutation, type PagedQuery } from '@/hooks/use_api';

export function useReputation(id: string): UseQueryResult<Reputation> {
  return useApiQuery(reviewRoutes.reputation, { params: { id } });
}

export function useReviewsOf(id: string, swap: boolean): PagedQuery<Review> {
  return useApiPages(
    reviewRoutes.ofUser,
    { params: { id }, query: { swap: String(swap) } },
    { staleTime: 0 },
  );
}

export function useOrderReviews(id: string): UseQueryResult<DealReviews> {
  return useApiQuery(reviewRoutes.ofOrder, { params: { id } }, { staleTime: 0 });
}

export function useWriteReview(): ApiMutation<typeof reviewRoutes.write> {
  return useApiMutation(reviewRoutes.write);
}

export function useReviewReply(): ApiMutation<typeof reviewRoutes.reply> {
  return useApiMutation(reviewRoutes.reply);
}
