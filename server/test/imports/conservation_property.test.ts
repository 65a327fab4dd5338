import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { ok, serverForFile } from '#test/server.ts';
import { finish, upload } from './support.ts';

const server = await serverForFile();
const CARDS = ['Ember', 'Tug'];

/** A collector with a sheet, who does any of these. `owned` is what they really have. */
async function collector() {
  const user = await server.signUp();
  const [sheet, owned] = [
    [3, 2],
    [3, 2],
  ];
  const run = async (file, choices) => finish(server, user, (await ok(upload(user, file))).id, choices);
  const csv = () => `Card Name,Qty\n${CARDS.map((card, at) => `${card},${sheet[at]}`).join('\n')}`;
  const [collectionId] = (await run(csv())).collectionIds;
  const shelves = [
    collectionId,
    (await user.addCollection({ mode: 'for_sale' })).id,
    (await user.addCollection()).id,
  ];
  const stock = () =>
    server.sql(
      'select id, title, quantity from items where owner_id = $1 and trashed_at is null and quantity > 0 order by id',
      [user.id],
    );
  const one = (list, pick) => list[pick % list.length];
  const [undoIds, exports, raises] = [[], [], []];
  const noted = async (action) => undoIds.push(...[(await ok(action)).undoId].filter(Boolean));
  const move = (item, to, how) =>
    noted(
      user.post('/items/bulk', { action: 'move', ids: [item.id], collectionId: one(shelves, to), ...how }),
    );
  const onItem = (act) => async (pick, other) => {
    const item = one(await stock(), pick);
    if (item) await act(item, other);
  };

  const steps = {
    move: onItem((item, to) => move(item, to)),
    split: onItem((item, to) => move(item, to, { pieces: 1 })),
    spares: onItem((item, to) => move(item, to, { sparesOnly: true })),
    refile: onItem((item, to) => ok(user.patch(`/items/${item.id}`, { collectionId: one(shelves, to) }))),
    sell: onItem(async (item) => {
      await ok(user.post(`/items/${item.id}/sales`, {}));
      owned[CARDS.indexOf(item.title)]--;
    }),
    combine: (pick) => noted(user.post(`/collections/${one(shelves, pick)}/combine`)),
    async undo(pick) {
      const [id] = undoIds.splice(pick % (undoIds.length || 1), 1);
      if (id) expect([200, 404]).toContain((await user.post(`/me/bulk-actions/${id}/undo`)).status);
    },
    importAgain: () => run(csv(), { collectionId }),
    async buyMore(pick) {
      const card = pick % CARDS.length;
      sheet[card]++;
      owned[card]++;
      raises.push({ card, id: (await run(csv(), { collectionId })).id });
    },
    async undoImport(pick) {
      const [raise] = raises.splice(pick % (raises.length || 1), 1);
      if (!raise) return;
      const { changed } = await ok(user.get(`/imports/${raise.id}/undo`));
      await ok(user.post(`/imports/${raise.id}/undo`));
      sheet[raise.card] -= changed;
      owned[raise.card] -= changed;
    },
    exportAll: async () => exports.push(await ok(user.get('/me/export'))),
    importExport: (pick) => exports.length > 0 && run(one(exports, pick), { updateSameNamed: true }),
  };
  async function counted() {
    const items = await stock();
    return CARDS.map((card) =>
      items.reduce((sum, item) => sum + (item.title === card ? item.quantity : 0), 0),
    );
  }
  return { steps, owned, counted };
}

test(
  'no run of importing, moving, splitting, selling and undoing makes or loses a piece',
  { timeout: 180_000 },
  async () => {
    const step = fc.tuple(fc.constantFrom(...Object.keys((await collector()).steps)), fc.nat(11), fc.nat(2));
    await fc.assert(
      fc.asyncProperty(fc.array(step, { minLength: 25, maxLength: 35 }), async (run) => {
        const { steps, owned, counted } = await collector();
        for (const [at, [name, pick, other]] of run.entries()) {
          await steps[name](pick, other);
          expect(await counted(), `after step ${at}, ${name}`).toEqual(owned);
        }
      }),
      { seed: 12, numRuns: 10, endOnFailure: true },
    );
  },
);
