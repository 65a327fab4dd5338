import { mkdir, rm, writeFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { fileStore } from '#adapters/file_store.ts';
import { becomeSeller, DAY, HOUR, listNewItem, readListing } from '#test/market.ts';
import { serverForFile } from '#test/server.ts';

const server = await serverForFile({ LOG_LEVEL: 'silent' });

test('auctions that cannot close hold up no other, though they fill a batch, and close once they can', async () => {
  const seller = await becomeSeller(await server.signUp());
  const photoUrls = [await seller.addPhoto()];
  const stuck = [];
  while (stuck.length < 21) stuck.push(await listNewItem(seller, { startBidCents: 666 }, { photoUrls }));
  const sound = await listNewItem(seller, { startBidCents: 500 }, { photoUrls });
  await server.sql(
    `alter table listings add constraint stuck check (start_bid_cents <> 666 or status = 'active')`,
  );

  await server.advance(8 * DAY);
  expect((await readListing(seller, sound)).status).toBe('ended_unsold');
  const stillOpen = () => server.sql(`select from listings where status = 'active'`);
  expect(await stillOpen()).toHaveLength(stuck.length);

  await server.sql('alter table listings drop constraint stuck');
  await server.advance(HOUR);
  expect(await stillOpen()).toEqual([]);
});

test('a file that cannot be removed fails nothing, and is tried again', async () => {
  const files = fileStore(server.ctx);
  // Removing a file refuses a folder.
  const place = `${server.settings.DATA_DIR}/files/stuck`;
  await mkdir(place, { recursive: true });
  await files.remove('stuck');
  await server.advance(1);
  await rm(place, { recursive: true });
  await writeFile(place, 'a file now');
  await server.advance(HOUR);
  expect(await files.read('stuck')).toBeUndefined();
});
