import { CARD_KINDS, messageArrived, type Message, type NewMessage } from '@vitrine/domain/social/chat';
import type { Page, PageQuery } from '@vitrine/domain/core/common';
import { claimPhotoId } from '#features/media/public.ts';
import { notify } from '#features/notifications/public.ts';
import { lockPair, requireVisiblePerson } from '#features/people/public.ts';
import { withdrawMedia } from '#features/posts/public.ts';
import { enforceRateLimit, type RateLimit } from '#platform/http/rate_limit.ts';
import { MINUTE } from '#platform/clock.ts';
import type { Context } from '#platform/context.ts';
import { transaction } from '#platform/database/transaction.ts';
import { conflict, found, notFound } from '#platform/http/errors.ts';
import { newId } from '#platform/ids.ts';
import { pageById } from '#platform/http/paging.ts';
import { emit, userRoom } from '#platform/realtime/realtime.ts';
import type { Viewer } from '#platform/http/viewer.ts';
import { updateLastMessage } from './conversation_repository.ts';
import { getConversation } from './conversation_service.ts';
import * as messages from './message_repository.ts';
import { messageView, messageViews } from './views.ts';

const MESSAGING: RateLimit = {
  name: 'messages',
  limit: 120,
  windowMs: MINUTE,
  message: 'You are sending messages too fast. Wait a minute.',
};

/** Only its sender and its recipient may see a message. */
export async function getMessage(ctx: Context, viewerId: string, id: string): Promise<Message> {
  const row = found(await messages.findMessage(ctx.db, { id }), 'message');
  await getConversation(ctx, viewerId, row.conversationId);
  return messageView(ctx, viewerId, row);
}

export async function listMessages(
  ctx: Context,
  viewerId: string,
  conversationId: string,
  query: PageQuery,
): Promise<Page<Message>> {
  await getConversation(ctx, viewerId, conversationId);
  const page = await pageById(
    query,
    (slice) => messages.listMessages(ctx.db, conversationId, slice),
    (row) => row,
  );
  return { ...page, items: await messageViews(ctx, viewerId, page.items) };
}

/** Sends a stored message to both sides after the commit. Resolves to the sender's copy. */
export async function deliver(ctx: Context, row: messages.MessageRow): Promise<Message> {
  const { conversationId, senderId, recipientId } = row;
  const message = await messageView(ctx, senderId, row);
  await updateLastMessage(ctx.db, conversationId);
  await emit(ctx, userRoom(senderId), messageArrived, message);
  await emit(ctx, userRoom(recipientId), messageArrived, await messageView(ctx, recipientId, row));
  return message;
}

export function postMessage(
  ctx: Context,
  sender: Viewer,
  conversationId: string,
  sent: NewMessage,
): Promise<Message> {
  const identity = { senderId: sender.id, clientId: sent.clientId };
  return transaction(ctx, async (ctx) => {
    const recipientId = (await getConversation(ctx, sender.id, conversationId)).other.id;
    // Orders the pair's messages, and keeps one from slipping past a block.
    await lockPair(ctx.db, sender.id, recipientId);
    await requireVisiblePerson(ctx, sender.id, recipientId);
    const earlier = await messages.findMessage(ctx.db, identity);
    if (earlier?.conversationId === conversationId) return messageView(ctx, sender.id, earlier);

    await enforceRateLimit(ctx, MESSAGING, sender.id);
    const cardKind = CARD_KINDS.find((kind) => sent[`${kind}Id`]) ?? null;
    const row = await messages.insertMessage(ctx.db, {
      ...identity,
      id: newId(),
      conversationId,
      recipientId,
      text: sent.text,
      imageId: (await claimPhotoId(ctx, sender.id, sent.imageUrl)) ?? null,
      cardKind,
      cardId: (cardKind && sent[`${cardKind}Id`]) ?? null,
      linkKey: (cardKind && sent.key) ?? null,
      read: false,
      sentAt: ctx.clock.now(),
    });
    if (!row) throw conflict('client_id_taken', 'That clientId was used in another conversation.');
    const message = await deliver(ctx, row);
    if (cardKind && !message.card) throw notFound(cardKind);
    await notify(ctx, {
      userId: recipientId,
      kind: 'message',
      refId: conversationId,
      actorId: sender.id,
      text: `${sender.handle} sent you a message.`,
    });
    return message;
  });
}

/** It checks no access. */
export function removeMessage(ctx: Context, id: string): Promise<void> {
  return transaction(ctx, async (ctx) => {
    const message = await messages.deleteMessage(ctx.db, id);
    if (message?.imageId) await withdrawMedia(ctx.db, message.senderId, [message.imageId]);
    if (message) await updateLastMessage(ctx.db, message.conversationId);
  });
}
