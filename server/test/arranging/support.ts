import { ok } from '#test/server.ts';

export const DAY = 86_400;

/** A new collector, with shorthands for arranging. All of their items share one photo, which keeps tests quick. */
export async function arranger(server, person) {
  const owner = person ?? (await server.signUp());
  const photoUrls = [await owner.addPhoto()];
  const read = (path) => ok(owner.get(path));
  return Object.assign(owner, {
    add: (collection, facts = {}) => owner.addItem(collection.id, { photoUrls, ...facts }),
    bulk: (body) => owner.post('/items/bulk', body),
    undo: ({ undoId }) => owner.post(`/me/bulk-actions/${undoId}/undo`),
    merge: (source, target) => owner.post(`/collections/${source.id}/merge`, { intoId: target.id }),
    edit: ({ id }, changes) => ok(owner.patch(`/items/${id}`, changes)),
    read,
    item: ({ id }) => read(`/items/${id}`),
    itemsIn: async ({ id }) => (await read(`/collections/${id}/items?order=asc&limit=100`)).items,
    async counts({ id }) {
      const { itemCount, pieceCount } = await read(`/collections/${id}`);
      return [itemCount, pieceCount];
    },
  });
}

export const idsOf = (...things) => things.flat().map(({ id }) => id);

export const refusal = async (pending) => {
  const { status, body } = await pending;
  return `${status} ${body.code}`;
};

/** Items without photos, straight into the database. */
export const fill = (server, { id, ownerId }, count) =>
  server.sql(
    `insert into items (id, owner_id, collection_id, title, category, quantity, created_at, updated_at)
     select gen_random_uuid(), $1, $2, 'Card ' || n, 'trading_cards', 1 + n % 2, now(), now() from generate_series(1, $3) n`,
    [ownerId, id, count],
  );
