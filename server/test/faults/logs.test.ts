import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { ApiClient } from '#local/api_client.ts';
import { ok, startTestServer } from '#test/server.ts';

const PHONE = '+15035550142';

async function loggingServer(settings = {}) {
  const lines = [];
  const server = await startTestServer(
    { LOG_LEVEL: 'debug', ...settings },
    { logTo: { write: (line) => lines.push(line) } },
  );
  onTestFinished(() => server.stop());
  return { server, lines };
}

test('signing in to a deployment logs no phone number, code or token, even when sending fails', async () => {
  const sent = [];
  const gateway = createServer(async (request, response) => {
    sent.push(JSON.parse(await text(request)));
    response.writeHead(sent.length === 1 ? 400 : 200).end(`Message for ${PHONE}`);
  }).listen(0, '127.0.0.1');
  await once(gateway, 'listening');
  onTestFinished(() => void gateway.close());
  const { server, lines } = await loggingServer({
    PUBLIC_URL: 'https://vitrine.example.org',
    HOST: '127.0.0.1',
    SMS_GATEWAY_URL: `http://127.0.0.1:${gateway.address().port}`,
    SMS_GATEWAY_TOKEN: 'gateway-password',
  });

  expect((await server.nobody.post('/auth/code', { phone: PHONE })).status).toBe(503);
  await ok(server.nobody.post('/auth/code', { phone: PHONE }));
  const codes = sent.map((message) => message.text.slice(0, 6));
  const { token } = await ok(server.nobody.post('/auth/verify', { phone: PHONE, code: codes[1] }));
  await ok(new ApiClient(server.url, token).post('/users', { handle: 'ann' }));

  const log = lines
    .map((line) => JSON.stringify({ ...JSON.parse(line), time: 0, pid: 0, hostname: '' }))
    .join();
  expect(log).toContain('a code could not be sent');
  expect(
    [PHONE.slice(2), token, 'gateway-password', ...codes].filter((secret) => log.includes(secret)),
  ).toEqual([]);
});

test('an error that quotes a secret is logged without it, and still says what and where', async () => {
  const { server, lines } = await loggingServer();
  const owner = await server.signUp();
  const { shareUrl } = await owner.addCollection({ visibility: 'link' });
  const photoUrl = await owner.addPhoto();
  const secrets = [
    ['ann.vale@example.org', 'ann.vale'],
    [PHONE, PHONE.slice(2)],
    [`Bearer ${owner.token}`, owner.token],
    [shareUrl, new URL(shareUrl).searchParams.get('key')],
    [photoUrl, photoUrl.split('s=')[1]],
    ['pi_3Nx_secret_YrKJUKribcBjcG8HVhfZluoGH', 'YrKJUKrib'],
    ['sk_live_51Habcdef', '51Habcdef'],
    ['postgres://vitrine:hunter2@db/vitrine', 'hunter2'],
  ];
  for (const [quoted] of secrets)
    server.ctx.log.error({ err: new Error(`Refused ${quoted} today`) }, 'failed');
  // PostgreSQL quotes whatever value it could not read.
  await sql`select ${owner.token}::uuid`
    .execute(server.ctx.db)
    .catch((err) => server.ctx.log.error({ err }, 'failed'));

  const log = lines.join();
  expect(secrets.filter(([, secret]) => log.includes(secret))).toEqual([]);
  expect(log).toContain('invalid input syntax for type uuid');
  expect(log).toMatch(/Refused \[hidden\] today\\n +at .*logs\.test\.ts/);
});
