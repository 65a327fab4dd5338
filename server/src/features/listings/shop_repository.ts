import type { ShopSettings } from '@vitrine/domain/market/baskets';
import type { Db } from '#platform/database/connection.ts';

const UNSET: ShopSettings = { furtherPieceCents: null, shipsFrom: null, shipsTo: [] };

export async function findShop(db: Db, sellerId: string): Promise<ShopSettings> {
  return (
    (await db.selectFrom('shops').selectAll().where('sellerId', '=', sellerId).executeTakeFirst()) ?? UNSET
  );
}

export function changeShop(db: Db, sellerId: string, changes: Partial<ShopSettings>): Promise<ShopSettings> {
  const shop = { ...changes, sellerId };
  return db
    .insertInto('shops')
    .values(shop)
    .onConflict((conflict) => conflict.column('sellerId').doUpdateSet(shop))
    .returningAll()
    .executeTakeFirstOrThrow();
}
