import { button, expect, expectAccessible, ok, shown, test } from './support/fixtures.ts';

const chart = (page, name) => page.getByRole('group', { name });

test('the charts keep currencies apart, and a bar leads to its items', async ({ server, open }) => {
  const owner = await server.signUp();
  const [binder, shelf] = [await owner.addCollection(), await owner.addCollection()];
  const photoUrls = [await owner.addPhoto()];
  const add = ({ id }, title, fields) => owner.addItem(id, { title, photoUrls, ...fields });
  await add(binder, 'Tide Drifter', {
    quantity: 2,
    year: 1999,
    details: { set: 'Tides & 100%' },
    private: { pricePaidCents: 2000, valueCents: 2500 },
  });
  await add(binder, 'Dune Coil', { quantity: 2, year: 2001, private: { pricePaidCents: 200 } });
  await add(binder, 'Reef King', { condition: 'poor', private: { pricePaidCents: 700, currency: 'EUR' } });
  await add(shelf, 'Night Wing', { category: 'comics' });

  const page = await open(owner, `collections/${binder.id}`, { viewport: { width: 320, height: 640 } });
  await button(page, 'Stats').click();
  await expect(chart(page, 'Paid against value')).toContainText(
    /Paid, USD\$44\.00.*Value, USD\$50\.00.*Up \$10\.00.*Paid, EUR€7\.00/,
  );
  await expectAccessible(page);

  await button(page, 'Paid, USD', 'radio').click();
  for (const [bar, title] of [
    ['Tides & 100% $40.00', 'Tide Drifter'],
    ['2001 $4.00', 'Dune Coil'],
    ['Poor $0.00', 'Reef King'],
  ]) {
    await button(page, bar).click();
    await expect(shown(page, '1 match')).toBeVisible();
    await expect(button(page, title)).toBeVisible();
    await button(page, 'Back').click();
  }

  await button(page, 'Everything', 'tab').click();
  await expect(shown(page, 'All your collections')).toBeVisible();
  await chart(page, 'By kind')
    .getByRole('button', { name: /^Comics/ })
    .click();
  await expect(shown(page, '1 match')).toBeVisible();
  await page.reload();
  await expect(shown(page, '1 match')).toBeVisible();
  await expect(button(page, 'Night Wing')).toBeVisible();
});

test("a new collector is told what to do, and nobody opens another's stats", async ({ server, open }) => {
  const theirs = await (await server.signUp()).addCollection();
  const page = await open(await server.signUp(), 'profile');
  await button(page, 'Stats').click();
  await expect(shown(page, 'Nothing to chart yet')).toBeVisible();
  await page.goto(`/app/stats?collectionId=${theirs.id}`);
  await expect(shown(page, 'Only its owner can')).toBeVisible();
});

test('a rise in value is charted, in Stats and on its item, and buying more is no gain', async ({
  server,
  open,
}) => {
  const owner = await server.signUp();
  const { id } = await owner.addCollection();
  const owl = await owner.addItem(id, {
    title: 'Glass Owl',
    quantity: 3,
    private: { pricePaidCents: 100, valueCents: 325 },
  });
  await server.advance(2 * 24 * 3600);
  await ok(owner.patch(`/items/${owl.id}`, { private: { valueCents: 500 } }));
  await ok(owner.post(`/items/${owl.id}/sales`, { priceCents: 700 }));
  await owner.addItem(id, { private: { valueCents: 9000 } });

  const page = await open(owner, 'stats');
  await expect(chart(page, 'Over time')).toContainText('+$5.25 from price changes');
  await expect(chart(page, 'Profit on sales')).toContainText('+$6.00');
  await expectAccessible(page);
  await button(page, 'Glass Owl').click();
  await expect(page.getByRole('img', { name: 'Its value went from $3.25 to $5.00.' })).toBeVisible();
});
