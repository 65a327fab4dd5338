import type { Category } from './categories.ts';

/** Width over height: a card, a comic, a boxed figure. */
export const KIND_SHAPES: Record<Category, number> = {
  trading_cards: 5 / 7,
  comics: 0.65,
  vinyl_figures: 3 / 4,
  toys: 3 / 4,
  sports_memorabilia: 1,
  games: 1,
  other: 1,
};

/** Where kinds stand side by side, each keeps its own shape within a place of this one. */
export const MIXED_SHAPE = KIND_SHAPES.trading_cards;
