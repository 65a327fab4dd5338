import { expect, test } from 'vitest';
import { ok, serverForFile } from '#test/server.ts';

const server = await serverForFile();

async function setUp() {
  const mara = await server.signUp();
  const { id } = await mara.addCollection();
  const [row, owned] = [
    await mara.addItem(id, { title: 'A row' }),
    await mara.addItem(id, { title: 'B owned' }),
  ];
  await server.sql(`update items set photo_ids = '{}' where id = $1`, [row.id]);
  const facts = { collectionId: id, title: 'C new', category: 'comics', condition: 'good', pocket: 13 };
  const body = {
    items: [{ ...facts, photoUrls: [await mara.addPhoto()] }],
    photos: [{ itemId: row.id, url: await mara.addPhoto() }],
    oneMoreOf: [owned.id, owned.id],
  };
  const state = async () =>
    (await ok(mara.get(`/collections/${id}/items?sort=title&order=asc`))).items.map(
      ({ photoUrls, quantity, pocket }) => `${photoUrls.length} photo ×${quantity} in ${pocket}`,
    );
  return { mara, id, row, body, state };
}

test('scanned pieces are added once however often they are sent, and can be taken back', async () => {
  const { mara, id, body, state } = await setUp();
  const before = await state();
  const send = () => ok(mara.post('/scans/pieces', body, { 'idempotency-key': 'page' }));
  const added = await send();
  expect(await send()).toEqual(added);
  const after = ['1 photo ×1 in 0', '1 photo ×3 in 1', '1 photo ×1 in 13'];
  expect(await state()).toEqual(after);

  await ok((await server.signUp()).post('/scans/pieces/undo', added));
  expect(await state()).toEqual(after);
  expect(await ok(mara.post('/scans/pieces/undo', added))).toEqual({ kept: 0 });
  expect(await state()).toEqual(before);

  await server.advance(3600);
  await ok(mara.post(`/collections/${id}/photo-pairs`, { pairs: body.photos }));
});

test('one row that has gone refuses the whole page, and is named', async () => {
  const { mara, row, body, state } = await setUp();
  await ok(mara.delete(`/items/${row.id}`));
  expect((await mara.post('/scans/pieces', body)).body).toMatchObject({
    code: 'pair_outdated',
    itemIds: [row.id],
  });
  expect(await state()).toEqual(['1 photo ×1 in 1']);
});

test("nobody gives a photo or a copy to another's item", async () => {
  const { row, state } = await setUp();
  const [tovi, before] = [await server.signUp(), await state()];
  for (const body of [{ photos: [{ itemId: row.id, url: await tovi.addPhoto() }] }, { oneMoreOf: [row.id] }])
    expect((await tovi.post('/scans/pieces', body)).status).toBeOneOf([403, 409]);
  expect(await state()).toEqual(before);
});
