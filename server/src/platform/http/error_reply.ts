import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';
import type { FastifyBaseLogger } from 'fastify';
import { ApiError, conflict, invalid, tooLarge, unavailable } from './errors.ts';

const FOREIGN_KEY_VIOLATION = '23503';
/** PostgreSQL's classes for a value out of range or of the wrong form, and for one too large to index. */
const UNSTORABLE_VALUE = /^(22|54)\w{3}$/;
const DISK_FULL = /^(ENOSPC|EDQUOT|53100)$/;
const AWAY =
  /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENOTFOUND|EAI_AGAIN|53300|57P0\d|08\w{3})$/;
/** The driver gives these no code. */
const CONNECTION_LOST =
  /^(Connection terminated|timeout exceeded when trying to connect|Client .* not queryable)/;

type Thrown = NodeJS.ErrnoException & { statusCode?: number };

export function toApiError(error: unknown, log: FastifyBaseLogger): ApiError {
  if (error instanceof ApiError) return error;
  const { statusCode, syscall, message = '', ...thrown } = Object(error) as Thrown;
  const code = String(thrown.code);
  if (code.startsWith('FST_') && statusCode && statusCode < 500) {
    return statusCode === 413 ? tooLarge('The request is too large.') : invalid('invalid', message);
  }
  if (code === FOREIGN_KEY_VIOLATION)
    return conflict('just_removed', 'Something that this refers to was just removed. Nothing was saved.');
  log.error({ err: error }, 'request failed');
  // Logged all the same, because a schema should have refused it and named the field.
  if (UNSTORABLE_VALUE.test(code))
    return invalid('invalid', 'A value is too large, or not in a form that can be stored.');
  if (DISK_FULL.test(code))
    return new ApiError(
      507,
      'storage_full',
      "The server's storage is full. Nothing was saved; try again later.",
      {
        retryAfterSeconds: 60,
      },
    );
  if (syscall === 'connect' || AWAY.test(code) || CONNECTION_LOST.test(message))
    return unavailable('unavailable', 'The server is briefly unavailable. Try again.');
  return new ApiError(500, 'server_error', 'Something went wrong on our side. Try again.');
}

/** For what is not even HTTP. The reply says that the connection ends, or a proxy would send its next request down it. */
export function refuseUnreadable(error: NodeJS.ErrnoException, socket: Socket): void {
  const { status, body } =
    error.code === 'HPE_HEADER_OVERFLOW'
      ? new ApiError(431, 'too_large', 'The address or the headers are too long.')
      : new ApiError(400, 'invalid', 'The request could not be read.');
  const json = JSON.stringify(body);
  const head = `HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\nconnection: close\r\ncontent-type: application/json\r\ncontent-length: ${json.length}`;
  if (socket.writable) socket.write(`${head}\r\n\r\n${json}`);
  socket.destroy();
}
