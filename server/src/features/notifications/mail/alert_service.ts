import { linkOf, NOTIFICATION_KINDS, type NotificationKind } from '@vitrine/domain/core/notification_kinds';
import { GATHER_MINUTES } from '@vitrine/domain/core/notifications';
import { MINUTE, SECOND } from '#platform/clock.ts';
import type { Context } from '#platform/context.ts';
import { userRoom } from '#platform/realtime/realtime.ts';
import { cancelMailAbout, finishMail, leaseDueAlerts, type LeasedAlert } from './alert_repository.ts';
import { mailNews, MAILS_AT_ONCE } from './letters.ts';

/** Long enough for an open app to say that it has shown the alert. */
const SHOWING_MS = 15 * SECOND;
/** The waits double from a minute, so the last try is some 34 hours after the first. */
const MAX_TRIES = 12;

async function mayHaveAppOpen({ io }: Context, userId: string): Promise<boolean> {
  const { adapter } = io.sockets;
  return adapter.rooms.has(userRoom(userId)) || (await adapter.serverCount()) > 1;
}

/** When a new alert is mailed, unless it is seen first. */
export async function mailTime(ctx: Context, userId: string, kind: NotificationKind): Promise<Date | null> {
  const { mail } = NOTIFICATION_KINDS[kind];
  if (mail === 'at_once') return ctx.clock.after((await mayHaveAppOpen(ctx, userId)) ? SHOWING_MS : 0);
  return mail === 'gathered' ? ctx.clock.after(GATHER_MINUTES * MINUTE) : null;
}

export function markSeen(ctx: Context, userId: string, refId: string): Promise<void> {
  return cancelMailAbout(ctx.db, userId, refId);
}

async function mailAlerts(ctx: Context, userId: string, alerts: LeasedAlert[]): Promise<void> {
  const news = alerts
    .filter((alert) => alert.visible)
    .toSorted((a, b) => (a.id < b.id ? 1 : -1))
    .map((alert) => ({ ...alert, link: linkOf(alert) }));
  const settled = await mailNews(ctx, userId, 'alerts', news);
  const finished = alerts.filter(({ mailTries }) => settled || mailTries >= MAX_TRIES);
  await finishMail(
    ctx.db,
    finished.map(({ id }) => id),
  );
}

export async function mailDueAlerts(ctx: Context): Promise<number> {
  const alerts = await leaseDueAlerts(ctx.db, ctx.clock.now(), MAILS_AT_ONCE);
  const byUser = Map.groupBy(alerts, (alert) => alert.userId);
  await Promise.all([...byUser].map(([userId, theirs]) => mailAlerts(ctx, userId, theirs)));
  return alerts.length;
}
