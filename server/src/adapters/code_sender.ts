import { createTransport } from 'nodemailer';
import type { Config } from '#platform/startup/config.ts';
import { defineResource } from '#platform/resources.ts';

export interface Login {
  channel: 'email' | 'phone';
  address: string;
}

type Send = (address: string, code: string) => Promise<unknown>;

const TIMEOUT_MS = 10_000;
const wording = (code: string): string => `${code} is your Vitrine code. It works for 10 minutes.`;

function byEmail(smtpUrl: string, config: Config): Send {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  const from =
    config.MAIL_FROM ?? `Vitrine <no-reply@${new URL(config.PUBLIC_URL ?? 'http://localhost').hostname}>`;
  return (to, code) =>
    transport.sendMail({
      from,
      to,
      subject: 'Your Vitrine code',
      text: `${wording(code)}\n\nIf you did not ask for it, ignore this message.`,
    });
}

function bySms(gatewayUrl: string, token: string | undefined): Send {
  return async (to, code) => {
    const response = await fetch(gatewayUrl, {
      method: 'POST',
      headers: { 'content-type': 'application/json', ...(token && { authorization: `Bearer ${token}` }) },
      body: JSON.stringify({ to, text: wording(code) }),
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    if (!response.ok) throw new Error(`The SMS gateway answered ${response.status}.`);
  };
}

/** A channel that the operator has not set up has no sender. */
export const codeSenders = defineResource(({ config }): Partial<Record<Login['channel'], Send>> => ({
  email: config.SMTP_URL ? byEmail(config.SMTP_URL, config) : undefined,
  phone: config.SMS_GATEWAY_URL ? bySms(config.SMS_GATEWAY_URL, config.SMS_GATEWAY_TOKEN) : undefined,
}));
