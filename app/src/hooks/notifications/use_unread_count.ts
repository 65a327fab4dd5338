import { notificationRoutes } from '@vitrine/domain/core/notifications';
import { useApiQuery } from '@/hooks/use_api';

export function useUnreadCount(): number {
  return useApiQuery(notificationRoutes.unread, {}).data?.count ?? 0;
}
