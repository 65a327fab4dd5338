import { hash } from 'node:crypto';
import type { ContactWithCode, Me } from '@vitrine/domain/core/accounts';
import type { Context } from '#platform/context.ts';
import { newId, randomToken } from '#platform/ids.ts';
import { disconnect, sessionRoom } from '#platform/realtime/realtime.ts';
import type { Session } from '#platform/http/viewer.ts';
import { redeemCode, type Caller } from './code_service.ts';
import { ensureLogin } from './login_repository.ts';
import { deleteSession, deleteSessionsOf, findSession, insertSession } from './session_repository.ts';
import { findMe } from './user_service.ts';

const tokenHash = (token: string): string => hash('sha256', token, 'base64url');

export function authenticate(ctx: Context, token: string): Promise<Session | undefined> {
  return findSession(ctx.db, { tokenHash: tokenHash(token) });
}

export async function signIn(
  ctx: Context,
  caller: Caller,
  attempt: ContactWithCode,
): Promise<{ token: string; user: Me | null }> {
  const login = await redeemCode(ctx, caller, attempt);
  const authId = await ensureLogin(ctx.db, { ...login, authId: newId() });
  const token = randomToken(32);
  await insertSession(ctx.db, {
    id: newId(),
    tokenHash: tokenHash(token),
    authId,
    createdAt: ctx.clock.now(),
  });
  return { token, user: (await findMe(ctx, authId)) ?? null };
}

export async function signOut(ctx: Context, session: Session): Promise<void> {
  await deleteSession(ctx.db, session.id);
  await disconnect(ctx, sessionRoom(session.id));
}

export async function endSessions(ctx: Context, authId: string, keptId?: string): Promise<void> {
  for (const { id } of await deleteSessionsOf(ctx.db, authId, keptId)) await disconnect(ctx, sessionRoom(id));
}
