import type { Route, RouteInput, RouteOutput } from '@vitrine/domain/core/route';

const FRESH_MS = 10_000;

/** By URL. public/early_requests.js asked for these before the app began, and fills in those that succeed. */
const { earlyReplies } = globalThis as { earlyReplies?: Map<string, { askedAt: number; data?: unknown }> };

function urlOf(route: Route, input: unknown): string {
  const given = Object.entries((input as { query?: object }).query ?? {}).filter(
    ([, value]) => value !== undefined,
  );
  return given.length > 0 ? `${route.path}?${new URLSearchParams(given)}` : route.path;
}

/** The reply to this very request, if the page already has it. */
export function earlyReply<R extends Route>(route: R, input: RouteInput<R>): RouteOutput<R> | undefined {
  const reply = earlyReplies?.get(urlOf(route, input));
  return reply && Date.now() - reply.askedAt < FRESH_MS ? (reply.data as RouteOutput<R>) : undefined;
}

/** An early reply stands in for the first such request only, and any write may have outdated it. */
export function takeEarlyReply<R extends Route>(route: R, input: RouteInput<R>): RouteOutput<R> | undefined {
  if (route.method !== 'GET') earlyReplies?.clear();
  const reply = earlyReply(route, input);
  earlyReplies?.delete(urlOf(route, input));
  return reply;
}
