import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Acknowledgement } from '@vitrine/domain/core/event';
import type { Listing } from '@vitrine/domain/market/listings';
import type { OrderStatus } from '@vitrine/domain/market/order_states';
import type { Order } from '@vitrine/domain/market/orders';
import { io } from 'socket.io-client';
import { Collector, ok } from '../server/src/local/api_client.ts';
import { drawArtwork } from '../server/src/local/artwork.ts';
import { becomeSeller, listNewItem, TEST_ADDRESS } from '../server/src/local/market_client.ts';
import type { Caller } from './caller.ts';
import type { Site } from './site.ts';

export const STOCK = 5000;
const PAUSE_MS = 150;
/** Chat and checkout are limited per minute, and a caller who is waiting that out feels no fault. */
const LIMITED_PAUSE_MS = 400;

/** What the server said that it had done. */
export interface Acknowledged {
  itemIds: string[];
  photoUrls: string[];
  bids: { listingId: string; amountCents: number }[];
  messageIds: string[];
  payments: { orderId: string; totalCents: number; status: OrderStatus }[];
}

type Task = (round: number) => Promise<void>;
type Thing = { id: string };

interface Stage {
  caller: Caller;
  done: Acknowledged;
  signUp(): Promise<Collector>;
  site: Site;
  cleanup: DisposableStack;
}

function post<Body = Thing>({ caller }: Stage, who: Collector, path: string, body?: object): Promise<Body> {
  const what = `POST ${path.replace(/[\da-f-]{36}/, ':id')}`;
  return caller.insist(what, (headers) => who.post<Body>(path, body, headers));
}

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

async function trading(stage: Stage, moderator: Collector): Promise<Task> {
  const [seller, buyer] = [await becomeSeller(await stage.signUp()), await stage.signUp()];
  const shop = await seller.addCollection({ mode: 'for_sale' });
  const stock = await seller.addItem(shop.id, { title: 'Stock', quantity: STOCK });
  const endings: [OrderStatus, ...[Collector, string][]][] = [
    ['delivered', [seller, 'ship'], [buyer, 'receive']],
    ['refunded', [seller, 'cancel']],
    ['delivered', [buyer, 'dispute'], [moderator, 'settle']],
    ['shipped', [seller, 'ship']],
  ];
  const details = { carrier: 'USPS', tracking: '9400', reason: 'Bent', outcome: 'release' };
  return async (round) => {
    const terms = { type: 'buy_now', priceCents: 1000 + 37 * round, shippingCents: 499 };
    const listing = await post(stage, seller, '/listings', { itemId: stock.id, ...terms });
    const order = await post<Order>(stage, buyer, '/orders', { listingId: listing.id, shipTo: TEST_ADDRESS });
    const card = { clientSecret: order.clientSecret, cardNumber: '4242424242424242' };
    await post(stage, buyer, '/local/payments/confirm', card);
    // As the app does while a webhook is late.
    while ((await post<Order>(stage, buyer, `/orders/${order.id}/refresh`)).status === 'awaiting_payment')
      await sleep(PAUSE_MS);
    const [status = 'paid', ...steps] = endings[round % endings.length] ?? [];
    for (const [who, step] of steps) await post(stage, who, `/orders/${order.id}/${step}`, details);
    stage.done.payments.push({ orderId: order.id, totalCents: order.totalCents, status });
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
      trading(stage, moderator),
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
