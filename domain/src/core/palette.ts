import type { Category } from './categories.ts';

/** Shared by the app's theme and the public pages. */
export const PALETTE = {
  paper: '#fefdf0',
  ink: '#19283f',
  /** Borders, shadows and active icons. Too pale for small text. */
  trim: '#a98d3c',
  goldOnInk: '#d9bd6a',
  goldOnPaper: '#7a6420',
  field: '#eee8d8',
  rule: '#d9d3bf',
  muted: '#5b6472',
  danger: '#b3261e',
  success: '#2e6b3f',
  /** Behind a photo that does not fill its frame. */
  mount: '#34302b',
} as const;

export const KIND_COLORS: Record<Category, { fill: string; edge: string }> = {
  trading_cards: { fill: '#9dbfa4', edge: '#2f4a36' },
  vinyl_figures: { fill: '#eba48b', edge: '#5e2f1e' },
  comics: { fill: '#ecd078', edge: '#574511' },
  sports_memorabilia: { fill: '#9bbbd9', edge: '#24405c' },
  games: { fill: '#bfa9d6', edge: '#43305a' },
  toys: { fill: '#e9a9bb', edge: '#5e2838' },
  other: { fill: '#c5c1b2', edge: '#454235' },
};
