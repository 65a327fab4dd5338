import iconv from 'iconv-lite';
import { button, expect, expectAccessible, ok, pickFiles, shown, test } from './support/fixtures.ts';

const chooseFile = (page, content, name = 'binder.csv') =>
  pickFiles(page, button(page, 'Choose a file'), [Buffer.from(content)], {
    name,
    mimeType: 'text/csv',
  });

async function imported(collector, sheet) {
  const { id } = await ok(collector.upload('/imports', sheet, 'binder.csv'));
  const [collectionId] = (await ok(collector.post(`/imports/${id}/run`, {}))).collectionIds;
  await expect.poll(async () => (await ok(collector.get(`/imports/${id}`))).status).toBe('done');
  return { id, collectionId };
}

test('the preview shows each reading of a file, and names spoiled cells', async ({ server, open }) => {
  const page = await open(await server.signUp(), 'import');
  await chooseFile(page, iconv.encode('Card Name;Number;Qty\nŻółw błotny;Apr-64;2', 'windows-1250'));
  await expect(shown(page, /Apr-64 in row 2/)).toBeVisible();
  await expect(button(page, 'Answer the question first')).toBeDisabled();
  await expectAccessible(page);
  await page.getByRole('radio', { name: /Central European/ }).click();
  await button(page, 'Import 1 item').click();
  await button(page, 'Open collection').click();
  await expect(page.getByTestId('item-tile')).toContainText('Żółw błotny');
});

test('importing again shows the difference, and an undo names what stays', async ({ server, open }) => {
  const collector = await server.signUp();
  const { id, collectionId } = await imported(collector, 'Card Name,Qty\nEmber,3');
  const stall = await collector.addCollection({ name: 'Spares', mode: 'for_sale' });
  await ok(
    collector.post('/items/bulk', {
      action: 'move',
      matching: { collectionId },
      collectionId: stall.id,
      sparesOnly: true,
    }),
  );
  const page = await open(collector, `import?collectionId=${collectionId}`);
  await chooseFile(page, 'Card Name,Qty\nEmber,5');
  await expect(shown(page, '1 → 3')).toBeVisible();

  await page.goto(`/app/import?id=${id}`);
  await button(page, 'Undo this import').click();
  await expect(shown(page, /Ember, in Spares \(public\)\. Moved out as spares/)).toBeVisible();
  await button(page, 'Undo import').click();
  await expect(shown(page, 'Moved out as spares. In Spares (public).')).toBeVisible();
});

test('identical items are combined after a preview, and Undo parts them', async ({ server, open }) => {
  const collector = await server.signUp();
  const { id } = await collector.addCollection();
  for (const condition of ['mint', 'mint', 'poor'])
    await collector.addItem(id, { title: 'Ember', condition });
  const page = await open(collector, `collections/${id}`);
  await button(page, 'More').click();
  await page.getByRole('button', { name: /^Combine identical items/ }).click();
  await expect(shown(page, '2 items → ×2')).toBeVisible();
  await button(page, 'Combine 2 items into 1').click();
  await expect(page.getByTestId('item-tile')).toHaveCount(2);
  await button(page, 'Undo').click();
  await expect(page.getByTestId('item-tile')).toHaveCount(3);
});

test('a ticked sheet leads to what is missing', async ({ server, open }) => {
  const page = await open(await server.signUp(), 'import');
  await chooseFile(page, '1;Reef King;TRUE\n2;Dune Golem;\n3;Ash Warden;TRUE');
  await button(page, 'Yes, I own the ticked ones', 'radio').click();
  await page.getByLabel('Or type its name').fill('Tides');
  await page.keyboard.press('Enter');
  await expect(shown(page, 'You will track “Tides”, with 1 piece missing.')).toBeVisible();
  await button(page, 'Trading cards', 'radio').click();
  await button(page, 'Import 2 items').click();
  await button(page, 'See what is missing').click();
  await expect(shown(page, 'Dune Golem')).toBeVisible();
});

test('an import says that it is done after its screen was left', async ({ server, open }) => {
  const page = await open(await server.signUp(), 'import');
  await chooseFile(page, 'Card Name,Qty\nEmber,3');
  await expect(button(page, 'Import 1 item')).toBeEnabled();
  const left = Promise.withResolvers<void>();
  await page.route(/\/imports\/[\w-]+$/, (route) => left.promise.then(() => route.continue()));
  await button(page, 'Import 1 item').click();
  await expect(shown(page, /You can leave this screen/)).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, 'Choose a file')).toBeVisible();
  left.resolve();
  await expect(shown(page, 'The import of binder.csv is done')).toBeVisible();
});

test('a newer export under another name asks where it goes, and updates in one tap', async ({
  server,
  open,
}) => {
  const collector = await server.signUp();
  const { collectionId } = await imported(collector, 'Card Name,Qty\nEmber,3\nReef King,1');
  const page = await open(collector, 'import');
  await chooseFile(page, 'Card Name,Qty\nEmber,3\nReef King,1\nDune Coil,1', 'export (2).csv');
  await expect(shown(page, /Most of these are in “binder” already/)).toBeInViewport();
  await expect(button(page, 'Choose where it goes first')).toBeDisabled();
  await button(page, 'Update “binder”', 'radio').click();
  await button(page, 'Import 1 item').click();
  await expect(button(page, 'Open collection')).toBeVisible();
  expect((await ok(collector.get(`/collections/${collectionId}`))).itemCount).toBe(3);
});
