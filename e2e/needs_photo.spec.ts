import { mediaIdOf } from '@vitrine/domain/core/media';
import sharp from 'sharp';
import { drawPage } from '../scripts/scans/pieces.ts';
import { printedCard, TIDES } from '../scripts/scans/printed_pieces.ts';
import { button, expect, expectAccessible, ok, pickFiles, shown, test } from './support/fixtures.ts';
import { importRows, itemsOf, READING, scan } from './support/scanning.ts';
import { readFile } from 'node:fs/promises';

/** A photo with no print, known by its width. */
const photoOf = (width, background = 'teal') =>
  sharp({ create: { width, height: 90, channels: 4, background } })
    .png()
    .toBuffer();

async function withRows({ server, open }, cards) {
  const mara = await server.signUp('mara');
  const { id } = await mara.addCollection({ visibility: 'private' });
  await importRows(mara, id, cards);
  const page = await open(mara, `collections/${id}/needs-photo`);
  const photos = async () =>
    Promise.all(
      (await itemsOf(mara, id)).map(async ({ photoUrls: [url] }) => url && sharp(await ok(mara.get(url)))),
    );
  const widths = async () =>
    Promise.all((await photos()).map(async (photo) => (await photo?.metadata())?.width ?? 0));
  async function pick(...chosen) {
    await pickFiles(
      page,
      button(page, 'Choose photos'),
      await Promise.all(chosen.map((width) => photoOf(width))),
    );
    await expect(button(page, `Confirm ${chosen.length} pairs`)).toBeEnabled(READING);
  }
  return { mara, id, page, photos, widths, pick };
}

test('nine imported rows and a shuffled page give the right nine pairs', async ({ server, open }) => {
  const { mara, id, page } = await withRows({ server, open }, TIDES);
  const shuffled = [4, 8, 0, 6, 2, 7, 1, 5, 3].map((at) => TIDES[at]);
  await button(page, 'Scan a binder page').click();
  const cutting = page.waitForResponse(/\/scans$/, READING);
  await scan(page, (await drawPage(shuffled.map(printedCard), { scale: 2 })).jpeg);
  const { cuts } = await (await cutting).json();
  await button(page, 'Use 9 cuts').click();
  await expect(shown(page, 'Found by its print')).toHaveCount(9, READING);
  await expectAccessible(page);
  await button(page, 'Confirm 9 pairs').click();
  await expect(shown(page, 'Every item has a photo')).toBeVisible();
  const photoByTitle = (await itemsOf(mara, id)).map(({ title, photoUrls }) => [
    title,
    mediaIdOf(photoUrls[0]),
  ]);
  expect(Object.fromEntries(photoByTitle)).toEqual(
    Object.fromEntries(shuffled.map(({ name }, at) => [name, mediaIdOf(cuts[at].url)])),
  );
});

test('pairs confirmed again after a lost reply stay on their rows, and can be undone', async ({
  server,
  open,
}) => {
  const { page, widths, pick } = await withRows({ server, open }, TIDES.slice(0, 8));
  await pick(101, 102, 103, 104);
  await page.route(/photo-pairs/, (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(page, 'Confirm 4 pairs').click();
  await expect(shown(page, '4 to go')).toBeVisible();
  await button(page, 'Confirm 4 pairs').click();
  await expect(shown(page, '4 photos added')).toBeVisible();
  expect(await widths()).toEqual([101, 102, 103, 104, 0, 0, 0, 0]);
  await button(page, 'Undo').click();
  await expect(shown(page, '8 to go')).toBeVisible();
  await expect(button(page, 'Confirm 4 pairs')).toBeEnabled();
});

test('a retake, another order and a deleted row move no photo', async ({ server, open }) => {
  const { mara, id, page, widths, pick } = await withRows({ server, open }, TIDES.slice(0, 5).reverse());
  await pick(101, 102, 103);
  await pickFiles(page, button(page, 'Retake the photo of Night Drifter'), [await photoOf(202)]);
  await page.getByRole('radio', { name: 'Set and number' }).click();
  await expect(shown(page, 'Check that this is its photo')).toHaveCount(2);
  await expect(button(page, 'Confirm 3 pairs')).toBeEnabled();
  await ok(mara.delete(`/items/${(await itemsOf(mara, id))[0].id}`));
  await page.reload();
  await button(page, 'Confirm 3 pairs').click();
  await expect(shown(page, '2 photos added. 1 row has changed or gone.')).toBeVisible();
  expect(await widths()).toEqual([202, 103, 0, 0]);

  await button(page, 'Choose its row').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Reef King' }).click();
  await button(page, 'Confirm 1 pair').click();
  await expect.poll(widths).toEqual([202, 103, 0, 101]);
});

test('a large clear PNG does not turn black, and a HEIC with no type is taken', async ({ server, open }) => {
  const { page, photos, widths } = await withRows({ server, open }, TIDES.slice(0, 2));
  await pickFiles(page, button(page, 'Choose photos'), [await photoOf(3000, '#0000')], {
    name: 'a.png',
    mimeType: 'image/png',
  });
  const heic = await readFile(new URL('../server/test/fixtures/sideways.heic', import.meta.url));
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, 'Choose photos').click(),
  ]);
  // Playwright would give the file a type from its name.
  await chooser.element().evaluate(
    (input, bytes) => {
      const picked = new DataTransfer();
      picked.items.add(new File([new Uint8Array(bytes)], 'IMG_1.HEIC'));
      Object.assign(input, { files: picked.files }).dispatchEvent(new Event('change'));
    },
    [...heic],
  );
  await button(page, 'Confirm 2 pairs').click(READING);
  await expect.poll(widths).toEqual([2048, 64]);
  expect((await (await photos())[0].stats()).channels[0].mean).toBeGreaterThan(250);
});
