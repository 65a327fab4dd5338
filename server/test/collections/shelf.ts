import { ok } from '#test/server.ts';

/** Gives a function that makes a new collector with one collection of these items or titles. */
export const shelvesOn =
  (server) =>
  async (items, fields = {}) => {
    const owner = await server.signUp();
    const collection = await owner.addCollection(fields);
    const photoUrls = [await owner.addPhoto()];
    const added = [];
    for (const item of items)
      added.push(
        await owner.addItem(collection.id, {
          photoUrls,
          ...(typeof item === 'string' ? { title: item } : item),
        }),
      );
    const get = (what, query = {}, as = owner) =>
      as.get(`/collections/${collection.id}/${what}?${new URLSearchParams(query)}`);
    const titles = async (query, as) => (await ok(get('items', query, as))).items.map((item) => item.title);
    return { owner, collection, added, get, titles };
  };
