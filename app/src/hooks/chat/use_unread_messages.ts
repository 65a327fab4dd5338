import { chatRoutes } from '@vitrine/domain/social/chat';
import { useApiQuery } from '@/hooks/use_api';

export function useUnreadMessages(): number {
  return useApiQuery(chatRoutes.unread, {}).data?.count ?? 0;
}
