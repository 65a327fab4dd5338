import { listingChanged } from '@vitrine/domain/market/listings';
import type { Socket } from 'socket.io';
import type { Context } from '#platform/context.ts';
import { afterCommit } from '#platform/database/transaction.ts';
import { emit, userRoom } from '#platform/realtime/realtime.ts';
import { openListingIds, visibleIds } from './repository.ts';

const PREFIX = 'listing:';
export const listingRoom = (id: string): string => PREFIX + id;

export async function followOnly(
  ctx: Context,
  viewerId: string,
  socket: Socket,
  wanted: string[],
): Promise<{ ids: string[] }> {
  const ids = await visibleIds(ctx.db, viewerId, wanted);
  for (const room of [...socket.rooms]) if (room.startsWith(PREFIX)) await socket.leave(room);
  if (socket.connected) await socket.join(ids.map(listingRoom));
  return { ids };
}

export async function stopFollowingSeller(ctx: Context, viewerId: string, sellerId: string): Promise<void> {
  const rooms = (await openListingIds(ctx.db, sellerId)).map(listingRoom);
  if (rooms.length > 0) await afterCommit(ctx, () => ctx.io.in(userRoom(viewerId)).socketsLeave(rooms));
}

export function announceChange(ctx: Context, listingId: string): Promise<void> {
  return emit(ctx, listingRoom(listingId), listingChanged, { listingId });
}

const MANY_CHANGED = 'listings:changed';

function tellOwnFollowers({ io }: Context, ids: string[]): void {
  for (const listingId of ids) io.local.to(listingRoom(listingId)).emit(listingChanged.name, { listingId });
}

/** One message between servers, however many listings there are. */
export function announceChanges(ctx: Context, ids: string[]): Promise<void> {
  return afterCommit(ctx, (ctx) => {
    tellOwnFollowers(ctx, ids);
    if (ids.length > 0) ctx.io.serverSideEmit(MANY_CHANGED, ids);
  });
}

export function relayChanges(ctx: Context): void {
  ctx.io.on(MANY_CHANGED, (ids: string[]) => tellOwnFollowers(ctx, ids));
}
