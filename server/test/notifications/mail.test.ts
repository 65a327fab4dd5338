import { expect, onTestFinished, test } from 'vitest';
import { ApiClient } from '#local/api_client.ts';
import { becomeSeller, buy, listNewItem, TEST_ADDRESS } from '#local/market_client.ts';
import { freePort } from '#platform/startup/free_port.ts';
import { startMailpit } from '#test/mailpit.ts';
import { lacks } from '#test/programs.ts';
import { ok, serverForFile, startTestServer } from '#test/server.ts';

const server = await serverForFile();
const [GATHERING, DAY] = [601, 86_400];

const outbox = async (person) => (await ok(person.get('/local/outbox'))).items;
const bid = (person, listing, amountCents) =>
  ok(person.post(`/listings/${listing.id}/bids`, { amountCents }));

async function write(from, to) {
  const { id } = await ok(from.post('/conversations', { userId: to.id }));
  await ok(from.post(`/conversations/${id}/messages`, { clientId: crypto.randomUUID(), text: 'Between us' }));
  return id;
}

test('being outbid is mailed at once, and once', async () => {
  const listing = await listNewItem(await becomeSeller(await server.signUp()), { startBidCents: 1000 });
  const [ann, bob] = [await server.signUp(), await server.signUp()];
  await bid(ann, listing, 1000);
  await bid(bob, listing, 1500);
  await server.advance(0);
  const sent = await outbox(ann);
  expect(sent).toEqual([
    {
      to: `${ann.handle}@example.org`,
      subject: expect.stringContaining('You were outbid'),
      text: expect.stringContaining(`/app/listings/${listing.id}`),
    },
  ]);
  await server.advance(3600);
  expect([await outbox(ann), await outbox(bob)]).toEqual([sent, []]);
});

test('an open app has a moment to say that it showed the alert', async () => {
  const listing = await listNewItem(await becomeSeller(await server.signUp()), { startBidCents: 1000 });
  const [ann, bob] = [await server.signUp(), await server.signUp()];
  await server.connect(ann);
  await bid(ann, listing, 1000);
  await bid(bob, listing, 1500);
  await server.advance(0);
  await ok(ann.post('/notifications/seen', { refId: listing.id }));
  await server.advance(GATHERING);
  expect(await outbox(ann)).toEqual([]);
});

test('a sale and messages share one mail, with no private fact, address or message in it', async () => {
  const [seller, buyer] = [await becomeSeller(await server.signUp()), await server.signUp()];
  const listing = await listNewItem(seller, {}, { private: { note: 'Under the stairs' } });
  const order = await buy(buyer, listing.id);
  await server.advance(300);
  const chatId = await write(buyer, seller);
  await write(buyer, seller);
  expect(await outbox(seller)).toEqual([]);
  await server.advance(301);
  await write(buyer, seller);
  await server.advance(GATHERING);

  const [mail, ...more] = await outbox(seller);
  expect(more).toEqual([]);
  expect(mail.text.match(/\/app\/\S+/g)).toEqual([`/app/chats/${chatId}`, `/app/orders/${order.id}`]);
  for (const secret of ['Under the stairs', TEST_ADDRESS.line1, 'Between us'])
    expect(mail.text).not.toContain(secret);
});

test.each([
  [
    'it was read',
    async (ann) =>
      ann.post('/notifications/read', { upToId: (await ok(ann.get('/notifications'))).items[0].id }),
  ],
  ['mail was turned off', (ann) => ann.patch('/notifications/mail', { alerts: false })],
  ['the sender was blocked', (ann, bob) => ann.put(`/users/${bob.id}/block`)],
])('nothing is mailed once %s', async (_, change) => {
  const [ann, bob] = [await server.signUp(), await server.signUp()];
  await write(bob, ann);
  await ok(change(ann, bob));
  await server.advance(GATHERING);
  expect(await outbox(ann)).toEqual([]);
});

test('one POST unsubscribes, with no session; opening the link or altering it does not', async () => {
  const [ann, bob] = [await server.signUp(), await server.signUp()];
  await write(bob, ann);
  await server.advance(GATHERING);
  const link = server.url + /\/unsubscribe\/\S+/.exec((await outbox(ann))[0].text)[0];
  const takesAlerts = async (person) => (await ok(person.get('/notifications/mail'))).alerts;
  const form = new FormData();
  form.set('List-Unsubscribe', 'One-Click');

  expect((await fetch(link)).status).toBe(200);
  expect((await fetch(link.replace(ann.id, bob.id), { method: 'POST', body: form })).status).toBe(404);
  expect([await takesAlerts(ann), await takesAlerts(bob)]).toEqual([true, true]);
  for (const body of [form, new URLSearchParams('List-Unsubscribe=One-Click')]) {
    await ok(ann.patch('/notifications/mail', { alerts: true }));
    expect((await fetch(link, { method: 'POST', body })).status).toBe(200);
    expect(await takesAlerts(ann)).toBe(false);
  }
});

test('someone who signs in by phone has no address to mail', async () => {
  const { token } = await ok(server.nobody.post('/auth/verify', { phone: '+15035550142', code: '000000' }));
  const ann = new ApiClient(server.url, token);
  const account = await ok(ann.post('/users', { handle: 'by_phone' }));
  await write(await server.signUp(), account);
  await server.advance(GATHERING);
  expect(await ok(ann.get('/notifications/mail'))).toMatchObject({ available: true, address: null });
  expect(await outbox(ann)).toEqual([]);
});

test.skipIf(lacks('mailpit'))(
  'an absent winner gets one mail by SMTP, after an outage too (needs Mailpit)',
  async () => {
    const port = await freePort();
    const site = await startTestServer({ SMTP_URL: `smtp://127.0.0.1:${port}`, LOG_LEVEL: 'error' });
    onTestFinished(() => site.stop());
    const title = 'Réef King\r\nBcc: eve@example.org';
    const listing = await listNewItem(
      await becomeSeller(await site.signUp()),
      { startBidCents: 1000 },
      { title },
    );
    const winner = await site.signUp('winner');
    await bid(winner, listing, 1000);
    await site.advance(DAY + 1);
    await site.advance(GATHERING);
    expect(await outbox(winner)).toEqual([]);

    const { inbox, stop } = await startMailpit(port);
    onTestFinished(stop);
    await site.advance(GATHERING);
    await site.advance(3600);
    const [order] = (await ok(winner.get('/activity?segment=purchases'))).items;
    const theirs = (await inbox()).filter(({ to }) => to === 'winner@example.org');
    expect(theirs).toMatchObject([
      {
        text: expect.stringContaining(`/app/orders/${order.id}`),
        headers: {
          'List-Unsubscribe': [expect.stringMatching(/^<http.*\/unsubscribe\/alerts\/\S+>$/)],
          'List-Unsubscribe-Post': ['List-Unsubscribe=One-Click'],
        },
      },
    ]);
    expect(theirs[0].headers.Bcc).toBeUndefined();
  },
);
