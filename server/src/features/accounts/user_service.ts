import { accountChanged, type Me } from '@vitrine/domain/core/accounts';
import type { Context } from '#platform/context.ts';
import { isUniqueViolation } from '#platform/database/connection.ts';
import { conflict, found } from '#platform/http/errors.ts';
import { newId } from '#platform/ids.ts';
import { emit, userRoom } from '#platform/realtime/realtime.ts';
import type { Session } from '#platform/http/viewer.ts';
import { findUser, insertUser, updateUser, type UserChanges } from './user_repository.ts';
import { meView } from './views.ts';

export async function findMe(ctx: Context, authId: string): Promise<Me | undefined> {
  const row = await findUser(ctx.db, { authId });
  return row && meView(ctx, row);
}

export async function getAccount(ctx: Context, id: string): Promise<Me> {
  return meView(ctx, found(await findUser(ctx.db, { id }), 'account'));
}

export async function register(ctx: Context, session: Session, handle: string): Promise<Me> {
  const id = newId();
  try {
    await insertUser(ctx.db, {
      id,
      authId: session.authId,
      handle,
      displayName: handle,
      createdAt: ctx.clock.now(),
    });
  } catch (error) {
    if (isUniqueViolation(error, 'users_auth_id_key'))
      throw conflict('has_handle', 'This account already has a handle.');
    if (!isUniqueViolation(error, 'users_handle_key')) throw error;
    const message = 'That handle is taken. Try another.';
    throw conflict('handle_taken', message, { fields: { handle: message } });
  }
  return getAccount(ctx, id);
}

/** How higher areas change an account: its profile or its payout state. */
export async function changeAccount(ctx: Context, id: string, changes: UserChanges): Promise<Me> {
  await updateUser(ctx.db, id, changes);
  return getAccount(ctx, id);
}

export async function changeStanding(
  ctx: Context,
  id: string,
  standing: Pick<UserChanges, 'suspended' | 'deletionRequested'>,
): Promise<void> {
  await updateUser(ctx.db, id, standing);
  await emit(ctx, userRoom(id), accountChanged, {});
}
