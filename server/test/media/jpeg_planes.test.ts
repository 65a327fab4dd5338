import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { jpegInPlanes } from '#features/media/conversion_worker.ts';
import { drawArtwork } from '#local/artwork.ts';

const progressive = async (options, image = (same) => same) =>
  image(sharp(await drawArtwork(1)).resize(301, 203))
    .jpeg({ progressive: true, chromaSubsampling: '4:4:4', ...options })
    .toBuffer();
const pixelsOf = (file) => sharp(file).autoOrient().resize(40, 30, { fit: 'fill' }).raw().toBuffer();

test.for([
  ['the usual scans', () => progressive({})],
  ['optimised scans', () => progressive({ mozjpeg: true })],
  [
    'a profile and a turn',
    () => progressive({}, (image) => image.withMetadata({ orientation: 6, icc: 'p3' })),
  ],
  ['restart markers', () => readFile(new URL('../fixtures/restarts.jpg', import.meta.url))],
])('a JPEG with %s looks the same when it is decoded plane by plane', async ([, make]) => {
  const bytes = await make();
  const [whole, split] = [
    await pixelsOf(bytes),
    await pixelsOf(await jpegInPlanes({ bytes, longEdge: 2048 })),
  ];
  expect(whole.reduce((sum, value, at) => sum + Math.abs(value - split[at]), 0) / whole.length).toBeLessThan(
    2,
  );
  await expect(
    jpegInPlanes({ bytes: bytes.subarray(0, bytes.length >> 1), longEdge: 2048 }),
  ).rejects.toThrow();
});
