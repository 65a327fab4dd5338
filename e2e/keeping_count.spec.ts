import iconv from 'iconv-lite';
import { button, expect, expectAccessible, ok, pickFiles, shown, test } from './support/fixtures.ts';

const chooseFile = (page, content) =>
  pickFiles(page, button(page, 'Choose a file'), [Buffer.from(content)], {
    name: 'binder.csv',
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
