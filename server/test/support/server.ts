import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import pg from 'pg';
import { io } from 'socket.io-client';
import { afterAll, inject } from 'vitest';
import { ApiClient, Collector, ok } from '#local/api_client.ts';
import { readConfig } from '#platform/startup/config.ts';
import { startServer } from '../../src/server.ts';

export { ok };

export async function query(url, statement, values = []) {
  const client = new pg.Client(url);
  await client.connect();
  try {
    return (await client.query(statement, values)).rows;
  } finally {
    await client.end();
  }
}

export async function createDatabase(template = 'template_vitrine') {
  const { url } = inject('postgres');
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await query(url, `create database ${name} template ${template}`);
  return url.replace('/postgres?', `/${name}?`);
}

export const newDataDir = () => `${inject('postgres').root}/${randomUUID()}`;

export async function connectSocket(url, client) {
  const socket = io(url, {
    auth: { token: client.token },
    transports: ['websocket'],
    reconnection: false,
  });
  socket.received = [];
  socket.onAny((event, payload) => socket.received.push({ event, payload }));
  await Promise.race([
    once(socket, 'connect'),
    once(socket, 'connect_error').then(([error]) => Promise.reject(error)),
  ]);
  return socket;
}

/** A real server on a database of its own. Pass another's `DATABASE_URL` or `DATA_DIR` to share or reopen them. */
export async function startTestServer(settings = {}, options = {}) {
  const DATABASE_URL = settings.DATABASE_URL ?? (await createDatabase());
  const environment = {
    PORT: '0',
    DATA_DIR: newDataDir(),
    TEST_CLOCK: settings.PUBLIC_URL ? '0' : '1',
    DATABASE_URL,
    ...settings,
  };
  const server = await startServer(readConfig(environment, options), options.logTo);
  const nobody = new ApiClient(server.url);
  const sockets = [];
  let people = 0;
  return {
    ...server,
    nobody,
    settings: { DATABASE_URL, DATA_DIR: environment.DATA_DIR },
    signUp: (handle = `collector_${++people}`, profile = {}) => Collector.signUp(server.url, handle, profile),
    sql: (statement, values = []) => query(DATABASE_URL, statement, values),
    /** Moves the clock on, and runs what is due. */
    advance: (advanceSeconds) => ok(nobody.post('/local/clock', { advanceSeconds })),
    /** A connected socket. `socket.received` lists what it got, as `{event, payload}`. */
    async connect(client) {
      const socket = await connectSocket(server.url, client);
      sockets.push(socket);
      return socket;
    },
    async stop() {
      for (const socket of sockets) socket.close();
      await server.stop();
    },
  };
}

/** At the top of a test file: `const server = await serverForFile()`. */
export async function serverForFile(settings = {}, options = {}) {
  const server = await startTestServer(settings, options);
  afterAll(() => server.stop());
  return server;
}
