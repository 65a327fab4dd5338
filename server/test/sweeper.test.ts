import { setImmediate as nextTurn } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { createSweeper } from '#platform/work/sweeper.ts';
import { serverForFile } from '#test/server.ts';

const { ctx } = await serverForFile();

test('running what is due includes what a sweep already under way makes due for an earlier one', async () => {
  const underWay = Promise.withResolvers();
  const due = { files: 0, accounts: 1 };
  const take = (kind) => (due[kind] > 0 ? due[kind]-- : 0);
  const sweeper = createSweeper(ctx, [
    async () => take('files'),
    async () => {
      if (!take('accounts')) return 0;
      await underWay.promise;
      return ++due.files;
    },
  ]);
  sweeper.start();
  const running = sweeper.runDue();
  await nextTurn();
  underWay.resolve();
  await running;
  expect(due).toEqual({ files: 0, accounts: 0 });
  await sweeper.stop();
});
