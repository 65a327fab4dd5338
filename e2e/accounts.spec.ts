import { button, expect, expectAccessible, field, shown, test } from './support/fixtures.ts';

async function signUp(page, handle) {
  await field(page, 'Email address').fill(`${handle}@example.org`);
  await button(page, 'Send code').click();
  await field(page, 'Code').fill('000000');
  await button(page, 'Continue').click();
  await field(page, 'Handle').fill(handle);
  await button(page, 'Continue').click();
  for (const name of ['Trading cards', 'Comics', 'Games']) await page.getByRole('checkbox', { name }).click();
  await expectAccessible(page);
  await button(page, 'Continue').click();
}

test('sign-up returns to the link that was opened, and sign-out forgets the session', async ({
  server,
  open,
}) => {
  const owner = await server.signUp('tovi');
  await owner.addItem((await owner.addCollection({ name: 'Copper Age keys' })).id);
  const page = await open(null, `users/${owner.id}`);
  await signUp(page, 'link_visitor');
  await expect(shown(page, 'Copper Age keys')).toBeVisible();
  await button(page, 'Follow').click();
  await expect(shown(page, '1 follower')).toBeVisible();

  await button(page, 'Back').click();
  await page.getByRole('link', { name: 'Profile' }).click();
  await button(page, 'Create').click();
  await expectAccessible(page);
  await button(page, 'Close').click();
  await button(page, 'Settings').click();
  await button(page, 'Sign out').click();
  await expect(button(page, 'Send code')).toBeVisible();
  await page.reload();
  await expect(button(page, 'Send code')).toBeVisible();
});

test('a deleted collection comes back from the Trash', async ({ server, open }) => {
  const owner = await server.signUp();
  const { id } = await owner.addCollection({ name: 'Promos' });
  await owner.delete(`/collections/${id}`);
  const page = await open(owner, 'trash');
  await button(page, 'Restore Promos').click();
  await expect(shown(page, 'The Trash is empty')).toBeVisible();
  expect((await owner.get(`/collections/${id}`)).status).toBe(200);
});
