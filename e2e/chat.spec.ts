import {
  button,
  drawArtwork,
  expect,
  expectAccessible,
  field,
  ok,
  pickFiles,
  shown,
  test,
} from './support/fixtures.ts';

async function say(page, text) {
  await field(page, 'Message').fill(text);
  await field(page, 'Message').press('Enter');
  await expect(shown(page, text)).toBeVisible();
}

test('offline messages show as pending, survive a reload, and arrive once and in order', async ({
  server,
  open,
}) => {
  const [ann, bo] = [await server.signUp('ann'), await server.signUp('bo')];
  const { id } = await ok(ann.post('/conversations', { userId: bo.id }));
  const received = async () =>
    (await ok(bo.get(`/conversations/${id}/messages`))).items.map(({ text }) => text).reverse();
  const [page, other] = [await open(ann, `chats/${id}`), await open(bo, `chats/${id}`)];
  await say(page, 'Are you at the fair?');
  await expect(shown(other, 'Are you at the fair?')).toBeVisible();

  await page.context().setOffline(true);
  await expect(shown(page, 'Offline')).toBeVisible();
  await say(page, 'No signal in hall two');
  await say(page, 'Meet at table nine');
  await expect(shown(page, 'Pending')).toHaveCount(2);

  // The page's own files load again, but nothing reaches the chat.
  let reachable = false;
  await page
    .context()
    .route(/\/(socket\.io|conversations)\//, (route) => (reachable ? route.continue() : route.abort()));
  await page
    .context()
    .routeWebSocket(/socket\.io/, (socket) => (reachable ? socket.connectToServer() : socket.close()));
  await page.goto('about:blank');
  await page.context().setOffline(false);
  await page.goto(`/app/chats/${id}`);
  await expect(shown(page, 'Pending')).toHaveCount(2);
  await expect(shown(page, 'Are you at the fair?')).toBeVisible();
  expect(await received()).toHaveLength(1);

  reachable = true;
  await expect(shown(other, 'Meet at table nine')).toBeVisible();
  await expect(shown(page, 'Pending')).toHaveCount(0);
  expect(await received()).toEqual(['Are you at the fair?', 'No signal in hall two', 'Meet at table nine']);
});

test('a card and a photo reach the inbox as unread, with no WebSocket', async ({ server, open }) => {
  const [ann, bo] = [await server.signUp('ann'), await server.signUp('bo')];
  const item = await bo.addItem((await bo.addCollection()).id, { title: 'Star Courier #10' });
  const inbox = await open(bo, 'inbox');
  await inbox.addInitScript(() => {
    const Real = WebSocket;
    // The server has no socket at this path, as behind a proxy that passes none on.
    window.WebSocket = function (url) {
      return new Real(new URL('/blocked', url));
    };
  });
  await Promise.all([inbox.waitForRequest(/transport=polling/), inbox.reload()]);
  await expect(shown(inbox, 'No messages yet')).toBeVisible();

  const page = await open(ann, `new-message?userId=${bo.id}&itemId=${item.id}`);
  await expect(button(page, 'Remove Star Courier #10')).toBeVisible();
  await say(page, 'Would you trade this?');
  await pickFiles(page, button(page, 'Add a photo'), [await drawArtwork(9)]);
  await expect(shown(page, 'Ready to send')).toBeVisible();
  await button(page, 'Send').click();

  await expect(shown(inbox, '2 new')).toBeVisible();
  await button(inbox, ann.handle).click();
  await expect(button(inbox, 'Star Courier #10')).toHaveCount(1);
  await expect(button(inbox, 'Zoom in on the photo')).toBeVisible();
  await expectAccessible(inbox);
  await button(inbox, 'Back').click();
  await expect(shown(inbox, '2 new')).toBeHidden();
});

test('a double tap sends a card once, and half a message is not lost without a question', async ({
  server,
  open,
}) => {
  const [ann, bo] = [await server.signUp('ann'), await server.signUp('bo')];
  const item = await bo.addItem((await bo.addCollection()).id, { title: 'Star Courier #10' });
  const { id } = await ok(ann.post('/conversations', { userId: bo.id }));
  const page = await open(ann, `chats/${id}?itemId=${item.id}`);
  await expect(button(page, 'Remove Star Courier #10')).toBeVisible();
  await button(page, 'Send').evaluate(async (send) => {
    send.click();
    await Promise.resolve();
    send.click();
  });
  await expect(button(page, 'Remove Star Courier #10')).toBeHidden();
  await say(page, 'Would you trade this?');
  const received = async () =>
    (await ok(bo.get(`/conversations/${id}/messages`))).items.map(({ text }) => text);
  await expect.poll(received).toEqual(['Would you trade this?', '']);

  await field(page, 'Message').fill('I could offer');
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Message')).toHaveValue('I could offer');
});

test('an alert opens its own chat, and the draft stays with the first', async ({ server, open }) => {
  const [ann, bo] = [await server.signUp('ann'), await server.signUp('bo')];
  const { id } = await ok(ann.post('/conversations', { userId: bo.id }));
  const page = await open(ann, `chats/${id}`);
  await field(page, 'Message').fill('For Bo only');
  // An alert needs the socket to be open and soon fades, so another comes if one is missed.
  await expect(async () => {
    const stranger = await server.signUp('cy');
    const chat = await ok(stranger.post('/conversations', { userId: ann.id }));
    await ok(stranger.post(`/conversations/${chat.id}/messages`, { clientId: 'one', text: 'Hello' }));
    if (page.url().includes(id)) await button(page, 'View').click({ timeout: 5000 });
  }).toPass();
  await expect(field(page, 'Message')).toHaveValue('');
  await button(page, 'Back').click();
  await expect(field(page, 'Message')).toHaveValue('For Bo only');
});

test('a message that was pending when its sender was blocked says "Not sent", also in the inbox', async ({
  server,
  open,
}) => {
  const [ann, bo] = [await server.signUp('ann'), await server.signUp('bo')];
  const { id } = await ok(ann.post('/conversations', { userId: bo.id }));
  const page = await open(ann, `chats/${id}`);
  await expect(shown(page, 'No messages yet')).toBeVisible();
  await page.context().setOffline(true);
  await expect(shown(page, 'Offline')).toBeVisible();
  await say(page, 'My address is on its way');
  await expect(shown(page, 'Pending')).toBeVisible();
  await ok(bo.put(`/users/${ann.id}/block`));
  await page.context().setOffline(false);
  await expect(shown(page, /^Not sent$/)).toBeVisible();

  await page.goto('/app/inbox');
  await button(page, 'Not sent').click();
  await expect(shown(page, 'My address is on its way')).toBeVisible();
  await button(page, 'Delete').click();
  await button(page, 'Back').click();
  await expect(button(page, 'Not sent')).toBeHidden();
});

test('messages that have arrived can be read offline, though their chat was never opened', async ({
  server,
  open,
}) => {
  const [ann, bo, cy] = [await server.signUp('ann'), await server.signUp('bo'), await server.signUp('cy')];
  async function write(sender, text) {
    const { id } = await ok(sender.post('/conversations', { userId: ann.id }));
    await ok(sender.post(`/conversations/${id}/messages`, { clientId: 'one', text }));
    return id;
  }
  const earlier = await write(bo, 'Table nine');
  // Another chat brings the screen's code, as the service worker otherwise would.
  const other = await ok(ann.post('/conversations', { userId: (await server.signUp()).id }));
  const page = await open(ann, `chats/${other.id}`);
  await expect(field(page, 'Message')).toBeVisible();
  await button(page, 'Back').click();
  await page.getByRole('button', { name: /^Inbox/ }).click();
  const fetched = (id) =>
    page.waitForFunction(
      (path) => performance.getEntriesByType('resource').some(({ name }) => name.includes(path)),
      `${id}/messages`,
    );
  await fetched(earlier);
  await fetched(await write(cy, 'Hall two'));
  await expect(button(page, cy.handle)).toBeVisible();

  await page.context().setOffline(true);
  for (const [sender, text] of [
    [bo, 'Table nine'],
    [cy, 'Hall two'],
  ]) {
    await button(page, sender.handle).click();
    await expect(field(page, 'Message')).toBeVisible();
    await expect(shown(page, text)).toBeVisible();
    await button(page, 'Back').click();
  }
});

test('the composer grows with a long message, keeps its lines, and shrinks once it is sent', async ({
  server,
  open,
}) => {
  const [ann, bo] = [await server.signUp('ann'), await server.signUp('bo')];
  const { id } = await ok(ann.post('/conversations', { userId: bo.id }));
  const page = await open(ann, `chats/${id}`);
  const composer = field(page, 'Message');
  const height = async () => (await composer.boundingBox()).height;
  const [oneLine, opening] = [await height(), 'I have the whole first run, all in sleeves. '.repeat(3)];
  await composer.fill(opening);
  await composer.press('Shift+Enter');
  await composer.pressSequentially('Ann');
  await expect.poll(height).toBeGreaterThan(2 * oneLine);
  await composer.press('Enter');
  await expect.poll(height).toBe(oneLine);
  await expect
    .poll(async () => (await ok(bo.get(`/conversations/${id}/messages`))).items)
    .toMatchObject([{ text: `${opening}\nAnn` }]);
});
