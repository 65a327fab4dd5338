import { setTimeout as sleep } from 'node:timers/promises';
import type { Item } from '@vitrine/domain/collections/items';
import type { OrderStatus } from '@vitrine/domain/market/order_states';
import type { Order } from '@vitrine/domain/market/orders';
import type { Collector } from '../server/src/local/api_client.ts';
import { becomeSeller, stockShop, TEST_ADDRESS } from '../server/src/local/market_client.ts';
import { LIMITED_PAUSE_MS, PAUSE_MS, post, type Stage, type Task } from './stage.ts';

export const STOCK = 5000;
const PIECE = { title: 'Stock', quantity: STOCK };
const DETAILS = { carrier: 'USPS', tracking: '9400', reason: 'Bent', outcome: 'release', positions: [0] };
/** Offers are limited for each pair, so trades go round many pairs. */
const TRADERS = 10;

type Ending = [OrderStatus, ...[Collector, string][]];

async function checkOut(stage: Stage, buyer: Collector, wanted: object): Promise<Order> {
  const order = await post<Order>(stage, buyer, '/orders', { ...wanted, shipTo: TEST_ADDRESS });
  if (order.totalCents === 0) return order;
  await post(stage, buyer, '/local/payments/confirm', {
    clientSecret: order.clientSecret,
    cardNumber: '4242424242424242',
  });
  // As the app does while a webhook is late.
  while (!(await post<Order>(stage, buyer, `/orders/${order.id}/refresh`)).buyerReady) await sleep(PAUSE_MS);
  return order;
}

async function finish(stage: Stage, { id, totalCents }: Order, [status, ...steps]: Ending): Promise<void> {
  for (const [who, step] of steps) await post(stage, who, `/orders/${id}/${step}`, DETAILS);
  if (totalCents > 0) stage.done.payments.push({ orderId: id, totalCents, status });
  await sleep(LIMITED_PAUSE_MS);
}

const inTurn = <Choice>(choices: Choice[], round: number): Choice =>
  choices[round % choices.length] as Choice;

export async function selling(stage: Stage, moderator: Collector): Promise<Task> {
  const [seller, buyer] = [await becomeSeller(await stage.signUp()), await stage.signUp()];
  const [stock] = await stockShop(seller, [PIECE]);
  const endings: Ending[] = [
    ['delivered', [seller, 'ship'], [buyer, 'receive']],
    ['refunded', [seller, 'cancel']],
    ['delivered', [buyer, 'dispute'], [seller, 'ship'], [moderator, 'settle']],
    ['shipped', [seller, 'ship']],
  ];
  return async (round) => {
    const terms = { type: 'buy_now', priceCents: 1000 + 37 * round, shippingCents: 499 };
    const listing = await post(stage, seller, '/listings', { itemId: stock?.itemId, ...terms });
    await finish(stage, await checkOut(stage, buyer, { listingId: listing.id }), inTurn(endings, round));
  };
}

/** The pieces are kept listed, so each round buys the listings that the last one left behind. */
export async function sellingBaskets(stage: Stage): Promise<Task> {
  const [seller, buyer] = [await becomeSeller(await stage.signUp()), await stage.signUp()];
  const stock = await stockShop(
    seller,
    [406, 731, 1999].map((priceCents) => ({ ...PIECE, priceCents, keepListed: true })),
  );
  const endings: Ending[] = [
    ['delivered', [seller, 'missing'], [seller, 'ship'], [buyer, 'receive']],
    ['refunded', [seller, 'missing'], [seller, 'cancel']],
    ['delivered', [seller, 'ship'], [buyer, 'receive']],
  ];
  return async (round) => {
    const items = await Promise.all(
      stock.map(({ itemId }) =>
        stage.caller.insist('GET /items/:id', () => buyer.get<Item>(`/items/${itemId}`)),
      ),
    );
    const order = await checkOut(stage, buyer, { listingIds: items.map((item) => item.listing?.id) });
    await finish(stage, order, inTurn(endings, round));
  };
}

export async function trading(stage: Stage): Promise<Task> {
  const traders = await Promise.all(
    Array.from({ length: TRADERS }, async () => {
      const who = await becomeSeller(await stage.signUp());
      return { who, pieces: await stockShop(who, [PIECE]) };
    }),
  );
  const pairs = traders.flatMap((from) => traders.filter((to) => to !== from).map((to) => ({ from, to })));
  return async (round) => {
    const { from, to } = inTurn(pairs, round);
    const terms = {
      toUserId: to.who.id,
      get: to.pieces,
      give: from.pieces,
      cashCents: inTurn([500, 0, -731], round),
    };
    const { id: offerId } = await post(stage, from.who, '/offers', terms);
    await post(stage, to.who, `/offers/${offerId}/accept`);
    const [got, given] = await Promise.all([
      checkOut(stage, from.who, { offerId }),
      checkOut(stage, to.who, { offerId }),
    ]);
    const delivery = (seller: Collector, buyer: Collector): Ending => [
      'delivered',
      [seller, 'ship'],
      [buyer, 'receive'],
    ];
    await finish(stage, got, round % 2 ? ['refunded', [to.who, 'cancel']] : delivery(to.who, from.who));
    await finish(stage, given, round % 2 ? ['refunded'] : delivery(from.who, to.who));
  };
}
