import type { MailList } from '@vitrine/domain/core/notifications';
import type { Context } from '#platform/context.ts';
import { sign } from '#platform/signing.ts';

export interface Subscription {
  userId: string;
  list: MailList;
}

export const signed = ({ userId, list }: Subscription): string =>
  `unsubscribe:${JSON.stringify([userId, list])}`;

export function unsubscribeUrl(ctx: Context, subscription: Subscription): string {
  const { userId, list } = subscription;
  return `${ctx.origin()}/unsubscribe/${list}/${userId}/${sign(ctx, signed(subscription))}`;
}
