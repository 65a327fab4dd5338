import { expect, field, ok, shown, test } from './support/fixtures.ts';

const FEED = /\/feed\b/;

/** Reloads with the app's code held back until the page has had an answer to its early requests. */
async function reloadSlowly(page) {
  const answers = [/\/me$/, FEED].map(async (url) => (await page.waitForResponse(url)).finished());
  await page.route(/\/web\/index-/, (route) => Promise.all(answers).then(() => route.continue()), {
    times: 1,
  });
  await page.reload();
}

async function signedOutPageHolding(open, token) {
  const page = await open(null);
  await expect(page.getByRole('textbox')).toBeVisible();
  await page.evaluate((saved) => localStorage.setItem('session_token', saved), token);
  return page;
}

test('Home shows the feed that was asked for before its code ran, and stores it', async ({
  server,
  open,
}) => {
  const owner = await server.signUp();
  await ok(owner.post('/posts', { caption: 'Back from the fair' }));
  const page = await signedOutPageHolding(open, owner.token);
  await page.addInitScript(() =>
    addEventListener('securitypolicyviolation', ({ blockedURI }) => reportError(new Error(blockedURI))),
  );
  let feeds = 0;
  page.on('request', (request) => (feeds += Number(FEED.test(request.url()))));
  await Promise.all([page.waitForResponse(/\/me\/items\/copy/), reloadSlowly(page)]);
  await expect(shown(page, 'Back from the fair')).toBeVisible();
  expect(feeds).toBe(1);

  await page.route(FEED, (route) => route.abort());
  await page.reload();
  await expect(shown(page, 'Back from the fair')).toBeVisible();
});

test('an early refusal is not taken for an account', async ({ server, open }) => {
  const owner = await server.signUp();
  await ok(owner.delete('/session'));
  const page = await signedOutPageHolding(open, owner.token);
  await reloadSlowly(page);
  await expect(field(page, /email/i)).toBeVisible();
  expect(await page.evaluate(() => localStorage.getItem('session_token'))).toBeNull();
});

test('a feed that never comes does not keep the socket shut', async ({ server, open }) => {
  const page = await signedOutPageHolding(open, (await server.signUp()).token);
  await page.route(FEED, () => undefined);
  const [socket] = await Promise.all([page.waitForEvent('websocket'), page.reload()]);
  expect(socket.url()).toContain('/socket.io/');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
});

test('the app’s code comes in the best encoding that the browser accepts', async ({ server }) => {
  const shell = await (await fetch(`${server.url}/app/`)).text();
  const script = server.url + shell.match(/\/app\/_expo\/[^"]+/)[0];
  const texts = new Set();
  for (const [accepted, sent] of [
    ['gzip, deflate, br', 'br'],
    ['gzip', 'gzip'],
    ['identity', null],
  ]) {
    const response = await fetch(script, { headers: { 'accept-encoding': accepted } });
    expect(response.headers.get('content-encoding')).toBe(sent);
    texts.add(await response.text());
  }
  expect(texts.size).toBe(1);
});
