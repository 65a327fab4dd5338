import { readFile } from 'node:fs/promises';
import { button, expect, ok, test } from './support/fixtures.ts';

test('starting a video stops the one that was playing', async ({ server, open }) => {
  const author = await server.signUp();
  const clip = await readFile(new URL('../server/test/fixtures/clip.mp4', import.meta.url));
  for (const caption of ['First pull', 'Second pull']) {
    const { url } = await ok(author.upload('/media', clip, 'clip.mp4'));
    await ok(author.post('/posts', { caption, media: [{ url, kind: 'video' }] }));
  }
  const page = await open(author, '', { viewport: { width: 390, height: 1600 } });
  const posters = button(page, 'Play video');
  await expect(posters).toHaveCount(2);
  await posters.first().click();
  const first = await page.locator('video').getAttribute('src');
  await posters.click();
  await expect(page.locator('video')).not.toHaveAttribute('src', first);
  await expect(posters).toHaveCount(1);
});
