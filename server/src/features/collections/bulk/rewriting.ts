import { FROZEN_FACTS } from '@vitrine/domain/collections/item_facts';
import { isDeepStrictEqual } from 'node:util';
import type { Context } from '#platform/context.ts';
import { refuseIfHeld } from '../holds.ts';
import type { StoredCollection } from '../repository.ts';
import { noteRecounts, recountOf } from '../values/recounting.ts';
import type { Change, Fact, Facts, ItemWith } from './facts.ts';
import { workThrough } from './progress.ts';
import { ownerOfItem, readFacts, writeFacts } from './rewrite_repository.ts';

/** Large enough to hide the round trips, and small enough that other requests get their turn. */
const BATCH_SIZE = 2000;

export function inBatches<Entry>(entries: readonly Entry[]): Entry[][] {
  return Array.from({ length: Math.ceil(entries.length / BATCH_SIZE) }, (_, index) =>
    entries.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE),
  );
}

export interface Rewrite<Name extends Fact> {
  reads: readonly Name[];
  /** The item's new facts, or null to pass over it. Always the same keys, all among `reads`. */
  next(item: ItemWith<Name>): Partial<Facts> | null;
  /** Finishes "You cannot …". */
  doing: string;
  skipListed?: boolean;
  /** Where items may be moved to. */
  destinations?: readonly StoredCollection[];
}

export function factsOf(item: Partial<Facts>, like: Partial<Facts>): Partial<Facts> {
  return Object.fromEntries(Object.keys(like).map((fact) => [fact, item[fact as Fact]]));
}

function breaksHold({ before, after }: Change, destinations: readonly StoredCollection[] = []): boolean {
  if (after.collectionId)
    return destinations.find(({ id }) => id === after.collectionId)?.mode !== 'for_sale';
  const differs = (fact: string): boolean => !isDeepStrictEqual(before[fact as Fact], after[fact as Fact]);
  return Boolean(after.trashedAt) || FROZEN_FACTS.some(differs);
}

/** Works out what would change in locked items, and refuses before anything is written. */
export async function planRewrite<Name extends Fact>(
  ctx: Context,
  ids: readonly string[],
  rewrite: Rewrite<Name>,
): Promise<Change[]> {
  const changes: Change[] = [];
  const held: ItemWith<Name>[] = [];
  for (const batch of inBatches(ids)) {
    for (const item of await readFacts(ctx.db, batch, rewrite.reads)) {
      const after = rewrite.next(item);
      const change = after && { id: item.id, before: factsOf(item as Partial<Facts>, after), after };
      if (!change || isDeepStrictEqual(change.before, after)) continue;
      const tooFew = (change.after.quantity ?? Infinity) < item.heldPieces;
      if (tooFew || (item.heldPieces > 0 && breaksHold(change, rewrite.destinations))) held.push(item);
      else changes.push(change);
    }
  }
  if (!rewrite.skipListed) await refuseIfHeld(ctx.db, held, rewrite.doing);
  return changes;
}

export async function writeChanges(
  ctx: Context,
  changes: readonly Change[],
  write: typeof writeFacts = writeFacts,
): Promise<void> {
  const [first] = changes;
  if (!first) return;
  const findOwner = (): Promise<string> => ownerOfItem(ctx.db, first.id);
  await workThrough(ctx, inBatches(changes), findOwner, (batch) => write(ctx.db, batch, ctx.clock.now()));
}

export async function rewriteItems<Name extends Fact>(
  ctx: Context,
  ids: readonly string[],
  rewrite: Rewrite<Name>,
): Promise<Change[]> {
  const changes = await planRewrite(ctx, ids, rewrite);
  await writeChanges(ctx, changes);
  await noteRecounts(ctx, changes.map(recountOf));
  return changes;
}
