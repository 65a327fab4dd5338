import { describe, expect, test } from 'vitest';
import { ok, serverForFile } from '#test/server.ts';

const server = await serverForFile();
const [owner, stranger] = [await server.signUp(), await server.signUp()];

describe('collections', () => {
  test('a second person sees the items and photos, and nothing private', async () => {
    const collection = await owner.addCollection({ name: 'Doubles', mode: 'for_sale' });
    await owner.addItem(collection.id, { quantity: 3, category: 'comics', private: { pricePaidCents: 450 } });

    const seen = await ok(stranger.get(`/users/${owner.id}/collections`));
    expect(seen.items).toMatchObject([{ name: 'Doubles', itemCount: 1, pieceCount: 3, category: 'comics' }]);
    const { items } = await ok(stranger.get(`/collections/${collection.id}/items`));
    expect(items[0]).not.toHaveProperty('private');
    expect((await server.nobody.get(items[0].photoUrls[0])).headers.get('content-type')).toBe('image/webp');
    expect((await ok(owner.get(`/items/${items[0].id}`))).private).toEqual({
      pricePaidCents: 450,
      currency: 'USD',
    });
  });

  test('a name is unique per owner, ignoring case', async () => {
    await owner.addCollection({ name: 'Étagère' });
    expect((await owner.post('/collections', { name: ' ÉTAGÈRE ', mode: 'display_only' })).status).toBe(409);
    expect((await stranger.post('/collections', { name: 'Étagère', mode: 'display_only' })).status).toBe(201);
  });

  test("nobody can change another's collection or item, or attach another's upload", async () => {
    const collection = await owner.addCollection();
    const item = await owner.addItem(collection.id);
    const own = await stranger.addCollection();
    const draft = { title: 'Mine now', category: 'other', condition: 'good' };

    expect((await stranger.patch(`/collections/${collection.id}`, { name: 'Mine' })).status).toBe(403);
    expect((await stranger.delete(`/collections/${collection.id}`)).status).toBe(403);
    expect((await stranger.patch(`/items/${item.id}`, { title: 'Mine' })).status).toBe(403);
    expect((await stranger.delete(`/items/${item.id}`)).status).toBe(403);
    expect((await owner.patch(`/items/${item.id}`, { collectionId: own.id })).status).toBe(403);
    expect(
      (
        await stranger.post('/items', {
          ...draft,
          collectionId: collection.id,
          photoUrls: [await stranger.addPhoto()],
        })
      ).status,
    ).toBe(403);
    expect(
      (await stranger.post('/items', { ...draft, collectionId: own.id, photoUrls: item.photoUrls })).body
        .code,
    ).toBe('unknown_media');
    expect((await stranger.patch(`/collections/${own.id}`, { coverUrl: item.photoUrls[0] })).body.code).toBe(
      'unknown_media',
    );
  });

  test('For Sale needs Public, and never publishes by itself', async () => {
    const { id } = await owner.addCollection({ visibility: 'private' });
    expect((await owner.patch(`/collections/${id}`, { mode: 'for_sale' })).status).toBe(409);
    expect((await stranger.get(`/collections/${id}`)).status).toBe(404);
    await ok(owner.patch(`/collections/${id}`, { mode: 'for_sale', visibility: 'community' }));
    expect((await owner.patch(`/collections/${id}`, { visibility: 'link' })).status).toBe(409);
  });

  test('a link-only collection opens with its current key alone', async () => {
    const { id, shareUrl } = await owner.addCollection({ visibility: 'link' });
    const withKey = `/collections/${id}${new URL(shareUrl).search}`;
    expect((await stranger.get(`/collections/${id}`)).status).toBe(404);
    expect((await stranger.get(withKey)).status).toBe(200);
    await ok(owner.post(`/collections/${id}/link`));
    expect((await stranger.get(withKey)).status).toBe(404);
  });

  test.for([
    [
      'made private',
      ({ collection }) => owner.patch(`/collections/${collection.id}`, { visibility: 'private' }),
    ],
    [
      'made link-only',
      ({ collection }) => owner.patch(`/collections/${collection.id}`, { visibility: 'link' }),
    ],
    ['trashed with its collection', ({ collection }) => owner.delete(`/collections/${collection.id}`)],
    ['trashed', ({ item }) => owner.delete(`/items/${item.id}`)],
    [
      'replaced',
      async ({ item }) => owner.patch(`/items/${item.id}`, { photoUrls: [await owner.addPhoto()] }),
    ],
    [
      'moved out of sight',
      async ({ item }) =>
        owner.patch(`/items/${item.id}`, {
          collectionId: (await owner.addCollection({ visibility: 'private' })).id,
        }),
    ],
  ])("a picture's URL ends at once when it is %s", async ([, withdraw]) => {
    const collection = await owner.addCollection();
    const item = await owner.addItem(collection.id);
    expect((await server.nobody.get(item.photoUrls[0])).status).toBe(200);
    await ok(withdraw({ collection, item }));
    expect((await server.nobody.get(item.photoUrls[0])).status).toBe(404);
  });
});
