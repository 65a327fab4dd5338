import type { PaymentSetup } from '@vitrine/domain/market/payouts';
import type { Config } from '#platform/startup/config.ts';
import type { Context } from '#platform/context.ts';
import { conflict } from '#platform/http/errors.ts';
import { defineResource } from '#platform/resources.ts';
import { StartupError } from '#platform/startup/startup_error.ts';
import { cannotSettle } from './processor_refusal.ts';
import type { StripeAccess, StripeProcessor } from './stripe_processor.ts';

function configuredAccess(config: Config): StripeAccess | undefined {
  const { STRIPE_SECRET_KEY, STRIPE_WEBHOOK_SECRET, STRIPE_ACCOUNT_WEBHOOK_SECRET } = config;
  if (config.mode !== 'deployment' || !STRIPE_SECRET_KEY) return undefined;
  if (!config.STRIPE_PUBLISHABLE_KEY || !STRIPE_WEBHOOK_SECRET || !STRIPE_ACCOUNT_WEBHOOK_SECRET) {
    throw new StartupError(
      'With STRIPE_SECRET_KEY, also set STRIPE_PUBLISHABLE_KEY, STRIPE_WEBHOOK_SECRET and STRIPE_ACCOUNT_WEBHOOK_SECRET.',
    );
  }
  // Amounts are hundredths, which Stripe would read as whole yen.
  const format = new Intl.NumberFormat('en-US', { style: 'currency', currency: config.CURRENCY });
  if (format.resolvedOptions().maximumFractionDigits !== 2)
    throw new StartupError(
      `Selling needs a CURRENCY with two decimal places, which ${config.CURRENCY} is not.`,
    );
  return {
    secretKey: STRIPE_SECRET_KEY,
    webhookSecrets: {
      payments: STRIPE_WEBHOOK_SECRET,
      accounts: STRIPE_ACCOUNT_WEBHOOK_SECRET,
      payouts: config.STRIPE_PAYOUT_WEBHOOK_SECRET,
    },
  };
}

const connection = defineResource<{ access?: StripeAccess; processor?: StripeProcessor }>((ctx) => ({
  access: configuredAccess(ctx.config),
}));

/** For the local stand-in, which hands over its address before the server listens. */
export function connectPayments(ctx: Context, access: StripeAccess): void {
  connection(ctx).access = access;
}

export function processorKind(ctx: Context): PaymentSetup['processor'] {
  const { access } = connection(ctx);
  if (!access) return 'off';
  return access.loopbackPort ? 'test' : 'stripe';
}

function requireAccess(ctx: Context): StripeAccess {
  const { access } = connection(ctx);
  if (!access)
    throw conflict('selling_off', 'Selling is off on this server, because it has no card processor.');
  return access;
}

/** For new sales. Those already made are still refunded and settled. */
export function requireSelling(ctx: Context): void {
  requireAccess(ctx);
  if (connection(ctx).processor?.sellers.lastSeenPlatform?.settlesCurrency === false)
    throw conflict('selling_off', cannotSettle(ctx.config.CURRENCY));
}

/** The SDK is large, so it loads on first use. */
export async function processor(ctx: Context): Promise<StripeProcessor> {
  if (ctx.pending) throw new Error('The processor must not be called inside a transaction.');
  const access = requireAccess(ctx);
  const { StripeProcessor } = await import('./stripe_processor.ts');
  return (connection(ctx).processor ??= new StripeProcessor(access, ctx.config.CURRENCY));
}
