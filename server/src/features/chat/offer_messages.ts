import { offerSent } from '#features/offers/public.ts';
import { on } from '#platform/hooks.ts';
import { found } from '#platform/http/errors.ts';
import { newId } from '#platform/ids.ts';
import { upsertConversation } from './conversation_repository.ts';
import { insertMessage } from './message_repository.ts';
import { deliver } from './message_service.ts';

/** Each offer is a card in the pair's chat. It has an alert of its own, so the message needs none. */
export const postOfferCards = on(offerSent, async (ctx, { id, fromUserId, toUserId }) => {
  const row = await insertMessage(ctx.db, {
    id: newId(),
    conversationId: await upsertConversation(ctx.db, newId(), fromUserId, toUserId),
    senderId: fromUserId,
    recipientId: toUserId,
    clientId: id,
    text: '',
    imageId: null,
    cardKind: 'offer',
    cardId: id,
    linkKey: null,
    read: false,
    sentAt: ctx.clock.now(),
  });
  await deliver(ctx, found(row, 'message'));
});
