import type { Category } from '@vitrine/domain/core/categories';
import { CONDITIONS } from '@vitrine/domain/collections/conditions';
import type { Details } from '@vitrine/domain/collections/item_fields';
import { seededRandom } from './artwork.ts';

export interface SampleShelf {
  handle: string;
  name: string;
  description: string;
  category: Category;
  forSale?: true;
  size: number;
}

type Row = [handle: string, name: string, description: string, Category, size: number, forSale?: true];

const ROWS: Row[] = [
  ['sample_cards', 'Ember set', 'Four short of complete.', 'trading_cards', 20],
  ['sample_cards', 'Doubles', 'Spare holos, sleeved from the pack.', 'trading_cards', 8, true],
  ['sample_cards', 'Promos', 'Stamped at events.', 'trading_cards', 4],
  ['sample_cards', 'Desk shelf', 'Out of the box, and staying out.', 'vinyl_figures', 5],
  ['sample_comics', 'Copper Age keys', 'Bagged and boarded.', 'comics', 8, true],
  ['sample_sports', 'Signed balls', 'Each with its certificate.', 'sports_memorabilia', 4],
  ['sample_vinyl', 'Boxed', 'Never opened.', 'vinyl_figures', 6, true],
  ['sample_games', 'Big box RPGs', 'With every map and token.', 'games', 4],
];

export const SAMPLE_SHELVES = ROWS.map(
  ([handle, name, description, category, size, forSale]): SampleShelf => ({
    handle,
    name,
    description,
    category,
    size,
    forSale,
  }),
);

export const SAMPLE_PROFILES: Record<string, { displayName: string; interests: Category[] }> = {
  sample_cards: { displayName: 'Holo Hoard', interests: ['trading_cards', 'vinyl_figures', 'games'] },
  sample_comics: { displayName: 'Long Box', interests: ['comics', 'trading_cards', 'toys'] },
  sample_sports: { displayName: 'Dugout Shelf', interests: ['sports_memorabilia', 'trading_cards', 'other'] },
  sample_vinyl: { displayName: 'Mint in Box', interests: ['vinyl_figures', 'toys', 'comics'] },
  sample_games: { displayName: 'Big Box Attic', interests: ['games', 'trading_cards', 'comics'] },
};

const FIRST_WORDS = [
  'Tide',
  'Star',
  'Dune',
  'Reef',
  'Night',
  'Moss',
  'Ash',
  'Iron',
  'Frost',
  'Ember',
  'Storm',
];
const SECOND_WORDS = ['Drifter', 'Courier', 'Coil', 'King', 'Wing', 'Golem', 'Moth', 'Owl', 'Warden'];

function detailsOf(category: Category, number: string, pick: (values: string[]) => string): Details {
  switch (category) {
    case 'trading_cards':
      return { game: 'Sample Monsters', set: pick(['Ember', 'Tides', 'Orbit']), number };
    case 'comics':
      return { series: pick(['Night Wing Tales', 'Harbour Patrol']), issue: number };
    case 'vinyl_figures':
      return { line: pick(['Pocket Bots', 'Deep Sea']), boxNumber: number };
    case 'sports_memorabilia':
      return { team: pick(['Harbour Gulls', 'Valley Pines']) };
    default:
      return { completeness: 'Complete' };
  }
}

/** The same seed always gives the same facts. */
export function sampleItem(category: Category, seed: number, position: number): Record<string, unknown> {
  const random = seededRandom(seed);
  const below = (limit: number): number => Math.floor(random() * limit);
  const pick = (values: readonly string[]): string => values[below(values.length)] ?? '';
  const number = String(position + 1);
  const graded = category === 'trading_cards' && below(4) === 0;
  const valueCents = 450 + below(40) * 175;
  return {
    title: `${pick(FIRST_WORDS)} ${pick(SECOND_WORDS)} #${number}`,
    category,
    condition: graded ? 'mint' : pick(CONDITIONS.slice(0, 3)),
    grade: graded ? { grader: 'PSA', grade: '9' } : null,
    year: 1994 + below(8),
    quantity: below(4) === 0 ? 2 + below(3) : 1,
    tags: ['sample', ...(graded ? ['slab'] : []), ...(below(3) === 0 ? ['first-print'] : [])],
    details: detailsOf(category, number, pick),
    askingPriceCents: valueCents,
    private: {
      pricePaidCents: 300 + below(30) * 100,
      valueCents,
      acquiredOn: `2024-0${1 + below(9)}-12`,
      location: `Case ${1 + below(3)}, row ${1 + below(6)}`,
    },
  };
}
