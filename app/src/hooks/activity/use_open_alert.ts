import type { Notification } from '@vitrine/domain/notifications';
import { useNavigate } from '@/hooks/use_navigate';

const SCREENS = {
  outbid: 'Listing',
  ending_soon: 'Listing',
  won: 'Order',
  sold: 'Order',
  order_update: 'Order',
  new_follower: 'User',
  message: 'Chat',
} as const;

export function useOpenAlert(): (alert: Notification) => void {
  const navigation = useNavigate();
  return ({ kind, refId }) =>
    kind === 'removed'
      ? navigation.navigate('Activity', {})
      : navigation.navigate(SCREENS[kind], { id: refId });
}
