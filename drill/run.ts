import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import { ApiClient, ok } from '../server/src/local/api_client.ts';
import { seededRandom } from '../server/src/local/artwork.ts';
import { Caller, EXPECTED_ERRORS, type Fault } from './caller.ts';
import { CHECKS, moneyTotals, strayPhotos } from './checks.ts';
import { startLoad } from './load.ts';
import { openSite, type Site } from './site.ts';
import type { Acknowledged } from './stage.ts';

const OUTAGE_MS = 4000;
const DAY_SECONDS = 86_400;

const { values: flags } = parseArgs({
  options: { kills: { type: 'string', default: '20' }, seed: { type: 'string', default: '1' } },
});
const random = seededRandom(Number(flags.seed));
const caller = new Caller();
const failures: string[] = [];

/** Each resolves when its part is usable again or, for PostgreSQL, as soon as it is down. */
function faultsOf(site: Site, nobody: ApiClient): Record<Fault, (() => Promise<unknown>)[]> {
  const cutOff = (cutOff: boolean): Promise<unknown> => ok(nobody.post('/local/payments/outage', { cutOff }));
  return {
    kill: Array.from({ length: Number(flags.kills) }, () => site.killAndRestart),
    // A clean shutdown, an immediate one, and a crash.
    postgres: (['SIGINT', 'SIGQUIT', 'SIGKILL'] as const).map((signal) => async () => {
      await site.signalPostgres(signal);
      await sleep(500);
    }),
    // With a little room, an upload arrives and its other files do not fit.
    disk: [0, 100_000, 400_000].map((spareBytes) => async () => {
      const free = await site.disk.fill(spareBytes);
      await sleep(OUTAGE_MS).then(free);
    }),
    processor: [1, 2, 3].map(() => async () => {
      await cutOff(true);
      await sleep(OUTAGE_MS).then(() => cutOff(false));
    }),
  };
}

async function inflict(fault: Fault, blows: (() => Promise<unknown>)[]): Promise<void> {
  caller.errors.clear();
  let slowest = 0;
  for (const blow of blows) {
    await sleep(1000 + random() * 1500);
    await blow();
    const since = performance.now();
    await caller.caughtUp();
    slowest = Math.max(slowest, performance.now() - since);
  }
  const told = [...caller.errors].map(([error, count]) => `${count} × ${error}`).join(', ');
  console.log(
    `${fault} × ${blows.length}: all callers answered within ${(slowest / 1000).toFixed(1)} s. Told: ${told}`,
  );
  if (blows.length > 0 && !caller.errors.has(EXPECTED_ERRORS[fault]))
    failures.push(`No caller felt the fault "${fault}".`);
}

function report(name: string, problems: string[]): void {
  console.log(`${problems.length === 0 ? 'pass' : 'FAIL'}  ${name}`);
  failures.push(...problems.slice(0, 5).map((problem) => `${name}: ${problem}`));
}

async function audit(site: Site, nobody: ApiClient, done: Acknowledged): Promise<void> {
  const advance = (advanceSeconds: number): Promise<unknown> =>
    ok(nobody.post('/local/clock', { advanceSeconds }));
  // Past the wait before a payout or refund that was interrupted is tried again.
  await advance(120);
  console.log(
    'Acknowledged:',
    Object.fromEntries(Object.entries(done).map(([kind, all]) => [kind, all.length])),
  );
  console.log('Cents:', await moneyTotals(site));
  report('Each error says when to try again', [...caller.unclear]);
  for (const check of CHECKS) report(check.name, await check.problems(site, done));
  const blind = [];
  for (const check of CHECKS) {
    await check.spoil(site, done);
    if ((await check.problems(site, done)).length === 0) blind.push(check.name);
  }
  report(`Each of those ${CHECKS.length} checks fails once its data is damaged`, blind);
  await advance(8 * DAY_SECONDS);
  await advance(DAY_SECONDS);
  report('No interrupted upload leaves files behind', await strayPhotos(site));
  report('The server stops when asked', (await site.stopServer()) ? [] : ['it had to be killed']);
}

async function drill(site: Site): Promise<void> {
  const nobody = new ApiClient(site.url);
  const load = await startLoad(site, caller);
  const breaking = async (): Promise<void> => {
    for (const [fault, blows] of Object.entries(faultsOf(site, nobody))) await inflict(fault as Fault, blows);
    load.stop();
  };
  await Promise.all([breaking(), load.finished]);
  await audit(site, nobody, load.done);
}

{
  await using site = await openSite();
  const interrupted = new Promise<never>((_, reject) => {
    for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => reject(new Error('Interrupted.')));
  });
  await Promise.race([drill(site), site.crashed, interrupted]).catch((error: unknown) =>
    failures.push(String(error)),
  );
}
console.log(failures.length === 0 ? 'The drill passed.' : failures.join('\n'));
process.exit(failures.length === 0 ? 0 : 1);
