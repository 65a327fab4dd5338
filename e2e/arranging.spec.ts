import { expect, ok, test } from './support/fixtures.ts';

test('a collector names a collection, opens an item and deletes it', async ({ server, open }) => {
  const owner = await server.signUp();
  const editor = await open(owner, 'collection-editor');
  await editor.getByRole('textbox', { name: 'Name' }).fill('Doubles');
  await editor.getByRole('radio', { name: /For Sale/ }).click();
  await editor.getByRole('button', { name: 'Save' }).click();
  await expect(editor.getByText('Collection saved')).toBeVisible();
  const [collection] = (await ok(owner.get(`/users/${owner.id}/collections`))).items;
  expect(collection).toMatchObject({ name: 'Doubles', mode: 'for_sale' });

  const item = await owner.addItem(collection.id, { private: { pricePaidCents: 450 } });
  const page = await open(owner, `items/${item.id}`);
  await expect(page.getByText('$4.50')).toBeVisible();
  await page.getByRole('button', { name: 'Delete' }).click();
  await page.getByRole('button', { name: 'Undo' }).click();
  await expect.poll(async () => (await owner.get(`/items/${item.id}`)).status).toBe(200);
});
