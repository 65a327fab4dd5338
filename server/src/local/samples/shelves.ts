import { CONDITIONS } from '@vitrine/domain/collections/conditions';
import type { Details } from '@vitrine/domain/collections/item_fields';
import type { Category } from '@vitrine/domain/core/categories';
import { seededRandom } from '../artwork.ts';
import { seedOf, type SamplePiece } from './art.ts';

export interface SampleShelf {
  handle: string;
  name: string;
  description: string;
  group: string;
  numbers: number[];
  kind?: 'for_sale' | 'binder';
}

/** Invented sets, series and lines. */
export const SAMPLE_GROUPS: Record<string, { category: Category; size: number }> = {
  Tides: { category: 'trading_cards', size: 36 },
  Embers: { category: 'trading_cards', size: 18 },
  'Harbour Patrol': { category: 'comics', size: 12 },
  'Pocket Bots': { category: 'vinyl_figures', size: 9 },
  'Valley Pines': { category: 'sports_memorabilia', size: 3 },
  'Lantern Quest': { category: 'games', size: 3 },
};

export const upTo = (last: number, but: number[] = []): number[] =>
  Array.from({ length: last }, (_, at) => at + 1).filter((number) => !but.includes(number));

type Row = [
  handle: string,
  name: string,
  description: string,
  group: string,
  numbers: number[],
  kind?: SampleShelf['kind'],
];

const ROWS: Row[] = [
  ['sample_games', 'Big box RPGs', 'With every map and token.', 'Lantern Quest', upTo(3)],
  ['sample_sports', 'Signed balls', 'Each with its certificate.', 'Valley Pines', upTo(3)],
  ['sample_vinyl', 'Boxed', 'Never opened.', 'Pocket Bots', [4, 6, 7, 8, 9], 'for_sale'],
  [
    'sample_cards',
    'Tides master set',
    'In set order, six short.',
    'Tides',
    upTo(36, [8, 11, 17, 23, 30, 34]),
    'binder',
  ],
  ['sample_cards', 'Doubles', 'Sleeved from the pack.', 'Tides', [1, 2, 4, 5, 9, 12, 14], 'for_sale'],
  ['sample_cards', 'Desk shelf', 'Out of the box, and staying out.', 'Pocket Bots', upTo(5)],
  ['sample_comics', 'Copper Age keys', 'Bagged and boarded.', 'Harbour Patrol', upTo(6), 'for_sale'],
  ['sample_games', 'Card drawer', 'Found in a game box.', 'Tides', [3, 11, 30, 6], 'for_sale'],
  ['sample_comics', 'Trade binder', 'Happy to swap.', 'Tides', [7, 8, 11, 17, 23, 10], 'for_sale'],
];

export const SAMPLE_SHELVES = ROWS.map(([handle, name, description, group, numbers, kind]): SampleShelf => ({
  handle,
  name,
  description,
  group,
  numbers,
  kind,
}));

export const SAMPLE_PROFILES: Record<string, { displayName: string; interests: Category[] }> = {
  sample_cards: { displayName: 'Holo Hoard', interests: ['trading_cards', 'vinyl_figures', 'games'] },
  sample_comics: { displayName: 'Long Box', interests: ['comics', 'trading_cards', 'toys'] },
  sample_sports: { displayName: 'Dugout Shelf', interests: ['sports_memorabilia', 'trading_cards', 'other'] },
  sample_vinyl: { displayName: 'Mint in Box', interests: ['vinyl_figures', 'toys', 'comics'] },
  sample_games: { displayName: 'Big Box Attic', interests: ['games', 'trading_cards', 'comics'] },
};

const FIRST_WORDS = 'Reef Dune Ash Night Star Frost Ember Tide Moss Storm Glass'.split(' ');
const SECOND_WORDS = 'King Golem Warden Drifter Moth Wing Drake Caller Giant Hare Owl Sprite Courier'.split(
  ' ',
);

export function samplePiece(group: string, number: number): SamplePiece {
  const { category = 'other', size } = SAMPLE_GROUPS[group] ?? {};
  const place = Object.keys(SAMPLE_GROUPS).indexOf(group) * 40 + number - 1;
  const creature = `${FIRST_WORDS[place % FIRST_WORDS.length]} ${SECOND_WORDS[place % SECOND_WORDS.length]}`;
  const names: Partial<Record<Category, string>> = {
    comics: `${group} #${number}`,
    sports_memorabilia: `${group} ball, game ${number}`,
  };
  return {
    category,
    group,
    name: names[category] ?? creature,
    number: String(number),
    numbering: `${number}/${size}`,
  };
}

function detailsOf({ category, group, number }: SamplePiece): Details {
  const details: Partial<Record<Category, Details>> = {
    trading_cards: { set: group, number },
    comics: { series: group, issue: number },
    vinyl_figures: { line: group, boxNumber: number },
    sports_memorabilia: { team: group },
  };
  return details[category] ?? { completeness: 'Complete' };
}

/** The same piece always has the same facts. */
export function sampleItem(piece: SamplePiece): Record<string, unknown> {
  const random = seededRandom(seedOf(piece.name));
  const below = (limit: number): number => Math.floor(random() * limit);
  const valueCents = 200 + below(24) * 50;
  return {
    title: piece.name,
    category: piece.category,
    condition: CONDITIONS[below(3)],
    year: 1994 + (seedOf(piece.group) % 8),
    quantity: below(5) === 0 ? 2 + below(2) : 1,
    tags: ['sample', ...(below(3) === 0 ? ['first-print'] : [])],
    details: detailsOf(piece),
    askingPriceCents: valueCents,
    private: {
      pricePaidCents: 50 + below(12) * 50,
      valueCents,
      location: `Case ${1 + below(3)}, row ${1 + below(6)}`,
    },
  };
}
