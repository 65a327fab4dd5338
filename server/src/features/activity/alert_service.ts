import type { Page, PageQuery } from '@vitrine/domain/core/common';
import { reactionText, type ReactionKind } from '@vitrine/domain/core/notification_kinds';
import { notificationCreated, type Notification } from '@vitrine/domain/core/notifications';
import { mailDueDigests, notificationView } from '#features/notifications/public.ts';
import type { Context } from '#platform/context.ts';
import { mediaUrl } from '#platform/http/media_urls.ts';
import { pageById } from '#platform/http/paging.ts';
import { emit, userRoom } from '#platform/realtime/realtime.ts';
import * as alerts from './alert_repository.ts';

function alertView(ctx: Context, { reaction, ...row }: alerts.AlertRow): Notification {
  if (!reaction) return notificationView(row);
  const { about, people, latest } = reaction;
  return {
    ...notificationView(row),
    text: reactionText(row.kind as ReactionKind, { people, handle: latest.handle, title: about.title }),
    excerpt: latest.excerpt,
    photoUrl: about.photo && mediaUrl(ctx, about.photo),
  };
}

export function listAlerts(ctx: Context, userId: string, query: PageQuery): Promise<Page<Notification>> {
  return pageById(
    query,
    (slice) => alerts.listAlerts(ctx.db, userId, slice),
    (row) => alertView(ctx, row),
  );
}

export function countUnread(ctx: Context, userId: string): Promise<{ count: number }> {
  return alerts.countUnread(ctx.db, userId);
}

export async function pushAlert(ctx: Context, { userId, id }: { userId: string; id: string }): Promise<void> {
  const row = await alerts.findAlert(ctx.db, userId, id);
  if (row) await emit(ctx, userRoom(userId), notificationCreated, alertView(ctx, row));
}

export function sendDigests(ctx: Context): Promise<number> {
  return mailDueDigests(ctx, async (userId, since) =>
    (await alerts.listForDigest(ctx.db, userId, since)).map((row) => alertView(ctx, row)),
  );
}
