import { processor } from '#adapters/payments.ts';
import { notify } from '#features/notifications/public.ts';
import type { Context } from '#platform/context.ts';
import { transaction } from '#platform/database/transaction.ts';
import { noteFailedPayout } from './repository.ts';
import type { PayoutAccount } from './tables.ts';

/** Tells the seller, once, of a payout that their bank refused. Resolves to the bank's reason while it stands. */
export async function checkBankPayouts(
  ctx: Context,
  { userId, accountId }: PayoutAccount,
): Promise<string | undefined> {
  const failed = await (await processor(ctx)).sellers.failedPayoutOf(accountId);
  if (!failed) return undefined;
  await transaction(ctx, async (ctx) => {
    if (!(await noteFailedPayout(ctx.db, userId, failed.id))) return;
    const text =
      'Your bank refused a payout. The money waits in your balance until you correct your bank details.';
    await notify(ctx, { userId, kind: 'payout_failed', refId: userId, text });
  });
  return failed.reason;
}
