import { ok } from '#test/server.ts';

/** An owner with a piece on show, and two others. `paths` has one of each thing that takes comments. */
export async function showcase(server, facts = {}) {
  const [owner, ann, bob] = [await server.signUp(), await server.signUp(), await server.signUp()];
  const shelf = await owner.addCollection({ name: 'Tides', ...facts });
  const item = await owner.addItem(shelf.id, { title: 'Reef King' });
  const post = await ok(owner.post('/posts', { caption: 'Mail day' }));
  const [card] = await server.sql('select id from posts where pickups_collection_id = $1', [shelf.id]);
  const paths = {
    item: `/items/${item.id}`,
    collection: `/collections/${shelf.id}`,
    post: `/posts/${post.id}`,
    pickups: `/posts/${card?.id}`,
  };
  return { owner, ann, bob, shelf, item, paths };
}

export const say = (person, path, text, parent = undefined) =>
  ok(person.post(`${path}/comments`, { text, parentId: parent?.id }));

export const textsAt = async (person, path) => (await ok(person.get(path))).items.map(({ text }) => text);
export const alertsOf = (person) => textsAt(person, '/notifications');
