import { run } from './launcher/steps.mjs';

const { STRIPE_SANDBOX_KEY, STRIPE_SANDBOX_SELLER } = process.env;
if (!STRIPE_SANDBOX_KEY?.startsWith('sk_test_') || !STRIPE_SANDBOX_SELLER?.startsWith('acct_')) {
  console.error(
    'Set STRIPE_SANDBOX_KEY to a sandbox’s secret key (sk_test_…), and STRIPE_SANDBOX_SELLER to an account onboarded in it (acct_…).',
  );
  process.exit(2);
}
process.env.AGAINST_SANDBOX = '1';
run(process.execPath, ['node_modules/.bin/vitest', 'run', 'server/test/orders/processor_contract']);
