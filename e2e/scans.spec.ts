import { drawBarcode } from '../scripts/scans/barcode_picture.ts';
import { drawPage, drawPiece } from '../scripts/scans/pieces.ts';
import { button, expect, expectAccessible, field, pickFiles, shown, test } from './support/fixtures.ts';
import { itemsOf, READING, scan } from './support/scanning.ts';

const NINE = [1, 2, 3, 4, 5, 6, 7, 8, 9];

test('cuts can be removed, added, dragged and laid as a grid', async ({ server, open }) => {
  const mara = await server.signUp('mara');
  const page = await open(mara, `scan?collectionId=${(await mara.addCollection()).id}`);
  await scan(page, (await drawPage(NINE)).jpeg);
  await expectAccessible(page);
  await button(page, 'Outline 5').click();
  await button(page, 'Remove this cut').click();
  await expect(button(page, 'Use 8 cuts')).toBeVisible();
  await button(page, 'Add a cut').click();
  await expect(page.getByRole('radio', { name: 'Cut 5' })).toBeChecked();
  await button(page, 'Rotate this cut').click();

  await button(page, 'Lay a 2×2 grid').click();
  const corner = button(page, 'Top left corner');
  const before = await corner.boundingBox();
  await corner.hover();
  await page.mouse.down();
  await page.mouse.move(before.x + 62, before.y + 52, { steps: 4 });
  await page.mouse.up();
  await corner.press('ArrowRight');
  await expect.poll(async () => Math.round((await corner.boundingBox()).x - before.x)).toBe(44);
  const cutAgain = page.waitForResponse(/\/scans\?outlines=/);
  await button(page, 'Use 4 cuts').click();
  expect((await (await cutAgain).json()).cuts).toHaveLength(4);
});

test('"Do I own this?" answers a photo and a barcode, and asks no other server', async ({ server, open }) => {
  const mara = await server.signUp('mara');
  const shelf = await mara.addCollection({ name: 'Copper Age keys' });
  await mara.addItem(shelf.id, {
    title: 'Night Wing Tales #1',
    category: 'comics',
    quantity: 2,
    barcode: '03600029145200111',
    photoUrls: [await mara.addPhoto(await drawPiece(1, 'comic'))],
    private: { location: 'Long box 3' },
  });
  const page = await open(mara, 'own-check');
  const origins = new Set();
  page.on('request', (request) => origins.add(new URL(request.url()).origin));
  const onTable = async (seed) => [(await drawPage([seed], { kind: 'comic', columns: 1 })).jpeg];

  await pickFiles(page, button(page, 'Choose photo'), await onTable(1));
  await expect(shown(page, 'You own this')).toBeVisible({ timeout: 90_000 });
  await expect(shown(page, '×2 in Copper Age keys')).toBeVisible();
  await expect(shown(page, 'Kept in Long box 3')).toBeVisible();
  await expectAccessible(page);
  await pickFiles(page, button(page, 'Choose photo'), await onTable(2));
  await expect(shown(page, 'No match in your collections')).toBeVisible();

  await button(page, 'Scan a barcode').click();
  await pickFiles(page, button(page, 'Read from a photo'), [await drawBarcode('UPCA', '036000291452+00111')]);
  await expect(shown(page, 'You own this')).toBeVisible();
  expect([...origins].filter((origin) => origin !== 'null')).toEqual([server.url]);
});

test("the browser's camera reads a barcode with its add-on", async ({ server, open }) => {
  const mara = await server.signUp('mara');
  const shelf = await mara.addCollection();
  await mara.addItem(shelf.id, { title: 'Night Wing Tales #2', barcode: '03600029145200211' });
  const page = await open(mara, 'own-check', { permissions: ['camera'] });
  const bars = (await drawBarcode('UPCA', '036000291452+00211')).toString('base64');
  await page.evaluate(async (base64) => {
    const picture = await createImageBitmap(await (await fetch(`data:image/jpeg;base64,${base64}`)).blob());
    navigator.mediaDevices.getUserMedia = async () => {
      const canvas = Object.assign(document.createElement('canvas'), { width: 640, height: 480 });
      setInterval(() => canvas.getContext('2d').drawImage(picture, 0, 0), 50);
      return canvas.captureStream();
    };
  }, bars);
  await button(page, 'Scan a barcode').click();
  await expect(shown(page, 'You own this')).toBeVisible({ timeout: 60_000 });
  await expect(shown(page, 'Night Wing Tales #2')).toBeVisible();
});

test('nine cards with no legible print are typed in, and then known by their pictures', async ({
  server,
  open,
}) => {
  const mara = await server.signUp('mara');
  const { id } = await mara.addCollection();
  const { jpeg } = await drawPage(NINE);
  const quantities = async () => (await itemsOf(mara, id)).map((item) => item.quantity);
  const page = await open(mara, `add-many?collectionId=${id}`);
  const scanNine = async () => {
    await button(page, 'Scan a page').click();
    await scan(page, jpeg);
    await button(page, 'Use 9 cuts').click();
    await button(page, 'Describe 9 in Add many').click(READING);
  };

  await scanNine();
  for (const number of NINE) {
    await expect(shown(page, `${number} of 9`).first()).toBeVisible();
    await field(page, 'Title').fill(`Card ${number}`);
    await page.getByRole('radio', { name: 'Near mint' }).click();
    await button(page, 'Add and next').click();
  }
  await expect.poll(quantities).toEqual(NINE.map(() => 1));

  await page.reload();
  await scanNine();
  for (const number of NINE) {
    await expect(page.getByText(`Card ${number}`, { exact: true })).toBeVisible({ timeout: 60_000 });
    await button(page, 'Identical: add one').click();
  }
  await expect.poll(quantities).toEqual(NINE.map(() => 2));
});
