import { z } from 'zod';
import { Id, pageOf, PageQuery, Timestamp } from './common.ts';
import type { ServerEvent } from './event.ts';
import { defineRoutes } from './route.ts';

/** Those that a person can turn off. */
export const OPTIONAL_KINDS = [
  'outbid',
  'ending_soon',
  'won',
  'sold',
  'new_follower',
  'message',
  'order_update',
] as const;
const OptionalKind = z.enum(OPTIONAL_KINDS);
export const NotificationKind = z.enum([...OPTIONAL_KINDS, 'removed', 'standing']);
export type NotificationKind = z.infer<typeof NotificationKind>;

export const Notification = z.object({
  id: Id,
  userId: Id,
  kind: NotificationKind,
  /** A listing (outbid, ending_soon), an order (won, sold, order_update), a user, a conversation, or what was removed. */
  refId: Id,
  text: z.string(),
  read: z.boolean(),
  createdAt: Timestamp,
});
export type Notification = z.infer<typeof Notification>;

export const NotificationSettings = z.record(OptionalKind, z.boolean());
export type NotificationSettings = z.infer<typeof NotificationSettings>;

export const notificationCreated = { name: 'notification:new', payload: Notification } satisfies ServerEvent;

export const notificationRoutes = defineRoutes('notifications', {
  list: {
    method: 'GET',
    path: '/notifications',
    summary: "The caller's notifications, newest first",
    access: 'account',
    query: PageQuery,
    response: pageOf(Notification),
  },
  unread: {
    method: 'GET',
    path: '/notifications/unread',
    summary: 'How many are unread',
    access: 'account',
    response: z.object({ count: z.int() }),
  },
  markRead: {
    method: 'POST',
    path: '/notifications/read',
    summary: 'Mark one notification and all before it as read',
    access: 'account',
    body: z.object({ upToId: Id }),
  },
  settings: {
    method: 'GET',
    path: '/notifications/settings',
    summary: 'Which kinds the caller gets',
    access: 'member',
    response: NotificationSettings,
  },
  changeSettings: {
    method: 'PATCH',
    path: '/notifications/settings',
    summary: 'Turn kinds on or off',
    access: 'member',
    body: z.partialRecord(OptionalKind, z.boolean()),
    response: NotificationSettings,
  },
});
