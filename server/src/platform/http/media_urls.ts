import { DAY } from '../clock.ts';
import type { Context } from '../context.ts';
import type { MediaLink } from '../database/media_links_sql.ts';
import { isSigned, sign } from '../signing.ts';

type Signable = Pick<MediaLink, 'id' | 'epoch'>;

export const signingDay = (ctx: Context): number => Math.floor(ctx.clock.now().getTime() / DAY);
const message = ({ id, epoch }: Signable, day: number): string => `media:${id}:${epoch}:${day}`;

/** Only for a viewer who passed the access check. The URL is the same all day, and works through the next. */
export function mediaUrl(ctx: Context, link: Signable, size = 'large'): string {
  return `/media/${link.id}/${size}?s=${sign(ctx, message(link, signingDay(ctx)))}`;
}

export function isCurrentSignature(ctx: Context, link: Signable, signature: string): boolean {
  return [0, 1].some((daysAgo) => isSigned(ctx, message(link, signingDay(ctx) - daysAgo), signature));
}
