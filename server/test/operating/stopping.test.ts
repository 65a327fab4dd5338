import { request } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import { expect, test } from 'vitest';
import { startTestServer } from '#test/server.ts';

test('a server that is stopping finishes a request whose client has hung up', async () => {
  const server = await startTestServer();
  const owner = await server.signUp();
  const item = {
    collectionId: (await owner.addCollection()).id,
    title: 'Last one in',
    category: 'comics',
    condition: 'good',
    photoUrls: [await owner.addPhoto()],
  };
  const blocker = new pg.Client(server.settings.DATABASE_URL);
  await blocker.connect();
  await blocker.query('begin; lock table sessions');

  const headers = { authorization: `Bearer ${owner.token}`, 'content-type': 'application/json' };
  const call = request(`${server.url}/items`, { method: 'POST', headers }).on('error', () => undefined);
  call.end(JSON.stringify(item));
  const waiting = `select from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock' and query like '%token_hash%'`;
  await expect.poll(() => server.sql(waiting)).toHaveLength(1);
  call.destroy();

  const stopped = server.stop();
  // Long enough for a server that did not wait to close its pool.
  await sleep(700);
  await blocker.end();
  await stopped;
  expect(await server.sql('select title from items')).toEqual([{ title: 'Last one in' }]);
});
