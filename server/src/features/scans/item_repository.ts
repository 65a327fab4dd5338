import { sql, type SelectQueryBuilder } from 'kysely';
import { itemInStock, itemRows, type ItemRow } from '#features/collections/public.ts';
import type { Db } from '#platform/database/connection.ts';
import type { Tables } from '#platform/database/tables.ts';

export type OwnItem = ItemRow & { collectionName: string };

export interface Asker {
  ownerId: string;
  exceptItemId?: string;
}

const MOST_ROWS = 200;

export function ownItems(
  db: Db,
  { ownerId, exceptItemId }: Asker,
): SelectQueryBuilder<Tables, 'items' | 'collections', OwnItem> {
  return itemRows(db)
    .select('collections.name as collectionName')
    .where('items.ownerId', '=', ownerId)
    .where(itemInStock)
    .where('collections.trashedAt', 'is', null)
    .where(sql<boolean>`items.id is distinct from ${exceptItemId ?? null}::uuid`)
    .limit(MOST_ROWS);
}

/** Those of the photos that are on an item which the asker still has. */
export async function photosInStock(db: Db, asker: Asker, mediaIds: string[]): Promise<Set<string>> {
  const rows = await ownItems(db, asker)
    .clearSelect()
    .clearLimit()
    .crossJoinLateral(sql<{ id: string }>`unnest(items.photo_ids)`.as<'photo'>(sql`photo (id)`))
    .select('photo.id')
    .distinct()
    .where(sql<boolean>`photo.id = any(${mediaIds}::uuid[])`)
    .execute();
  return new Set(rows.map((row) => row.id));
}

export async function hasItemsWithoutPhoto(db: Db, ownerId: string): Promise<boolean> {
  const one = ownItems(db, { ownerId }).clearSelect().select('items.id').limit(1);
  return Boolean(await one.where(sql<boolean>`items.photo_ids = '{}'`).executeTakeFirst());
}

export function itemsWithIds(db: Db, asker: Asker, ids: string[]): Promise<OwnItem[]> {
  return ownItems(db, asker)
    .where(sql<boolean>`items.id = any(${ids}::uuid[])`)
    .execute();
}

export function itemsWithPhotos(db: Db, asker: Asker, mediaIds: string[]): Promise<OwnItem[]> {
  return ownItems(db, asker)
    .where(sql<boolean>`items.photo_ids && ${mediaIds}::uuid[]`)
    .execute();
}

/** Ignores case, accents and spacing. Items that mention `hints` come first, since a title can be common. */
export function itemsWithTitle(db: Db, asker: Asker, title: string, hints: string[]): Promise<OwnItem[]> {
  const words = title.split(/\s+/);
  const longest = words.reduce((best, word) => (word.length > best.length ? word : best));
  return ownItems(db, asker)
    .where(
      // The stored search text is far cheaper to test than folding every title.
      sql<boolean>`case when strpos(items.search_text, fold(${longest})) > 0
        then fold(regexp_replace(items.title, '\\s+', ' ', 'g')) = fold(${words.join(' ')}) end`,
    )
    .orderBy(
      sql`(select count(*) from unnest(${hints}::text[]) hint where strpos(items.search_text, fold(hint)) > 0)`,
      'desc',
    )
    .execute();
}

/** Those that hold all of `code` come before those that only hold `part`. */
export function itemsWithBarcode(db: Db, asker: Asker, part: string, code: string): Promise<OwnItem[]> {
  const holds = (text: string): ReturnType<typeof sql<boolean>> =>
    sql<boolean>`strpos(translate(items.barcode, ' +-', ''), translate(${text}, ' +-', '')) > 0`;
  return ownItems(db, asker).where(holds(part)).orderBy(holds(code), 'desc').execute();
}
