import { inGoodStanding } from '@vitrine/domain/core/accounts';
import type { OnboardingRequest, PaymentSetup, PayoutStatus } from '@vitrine/domain/market/payouts';
import { payoutRoutes } from '@vitrine/domain/market/payouts';
import { lowestPrice } from '@vitrine/domain/market/processor_rules';
import { formatMoney } from '@vitrine/domain/core/money';
import type { Platform } from '#adapters/stripe_sellers.ts';
import { processor, processorKind, requireSelling } from '#adapters/payments.ts';
import { ProcessorRefusal } from '#adapters/processor_refusal.ts';
import { findUser, updateUser } from '#features/accounts/public.ts';
import type { RateLimit } from '#platform/http/rate_limit.ts';
import { MINUTE } from '#platform/clock.ts';
import type { Context } from '#platform/context.ts';
import { forbidden, found, invalid, invalidField, unavailable, ApiError } from '#platform/http/errors.ts';
import { runHook } from '#platform/hooks.ts';
import { sign } from '#platform/signing.ts';
import { checkBankPayouts } from './bank_payouts.ts';
import { sellerPayable } from './hooks.ts';
import { findAccount, findSignInEmail, storeAccount } from './repository.ts';
import type { PayoutAccount } from './tables.ts';

/** Stripe limits the whole platform's calls, so one account must not be able to use them up. */
export const PROCESSOR_CALLS: RateLimit = {
  name: 'processor',
  limit: 600,
  windowMs: MINUTE,
  message: 'That was too many payment requests. Try again in a minute.',
};

/** Turns a failed call to the processor into an answer for whoever waits on it. */
export function explainProcessorError(ctx: Context, error: unknown): never {
  if (error instanceof ApiError) throw error;
  if (error instanceof ProcessorRefusal) throw invalid('processor_refused', error.message);
  ctx.log.error({ err: error }, 'call to the processor failed');
  throw unavailable('processor_unavailable', 'The card processor cannot be reached. Try again.');
}

async function readPlatform(ctx: Context): Promise<Platform> {
  const platform = await (await processor(ctx)).sellers.platform();
  if (!platform.settlesCurrency)
    ctx.log.error(
      `selling is off: CURRENCY is ${ctx.config.CURRENCY}, in which the Stripe account does not settle`,
    );
  return platform;
}

export async function paymentSetup(ctx: Context): Promise<PaymentSetup> {
  const kind = processorKind(ctx);
  // A payment that is already open can be made without it.
  const platform = kind === 'off' ? undefined : await readPlatform(ctx).catch(() => undefined);
  return {
    processor: platform?.settlesCurrency === false ? 'off' : kind,
    publishableKey: (kind === 'stripe' && ctx.config.STRIPE_PUBLISHABLE_KEY) || null,
    merchantCountry: platform?.country ?? null,
    payableCountries: platform?.payableCountries ?? [],
  };
}

/** In some currencies the processor's smallest charge is above 1.00. */
export function requireChargeable(ctx: Context, field: string, cents: number): void {
  const lowest = lowestPrice(ctx.config.CURRENCY);
  if (cents < lowest)
    throw invalidField(field, `The lowest price is ${formatMoney(lowest, ctx.config.CURRENCY)}.`);
}

export async function requirePayouts(ctx: Context, userId: string): Promise<void> {
  requireSelling(ctx);
  if (!(await findUser(ctx.db, { id: userId }))?.payoutsEnabled)
    throw forbidden('payouts_required', 'Finish payout onboarding before you list an item.');
}

export async function ensureAccount(
  ctx: Context,
  userId: string,
  { country, email }: Omit<OnboardingRequest, 'returnTo'>,
): Promise<PayoutAccount> {
  const existing = await findAccount(ctx.db, { userId });
  if (existing) return existing;
  if (!inGoodStanding(found(await findUser(ctx.db, { id: userId }), 'account')))
    throw forbidden('suspended', 'This account can no longer start selling.');
  const { payableCountries } = await readPlatform(ctx);
  requireSelling(ctx);
  if (!payableCountries.includes(country))
    throw invalidField('country', `This server can pay sellers only in ${payableCountries.join(', ')}.`);
  const contact = email ?? (await findSignInEmail(ctx.db, userId));
  if (!contact)
    throw invalidField('email', 'Enter an email address. The card processor needs one to reach you.');
  const seller = { country, email: contact };
  const key = sign(ctx, `payout-account:${userId}:${JSON.stringify(seller)}`);
  const accountId = await (await processor(ctx)).sellers.create(seller, key);
  const account = await storeAccount(ctx.db, { userId, accountId, country, createdAt: ctx.clock.now() });
  await updateUser(ctx.db, userId, { payoutAccountId: account.accountId });
  return account;
}

export async function onboardingLink(
  ctx: Context,
  userId: string,
  request: OnboardingRequest,
): Promise<{ url: string }> {
  const { accountId } = await ensureAccount(ctx, userId, request);
  const back = request.returnTo === 'web' ? '/app/payouts' : payoutRoutes.returned.path;
  return { url: await (await processor(ctx)).sellers.onboardingLink(accountId, ctx.origin() + back) };
}

/** Only the processor's word turns payouts on or off: coming back from onboarding proves nothing. */
export async function rereadAccount(ctx: Context, { userId, accountId }: PayoutAccount): Promise<boolean> {
  const payoutsEnabled = await (await processor(ctx)).sellers.canBePaid(accountId);
  await updateUser(ctx.db, userId, { payoutAccountId: accountId, payoutsEnabled });
  return payoutsEnabled;
}

export async function payoutStatus(
  ctx: Context,
  by: { userId: string } | { accountId: string },
): Promise<PayoutStatus> {
  const account = await findAccount(ctx.db, by);
  if (!account) return { country: null, payoutsEnabled: false };
  const payoutsEnabled = await rereadAccount(ctx, account);
  if (payoutsEnabled) await runHook(ctx, sellerPayable, { userId: account.userId });
  return { country: account.country, payoutsEnabled, bankProblem: await checkBankPayouts(ctx, account) };
}
