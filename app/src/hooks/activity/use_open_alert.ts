import { StackActions } from '@react-navigation/native';
import type { Notification } from '@vitrine/domain/core/notifications';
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

/** Always on a new screen: reusing the open one would carry its draft into another chat or order. */
export function useOpenAlert(): (alert: Notification) => void {
  const navigation = useNavigate();
  return ({ kind, refId }) =>
    kind === 'removed' || kind === 'standing'
      ? navigation.navigate('Activity', {})
      : navigation.dispatch(StackActions.push(SCREENS[kind], { id: refId }));
}
