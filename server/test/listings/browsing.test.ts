import { expect, test } from 'vitest';
import { shop } from '#test/market.ts';
import { ok, serverForFile } from '#test/server.ts';

const server = await serverForFile();
const { seller, ann, bob } = await shop(server, [
  {
    title: 'Owl',
    priceCents: 100,
    condition: 'mint',
    details: { set: 'Tides', number: '11' },
    grade: { grader: 'PSA', grade: '9' },
  },
  {
    title: 'Moth',
    priceCents: 200,
    condition: 'good',
    details: { set: 'Tides', number: '5' },
    grade: { grader: 'psa', grade: '9.5' },
  },
  { title: 'Crab', priceCents: 300, condition: 'good', details: { set: 'TIDES', number: '12' } },
  { title: 'Hare', priceCents: 400, condition: 'poor', details: { set: 'Embers', number: '5' } },
  { title: 'Unlisted', details: { set: 'Promos' } },
]);
await ok(
  ann.post('/wants', { title: 'Moth', category: 'trading_cards', details: { set: 'Tides', number: '5' } }),
);

test.each([
  ['set=tides', 'Owl Moth Crab'],
  ['set=Tides&condition=good', 'Moth Crab'],
  ['grade=PSA', 'Owl Moth'],
  ['grade=PSA 9', 'Owl'],
  ['wanted=true', 'Moth'],
  ['q=hare&maxCents=399', ''],
])('%s finds “%s”', async (filters, titles) => {
  const { items } = await ok(ann.get(`/listings?sort=price&${filters}`));
  expect(items.map(({ title }) => title).join(' ')).toBe(titles);
});

test('the sets on offer are those of the listings that the viewer can see', async () => {
  const sets = async (who, q = '') => (await ok(who.get(`/listings/choices?of=set&q=${q}`))).values;
  expect([await sets(ann), await sets(ann, 'emb')]).toEqual([['Tides', 'Embers'], ['Embers']]);
  await ok(seller.put(`/users/${bob.id}/block`));
  expect(await sets(bob)).toEqual([]);
  expect((await ok(server.nobody.get('/listings?wanted=true'))).items).toEqual([]);
});
