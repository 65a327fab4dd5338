import { readdir } from 'node:fs/promises';
import { request } from 'node:http';
import { ALL_FORMATS, BufferSource, Input } from 'mediabunny';
import { describe, expect, test, vi } from 'vitest';
import { fileStore } from '#adapters/file_store.ts';
import { scratchDir } from '#platform/startup/data_dir.ts';
import { ok, serverForFile, startTestServer } from '#test/server.ts';
import { lacks } from '#test/programs.ts';
import { makeVideo } from '#test/video.ts';

const server = await serverForFile();
const mara = await server.signUp();

async function inspect(bytes) {
  const input = new Input({ source: new BufferSource(bytes), formats: ALL_FORMATS });
  const picture = await input.getPrimaryVideoTrack();
  return {
    located: /loci|©xyz|48\.857/.test(bytes.toString('latin1')),
    hasSound: Boolean(await input.getPrimaryAudioTrack()),
    codec: await picture.getCodec(),
    height: await picture.getDisplayHeight(),
    seconds: Math.round(await input.computeDuration()),
  };
}

test('a playlist posing as a video is refused', async () => {
  for (const playlist of [
    '#EXTM3U\n#EXTINF:5,\nclip.ts\n#EXT-X-ENDLIST\n',
    "ffconcat version 1.0\nfile 'clip.mp4'\n",
  ]) {
    const { status, body } = await mara.upload('/media', playlist, 'clip.mp4');
    expect([status, body.message]).toEqual([422, expect.stringContaining('MP4, MOV or WebM video')]);
    const disguised = Buffer.concat([Buffer.from('\0\0\0\x14ftypisom\0\0\0\0isom'), Buffer.from(playlist)]);
    expect((await mara.upload('/media', disguised, 'clip.mp4')).status).toBe(422);
  }
});

describe.skipIf(lacks('ffmpeg'))('with ffmpeg', () => {
  test('60 seconds pass and 61 are refused; a story takes 15', async () => {
    const { url } = await ok(mara.upload('/media', await makeVideo(60)));
    const { status, body } = await mara.upload('/media', await makeVideo(61));
    expect([status, body.message]).toEqual([
      422,
      'This video lasts 61 seconds. Trim it to 60 seconds or less.',
    ]);
    expect((await mara.post('/stories', { mediaUrl: url, kind: 'video' })).body.code).toBe('video_too_long');
    const short = await ok(mara.upload('/media', await makeVideo(15)));
    expect((await mara.post('/stories', { mediaUrl: short.url, kind: 'video' })).status).toBe(201);
    expect((await mara.post('/stories', { mediaUrl: short.url, kind: 'photo' })).status).toBe(422);
  });

  test.each(['mp4', 'mov', 'webm'])(
    '%s keeps its sound, loses its location and gets a poster',
    async (format) => {
      const video = await makeVideo(3, { format });
      expect((await inspect(video)).located).toBe(true);
      const { url, posterUrl } = await ok(mara.upload('/media', video));
      expect(await inspect(await ok(mara.get(url)))).toMatchObject({
        located: false,
        hasSound: true,
        seconds: 3,
      });
      expect((await mara.get(posterUrl)).headers.get('content-type')).toBe('image/webp');
    },
  );

  test('a video that was cut short is refused', async () => {
    const video = await makeVideo(3);
    expect((await mara.upload('/media', video.subarray(0, video.length / 2))).status).toBe(422);
  });

  test('an upload that is dropped half way leaves no working file', async ({ onTestFinished }) => {
    const alone = await startTestServer();
    onTestFinished(() => alone.stop());
    const scratch = () => readdir(scratchDir(alone.settings.DATA_DIR));
    const { token } = await alone.signUp();
    const upload = request(`${alone.url}/media`, {
      method: 'POST',
      headers: { authorization: `Bearer ${token}`, 'content-type': 'multipart/form-data; boundary=b' },
    }).on('error', () => undefined);
    upload.write('--b\r\ncontent-disposition: form-data; name="file"; filename="clip.mp4"\r\n\r\n');
    upload.write(await makeVideo(3));
    await expect.poll(scratch).toHaveLength(1);
    upload.destroy();
    await expect.poll(scratch).toEqual([]);
  });

  test('files that were stored just before a crash are discarded like any unused upload', async ({
    onTestFinished,
  }) => {
    const alone = await startTestServer({ LOG_LEVEL: 'silent' });
    onTestFinished(() => alone.stop());
    const files = fileStore(alone.ctx);
    const { put } = files;
    // As in a crash, the upload gets no further and cleans nothing up.
    vi.spyOn(files, 'put').mockImplementation(async (key, content) => {
      await put(key, content);
      if (key.endsWith('/video')) throw new Error('Killed.');
    });
    const removal = vi.spyOn(files, 'removeFolder').mockResolvedValue();
    expect((await (await alone.signUp()).upload('/media', await makeVideo(1))).status).toBe(500);
    removal.mockRestore();
    expect(await Array.fromAsync(files.keys())).not.toEqual([]);
    await alone.advance(7 * 24 * 3600);
    expect(await Array.fromAsync(files.keys())).toEqual([]);
  });

  test('ranges let a player seek', async () => {
    const { url } = await ok(mara.upload('/media', await makeVideo(3)));
    const whole = await ok(mara.get(url));
    const part = (range) => mara.send('GET', url, undefined, { range });
    expect(await part('bytes=100-199')).toMatchObject({ status: 206, body: whole.subarray(100, 200) });
    expect((await part('bytes=-50')).body).toEqual(whole.subarray(-50));
    expect((await part(`bytes=${whole.length}-`)).status).toBe(416);
    expect((await mara.get(url.split('?')[0])).status).toBe(404);
  });

  test('it is compressed to 720p, and its first URL outlasts the original', async () => {
    const video = await makeVideo(1, { size: '1920x1080', options: '-crf 10' });
    const { url } = await ok(mara.upload('/media', video));
    const { id } = await ok(mara.post('/posts', { media: [{ url, kind: 'video' }] }));
    const currentUrl = async () => (await ok(mara.get(`/posts/${id}`))).media[0].url;
    await expect.poll(currentUrl, { timeout: 100_000 }).toContain('/compressed');
    const compressed = await ok(mara.get(await currentUrl()));
    expect(await inspect(compressed)).toEqual({
      located: false,
      hasSound: true,
      codec: 'avc',
      height: 720,
      seconds: 1,
    });
    expect(compressed.length).toBeLessThan(video.length);

    await server.advance(3601);
    expect((await ok(mara.get(url))).equals(compressed)).toBe(true);
    const keys = await Array.fromAsync(fileStore(server.ctx).keys());
    expect(keys.filter((key) => key.endsWith(`${url.split('/')[2]}/video`))).toEqual([]);
  });

  test('a server without it still checks, strips and plays', async ({ onTestFinished }) => {
    const [short, long] = [await makeVideo(2), await makeVideo(61)];
    vi.stubEnv('PATH', '');
    onTestFinished(() => void vi.unstubAllEnvs());
    const bare = await startTestServer();
    onTestFinished(() => bare.stop());
    const tovi = await bare.signUp();
    const { url, posterUrl } = await ok(tovi.upload('/media', short));
    expect(posterUrl).toBeNull();
    expect(await inspect(await ok(tovi.get(url)))).toMatchObject({ located: false, hasSound: true });
    expect((await tovi.upload('/media', long)).body.code).toBe('video_too_long');
  });
});
