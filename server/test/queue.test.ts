import { setImmediate as tick } from 'node:timers/promises';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { runQueued } from '#platform/work/queue.ts';

test('every write gets its own outcome, and no more run at once than allowed', async () => {
  const job = fc.record({ arrives: fc.nat(3), takes: fc.nat(5), fails: fc.boolean() });
  const wait = async (ticks) => {
    while (ticks-- > 0) await tick();
  };
  await fc.assert(
    fc.asyncProperty(
      fc.integer({ min: 1, max: 4 }),
      fc.array(job, { maxLength: 30 }),
      async (atOnce, jobs) => {
        const ctx = { resources: new Map() };
        let [running, most] = [0, 0];
        const outcomes = [];
        for (const [index, { arrives, takes, fails }] of jobs.entries()) {
          await wait(arrives);
          const write = runQueued(ctx, 'row', atOnce, async () => {
            most = Math.max(most, ++running);
            await wait(takes);
            running--;
            if (fails) throw new Error(`failed ${index}`);
            return `done ${index}`;
          });
          outcomes.push(write.catch((error) => error.message));
        }
        expect(await Promise.all(outcomes)).toEqual(
          jobs.map(({ fails }, index) => `${fails ? 'failed' : 'done'} ${index}`),
        );
        expect(most).toBeLessThanOrEqual(atOnce);
      },
    ),
    { seed: 11 },
  );
});
