import type { Visibility } from '@vitrine/domain/collections/collections';
import type { IconName } from '@/types/icon_name';

export const VISIBILITY_ICONS: Record<Visibility, IconName> = {
  community: 'earth',
  link: 'link-variant',
  private: 'lock',
};
