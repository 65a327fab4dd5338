import { expect, test } from 'vitest';
import { fileStore } from '#adapters/file_store.ts';
import { ok, serverForFile } from '#test/server.ts';
import { arranger, idsOf } from '../arranging/support.ts';
import { importFile, upload } from './support.ts';

const server = await serverForFile();
const TABLES = ['items', 'imports', 'import_changes', 'imported_rows', 'bulk_actions', 'bulk_batches'];

async function placesOf(marker) {
  const places = [];
  for (const table of TABLES)
    if ((await server.sql(`select from ${table} row where row::text like $1`, [`%${marker}%`])).length)
      places.push(table);
  for await (const key of fileStore(server.ctx).keys())
    if ((await fileStore(server.ctx).read(key))?.includes(marker)) places.push(key.split('/').at(-1));
  return places;
}

test('an erased item leaves nothing in imports or undo records, and no Undo', async () => {
  const owner = await arranger(server);
  const sheet = (note) => `Card Name,Qty,Notes,MARKER\nEmber,3,${note},own\nEmber,0,${note}`;
  const {
    id,
    items,
    collectionIds: [collectionId],
  } = await importFile(server, owner, sheet('MARKER one'));
  const ids = idsOf(items);
  await importFile(server, owner, sheet('MARKER two'), { collectionId, mapping: { MARKER: 'field' } });
  await ok(upload(owner, sheet('MARKER three')));
  const other = await owner.add({ id: collectionId });
  const edit = await ok(
    owner.bulk({ action: 'edit', ids: [...ids, other.id], changes: { private: { location: 'Safe' } } }),
  );
  const away = await owner.addCollection();
  await ok(owner.bulk({ action: 'move', ids, collectionId: away.id, sparesOnly: true }));
  await ok(owner.bulk({ action: 'move', matching: { collectionId: away.id }, collectionId }));
  expect(await placesOf('MARKER')).toEqual(
    expect.arrayContaining(['imports', 'import_changes', 'bulk_batches', 'skipped', 'upload']),
  );

  await ok(owner.bulk({ action: 'trash', ids }));
  await ok(owner.bulk({ action: 'erase', ids }));
  expect(await placesOf('MARKER')).toEqual([]);
  expect(await owner.read(`/imports/${id}`)).toMatchObject({ undoable: false, imported: 1 });
  expect(idsOf((await owner.read('/me/bulk-actions')).items)).toEqual([edit.undoId]);
  expect(await ok(owner.undo(edit))).toEqual({ count: 1, kept: 0 });
});
