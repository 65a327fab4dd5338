import { z } from 'zod';
import { Id, pageOf, PageQuery, Timestamp } from './common.ts';
import type { ServerEvent } from './event.ts';
import { NOTIFICATION_KINDS, OPTIONAL_KINDS } from './notification_kinds.ts';
import { keysOf } from './records.ts';
import { defineRoutes } from './route.ts';

const OptionalKind = z.enum(OPTIONAL_KINDS);

export const Notification = z.object({
  id: Id,
  userId: Id,
  kind: z.enum(keysOf(NOTIFICATION_KINDS)),
  /** What it is about: the thing that `link` opens, or what was removed. */
  refId: Id,
  text: z.string(),
  /** The app's path that shows it, such as `/orders/<id>`. */
  link: z.string(),
  /** The start of the newest comment that it tells of. */
  excerpt: z.string().nullable(),
  photoUrl: z.string().nullable(),
  read: z.boolean(),
  createdAt: Timestamp,
});
export type Notification = z.infer<typeof Notification>;

export const NotificationSettings = z.record(OptionalKind, z.boolean());
export type NotificationSettings = z.infer<typeof NotificationSettings>;

/** How long an alert waits for others to share its mail. */
export const GATHER_MINUTES = 10;

export const MailChoices = z.object({ alerts: z.boolean(), digest: z.boolean() });
export type MailChoices = z.infer<typeof MailChoices>;
export type MailList = keyof MailChoices;

export const MailSettings = MailChoices.extend({
  /** Whether this server sends mail. */
  available: z.boolean(),
  /** Null for an account that signs in by phone alone. */
  address: z.string().nullable(),
});
export type MailSettings = z.infer<typeof MailSettings>;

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
  markSeen: {
    method: 'POST',
    path: '/notifications/seen',
    summary: 'Say that the news of one thing was shown, so that it is not mailed',
    access: 'account',
    body: z.object({ refId: Id }),
  },
  mailSettings: {
    method: 'GET',
    path: '/notifications/mail',
    summary: 'Which mail the caller gets, and where',
    access: 'account',
    response: MailSettings,
  },
  changeMailSettings: {
    method: 'PATCH',
    path: '/notifications/mail',
    summary: 'Turn mailed alerts or the weekly digest on or off',
    access: 'account',
    body: MailChoices.partial(),
    response: MailSettings,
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
