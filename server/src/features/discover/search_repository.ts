import type { Category } from '@vitrine/domain/core/categories';
import type { Mode } from '@vitrine/domain/collections/collections';
import { sql, type RawBuilder } from 'kysely';
import { userSummary, type UserSummaryRow } from '#features/accounts/public.ts';
import {
  allOf,
  itemInStock,
  visibleCollections,
  visibleItems,
  type CollectionRow,
  type ItemRow,
} from '#features/collections/public.ts';
import { personVisible, visiblePeople, type PersonRow } from '#features/people/public.ts';
import type { Db } from '#platform/database/connection.ts';
import { inOrder, isDiscoverable } from './discoverable_sql.ts';
import { searchIds, type WordSearch } from './word_search_repository.ts';

export interface Search extends WordSearch {
  viewerId: string | null;
  category?: Category;
  mode?: Mode;
}

const equals = (column: string, value: string | undefined): RawBuilder<boolean> =>
  value ? sql`${sql.ref(column)} = ${value}` : sql`true`;

const openCollection = ({ viewerId, mode }: Search): RawBuilder<boolean> =>
  allOf([isDiscoverable(viewerId), equals('collections.mode', mode)]);

export async function findPeople(db: Db, search: Search): Promise<PersonRow[]> {
  const { viewerId, category, limit } = search;
  const q = search.q.replace(/^@/, '');
  if (q === '' && !category) return [];
  const allowed = allOf([
    personVisible(viewerId, 'users.id'),
    category ? sql`${category} = any(interests)` : sql`true`,
  ]);
  if (q === '')
    return visiblePeople(db, viewerId).where(allowed).orderBy('users.id', 'desc').limit(limit).execute();
  const text = sql<string>`fold(handle || ' ' || display_name || ' ' || bio)`;
  // However many handles begin alike, the one that was typed is found.
  const named = await db
    .selectFrom('users')
    .select('id')
    .where(sql<boolean>`lower(handle) = lower(${q})`)
    .where(allowed)
    .execute();
  const alike = await searchIds(db, { table: 'users', text, name: sql`handle`, allowed }, { ...search, q });
  const ids = [...new Set([...named.map(({ id }) => id), ...alike])].slice(0, limit);
  return inOrder(visiblePeople(db, viewerId), 'users.id', ids);
}

export async function findCollections(db: Db, search: Search): Promise<CollectionRow[]> {
  const allowed = allOf([openCollection(search), equals('collections.category', search.category)]);
  const visible = visibleCollections(db, { viewerId: search.viewerId, listed: true });
  if (search.q === '')
    return visible
      .where(allowed)
      .where('itemCount', '>', 0)
      .orderBy('collections.id', 'desc')
      .limit(search.limit)
      .execute();
  const text = sql<string>`fold(name || ' ' || description)`;
  return inOrder(
    visible,
    'collections.id',
    await searchIds(db, { table: 'collections', text, name: sql`name`, allowed }, search),
  );
}

/** With filters alone: the newest items of the newest collections, taking one from each in turn. */
async function browseItemIds(db: Db, search: Search, wanted: RawBuilder<boolean>): Promise<string[]> {
  const { category, limit } = search;
  const hasSome = category ? sql`(category_counts ->> ${category})::integer > 0` : sql`item_count > 0`;
  const { rows } = await sql<{ id: string }>`
    select newest.id
    from (select id from collections where ${openCollection(search)} and ${hasSome} order by id desc limit ${limit}) shelf,
    lateral (select id from items where collection_id = shelf.id and ${wanted} order by id desc limit ${limit}) newest
    order by row_number() over (partition by shelf.id order by newest.id desc), newest.id desc limit ${limit}`.execute(
    db,
  );
  return rows.map(({ id }) => id);
}

export async function findItems(db: Db, search: Search): Promise<(ItemRow & { owner: UserSummaryRow })[]> {
  const wanted = allOf([itemInStock, equals('items.category', search.category)]);
  const allowed = allOf([
    wanted,
    sql`(select ${openCollection(search)} from collections where collections.id = items.collection_id)`,
  ]);
  const ids =
    search.q === ''
      ? await browseItemIds(db, search, wanted)
      : await searchIds(
          db,
          { table: 'items', text: sql`search_text`, name: sql`title`, ofItem: true, allowed },
          search,
        );
  const visible = visibleItems(db, { viewerId: search.viewerId, listed: true });
  return inOrder(visible.select(userSummary('items.ownerId').as('owner')), 'items.id', ids);
}
