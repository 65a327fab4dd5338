import type { UserSummary } from '@vitrine/domain/core/accounts';
import {
  moderationRoutes,
  type ModerationAction,
  type QueuedReport,
  type SuspensionNotice,
} from '@vitrine/domain/safety/moderation';
import { orderRoutes, type Order } from '@vitrine/domain/market/orders';
import { AREAS } from '@vitrine/domain/core/route';
import { useMe } from '@/hooks/accounts/use_session';
import { useApiMutation, useApiPages, useApiQuery, type ApiMutation, type PagedQuery } from '@/hooks/use_api';

/** Other moderators work on the same lists. */
const fresh = { staleTime: 0 };

export function useFileReport(): ApiMutation<typeof moderationRoutes.report> {
  return useApiMutation(moderationRoutes.report);
}

export function useReportQueue(): PagedQuery<QueuedReport> {
  return useApiPages(moderationRoutes.queue, {}, fresh);
}

export function useDecideReport(): ApiMutation<typeof moderationRoutes.decide> {
  return useApiMutation(moderationRoutes.decide, [...AREAS]);
}

export function useDisputes(): PagedQuery<Order> {
  return useApiPages(orderRoutes.disputed, {}, fresh);
}

export function useSettleDispute(): ApiMutation<typeof orderRoutes.settle> {
  return useApiMutation(orderRoutes.settle, ['orders', 'moderation']);
}

export function useSuspensions(): PagedQuery<UserSummary> {
  return useApiPages(moderationRoutes.suspended, {}, fresh);
}

export function useLiftSuspension(): ApiMutation<typeof moderationRoutes.lift> {
  return useApiMutation(moderationRoutes.lift, [...AREAS]);
}

export function useModerationRecord(): PagedQuery<ModerationAction> {
  return useApiPages(moderationRoutes.record, {}, fresh);
}

export function useSuspensionNotice(): SuspensionNotice | undefined {
  return useApiQuery(moderationRoutes.notice, useMe().suspended ? {} : null, fresh).data;
}
