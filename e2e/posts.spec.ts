import { lacks } from '../server/test/support/programs.ts';
import { makeVideo } from '../server/test/support/video.ts';
import {
  button,
  drawArtwork,
  expect,
  expectAccessible,
  field,
  ok,
  pickFiles,
  shown,
  test,
} from './support/fixtures.ts';

const currentTime = (page) => page.locator('video').evaluate((video) => video.currentTime);

test('a fresh sign-up gets an empty Home with suggested people, and following one fills it', async ({
  server,
  open,
}) => {
  const creator = await server.signUp('tovi', { interests: ['sports_memorabilia', 'games', 'toys'] });
  await ok(creator.post('/posts', { caption: 'Mail day.' }));
  const page = await open(null);
  await field(page, 'Email address').fill('newcomer@example.org');
  await button(page, 'Send code').click();
  await field(page, 'Code').fill('000000');
  await button(page, 'Continue').click();
  await field(page, 'Handle').fill('newcomer');
  await button(page, 'Continue').click();
  for (const name of ['Sports memorabilia', 'Games', 'Toys'])
    await page.getByRole('checkbox', { name }).click();
  await button(page, 'Continue').click();

  await expect(shown(page, 'Your feed is empty')).toBeVisible();
  await expect(shown(page, creator.handle).first()).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Start a collection').click();
  await expect(field(page, 'Name')).toBeVisible();
  await page.goBack();
  await page
    .getByRole('button', { name: /^Follow/ })
    .first()
    .click();
  await expect(shown(page, 'Mail day.')).toBeVisible();
});

test('a post from an item survives a failed upload, and a follower likes it', async ({ server, open }) => {
  const [author, fan] = [await server.signUp('ink_ray'), await server.signUp('mara')];
  await ok(fan.put(`/users/${author.id}/follow`));
  const collection = await author.addCollection({ name: 'Copper Age keys' });
  const photoUrls = [await author.addPhoto(await drawArtwork(3, 'comics'))];
  const item = await author.addItem(collection.id, {
    title: 'Night Wing Tales #1',
    category: 'comics',
    tags: ['firstprint', '1986'],
    photoUrls,
  });
  await author.addItem(collection.id, { title: 'Dune Coil #11' });
  const page = await open(author, `new-post?itemId=${item.id}`);
  await field(page, 'Caption').fill('Finally closed the run.');
  await pickFiles(page, button(page, 'Add photos'), [await drawArtwork(4, 'comics')]);
  await expect(button(page, 'Remove photo 2')).toBeVisible();
  await button(page, 'Tag an item').click();
  await button(page, 'Dune Coil #11').click();
  await page.context().setOffline(true);
  await expect(shown(page, 'Offline')).toBeVisible();
  await expect(button(page, 'Post')).toBeDisabled();
  await page.context().setOffline(false);
  await page.route('**/media', (route) => route.abort(), { times: 1 });
  await button(page, 'Post').click();
  await expect(button(page, 'Retry')).toBeVisible();
  await button(page, 'Retry').click();
  await expect(button(page, 'Post options')).toBeVisible();

  const home = await open(fan);
  await expect(shown(home, 'Night Wing Tales #1')).toBeVisible();
  await button(home.getByRole('article').filter({ hasNotText: 'added' }), 'Like, 0 likes').click();
  await expect(button(home, 'Unlike, 1 like')).toBeVisible();
  await expectAccessible(home);
  await expect
    .poll(async () => (await ok(fan.get('/feed'))).items)
    .toMatchObject([{ likeCount: 1, media: [{}, {}], taggedItems: [{}, {}] }, { pickups: { count: 2 } }]);

  await button(page, 'Post options').click();
  await button(page, 'Delete post').click();
  await button(page, 'Delete').click();
  await expect.poll(async () => (await ok(fan.get('/feed'))).items).toMatchObject([{ pickups: {} }]);
});

test('an empty post is refused, and the refusal goes once there is a caption', async ({ server, open }) => {
  const page = await open(await server.signUp('ink_ray'), 'new-post');
  const refusal = shown(page, 'Add a photo, a video or a caption.');
  await button(page, 'Post').click();
  await expect(refusal).toBeVisible();
  await field(page, 'Caption').fill('Mail day.');
  await expect(refusal).toBeHidden();
  await button(page, 'Post').click();
  await expect(button(page, 'Post options')).toBeVisible();
});

test('a 61 s video is refused before upload, and a shorter one plays and seeks', async ({ server, open }) => {
  test.skip(lacks('ffmpeg'), 'needs ffmpeg');
  const page = await open(await server.signUp('ink_ray'), 'new-post');
  const uploads = [];
  page.on('request', (request) => request.url().endsWith('/media') && uploads.push(request));
  const pick = async (seconds) =>
    pickFiles(page, button(page, 'Add a video'), [await makeVideo(seconds)], {
      name: 'clip.mp4',
      mimeType: 'video/mp4',
    });
  await pick(61);
  await expect(shown(page, 'This video lasts 61 seconds')).toBeVisible();
  expect(uploads).toEqual([]);

  await pick(50);
  await expect(button(page, 'Remove video 1')).toBeVisible();
  await button(page, 'Post').click();
  await expect(button(page, 'Post options')).toBeVisible();
  await button(page, 'Play video').click();
  await expect.poll(() => currentTime(page)).toBeGreaterThan(0);
  await page.locator('video').evaluate((video) => (video.currentTime = 45));
  await expect.poll(() => currentTime(page)).toBeGreaterThan(45);
});

test('stories from the camera reach the tray, and are gone after 24 hours', async ({ server, open }) => {
  const [author, fan] = [await server.signUp('slabs'), await server.signUp('mara')];
  await ok(fan.put(`/users/${author.id}/follow`));
  const page = await open(author);
  await button(page, 'You: add a story').click();
  await button(page, 'Take photo').click();
  // Both taps land before the button can be drawn as busy, and share one story.
  await button(page, 'Share story').evaluate((share) => [share.click(), share.click()]);
  await expect(button(page, 'Your story')).toBeVisible();
  await button(page, 'You: add a story').click();
  await page.getByRole('radio', { name: /Video/ }).click();
  await button(page, 'Record').click();
  await expect
    .poll(async () =>
      Number(await page.getByRole('progressbar', { name: 'Recording' }).getAttribute('aria-valuenow')),
    )
    .toBeGreaterThan(15);
  await button(page, 'Stop').click();
  await button(page, 'Share story').click();
  await expect(button(page, 'Your story')).toBeVisible();

  const home = await open(fan);
  const bubble = button(home, `Story by ${author.handle}`);
  await bubble.click();
  await button(home, 'Pause').click();
  await expect(shown(home, '1 of 2')).toBeVisible();
  await button(home, 'Next story').click();
  // The video plays to its end, which closes the viewer.
  await expect(bubble).toBeVisible();

  await server.advance(24 * 3600);
  await Promise.all([home.waitForResponse('**/stories'), home.reload()]);
  await expect(button(home, 'You: add a story')).toBeVisible();
  await expect(bubble).toBeHidden();
});
