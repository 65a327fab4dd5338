import { DAY, HOUR } from '#platform/clock.ts';
import type { Context } from '#platform/context.ts';
import { mailNews, MAILS_AT_ONCE, type News } from './letters.ts';
import { leaseDueDigests, postponeDigest } from './settings_repository.ts';

export function nextDigest({ clock }: Context): { digestSince: Date; digestAt: Date } {
  return { digestSince: clock.now(), digestAt: clock.after(7 * DAY) };
}

export async function mailDueDigests(
  ctx: Context,
  readNews: (userId: string, since: Date) => Promise<News[]>,
): Promise<number> {
  const next = nextDigest(ctx);
  const due = await leaseDueDigests(ctx.db, ctx.clock.now(), ctx.clock.after(HOUR), MAILS_AT_ONCE);
  await Promise.all(
    due.map(async ({ userId, digestSince }) => {
      if (await mailNews(ctx, userId, 'digest', await readNews(userId, digestSince)))
        await postponeDigest(ctx.db, userId, next);
    }),
  );
  return due.length;
}
