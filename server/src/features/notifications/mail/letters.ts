import type { MailList, Notification } from '@vitrine/domain/core/notifications';
import { formatCount } from '@vitrine/domain/core/wording';
import { isBounce, sendMail } from '#adapters/mail.ts';
import type { Context } from '#platform/context.ts';
import { findRecipient } from './settings_repository.ts';
import { unsubscribeUrl } from './unsubscribe_link.ts';

export type News = Pick<Notification, 'id' | 'text' | 'link'>;

/** How many people one server mails at a time. */
export const MAILS_AT_ONCE = 8;
const MAX_LISTED = 30;

/** Mails the news, newest first, if the user takes that list. Resolves to false when it should be tried again. */
export async function mailNews(ctx: Context, userId: string, list: MailList, news: News[]): Promise<boolean> {
  const [newest, ...others] = news;
  const recipient = await findRecipient(ctx.db, userId);
  if (!newest || !recipient?.address || !recipient[list]) return true;

  const unlisted = news.length - MAX_LISTED;
  const rest = unlisted > 0 ? [{ text: `And ${formatCount(unlisted)} more.`, link: '/activity' }] : [];
  const entries = [...news.slice(0, MAX_LISTED), ...rest].map(
    ({ text, link }) => `${text}\n${ctx.origin()}/app${link}`,
  );
  const headline =
    others.length > 0 ? `${newest.text} (and ${formatCount(others.length)} more)` : newest.text;
  const stop = unsubscribeUrl(ctx, { userId, list });
  try {
    await sendMail(ctx, {
      userId,
      id: newest.id,
      to: recipient.address,
      subject: list === 'digest' ? 'Your week on Vitrine' : headline,
      text: [...entries, `To stop these emails:\n${stop}`].join('\n\n'),
      unsubscribeUrl: stop,
    });
    return true;
  } catch (error) {
    // Not the message, which can quote the address.
    const { code, responseCode } = error as { code?: string; responseCode?: number };
    ctx.log.warn({ code, responseCode }, 'mail not sent');
    return isBounce(error);
  }
}
