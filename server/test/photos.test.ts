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

const fixture = (name) => readFile(new URL(`fixtures/${name}`, import.meta.url));
const plain = (width, height, background) => sharp({ create: { width, height, channels: 4, background } });

async function stored(file) {
  const { data, info } = await sharp((await owner.get(await owner.addPhoto(file))).body)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { width: info.width, height: info.height, corner: [...data.subarray(0, 4)] };
}

const near = (colour) => colour.map((value) => expect.closeTo(value, -1.1));

test.for(['gif', 'tiff', 'avif', 'bmp'])('a %s is stored like a JPEG', async (format) => {
  const file =
    format === 'bmp' ? fixture('orange.bmp') : plain(30, 20, '#c86432').toFormat(format).toBuffer();
  expect(await stored(await file)).toEqual({ width: 30, height: 20, corner: near([200, 100, 50, 255]) });
});

test('a HEIC that only its EXIF turns comes out upright', async () => {
  const file = await fixture('sideways.heic');
  // The container's own turn becomes an unknown property, which a reader need not understand.
  file.write('free', file.indexOf('irot'));
  file[file.indexOf('ipma') + 17] &= 0x7f;
  expect(await stored(file)).toEqual({ width: 64, height: 128, corner: near([255, 0, 0, 255]) });
});

/** Adds a colour property to a HEIC of one picture and three properties. */
function withColours(heic, colours) {
  const box = Buffer.concat([Buffer.from('\0\0\0\0colr'), colours]);
  box.writeUInt32BE(box.length);
  const [links, pixels] = [heic.indexOf('ipma') - 4, heic.indexOf('mdat') - 4];
  const file = Buffer.concat([
    heic.subarray(0, links),
    box,
    heic.subarray(links, pixels),
    Buffer.of(4),
    heic.subarray(pixels),
  ]);
  const grow = (at, by) => file.writeUInt32BE(file.readUInt32BE(at) + by, at);
  const growth = { meta: box.length + 1, iprp: box.length + 1, ipco: box.length, ipma: 1 };
  for (const [name, by] of Object.entries(growth)) grow(file.indexOf(name) - 4, by);
  grow(file.indexOf('iloc') + 16, box.length + 1);
  file[file.indexOf('ipma') + 14]++;
  return file;
}

test('a HEIC in Display P3 keeps its colours, whether it holds the profile or names it', async () => {
  const { icc } = await sharp(await plain(1, 1, 'red').withIccProfile('p3').png().toBuffer()).metadata();
  const named = Buffer.from([...Buffer.from('nclx'), 0, 12, 0, 13, 0, 6, 128]);
  for (const colours of [Buffer.concat([Buffer.from('prof'), icc]), named]) {
    const file = withColours(await fixture('orange_p3.heic'), colours);
    expect((await stored(file)).corner).toEqual(near([200, 100, 50, 255]));
  }
});

test('a large, interlaced, clear PNG is shrunk and stays clear', async () => {
  const file = await plain(4096, 2048, '#0000').png({ progressive: true }).toBuffer();
  const { width, corner } = await stored(file);
  expect([width, corner[3]]).toEqual([2048, 0]);
});

test("a bad photo's refusal names the file, and no video format", async () => {
  const photo = await drawArtwork(1);
  for (const route of ['/media', '/scans']) {
    for (const file of ['just text', photo.subarray(0, photo.length >> 1)]) {
      const { message } = (await owner.upload(route, file, 'IMG 7.jpg')).body;
      expect(message).toContain('“IMG 7.jpg”');
      expect(message).not.toMatch(/MP4|video/);
    }
  }
});
