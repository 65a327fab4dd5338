import type { Offer } from '@vitrine/domain/market/offers';
import { sql, type RawBuilder, type Selectable, type SelectQueryBuilder } from 'kysely';
import { userSummary, type UserSummaryRow } from '#features/accounts/public.ts';
import { itemVisible } from '#features/collections/public.ts';
import { knownWanted } from '#features/wants/public.ts';
import type { Db } from '#platform/database/connection.ts';
import { notSetAside } from '#platform/database/due_sql.ts';
import { mediaLinks, type MediaLink } from '#platform/database/media_links_sql.ts';
import type { Tables } from '#platform/database/tables.ts';
import type { Slice } from '#platform/http/paging.ts';

export type StoredOffer = Tables['offers'];
export type StoredLine = Tables['offerLines'];

export interface OfferRow extends StoredOffer, Pick<Offer, 'orders'> {
  from: UserSummaryRow;
  to: UserSummaryRow;
  lines: (Omit<StoredLine, 'offerId' | 'position' | 'photoIds'> & { photos: MediaLink[]; wanted: boolean })[];
  /** An open offer's items as they are now. */
  present: (Pick<Selectable<Tables['items']>, 'ownerId' | 'title' | 'photoIds' | 'condition'> & {
    itemId: string;
  })[];
}

const involves = (userId: string): RawBuilder<boolean> =>
  sql`(from_user_id = ${userId} or to_user_id = ${userId})`;

function offerRows(db: Db, viewerId: string): SelectQueryBuilder<Tables, 'offers', OfferRow> {
  // An offer that came to nothing has let go of its photos, and shows the item's for as long as the viewer may see it.
  const photoIds = sql`coalesce(nullif(line.photo_ids, '{}'), (
    select items.photo_ids from items join collections on collections.id = items.collection_id
    where items.id = line.item_id and ${itemVisible({ viewerId, listed: true })}))`;
  const receiver = sql<string>`case line.side when 'get' then offers.from_user_id else offers.to_user_id end`;
  return db
    .selectFrom('offers')
    .selectAll()
    .select([
      userSummary('offers.fromUserId').as('from'),
      userSummary('offers.toUserId').as('to'),
      sql<OfferRow['lines']>`to_json(array(
        select json_build_object(
          'itemId', line.item_id, 'side', line.side, 'quantity', line.quantity, 'askingCents', line.asking_cents,
          'facts', line.facts, 'photos', ${mediaLinks(photoIds)},
          'wanted', offers.status = 'open' and exists (select from items where items.id = line.item_id and ${knownWanted(viewerId, receiver)}))
        from offer_lines line where line.offer_id = offers.id order by line.position))`.as('lines'),
      sql<OfferRow['present']>`to_json(array(
        select json_build_object(
          'itemId', items.id, 'ownerId', items.owner_id, 'title', line.facts ->> 'title',
          'photoIds', items.photo_ids, 'condition', items.condition)
        from offer_lines line join items on items.id = line.item_id
        where line.offer_id = offers.id and offers.status = 'open' order by line.position))`.as('present'),
      sql<OfferRow['orders']>`to_json(array(
        select json_build_object(
          'id', orders.id, 'buyerId', buyer_id, 'status', orders.status, 'totalCents', item_cents + orders.shipping_cents,
          'buyerReady', ship_to is not null and (item_cents = 0 or charge_id is not null))
        from orders where orders.offer_id = offers.id order by orders.id))`.as('orders'),
    ])
    .where(involves(viewerId));
}

export function findOfferRows(db: Db, viewerId: string, ids: string[]): Promise<OfferRow[]> {
  return offerRows(db, viewerId)
    .where(sql<boolean>`id = any(${ids})`)
    .execute();
}

export function listOfferRows(db: Db, viewerId: string, { after, take }: Slice<string>): Promise<OfferRow[]> {
  const rows = offerRows(db, viewerId).orderBy('id', 'desc').limit(take);
  return (after ? rows.where('id', '<', after) : rows).execute();
}

export function findOffer(
  db: Db,
  viewerId: string,
  id: string,
  lock = false,
): Promise<StoredOffer | undefined> {
  const offer = db.selectFrom('offers').selectAll().where('id', '=', id).where(involves(viewerId));
  return (lock ? offer.forUpdate() : offer).executeTakeFirst();
}

export function linesOf(db: Db, offerId: string): Promise<StoredLine[]> {
  return db.selectFrom('offerLines').selectAll().where('offerId', '=', offerId).orderBy('position').execute();
}

export async function insertOffer(db: Db, offer: StoredOffer, lines: StoredLine[]): Promise<void> {
  await db.insertInto('offers').values(offer).execute();
  await db.insertInto('offerLines').values(lines).execute();
}

export async function updateOffer(db: Db, id: string, changes: Partial<StoredOffer>): Promise<void> {
  await db.updateTable('offers').set(changes).where('id', '=', id).execute();
}

export async function forgetPhotos(db: Db, offerId: string): Promise<void> {
  await db.updateTable('offerLines').set({ photoIds: [] }).where('offerId', '=', offerId).execute();
}

/** Those to which all of `userIds` are a party. */
export function lockOpenOffers(db: Db, userIds: string[], dueBy?: Date): Promise<StoredOffer[]> {
  const open = db
    .selectFrom('offers')
    .selectAll()
    .where('status', '=', 'open')
    .where((eb) => eb.and(userIds.map(involves)));
  return (dueBy ? open.where('checkAt', '<=', dueBy) : open).orderBy('id').forUpdate().execute();
}

export function claimDueOffers(db: Db, now: Date, setAside: string[]): Promise<StoredOffer[]> {
  return db
    .selectFrom('offers')
    .selectAll()
    .where('checkAt', '<=', now)
    .where(notSetAside('id', setAside))
    .orderBy('checkAt')
    .limit(20)
    .forUpdate()
    .skipLocked()
    .execute();
}
