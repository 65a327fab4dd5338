import { serverRoutes } from '@vitrine/domain/core/server_info';
import type { Area } from './area.ts';
import type { Config } from './startup/config.ts';
import type { Context } from './context.ts';
import { deleteWhenDue } from './database/expiry_repository.ts';
import { readInstallation } from './database/installation_repository.ts';
import { NO_USER_DATA } from './database/policies.ts';
import { handle } from './http/handler.ts';

export function codeChannels(config: Config): ('email' | 'phone')[] {
  const senders = { email: config.SMTP_URL, phone: config.SMS_GATEWAY_URL };
  return (['email', 'phone'] as const).filter((channel) => config.mode !== 'deployment' || senders[channel]);
}

/** Another server may have moved the test clock. */
async function followTestClock({ config, clock, db }: Context): Promise<number> {
  if (config.TEST_CLOCK) {
    const { clockOffsetMs } = await readInstallation(db);
    clock.offsetMs = Math.max(clock.offsetMs, clockOffsetMs);
  }
  return 0;
}

export const platformArea: Area = {
  policies: {
    installation: NO_USER_DATA,
    rateLimits: NO_USER_DATA,
    postponedRemovals: NO_USER_DATA,
    restoredJobs: NO_USER_DATA,
    idempotencyKeys: {
      onItemDeletion: { removedBy: 'erase_replies_with' },
      onAccountDeletion: { removedBy: 'deleteKeysOf and erase_replies_with' },
      onBlock: 'unrelated',
      inExport: { leftOut: 'Copies of replies, kept for retries.' },
      looseIds: { authId: ['users'], shownIds: ['varies'] },
    },
  },
  routes: [
    handle(serverRoutes.health, async ({ ctx }) => {
      await readInstallation(ctx.db);
      return { status: 'ok' as const };
    }),
    handle(serverRoutes.info, ({ ctx: { config, clock } }) => ({
      mode: config.mode,
      sampleData: config.sampleData,
      currency: config.CURRENCY,
      codeChannels: codeChannels(config),
      now: clock.now().toISOString(),
    })),
  ],
  sweeps: [
    followTestClock,
    deleteWhenDue('rateLimits', 'resetsAt'),
    deleteWhenDue('idempotencyKeys', 'expiresAt'),
  ],
};
