import { expect, test } from 'vitest';
import { ok, serverForFile } from '#test/server.ts';
import { DAY, refusal } from '../arranging/support.ts';
import { card, collector, ENTRIES, NAMES } from './support.ts';

const server = await serverForFile();

async function trackedList() {
  const [maker, tracker] = [await collector(server), await collector(server)];
  const list = await maker.makeList({ shared: true });
  const path = `/checklists/${list.id}`;
  await ok(tracker.put(`${path}/track`));
  await tracker.add(tracker.binder, card(list.name, 1));
  await ok(tracker.post(`${path}/want-missing`));
  return { maker, tracker, list, path };
}

test("a checklist is its maker's until shared, and fills fields only once tracked", async () => {
  const [maker, other] = [await collector(server), await collector(server)];
  const { id } = await maker.makeList({ name: 'Quiet Harbour', year: 1999 });
  const path = `/checklists/${id}`;
  const filled = async (query) => (await other.read(`/me/checklist-entries?${query}`)).suggestions;
  for (const reply of [
    other.get(path),
    other.get(`${path}/entries`),
    other.put(`${path}/track`),
    other.post(`${path}/copy`),
  ])
    expect(await refusal(reply)).toBe('404 not_found');
  expect(await other.list('/checklists?q=harbour')).toEqual([]);

  await ok(maker.patch(path, { shared: true }));
  const rival = await maker.makeList({ name: 'Loud Harbour', shared: true });
  expect(await refusal(other.patch(path, { name: 'Mine' }))).toBe('403 not_owner');
  expect(await refusal(other.delete(path))).toBe('403 not_owner');
  expect(await filled('set=quiet harbour&number=002')).toEqual([]);
  await ok(other.put(`${path}/track`));
  expect(await other.list('/checklists?q=harbour')).toMatchObject([
    { id, trackerCount: 2 },
    { id: rival.id },
  ]);
  expect(await filled('set=quiet harbour&number=002')).toMatchObject([{ title: 'Dune Golem', year: 1999 }]);
  expect(await filled('q=ash w')).toMatchObject([{ details: { set: 'Quiet Harbour', number: '3' } }]);
});

test("new entries arrive by themselves, and other changes wait for the tracker's yes", async () => {
  const { maker, tracker, list, path } = await trackedList();
  const longer = [...ENTRIES, { number: '7', name: 'Glass Owl' }];
  await ok(maker.patch(path, { entries: longer }));
  expect(await tracker.read(path)).toMatchObject({ owned: 1, total: 7, updateWaiting: false });

  const entries = [
    { number: '1', name: 'Iron Crab' },
    ...longer.slice(2),
    { number: '8', name: 'Moss Giant' },
  ];
  expect(await ok(maker.patch(path, { name: 'Renamed', entries }))).toMatchObject({
    name: 'Renamed',
    total: 7,
    updateWaiting: false,
  });
  expect(await tracker.read(path)).toMatchObject({
    name: list.name,
    owned: 1,
    total: 8,
    updateWaiting: true,
  });
  expect((await tracker.entries(list)).map(({ name }) => name)).toEqual([
    ...NAMES,
    'Glass Owl',
    'Moss Giant',
  ]);
  const update = await tracker.read(`${path}/update`);
  expect(update).toMatchObject({
    facts: [{ label: 'Name', before: list.name, after: 'Renamed' }],
    removed: [{ name: 'Reef King' }, { name: 'Dune Golem' }],
    added: [{ name: 'Iron Crab' }],
  });

  await ok(maker.patch(path, { name: list.name }));
  expect(await refusal(tracker.post(`${path}/update`, update))).toBe('409 changed_again');
  expect(await ok(tracker.post(`${path}/update`, await tracker.read(`${path}/update`)))).toMatchObject({
    owned: 0,
    total: 7,
    updateWaiting: false,
  });
  expect(await tracker.wanted()).toEqual(NAMES.slice(1));
  expect(await server.sql('select from checklist_entries where checklist_id = $1', [list.id])).toHaveLength(
    7,
  );
});

test('what is added after sharing ends does not reach trackers', async () => {
  const { maker, tracker, path } = await trackedList();
  await ok(maker.patch(path, { shared: false, entries: [...ENTRIES, { number: '7', name: 'Secret' }] }));
  expect(await tracker.read(path)).toMatchObject({ total: 6, updateWaiting: false, maker: null });
  expect((await tracker.read(`${path}/update`)).added).toEqual([]);
});

test.each([
  ['deletes it', ({ maker, path }) => ok(maker.delete(path))],
  ['blocks them', ({ maker, tracker }) => ok(maker.put(`/users/${tracker.id}/block`))],
  ['leaves', ({ maker }) => ok(maker.post('/me/deletion')).then(() => server.advance(30 * DAY))],
])('a tracker keeps their progress and wants when the maker %s', async (_, act) => {
  const scene = await trackedList();
  const { tracker, path } = scene;
  await act(scene);
  expect(await tracker.read(path)).toMatchObject({ owned: 1, total: 6, maker: null, shared: false });
  expect(await tracker.wanted()).toHaveLength(5);
  await ok(tracker.delete(`${path}/track`));
  expect(await refusal(tracker.get(path))).toBe('404 not_found');
});

test('a copy takes the place of the original and can be corrected, and a shared list can be reported', async () => {
  const { tracker, list, path } = await trackedList();
  await ok(tracker.post('/reports', { targetKind: 'checklist', targetId: list.id, reason: 'Wrong names' }));
  const copy = await ok(tracker.post(`${path}/copy`));
  await ok(tracker.patch(`/checklists/${copy.id}`, { range: '1-3' }));
  expect((await tracker.read('/me/sets')).checklists).toMatchObject([
    { id: copy.id, owned: 1, total: 3, shared: false },
  ]);
  expect(await tracker.read(path)).toMatchObject({ total: 6, trackerCount: 1 });
});
