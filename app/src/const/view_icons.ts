import type { CollectionView } from '@vitrine/domain/collections/collections';
import type { IconName } from '@/types/icon_name';

export const VIEW_ICONS: Record<CollectionView, IconName> = {
  binder: 'book-open-variant',
  grid: 'view-grid',
  list: 'format-list-bulleted',
};
