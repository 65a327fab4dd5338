import { createTransport } from 'nodemailer';
import type { Context } from '#platform/context.ts';
import { defineHook, runHook } from '#platform/hooks.ts';
import { defineResource } from '#platform/resources.ts';

export interface Mail {
  /** Whose account it is about, whichever address it goes to. */
  userId: string;
  to: string;
  subject: string;
  text: string;
  /** The same on every try, so that a mailbox can drop a second copy. */
  id?: string;
  unsubscribeUrl?: string;
}

export const SEND_TIMEOUT_MS = 10_000;

export const mailSent = defineHook<Mail>('mailSent');

const ownHost = (ctx: Context): string => new URL(ctx.origin()).hostname;

/** The operator's own server, if they have named one. */
export const smtp = defineResource((ctx) =>
  ctx.config.SMTP_URL
    ? createTransport(
        { url: ctx.config.SMTP_URL, connectionTimeout: SEND_TIMEOUT_MS, socketTimeout: SEND_TIMEOUT_MS },
        { from: ctx.config.MAIL_FROM ?? `Vitrine <no-reply@${ownHost(ctx)}>` },
      )
    : undefined,
);

/** Waits on the network and throws if the server does not take it, so call it from a job or a sweep. */
export async function sendMail(ctx: Context, mail: Mail): Promise<void> {
  const { to, subject, text, id, unsubscribeUrl } = mail;
  await smtp(ctx)?.sendMail({
    to,
    subject,
    text,
    messageId: id && `<${id}@${ownHost(ctx)}>`,
    list: unsubscribeUrl ? { unsubscribe: unsubscribeUrl } : undefined,
    headers: {
      'Auto-Submitted': 'auto-generated',
      ...(unsubscribeUrl && { 'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click' }),
    },
  });
  await runHook(ctx, mailSent, mail);
}

/** The address does not take mail, so another try would not help. */
export function isBounce(error: unknown): boolean {
  const { command, responseCode = 0 } = error as { command?: string; responseCode?: number };
  return command === 'RCPT TO' && responseCode >= 500;
}
