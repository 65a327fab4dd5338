import { z } from 'zod';

export const CATEGORIES = [
  'trading_cards',
  'vinyl_figures',
  'comics',
  'sports_memorabilia',
  'games',
  'toys',
  'other',
] as const;
export const Category = z.enum(CATEGORIES, 'Choose a kind.');
export type Category = z.infer<typeof Category>;

export const CATEGORY_LABELS: Record<Category, string> = {
  trading_cards: 'Trading cards',
  vinyl_figures: 'Vinyl figures',
  comics: 'Comics',
  sports_memorabilia: 'Sports memorabilia',
  games: 'Games',
  toys: 'Toys',
  other: 'Other',
};
