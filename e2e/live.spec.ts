import { lacks } from '../server/test/support/programs.ts';
import { button, expect, expectAccessible, field, ok, shown, test } from './support/fixtures.ts';

const decodedFrames = (page) =>
  page.getByLabel('Live video').evaluate((video) => video.getVideoPlaybackQuality().totalVideoFrames);

test("one browser goes live and another decodes its camera's frames", async ({ server, open }) => {
  test.skip(lacks('mediamtx'), 'needs MediaMTX');
  const [host, fan] = [await server.signUp('ink_ray'), await server.signUp('mara')];
  await ok(fan.put(`/users/${host.id}/follow`));
  const [viewer, studio] = [await open(fan), await open(host, 'go-live')];
  await field(studio, 'Title').fill('Mail day');
  await button(studio, 'Start live').click();
  await button(viewer, `${host.handle} is live`).click();
  await expect.poll(() => decodedFrames(viewer), { timeout: 60_000 }).toBeGreaterThan(20);
  await expect(shown(studio, '1 watching')).toBeVisible();

  await field(viewer, 'Comment').fill('Show the back!');
  await button(viewer, 'Send').click();
  await expect(shown(studio, 'Show the back!')).toBeVisible();

  // Reporting and blocking a commenter leave the host on air.
  await button(studio, `Options for ${fan.handle}`).click();
  await button(studio, 'Report').click();
  await expect(field(studio, 'What is wrong?')).toHaveValue(/Show the back!/);
  await button(studio, 'Close').click();
  await button(studio, `Options for ${fan.handle}`).click();
  await button(studio, 'Block').click();
  await expect(shown(studio, 'Block this collector?')).toBeVisible();
  await button(studio, 'Block').click();
  await expect(shown(studio, 'Show the back!')).toBeHidden();
  await expect(shown(viewer, 'Not available')).toBeVisible();
  await ok(host.delete(`/users/${fan.id}/block`));
  await viewer.reload();
  await expect(field(viewer, 'Comment')).toBeVisible();

  await button(studio, 'End').click();
  await expect(studio).toHaveURL(/\/profile/);
  await expect(shown(viewer, 'This live has ended')).toBeVisible();
});

test('a host shares the link, reads a message under a LIVE bar, and ends the live from there', async ({
  server,
  open,
}) => {
  const [host, fan] = [await server.signUp('ink_ray'), await server.signUp('mara')];
  const studio = await open(host, 'go-live');
  await studio.context().grantPermissions(['clipboard-read', 'clipboard-write', 'camera', 'microphone']);
  await button(studio, 'Start live').click();
  await button(studio, 'Share this live').click();
  await expect(shown(studio, 'Link copied.')).toBeVisible();
  const link = new URL(await studio.evaluate(() => navigator.clipboard.readText()));
  const viewer = await open(fan, link.pathname.replace('/app/', ''));
  await expect(shown(studio, '1 watching')).toBeVisible();

  const chat = await ok(fan.post('/conversations', { userId: host.id }));
  const bar = button(studio, 'LIVE');
  async function readMessage(text) {
    await ok(fan.post(`/conversations/${chat.id}/messages`, { clientId: text, text }));
    await button(studio, 'View').click();
    await expect(shown(studio, text)).toBeVisible();
    await expect(bar).toBeVisible();
  }
  await readMessage('Price?');
  await expectAccessible(studio);
  await bar.click();
  await expect(bar).toBeHidden();
  await readMessage('Deal?');
  await button(studio, 'End').click();
  await expect(shown(viewer, 'This live has ended')).toBeVisible();
  await expect(bar).toBeHidden();
  await expect(shown(studio, 'Deal?')).toBeVisible();
});

test('the relay cuts off a blocked viewer whose client ignores the app', async ({ server, open }) => {
  test.skip(lacks('mediamtx'), 'needs MediaMTX');
  const [host, fan] = [await server.signUp('ink_ray'), await server.signUp('mara')];
  const studio = await open(host, 'go-live');
  await button(studio, 'Start live').click();
  await expect(studio).toHaveURL(/lives\//);
  const bare = await open(null);
  await bare.goto('/health');
  const sdp = await bare.evaluate(async () => {
    window.peer = new RTCPeerConnection();
    window.peer.addTransceiver('video', { direction: 'recvonly' });
    await window.peer.setLocalDescription();
    return window.peer.localDescription.sdp;
  });
  let answer;
  const watch = async () =>
    (answer = await fan.post(`/lives/${studio.url().split('/').at(-1)}/watch`, { sdp })).status;
  await expect.poll(watch, { timeout: 60_000 }).toBe(200);
  await bare.evaluate((sdp) => window.peer.setRemoteDescription({ type: 'answer', sdp }), answer.body.sdp);
  const state = () => bare.evaluate(() => window.peer.connectionState);
  await expect.poll(state).toBe('connected');
  await ok(host.put(`/users/${fan.id}/block`));
  await expect.poll(state, { timeout: 60_000 }).not.toBe('connected');
});

test('a denied camera gives the reason and "Open settings"', async ({ server, open }) => {
  const page = await open(await server.signUp());
  await page.addInitScript(() => {
    navigator.permissions.query = async () => ({ state: 'denied' });
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException('Permission denied', 'NotAllowedError'));
  });
  await page.goto('/app/new-story');
  await expect(shown(page, 'No access to the camera')).toBeVisible();
  await expect(button(page, 'Open settings')).toBeVisible();
});
