import { StackActions } from '@react-navigation/native';
import { useQueryClient, type InfiniteData } from '@tanstack/react-query';
import { chatRoutes, messageArrived, type Message } from '@vitrine/domain/social/chat';
import type { Page } from '@vitrine/domain/core/common';
import { countOf } from '@vitrine/domain/core/wording';
import { useEffect, useEffectEvent } from 'react';
import { useMe } from '@/hooks/accounts/use_session';
import { useClearedOnSignOut } from '@/hooks/accounts/use_sign_out';
import { announce } from '@/hooks/feedback';
import { queryKeyOf, useRefresh } from '@/hooks/use_api';
import { useNavigate } from '@/hooks/use_navigate';
import { useServerEvent } from '@/hooks/use_server_event';
import { whenConnected } from '@/services/api/socket';
import { saveForOffline, saveUnreadForOffline } from './offline_chats';
import { runOutbox, useOutbox, type QueuedMessage } from './outbox';

/** Sends what is queued and takes in what arrives, whichever screen is open. */
export function useChatSync(): void {
  const userId = useMe().id;
  const client = useQueryClient();
  const refresh = useRefresh();
  const navigation = useNavigate();

  function takeIn(message: Message): void {
    const queryKey = queryKeyOf(chatRoutes.messages, { params: { id: message.conversationId } });
    client.setQueriesData<InfiniteData<Page<Message>>>({ queryKey }, (data) => {
      const [newest, ...older] = data?.pages ?? [];
      if (!data || !newest || newest.items.some(({ id }) => id === message.id)) return data;
      return { ...data, pages: [{ ...newest, items: [message, ...newest.items] }, ...older] };
    });
    void refresh(chatRoutes.inbox, chatRoutes.unread);
    void saveForOffline(client, [message.conversationId]);
  }

  const onDelivered = useEffectEvent(takeIn);
  const onRefused = useEffectEvent(({ message }: QueuedMessage) =>
    announce('A message was not sent.', {
      label: 'View',
      onPress: () => navigation.dispatch(StackActions.push('Chat', { id: message.conversationId })),
    }),
  );
  const catchUp = useEffectEvent(() => void refresh('chat').then(() => saveUnreadForOffline(client)));
  useServerEvent(messageArrived, takeIn);
  useEffect(
    () =>
      runOutbox(
        userId,
        (message) => onDelivered(message),
        (queued) => onRefused(queued),
      ),
    [userId],
  );
  useEffect(() => whenConnected(() => catchUp()), []);
  useClearedOnSignOut({
    describeUnsent() {
      const { length } = useOutbox.getState().queue;
      return length > 0 ? countOf(length, 'unsent message') : null;
    },
    clear: () => useOutbox.setState({ queue: [] }),
  });
}
