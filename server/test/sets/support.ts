import { ok } from '#test/server.ts';
import { arranger } from '../arranging/support.ts';

export const NAMES = ['Reef King', 'Dune Golem', 'Ash Warden', 'Night Drifter', 'Star Moth', 'Frost Wing'];
export const ENTRIES = NAMES.map((name, at) => ({ number: `${at + 1}`, name }));

let sets = 0;
/** A name that no other test's items or wants have. */
export const newSetName = () => `Tides ${++sets}`;

export const card = (set, number, details = {}) => ({
  title: NAMES[number - 1],
  category: 'trading_cards',
  details: { set, number: `${number}`, ...details },
});

/** A new collector, with a public binder and a For Sale collection. */
export async function collector(server) {
  const me = await arranger(server);
  const list = async (path) => (await me.read(path)).items;
  return Object.assign(me, {
    list,
    binder: await me.addCollection(),
    shop: await me.addCollection({ mode: 'for_sale' }),
    makeList: (fields = {}) =>
      ok(
        me.post('/checklists', {
          name: newSetName(),
          category: 'trading_cards',
          ...(!fields.range && { entries: ENTRIES }),
          ...fields,
        }),
      ),
    async progress({ id }, query = '') {
      const { owned, total } = await me.read(`/checklists/${id}${query}`);
      return `${owned} of ${total}`;
    },
    entries: ({ id }, query = '') => list(`/checklists/${id}/entries${query}`),
    want: (piece) => ok(me.post('/wants', piece)),
    wanted: async () => (await list('/wants')).map(({ title }) => title),
    async alerts() {
      await server.advance(1);
      return (await list('/notifications')).filter(({ kind }) => kind === 'wanted').map(({ text }) => text);
    },
  });
}
