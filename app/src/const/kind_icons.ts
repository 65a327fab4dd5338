import type { Category } from '@vitrine/domain/core/categories';
import type { IconName } from '@/types/icon_name';

export const KIND_ICONS: Record<Category, IconName> = {
  trading_cards: 'cards',
  vinyl_figures: 'robot',
  comics: 'book-open-page-variant',
  sports_memorabilia: 'baseball',
  games: 'dice-multiple',
  toys: 'teddy-bear',
  other: 'shape',
};
