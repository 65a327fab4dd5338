import { NOTIFICATION_KINDS } from '@vitrine/domain/core/notification_kinds';
import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { EmailOffer } from '@/components/notifications/mail_switches';
import { Badge } from '@/components/ui/badge';
import { EmptyState } from '@/components/ui/feedback/empty_state';
import { ListRow } from '@/components/ui/layout/list_row';
import { PagedList } from '@/components/ui/layout/paged_list';
import { useNotifications } from '@/hooks/activity/use_activity';
import { useOpenAlert } from '@/hooks/activity/use_open_alert';

export function NotificationList(): ReactNode {
  const open = useOpenAlert();
  return (
    <PagedList
      query={useNotifications()}
      header={<EmailOffer />}
      render={(alert) => (
        <ListRow
          icon={NOTIFICATION_KINDS[alert.kind].icon}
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
