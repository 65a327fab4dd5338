import { expect, test } from 'vitest';
import { comparePieces, groupByPiece, identityOf, pieceKey } from '../src/collections/identity.ts';

const card = ({ title = 'Reef King', year = null, category = 'trading_cards', ...details }) => ({
  title,
  year,
  category,
  details: { set: 'Tides', number: '4', ...details },
});
const comic = (series, issue, year = null) => ({
  category: 'comics',
  title: `${series} #${issue}`,
  set: undefined,
  number: undefined,
  series,
  issue,
  year,
});

test.each([
  [{ number: 'No. 4' }, { number: '004/102' }, 'same'],
  [{ number: '#4' }, {}, 'same'],
  [{ number: 'TG04/TG30' }, { number: 'tg-4' }, 'same'],
  [{ number: undefined, title: 'Reef King [Reverse Holo] #4' }, { variant: 'Reverse Holofoil' }, 'same'],
  [{ set: 'Base-Set 2' }, { set: 'Base Set' }, 'different'],
  [{ set: 'Base Set (Unlimited)' }, { set: 'Pokemon Base' }, 'same'],
  [{ set: 'SV: 151' }, { set: '151' }, 'same'],
  [{ set: 'Pokemon Scarlet & Violet 151' }, { set: '151' }, 'same'],
  [{ set: 'Sun and Moon' }, { set: 'Sun & Moon' }, 'same'],
  [{ set: '1987 Topps' }, { set: 'Topps', year: 1987 }, 'same'],
  [{ set: 'Topps', year: 1988 }, { set: 'Topps', year: 1987 }, 'different'],
  [{ variant: 'Holofoil' }, { variant: 'Holo' }, 'same'],
  [{ variant: 'Non-foil' }, {}, 'same'],
  [{ variant: 'Reverse Holo' }, { variant: 'Normal' }, 'different'],
  [{ variant: 'Reverse Holo' }, { variant: 'Holo' }, 'different'],
  [{ language: 'de' }, { language: 'German' }, 'same'],
  [{ language: 'de', title: 'Riffkönig' }, { language: 'German' }, 'same'],
  [{ language: 'de', title: 'Riffkönig', set: 'LTR' }, { language: 'de', set: 'LTR' }, 'different'],
  [{ language: 'Japanese' }, { language: 'English' }, 'different'],
  [{ game: 'MTG' }, { game: 'Magic: The Gathering' }, 'same'],
  [{ game: 'Pokémon TCG' }, { game: 'Magic' }, 'different'],
  [{ number: '4.1' }, { number: '41' }, 'different'],
  [{ number: '100' }, { number: '10' }, 'different'],
  [{ title: 'Reef Kiing' }, {}, 'same'],
  [{ title: 'Reef King // Drowned King' }, {}, 'same'],
  [{ title: 'Reef Queen' }, {}, 'different'],
  [{ title: 'Reef King (Gold)' }, {}, 'compatible'],
  [{ category: 'toys' }, {}, 'different'],
  [{ set: undefined }, {}, 'compatible'],
  [{ number: undefined }, { number: undefined, title: 'Reef King ex' }, 'different'],
  [comic('Night Owl (1963)', '1'), comic('Night Owl (2018)', '1'), 'different'],
  [comic('Night Owl', '1', 1963), comic('Night Owl', '1', 2018), 'different'],
  [comic('The Night Owl', '1A'), { ...comic('Night Owl', '1'), title: 'First Flight' }, 'same'],
  [comic('Night Owl', '1A'), comic('Night Owl', '1B'), 'different'],
  [comic('Night Owl', '1/2'), comic('Night Owl', '1'), 'different'],
])('%o and %o are %s', (one, other, verdict) => {
  const [first, second] = [card(one), card(other)];
  expect(comparePieces(first, second)).toBe(verdict);
  expect(comparePieces(second, first)).toBe(verdict);
  expect(groupByPiece([first, second])).toHaveLength(verdict === 'same' ? 1 : 2);
  if (verdict === 'same') expect(pieceKey(identityOf(first))).toBe(pieceKey(identityOf(second)));
});
