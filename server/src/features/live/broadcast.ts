import { setTimeout as sleep } from 'node:timers/promises';
import type { ServerEvent } from '@vitrine/domain/core/event';
import type { z } from 'zod';
import type { Context } from '#platform/context.ts';
import { emit, userRoom } from '#platform/realtime/realtime.ts';
import { defineResource } from '#platform/resources.ts';
import { runQueued } from '#platform/work/queue.ts';
import { listAudience } from './audience_repository.ts';

const SLICE = 100;
const PAUSE_MS = 8;

const air = defineResource(
  () => ({ isOn: true }),
  (state) => (state.isOn = false),
);

/** A slice of the audience at a time, since writing to thousands of sockets at once would hold up every request. */
export function tellAudience<Event extends ServerEvent>(
  ctx: Context,
  { liveId, speakerId = null }: { liveId: string; speakerId?: string | null },
  event: Event,
  payload: z.input<Event['payload']>,
): Promise<void> {
  return runQueued(ctx, `audience ${liveId}`, 1, async () => {
    if (!air(ctx).isOn) return;
    const rooms = (await listAudience(ctx.db, liveId, speakerId)).map(userRoom);
    for (let start = 0; start < rooms.length; start += SLICE) {
      if (start > 0) await sleep(PAUSE_MS);
      if (air(ctx).isOn) await emit(ctx, rooms.slice(start, start + SLICE), event, payload);
    }
  });
}
