import type { NotificationKind } from '@vitrine/domain/core/notifications';
import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/badge';
import { EmptyState } from '@/components/ui/feedback/empty_state';
import { ListRow } from '@/components/ui/layout/list_row';
import { PagedList } from '@/components/ui/layout/paged_list';
import { useNotifications } from '@/hooks/activity/use_activity';
import { useOpenAlert } from '@/hooks/activity/use_open_alert';
import type { IconName } from '@/types/icon_name';

const ICONS: Record<NotificationKind, IconName> = {
  outbid: 'gavel',
  ending_soon: 'timer-sand',
  won: 'trophy-outline',
  sold: 'tag-outline',
  order_update: 'package-variant-closed',
  new_follower: 'account-plus-outline',
  message: 'message-outline',
  removed: 'shield-alert-outline',
  standing: 'account-lock-outline',
};

export function NotificationList(): ReactNode {
  const open = useOpenAlert();
  return (
    <PagedList
      query={useNotifications()}
      render={(alert) => (
        <ListRow
          icon={ICONS[alert.kind]}
          label={alert.text}
          hint={format(alert.createdAt, 'd MMM, HH:mm')}
          trailing={!alert.read && <Badge strong label="New" />}
          onPress={() => open(alert)}
        />
      )}
      empty={
        <EmptyState
          icon="bell-outline"
          title="No notifications yet"
          message="Bid on or watch an auction, and its news comes here."
        />
      }
    />
  );
}
