import type { Page, PageQuery } from '@vitrine/domain/core/common';
import { fillPath } from '@vitrine/domain/core/route';
import {
  LIVE_ABSENCE_MS,
  LIVE_LINK,
  liveChanged,
  type LiveSession,
  type NewLive,
} from '@vitrine/domain/social/live';
import { liveRelay } from '#adapters/live_relay.ts';
import { userSummaryView } from '#features/accounts/public.ts';
import { lockPair } from '#features/people/public.ts';
import { enforceRateLimit, type RateLimit } from '#platform/http/rate_limit.ts';
import { HOUR } from '#platform/clock.ts';
import type { Context } from '#platform/context.ts';
import { transaction } from '#platform/database/transaction.ts';
import { conflict, forbidden, found, unavailable } from '#platform/http/errors.ts';
import { newId } from '#platform/ids.ts';
import { pageById } from '#platform/http/paging.ts';
import { emit, userRoom } from '#platform/realtime/realtime.ts';
import { sweepRows } from '#platform/work/due_rows.ts';
import { deleteViewers } from './audience_repository.ts';
import * as lives from './repository.ts';

const STARTING: RateLimit = {
  name: 'lives',
  limit: 30,
  windowMs: HOUR,
  message: 'You have gone live too often. Try again later.',
};

function liveView(ctx: Context, { absentAt, ...row }: lives.LiveRow): LiveSession {
  return {
    ...row,
    host: userSummaryView(ctx, row.host),
    startedAt: row.startedAt.toISOString(),
    shareUrl: ctx.origin() + fillPath(LIVE_LINK, row),
  };
}

export async function getLive(ctx: Context, viewerId: string | null, id: string): Promise<LiveSession> {
  return liveView(ctx, found(await lives.findLive(ctx.db, viewerId, id), 'live'));
}

export async function getRunningLive(ctx: Context, viewerId: string, id: string): Promise<LiveSession> {
  const live = await getLive(ctx, viewerId, id);
  if (live.status === 'ended') throw conflict('live_ended', 'This live has ended.');
  return live;
}

export function requireHost(live: LiveSession, userId: string): void {
  if (live.hostId !== userId) throw forbidden('not_host', 'Only the host can do that.');
}

export function listFollowedLives(
  ctx: Context,
  viewerId: string,
  query: PageQuery,
): Promise<Page<LiveSession>> {
  return pageById(
    query,
    (slice) => lives.listFollowedLives(ctx.db, viewerId, slice),
    (row) => liveView(ctx, row),
  );
}

async function announce(
  ctx: Context,
  liveId: string,
  hostId: string,
  viewerIds: string[] = [],
): Promise<void> {
  const everyone = [hostId, ...viewerIds, ...(await lives.listFollowerIds(ctx.db, hostId))];
  await emit(ctx, everyone.map(userRoom), liveChanged, { liveId });
}

export function startLive(ctx: Context, hostId: string, { title, canStream }: NewLive): Promise<LiveSession> {
  const source = canStream && liveRelay(ctx).available ? 'camera' : 'test_clip';
  if (source === 'test_clip' && ctx.config.mode === 'deployment')
    throw unavailable('live_unavailable', 'Live video is unavailable here.');
  return transaction(ctx, async (ctx) => {
    await lockPair(ctx.db, hostId, hostId);
    await enforceRateLimit(ctx, STARTING, hostId);
    await endLiveOf(ctx, hostId);
    const id = newId();
    await lives.insertLive(ctx.db, {
      id,
      hostId,
      title,
      source,
      status: 'live',
      viewerPeak: 0,
      startedAt: ctx.clock.now(),
      absentAt: ctx.clock.after(LIVE_ABSENCE_MS),
    });
    await announce(ctx, id, hostId);
    return getLive(ctx, hostId, id);
  });
}

function endLive(ctx: Context, liveId: string): Promise<void> {
  return transaction(ctx, async (ctx) => {
    const live = await lives.updateLive(ctx.db, liveId, { status: 'ended' });
    const viewers = await deleteViewers(ctx.db, { liveId });
    if (live)
      await announce(
        ctx,
        liveId,
        live.hostId,
        viewers.map((viewer) => viewer.userId),
      );
  });
}

export async function endLiveOf(ctx: Context, hostId: string): Promise<void> {
  const id = await lives.runningLiveOf(ctx.db, hostId);
  if (id) await endLive(ctx, id);
}

export async function endOwnLive(ctx: Context, userId: string, id: string): Promise<LiveSession> {
  const live = await getLive(ctx, userId, id);
  requireHost(live, userId);
  if (live.status === 'live') await endLive(ctx, id);
  return getLive(ctx, userId, id);
}

/** Ends it and deletes its record. It checks no access. */
export function removeLive(ctx: Context, id: string): Promise<void> {
  return transaction(ctx, async (ctx) => {
    await endLive(ctx, id);
    await lives.deleteLive(ctx.db, id);
  });
}

export const endAbandonedLives = sweepRows(
  'endAbandonedLives',
  (ctx, setAside) => lives.lockAbandoned(ctx.db, ctx.clock.now(), setAside),
  (ctx, { id }) => endLive(ctx, id),
);
