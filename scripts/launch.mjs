// The .mjs files run on Node 20, with no packages. They set up what is missing, then hand over to TypeScript.
import { buildWebApp, installPackages } from './launcher/checkout.mjs';
import { handOver } from './launcher/steps.mjs';
import { useTestPrograms, useToolchain } from './launcher/toolchain.mjs';

/** @type {Record<string, string[]>} */
const COMMANDS = {
  start: ['scripts/start.ts'],
  dev: ['scripts/start.ts', '--dev'],
  demo: ['scripts/demo.ts'],
  test: ['scripts/test.ts'],
  bench: ['bench/run.ts'],
  drill: ['drill/run.ts'],
  package: ['scripts/package/bundle.ts'],
  'check-package': ['scripts/package/check.ts'],
  'stripe-sandbox': ['scripts/stripe_sandbox.ts'],
  fixture: ['scripts/stored_fixture.ts'],
  'import-report': ['scripts/import_report.ts'],
  'scan-report': ['scripts/scan_report.ts'],
};
const [script = '', ...flags] = COMMANDS[process.argv[2] ?? ''] ?? [];

useToolchain();
if (process.argv[2] === 'test') useTestPrograms();
installPackages();
buildWebApp();
handOver(script, [...flags, ...process.argv.slice(3)]);
