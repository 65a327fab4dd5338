import type { Rarity, RarityVotes } from '@vitrine/domain/social/sharing';
import { sql } from 'kysely';
import { itemVisible, type Scope } from '#features/collections/public.ts';
import { personVisible } from '#features/people/public.ts';
import type { Db } from '#platform/database/connection.ts';
import type { Tables } from '#platform/database/tables.ts';

export interface ReactionsRow {
  ownerId: string;
  takesVotes: boolean;
  likeCount: number;
  likedByMe: boolean;
  votes: Partial<RarityVotes> | null;
  myVote: Rarity | null;
}

export function findReactions(db: Db, scope: Scope, itemId: string): Promise<ReactionsRow | undefined> {
  // A block between the owner and someone who reacted hides the reaction from everyone, for as long as it stands.
  const counted = sql`item_id = items.id and ${personVisible(scope.viewerId, 'userId')}
    and ${personVisible(sql.ref('items.ownerId'), 'userId')}`;
  const mine = sql`item_id = items.id and user_id = ${scope.viewerId}`;
  return db
    .selectFrom('items')
    .innerJoin('collections', 'collections.id', 'items.collectionId')
    .select([
      'items.ownerId',
      'collections.rarityVotes as takesVotes',
      sql<number>`(select count(*) from item_likes where ${counted})`.as('likeCount'),
      sql<boolean>`exists (select from item_likes where ${mine})`.as('likedByMe'),
      sql<ReactionsRow['votes']>`(select json_object_agg(rarity, count) from (
        select rarity, count(*) from item_rarity_votes where ${counted} group by rarity
      ) tally)`.as('votes'),
      sql<Rarity | null>`(select rarity from item_rarity_votes where ${mine})`.as('myVote'),
    ])
    .where('items.id', '=', itemId)
    .where(itemVisible(scope))
    .executeTakeFirst();
}

export async function saveLike(db: Db, like: Tables['itemLikes']): Promise<void> {
  await db
    .insertInto('itemLikes')
    .values(like)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function saveVote(db: Db, vote: Tables['itemRarityVotes']): Promise<void> {
  await db
    .insertInto('itemRarityVotes')
    .values(vote)
    .onConflict((conflict) => conflict.columns(['itemId', 'userId']).doUpdateSet({ rarity: vote.rarity }))
    .execute();
}

export async function deleteReaction(
  db: Db,
  table: 'itemLikes' | 'itemRarityVotes',
  userId: string,
  itemId: string,
): Promise<void> {
  await db
    .deleteFrom(table)
    .where((eb) => eb.and({ userId, itemId }))
    .execute();
}
