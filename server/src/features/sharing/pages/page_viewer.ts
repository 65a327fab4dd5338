import { parseCookie, stringifySetCookie } from 'cookie';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { requireVisiblePerson } from '#features/people/public.ts';
import type { Context } from '#platform/context.ts';
import type { Viewer } from '#platform/http/viewer.ts';
import { isSigned, sign } from '#platform/signing.ts';
import { findUserOfSession } from '../audience_repository.ts';

const COOKIE = 'vitrine_viewer';
const YEAR_IN_SECONDS = 365 * 24 * 3600;

/** A browser sends no token with a page, so this names its session. It can only shut a page, and opens nothing. */
export function rememberViewer(ctx: Context, reply: FastifyReply, sessionId: string): void {
  const cookie = stringifySetCookie({
    name: COOKIE,
    value: `${sessionId}.${sign(ctx, `viewer:${sessionId}`)}`,
    path: '/',
    maxAge: YEAR_IN_SECONDS,
    httpOnly: true,
    sameSite: 'lax',
    secure: ctx.origin().startsWith('https:'),
  });
  reply.header('set-cookie', cookie);
}

async function rememberedViewer(ctx: Context, { headers }: FastifyRequest): Promise<string | undefined> {
  const [sessionId = '', signature = ''] = parseCookie(headers.cookie ?? '')[COOKIE]?.split('.') ?? [];
  return isSigned(ctx, `viewer:${sessionId}`, signature) ? findUserOfSession(ctx.db, sessionId) : undefined;
}

export async function refuseIfBlocked(
  { ctx, viewer, request }: { ctx: Context; viewer: Viewer | null; request: FastifyRequest },
  ownerId: string,
): Promise<void> {
  const viewerId = viewer?.id ?? (await rememberedViewer(ctx, request));
  if (viewerId) await requireVisiblePerson(ctx, viewerId, ownerId);
}
