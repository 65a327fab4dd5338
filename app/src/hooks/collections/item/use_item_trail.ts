import type { ViewQuery } from '@vitrine/domain/collections/collections';
import type { Item } from '@vitrine/domain/collections/items';
import { use, useCallback, useEffect, useId, useState } from 'react';
import { create } from 'zustand';
import { useNavigate } from '@/hooks/use_navigate';
import { Beside } from '../desk/beside';

/** A list that an item was opened from. */
export interface Trail {
  items: readonly Item[];
  /** Tells the list which of its items is in front now, so that it can load those beyond. */
  onReach?(item: Item, index: number): void;
}

const useTrails = create<Record<string, Trail | undefined>>(() => ({}));

let lastOpened: { itemId: string; trailId: string } | undefined;

/** The way to open an item from a list. The item can then step through that list, for as long as it is mounted. */
export function useOpenItem(
  { items, onReach }: Trail,
  { key, as }: ViewQuery = {},
): (item: Pick<Item, 'id'>) => void {
  const navigation = useNavigate();
  const beside = use(Beside);
  const trailId = useId();
  useEffect(() => useTrails.setState({ [trailId]: { items, onReach } }), [trailId, items, onReach]);
  useEffect(() => () => useTrails.setState(({ [trailId]: _gone, ...others }) => others, true), [trailId]);
  return useCallback(
    ({ id }) => {
      lastOpened = { itemId: id, trailId };
      if (beside) beside.open(lastOpened);
      else navigation.push('Item', { id, ...(key && { key }), ...(as && { as }) });
    },
    [trailId, beside, navigation, key, as],
  );
}

export interface Neighbours extends Record<'previous' | 'listed' | 'next', Item | undefined> {
  step(by: 1 | -1): void;
}

/** An item's place in the list that it was opened from. `show` puts another in its place. */
export function useNeighbours(id: string, show: (id: string) => void): Neighbours {
  const [trailId] = useState(() => (lastOpened?.itemId === id ? lastOpened.trailId : ''));
  const trail = useTrails((trails) => trails[trailId]);
  const index = trail?.items.findIndex((item) => item.id === id) ?? -1;
  const at = (by: number): Item | undefined => (index < 0 ? undefined : trail?.items[index + by]);
  function step(by: number): void {
    const item = at(by);
    if (!item) return;
    show(item.id);
    trail?.onReach?.(item, index + by);
  }
  return { previous: at(-1), listed: at(0), next: at(1), step };
}
