import { areaOf, boxQuad, partOf, scaleQuad, turnQuad, WHOLE_PHOTO } from '@vitrine/domain/collections/quads';
import { writeOutlines } from '@vitrine/domain/collections/scans';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { cardAround } from '#features/scans/vision/panels.ts';
import { pixelsOf } from '#features/scans/vision/pixels.ts';
import { overlap } from '#features/scans/vision/polygons.ts';
import { ok, serverForFile } from '#test/server.ts';
import { drawPage, drawPiece } from '../../../scripts/scans/pieces.ts';

const server = await serverForFile();
const mara = await server.signUp();
const NINE = [1, 2, 3, 4, 5, 6, 7, 8, 9];

function expectCutsAt(cuts, outlines) {
  expect(cuts).toHaveLength(outlines.length);
  outlines.forEach((outline, at) => expect(overlap(cuts[at].corners, outline)).toBeGreaterThan(0.75));
}

const sizeAt = async (url) => sharp((await mara.get(url)).body).metadata();

test('a large page gives sharp cuts in reading order, and is not kept', async () => {
  const tovi = await server.signUp();
  const { jpeg, outlines } = await drawPage(NINE, { scale: 2.8 });
  const { cuts } = await ok(tovi.upload('/scans', jpeg));
  expectCutsAt(cuts, outlines);
  const { width, height } = await sizeAt(cuts[0].url);
  expect(height).toBeGreaterThan(1050);
  expect(width / height).toBeCloseTo(0.71, 1);
  expect(await server.sql('select from media where uploader_id = $1', [tovi.id])).toHaveLength(9);
});

test.each([
  ['empty pockets', [1, null, 3, 4, null, null, 7, 8, 9], {}],
  ['comics on a pale table', [1, 2, 3, 4], { kind: 'comic', columns: 2, ground: '#d9d4c8' }],
  ['boxed figures', [1, 2, 3], { kind: 'boxed_figure' }],
  ['two cards', [11, 12], { columns: 2 }],
  ['one card', [13], { columns: 1 }],
])('cuts %s from an uploaded photo', async (_, seeds, options) => {
  const { jpeg, outlines } = await drawPage(seeds, options);
  expectCutsAt((await ok(mara.post('/scans', { url: await mara.addPhoto(jpeg) }))).cuts, outlines);
});

test('a page saved sideways is read as it was held', async () => {
  const { jpeg, outlines } = await drawPage([1, 2, 3, 4, 5, null]);
  const sideways = await sharp(jpeg).rotate(270).withMetadata({ orientation: 6 }).toBuffer();
  expectCutsAt((await ok(mara.upload('/scans', sideways))).cuts, outlines);
});

test.each([
  [800, 600],
  [1, 1],
  [4000, 2],
])('a blank photo of %i by %i gives no cuts', async (width, height) => {
  const blank = await sharp({ create: { width, height, channels: 4, background: '#3338' } })
    .png()
    .toBuffer();
  expect((await ok(mara.upload('/scans', blank))).cuts).toEqual([]);
});

test('given outlines are cut as they are, turned by their corner order', async () => {
  const outlines = [WHOLE_PHOTO, turnQuad(boxQuad(0, 0, 1, 1))];
  const { cuts } = await ok(mara.upload(`/scans?outlines=${writeOutlines(outlines)}`, await drawPiece(1)));
  expect(cuts.map((cut) => cut.corners)).toEqual(outlines);
  expect(await sizeAt(cuts[0].url)).toMatchObject({ width: 450, height: 630 });
  expect(await sizeAt(cuts[1].url)).toMatchObject({ width: 630, height: 450 });
});

test.each(['', 'a_b', '0_0_1_1_1_0_0_1', '0_0_2_0_2_2_0_2', '0_0_0_0_0_0_0_0'])(
  'refuses the outline "%s"',
  async (outline) => {
    expect((await mara.upload(`/scans?outlines=${outline}`, await drawPiece(1))).status).toBe(422);
  },
);

test("refuses what is not a whole photo, and someone else's upload", async () => {
  const piece = await drawPiece(1);
  const theirs = await (await server.signUp()).addPhoto();
  for (const route of ['/scans', '/items/matches']) {
    expect((await mara.upload(route, 'title,year')).body.code).toBe('not_a_photo');
    expect((await mara.post(route, { url: theirs })).body.code).toBe('unknown_media');
    expect((await mara.post(route, {})).status).toBe(422);
    expect((await server.nobody.upload(route, piece)).status).toBe(401);
  }
  expect((await mara.upload('/scans', piece.subarray(0, 4000))).body.code).toBe('damaged_photo');
});

test.each([
  ['art', boxQuad(0.04, 0.08, 0.96, 0.55)],
  ['text', boxQuad(0, 0.5, 1, 1)],
])("a card's outline is found again from its %s alone", async (_, part) => {
  const { jpeg, outlines } = await drawPage([13], { columns: 1, scale: 0.6, ground: '#d9d4c8' });
  const picture = await pixelsOf(sharp(jpeg));
  const card = scaleQuad(outlines[0], picture.width, picture.height);
  const quad = partOf(card, part);
  expect(overlap(cardAround(picture, { quad, area: areaOf(quad) }).quad, card)).toBeGreaterThan(0.75);
});
