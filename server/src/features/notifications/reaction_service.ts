import type { Context } from '#platform/context.ts';
import { defineHook, runHook } from '#platform/hooks.ts';
import { newId } from '#platform/ids.ts';
import { insertReaction, type Reaction } from './reaction_repository.ts';

export const reactionAlerted = defineHook<{ userId: string; id: string }>('reactionAlerted');

/** For a like, a follow or a comment. Unlike `notify` it stores no words: the subject is checked when it is read. */
export async function notifyOfReaction(ctx: Context, reaction: Reaction): Promise<boolean> {
  const { userId, actorId } = reaction;
  const id = newId();
  const isNews = userId !== actorId && (await insertReaction(ctx.db, id, reaction, ctx.clock.now()));
  if (isNews) await runHook(ctx, reactionAlerted, { userId, id });
  return isNews;
}
