import { readFile } from 'node:fs/promises';
import { button, expect, expectAccessible, field, ok, pickFiles, shown, test } from './support/fixtures.ts';

const FIRST =
  'Reef Dune Ash Night Star Frost Ember Tide Moss Storm Glass Iron Amber Jade Lunar Thorn Cinder'.split(' ');
const SECOND = 'King Golem Warden Drifter Moth Wing'.split(' ');
const ENTRIES = SECOND.flatMap((second) => FIRST.map((first) => `${first} ${second}`)).map((name, at) => ({
  number: `${at + 1}`,
  name,
}));

const newSetName = () => `Tides ${crypto.randomUUID().slice(0, 3)}x`;
const makeList = (maker, fields) =>
  ok(maker.post('/checklists', { name: newSetName(), category: 'trading_cards', ...fields }));
const piece = (set, at) => ({
  title: ENTRIES[at].name,
  category: 'trading_cards',
  details: { set, number: ENTRIES[at].number },
});
const slot = (page, name, role = 'button') => page.getByRole(role, { name: new RegExp(`^${name},`) });
const allowClipboard = { permissions: ['clipboard-read', 'clipboard-write'] };

test("one collector's gaps meet another's spares", async ({ server, open }) => {
  test.slow();
  const [dex, mara, kai] = await Promise.all(['dex', 'mara', 'kai'].map((name) => server.signUp(name)));
  const { name: set } = await makeList(mara, { entries: ENTRIES, shared: true });
  await kai.addItem((await kai.addCollection({ mode: 'for_sale' })).id, {
    ...piece(set, 101),
    askingPriceCents: 200,
  });
  const binder = await mara.addCollection();
  await mara.addCollection({ name: 'Doubles', mode: 'for_sale' });
  const photoUrls = [await mara.addPhoto()];
  for (let at = 80; at < 94; at++)
    await mara.addItem(binder.id, { ...piece(set, at), photoUrls, quantity: 2, askingPriceCents: 225 });

  const page = await open(dex, 'import', { serviceWorkers: 'allow', ...allowClipboard });
  const rows = ENTRIES.slice(0, 80).map(
    ({ number, name }) => `${name},${set},${number.padStart(3, '0')}/102`,
  );
  const sheet = Buffer.from(['Card Name,Set,Card Number', ...rows].join('\n'));
  await pickFiles(page, button(page, 'Choose a file'), [sheet], { name: 'binder.csv', mimeType: 'text/csv' });
  await button(page, 'Import 80 items').click();
  await expect(shown(page, `You have cards from a known set, ${set}. Track it?`)).toBeVisible();
  await button(page, 'Track 1 set').click();
  await expect(shown(page, '80 of 102')).toBeVisible();
  await expect(shown(page, '1 of your 22 missing is for sale')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Want all missing').click();
  await expect(button(page, 'See my wants')).toBeVisible();
  const setScreen = page.url();

  const shop = await open(mara, `collections/${binder.id}`);
  for (const name of ['Select items', 'Select all', 'Move', 'Move to: Choose'])
    await button(shop, name).click();
  for (const name of ['Doubles', 'Spares only, keep one']) await button(shop, name, 'radio').click();
  await button(shop, 'Move 14 spares').click();
  await button(shop, 'Move and show').click();

  await expect(shown(page, `@${mara.handle} is selling 14 pieces that you want.`)).toBeVisible();
  await button(page, 'See my wants').click();
  await expect(page.getByTestId('match-card')).toContainText([
    /14 of your 22 · \$31\.50/,
    /1 of your 22 · \$2/,
  ]);
  await expect(page.getByTestId('match-card').first()).toContainText(`@${mara.handle}`);
  expect((await ok(dex.get('/notifications'))).items.filter(({ kind }) => kind === 'wanted')).toHaveLength(1);
  await expectAccessible(page);

  await expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller !== null), { timeout: 60_000 })
    .toBe(true);
  await page.context().setOffline(true);
  await page.goto(`${setScreen}?show=missing`);
  await expect(shown(page, ENTRIES[80].name)).toBeVisible();
  await button(page, 'More').click();
  await button(page, 'Copy missing list').click();
  await expect(shown(page, 'Copied.')).toBeVisible();
  expect((await page.evaluate(() => navigator.clipboard.readText())).split('\n').slice(1)).toEqual(
    ENTRIES.slice(80).map(({ number, name }) => `#${number} ${name}`),
  );
  await page.goto('/app/wants?tab=list');
  await expect(button(page, ENTRIES[80].name)).toBeVisible();
});

test('a set with no checklist gets one, is ticked to the end, and the ticks are undone', async ({
  server,
  open,
}) => {
  const [me, set] = [await server.signUp(), newSetName()];
  const binder = await me.addCollection({ name: 'Binder' });
  for (const at of [0, 3]) await me.addItem(binder.id, piece(set, at));
  const page = await open(me, 'sets');
  await button(page, set).click();
  await expect(shown(page, 'Missing: 2-3')).toBeVisible();
  await button(page, 'Make a checklist').click();
  await field(page, 'Range').fill('4-1');
  await button(page, 'Save').click();
  await expect(shown(page, /runs backwards/)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Pasted lines', 'radio').click();
  await field(page, 'Lines').fill(
    ENTRIES.slice(0, 4)
      .map(({ number, name }) => `${number}. ${name}`)
      .join('\n'),
  );
  await button(page, 'Save').click();
  await expect(shown(page, '2 of 4')).toBeVisible();

  await button(page, 'Tick what I have').click();
  await button(page, 'Add them to: Choose').click();
  await button(page, 'Binder', 'radio').click();
  await button(page, 'Start ticking').click();
  await page.route('**/tick', (route) => route.fetch().then(() => route.abort()));
  await slot(page, '#2 Dune King', 'checkbox').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await page.unroute('**/tick');
  await slot(page, '#3 Ash King', 'checkbox').click();
  await expect(shown(page, '1 added to Binder')).toBeVisible();
  await button(page, 'Done').click();
  await expect(shown(page, 'Set complete!')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(shown(page, '3 of 4')).toBeVisible();
  expect(await ok(me.get(`/collections/${binder.id}`))).toMatchObject({ itemCount: 3 });
});

test("a tracker finds a checklist in Discover, wants an entry, and reviews its maker's changes", async ({
  server,
  open,
}) => {
  const [maker, me] = [await server.signUp(), await server.signUp()];
  const list = await makeList(maker, { entries: ENTRIES.slice(0, 3), shared: true });
  const page = await open(me, 'discover');
  await page.getByRole('searchbox').fill(list.name);
  await button(page, list.name).click();
  await button(page, 'Track this set').click();
  await slot(page, '#2 Dune King').click();
  await field(page, 'Top price, USD').fill('4.50');
  await button(page, 'Want it').click();
  await expect(slot(page, '#2 Dune King')).toContainText('Wanted');

  await ok(maker.patch(`/checklists/${list.id}`, { entries: ENTRIES.slice(0, 2) }));
  await page.reload();
  await page.getByRole('button', { name: /This checklist has changed/ }).click();
  await expect(shown(page, 'Taken out (1)')).toBeVisible();
  await button(page, 'Accept changes').click();
  await expect(shown(page, '0 of 2')).toBeVisible();

  await page.goto('/app/wants?tab=list');
  await expect(button(page, 'Dune King')).toContainText('Up to $4.50');
  await button(page, 'More').click();
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Export wants').click()]);
  expect(await readFile(await download.path(), 'utf8')).toContain(
    `Dune King,Trading cards,,,${list.name},2,,,4.50`,
  );
});

test('the editor fills from a checklist, and adding the piece closes its want', async ({ server, open }) => {
  const me = await server.signUp();
  const { name: set } = await makeList(me, { entries: ENTRIES, year: 1999 });
  await ok(me.post('/wants', piece(set, 13)));
  const page = await open(me, `item-editor?collectionId=${(await me.addCollection()).id}`);
  await button(page, 'More details').click();
  await field(page, 'Set').fill(set);
  await field(page, 'Number').fill('1');
  await expect(field(page, 'Title')).toHaveValue('Reef King');
  await field(page, 'Number').fill('12');
  await expect(field(page, 'Title')).toHaveValue('Iron King');
  await expect(field(page, 'Year')).toHaveValue('1999');
  await field(page, 'Number').fill('');
  await field(page, 'Title').fill('jade k');
  await page.getByRole('button', { name: /^Jade King · / }).click();
  await expect(field(page, 'Number')).toHaveValue('14');

  await me.addItem((await me.addCollection()).id, piece(set, 13));
  const wants = await open(me, 'wants');
  await button(wants, 'More').click();
  await button(wants, 'Lately closed').click();
  await button(wants, 'Jade King').click();
  await expect(shown(wants, /None has closed lately/)).toBeVisible();
  expect((await ok(me.get('/wants'))).items).toHaveLength(1);
});

test("someone else's pieces say what they are to me, and can be wanted and filtered", async ({
  server,
  open,
}) => {
  const [me, other, set] = [await server.signUp(), await server.signUp(), newSetName()];
  await me.addItem((await me.addCollection()).id, piece(set, 0));
  const theirs = await other.addCollection();
  for (const at of [0, 1, 2]) await other.addItem(theirs.id, piece(set, at));
  const page = await open(me, `collections/${theirs.id}`);
  await expect(button(page, 'Reef King')).toContainText('You own this');
  await button(page, 'Dune King').click();
  await button(page, 'Want this').click();
  await button(page, 'Want it').click();
  await expect(button(page, 'You want this')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, 'Dune King')).toContainText('You want this');
  await page.getByRole('button', { name: /^Sort and filter/ }).click();
  await button(page, 'I lack', 'checkbox').click();
  await expect(button(page, 'Show 2 items')).toBeVisible();
  await button(page, 'I want', 'checkbox').click();
  await expect(button(page, 'Show 1 item')).toBeVisible();
});
