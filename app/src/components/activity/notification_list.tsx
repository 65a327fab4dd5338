import { NOTIFICATION_KINDS } from '@vitrine/domain/core/notification_kinds';
import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmailOffer } from '@/components/notifications/mail_switches';
import { Badge } from '@/components/ui/badge';
import { EmptyState } from '@/components/ui/feedback/empty_state';
import { Row } from '@/components/ui/layout/layout';
import { ListRow } from '@/components/ui/layout/list_row';
import { PagedList } from '@/components/ui/layout/paged_list';
import { Photo } from '@/components/ui/photo';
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
          hint={(alert.excerpt ? `“${alert.excerpt}” · ` : '') + format(alert.createdAt, 'd MMM, HH:mm')}
          trailing={
            <Row>
              {!alert.read && (
                <View>
                  <Badge strong label="New" />
                </View>
              )}
              {alert.photoUrl && <Photo url={alert.photoUrl} style={styles.photo} />}
            </Row>
          }
          onPress={() => open(alert)}
        />
      )}
      empty={
        <EmptyState
          icon="bell-outline"
          title="No notifications yet"
          message="Share a collection or watch an auction, and its news comes here."
        />
      }
    />
  );
}

const styles = StyleSheet.create({ photo: { width: 44, height: 52 } });
