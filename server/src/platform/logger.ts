import { pino, type DestinationStream, type Logger } from 'pino';
import type { Config } from './config.ts';

/** Errors from the database and from HTTP clients carry rows and headers, so only these fields are kept. */
function describeError(error: unknown): object {
  const { name, message, stack, code } = Object(error) as NodeJS.ErrnoException;
  return { name, message, code, stack };
}

export function createLogger(config: Config, destination?: DestinationStream): Logger {
  const level = config.LOG_LEVEL ?? (config.mode === 'deployment' ? 'info' : 'warn');
  return pino({ level, serializers: { err: describeError } }, destination);
}
