import type { Access } from '@vitrine/domain/core/route';
import type { Context } from '../context.ts';
import { ApiError, forbidden, unauthenticated } from './errors.ts';

export interface Viewer {
  id: string;
  handle: string;
  role: 'user' | 'moderator';
  suspended: boolean;
  deletionRequested: boolean;
}

export interface Session {
  id: string;
  authId: string;
  /** Null until a handle is chosen. */
  user: Viewer | null;
}

export type Authenticate = (ctx: Context, token: string) => Promise<Session | undefined>;

export function checkAccess(access: Access, session: Session | undefined): void {
  if (!session) {
    if (access === 'anyone') return;
    throw unauthenticated();
  }
  const { user } = session;
  if (access === 'session') return;
  if (!user) {
    if (access === 'anyone') return;
    throw new ApiError(403, 'handle_required', 'Choose a handle first.');
  }
  if (access === 'account' || access === 'anyone') return;
  if (user.suspended) throw forbidden('suspended', 'This account is suspended.');
  if (user.deletionRequested) throw forbidden('deletion_requested', 'This account is being deleted.');
  if (access === 'moderator' && user.role !== 'moderator')
    throw forbidden('moderators_only', 'Only moderators can do this.');
}
