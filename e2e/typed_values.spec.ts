import { button, drawArtwork, expect, field, ok, pickFiles, shown, test } from './support/fixtures.ts';

async function editor({ server, open }, fields) {
  const owner = await server.signUp();
  const collection = await owner.addCollection({ mode: 'for_sale' });
  const { id } = await owner.addItem(collection.id, { category: 'trading_cards', ...fields });
  const page = await open(owner, `items/${id}`);
  await button(page, 'Edit').click();
  await button(page, 'More details').click();
  async function save() {
    await button(page, 'Save').click();
    await expect(shown(page, 'Changes saved.')).toBeVisible();
    return ok(owner.get(`/items/${id}`));
  }
  return { page, save };
}

test('a doubtful price, year or date is asked about, and never stored as something else', async ({
  server,
  open,
}) => {
  const { page, save } = await editor(
    { server, open },
    { private: { pricePaidCents: 100, currency: 'EUR' } },
  );
  for (const [name, typed, question, meant] of [
    ['Value', '$30', 'This is in USD, but the item’s currency is EUR.', '€30'],
    ['Value', '50 ish', 'Which currency is “ish”?', '50'],
    ['Asking price', '€5', 'That is in EUR. Enter the amount in USD.', '5'],
    ['Asking price', '7.999', 'Is that 7999 or 7.99?', '7.99'],
    ['Year', '99', 'Is that 1999?', '1999'],
    ['Date acquired', '1 Jan 2099', '1 Jan 2099 is in the future.', '1 Jan 2009'],
  ]) {
    await field(page, name).fill(typed);
    await button(page, 'Save').click();
    await expect(shown(page, `Not saved. ${question}`)).toBeVisible();
    await field(page, name).fill(meant);
  }
  expect(await save()).toMatchObject({
    year: 1999,
    askingPriceCents: 799,
    private: { valueCents: 5000, currency: 'EUR', acquiredOn: '2009-01-01' },
  });
});

test('a typed grade leaves a chosen condition, and #holo#rare is two tags', async ({ server, open }) => {
  const { page, save } = await editor({ server, open }, { condition: 'poor' });
  await field(page, 'Grade').pressSequentially('10');
  await field(page, 'Tags').fill('#holo#rare');
  expect(await save()).toMatchObject({ condition: 'poor', tags: ['holo', 'rare'] });
});

test('a card’s set shows where it is carried, and is not carried onto a comic', async ({ server, open }) => {
  const owner = await server.signUp();
  const { id } = await owner.addCollection({ category: 'trading_cards' });
  const page = await open(owner, `item-editor?collectionId=${id}`);
  async function add(title, artwork) {
    await pickFiles(page, button(page, 'Library'), [await drawArtwork(artwork)]);
    await field(page, 'Title').fill(title);
    await button(page, 'Save and add another').click();
    await expect(field(page, 'Title')).toHaveValue('');
  }
  await page.getByRole('radio', { name: /^Good/ }).click();
  await button(page, 'More details').click();
  await field(page, 'Set').fill('Tides');
  await add('Reef King', 1);
  await expect(shown(page, 'Set: Tides')).toBeVisible();
  await page.getByRole('button', { name: /^Kind/ }).click();
  await button(page, 'Comics', 'radio').click();
  await add('Star Courier', 2);
  const details = async () =>
    (await ok(owner.get(`/collections/${id}/items?sort=title`))).items.map((item) => item.details);
  await expect.poll(details).toEqual([{ set: 'Tides' }, {}]);
});

test('own fields keep their order, and one with no value stays', async ({ server, open }) => {
  const { page, save } = await editor({ server, open }, {});
  const names = ['Where from', '2024', 'Box'];
  for (const [at, name] of names.entries()) {
    await button(page, 'Add a field of your own').press('Enter');
    await field(page, `Field ${at + 1}`).fill(name);
  }
  await field(page, 'Value 3').fill('7');
  await save();
  await button(page, 'Edit').click();
  await button(page, 'More details').click();
  for (const [at, name] of names.entries()) await expect(field(page, `Field ${at + 1}`)).toHaveValue(name);
});
