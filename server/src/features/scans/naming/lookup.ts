import { nameKey, numberKey, setKey } from '@vitrine/domain/collections/identity_keys';
import { numberOf } from '@vitrine/domain/collections/item_fields';
import type { Clues } from './clues/clues.ts';

const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];
const SLIPS_FOR = { shortest: 3, longest: 32 };
const PREFIX_LENGTH = 6;

/** What to ask the indexes for. */
export interface Lookup {
  /** Name keys, as they were read. */
  names: string[];
  /** And as they would be but for one misread letter, or a stray word at either end. */
  nearNames: string[];
  prefixes: string[];
  /** The names as set keys, since a comic goes by its series. */
  series: string[];
  number: string | null;
  total: number | null;
  codes: string[];
}

function slipsOf(key: string): string[] {
  if (key.length < SLIPS_FOR.shortest || key.length > SLIPS_FOR.longest) return [];
  // A later slip leaves the prefix whole.
  return Array.from({ length: Math.min(PREFIX_LENGTH, key.length + 1) }, (_, at) =>
    ['', ...LETTERS].flatMap((letter) =>
      [at, at + 1].map((rest) => key.slice(0, at) + letter + key.slice(rest)),
    ),
  ).flat();
}

export function totalOf(number: string | undefined): number | null {
  return Number(/\/ *[A-Za-z]*(\d{2,4})$/.exec(number ?? '')?.[1]) || null;
}

export function lookupFor({ names: read, details, possibleCodes }: Clues): Lookup {
  const names = read.map((name) => nameKey(name)).filter(Boolean);
  const words = read[0]?.split(' ') ?? [];
  const trimmed = [words.slice(1), words.slice(0, -1)].map((rest) => nameKey(rest.join(' ')));
  const likeliest = names.slice(0, 2);
  return {
    names,
    nearNames: [...new Set([...names, ...trimmed, ...likeliest.flatMap(slipsOf)])].filter(Boolean),
    prefixes: likeliest
      .filter((name) => name.length >= SLIPS_FOR.shortest)
      .map((name) => name.slice(0, PREFIX_LENGTH)),
    series: read.map((name) => setKey(name)).filter(Boolean),
    number: numberKey(numberOf(details)) || null,
    total: totalOf(details.number),
    codes: possibleCodes,
  };
}
