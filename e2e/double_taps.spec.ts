import { DOUBLE_TAP } from '../app/src/const/double_tap.ts';
import { drawPage } from '../scripts/scans/pieces.ts';
import { button, expect, field, ok, pickFiles, test } from './support/fixtures.ts';

/** Taps, lets the screen change, and taps the same spot. The double tap's time stands still meanwhile. */
async function doubleTap(page, control, screenChanged) {
  await control.click({ trial: true });
  const { x, y, width, height } = await control.boundingBox();
  await page.evaluate((held) => {
    const usual = window.setTimeout;
    window.setTimeout = (run, ms, ...rest) =>
      ms === held ? addEventListener('tapped twice', run) : usual(run, ms, ...rest);
    addEventListener('tapped twice', () => (window.setTimeout = usual));
  }, DOUBLE_TAP.ms);
  await page.mouse.click(x + width * 0.72, y + height / 2);
  await screenChanged();
  await page.mouse.click(x + width * 0.72 + 3, y + height / 2 - 2);
  await page.evaluate(() => dispatchEvent(new Event('tapped twice')));
}

test('a double tap on Follow follows one person', async ({ server, open }) => {
  for (const name of ['kai', 'dex', 'lu']) {
    const other = await server.signUp(name);
    await other.addItem((await other.addCollection()).id);
  }
  const page = await open(await server.signUp('mara'), 'discover');
  const sent = [];
  page.on('request', (request) => request.url().endsWith('/follow') && sent.push(request.method()));
  await expect(button(page, 'Follow').first()).toBeVisible();
  const followed = page.waitForResponse(/\/follow$/);
  await doubleTap(page, button(page, 'Follow').first(), () => followed);
  await button(page, 'Settings').click();
  await expect(page).toHaveURL(/settings/);
  expect(sent).toEqual(['PUT']);
});

test('a double tap on Save does not press the tab that was beneath it', async ({ server, open }) => {
  const page = await open(await server.signUp('mara'), 'profile');
  await button(page, 'Edit profile').click();
  await field(page, 'Bio').fill('Holos');
  await doubleTap(page, button(page, 'Save'), () => expect(button(page, 'Edit profile')).toBeVisible());
  await button(page, 'Edit profile').click();
  await expect(field(page, 'Bio')).toHaveValue('Holos');
});

test('a double tap on "Use 4 cuts" leaves the pairs to be checked', async ({ server, open }) => {
  const mara = await server.signUp('mara');
  const { id } = await mara.addCollection();
  const upload = await ok(mara.upload('/imports', 'Title\nCard 1\nCard 2\nCard 3\nCard 4', 'binder.csv'));
  await ok(mara.post(`/imports/${upload.id}/run`, { collectionId: id }));
  await expect.poll(async () => (await ok(mara.get(`/collections/${id}`))).itemCount).toBe(4);
  const page = await open(mara, `collections/${id}/needs-photo`);
  await button(page, 'Scan a binder page').click();
  await pickFiles(page, button(page, 'Choose photo'), [(await drawPage([1, 2, 3, 4], { columns: 2 })).jpeg]);
  await expect(button(page, 'Use 4 cuts')).toBeVisible({ timeout: 90_000 });
  const confirm = button(page, 'Confirm 4 pairs');
  await doubleTap(page, button(page, 'Use 4 cuts'), () => expect(confirm).toBeEnabled({ timeout: 90_000 }));
  await confirm.click({ trial: true });
  expect((await ok(mara.get(`/collections/${id}/count?needsPhoto=true`))).items).toBe(4);
});
