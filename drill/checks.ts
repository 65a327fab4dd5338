import { readdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { mediaIdOf, PHOTO_SIZES } from '@vitrine/domain/core/media';
import sharp from 'sharp';
import { STOCK } from './market_load.ts';
import type { Site } from './site.ts';
import type { Acknowledged } from './stage.ts';

export interface Check {
  name: string;
  problems(site: Site, done: Acknowledged): Promise<string[]>;
  /** Does the damage that the check is there to find. */
  spoil(site: Site, done: Acknowledged): Promise<unknown>;
}

async function found(site: Site, query: string): Promise<string[]> {
  const rows = await site.sql<object>(query);
  return rows.map((row) => Object.values(row).join(' '));
}

/** Every call was retried until it had an answer, so the two lists must be the same. */
async function mismatches(site: Site, query: string, acknowledged: string[]): Promise<string[]> {
  const surplus = new Map<string, number>();
  for (const stored of await found(site, query)) surplus.set(stored, (surplus.get(stored) ?? 0) + 1);
  for (const key of acknowledged) surplus.set(key, (surplus.get(key) ?? 0) - 1);
  if (acknowledged.length === 0) return ['none was acknowledged'];
  return [...surplus].flatMap(([key, count]) =>
    count === 0 ? [] : `${count < 0 ? 'lost' : 'extra'}: ${key}`,
  );
}

const onOneRow =
  (change: string, table: string, where = 'true'): Check['spoil'] =>
  (site) =>
    site.sql(`${change} where id = (select id from ${table} where ${where} limit 1)`);

/** Each order beside the processor's own records of it. */
const BOOKS = `
  with objects as (select kind, parent, id, body, (body ->> 'amount')::int as cents from test_processor_objects),
  books as (
    select orders.*, item_cents + shipping_cents as total,
      (select coalesce(sum(refund_cents), 0) from order_lines where order_id = orders.id) as missing,
      (select sum(price_cents) from order_lines where order_id = orders.id and refund_cents is null) as sold,
      (select coalesce(sum(cents), 0) from objects
        where kind = 'pi' and parent = orders.id::text and body ->> 'status' = 'succeeded') as charged,
      (select coalesce(sum(cents), 0) from objects where kind = 'tr' and parent = orders.id::text) as transferred,
      (select coalesce(sum(cents), 0) from objects where kind = 're' and parent = payment_intent_id) as refunded
    from orders
  )`;

export async function moneyTotals(site: Site): Promise<Record<string, string>> {
  const [totals = {}] = await site.sql<Record<string, string>>(`${BOOKS}
    select sum(charged) as charged, sum(transferred) as "paid out", sum(refunded) as refunded,
      sum(fee_cents) filter (where status = 'delivered') as fees,
      sum(total) filter (where status in ('paid', 'shipped')) as held
    from books`);
  return totals;
}

async function serves(url: string): Promise<boolean> {
  const decoding = fetch(url).then(async (reply) =>
    sharp(await reply.arrayBuffer())
      .raw()
      .toBuffer(),
  );
  return decoding.then(Boolean, () => false);
}

export const CHECKS: Check[] = [
  {
    name: 'Each item is stored once',
    problems: (site, done) =>
      mismatches(site, `select id from items where title like 'Drill %'`, done.itemIds),
    spoil: onOneRow(`update items set title = 'Lost'`, 'items', `title like 'Drill %'`),
  },
  {
    name: 'Each photo serves in every size',
    async problems(site, { photoUrls }) {
      const broken = [];
      for (const url of photoUrls) {
        for (const size of Object.keys(PHOTO_SIZES))
          if (!(await serves(site.url + url.replace(/\w+\?/, `${size}?`))))
            broken.push(`${mediaIdOf(url)} ${size}`);
        if (broken.length > 0) break;
      }
      return broken;
    },
    async spoil(site, { photoUrls: [url = ''] }) {
      const files = await readdir(site.disk.path, { recursive: true });
      const thumb = files.find((file) => file.includes(`${mediaIdOf(url)}/thumb`));
      await rm(path.join(site.disk.path, thumb ?? 'none'));
    },
  },
  {
    name: 'Each bid is stored once',
    problems: (site, { bids }) =>
      mismatches(
        site,
        'select listing_id, amount_cents from bids',
        bids.map((bid) => `${bid.listingId} ${bid.amountCents}`),
      ),
    spoil: onOneRow('update bids set amount_cents = 1', 'bids'),
  },
  {
    name: 'Each message is stored once',
    problems: (site, done) =>
      mismatches(site, 'select id from messages where card_kind is null', done.messageIds),
    spoil: onOneRow('delete from messages', 'messages', 'card_kind is null'),
  },
  {
    name: 'Each payment is charged once',
    problems: (site, { payments }) =>
      mismatches(
        site,
        `${BOOKS} select id, charged, status from books where charged > 0`,
        payments.map(({ orderId, totalCents, status }) => `${orderId} ${totalCents} ${status}`),
      ),
    spoil: onOneRow(`update orders set status = 'paid'`, 'orders', `status = 'shipped'`),
  },
  {
    name: 'Each cent is held, paid out, refunded or fee',
    problems: (site) =>
      found(
        site,
        `${BOOKS} select id, status, charged, transferred, refunded from books
        where (transferred, refunded) <> (paid_out_cents, refunded_cents)
          or transferred <> case status when 'delivered' then total - missing - round(sold * 0.08) else 0 end
          or refunded <> case status when 'refunded' then total else missing end`,
      ),
    spoil: (site) =>
      site.sql(`insert into test_processor_objects (id, kind, parent, body)
        select 'tr_again', kind, parent, body from test_processor_objects where kind = 'tr' limit 1`),
  },
  {
    name: 'Stock, collection and bid counts add up',
    problems: (site) =>
      found(
        site,
        `select 'stock', id from items where title = 'Stock' and quantity <> ${STOCK} -
          (select coalesce(sum(quantity), 0) from order_lines join orders on orders.id = order_id
            where item_id = items.id and (status in ('paid', 'shipped', 'delivered') or refund_cents is not null))
        union all select 'collection', id from collections where (item_count, piece_count) <>
          (select count(*), coalesce(sum(quantity), 0) from items where collection_id = collections.id)
        union all select 'auction', id from listings where (bid_count, coalesce(current_bid_cents, 0)) <>
          (select count(*), coalesce(max(amount_cents), 0) from bids where listing_id = listings.id)`,
      ),
    spoil: onOneRow('update items set quantity = quantity + 1', 'items', `title = 'Stock'`),
  },
  {
    name: 'Only what is on sale is held, and each listing is sold once',
    problems: (site) =>
      found(
        site,
        `select 'held', id from items
        where held_pieces <> (select count(*) from listings where item_id = items.id and status = 'active')
          or held_pieces <> (select coalesce(sum(pieces), 0) from holds where item_id = items.id)
        union all select 'sold twice', listing_id from order_lines join orders on orders.id = order_id
        where status <> 'cancelled' group by listing_id having count(listing_id) > 1`,
      ),
    spoil: (site) =>
      site.sql(`insert into holds select offer_id, item_id, 'offer', 1 from offer_lines limit 1`),
  },
];

/** For after the days in which an unused upload is kept. A killed upload must not leave its files for ever. */
export async function strayPhotos(site: Site): Promise<string[]> {
  const inUse = new Set(await found(site, 'select unnest(photo_ids) from items'));
  const files = await readdir(path.join(site.disk.path, 'files'), { recursive: true });
  const ids = new Set(files.flatMap((file) => /([\da-f-]{36})\//.exec(file)?.[1] ?? []));
  return [...ids].filter((id) => !inUse.has(id));
}
