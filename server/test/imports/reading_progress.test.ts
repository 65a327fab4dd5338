import { expect, onTestFinished, test, vi } from 'vitest';
import { ok, serverForFile } from '#test/server.ts';
import { manyRows, upload } from './support.ts';

const server = await serverForFile();
const reportsTo = ({ received }) =>
  received.filter(({ event }) => event === 'import:reading').map(({ payload }) => payload);

test('only the sender of a long file hears how far it has been read', async () => {
  const [owner, stranger] = [await server.signUp(), await server.signUp()];
  const [mine, theirs] = [await server.connect(owner), await server.connect(stranger)];
  // Reports come often, so that no machine is too quick for them.
  const { setInterval } = globalThis;
  const timers = vi.spyOn(globalThis, 'setInterval').mockImplementation((run) => setInterval(run, 5));
  onTestFinished(() => timers.mockRestore());

  await ok(upload(owner, manyRows(20_000)));

  const pastHalfWay = () => reportsTo(mine).find(({ checked }) => checked > 0.5 && checked < 1);
  await expect.poll(pastHalfWay).toMatchObject({ rows: 20_001 });
  expect(reportsTo(theirs)).toEqual([]);
});
