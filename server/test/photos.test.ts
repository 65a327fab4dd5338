import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { drawArtwork } from '#local/artwork.ts';
import { serverForFile } from '#test/server.ts';

const server = await serverForFile();
const owner = await server.signUp();

// Both are stored 128 × 64, red on the left, with a location and a quarter turn to the right.
test.for(['sideways.jpg', 'sideways.heic'])('%s comes out upright and without location', async (name) => {
  const url = await owner.addPhoto(await readFile(new URL(`fixtures/${name}`, import.meta.url)));
  const stored = sharp((await owner.get(url)).body);
  const { width, height, exif } = await stored.metadata();
  expect({ width, height, exif }).toEqual({ width: 64, height: 128, exif: undefined });
  const [red, , blue] = await stored.raw().toBuffer();
  expect(red - blue).toBeGreaterThan(200);
});

test('a file that is cut short, no picture or a pixel bomb is refused', async () => {
  const photo = await drawArtwork(1);
  const bomb = Buffer.from(photo);
  const sizeAt = bomb.indexOf(Buffer.from([0xff, 0xc0])) + 5;
  bomb.writeUInt16BE(30_000, sizeAt);
  bomb.writeUInt16BE(30_000, sizeAt + 2);
  const replies = await Promise.all(
    [photo.subarray(0, photo.length >> 1), 'just text', bomb].map((file) => owner.upload('/media', file)),
  );
  expect(replies.map(({ status }) => status)).toEqual([422, 422, 413]);
});
