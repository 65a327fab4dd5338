import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { ok, serverForFile } from '#test/server.ts';

const server = await serverForFile();

test("writes that wait behind their owner's bulk change leave connections for everyone else", async () => {
  const [owner, other] = [await server.signUp(), await server.signUp()];
  const item = await owner.addItem((await owner.addCollection()).id);
  // Its lock makes the bulk change last for as long as the test needs.
  const blocker = new pg.Client(server.databaseUrl);
  await blocker.connect();
  onTestFinished(() => blocker.end());
  await blocker.query('begin; select from items for update');
  const waiting = async () =>
    (
      await server.sql(
        `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
      )
    ).length;

  const writes = [
    owner.post('/items/bulk', {
      ids: [item.id],
      action: 'move',
      collectionId: (await owner.addCollection()).id,
    }),
  ];
  await expect.poll(waiting).toBe(1);
  while (writes.length < 40)
    writes.push(owner.patch(`/items/${item.id}`, { notes: `Edit ${writes.length}` }));
  await expect.poll(waiting).toBeGreaterThan(1);

  await other.addItem((await other.addCollection()).id);
  await ok(owner.put(`/users/${other.id}/follow`));
  expect(await waiting()).toBe(2);
  await blocker.query('commit');
  expect(new Set((await Promise.all(writes)).map(({ status }) => status))).toEqual(new Set([200]));
});
