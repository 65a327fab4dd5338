import { expect, test } from 'vitest';
import { ok, serverForFile } from '../support/server.ts';

const server = await serverForFile();

test("earlier values are the caller's own, commonest first, and leave out the trash", async () => {
  const [owner, stranger] = [await server.signUp(), await server.signUp()];
  const { id } = await owner.addCollection();
  const photoUrls = [await owner.addPhoto()];
  const add = (fields) => owner.addItem(id, { photoUrls, ...fields });
  await add({ details: { set: 'Ember' }, tags: ['holo'], grade: { grader: 'PSA', grade: 9 } });
  await add({ details: { set: 'Tides' }, tags: ['slab', 'holo'], private: { location: 'Case 2' } });
  await add({
    details: { set: 'Tides' },
    private: { pricePaidCents: 1, currency: 'eur', fields: { Artist: 'x' } },
  });
  await ok(owner.delete(`/items/${(await add({ details: { set: 'Binned' } })).id}`));

  const expected = {
    set: ['Tides', 'Ember'],
    tags: ['holo', 'slab'],
    grader: ['PSA'],
    location: ['Case 2'],
    currency: ['EUR'],
    ownField: ['Artist'],
    team: [],
  };
  for (const [field, values] of Object.entries(expected)) {
    expect(await ok(owner.get(`/me/values/${field}`))).toEqual({ values });
    expect(await ok(stranger.get(`/me/values/${field}`))).toEqual({ values: [] });
  }
  expect((await owner.get('/me/values/note')).status).toBe(422);
  expect((await server.nobody.get('/me/values/set')).status).toBe(401);
});

test('each copy counts once, whether repeated or concurrent, and only for the owner', async () => {
  const [owner, stranger] = [await server.signUp(), await server.signUp()];
  const item = await owner.addItem((await owner.addCollection()).id);
  const path = `/items/${item.id}/copies`;
  await Promise.all(
    ['a', 'a', 'b', 'c', 'c'].map((key) =>
      ok(owner.post(path, undefined, { 'idempotency-key': `copy-key-${key}` })),
    ),
  );
  expect((await stranger.post(path)).status).toBe(403);
  expect((await ok(owner.get(`/items/${item.id}`))).quantity).toBe(4);

  await ok(owner.patch(`/items/${item.id}`, { quantity: 1_000_000 }));
  expect((await owner.post(path)).status).toBe(409);
});
