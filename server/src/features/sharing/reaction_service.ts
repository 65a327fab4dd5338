import type { Rarity, Reactions } from '@vitrine/domain/social/sharing';
import type { Scope } from '#features/collections/public.ts';
import { notifyOfReaction } from '#features/notifications/public.ts';
import type { Context } from '#platform/context.ts';
import { conflict, forbidden, found } from '#platform/http/errors.ts';
import * as reactions from './reaction_repository.ts';

export async function getReactions(ctx: Context, scope: Scope, itemId: string): Promise<Reactions> {
  const { likeCount, likedByMe, takesVotes, votes, myVote } = found(
    await reactions.findReactions(ctx.db, scope, itemId),
    'item',
  );
  return {
    likeCount,
    likedByMe,
    rarityVotes: takesVotes ? { common: 0, uncommon: 0, rare: 0, grail: 0, ...votes } : null,
    myVote: takesVotes ? myVote : null,
  };
}

async function requireOthersItem(
  ctx: Context,
  userId: string,
  itemId: string,
  key?: string,
): Promise<reactions.ReactionsRow> {
  const item = found(await reactions.findReactions(ctx.db, { viewerId: userId, key }, itemId), 'item');
  if (item.ownerId === userId) throw forbidden('own_item', 'You cannot like or vote on your own item.');
  return item;
}

export async function like(ctx: Context, userId: string, itemId: string, key?: string): Promise<void> {
  const { ownerId } = await requireOthersItem(ctx, userId, itemId, key);
  await reactions.saveLike(ctx.db, { userId, itemId });
  await notifyOfReaction(ctx, {
    userId: ownerId,
    kind: 'like',
    subject: { kind: 'item', id: itemId },
    actorId: userId,
  });
}

export async function vote(
  ctx: Context,
  userId: string,
  itemId: string,
  rarity: Rarity,
  key?: string,
): Promise<void> {
  const { takesVotes } = await requireOthersItem(ctx, userId, itemId, key);
  if (!takesVotes) throw conflict('votes_off', 'The owner has turned rarity votes off for this collection.');
  await reactions.saveVote(ctx.db, { userId, itemId, rarity });
}

export function unlike(ctx: Context, userId: string, itemId: string): Promise<void> {
  return reactions.deleteReaction(ctx.db, 'itemLikes', userId, itemId);
}

export function unvote(ctx: Context, userId: string, itemId: string): Promise<void> {
  return reactions.deleteReaction(ctx.db, 'itemRarityVotes', userId, itemId);
}
