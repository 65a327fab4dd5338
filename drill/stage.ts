import type { OrderStatus } from '@vitrine/domain/market/order_states';
import type { Collector } from '../server/src/local/api_client.ts';
import type { Caller } from './caller.ts';
import type { Site } from './site.ts';

export const PAUSE_MS = 150;
/** Chat and checkout are limited per minute, and a caller who is waiting that out feels no fault. */
export const LIMITED_PAUSE_MS = 400;

/** What the server said that it had done. */
export interface Acknowledged {
  itemIds: string[];
  photoUrls: string[];
  bids: { listingId: string; amountCents: number }[];
  messageIds: string[];
  payments: { orderId: string; totalCents: number; status: OrderStatus }[];
}

export type Task = (round: number) => Promise<void>;
export type Thing = { id: string };

export interface Stage {
  caller: Caller;
  done: Acknowledged;
  signUp(): Promise<Collector>;
  site: Site;
  cleanup: DisposableStack;
}

export function post<Body = Thing>(
  { caller }: Stage,
  who: Collector,
  path: string,
  body?: object,
): Promise<Body> {
  const what = `POST ${path.replace(/[\da-f-]{36}/, ':id')}`;
  return caller.insist(what, (headers) => who.post<Body>(path, body, headers));
}
