import { reachesNewPeople, type Audience } from '@vitrine/domain/collections/collections';
import { countOf } from '@vitrine/domain/core/wording';
import { confirm } from '@/hooks/use_confirm';

/** For items from several collections: it counts only those that new people would see. */
export async function confirmWideningFrom(
  sources: readonly (Audience & { count: number })[],
  to: Audience,
): Promise<boolean> {
  const count = sources.reduce((sum, from) => sum + (reachesNewPeople(from, to) ? from.count : 0), 0);
  if (count === 0) return true;
  const items = countOf(count, 'item');
  const audience = to.visibility === 'community' ? 'Everyone' : 'Anyone with the link';
  return confirm({
    title: `Show ${items} to more people?`,
    message: `${audience} will be able to see ${items}. Your private details stay private.`,
    action: 'Show them',
  });
}

/** Asks first if new people would see the items, and resolves to whether to go ahead. */
export function confirmWidening(from: Audience, to: Audience, count: number): Promise<boolean> {
  return confirmWideningFrom([{ ...from, count }], to);
}
