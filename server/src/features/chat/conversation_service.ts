import type { Conversation } from '@vitrine/domain/social/chat';
import { Id, type Page, type PageQuery } from '@vitrine/domain/core/common';
import { z } from 'zod';
import { userSummaryView } from '#features/accounts/public.ts';
import { markReadAbout } from '#features/notifications/public.ts';
import { requireVisiblePerson } from '#features/people/public.ts';
import type { Context } from '#platform/context.ts';
import { found, invalid } from '#platform/http/errors.ts';
import { newId } from '#platform/ids.ts';
import { pageByKey } from '#platform/http/paging.ts';
import * as conversations from './conversation_repository.ts';
import * as messages from './message_repository.ts';

const InboxKey = z.tuple([z.iso.datetime().startsWith('2'), Id]);

function conversationView(
  ctx: Context,
  { firstId, secondId, lastMessageId, ...row }: conversations.ConversationRow,
): Conversation {
  return {
    ...row,
    memberIds: [firstId, secondId],
    other: userSummaryView(ctx, row.other),
    lastMessageAt: row.lastMessageAt?.toISOString() ?? null,
  };
}

export async function getConversation(ctx: Context, viewerId: string, id: string): Promise<Conversation> {
  return conversationView(
    ctx,
    found(await conversations.findConversation(ctx.db, viewerId, id), 'conversation'),
  );
}

export async function openConversation(
  ctx: Context,
  viewerId: string,
  otherId: string,
): Promise<Conversation> {
  if (otherId === viewerId) throw invalid('own_account', 'You cannot message yourself.');
  await requireVisiblePerson(ctx, viewerId, otherId);
  return getConversation(
    ctx,
    viewerId,
    await conversations.upsertConversation(ctx.db, newId(), viewerId, otherId),
  );
}

export function listInbox(ctx: Context, viewerId: string, query: PageQuery): Promise<Page<Conversation>> {
  return pageByKey(query, {
    key: InboxKey,
    fetch: (slice) => conversations.listConversations(ctx.db, viewerId, slice),
    keyOf: (row): conversations.InboxKey => [row.lastMessageAt?.toISOString() ?? '', row.id],
    view: (row) => conversationView(ctx, row),
  });
}

export function countUnread(ctx: Context, viewerId: string): Promise<{ count: number }> {
  return messages.countUnread(ctx.db, viewerId);
}

/** Once nothing in it is unread, its line under the bell is read too. */
export async function markRead(ctx: Context, viewerId: string, id: string, upToId: string): Promise<void> {
  await messages.markRead(ctx.db, viewerId, id, upToId);
  if ((await getConversation(ctx, viewerId, id)).unreadCount === 0)
    await markReadAbout(ctx, { userId: viewerId, kind: 'message', refId: id });
}
