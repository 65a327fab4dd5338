import type { Message } from '@vitrine/domain/social/chat';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { EmptyState } from '@/components/ui/feedback/empty_state';
import { Loaded, shownData } from '@/components/ui/feedback/loaded';
import { useMe } from '@/hooks/accounts/use_session';
import { useOutbox, type QueuedMessage } from '@/hooks/chat/outbox';
import { useMessages } from '@/hooks/chat/use_chat';
import { narrow, space } from '@/theme/theme';
import { SentMessage, UnsentMessage } from './message_bubble';

/** The newest message is at the bottom, and older pages load as it scrolls up. */
export function MessageList({ conversationId }: { conversationId: string }): ReactNode {
  const myId = useMe().id;
  const query = useMessages(conversationId);
  const sent = shownData(query) ?? [];
  const delivered = new Set(sent.filter(({ senderId }) => senderId === myId).map(({ clientId }) => clientId));
  const unsent = useOutbox((outbox) => outbox.queue).filter(
    ({ message }) => message.conversationId === conversationId && !delivered.has(message.clientId),
  );
  const entries: (Message | QueuedMessage)[] = [...unsent.reverse(), ...sent];
  if (entries.length === 0) {
    return (
      <Loaded query={query}>
        {() => (
          <EmptyState icon="message-outline" title="No messages yet" message="Write the first one below." />
        )}
      </Loaded>
    );
  }
  return (
    <FlatList
      inverted
      tabIndex={0}
      data={entries}
      keyExtractor={(entry) => ('id' in entry ? entry.id : entry.message.clientId)}
      renderItem={({ item }) =>
        'id' in item ? <SentMessage message={item} /> : <UnsentMessage queued={item} />
      }
      onEndReached={() => query.hasNextPage && void query.fetchNextPage({ cancelRefetch: false })}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[narrow, styles.messages]}
    />
  );
}

const styles = StyleSheet.create({ messages: { gap: space.sm, padding: space.lg } });
