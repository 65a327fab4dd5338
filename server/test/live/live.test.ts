import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { describe, expect, test, vi } from 'vitest';
import { hideUser } from '#features/accounts/hooks.ts';
import { removeLive, startLive } from '#features/live/service.ts';
import { Collector } from '#local/api_client.ts';
import { runHook } from '#platform/hooks.ts';
import { createDatabase, ok, serverForFile } from '#test/server.ts';
import { lacks } from '#test/programs.ts';
import { startServerProcess } from '../../../scripts/server_process.ts';

const server = await serverForFile();

async function onAir() {
  const [host, fan] = [await server.signUp(), await server.signUp()];
  await ok(fan.put(`/users/${host.id}/follow`));
  const [hostSocket, fanSocket] = [await server.connect(host), await server.connect(fan)];
  const announced = once(fanSocket, 'live:changed');
  const { id: liveId } = await ok(host.post('/lives', { title: 'Mail day' }));
  await announced;
  const counted = once(hostSocket, 'live:viewers');
  await fanSocket.emitWithAck('live:join', { liveId });
  expect((await counted)[0]).toEqual({ liveId, viewerCount: 1, viewerPeak: 1 });
  return { host, fan, hostSocket, fanSocket, liveId, path: `/lives/${liveId}` };
}

test('followers see who is live, the peak stays, and only the host publishes or ends', async () => {
  const { host, fan, fanSocket, liveId, path } = await onAir();
  expect((await ok(fan.get('/lives'))).items).toMatchObject([{ id: liveId, title: 'Mail day' }]);
  await fanSocket.emitWithAck('live:leave', { liveId });
  expect(await ok(host.get(path))).toMatchObject({ viewerCount: 0, viewerPeak: 1 });
  expect((await fan.post(`${path}/publish`, { sdp: 'v=0' })).status).toBe(403);
  expect((await fan.post(`${path}/end`)).status).toBe(403);
  expect((await ok(host.post(`${path}/end`))).status).toBe('ended');
  expect((await ok(fan.get('/lives'))).items).toEqual([]);
  expect((await fan.post(`${path}/watch`, { sdp: 'v=0' })).body.code).toBe('live_ended');
});

test('comments reach the audience but not across a block, and a flood is refused', async () => {
  const { fan, hostSocket, fanSocket, liveId } = await onAir();
  const rival = await server.signUp();
  await ok(rival.put(`/users/${fan.id}/block`));
  const rivalSocket = await server.connect(rival);
  await rivalSocket.emitWithAck('live:join', { liveId });
  const heard = once(hostSocket, 'live:chat');
  const say = (socket, text) => socket.emitWithAck('live:chat', { liveId, text });
  await say(fanSocket, 'Nice pull');
  expect((await heard)[0]).toMatchObject({ text: 'Nice pull', author: { id: fan.id } });
  const replies = await Promise.all(Array.from({ length: 70 }, () => say(rivalSocket, 'Spam')));
  expect(replies.find((reply) => !reply.ok)).toMatchObject({ status: 429 });
  expect(rivalSocket.received.map(({ payload }) => payload.text)).not.toContain('Nice pull');
});

test('a crowd is counted, and the audience hears of it a few times and not once for each', async () => {
  const { fan, hostSocket, liveId, path } = await onAir();
  const crowd = await Promise.all(
    Array.from({ length: 40 }, async () => server.connect(await server.signUp())),
  );
  const replies = await Promise.all(crowd.map((socket) => socket.emitWithAck('live:join', { liveId })));
  expect(replies.filter((reply) => reply.ok)).toHaveLength(40);
  const counts = () => hostSocket.received.filter(({ event }) => event === 'live:viewers');
  await expect.poll(() => counts().at(-1).payload).toEqual({ liveId, viewerCount: 41, viewerPeak: 41 });
  expect(counts().length).toBeLessThan(20);
  expect((await ok(fan.get(path))).shareUrl).toBe(`${server.ctx.origin()}/app/lives/${liveId}`);
});

test('a blocked viewer is turned away', async () => {
  const { host, fan, fanSocket, liveId, path } = await onAir();
  await ok(host.put(`/users/${fan.id}/block`));
  expect((await ok(host.get(path))).viewerCount).toBe(0);
  expect((await fan.post(`${path}/watch`, { sdp: 'v=0' })).status).toBe(404);
  for (const event of ['live:join', 'live:chat'])
    expect(await fanSocket.emitWithAck(event, { liveId, text: 'Hi' })).toMatchObject({ status: 404 });
});

test('a live goes on while its host is there, and ends when they vanish', async () => {
  const { host, hostSocket, liveId, path } = await onAir();
  for (let beat = 0; beat < 6; beat++) {
    await hostSocket.emitWithAck('live:join', { liveId });
    await server.advance(5);
  }
  expect(await ok(host.get(path))).toMatchObject({ status: 'live', viewerCount: 0 });
  await server.advance(21);
  expect((await ok(host.get(path))).status).toBe('ended');
});

test('hiding the host ends their live, and removal deletes it', async () => {
  const { host, liveId, path } = await onAir();
  await runHook(server.ctx, hideUser, { userId: host.id, reason: 'suspended' });
  expect((await ok(host.get(path))).status).toBe('ended');
  await removeLive(server.ctx, liveId);
  expect((await host.get(path)).status).toBe(404);
});

test('with no relay, local mode has the test clip and a deployment refuses', async ({ onTestFinished }) => {
  const host = await server.signUp();
  expect((await ok(host.post('/lives', { canStream: false }))).source).toBe('test_clip');
  vi.stubEnv('PATH', '');
  onTestFinished(() => void vi.unstubAllEnvs());
  const start = async (mode) =>
    startLive({ ...server.ctx, config: { ...server.ctx.config, mode }, resources: new Map() }, host.id, {
      title: '',
      canStream: true,
    });
  expect((await start('local')).source).toBe('test_clip');
  await expect(start('deployment')).rejects.toMatchObject({ status: 503 });
});

describe.skipIf(lacks('mediamtx'))('with MediaMTX', () => {
  test.each(['SIGTERM', 'SIGKILL'])(
    'it starts when first needed, and goes with the server on %s',
    async (signal) => {
      const running = await startServerProcess({ DATABASE_URL: await createDatabase() });
      const relays = () =>
        execFileSync('ps', ['-Aww', '-o', 'args='], { encoding: 'utf8' })
          .split('\n')
          .filter((line) => line.includes(`mediamtx ${running.dataDir}`));
      try {
        const host = await Collector.signUp(running.url, 'host');
        const { id } = await ok(host.post('/lives'));
        expect(relays()).toHaveLength(0);
        expect((await host.post(`/lives/${id}/publish`, { sdp: 'not an offer' })).status).toBe(422);
        expect(relays()).toHaveLength(1);
        running.child.kill(signal);
        await expect.poll(relays, { timeout: 60_000 }).toHaveLength(0);
      } finally {
        await running.stop();
      }
    },
  );
});
