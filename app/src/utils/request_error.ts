import type { ErrorBody } from '@vitrine/domain/core/common';

/** A failed call. `status` is 0 when the server was not reached. */
export class RequestError extends Error {
  readonly status: number;
  readonly body: ErrorBody;

  constructor(status: number, body: ErrorBody) {
    super(body.message);
    this.status = status;
    this.body = body;
  }
}

export function unreachable(): RequestError {
  return new RequestError(0, {
    code: 'unreachable',
    message: 'Vitrine cannot be reached. Check your connection and try again.',
  });
}

/** The server understood and said no, so sending the same again will not help. */
export function isRefusal(error: unknown): error is RequestError {
  return error instanceof RequestError && error.status >= 400 && error.status < 500 && error.status !== 429;
}

export function messageOf(error: unknown): string {
  if (error instanceof RequestError) return Object.values(error.body.fields ?? {})[0] ?? error.message;
  return error instanceof Error ? error.message : 'Something went wrong. Try again.';
}
