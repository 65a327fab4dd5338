import { once } from 'node:events';
import { accountChanged } from '@vitrine/domain/core/accounts';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { ApiClient, Collector } from '#local/api_client.ts';
import { becomeSeller, bid, DAY, listNewItem } from '#test/market.ts';
import { backUpTo, emptyTarget, everythingIn, restoreInto } from '#test/operating.ts';
import { startS3 } from '#test/s3.ts';
import { connectSocket, createDatabase, newDataDir, ok, query } from '#test/server.ts';
import { lacks } from '#test/programs.ts';
import { makeVideo } from '#test/video.ts';
import { startServerProcess } from '../../../scripts/server_process.ts';

describe.skipIf(lacks('weed') || lacks('ffmpeg'))(
  'two processes on one database and bucket (needs SeaweedFS and ffmpeg)',
  () => {
    let s3, shared, a, b;
    let people = 0;
    const sockets = [];
    const sql = (statement, values) => query(shared.DATABASE_URL, statement, values);
    const signUp = (server) => Collector.signUp(server.url, `collector_${++people}`);
    const on = (server, person) => new Collector(server.url, person.token, person);

    async function connect(server, person) {
      const socket = await connectSocket(server.url, person);
      sockets.push(socket);
      return socket;
    }

    beforeAll(async () => {
      s3 = await startS3();
      // Both meet an empty database, and race to set it up.
      shared = {
        ...(await s3.newBucket()),
        DATABASE_URL: await createDatabase('template0'),
        TEST_CLOCK: '1',
      };
      [a, b] = await Promise.all([startServerProcess(shared), startServerProcess(shared)]);
    });

    afterAll(async () => {
      for (const socket of sockets) socket.close();
      await Promise.all([a?.stop(), b?.stop()]);
      await s3?.stop();
    });

    test('a photo sent to one is attached and served by the other', async () => {
      const owner = await signUp(a);
      const there = on(b, owner);
      const item = await there.addItem((await there.addCollection()).id, {
        photoUrls: [await owner.addPhoto()],
      });
      for (const size of ['thumb', 'medium', 'large']) {
        const url = item.photoUrls[0].replace(/\w+(?=\?)/, size);
        const [fromA, fromB] = await Promise.all([owner.get(url), there.get(url)]);
        expect([fromB.status, fromB.headers.get('content-type')]).toEqual([200, 'image/webp']);
        expect(fromB.body).toEqual(fromA.body);
      }
    });

    test('a video sent to one is compressed, and the other plays it from any point', async () => {
      const owner = await signUp(a);
      const { url } = await ok(owner.upload('/media', await makeVideo(1), 'clip.mp4'));
      const part = await on(b, owner).send('GET', url, undefined, { range: 'bytes=4-7' });
      expect([part.status, String(part.body)]).toEqual([206, 'ftyp']);
      await expect
        .poll(() => sql(`select compressed from media where kind = 'video'`))
        .toEqual([{ compressed: true }]);
    });

    test('an import sent to one is run by the other, and each row arrives once', async () => {
      const owner = await signUp(a);
      const rows = Array.from({ length: 1200 }, (_, index) => `Card ${index},2`);
      const { id } = await ok(owner.upload('/imports', ['Title,Quantity', ...rows].join('\n'), 'cards.csv'));
      await ok(on(b, owner).post(`/imports/${id}/run`, {}));
      await expect
        .poll(() => ok(owner.get(`/imports/${id}`)))
        .toMatchObject({ status: 'done', imported: 1200 });
      expect(await sql('select count(*)::int from items where owner_id = $1', [owner.id])).toEqual([
        { count: 1200 },
      ]);
    });

    test('a bid on one reaches a socket on the other, and each auction closes once', async () => {
      const [seller, ann, bob] = [await becomeSeller(await signUp(a)), await signUp(a), await signUp(b)];
      const listings = await Promise.all(
        [1, 2, 3, 4].map(() => listNewItem(seller, { startBidCents: 1000 })),
      );
      const socket = await connect(b, bob);
      await socket.emitWithAck('listings:follow', { ids: [listings[0].id] });
      const heard = once(socket, 'bid:new');
      await ok(bid(ann, listings[0], 1000));
      expect((await heard)[0]).toMatchObject({ listingId: listings[0].id, currentBidCents: 1000 });

      for (const listing of listings) {
        const replies = await Promise.all([bid(ann, listing, 1500), bid(bob, listing, 1500)]);
        expect(replies.map(({ status }) => status < 300).sort()).toEqual([false, true]);
      }
      // Each moves the one clock by more than the auctions last in all, and both then run what is due.
      const advance = (server, advanceSeconds) =>
        ok(new ApiClient(server.url).post('/local/clock', { advanceSeconds }));
      await Promise.all([a, b].map((server) => advance(server, DAY / 2 + 60)));
      await Promise.all([a, b].map((server) => advance(server, 0)));
      const perListing = (rows) => sql(`select count(*)::int from ${rows}`);
      const onceEach = listings.map(() => ({ count: 1 }));
      await expect.poll(() => perListing('order_lines group by listing_id')).toEqual(onceEach);
      expect(await perListing(`notifications where kind = 'won' group by ref_id`)).toEqual(onceEach);
    });

    test('signing out on one ends the session and its socket on the other', async () => {
      const person = await signUp(a);
      await ok(on(b, person).get('/me'));
      const closed = once(await connect(b, person), 'disconnect');
      await ok(person.delete('/session'));
      expect((await on(b, person).get('/me')).status).toBe(401);
      await closed;
    });

    test('a suspension on one ends access, on requests and open sockets, on the other', async () => {
      const [moderator, person] = [await signUp(a), await signUp(b)];
      await sql(`update users set role = 'moderator' where id = $1`, [moderator.id]);
      const photo = (await person.addItem((await person.addCollection()).id)).photoUrls[0];
      await ok(person.get(photo));
      const socket = await connect(b, person);
      const told = once(socket, accountChanged.name);
      const report = await ok(
        moderator.post('/reports', { targetKind: 'user', targetId: person.id, reason: 'Spam' }),
      );
      await ok(moderator.post(`/moderation/reports/${report.id}/decision`, { action: 'suspend' }));
      expect((await person.get('/feed')).status).toBe(403);
      expect((await person.get(photo)).status).toBe(404);
      expect(await socket.emitWithAck('listings:follow', { ids: [] })).toMatchObject({ status: 403 });
      await told;
    });

    test('a sign-out that a server could not hear still ends its socket, and events flow again', async () => {
      const person = await signUp(a);
      const closed = once(await connect(b, person), 'disconnect');
      const listeners = `from pg_stat_activity where datname = current_database() and query like 'LISTEN%'`;
      expect(await sql(`select pg_terminate_backend(pid, 60000) ${listeners}`)).toHaveLength(2);
      await ok(person.delete('/session'));
      await closed;
      await expect.poll(() => sql(`select ${listeners} and state = 'idle'`)).toHaveLength(2);
      const [ann, bob] = [await signUp(a), await signUp(b)];
      const heard = once(await connect(b, bob), 'notification:new');
      await ok(ann.put(`/users/${bob.id}/follow`));
      await heard;
    });

    test('a backup moves the files from a bucket to a disk, and on to another bucket', async () => {
      await Promise.all([a.stop(), b.stop()]);
      const { files } = await everythingIn(shared);
      expect(Object.keys(files).length).toBeGreaterThan(10);
      const [disk, bucket] = [await emptyTarget(), { ...(await emptyTarget()), ...(await s3.newBucket()) }];
      let file;
      for (const [from, to] of [
        [shared, disk],
        [disk, bucket],
      ]) {
        await backUpTo(from, (file = `${newDataDir()}.tar`));
        await restoreInto(to, file);
        expect((await everythingIn(to)).files).toEqual(files);
      }
      await expect(restoreInto({ ...bucket, ...(await emptyTarget()) }, file)).rejects.toThrow(
        'is not empty: it holds',
      );
    });
  },
);
