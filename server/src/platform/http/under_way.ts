import type { Context } from '../context.ts';
import { defineResource } from '../resources.ts';

const running = defineResource(() => new Set<Promise<unknown>>());

/** Fastify waits only for open connections when it closes, but a request goes on after its client hangs up. */
export function underWay<Result>(ctx: Context, request: Promise<Result>): Promise<Result> {
  running(ctx).add(request);
  return request.finally(() => running(ctx).delete(request));
}

export function requestsFinished(ctx: Context): Promise<unknown> {
  return Promise.allSettled(running(ctx));
}
