import { getStateFromPath, LinkingContext, StackActions } from '@react-navigation/native';
import type { Notification } from '@vitrine/domain/core/notifications';
import { use } from 'react';
import { useNavigate } from '@/hooks/use_navigate';

/** Always on a new screen: reusing the open one would carry its draft into another chat or order. */
export function useOpenAlert(): (alert: Pick<Notification, 'link'>) => void {
  const navigation = useNavigate();
  const screens = use(LinkingContext).options?.config?.screens ?? {};
  return ({ link }) => {
    const route = getStateFromPath(link, { screens })?.routes.at(-1);
    if (!route || route.name === 'Activity') navigation.navigate('Activity', route?.params ?? {});
    else navigation.dispatch(StackActions.push(route.name, route.params));
  };
}
