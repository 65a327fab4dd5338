import { z } from 'zod';
import { UserSummary } from '../core/accounts.ts';
import { Category } from '../core/categories.ts';
import { ViewQuery } from '../collections/collections.ts';
import { Id, IdParams, pageOf, PageQuery, requiredText, text, Timestamp } from '../core/common.ts';
import type { ClientEvent, ServerEvent } from '../core/event.ts';
import { MediaUrl } from '../core/media.ts';
import { defineRoutes } from '../core/route.ts';

export const MAX_MESSAGE_LENGTH = 2000;

export const CARD_KINDS = ['listing', 'item', 'collection'] as const;
/** An offer's card is posted by the offer itself. */
export const CardKind = z.enum([...CARD_KINDS, 'offer']);
export type CardKind = z.infer<typeof CardKind>;

export const Card = z.object({
  kind: CardKind,
  id: Id,
  title: z.string(),
  caption: z.string(),
  category: Category,
  photoUrls: z.array(z.string()),
  /** Opens it, when its collection is link-only. */
  key: z.string().optional(),
});
export type Card = z.infer<typeof Card>;

export const Message = z.object({
  id: Id,
  conversationId: Id,
  senderId: Id,
  clientId: z.string(),
  text: z.string(),
  imageUrl: z.string().nullable(),
  listingId: Id.nullable(),
  /** Set whenever a card was sent. `card` and `listingId` are null for a viewer who may not see it. */
  cardKind: Card.shape.kind.nullable(),
  card: Card.nullable(),
  sentAt: Timestamp,
});
export type Message = z.infer<typeof Message>;

export const Conversation = z.object({
  id: Id,
  memberIds: z.array(Id),
  other: UserSummary,
  lastMessageAt: Timestamp.nullable(),
  lastMessage: Message.pick({ senderId: true, text: true, cardKind: true }).nullable(),
  unreadCount: z.int(),
});
export type Conversation = z.infer<typeof Conversation>;

export const NewMessage = z
  .object({
    clientId: requiredText(100, 'Give the message a clientId.'),
    text: text(MAX_MESSAGE_LENGTH).default(''),
    imageUrl: MediaUrl.nullish(),
    listingId: Id.nullish(),
    itemId: Id.nullish(),
    collectionId: Id.nullish(),
    /** A link-only collection's key, which lets the recipient open the card. */
    key: ViewQuery.shape.key,
  })
  .refine((sent) => CARD_KINDS.filter((kind) => sent[`${kind}Id`]).length < 2, 'Send one card at a time.')
  .refine(
    (sent) => Boolean(sent.text || sent.imageUrl) || CARD_KINDS.some((kind) => sent[`${kind}Id`]),
    'Write a message, or add a photo.',
  );
export type NewMessage = z.output<typeof NewMessage>;

export const sendMessage = {
  name: 'message:send',
  payload: NewMessage.safeExtend({ conversationId: Id }),
  reply: Message,
} satisfies ClientEvent;

export const messageArrived = { name: 'message:new', payload: Message } satisfies ServerEvent;

export const chatRoutes = defineRoutes('chat', {
  open: {
    method: 'POST',
    path: '/conversations',
    summary: 'The conversation with a collector, made if need be',
    access: 'member',
    body: z.object({ userId: Id }),
    response: Conversation,
    status: 201,
  },
  inbox: {
    method: 'GET',
    path: '/conversations',
    summary: 'Conversations that have messages, latest first',
    access: 'member',
    query: PageQuery,
    response: pageOf(Conversation),
  },
  unread: {
    method: 'GET',
    path: '/conversations/unread',
    summary: 'How many messages are unread',
    access: 'member',
    response: z.object({ count: z.int() }),
  },
  get: {
    method: 'GET',
    path: '/conversations/:id',
    summary: 'A conversation',
    access: 'member',
    params: IdParams,
    response: Conversation,
  },
  messages: {
    method: 'GET',
    path: '/conversations/:id/messages',
    summary: "A conversation's messages, newest first",
    access: 'member',
    params: IdParams,
    query: PageQuery,
    response: pageOf(Message),
  },
  send: {
    method: 'POST',
    path: '/conversations/:id/messages',
    summary: 'Send a message, once for each clientId',
    access: 'member',
    params: IdParams,
    body: NewMessage,
    response: Message,
    status: 201,
  },
  markRead: {
    method: 'POST',
    path: '/conversations/:id/read',
    summary: 'Mark one message and all before it as read',
    access: 'member',
    params: IdParams,
    body: z.object({ upToId: Id }),
  },
});
