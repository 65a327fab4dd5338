import { readFile } from 'node:fs/promises';
import {
  button,
  drawArtwork,
  expect,
  expectAccessible,
  keepPrintedPages,
  ok,
  pickFiles,
  shown,
  test,
} from './support/fixtures.ts';

const FILE = `Card Name,Qty,Cond.,Purchase price,Binder,Added,Artist
Tide Drifter,3,NM,"€4,50","Blue, p. 12",03/04/2021,R. Okafor
Dune Coil,1,LP,"€2,00","Blue, p. 12",05/04/2021,
Reef King,1,NM,,"Blue, p. 13",,
,1,NM,,,,`;

const chooseFile = (page, content) =>
  pickFiles(page, button(page, 'Choose a file'), [Buffer.from(content)], {
    name: 'binder-2026.csv',
    mimeType: 'text/csv',
  });

async function downloaded(page, label) {
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, label).click()]);
  return readFile(await download.path(), 'utf8');
}

test('a collector imports a sheet, pairs photos, exports, and undoes', async ({ server, open }) => {
  const collector = await server.signUp();
  const page = await open(collector, 'import');
  await chooseFile(page, 'idProduct;price\n1;2');
  await expect(shown(page, /holds the names of the items/)).toBeVisible();
  await chooseFile(page, FILE);
  await expect(shown(page, 'NM → Near mint')).toBeVisible();
  await expect(button(page, 'Answer the question first')).toBeDisabled();
  await expectAccessible(page);
  await button(page, '3 April 2021', 'radio').click();
  await page.getByRole('button', { name: 'Artist: Own field' }).click();
  await button(page, 'Private note', 'radio').click();
  expect(await downloaded(page, 'Download skipped rows')).toContain('5,No title');
  await button(page, 'Import 3 items').click();
  await expect(shown(page, '3 items imported')).toBeVisible();
  const outcome = page.url();

  await button(page, 'Add photos').click();
  await pickFiles(page, button(page, 'Choose photos'), [await drawArtwork(1), await drawArtwork(2)]);
  await page.getByRole('button', { name: 'Skip Dune Coil' }).click();
  await page.getByRole('button', { name: /^Move the photo of Tide Drifter/ }).click();
  await shown(page, /swaps photos/).click();
  await expect(button(page, 'Confirm 2 pairs')).toBeEnabled();
  await page.reload();
  await button(page, 'Confirm 2 pairs').click();
  await expect(shown(page, 'Only skipped items are left')).toBeVisible();

  const [{ id }] = (await ok(collector.get(`/users/${collector.id}/collections`))).items;
  const { items } = await ok(collector.get(`/collections/${id}/items?sort=added&order=asc`));
  expect(items.map(({ photoUrls }) => photoUrls.length)).toEqual([1, 0, 1]);
  // Media ids rise with time, so the swap shows in their order.
  expect(items[0].photoUrls[0] > items[2].photoUrls[0]).toBe(true);
  expect(items[0].private).toMatchObject({
    acquiredOn: '2021-04-03',
    note: 'R. Okafor',
    location: 'Blue, p. 12',
    pricePaidCents: 450,
  });

  await page.goto(`/app/export?collectionId=${id}`);
  await button(page, 'CSV', 'radio').click();
  expect(await downloaded(page, 'Download')).toContain(items[0].id);
  await button(page, 'Printable inventory', 'radio').click();
  await keepPrintedPages(page);
  await button(page, 'Print or save as PDF').click();
  await expect(page.frameLocator('iframe').locator('body')).toContainText('Paid €15.50');
  await expect(page.frameLocator('iframe').locator('img').first()).not.toHaveJSProperty('naturalWidth', 0);

  await page.goto(outcome);
  await button(page, 'Undo this import').click();
  await expect(shown(page, '3 items will move to the Trash. You have edited 2 of them since.')).toBeVisible();
  await button(page, 'Undo import').click();
  await expect(button(page, 'Open the Trash')).toBeVisible();
});

test('importing into a public collection shows what changes, and asks first', async ({ server, open }) => {
  const collector = await server.signUp();
  const { id } = await collector.addCollection();
  await collector.addItem(id, { title: 'Ember' });
  const page = await open(collector, `import?collectionId=${id}`);
  await chooseFile(page, 'Card Name,Condition,Qty\nEmber,NM,4\nTug,NM,1');
  await expect(shown(page, '1 changed, 1 new, 0 the same')).toBeVisible();
  await button(page, 'Import 2 items').click();
  await expect(shown(page, 'Show 1 item to more people?')).toBeVisible();
  await button(page, 'Show them').click();
  await expect(shown(page, '2 items imported')).toBeVisible();
});

test('the camera names each next item, and its shots pair in order', async ({ server, open }) => {
  const collector = await server.signUp();
  const { id } = await collector.addCollection();
  const sheet = 'Card Name,Set,Card Number\nEmber,Tides,7\nEmber,Tides,8\nKite,Orbit,1';
  const upload = await ok(collector.upload('/imports', sheet, 'binder.csv'));
  await ok(collector.post(`/imports/${upload.id}/run`, { collectionId: id }));
  await expect.poll(async () => (await ok(collector.get(`/imports/${upload.id}`))).status).toBe('done');

  const page = await open(collector, `collections/${id}`, { permissions: ['camera'] });
  await expect(page.getByTestId('item-tile').filter({ hasText: '#8' })).toContainText('Tides');
  expect(String(await ok(server.nobody.get(`/c/${id}`)))).toContain('<strong>#8</strong> Tides');
  await button(page, '3 items need a photo').click();
  await button(page, 'Camera').click();
  for (const next of ['Ember · Tides · #7', 'Ember · Tides · #8']) {
    await expect(shown(page, next)).toBeVisible();
    await button(page, 'Take photo').click();
  }
  await expect(shown(page, 'Kite · Orbit · #1')).toBeVisible();
  await button(page, 'Done').click();
  await button(page, 'Confirm 2 pairs').click();
  await expect(shown(page, '1 to go')).toBeVisible();
  const { items } = await ok(collector.get(`/collections/${id}/items?sort=added&order=asc`));
  expect(items.map(({ photoUrls }) => photoUrls.length)).toEqual([1, 1, 0]);

  await button(page, 'Back').click();
  await expect(button(page, '1 item needs a photo')).toBeVisible();
  await button(page, 'Kite').click();
  await button(page, 'Add a photo').click();
  await expect(button(page, 'Library')).toBeVisible();
});
