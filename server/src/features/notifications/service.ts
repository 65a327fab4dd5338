import { linkOf, OPTIONAL_KINDS } from '@vitrine/domain/core/notification_kinds';
import {
  notificationCreated,
  type Notification,
  type NotificationSettings,
} from '@vitrine/domain/core/notifications';
import type { Context } from '#platform/context.ts';
import { newId } from '#platform/ids.ts';
import { emit, userRoom } from '#platform/realtime/realtime.ts';
import { mailTime } from './mail/alert_service.ts';
import * as notifications from './repository.ts';

type Alert = Pick<Notification, 'userId' | 'kind' | 'refId' | 'text'> & {
  /** The person whom the text names. The alert is hidden and purged with them. */
  actorId?: string;
  /** The pieces for sale that it tells of. It is hidden, and not mailed, while none of them is in a For Sale collection. */
  itemIds?: string[];
};

export function notificationView(row: notifications.NotificationRow): Notification {
  return { ...row, link: linkOf(row), excerpt: null, photoUrl: null, createdAt: row.createdAt.toISOString() };
}

/** Stored in the caller's transaction and pushed after its commit. False when the user has turned the kind off. */
export async function notify(ctx: Context, { actorId, ...alert }: Alert): Promise<boolean> {
  const row = await notifications.insertUnlessMuted(ctx.db, {
    ...alert,
    id: newId(),
    actorId: actorId ?? null,
    createdAt: ctx.clock.now(),
    mailAt: await mailTime(ctx, alert.userId, alert.kind),
  });
  if (row) await emit(ctx, userRoom(row.userId), notificationCreated, notificationView(row));
  return row !== undefined;
}

export function markRead(ctx: Context, userId: string, upToId: string): Promise<void> {
  return notifications.markRead(ctx.db, userId, upToId);
}

/** For when the user has seen the news at its source. */
export function markReadAbout(
  ctx: Context,
  about: Pick<Notification, 'userId' | 'kind' | 'refId'>,
): Promise<void> {
  return notifications.markReadAbout(ctx.db, about);
}

export async function getSettings(ctx: Context, userId: string): Promise<NotificationSettings> {
  const muted = await notifications.listMutedKinds(ctx.db, userId);
  return Object.fromEntries(
    OPTIONAL_KINDS.map((kind) => [kind, !muted.includes(kind)]),
  ) as NotificationSettings;
}

export async function changeSettings(
  ctx: Context,
  userId: string,
  changes: Partial<NotificationSettings>,
): Promise<NotificationSettings> {
  for (const kind of OPTIONAL_KINDS.filter((kind) => kind in changes)) {
    await notifications.setMuted(ctx.db, { userId, kind }, !changes[kind]);
  }
  return getSettings(ctx, userId);
}
