import type { Route } from '@vitrine/domain/core/route';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { z } from 'zod';
import type { RateLimit } from './rate_limit.ts';
import type { Context } from '../context.ts';
import type { Session, Viewer } from './viewer.ts';
import type { Upload } from './upload.ts';

type Parsed<R, Part extends string> = R extends Record<Part, z.ZodType> ? z.output<R[Part]> : undefined;

export interface Call<R extends Route> {
  ctx: Context;
  viewer: R['access'] extends 'anyone' | 'session' ? Viewer | null : Viewer;
  session: R['access'] extends 'anyone' ? Session | undefined : Session;
  params: Parsed<R, 'params'>;
  query: Parsed<R, 'query'>;
  body: R extends { upload: object } ? Parsed<R, 'body'> | undefined : Parsed<R, 'body'>;
  /** Deleted when the handler ends. */
  file: R extends { upload: object; body: object }
    ? Upload | undefined
    : R extends { upload: object }
      ? Upload
      : undefined;
  request: FastifyRequest;
  /** For a route with `produces`: set headers here, and return the text, buffer or stream. */
  reply: FastifyReply;
}

type Result<R> = R extends { response: z.ZodType }
  ? z.input<R['response']>
  : R extends { produces: string }
    ? unknown
    : void;

interface Options {
  /** Limits how often one account may call. */
  rateLimit?: RateLimit;
  /** One account's calls never read what each other write, so a rush of them can share a transaction. */
  sharesCommit?: true;
}

export interface RouteHandler extends Options {
  route: Route;
  run(call: never): unknown;
}

/** A write runs in one transaction, unless its route is `slow`. */
export function handle<R extends Route>(
  route: R,
  run: (call: Call<R>) => Result<R> | Promise<Result<R>>,
  options: Options = {},
): RouteHandler {
  return { route, run, ...options };
}
