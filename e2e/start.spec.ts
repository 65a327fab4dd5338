import { expect, field, ok, shown, test } from './support/fixtures.ts';

const FEED = /\/feed\b/;
const ON_HOME = ['/server', '/feed', '/stories', '/lives', '/notifications/unread', '/conversations/unread'];
const pathOf = (message) => new URL(message.url()).pathname;

/** Opens Home with the app's code held back until the page has had an answer to its early requests. */
async function openSlowly(page) {
  const answers = ['/me', ...ON_HOME].map(async (path) =>
    (await page.waitForResponse((response) => pathOf(response) === path)).finished(),
  );
  await page.route(/\/web\/index-/, (route) => Promise.all(answers).then(() => route.continue()), {
    times: 1,
  });
  await page.goto('/app/');
}

async function blankPageHolding(open, token) {
  const page = await open(null);
  await page.goto('/health');
  await page.evaluate((saved) => localStorage.setItem('session_token', saved), token);
  return page;
}

test('Home shows what was asked for before its code ran, and stores it', async ({ server, open }) => {
  const owner = await server.signUp();
  await ok(owner.post('/posts', { caption: 'Back from the fair' }));
  const page = await blankPageHolding(open, owner.token);
  await page.addInitScript(() =>
    addEventListener('securitypolicyviolation', ({ blockedURI }) => reportError(new Error(blockedURI))),
  );
  const asked = [];
  page.on('request', (request) => asked.push(pathOf(request)));
  // Once the socket is open, the app catches up by asking again.
  const beforeSocket = page
    .waitForEvent('websocket')
    .then(() => asked.filter((path) => ON_HOME.includes(path)));
  await openSlowly(page);
  await expect(shown(page, 'Back from the fair')).toBeVisible();
  expect((await beforeSocket).toSorted()).toEqual(ON_HOME.toSorted());

  await page.waitForLoadState('networkidle');
  await page.route(FEED, (route) => route.abort());
  await page.goto('/app/');
  await expect(shown(page, 'Back from the fair')).toBeVisible();
});

test('an early refusal is not taken for an account', async ({ server, open }) => {
  const owner = await server.signUp();
  await ok(owner.delete('/session'));
  const page = await blankPageHolding(open, owner.token);
  await openSlowly(page);
  await expect(field(page, /email/i)).toBeVisible();
  expect(await page.evaluate(() => localStorage.getItem('session_token'))).toBeNull();
});

test('a feed that never comes does not keep the socket shut', async ({ server, open }) => {
  const page = await blankPageHolding(open, (await server.signUp()).token);
  await page.route(FEED, () => undefined);
  const [socket] = await Promise.all([page.waitForEvent('websocket'), page.goto('/app/')]);
  expect(socket.url()).toContain('/socket.io/');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
});

test('background code that does not arrive leaves Home working, and is fetched again', async ({
  server,
  open,
}) => {
  const page = await blankPageHolding(open, (await server.signUp()).token);
  await page.route(/copy_keeper-/, (route) => route.abort(), { times: 1 });
  await Promise.all([page.waitForResponse(/\/me\/items\/copy/), page.goto('/app/')]);
  await expect(shown(page, 'Your feed is empty')).toBeVisible();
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
