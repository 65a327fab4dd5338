import { PURGE_DAYS, type DeletionRequest } from '@vitrine/domain/safety/deletion';
import { fileStore } from '#adapters/file_store.ts';
import { DAY, MINUTE } from '#platform/clock.ts';
import type { Context } from '#platform/context.ts';
import { deleteKeysOf } from '#platform/database/idempotency_repository.ts';
import { afterCommit, transaction } from '#platform/database/transaction.ts';
import { conflict, found } from '#platform/http/errors.ts';
import { runHook } from '#platform/hooks.ts';
import { changeStanding, hideUser, lockUser, purgeUser } from '#features/accounts/public.ts';
import { hasUnshippedSale } from '#features/orders/public.ts';
import { sweepRows } from '#platform/work/due_rows.ts';
import { markOf, writeDeletion } from './record.ts';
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

/** A restore can only flag an account, so what that account has running is stopped here. */
export const recordRequests = sweepRows(
  'recordRequests',
  (ctx, setAside) => deletions.claimUnrecorded(ctx.db, setAside),
  async (ctx, { id, requestedAt }) => {
    await runHook(ctx, hideUser, { userId: id, reason: 'deletion' });
    await writeDeletion(fileStore(ctx), markOf(id), requestedAt.toISOString());
  },
);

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
    await afterCommit(ctx, recordRequests);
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
