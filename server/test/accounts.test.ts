import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { expect, onTestFinished, test } from 'vitest';
import { readConfig } from '#platform/startup/config.ts';
import { ok, serverForFile, startTestServer } from '#test/server.ts';

const server = await serverForFile();
const DEPLOYED = { PUBLIC_URL: 'https://vitrine.example', LOG_LEVEL: 'silent' };

test('a deployment has no stand-in, and a code works once, within five tries', async () => {
  const codes = [];
  const gateway = createServer(async (request, response) => {
    codes.push((await json(request)).text.slice(0, 6));
    response.end();
  });
  await once(gateway.listen(0, '127.0.0.1'), 'listening');
  const deployment = await startTestServer({
    ...DEPLOYED,
    HOST: '127.0.0.1',
    SMS_GATEWAY_URL: `http://127.0.0.1:${gateway.address().port}`,
  });
  onTestFinished(() => deployment.stop().then(() => void gateway.close()));
  const verify = async (code) =>
    (await deployment.nobody.post('/auth/verify', { phone: '+15550100199', code })).status;
  const send = () => ok(deployment.nobody.post('/auth/code', { phone: '+1 (555) 010-0199' }));

  expect((await deployment.nobody.post('/local/clock', { advanceSeconds: 1 })).status).toBe(404);
  await send();
  for (let tries = 0; tries < 5; tries++) expect(await verify('000000')).toBe(401);
  expect(await verify(codes[0])).toBe(401);
  await send();
  expect([await verify(codes[1]), await verify(codes[1])]).toEqual([200, 401]);
});

test('a deployment needs a code sender, and never serves a local database', async () => {
  expect(() => readConfig(DEPLOYED)).toThrow('need a sender');
  await expect(
    startTestServer({
      ...DEPLOYED,
      SMTP_URL: 'smtp://127.0.0.1',
      DATABASE_URL: server.settings.DATABASE_URL,
    }),
  ).rejects.toThrow('made in local mode');
});

test.for([{ 'x-forwarded-for': '127.0.0.1' }, { origin: 'https://elsewhere.example' }])(
  'the fixed code is refused with %o',
  async (headers) => {
    expect(
      (await server.nobody.post('/auth/verify', { email: 'a@example.org', code: '000000' }, headers)).status,
    ).toBe(401);
  },
);

test('a write repeated with its Idempotency-Key happens once', async () => {
  const owner = await server.signUp();
  const create = () =>
    owner.post('/collections', { name: 'Once', mode: 'display_only' }, { 'idempotency-key': 'k' });
  const replies = await Promise.all([create(), create(), create()]);
  expect(replies.map(({ status }) => status)).toEqual([201, 201, 201]);
  expect(new Set(replies.map(({ body }) => body.id)).size).toBe(1);
});
