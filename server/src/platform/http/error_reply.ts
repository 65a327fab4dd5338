import type { FastifyBaseLogger } from 'fastify';
import { ApiError, conflict, invalid, tooLarge } from '../errors.ts';

const FOREIGN_KEY_VIOLATION = '23503';
const DATABASE_AWAY = /^(ECONNREFUSED|ECONNRESET|EPIPE|57P0\d|08\d{3})$/;

export function toApiError(error: unknown, log: FastifyBaseLogger): ApiError {
  if (error instanceof ApiError) return error;
  const {
    statusCode,
    code = '',
    message = '',
  } = error as { statusCode?: number; code?: string; message?: string };
  if (code.startsWith('FST_') && statusCode && statusCode < 500) {
    return statusCode === 413 ? tooLarge('The request is too large.') : invalid('invalid', message);
  }
  if (code === FOREIGN_KEY_VIOLATION)
    return conflict('just_removed', 'Something that this refers to was just removed. Nothing was saved.');
  log.error({ err: error }, 'request failed');
  if (code === 'ENOSPC')
    return new ApiError(
      507,
      'storage_full',
      "The server's storage is full. Nothing was saved; try again later.",
    );
  if (DATABASE_AWAY.test(code))
    return new ApiError(503, 'unavailable', 'The server is briefly unavailable. Try again.');
  return new ApiError(500, 'server_error', 'Something went wrong on our side. Try again.');
}
