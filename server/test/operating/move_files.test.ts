import { expect, onTestFinished, test } from 'vitest';
import { readStorageConfig } from '#platform/startup/config.ts';
import { everythingIn, runScript } from '#test/operating.ts';
import { lacks } from '#test/programs.ts';
import { startS3 } from '#test/s3.ts';
import { newDataDir, ok, startTestServer } from '#test/server.ts';
import { moveFiles } from '../../src/operating/move_files.ts';

async function moveTo(settings) {
  await using cleanup = new AsyncDisposableStack();
  return await moveFiles(readStorageConfig(settings), cleanup);
}

test.skipIf(lacks('weed'))(
  'a server refuses another store until move-files has filled it (needs SeaweedFS)',
  { timeout: 240_000 },
  async () => {
    const s3 = await startS3();
    onTestFinished(() => s3.stop());
    const first = await startTestServer();
    const onDisk = first.settings;
    const owner = await first.signUp('owner');
    const [photoUrl] = (await owner.addItem((await owner.addCollection()).id)).photoUrls;
    const photo = await ok(owner.get(photoUrl));
    const [bucket, nextBucket] = [
      { ...onDisk, ...(await s3.newBucket()) },
      { ...onDisk, ...(await s3.newBucket()) },
    ];
    await expect(moveTo(bucket)).rejects.toThrow('already running');
    await first.stop();
    const { files } = await everythingIn(onDisk);

    async function moves(settings, keys = {}) {
      await expect(startTestServer(settings)).rejects.toThrow('Run "vitrine move-files"');
      expect(await runScript('server/src/cli.ts', ['move-files'], { ...settings, ...keys })).toMatchObject({
        code: 0,
        stdout: expect.stringContaining(`Copied ${Object.keys(files).length} files`),
      });
      expect((await moveTo(settings)).files).toBe(0);
      expect((await everythingIn(settings)).files).toEqual(files);
      const server = await startTestServer(settings);
      expect(await ok(server.nobody.get(photoUrl)).finally(server.stop)).toEqual(photo);
    }

    // Release 0.1 did not record its store.
    await first.sql('update installation set store = null');
    await moves(bucket);
    await moves(nextBucket);
    const newDisk = { ...onDisk, DATA_DIR: newDataDir() };
    await expect(moveTo(newDisk)).rejects.toThrow('FROM_S3_ACCESS_KEY_ID');
    await moves(newDisk, {
      FROM_S3_ACCESS_KEY_ID: bucket.S3_ACCESS_KEY_ID,
      FROM_S3_SECRET_ACCESS_KEY: bucket.S3_SECRET_ACCESS_KEY,
    });
  },
);
