import { expect, onTestFinished, test } from 'vitest';
import { startMailpit } from '#test/mailpit.ts';
import { ok, startTestServer } from '#test/server.ts';
import { lacks } from '#test/programs.ts';

test.skipIf(lacks('mailpit'))(
  'a code sent by SMTP signs in, and an address that is replaced is told (needs Mailpit)',
  async () => {
    const { url, inbox, stop } = await startMailpit();
    onTestFinished(stop);
    const server = await startTestServer({ SMTP_URL: url });
    onTestFinished(() => server.stop());

    await ok(server.nobody.post('/auth/code', { email: ' Ann@Example.org' }));
    await expect.poll(inbox).toMatchObject([{ to: 'ann@example.org' }]);
    const code = (await inbox())[0].text.slice(0, 6);
    expect((await server.nobody.post('/auth/verify', { email: 'ann@example.org', code })).status).toBe(200);

    const ann = await server.signUp('ann');
    await ok(ann.put('/me/logins', { email: 'annabel@new.org', code: '000000' }));
    await expect.poll(inbox).toHaveLength(2);
    expect((await inbox())[0]).toMatchObject({
      to: 'ann@example.org',
      subject: 'Your Vitrine email address was changed',
      text: expect.stringContaining('@ann on Vitrine is now a…@new.org'),
    });
  },
);
