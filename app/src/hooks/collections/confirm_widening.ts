import type { SelectionSource } from '@vitrine/domain/collections/bulk';
import { reachesNewPeople, type Audience, type Collection } from '@vitrine/domain/collections/collections';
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

/** Asks first if a move would publish asking prices that even their owner cannot see now. */
export async function confirmHiddenPrices(
  sources: readonly SelectionSource[],
  to: Pick<Collection, 'mode' | 'name'>,
): Promise<boolean> {
  const count = sources.reduce((sum, source) => sum + source.hiddenPrices, 0);
  if (to.mode !== 'for_sale' || count === 0) return true;
  return confirm({
    title: `Show ${countOf(count, 'asking price')}?`,
    message: `Asking prices that you set or imported before are hidden now. Visitors will see them in ${to.name}, where you can change them.`,
    action: 'Move and show',
  });
}
