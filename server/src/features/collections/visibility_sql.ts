import { sql, type Expression, type RawBuilder } from 'kysely';
import { personVisible } from '#features/people/public.ts';
import type { Scope } from './scope.ts';

/** A scope, whose parts the statement itself may supply. Its viewer and key may be null. */
type ScopeInSql = Pick<Scope, 'listed'> & {
  [Part in keyof Pick<Scope, 'viewerId' | 'key'>]: Scope[Part] | Expression<string>;
};

/** Who may see a row of `collections`. Every read of a collection or its items uses it. */
export function collectionVisible({ viewerId, key, listed }: ScopeInSql): RawBuilder<boolean> {
  const hasKey = listed
    ? sql`false`
    : sql`collections.visibility = 'link' and (collections.link_key = ${key ?? ''} or exists (
        select from collection_follows remembered
        where remembered.user_id = ${viewerId} and remembered.collection_id = collections.id and remembered.link_key = collections.link_key
      ))`;
  const isOwner = viewerId ? sql`collections.owner_id = ${viewerId}` : sql`false`;
  return sql`(collections.trashed_at is null and (${isOwner} or (
    (collections.visibility = 'community' or ${hasKey}) and ${personVisible(viewerId, 'collections.ownerId')}
  )))`;
}

/** Whether a row of `collection_follows` still lets its user into its row of `collections`. */
export const followAdmits = sql<boolean>`(collections.visibility = 'community'
  or (collections.visibility = 'link' and collection_follows.link_key = collections.link_key))`;

/** A row of `items` that counts: neither trashed nor sold out. */
export const itemInStock = sql<boolean>`(items.trashed_at is null and items.quantity > 0)`;

/** Who may see a row of `items`, joined with its row of `collections`. Only the owner sees a sold-out one. */
export function itemVisible(scope: ScopeInSql): RawBuilder<boolean> {
  return sql`(items.trashed_at is null and (items.quantity > 0 or items.owner_id = ${scope.viewerId}) and ${collectionVisible(scope)})`;
}
