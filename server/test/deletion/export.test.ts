import { readFile } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import yauzl from 'yauzl';
import { buy, checkOut, listNewItem, stall, TEST_ADDRESS } from '#test/market.ts';
import { ok, serverForFile } from '#test/server.ts';

const server = await serverForFile();

async function exportOf(who) {
  const files = {};
  const archive = await yauzl.fromBufferPromise(await ok(who.get('/me/export?format=zip')));
  for await (const entry of archive.eachEntry()) {
    const bytes = await buffer(await archive.openReadStreamPromise(entry));
    files[entry.fileName] = entry.fileName.endsWith('.json') ? JSON.parse(bytes) : bytes;
  }
  return files;
}

async function write(sender, recipient, text) {
  const { id } = await ok(sender.post('/conversations', { userId: recipient.id }));
  await ok(sender.post(`/conversations/${id}/messages`, { clientId: text, text }));
}

test('someone who is leaving takes their posts, chats, orders and Trash, with the files, and nobody else’s', async () => {
  const { seller, ann, bob, listing } = await stall(server, {}, { title: 'Reef King' });
  await buy(ann, listing.id);
  const clip = await readFile(new URL('../fixtures/clip.mp4', import.meta.url));
  const { url } = await ok(ann.upload('/media', clip, 'clip.mp4'));
  await ok(ann.post('/posts', { caption: 'Mail day', media: [{ url, kind: 'video' }] }));
  await ok(bob.post('/posts', { caption: 'Not hers' }));
  await write(ann, seller, 'Is it mint?');
  await write(seller, ann, 'It is.');
  await write(seller, bob, 'Not hers');
  const [kept, dropped] = await Promise.all(
    ['Binder', 'Old box'].map((name) => ann.addCollection({ name, visibility: 'private' })),
  );
  const trashed = await ann.addItem(kept.id, { title: 'Ash Moth', private: { note: 'From Dad' } });
  await ann.addItem(kept.id, { title: 'Still here' });
  await ann.addItem(dropped.id, { title: 'Dune Coil' });
  for (const path of [`/items/${trashed.id}`, `/collections/${dropped.id}`]) await ok(ann.delete(path));
  await ok(ann.post('/me/deletion'));

  const files = await exportOf(ann);
  expect(files).toMatchObject({
    'account/logins.json': [{ address: `${ann.handle}@example.org` }],
    'account/posts.json': [{ caption: 'Mail day' }],
    'account/messages.json': [{ text: 'Is it mint?' }, { text: 'It is.', senderId: seller.id }],
    'account/orders.json': [{ status: 'paid', shipTo: TEST_ADDRESS }],
    'account/orderLines.json': [{ facts: { title: 'Reef King' } }],
    'trash/collections.json': [{ name: 'Old box' }],
    'trash/items.json': [{ title: 'Ash Moth', private: { note: 'From Dad' } }, { title: 'Dune Coil' }],
  });
  expect(files['account/people.json'].map(({ handle }) => handle).sort()).toEqual(
    [ann.handle, seller.handle].sort(),
  );
  const named = ['trash/items.json', 'account/orderLines.json'].map(
    (name) => `photos/${files[name][0].photoIds[0]}.webp`,
  );
  expect(Object.keys(files)).toEqual(expect.arrayContaining([...named, `videos/${url.split('/')[2]}.mp4`]));

  const again = await ok(bob.upload('/imports', await ok(ann.get('/me/export?format=zip')), 'all.zip'));
  await ok(bob.post(`/imports/${again.id}/run`, {}));
  await expect.poll(() => ok(bob.get(`/imports/${again.id}`))).toMatchObject({ status: 'done', imported: 1 });
});

test('an export shows no more than the app: no buyer’s address or secret, and no words from across a block', async () => {
  const { seller, ann } = await stall(server);
  const { clientSecret } = await checkOut(ann, (await listNewItem(seller)).id);
  await write(ann, seller, 'Before the block');
  await ok(ann.put(`/users/${seller.id}/block`));
  const files = await exportOf(seller);
  expect(files['account/orders.json']).toHaveLength(1);
  const everything = JSON.stringify(files);
  expect(
    [TEST_ADDRESS.line1, clientSecret, 'Before the block'].filter((text) => everything.includes(text)),
  ).toEqual([]);
});

test('a table of many batches comes whole and in order', async () => {
  const author = await server.signUp();
  await server.sql(
    `insert into posts (id, author_id, caption, media_ids, tagged_item_ids, created_at)
    select uuidv7(), $1, n, '{}', '{}', now() from generate_series(0, 2499) n`,
    [author.id],
  );
  const captions = (await exportOf(author))['account/posts.json'].map(({ caption }) => Number(caption));
  expect(captions).toEqual([...Array(2500).keys()]);
});

test('the export has the names and entries of one’s own checklists, and of no tracked one', async () => {
  const [ann, bob] = [await server.signUp(), await server.signUp()];
  const make = (who, name) =>
    ok(
      who.post('/checklists', {
        name,
        category: 'toys',
        shared: true,
        entries: [{ number: '4', name: `${name} King` }],
      }),
    );
  await make(ann, 'Reef');
  await ok(ann.put(`/checklists/${(await make(bob, 'Dune')).id}/track`));
  expect(await exportOf(ann)).toMatchObject({
    'account/checklistRevisions.json': [{ name: 'Reef' }],
    'account/checklistEntries.json': [{ number: '4', name: 'Reef King' }],
  });
});
