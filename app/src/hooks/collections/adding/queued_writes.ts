import type { Draft } from '@/types/draft';

/** The existing item that a queued draft changes. */
export const targetOf = ({ write }: Draft): string | undefined =>
  write && 'itemId' in write ? write.itemId : undefined;

const savedAt = (draft: Draft): number => draft.queuedAt ?? draft.order;

/** The queued changes to existing items, in the order in which they were saved. */
export function queuedChanges(drafts: readonly Draft[]): Draft[] {
  return drafts.filter(targetOf).sort((a, b) => savedAt(a) - savedAt(b));
}

/** The changes to the same item that must reach the server first. One that is open again keeps its turn. */
export function aheadOf(draft: Draft, drafts: readonly Draft[]): Draft[] {
  const itemId = targetOf(draft);
  if (!itemId) return [];
  return drafts.filter(
    (other) => targetOf({ ...other, ...other.reopened }) === itemId && savedAt(other) < savedAt(draft),
  );
}

/** Later than every draft's, even if the device's clock was set back. */
export const nextTurn = (drafts: readonly Draft[]): number =>
  Math.max(Date.now(), ...drafts.map((draft) => savedAt(draft) + 1));
