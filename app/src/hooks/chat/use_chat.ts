import { useIsFocused } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { chatRoutes, type Conversation, type Message } from '@vitrine/domain/social/chat';
import { peopleRoutes, type User } from '@vitrine/domain/social/people';
import { useEffect } from 'react';
import { useMe } from '@/hooks/accounts/use_session';
import { useApiMutation, useApiPages, useApiQuery, type ApiMutation, type PagedQuery } from '@/hooks/use_api';

/** Messages still arrive, more slowly, where no socket can be held open. */
const polling = { refetchInterval: 20_000 };

export function useInbox(): PagedQuery<Conversation> {
  return useApiPages(chatRoutes.inbox, {}, polling);
}

export function useConversation(id: string): UseQueryResult<Conversation> {
  return useApiQuery(chatRoutes.get, { params: { id } });
}

export function useOpenConversation(): ApiMutation<typeof chatRoutes.open> {
  return useApiMutation(chatRoutes.open, []);
}

export function usePeopleIFollow(): PagedQuery<User> {
  return useApiPages(peopleRoutes.following, { params: { id: useMe().id } });
}

/** Newest first. They are marked as read while their screen is in front. */
export function useMessages(id: string): PagedQuery<Message> {
  const myId = useMe().id;
  const messages = useApiPages(chatRoutes.messages, { params: { id } }, polling);
  const { mutate: markRead } = useApiMutation(chatRoutes.markRead, [
    chatRoutes.inbox,
    chatRoutes.unread,
    'notifications',
  ]);
  const upToId = messages.data?.find((message) => message.senderId !== myId)?.id;
  const inFront = useIsFocused();
  useEffect(() => {
    if (upToId && inFront) markRead({ params: { id }, body: { upToId } });
  }, [id, upToId, inFront, markRead]);
  return messages;
}
