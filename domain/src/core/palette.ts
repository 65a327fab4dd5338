import type { Category } from './categories.ts';

export const SCHEMES = ['light', 'dark'] as const;
export type Scheme = (typeof SCHEMES)[number];

const LIGHT = {
  background: '#fefdf0',
  /** Inputs, the private panel and skeletons. */
  field: '#eee8d8',
  text: '#19283f',
  muted: '#5b6472',
  /** Gold that can be read on the background or a field. */
  accent: '#7a6420',
  danger: '#b3261e',
  onDanger: '#fefdf0',
  success: '#2e6b3f',
  info: '#1d5fa8',
  /** Frames and hard shadows. */
  line: '#19283f',
  /** The hairline between rows. */
  rule: '#d9d3bf',
  /** Gold borders, shadows and active icons. Too pale for small text. */
  trim: '#a98d3c',
  /** The main button and a chosen chip. */
  primary: '#19283f',
  onPrimary: '#d9bd6a',
  /** Posts, banners and toasts: navy in both schemes. */
  card: '#19283f',
  onCard: '#fefdf0',
  heart: '#ef6f67',
  /** Text on a card, or a fill under `onGold`. */
  gold: '#d9bd6a',
  onGold: '#19283f',
  /** Behind a photo that does not fill its frame. */
  mount: '#34302b',
  /** A binder's page, and the seams between its pockets. */
  binder: '#0e1522',
  seam: '#34425a',
  scrim: 'rgba(25, 40, 63, 0.55)',
  black: '#000000',
  clear: 'transparent',
};

export type ColorRole = keyof typeof LIGHT;
export type Palette = Record<ColorRole, string>;

/** Colours by role, shared by the app's theme, the public pages and the share pictures. */
export const PALETTES: Record<Scheme, Palette> = {
  light: LIGHT,
  dark: {
    ...LIGHT,
    background: '#101a2b',
    field: '#1d2c45',
    text: '#f3efdc',
    muted: '#a6b0c0',
    accent: '#d9bd6a',
    danger: '#ff9d94',
    onDanger: '#101a2b',
    success: '#8fd3a0',
    info: '#6db6ff',
    line: '#5d6d88',
    rule: '#2b3a55',
    primary: '#d9bd6a',
    onPrimary: '#101a2b',
    card: '#1d2c45',
    onCard: '#f3efdc',
    mount: '#0a111d',
    binder: '#0a111d',
    scrim: 'rgba(4, 8, 15, 0.7)',
  },
};

/** `text` can be read on the fill, and `onCard` on the edge. */
export type KindColors = Record<Category, { fill: string; edge: string }>;

export const KIND_COLORS: Record<Scheme, KindColors> = {
  light: {
    trading_cards: { fill: '#9dbfa4', edge: '#2f4a36' },
    vinyl_figures: { fill: '#eba48b', edge: '#5e2f1e' },
    comics: { fill: '#ecd078', edge: '#574511' },
    sports_memorabilia: { fill: '#9bbbd9', edge: '#24405c' },
    games: { fill: '#bfa9d6', edge: '#43305a' },
    toys: { fill: '#e9a9bb', edge: '#5e2838' },
    other: { fill: '#c5c1b2', edge: '#454235' },
  },
  dark: {
    trading_cards: { fill: '#223a32', edge: '#43694f' },
    vinyl_figures: { fill: '#432a26', edge: '#8a4c35' },
    comics: { fill: '#3c351f', edge: '#75601f' },
    sports_memorabilia: { fill: '#1f3650', edge: '#386189' },
    games: { fill: '#322a4d', edge: '#654b86' },
    toys: { fill: '#422536', edge: '#884058' },
    other: { fill: '#313436', edge: '#625e4d' },
  },
};
