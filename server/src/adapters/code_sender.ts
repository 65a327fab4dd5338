import type { Context } from '#platform/context.ts';
import type { Transporter } from 'nodemailer';
import { defineResource } from '#platform/resources.ts';
import { SEND_TIMEOUT_MS, smtp } from './mail.ts';

export interface Login {
  channel: 'email' | 'phone';
  address: string;
}

type Send = (address: string, code: string) => Promise<unknown>;

const wording = (code: string): string => `${code} is your Vitrine code. It works for 10 minutes.`;

function byEmail(transport: Transporter): Send {
  return (to, code) =>
    transport.sendMail({
      to,
      subject: 'Your Vitrine code',
      text: `${wording(code)}\n\nIf you did not ask for it, ignore this message.`,
    });
}

/** Does nothing where the operator has named no gateway. */
export async function sendText({ config }: Context, to: string, text: string): Promise<void> {
  const { SMS_GATEWAY_URL, SMS_GATEWAY_TOKEN: token } = config;
  if (!SMS_GATEWAY_URL) return;
  const response = await fetch(SMS_GATEWAY_URL, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...(token && { authorization: `Bearer ${token}` }) },
    body: JSON.stringify({ to, text }),
    signal: AbortSignal.timeout(SEND_TIMEOUT_MS),
  });
  if (!response.ok) throw new Error(`The SMS gateway answered ${response.status}.`);
}

/** A channel that the operator has not set up has no sender. */
export const codeSenders = defineResource((ctx): Partial<Record<Login['channel'], Send>> => {
  const { SMS_GATEWAY_URL } = ctx.config;
  const transport = smtp(ctx);
  return {
    email: transport && byEmail(transport),
    phone: SMS_GATEWAY_URL ? (to, code) => sendText(ctx, to, wording(code)) : undefined,
  };
});
