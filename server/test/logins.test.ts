import { once } from 'node:events';
import { expect, test } from 'vitest';
import { ok, serverForFile } from '#test/server.ts';

const server = await serverForFile();
const code = '000000';
const signIn = (contact) => ok(server.nobody.post('/auth/verify', { ...contact, code }));

test('a phone is added beside the email, and a new email replaces the old', async () => {
  const ann = await server.signUp('ann');
  expect(await ok(ann.put('/me/logins', { phone: '+1 (555) 010-0199', code }))).toEqual({
    email: 'ann@example.org',
    phone: '+15550100199',
  });
  await ok(ann.put('/me/logins', { email: ' Ann@New.org', code }));
  expect((await signIn({ phone: '+15550100199' })).user.id).toBe(ann.id);
  expect((await signIn({ email: 'ann@new.org' })).user.id).toBe(ann.id);
  expect((await signIn({ email: 'ann@example.org' })).user).toBeNull();
});

test("a wrong code or another account's address changes nothing", async () => {
  const [bo] = [await server.signUp('bob'), await server.signUp('cyd')];
  await ok(bo.post('/auth/code', { email: 'fresh@example.org' }));
  expect((await bo.put('/me/logins', { email: 'never_sent@example.org', code: '123456' })).body.code).toBe(
    'wrong_code',
  );
  expect((await bo.put('/me/logins', { email: 'cyd@example.org', code })).body.code).toBe('address_taken');
  expect(await ok(bo.get('/me/logins'))).toEqual({ email: 'bob@example.org', phone: null });
});

test('an address whose sign-up was never finished can be taken, and its session gains nothing', async () => {
  const dee = await server.signUp('dee');
  const { token } = await signIn({ phone: '+15550100123' });
  await ok(dee.put('/me/logins', { phone: '+15550100123', code }));
  expect((await signIn({ phone: '+15550100123' })).user.id).toBe(dee.id);
  const stale = await server.nobody.send('GET', '/me', undefined, { authorization: `Bearer ${token}` });
  expect(stale.status).toBe(401);
});

test('signing out other devices ends their sessions and sockets, and nobody else’s', async () => {
  const [here, lost, other] = [await server.signUp('eve'), await server.signUp('eve'), await server.signUp()];
  const socket = await server.connect(lost);
  await Promise.all([once(socket, 'disconnect'), ok(here.delete('/me/other-sessions'))]);
  const statuses = await Promise.all([here, lost, other].map(async (who) => (await who.get('/me')).status));
  expect(statuses).toEqual([200, 401, 200]);
});

test('the old address hears of a change, and not of one that is refused or changes nothing', async () => {
  const [fay] = [await server.signUp('fay'), await server.signUp('gus')];
  for (const email of ['gus@example.org', 'fay@example.org', 'fay@new.org'])
    await fay.put('/me/logins', { email, code });
  await expect
    .poll(async () => (await ok(fay.get('/local/outbox'))).items)
    .toMatchObject([{ to: 'fay@example.org', text: expect.stringContaining('f…@new.org') }]);
});
