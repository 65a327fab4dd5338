import {
  LIVE_ABSENCE_MS,
  liveChanged,
  liveCommented,
  liveViewersChanged,
  type LiveComment,
  type LiveSession,
} from '@vitrine/domain/social/live';
import DataLoader from 'dataloader';
import type { Peer } from '#adapters/live_relay.ts';
import { getPerson } from '#features/people/public.ts';
import { enforceRateLimit, type RateLimit } from '#platform/http/rate_limit.ts';
import { MINUTE, SECOND } from '#platform/clock.ts';
import type { Context } from '#platform/context.ts';
import { defineResource } from '#platform/resources.ts';
import { newId } from '#platform/ids.ts';
import { emit, userRoom } from '#platform/realtime/realtime.ts';
import * as audience from './audience_repository.ts';
import { tellAudience } from './broadcast.ts';
import { runningLiveOf, updateLive } from './repository.ts';
import { getLive, getRunningLive } from './service.ts';

const COMMENTING: RateLimit = {
  name: 'live-chat',
  limit: 30,
  windowMs: MINUTE,
  message: 'You are commenting too fast. Wait a minute.',
};

/** Joins and heartbeats that come this close together share their queries. */
const GATHER_MS = 25;
/** A comment goes to every viewer, so the larger the audience, the fewer a second. */
const DELIVERIES_A_SECOND = 6000;

const recountDue = defineResource(() => new Set<string>());

function noteChanged(ctx: Context, viewers: Pick<Peer, 'liveId'>[]): void {
  for (const { liveId } of viewers) recountDue(ctx).add(liveId);
}

/** Resolves to 0 whatever it did, so that an audience hears once a second however many come and go. */
export async function announceCounts(ctx: Context): Promise<number> {
  for (const liveId of [...recountDue(ctx)]) {
    recountDue(ctx).delete(liveId);
    const counts = await audience.recountViewers(ctx.db, liveId);
    if (counts) await tellAudience(ctx, { liveId }, liveViewersChanged, { liveId, ...counts });
  }
  return 0;
}

/** The live, by the id of each person who has a place in it. */
async function seat(ctx: Context, liveId: string, userIds: string[]): Promise<Map<string, LiveSession>> {
  const seated = await audience.seatViewers(ctx.db, liveId, userIds, ctx.clock.after(LIVE_ABSENCE_MS));
  if (!seated[0]) return new Map();
  if (seated.some(({ isNew }) => isNew)) {
    await audience.recountViewers(ctx.db, liveId);
    noteChanged(ctx, [{ liveId }]);
  }
  const live = await getLive(ctx, null, liveId);
  return new Map(seated.map(({ userId }) => [userId, live]));
}

const usher = defineResource(
  (ctx) =>
    new DataLoader<Peer, LiveSession | undefined>(
      (peers) => {
        const seating = new Map<string, Promise<Map<string, LiveSession>>>();
        for (const [liveId, party] of Map.groupBy(peers, (peer) => peer.liveId)) {
          const userIds = party.map((peer) => peer.userId);
          seating.set(liveId, seat(ctx, liveId, userIds));
        }
        return Promise.all(
          peers.map(async ({ liveId, userId }) =>
            seating.get(liveId)?.then(
              (seated) => seated.get(userId),
              (error: Error) => error,
            ),
          ),
        );
      },
      { cache: false, batchScheduleFn: (run) => setTimeout(run, GATHER_MS) },
    ),
);

/** Also the heartbeat: the host's keeps the live going, and a viewer's keeps them counted. */
export async function join(ctx: Context, peer: Peer): Promise<LiveSession> {
  const { liveId, userId } = peer;
  const live = (await usher(ctx).load(peer)) ?? (await getLive(ctx, userId, liveId));
  if (live.hostId === userId && live.status === 'live')
    await updateLive(ctx.db, liveId, { absentAt: ctx.clock.after(LIVE_ABSENCE_MS) });
  return live;
}

/** With no `liveId`, they leave every live. */
export async function leave(ctx: Context, viewer: { userId: string; liveId?: string }): Promise<void> {
  noteChanged(ctx, await audience.deleteViewers(ctx.db, viewer));
}

export async function turnAway(ctx: Context, hostId: string, userId: string): Promise<void> {
  const liveId = await runningLiveOf(ctx.db, hostId);
  if (!liveId) return;
  await leave(ctx, { liveId, userId });
  await emit(ctx, userRoom(userId), liveChanged, { liveId });
}

export async function dropAbsentViewers(ctx: Context): Promise<number> {
  const absent = await audience.deleteAbsentViewers(ctx.db, ctx.clock.now());
  noteChanged(ctx, absent);
  return absent.length;
}

function chatPace(viewerCount: number): RateLimit {
  return {
    name: 'live-chat-pace',
    limit: Math.ceil(DELIVERIES_A_SECOND / (viewerCount + 1)),
    windowMs: SECOND,
    message: 'The chat is busy. Send it again in a moment.',
  };
}

/** Comments are passed on and never stored. */
export async function comment(ctx: Context, { liveId, userId }: Peer, text: string): Promise<LiveComment> {
  const { hostId, viewerCount } = await getRunningLive(ctx, userId, liveId);
  await enforceRateLimit(ctx, COMMENTING, userId);
  if (userId !== hostId) await enforceRateLimit(ctx, chatPace(viewerCount), liveId);
  const said = { id: newId(), liveId, text, author: await getPerson(ctx, userId, userId) };
  await tellAudience(ctx, { liveId, speakerId: userId }, liveCommented, said);
  return said;
}
