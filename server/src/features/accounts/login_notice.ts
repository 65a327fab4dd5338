import { sendText, type Login } from '#adapters/code_sender.ts';
import { isBounce, sendMail } from '#adapters/mail.ts';
import type { Context } from '#platform/context.ts';
import { newId } from '#platform/ids.ts';
import { defineJob, enqueue } from '#platform/work/jobs.ts';

interface Notice extends Login {
  id: string;
  userId: string;
  subject: string;
  text: string;
}

export const loginNotice = defineJob<Notice>('tell-of-changed-login');

const NAMES = { email: 'email address', phone: 'phone number' };

/** The old address may have passed to a stranger, who must not learn the new one. */
function masked({ channel, address }: Login): string {
  return channel === 'email' ? address.replace(/^(.).*@/, '$1…@') : `one ending in ${address.slice(-2)}`;
}

/** Tells each address that the account had before. Call it in the transaction that makes the change. */
export async function tellOfChangedLogin(
  ctx: Context,
  user: { id: string; handle: string },
  before: Login[],
  added: Login,
): Promise<void> {
  if (before.some(({ address }) => address === added.address)) return;
  const subject = `Your Vitrine ${NAMES[added.channel]} was changed`;
  const text =
    `The ${NAMES[added.channel]} that signs in to @${user.handle} on Vitrine is now ${masked(added)}. ` +
    `If that was not you, open Settings on a device that is still signed in, change it back and sign out other devices, or contact whoever runs ${ctx.origin()}.`;
  for (const { channel, address } of before)
    await enqueue(ctx, loginNotice, { id: newId(), userId: user.id, channel, address, subject, text });
}

export async function sendLoginNotice(ctx: Context, { channel, address, ...notice }: Notice): Promise<void> {
  if (channel === 'phone') return sendText(ctx, address, notice.text);
  await sendMail(ctx, { ...notice, to: address }).catch((error: unknown) => {
    if (!isBounce(error)) throw error;
  });
}
