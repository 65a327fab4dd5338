import { sql, type Selectable } from 'kysely';
import { pieceFacts } from '#features/listings/public.ts';
import type { Db } from '#platform/database/connection.ts';
import type { Tables } from '#platform/database/tables.ts';

export type StoredLine = Selectable<Tables['orderLines']>;
export type NewLine = Pick<StoredLine, 'itemId' | 'listingId' | 'quantity' | 'priceCents' | 'shippingCents'>;

/** Copies each item's facts and photos as they are now. */
export async function insertLines(db: Db, orderId: string, lines: NewLine[]): Promise<void> {
  const numbered = lines.map((line, position) => ({ ...line, position }));
  await sql`insert into order_lines (order_id, position, item_id, listing_id, quantity, price_cents, shipping_cents, facts, photo_ids)
    select ${orderId}, line.*, ${pieceFacts}, items.photo_ids
    from json_to_recordset(${JSON.stringify(numbered)}) as line (
      position integer, "itemId" uuid, "listingId" uuid, quantity integer, "priceCents" integer, "shippingCents" integer
    ) join items on items.id = line."itemId"`.execute(db);
}

export function linesOf(db: Db, orderId: string): Promise<StoredLine[]> {
  return db.selectFrom('orderLines').selectAll().where('orderId', '=', orderId).orderBy('position').execute();
}

export async function markMissing(
  db: Db,
  { orderId, position }: StoredLine,
  refundCents: number,
): Promise<void> {
  await db
    .updateTable('orderLines')
    .set({ refundCents })
    .where((eb) => eb.and({ orderId, position }))
    .execute();
}

export async function markAdded(
  db: Db,
  orderId: string,
  positions: number[],
  addedIds: string[],
): Promise<void> {
  await sql`update order_lines set added_item_id = added.id
    from unnest(${positions}::integer[], ${addedIds}::uuid[]) as added (position, id)
    where order_id = ${orderId} and order_lines.position = added.position`.execute(db);
}
