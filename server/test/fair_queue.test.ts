import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { FairQueue } from '#platform/work/fair_queue.ts';

test('someone with much to do delays another by one task', async () => {
  const queue = new FairQueue(1);
  const order = [];
  await Promise.all([...'aaaabcb'].map((person) => queue.run(person, async () => order.push(person))));
  expect(order.join('')).toBe('abcabaa');
});

test('all work runs, failed or not, and never more at once than fits', async () => {
  const task = fc.record({
    person: fc.constantFrom('a', 'b', 'c'),
    cost: fc.integer({ min: 1, max: 12 }),
    fails: fc.boolean(),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(task), fc.scheduler(), async (tasks, scheduler) => {
      const queue = new FairQueue(10);
      const loads = [];
      let load = 0;
      const running = tasks.map(({ person, cost, fails }) => {
        const work = async () => {
          loads.push((load += Math.min(cost, 10)));
          await scheduler.schedule(Promise.resolve());
          load -= Math.min(cost, 10);
          if (fails) throw new Error('failed');
        };
        return queue.run(person, work, cost);
      });
      await scheduler.waitFor(Promise.allSettled(running));
      expect(loads).toHaveLength(tasks.length);
      expect(Math.max(0, ...loads)).toBeLessThanOrEqual(10);
    }),
    { seed: 1, numRuns: 50 },
  );
});
