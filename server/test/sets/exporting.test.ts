import { wantDetailsText } from '@vitrine/domain/market/wants';
import { expect, test } from 'vitest';
import { ok, serverForFile } from '#test/server.ts';
import { card, collector, ENTRIES } from './support.ts';

const server = await serverForFile();
const [me, other] = [await collector(server), await collector(server)];

test('an exported checklist loads as it was, and its missing list leaves out what is owned', async () => {
  const entries = [...ENTRIES, { number: '007', name: '=Owl, "Glass"', variant: 'Holo' }];
  const list = await me.makeList({ code: 'TDS', game: 'Tide Wars', year: 1999, entries });
  await me.add(me.binder, card(list.name, 1));
  const file = await me.read(`/checklists/${list.id}/export`);
  expect(String(file)).toContain(`"'=Owl`);
  expect(String(await me.read(`/checklists/${list.id}/export?show=missing`))).not.toContain('Reef King');
  expect((await other.get(`/checklists/${list.id}/export`)).status).toBe(404);

  const { checklists } = await ok(other.upload('/checklists/files', file, 'checklist.csv'));
  expect(checklists).toMatchObject([{ name: list.name, code: 'TDS', game: 'Tide Wars', year: 1999 }]);
  expect(await other.entries(checklists[0])).toMatchObject(entries);
});

test('exported wants import as they were, and a second time add nothing', async () => {
  await me.want({
    ...card('Tides', 2, { variant: 'Holo', language: 'German' }),
    year: 1999,
    maxCents: 450,
    leastCondition: 'good',
    note: '+ sleeve',
  });
  await me.want({ title: 'First Flight', category: 'comics', details: { series: 'Night Owl', issue: '1' } });
  const file = await me.read('/wants/export');
  for (const client of [other, other, me]) await ok(client.upload('/wants/files', file, 'wants.csv'));
  const stated = async (client) =>
    (await client.list('/wants')).map(({ id, createdAt, ...want }) => ({
      ...want,
      details: wantDetailsText(want),
    }));
  expect(await stated(me)).toHaveLength(2);
  expect(await stated(other)).toEqual(await stated(me));
});
