import type { QueryClient } from '@tanstack/react-query';
import { chatRoutes } from '@vitrine/domain/social/chat';
import { pagesOf, queryKeyOf } from '@/hooks/use_api';
import { call } from '@/services/api/http';

const anew = { staleTime: 0, retry: false };

/** Only what is fetched is stored for reading offline, so this fetches what the chat's screen would. */
async function saveChat(client: QueryClient, id: string): Promise<void> {
  const input = { params: { id } };
  const messages = pagesOf(chatRoutes.messages, input);
  // A fetch that is under way may have missed the message.
  await client.cancelQueries({ queryKey: messages.queryKey });
  await Promise.all([
    client.prefetchInfiniteQuery({ ...messages, ...anew }),
    client.prefetchQuery({
      queryKey: queryKeyOf(chatRoutes.get, input),
      queryFn: () => call(chatRoutes.get, input),
    }),
  ]);
}

export async function saveForOffline(client: QueryClient, conversationIds: string[]): Promise<void> {
  if (conversationIds.length === 0) return;
  await Promise.all([
    client.prefetchInfiniteQuery({ ...pagesOf(chatRoutes.inbox, {}), ...anew }),
    ...conversationIds.map((id) => saveChat(client, id)),
  ]);
}

/** For what arrived while the app was closed. */
export async function saveUnreadForOffline(client: QueryClient): Promise<void> {
  const inbox = await call(chatRoutes.inbox, {}).catch(() => undefined);
  await saveForOffline(
    client,
    inbox?.items.flatMap(({ id, unreadCount }) => (unreadCount > 0 ? id : [])) ?? [],
  );
}
