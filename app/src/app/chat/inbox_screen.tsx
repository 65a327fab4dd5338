import { openingOf } from '@vitrine/domain/core/wording';
import type { Conversation } from '@vitrine/domain/social/chat';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RefusedMessages } from '@/components/chat/refused_messages';
import { Avatar } from '@/components/ui/avatar';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/controls/button';
import { EmptyState } from '@/components/ui/feedback/empty_state';
import { IconButton } from '@/components/ui/controls/icon_button';
import { Column } from '@/components/ui/layout/layout';
import { ListRow } from '@/components/ui/layout/list_row';
import { PagedList } from '@/components/ui/layout/paged_list';
import { Screen } from '@/components/ui/layout/screen';
import { Text } from '@/components/ui/text';
import { useInbox } from '@/hooks/chat/use_chat';
import { useNavigate } from '@/hooks/use_navigate';
import { shortAge } from '@/utils/age';

const CARD_NAMES = { listing: 'A listing', item: 'An item', collection: 'A collection', offer: 'An offer' };

function preview({ lastMessage: last, other }: Conversation): string | undefined {
  if (!last) return undefined;
  const said = openingOf(last.text);
  return (
    (last.senderId === other.id ? '' : 'You: ') +
    (said || (last.cardKind ? CARD_NAMES[last.cardKind] : 'A photo'))
  );
}

export default function InboxScreen(): ReactNode {
  const { navigate } = useNavigate();
  const write = (): void => navigate('NewMessage', {});
  return (
    <Screen
      title="Inbox"
      actions={<IconButton icon="square-edit-outline" label="New message" onPress={write} />}
    >
      <PagedList
        query={useInbox()}
        header={<RefusedMessages />}
        render={(conversation) => (
          <ListRow
            label={conversation.other.handle}
            labelLines={1}
            hint={preview(conversation)}
            leading={<Avatar user={conversation.other} size={44} />}
            trailing={
              <Column gap="xs" style={styles.status}>
                <Text size="caption" color="muted">
                  {conversation.lastMessageAt && shortAge(conversation.lastMessageAt)}
                </Text>
                {conversation.unreadCount > 0 && <Badge strong label={`${conversation.unreadCount} new`} />}
              </Column>
            }
            onPress={() => navigate('Chat', { id: conversation.id })}
          />
        )}
        empty={
          <EmptyState
            icon="message-outline"
            title="No messages yet"
            message="Ask a seller about a listing, or write to a collector whom you follow."
          >
            <Button needsNetwork label="Write a message" onPress={write} />
          </EmptyState>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ status: { alignItems: 'flex-end' } });
