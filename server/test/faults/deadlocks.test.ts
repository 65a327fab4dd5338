import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { ok, serverForFile } from '#test/server.ts';

const server = await serverForFile();

// Two in every three inserts lose. A rollback leaves a sequence alone.
await server.sql(`
  create sequence attempts;
  create function lose() returns trigger language plpgsql as $$ begin
    if nextval('attempts') % 3 <> 0 then raise deadlock_detected; end if;
    return null;
  end $$;
  create trigger loses after insert on items for each row execute function lose()`);

test.each([
  ['a lone statement', {}],
  ['a transaction', { 'idempotency-key': randomUUID() }],
])('%s that loses a deadlock is run again, and takes effect once', async (_name, headers) => {
  const owner = await server.signUp();
  const { id } = await owner.addCollection();
  const item = { collectionId: id, title: 'Ember', category: 'comics', condition: 'good' };
  await ok(owner.post('/items', { ...item, photoUrls: [await owner.addPhoto()] }, headers));
  expect((await ok(owner.get(`/collections/${id}/items`))).items).toHaveLength(1);
  expect((await ok(owner.get(`/collections/${id}`))).itemCount).toBe(1);
});
