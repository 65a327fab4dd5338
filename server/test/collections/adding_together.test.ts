import { expect, test } from 'vitest';
import { ok, serverForFile } from '#test/server.ts';

const server = await serverForFile();

async function adder() {
  const owner = await server.signUp();
  const { id: collectionId } = await owner.addCollection();
  const item = { collectionId, category: 'other', condition: 'good', photoUrls: [await owner.addPhoto()] };
  return {
    add: (title, fields, key) =>
      owner.post('/items', { ...item, title, ...fields }, key && { 'idempotency-key': key }),
    stored: async () =>
      (await ok(owner.get(`/collections/${collectionId}/items?sort=pocket&limit=100`))).items,
  };
}

test('in a rush of new items, a refusal neither takes the others with it nor doubles them', async () => {
  const { add, stored } = await adder();
  const elsewhere = { collectionId: (await (await server.signUp()).addCollection()).id };
  const titles = Array.from({ length: 60 }, (_, at) => `Card ${at}`);
  const isRefused = (at) => at % 20 === 7;
  const replies = await Promise.all(
    titles.map((title, at) => add(title, isRefused(at) && elsewhere, at % 2 ? title : undefined)),
  );

  expect(replies.map(({ status, body }) => body.title ?? status)).toEqual(
    titles.map((title, at) => (isRefused(at) ? 403 : title)),
  );
  expect((await stored()).map(({ pocket }) => pocket)).toEqual(Array.from({ length: 57 }, (_, at) => at));
});

test('a rush of retries of one item makes it once', async () => {
  const { add, stored } = await adder();
  const replies = await Promise.all(Array.from({ length: 30 }, () => ok(add('Reef King', {}, 'one key'))));
  expect([...new Set(replies.map(({ id }) => id))]).toEqual((await stored()).map(({ id }) => id));
  expect(await stored()).toHaveLength(1);
});
