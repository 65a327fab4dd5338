import { becomeSeller, buy, listNewItem } from '../server/src/local/market_client.ts';
import { button, expect, expectAccessible, field, ok, shown, test } from './support/fixtures.ts';
import { newModerator, sql } from './support/moderation.ts';

// The queue is oldest first, so an earlier test's reports would push this one's off the screen.
test.beforeEach(({ server }) => sql(server, "update reports set status = 'dismissed' where status = 'open'"));

const caseOf = (page, person) => page.getByRole('article').filter({ hasText: `@${person.handle}` });

test('a post is reported, its author suspended in their open app, and brought back', async ({
  server,
  open,
}) => {
  const [author, reader] = [await server.signUp('slabs'), await server.signUp('mara')];
  await ok(reader.put(`/users/${author.id}/follow`));
  await ok(author.post('/posts', { caption: 'Reprints, sold as real.' }));
  const [home, authors] = [await open(reader), await open(author, 'inbox')];
  await button(home, 'Post options').click();
  await button(home, 'Report').click();
  await button(home, 'Send report').click();
  await expect(shown(home, 'Say what is wrong.')).toBeVisible();
  await field(home, 'What is wrong?').fill('These are fakes.');
  await expectAccessible(home);
  await button(home, 'Send report').click();
  await expect(button(home, 'Post options')).toBeVisible();

  const queue = await open(await newModerator(server), 'settings');
  await button(queue, 'Moderator queue').click();
  await expect(caseOf(queue, author)).toContainText(/Reprints, sold as real.*These are fakes/);
  await expectAccessible(queue);
  await button(caseOf(queue, author), 'Suspend').click();
  await button(queue, 'Suspend them').click();
  await expect(shown(queue, 'Pick a reason, or write one.')).toBeVisible();
  await button(queue, 'Fake', 'radio').click();
  await expectAccessible(queue);
  await button(queue, 'Suspend them').click();
  await expect(caseOf(queue, author)).toBeHidden();

  await expect(shown(authors, 'Your account is suspended')).toBeVisible();
  await expect(shown(authors, /@\w+ over your post “Reprints, sold as real.”. Fakes/)).toBeVisible();
  await expectAccessible(authors);
  await button(authors, 'Export everything').click();
  await Promise.all([authors.waitForEvent('download'), button(authors, 'Download').click()]);
  await authors.goto('/app/new-post');
  await expect(button(authors, 'Request data deletion')).toBeVisible();
  expect((await ok(reader.get('/feed'))).items).toEqual([]);

  await button(queue, 'Suspended', 'tab').click();
  await button(queue, 'Lift').click();
  await expect(shown(authors, `Hello ${author.handle}!`)).toBeVisible();
  expect((await ok(reader.get('/feed'))).items).toHaveLength(1);
  await button(queue, 'Log', 'tab').click();
  await expect(shown(queue, `Lifted @${author.handle}'s suspension`)).toBeVisible();
});

test('a host whose live is removed is told why, where the live was', async ({ server, open }) => {
  const [host, fan] = [await server.signUp('ink_ray'), await server.signUp('mara')];
  const { id } = await ok(host.post('/lives', { title: 'Mail day', canStream: false }));
  const studio = await open(host, `lives/${id}`);
  // A comment comes back by the socket, as the notice will.
  await expect(async () => {
    await field(studio, 'Comment').fill('Hello all');
    await field(studio, 'Comment').press('Enter');
    await expect(shown(studio, `${host.handle} Hello all`).first()).toBeVisible({ timeout: 3000 });
  }).toPass();
  const report = await ok(fan.post('/reports', { targetKind: 'live', targetId: id, reason: 'Adverts' }));
  const decision = { action: 'remove', reason: 'It is spam.' };
  await ok((await newModerator(server)).post(`/moderation/reports/${report.id}/decision`, decision));
  await expect(shown(studio, 'A moderator removed your live “Mail day”. It is spam.').first()).toBeVisible();
  await expect(shown(studio, 'You are off the air')).toBeVisible();
});

test('each other kind of content is reported from its own menu', async ({ server, open }) => {
  const [author, reader] = [await becomeSeller(await server.signUp('dune')), await server.signUp('mara')];
  const listing = await listNewItem(author);
  const story = { mediaUrl: await author.addPhoto(), kind: 'photo' };
  // The viewer closes after the last one, which a slow browser must not reach.
  for (let count = 0; count < 10; count++) await ok(author.post('/stories', story));
  const chat = await ok(author.post('/conversations', { userId: reader.id }));
  await ok(author.post(`/conversations/${chat.id}/messages`, { clientId: 'one', text: 'Pay me in cash' }));
  const live = await ok(author.post('/lives', { canStream: false }));
  const places = {
    live: [`lives/${live.id}`, 'Live options'],
    profile: [`users/${author.id}`, 'More'],
    item: [`items/${listing.itemId}`, 'More'],
    listing: [`listings/${listing.id}`, 'More'],
    message: [`chats/${chat.id}`, 'Message options'],
    story: [`stories/${author.id}`, 'Story options'],
  };
  const page = await open(reader);
  for (const [noun, [path, menu]] of Object.entries(places)) {
    await page.goto(`/app/${path}`);
    await button(page, menu).click();
    await button(page, 'Report').click();
    await expect(shown(page, `Report this ${noun}`)).toBeVisible();
    await field(page, 'What is wrong?').fill('A scam.');
    await button(page, 'Send report').click();
    await expect(button(page, menu)).toBeVisible();
  }
  const { items } = await ok((await newModerator(server)).get('/moderation/reports?limit=100'));
  expect(items.filter((report) => report.author.id === author.id)).toHaveLength(6);
});

test('a moderator removes a link-only collection, and refunds a disputed order', async ({ server, open }) => {
  const [seller, buyer] = [await becomeSeller(await server.signUp('tovi')), await server.signUp('mara')];
  const order = await buy(buyer, (await listNewItem(seller)).id);
  await ok(buyer.post(`/orders/${order.id}/dispute`, { reason: 'It never came.' }));
  const collection = await seller.addCollection({ name: 'Bootlegs', visibility: 'link' });
  const page = await open(buyer, `collections/${collection.id}${new URL(collection.shareUrl).search}`);
  await button(page, 'More').click();
  await button(page, 'Report').click();
  await field(page, 'What is wrong?').fill('Stolen photos.');
  await button(page, 'Send report').click();
  await expect(button(page, 'More')).toBeVisible();

  const queue = await open(await newModerator(server), 'moderation');
  await button(caseOf(queue, seller), 'Remove').click();
  await button(queue, 'Stolen photo', 'radio').click();
  await button(queue, 'Remove for good').click();
  await expect.poll(async () => (await seller.get(`/collections/${collection.id}`)).status).toBe(404);
  await button(queue, 'Orders', 'tab').click();
  await button(caseOf(queue, seller), 'Refund buyer').click();
  await button(queue, 'Refund $47.00').click();
  await expect(caseOf(queue, seller)).toBeHidden();
  expect((await ok(buyer.get(`/orders/${order.id}`))).status).toBe('refunded');

  await button(queue, 'Log', 'tab').click();
  await button(queue, 'Suspend').first().click();
  await field(queue, 'What they are told').fill('A third time.');
  await button(queue, 'Suspend them').click();
  await expect.poll(async () => (await seller.get('/me/suspension')).body.reason).toBe('A third time.');
});

test('deletion waits for an unshipped sale, then hides the profile from search at once', async ({
  server,
  open,
}) => {
  const [leaver, buyer] = [await becomeSeller(await server.signUp('leaving')), await server.signUp('mara')];
  const order = await buy(buyer, (await listNewItem(leaver)).id);
  async function search() {
    const discover = await open(buyer, 'discover');
    await discover.getByRole('searchbox').fill(leaver.handle);
    return discover;
  }
  await expect(shown(await search(), `@${leaver.handle}`)).toBeVisible();

  const page = await open(leaver, 'settings');
  await button(page, 'Request data deletion').click();
  await expect(button(page, 'Export everything')).toBeVisible();
  await expectAccessible(page);
  async function request() {
    await button(page, 'Request deletion').click();
    await button(page, 'Delete my account').click();
  }
  await request();
  await expect(button(page, 'See my sales')).toBeVisible();
  await ok(leaver.post(`/orders/${order.id}/ship`, { carrier: 'USPS', tracking: '9400 1000' }));
  await request();
  await expect(shown(page, 'Your account is being deleted')).toBeVisible();

  await expect(shown(await search(), 'Nothing matches')).toBeVisible();

  await button(page, 'Your orders').click();
  await button(page, 'Sold', 'tab').click();
  await button(page, order.title).click();
  await expect(shown(page, '9400 1000')).toBeVisible();
  // The clock is shared with other tests, so the deadline moves instead.
  await sql(server, 'update deletion_requests set purge_at = requested_at where user_id = $1', [leaver.id]);
  await expect(button(page, 'Send code')).toBeVisible();
});

test('Settings turns an alert off, adds a phone, and signs another device out', async ({ server, open }) => {
  const [me, fan] = [await server.signUp('mara'), await server.signUp()];
  const page = await open(me, 'settings');
  await button(page, 'Notifications').click();
  await Promise.all([
    page.waitForResponse((response) => response.request().method() === 'PATCH'),
    button(page, 'New followers', 'switch').click(),
  ]);
  await expect(button(page, 'New followers', 'switch')).not.toBeChecked();
  await ok(fan.put(`/users/${me.id}/follow`));
  expect((await ok(me.get('/notifications'))).items).toEqual([]);
  await button(page, 'Back').click();

  const phone = `+1555${String(parseInt(me.id.slice(-5), 16)).padStart(7, '0')}`;
  await button(page, 'Phone').click();
  await field(page, 'Phone number').fill(phone);
  await button(page, 'Send code').click();
  await field(page, 'Code').fill('000000');
  await button(page, 'Continue').click();
  await expect(button(page, 'Phone')).toContainText(phone);
  await expectAccessible(page);

  const other = await open(await ok(server.nobody.post('/auth/verify', { phone, code: '000000' })));
  await expect(shown(other, `Hello ${me.handle}!`)).toBeVisible();
  await button(page, 'Sign out other devices').click();
  await button(page, 'Sign them out').click();
  await expect(button(other, 'Send code')).toBeVisible();
  expect((await me.get('/me')).status).toBe(200);
});
