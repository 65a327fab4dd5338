import {
  LIVE_ABSENCE_MS,
  liveChanged,
  liveCommented,
  liveViewersChanged,
  type LiveComment,
  type LiveSession,
} from '@vitrine/domain/social/live';
import type { Peer } from '#adapters/live_relay.ts';
import { getPerson } from '#features/people/public.ts';
import { enforceRateLimit, type RateLimit } from '#platform/http/rate_limit.ts';
import { MINUTE } from '#platform/clock.ts';
import type { Context } from '#platform/context.ts';
import { transaction } from '#platform/database/transaction.ts';
import { newId } from '#platform/ids.ts';
import { emit, userRoom } from '#platform/realtime/realtime.ts';
import * as audience from './audience_repository.ts';
import { lockLive, runningLiveOf, updateLive } from './repository.ts';
import { getLive, getRunningLive } from './service.ts';

const COMMENTING: RateLimit = {
  name: 'live-chat',
  limit: 30,
  windowMs: MINUTE,
  message: 'You are commenting too fast. Wait a minute.',
};

async function announceCounts(ctx: Context, changed: Peer[]): Promise<void> {
  for (const liveId of new Set(changed.map((viewer) => viewer.liveId))) {
    const counts = await audience.recountViewers(ctx.db, liveId);
    const present = await audience.listAudience(ctx.db, liveId, null);
    if (counts) await emit(ctx, present.map(userRoom), liveViewersChanged, { liveId, ...counts });
  }
}

/** Also the heartbeat: the host's keeps the live going, and a viewer's keeps them counted. */
export function join(ctx: Context, peer: Peer): Promise<LiveSession> {
  const { liveId, userId } = peer;
  return transaction(ctx, async (ctx) => {
    await lockLive(ctx.db, liveId);
    const live = await getLive(ctx, userId, liveId);
    if (live.status === 'ended') return live;
    const absentAt = ctx.clock.after(LIVE_ABSENCE_MS);
    if (live.hostId === userId) {
      await updateLive(ctx.db, liveId, { absentAt });
      return live;
    }
    if (!(await audience.upsertViewer(ctx.db, { ...peer, absentAt }))) return live;
    await announceCounts(ctx, [peer]);
    return getLive(ctx, userId, liveId);
  });
}

/** With no `liveId`, they leave every live. */
export async function leave(ctx: Context, viewer: { userId: string; liveId?: string }): Promise<void> {
  await announceCounts(ctx, await audience.deleteViewers(ctx.db, viewer));
}

export async function turnAway(ctx: Context, hostId: string, userId: string): Promise<void> {
  const liveId = await runningLiveOf(ctx.db, hostId);
  if (!liveId) return;
  await leave(ctx, { liveId, userId });
  await emit(ctx, userRoom(userId), liveChanged, { liveId });
}

export async function dropAbsentViewers(ctx: Context): Promise<number> {
  const absent = await audience.deleteAbsentViewers(ctx.db, ctx.clock.now());
  await announceCounts(ctx, absent);
  return absent.length;
}

/** Comments are passed on and never stored. */
export async function comment(ctx: Context, { liveId, userId }: Peer, text: string): Promise<LiveComment> {
  await getRunningLive(ctx, userId, liveId);
  await enforceRateLimit(ctx, COMMENTING, userId);
  const said = { id: newId(), liveId, text, author: await getPerson(ctx, userId, userId) };
  await emit(ctx, (await audience.listAudience(ctx.db, liveId, userId)).map(userRoom), liveCommented, said);
  return said;
}
