import { pino, type DestinationStream, type Logger } from 'pino';
import type { Config } from './config.ts';

/** What other programs quote in their messages. */
const SECRETS = new RegExp(
  [
    /(?<=: )".*"/, // a value that PostgreSQL could not read
    /[\w.+:%-]{1,200}@[\w.-]+/, // an email address, or a URL's password
    /\+\d{7,15}/,
    /(?<=Bearer |[?&]\w{1,20}=)[^\s&]+/,
    /(?:_secret|\b[sr]k_(?:live|test)|\bwhsec)_[\w-]+/,
  ]
    .map(({ source }) => source)
    .join('|'),
  'g',
);

const withoutSecrets = (text: unknown): string | undefined =>
  typeof text === 'string' ? text.slice(0, 4000).replace(SECRETS, '[hidden]') : undefined;

/** Errors from the database and from HTTP clients carry rows and headers, so only these fields are kept. */
function describeError(error: unknown): object {
  const { name, message, stack, code } = Object(error) as NodeJS.ErrnoException;
  return { name, message: withoutSecrets(message), code, stack: withoutSecrets(stack) };
}

export function createLogger(config: Config, destination?: DestinationStream): Logger {
  const level = config.LOG_LEVEL ?? (config.mode === 'deployment' ? 'info' : 'warn');
  return pino({ level, serializers: { err: describeError } }, destination);
}
