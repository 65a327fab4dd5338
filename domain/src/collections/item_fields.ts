import type { Category } from '../core/categories.ts';

export const DETAIL_LABELS = {
  game: 'Game or sport',
  set: 'Set',
  number: 'Number',
  variant: 'Variant',
  language: 'Language',
  series: 'Series',
  issue: 'Issue',
  publisher: 'Publisher',
  line: 'Line',
  boxNumber: 'Box number',
  exclusive: 'Exclusive',
  boxCondition: 'Box condition',
  player: 'Player',
  team: 'Team',
  signedBy: 'Signed by',
  authenticator: 'Authenticator',
  maker: 'Maker',
  edition: 'Edition',
  completeness: 'Completeness',
} as const;
export type DetailKey = keyof typeof DETAIL_LABELS;
export const DETAIL_KEYS = Object.keys(DETAIL_LABELS) as [DetailKey, ...DetailKey[]];

/** The fields that the editor offers for each kind. An item keeps the others when its kind changes. */
export const KIND_DETAILS: Record<Category, readonly DetailKey[]> = {
  trading_cards: ['game', 'set', 'number', 'variant', 'language'],
  comics: ['series', 'issue', 'variant', 'publisher'],
  vinyl_figures: ['line', 'boxNumber', 'variant', 'exclusive', 'boxCondition'],
  sports_memorabilia: ['player', 'team', 'signedBy', 'authenticator', 'set', 'number'],
  games: ['maker', 'edition', 'completeness', 'set', 'number'],
  toys: ['maker', 'edition', 'completeness', 'set', 'number'],
  other: ['set', 'number'],
};

export type Details = Partial<Record<DetailKey, string>>;

/** The set, series or line that an item belongs to. */
export function groupOf(details: Details): string | undefined {
  return details.set ?? details.series ?? details.line;
}

/** An item's number within its group. */
export function numberOf(details: Details): string | undefined {
  return details.number ?? details.issue ?? details.boxNumber;
}

/** The number as it is written on a label: "#4", also where it was entered with its sign. */
export function numberLabel(details: Details): string | undefined {
  return numberOf(details)?.replace(/^#?/, '#');
}

/** The field that a run of items shares, for the kinds that have one. */
export const GROUP_DETAIL: Partial<Record<Category, DetailKey>> = {
  trading_cards: 'set',
  comics: 'series',
  vinyl_figures: 'line',
};
