import { CollectionView, type Collection } from '@vitrine/domain/collections/collections';
import { useState } from 'react';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { deviceStore } from '@/services/storage/device_store';
import type { Browse } from './use_browse';

/** How many tiles go across a phone. */
export type Density = 2 | 3 | 4;

interface Remembered {
  density: Density;
  views: Record<string, CollectionView | undefined>;
}

const useRemembered = create<Remembered>()(
  persist((): Remembered => ({ density: 3, views: {} }), {
    name: 'item_layout',
    storage: createJSONStorage(() => deviceStore),
  }),
);

export interface Layout {
  view: CollectionView;
  density: Density;
  /** The list was opened in order to search it. */
  searching?: boolean;
  show(view: CollectionView, density?: Density): void;
}

interface Options {
  /** Where this device remembers the view. Others' collections open as their owners chose, every time. */
  rememberAs?: string;
  /** What a link asks for. */
  asked?: CollectionView;
  usual?: CollectionView;
}

export function useLayout({ rememberAs, asked, usual = 'grid' }: Options): Layout {
  const { density, views } = useRemembered();
  const [chosen, setChosen] = useState(asked);
  return {
    view: chosen ?? views[rememberAs ?? ''] ?? usual,
    density,
    show(view, across = density) {
      setChosen(view);
      useRemembered.setState({
        density: across,
        views: rememberAs ? { ...views, [rememberAs]: view } : views,
      });
    },
  };
}

/** A binder shows every pocket, so it gives way to a grid during a search or a filter, and while it is empty. */
export function useCollectionLayout(
  collection: Collection | undefined,
  browse: Browse,
  { isOwner, asked }: { isOwner: boolean; asked?: string },
): Layout & { search(): void } {
  const layout = useLayout({
    rememberAs: isOwner ? collection?.id : undefined,
    asked: CollectionView.safeParse(asked).data,
    usual: collection?.view,
  });
  const [detour, setDetour] = useState<'search' | 'filter' | undefined>(
    browse.narrowed ? 'filter' : undefined,
  );
  const givesWay = layout.view === 'binder' && (detour || collection?.itemCount === 0);
  return {
    ...layout,
    view: givesWay ? 'grid' : layout.view,
    searching: detour === 'search',
    search: () => setDetour('search'),
    show(view, density) {
      setDetour(undefined);
      layout.show(view, density);
      if (view !== 'binder') return;
      browse.setText('');
      browse.clearFilters();
    },
  };
}
