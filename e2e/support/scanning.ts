import { button, expect, ok, pickFiles, shown } from './fixtures.ts';

/** Long enough for a busy machine to load the models and read a page. */
export const READING = { timeout: 90_000 };

export async function scan(page, jpeg) {
  await pickFiles(page, button(page, 'Choose photo'), [jpeg]);
  await expect(shown(page, 'Check the cuts')).toBeVisible(READING);
}

export const itemsOf = async (collector, id, sort = 'pocket') =>
  (await ok(collector.get(`/collections/${id}/items?sort=${sort}&order=asc`))).items;

export async function importRows(collector, id, cards) {
  const before = (await itemsOf(collector, id)).length;
  const sheet = [
    'Card Name,Set,Card Number',
    ...cards.map(({ name, number }) => `${name},Tides,${number}`),
  ].join('\n');
  const upload = await ok(collector.upload('/imports', sheet, 'binder.csv'));
  await ok(collector.post(`/imports/${upload.id}/run`, { collectionId: id }));
  await expect.poll(async () => (await itemsOf(collector, id)).length).toBe(before + cards.length);
}
