import { spawn } from 'node:child_process';
import { expect, onTestFinished, test } from 'vitest';
import { freePort } from '#platform/startup/free_port.ts';
import { ok, startTestServer } from '#test/server.ts';
import { lacks } from '#test/programs.ts';

test.skipIf(lacks('mailpit'))('a code sent by SMTP signs in (needs Mailpit)', async () => {
  const [smtp, http] = [`127.0.0.1:${await freePort()}`, `127.0.0.1:${await freePort()}`];
  const mailpit = spawn(
    'mailpit',
    ['--smtp', smtp, '--listen', http, '--disable-version-check', '--smtp-disable-rdns'],
    { stdio: 'ignore' },
  );
  onTestFinished(() => void mailpit.kill());
  const inbox = async () => (await (await fetch(`http://${http}/api/v1/messages`)).json()).messages;
  await expect.poll(inbox).toEqual([]);
  const server = await startTestServer({ SMTP_URL: `smtp://${smtp}` });
  onTestFinished(() => server.stop());

  await ok(server.nobody.post('/auth/code', { email: ' Ann@Example.org' }));
  await expect.poll(inbox).toMatchObject([{ To: [{ Address: 'ann@example.org' }] }]);
  const code = (await inbox())[0].Snippet.slice(0, 6);
  expect((await server.nobody.post('/auth/verify', { email: 'ann@example.org', code })).status).toBe(200);
});
