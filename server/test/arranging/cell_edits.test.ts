import { expect, test } from 'vitest';
import { ok, serverForFile } from '#test/server.ts';
import { shelvesOn } from '../collections/shelf.ts';

const server = await serverForFile();

async function table() {
  const { owner, added, get } = await shelvesOn(server)(
    ['A', { title: 'B', details: { set: 'Tides' } }, 'C'],
    { mode: 'for_sale' },
  );
  const rows = async () => (await ok(get('items', { sort: 'added', order: 'asc' }))).items;
  return {
    owner,
    rows,
    ids: added.map(({ id }) => id),
    edit: (edits, as = owner) => as.post('/items/bulk/edits', { edits }),
  };
}

test('each row gets its own changes, and one Undo takes them all back', async () => {
  const {
    owner,
    rows,
    edit,
    ids: [a, b, c],
  } = await table();
  const before = await rows();
  const { undoId } = await ok(
    edit([
      { ids: [a, c], changes: { askingPriceCents: 450 } },
      { ids: [b], changes: { title: 'Bee', details: { number: '2' } } },
    ]),
  );
  expect(await rows()).toEqual([
    { ...before[0], askingPriceCents: 450 },
    { ...before[1], title: 'Bee', details: { set: 'Tides', number: '2' } },
    { ...before[2], askingPriceCents: 450 },
  ]);
  await ok(owner.post(`/me/bulk-actions/${undoId}/undo`));
  expect(await rows()).toEqual(before);
});

test('a listed row, a stranger or a row named twice refuses the whole edit', async () => {
  const { owner, rows, edit, ids } = await table();
  await ok(owner.post('/payouts/link', { country: 'US' }));
  await ok(owner.post('/local/payouts/complete'));
  await ok(owner.post('/listings', { itemId: ids[2], type: 'buy_now', priceCents: 500, shippingCents: 0 }));
  const before = await rows();
  const retitle = { ids, changes: { title: 'Same' } };
  const replies = [
    await edit([retitle]),
    await edit([retitle], await server.signUp()),
    await edit([retitle, retitle]),
  ];
  expect(replies.map(({ status }) => status)).toEqual([409, 403, 422]);
  expect(await rows()).toEqual(before);
});
