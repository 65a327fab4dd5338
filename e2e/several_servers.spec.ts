import { startServerProcess } from '../scripts/server_process.ts';
import { lacks } from '../server/test/support/programs.ts';
import { button, expect, test } from './support/fixtures.ts';

test('a live that is streamed to one server is watched through another', async ({ server, open }) => {
  test.skip(lacks('mediamtx'), 'needs MediaMTX');
  const other = await startServerProcess({ DATABASE_URL: server.databaseUrl, TEST_CLOCK: '1' });
  try {
    const studio = await open(await server.signUp('ink_ray'), 'go-live');
    await button(studio, 'Start live').click();
    await expect(studio).toHaveURL(/lives\//);
    const live = `lives/${studio.url().split('/').at(-1)}`;
    const viewer = await open(await server.signUp('mara'), live, { baseURL: other.url });
    expect(viewer.url()).toContain(other.url);
    const decodedFrames = () =>
      viewer.getByLabel('Live video').evaluate((video) => video.getVideoPlaybackQuality().totalVideoFrames);
    await expect.poll(decodedFrames, { timeout: 60_000 }).toBeGreaterThan(5);
    await viewer.close();
  } finally {
    await other.stop();
  }
});
