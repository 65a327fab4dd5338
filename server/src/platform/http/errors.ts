import type { ErrorBody } from '@vitrine/domain/core/common';
import type { z } from 'zod';

type Details = Record<string, unknown>;

/** A refusal that the caller is meant to read. Anything else that is thrown answers 500. */
export class ApiError extends Error {
  readonly status: number;
  readonly body: ErrorBody;

  constructor(status: number, code: string, message: string, details: Details = {}) {
    super(message);
    this.status = status;
    this.body = { code, message, ...details };
  }
}

export const unauthenticated = (message = 'Sign in first.'): ApiError =>
  new ApiError(401, 'unauthenticated', message);

export const forbidden = (code: string, message: string): ApiError => new ApiError(403, code, message);

/** Also the answer for whatever the viewer may not see. */
export const notFound = (thing: string): ApiError =>
  new ApiError(404, 'not_found', `This ${thing} does not exist, or is not shared with you.`);

export const conflict = (code: string, message: string, details?: Details): ApiError =>
  new ApiError(409, code, message, details);

export const tooLarge = (message: string): ApiError => new ApiError(413, 'too_large', message);

export const invalid = (code: string, message: string, details?: Details): ApiError =>
  new ApiError(422, code, message, details);

export const invalidField = (field: string, message: string): ApiError =>
  invalid('invalid', message, { fields: { [field]: message } });

export const unavailable = (code: string, message: string): ApiError =>
  new ApiError(503, code, message, { retryAfterSeconds: 2 });

export function found<Value>(value: Value | null | undefined, thing: string): Value {
  if (value == null) throw notFound(thing);
  return value;
}

export function invalidInput(error: z.ZodError): ApiError {
  const problems = error.issues.slice(0, 20).map((issue) => [issue.path.join('.'), issue.message] as const);
  const [field, message] = problems[0] ?? ['', 'The request is not valid.'];
  return invalid('invalid', field ? `${field}: ${message}` : message, {
    fields: Object.fromEntries(problems.toReversed()),
  });
}
