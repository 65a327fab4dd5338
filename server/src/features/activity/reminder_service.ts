import { linkOf, type OptionalKind } from '@vitrine/domain/core/notification_kinds';
import { ENDING_SOON_MINUTES } from '@vitrine/domain/market/market_rules';
import { MAX_REMINDERS, PAYMENT_REMINDER_HOURS, type Reminder } from '@vitrine/domain/market/reminders';
import { getSettings } from '#features/notifications/public.ts';
import { HOUR, MINUTE } from '#platform/clock.ts';
import type { Context } from '#platform/context.ts';
import { listEndings, listUnpaid } from './reminder_repository.ts';

interface Planned {
  kind: OptionalKind;
  refId: string;
  atMs: number;
  text: string;
}

async function planReminders(ctx: Context, userId: string): Promise<Planned[]> {
  const planned: Planned[] = [];
  for (const { id: refId, title, dueAt, leads } of await listEndings(ctx.db, userId, MAX_REMINDERS)) {
    const soon = `“${title}” ends within ${ENDING_SOON_MINUTES} minutes.`;
    planned.push({ kind: 'ending_soon', refId, atMs: +dueAt - ENDING_SOON_MINUTES * MINUTE, text: soon });
    // A phone that stays closed never hears of the order, so the leader is sent to look.
    const over = `Time is up for “${title}”. See whether you won.`;
    if (leads) planned.push({ kind: 'ending_soon', refId, atMs: +dueAt, text: over });
  }
  for (const { id: refId, dueAt } of await listUnpaid(ctx.db, userId, MAX_REMINDERS)) {
    const text = `You have ${PAYMENT_REMINDER_HOURS} hours left to pay for an order.`;
    planned.push({ kind: 'order_update', refId, atMs: +dueAt - PAYMENT_REMINDER_HOURS * HOUR, text });
  }
  return planned;
}

export async function listReminders(ctx: Context, userId: string): Promise<{ reminders: Reminder[] }> {
  const wanted = await getSettings(ctx, userId);
  const reminders = (await planReminders(ctx, userId))
    .filter(({ kind, atMs }) => wanted[kind] && atMs > +ctx.clock.now())
    .toSorted((a, b) => a.atMs - b.atMs)
    .slice(0, MAX_REMINDERS)
    .map((plan) => ({ at: new Date(plan.atMs).toISOString(), text: plan.text, link: linkOf(plan) }));
  return { reminders };
}
