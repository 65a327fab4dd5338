import { Timestamp } from '@vitrine/domain/core/common';
import { defineRoutes } from '@vitrine/domain/core/route';
import { z } from 'zod';
import type { Area } from '#platform/area.ts';
import { advanceClockOffset } from '#platform/database/installation_repository.ts';
import { notFound } from '#platform/http/errors.ts';
import { handle } from '#platform/http/handler.ts';
import { isFromThisMachine } from '#platform/http/loopback.ts';
import type { Sweeper } from '#platform/work/sweeper.ts';

const TEN_YEARS_IN_SECONDS = 10 * 366 * 24 * 3600;

const { advance } = defineRoutes('server', {
  advance: {
    method: 'POST',
    path: '/local/clock',
    summary: 'With TEST_CLOCK=1, move the clock on and run what is due',
    access: 'anyone',
    slow: true,
    body: z.object({ advanceSeconds: z.number().min(0).max(TEN_YEARS_IN_SECONDS) }),
    response: z.object({ now: Timestamp }),
  },
});

export function testClockArea(sweeper: () => Sweeper): Area {
  return {
    routes: [
      handle(advance, async ({ ctx, body, request }) => {
        if (!ctx.config.TEST_CLOCK || ctx.config.mode !== 'local' || !isFromThisMachine(request))
          throw notFound('page');
        ctx.clock.offsetMs = await advanceClockOffset(ctx.db, Math.round(body.advanceSeconds * 1000));
        await sweeper().runDue();
        return { now: ctx.clock.now().toISOString() };
      }),
    ],
  };
}
