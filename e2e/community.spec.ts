import { startServerProcess } from '../scripts/server_process.ts';
import { ApiClient, Collector } from '../server/src/local/api_client.ts';
import { becomeSeller, buy, listNewItem } from '../server/src/local/market_client.ts';
import { startMailpit } from '../server/test/support/mailpit.ts';
import { lacks } from '../server/test/support/programs.ts';
import { button, expect, expectAccessible, field, ok, shown, test } from './support/fixtures.ts';

const articles = (page) => page.getByRole('article');

test('twelve pieces make one card, its comment is answered, and all of it goes with the collection', async ({
  server,
  open,
}) => {
  const [mara, kai] = [await server.signUp('mara'), await server.signUp('kai')];
  const { id } = await mara.addCollection({ name: 'Tides master set' });
  await ok(kai.put(`/collections/${id}/follow`));
  for (let number = 1; number <= 12; number++) await mara.addItem(id, { title: `Reef King ${number}` });

  const [owner, fan] = [await open(mara), await open(kai)];
  await expect(articles(fan)).toHaveText([/added 12 to Tides master set.*\+9/]);
  await expectAccessible(fan);
  await expect(button(owner, 'Activity, 1')).toBeVisible();
  await button(fan, '0 comments').click();
  await field(fan, 'Write a comment').fill('That Reef King is <b>so</b> clean');
  await button(fan, 'Send').click();
  await expect(articles(fan)).toHaveText([/That Reef King is <b>so<\/b> clean/]);

  await button(owner, 'Activity, 2').click();
  await button(owner, `${kai.handle} commented on your pickups in Tides master set`).click();
  await button(owner, `Reply to ${kai.handle}`).click();
  await field(owner, 'Write a reply').fill('Thanks @k');
  await button(owner, `@${kai.handle}`).click();
  await button(owner, 'Send').click();
  await expect(articles(fan)).toHaveText([/clean/, new RegExp(`Thanks @${kai.handle}`)]);
  await expectAccessible(fan);
  await button(fan, 'Back').click();
  await expect(button(fan, '2 comments')).toBeVisible();
  await expect(button(fan, 'Activity, 1')).toBeVisible();
  await button(fan, '+9 more').click();
  await expect(button(fan, 'Reef King 9')).toBeVisible();

  const thread = owner.url();
  await owner.goto(`/app/collection-editor?id=${id}`);
  await expect(shown(owner, /Followers will see the pieces that you add/)).toBeVisible();
  await button(owner, 'Only me', 'radio').click();
  await button(owner, 'Save').click();
  await expect(button(owner, 'Save')).toBeHidden();

  await button(fan, 'Back').click();
  await expect(shown(fan, 'Your feed is empty')).toBeVisible();
  await button(fan, 'Activity').click();
  await expect(shown(fan, 'No notifications yet')).toBeVisible();
  await fan.goto(thread);
  await expect(shown(fan, 'Not available')).toBeVisible();
  await expect(articles(fan)).toHaveCount(0);
});

test('a comment whose reply is lost keeps its text and is made once; the owner deletes it and closes', async ({
  server,
  open,
}) => {
  const [mara, kai] = [await server.signUp('mara'), await server.signUp('kai')];
  const item = await mara.addItem((await mara.addCollection()).id);
  const fan = await open(kai, `items/${item.id}`);
  await button(fan, 'Write a comment').click();
  await field(fan, 'Write a comment').fill('Trade?');
  await expect(shown(fan, 'No comments yet')).toBeVisible();
  await fan.route(
    `**/items/${item.id}/comments`,
    (route) => route.fetch().then(() => route.fulfill({ status: 502 })),
    { times: 1 },
  );
  await Promise.all([fan.waitForResponse((reply) => reply.status() === 502), button(fan, 'Send').click()]);
  await expect(field(fan, 'Write a comment')).toHaveValue('Trade?');
  await button(fan, 'Send').click();
  await expect(articles(fan)).toHaveText([/Trade\?/]);

  const owner = await open(mara, `comments/item/${item.id}`);
  await button(owner, 'Comment options').click();
  await expect(button(owner, 'Report')).toBeVisible();
  await button(owner, 'Delete comment').click();
  await button(owner, 'Delete').click();
  await expect(shown(owner, 'No comments yet')).toBeVisible();
  await button(owner, 'More').click();
  await button(owner, 'Close comments').click();
  await expect(shown(owner, 'Comments are closed.')).toBeVisible();
});

test('likes share an alert that opens the piece, where the owner sees who; a follower can be removed', async ({
  server,
  open,
}) => {
  const mara = await server.signUp('mara');
  const { id } = await mara.addCollection();
  const item = await mara.addItem(id, { title: 'Reef King' });
  const fans = [await server.signUp('ann'), await server.signUp('bob'), await server.signUp('kai')];
  for (const fan of fans) await ok(fan.put(`/items/${item.id}/like`));
  await ok(fans[0].put(`/collections/${id}/follow`));

  const page = await open(mara, 'activity');
  await button(page, '3 people liked Reef King').click();
  await button(page, '3 likes').click();
  for (const { handle } of fans) await expect(shown(page, `@${handle}`)).toBeVisible();
  await page.goto(`/app/collections/${id}`);
  await button(page, '1 follower').click();
  await button(page, 'Remove').click();
  await button(page.getByRole('dialog'), 'Remove').click();
  await expect(shown(page, 'No followers yet')).toBeVisible();
});

test('someone who signs in by phone is offered an email', async ({ server, open }) => {
  const { token } = await ok(server.nobody.post('/auth/verify', { phone: '+15035550188', code: '000000' }));
  const person = new ApiClient(server.url, token);
  await ok(person.post('/users', { handle: 'by_phone' }));
  await ok(person.patch('/me', { interests: ['comics', 'games', 'toys'] }));
  const page = await open(person, 'activity');
  await button(page, 'Add an email').click();
  await expect(page).toHaveURL(/settings\/sign-in\/email/);
});

test('a sale whose order was opened in the app is not mailed', async ({ server, open }) => {
  const [seller, buyer] = [await becomeSeller(await server.signUp('mara')), await server.signUp('kai')];
  const sell = async (title) => buy(buyer, (await listNewItem(seller, {}, { title })).id);
  const [opened, missed] = [await sell('Reef King'), await sell('Dune Golem')];
  const page = await open(seller, `orders/${opened.id}`);
  await Promise.all([page.waitForResponse('**/notifications/seen'), page.reload()]);
  await server.advance(601);
  const { items } = await ok(seller.get('/local/outbox'));
  expect(items.map(({ text }) => text.match(/orders\/\S+/g))).toEqual([[`orders/${missed.id}`]]);
});

test('an absent winner gets one mail, whose link opens the order (needs Mailpit)', async ({ open }) => {
  test.skip(lacks('mailpit'), 'needs Mailpit');
  const mailpit = await startMailpit();
  const site = await startServerProcess({ TEST_CLOCK: '1', SMTP_URL: mailpit.url });
  try {
    const [seller, winner] = [
      await Collector.signUp(site.url, 'seller'),
      await Collector.signUp(site.url, 'winner'),
    ];
    const listing = await listNewItem(
      await becomeSeller(seller),
      { startBidCents: 1000 },
      { title: 'Reef King' },
    );
    await ok(winner.post(`/listings/${listing.id}/bids`, { amountCents: 1000 }));
    for (const advanceSeconds of [86_401, 601, 3600])
      await ok(winner.post('/local/clock', { advanceSeconds }));

    const mail = (await mailpit.inbox()).filter(({ to }) => to === 'winner@example.org');
    expect(mail).toMatchObject([{ subject: expect.stringContaining('Reef King') }]);
    const [, baseURL, link] = /(\S+)\/app\/(\S+)/.exec(mail[0].text);
    const page = await open(winner, link, { baseURL });
    await expect(page).toHaveURL(/\/app\/orders\//);
    await expect(shown(page, 'Reef King').first()).toBeVisible();
    await expect(page.getByRole('button', { name: /pay/i })).toBeVisible();
  } finally {
    mailpit.stop();
    await site.stop();
  }
});
