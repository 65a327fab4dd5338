import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { ApiClient } from '#local/api_client.ts';
import { ok, serverForFile } from '#test/server.ts';

const gateway = { texts: [], fault: null };
const listener = createServer(async (request, response) => {
  const text = { ...(await json(request)), headers: request.headers };
  if (gateway.fault === 'hang up') return request.socket.destroy();
  if (!gateway.fault) gateway.texts.push(text);
  response.writeHead(gateway.fault ?? 202).end();
}).listen(0, '127.0.0.1');
await once(listener, 'listening');
afterAll(() => listener.close());
beforeEach(() => void Object.assign(gateway, { texts: [], fault: null }));

const server = await serverForFile({
  PUBLIC_URL: 'https://vitrine.example.org',
  HOST: '127.0.0.1',
  LOG_LEVEL: 'silent',
  SMS_GATEWAY_URL: `http://127.0.0.1:${listener.address().port}/send`,
  SMS_GATEWAY_TOKEN: 'gateway-token',
});

const from = (ip) => ({ 'x-forwarded-for': ip });
const ask = (phone, ip = '192.0.2.1') => server.nobody.post('/auth/code', { phone }, from(ip));
const enter = (phone, code) => server.nobody.post('/auth/verify', { phone, code }, from('192.0.2.1'));
const codeFor = (phone) => gateway.texts.findLast(({ to }) => to === phone).text.slice(0, 6);

test('a code sent through the gateway signs in, once', async () => {
  await ok(ask('+1 (555) 010-0100'));
  expect(gateway.texts).toMatchObject([
    {
      to: '+15550100100',
      text: expect.stringMatching(/^\d{6} is your Vitrine code/),
      headers: { authorization: 'Bearer gateway-token', 'content-type': 'application/json' },
    },
  ]);
  const statuses = [];
  for (const code of ['000000', codeFor('+15550100100'), codeFor('+15550100100')])
    statuses.push((await enter('+15550100100', code)).status);
  expect(statuses).toEqual([401, 200, 401]);
});

test.each([
  [500, '+15550100101'],
  ['hang up', '+15550100102'],
])('sends that fail (%s) count against nobody, and leave the earlier code working', async (fault, phone) => {
  await ok(ask(phone));
  gateway.fault = fault;
  for (let tries = 0; tries < 15; tries++) expect((await ask(phone)).body.code).toBe('code_not_sent');
  await ok(enter(phone, codeFor(phone)));
  gateway.fault = null;
  await ok(ask(phone));
});

test('200 people sign in from one address, beside one who keeps asking and is refused', async () => {
  const impatient = await Promise.all(Array.from({ length: 70 }, () => ask('+15550100103')));
  expect(impatient.filter(({ status }) => status === 429)).toHaveLength(60);
  for (let person = 1000; person < 1200; person++) {
    const phone = `+1555010${person}`;
    await ok(ask(phone));
    await ok(enter(phone, codeFor(phone)));
  }
});

test('one address still has a limit, which leaves other addresses alone', async () => {
  await server.sql('delete from rate_limits');
  for (const phone of ['+15550100104', '+15550100105']) await ok(ask(phone, '192.0.2.9'));
  await server.sql('update rate_limits set uses = 2000 where uses = 2');
  for (let tries = 0; tries < 12; tries++) expect((await ask('+15550100106', '192.0.2.9')).status).toBe(429);
  await ok(ask('+15550100106'));
});

test('a number that is replaced is told', async () => {
  const [old, phone] = ['+15550100107', '+15550100108'];
  for (const number of [old, phone]) await ok(ask(number));
  const ann = new ApiClient(server.url, (await ok(enter(old, codeFor(old)))).token);
  await ok(ann.post('/users', { handle: 'ann' }));
  await ok(ann.put('/me/logins', { phone, code: codeFor(phone) }));
  await expect
    .poll(() => gateway.texts.at(-1))
    .toMatchObject({ to: old, text: expect.stringContaining('is now one ending in 08') });
});
