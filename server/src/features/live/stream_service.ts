import { liveRelay, type Peer } from '#adapters/live_relay.ts';
import { enforceRateLimit, type RateLimit } from '#platform/http/rate_limit.ts';
import { MINUTE } from '#platform/clock.ts';
import type { Context } from '#platform/context.ts';
import { conflict } from '#platform/http/errors.ts';
import { listAudience } from './audience_repository.ts';
import { join } from './audience_service.ts';
import { getRunningLive, requireHost } from './service.ts';
import { listRunningIds } from './repository.ts';

const CONNECTING: RateLimit = {
  name: 'live-connect',
  limit: 90,
  windowMs: MINUTE,
  message: 'You have reconnected too often. Wait a minute.',
};

export async function connectStream(
  ctx: Context,
  role: 'publish' | 'watch',
  peer: Peer,
  offer: string,
): Promise<{ sdp: string }> {
  const live = await getRunningLive(ctx, peer.userId, peer.liveId);
  if (role === 'publish') requireHost(live, peer.userId);
  if (live.source !== 'camera')
    throw conflict('test_clip', 'This live shows the test clip, and has no stream.');
  await enforceRateLimit(ctx, CONNECTING, peer.userId);
  await join(ctx, peer);
  return { sdp: await liveRelay(ctx).connect(role, peer, offer) };
}

/** Only a running live's audience stays on the relay, whichever server ended it, blocked or suspended someone. */
export async function cutOffStrangers(ctx: Context): Promise<number> {
  const relay = liveRelay(ctx);
  const byLive = Map.groupBy(await relay.connections(), (connection) => connection.liveId);
  if (byLive.size === 0) return 0;
  const running = await listRunningIds(ctx.db, [...byLive.keys()]);
  for (const [liveId, connections] of byLive) {
    const welcome = new Set(running.includes(liveId) ? await listAudience(ctx.db, liveId, null) : []);
    for (const { id, userId } of connections) if (!welcome.has(userId)) await relay.disconnect(id);
  }
  return 0;
}
