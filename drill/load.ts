import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Acknowledgement } from '@vitrine/domain/core/event';
import type { Listing } from '@vitrine/domain/market/listings';
import { io } from 'socket.io-client';
import { Collector, ok } from '../server/src/local/api_client.ts';
import { drawArtwork } from '../server/src/local/artwork.ts';
import { becomeSeller, listNewItem } from '../server/src/local/market_client.ts';
import type { Caller } from './caller.ts';
import { selling, sellingBaskets, trading } from './market_load.ts';
import type { Site } from './site.ts';
import {
  LIMITED_PAUSE_MS,
  PAUSE_MS,
  post,
  type Acknowledged,
  type Stage,
  type Task,
  type Thing,
} from './stage.ts';

async function cataloguing(stage: Stage): Promise<Task> {
  const owner = await stage.signUp();
  const collection = await owner.addCollection();
  const photo = await drawArtwork(1, 'comics');
  return async (round) => {
    const { url } = await stage.caller.insist('POST /media', (headers) =>
      owner.upload<{ url: string }>('/media', photo, 'photo.jpg', headers),
    );
    stage.done.photoUrls.push(url);
    const facts = {
      title: `Drill ${round}`,
      category: 'comics',
      condition: 'good',
      quantity: 1 + (round % 3),
    };
    const item = await post(stage, owner, '/items', {
      ...facts,
      collectionId: collection.id,
      photoUrls: [url],
    });
    stage.done.itemIds.push(item.id);
  };
}

async function bidding(stage: Stage, listingId: string): Promise<Task> {
  const bidder = await stage.signUp();
  const path = `/listings/${listingId}`;
  return async () => {
    const listing = await stage.caller.insist('GET /listings/:id', () => bidder.get<Listing>(path));
    const amountCents = listing.minimumBidCents ?? 0;
    const send = (headers: Record<string, string>): ReturnType<Collector['post']> =>
      bidder.post(`${path}/bids`, { amountCents }, headers);
    if (await stage.caller.insist('POST /listings/:id/bids', send, ['bid_too_low']))
      stage.done.bids.push({ listingId, amountCents });
  };
}

/** Every other message goes over a socket, which has to find its own way back. */
async function chatting(stage: Stage): Promise<Task> {
  const [sender, friend] = [await stage.signUp(), await stage.signUp()];
  const chat = await ok(sender.post<Thing>('/conversations', { userId: friend.id }));
  const socket = io(stage.site.url, { auth: { token: sender.token }, reconnectionDelayMax: 500 });
  stage.cleanup.defer(() => socket.close());
  return async (round) => {
    const message = { conversationId: chat.id, clientId: randomUUID(), text: `Message ${round}` };
    const overSocket = async (): Promise<{ status: number; body: Thing }> => {
      if (!socket.active) socket.connect();
      const reply: Acknowledgement<Thing> = await socket.timeout(3000).emitWithAck('message:send', message);
      return reply.ok ? { status: 200, body: reply.data } : { status: reply.status, body: reply as never };
    };
    const sent = await (round % 2
      ? stage.caller.insist('message:send', overSocket)
      : post(stage, sender, `/conversations/${chat.id}/messages`, message));
    stage.done.messageIds.push(sent.id);
    await sleep(LIMITED_PAUSE_MS);
  };
}

export interface Load {
  done: Acknowledged;
  /** Resolves after `stop`, once every round is complete. Rejects if a caller is wrongly refused. */
  finished: Promise<unknown>;
  stop(): void;
}

export async function startLoad(site: Site, caller: Caller): Promise<Load> {
  let people = 0;
  const signUp = (): Promise<Collector> => Collector.signUp(site.url, `drill_${++people}`);
  const done: Acknowledged = { itemIds: [], photoUrls: [], bids: [], messageIds: [], payments: [] };
  const stage = { caller, done, signUp, site, cleanup: new DisposableStack() };
  const moderator = await signUp();
  await site.sql(`update users set role = 'moderator' where id = $1`, [moderator.id]);
  const auction = await listNewItem(await becomeSeller(await signUp()), { startBidCents: 100 });
  const tasks = await Promise.all(
    [1, 2, 3].flatMap(() => [
      cataloguing(stage),
      bidding(stage, auction.id),
      chatting(stage),
      selling(stage, moderator),
      sellingBaskets(stage),
      trading(stage),
    ]),
  );
  let isStopping = false;
  const loops = tasks.map(async (task) => {
    for (let round = 0; !isStopping; round++) {
      await task(round);
      await sleep(PAUSE_MS);
    }
  });
  return {
    done,
    finished: Promise.all(loops).finally(() => stage.cleanup.dispose()),
    stop: () => void (isStopping = true),
  };
}
