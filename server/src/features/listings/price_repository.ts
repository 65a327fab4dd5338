import { sql } from 'kysely';
import type { ListingPrice } from '#features/collections/public.ts';
import type { Db } from '#platform/database/connection.ts';

export async function setPrices(db: Db, prices: readonly ListingPrice[]): Promise<void> {
  await sql`update listings set price_cents = next."priceCents"
    from json_to_recordset(${JSON.stringify(prices)}) as next ("listingId" uuid, "priceCents" bigint)
    where listings.id = next."listingId"`.execute(db);
}
