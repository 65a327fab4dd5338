import { compareIdentities, identityOf, pieceKey, type Identity } from '@vitrine/domain/collections/identity';
import type { ItemFacts } from '@vitrine/domain/collections/item_facts';
import { isSpoiledFrom } from '../reading/spoiled_cells.ts';

const identities = new WeakMap<ItemFacts, Identity>();

/** Without the kind, which a file may not say. */
export function identityIn(facts: ItemFacts): Identity {
  const identity = identities.get(facts) ?? identityOf({ ...facts, category: undefined });
  identities.set(facts, identity);
  return identity;
}

export function stateKey({ condition, grade }: ItemFacts): string {
  return [condition, grade?.grader.toLowerCase(), Number(grade?.grade) || grade?.grade].join('\n');
}

/** Equal for a row and an item that may be the same copy. `isSameCopy` settles it. */
export const copyKey = (facts: ItemFacts): string => `${pieceKey(identityIn(facts))}\n${stateKey(facts)}`;

/** Tells apart copies of one piece in one condition. */
export function purchaseKey(facts: ItemFacts): string {
  const { pricePaidCents, acquiredOn, certificate, location, note } = facts.private;
  return [copyKey(facts), pricePaidCents, acquiredOn, certificate, location, note].join('\n');
}

export function isSameCopy(stored: ItemFacts, row: ItemFacts): boolean {
  const [was, is] = [stored.private.certificate, row.private.certificate];
  if (was && is && was !== is && !isSpoiledFrom(was, is)) return false;
  return compareIdentities(identityIn(stored), identityIn(row)) === 'same';
}
