import type { Context } from '#platform/context.ts';
import { forbidden, found } from '#platform/http/errors.ts';
import { findStoredCollection, type StoredCollection } from './repository.ts';
import type { Scope } from './scope.ts';

/** What the user cannot see is a 404; what they see but do not own is a 403. */
export function owned<Row extends { ownerId: string }>(
  row: Row | undefined,
  userId: string,
  thing: string,
): Row {
  const visible = found(row, thing);
  if (visible.ownerId !== userId)
    throw forbidden('not_owner', `Only its owner can do that with this ${thing}.`);
  return visible;
}

export async function requireVisibleCollection(
  ctx: Context,
  scope: Scope,
  id: string,
): Promise<StoredCollection> {
  return found(await findStoredCollection(ctx.db, scope, id), 'collection');
}

export async function requireOwnCollection(
  ctx: Context,
  userId: string,
  id: string,
): Promise<StoredCollection> {
  return owned(await findStoredCollection(ctx.db, { viewerId: userId }, id), userId, 'collection');
}

/** Nothing is added to, listed from or changed in it until the caller's transaction ends. */
export async function lockOwnCollection(ctx: Context, userId: string, id: string): Promise<StoredCollection> {
  return owned(await findStoredCollection(ctx.db, { viewerId: userId }, id, true), userId, 'collection');
}
