import { PURGE_DAYS, type DeletionRequest } from '@vitrine/domain/safety/deletion';
import { DAY, MINUTE } from '#platform/clock.ts';
import type { Context } from '#platform/context.ts';
import { deleteKeysOf } from '#platform/database/idempotency_repository.ts';
import { transaction } from '#platform/database/transaction.ts';
import { conflict, found } from '#platform/http/errors.ts';
import { runHook } from '#platform/hooks.ts';
import { changeStanding, hideUser, lockUser, purgeUser } from '#features/accounts/public.ts';
import { hasUnshippedSale } from '#features/orders/public.ts';
import * as deletions from './repository.ts';

const RETRY_AFTER = 10 * MINUTE;

export async function getRequest(ctx: Context, userId: string): Promise<DeletionRequest> {
  const { requestedAt, purgeAt } = found(await deletions.findRequest(ctx.db, userId), 'request');
  return {
    userId,
    status: 'pending',
    requestedAt: requestedAt.toISOString(),
    purgeAt: purgeAt.toISOString(),
  };
}

export function requestDeletion(ctx: Context, userId: string): Promise<DeletionRequest> {
  return transaction(ctx, async (ctx) => {
    if (found(await lockUser(ctx.db, userId), 'account').deletionRequested) return getRequest(ctx, userId);
    await changeStanding(ctx, userId, { deletionRequested: true });
    await runHook(ctx, hideUser, { userId, reason: 'deletion' });
    // Asked last: unpaid orders are now locked and cancelled, so no payment can slip in behind the answer.
    if (await hasUnshippedSale(ctx, userId))
      throw conflict('unshipped_sales', 'You have a paid sale that is not shipped. Ship or refund it first.');
    const requestedAt = ctx.clock.now();
    const purgeAt = new Date(requestedAt.getTime() + PURGE_DAYS * DAY);
    await deletions.insertRequest(ctx.db, { userId, requestedAt, purgeAt });
    return getRequest(ctx, userId);
  });
}

export async function purgeDueAccounts(ctx: Context): Promise<number> {
  const userId = await deletions.leaseDueRequest(ctx.db, ctx.clock.now(), ctx.clock.after(RETRY_AFTER));
  if (!userId) return 0;
  await transaction(ctx, async (ctx) => {
    const user = await lockUser(ctx.db, userId);
    if (!user) return;
    await runHook(ctx, purgeUser, { userId, authId: user.authId });
    await deleteKeysOf(ctx.db, user.authId);
    await deletions.deleteJobs(ctx.db, userId);
    await deletions.deleteUser(ctx.db, userId);
  });
  return 1;
}
