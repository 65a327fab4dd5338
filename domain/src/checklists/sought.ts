import { identityOf } from '../collections/identity.ts';
import { gameKey, setKey, splitSetKey } from '../collections/identity_keys.ts';
import { GROUP_DETAIL, type DetailKey, type Details } from '../collections/item_fields.ts';
import { ITEM_LIMITS } from '../collections/item_values.ts';
import type { Category } from '../core/categories.ts';
import type { NewEntry } from './checklists.ts';

// An entry or a want seeks items by these keys. Unlike an item, it takes any variant or language if it names none.

export interface SetFacts {
  name: string;
  category: Category;
  game?: string | null;
  code?: string | null;
  aliases?: readonly string[];
  year?: number | null;
}

export interface SoughtSet {
  setKeys: string[];
  /** The name without its year. An item that is filed under it must have a year of its own. */
  bareKey: string | null;
  pieceGame: string;
  /** Null where the year tells nothing apart. */
  pieceYear: number | null;
}

export interface SoughtPiece {
  pieceNumber: string;
  pieceName: string;
  pieceVariant: string;
  /** Variants that have entries of their own, and so do not fill this one. */
  otherVariants: string[];
  pieceLanguage: string;
  /** Whether an item with no number is this piece by its name alone. */
  byName: boolean;
}

/** Shops file these under the set that they came in. Their numbers have letters of their own. */
const SUBSET = / (trainer gallery|galarian gallery|shiny vault)$/i;

export function soughtSet({ name, game, code, aliases = [], year }: SetFacts): SoughtSet {
  const key = setKey(name);
  const { bare, year: dated } = splitSetKey(key);
  const spellings = [
    name,
    ...aliases,
    name.replace(SUBSET, ''),
    ...(code ? [code, `${name} ${code}`, `${code} ${name}`] : []),
    ...(key && game ? [`${game} ${name}`, `${name} ${game}`] : []),
    ...(key && year && !dated ? [`${name} ${year}`] : []),
  ].map((spelling) => setKey(spelling));
  // A set with a code was printed once, and promos come out over many years.
  const yearMatters = !code && !key.includes('promo');
  const bareKey = dated && yearMatters && !spellings.includes(bare) ? bare : null;
  return {
    setKeys: [...new Set([...spellings, bareKey ?? ''])].filter(Boolean),
    bareKey,
    pieceGame: gameKey(game ?? ''),
    pieceYear: yearMatters ? (dated ?? year ?? null) : null,
  };
}

export const NUMBER_DETAIL: Partial<Record<Category, DetailKey>> = {
  trading_cards: 'number',
  comics: 'issue',
  vinyl_figures: 'boxNumber',
};

export interface EntryFacts {
  title: string;
  category: Category;
  year: number | null;
  details: Details;
}

/** What an item or a want says when it is made from an entry. */
export function factsOfEntry(set: SetFacts, { number, name, variant, language, year }: NewEntry): EntryFacts {
  const { category } = set;
  const details = {
    game: set.game,
    [GROUP_DETAIL[category] ?? 'set']: set.name,
    [NUMBER_DETAIL[category] ?? 'number']: number,
    variant,
    language,
  };
  const label = `#${number?.replace(/^#/, '')}`;
  const unnamed = `${set.name} ${label}`;
  const title = name || (unnamed.length > ITEM_LIMITS.title ? label : unnamed);
  return {
    title: title.slice(0, ITEM_LIMITS.title).replace(/[\ud800-\udbff]$/, ''),
    category,
    // A series runs on for years after its first.
    year: year ?? (category === 'comics' ? null : (set.year ?? null)),
    details: Object.fromEntries(Object.entries(details).filter(([, value]) => value)),
  };
}

function collect(pairs: [key: string, value: string][]): Map<string, Set<string>> {
  const values = new Map<string, Set<string>>();
  for (const [key, value] of pairs) values.set(key, (values.get(key) ?? new Set<string>()).add(value));
  return values;
}

/** A master set's word for whichever finish the card usually has, holo or not. */
const USUAL_PRINTING = /^(standard|regular|base)$/i;
const MOST_OTHER_VARIANTS = 100;

export function soughtEntries(entries: readonly NewEntry[]): SoughtPiece[] {
  const pieces = entries.map(({ number = '', name, variant = '', language }) => {
    const usual = USUAL_PRINTING.test(variant);
    const details = { number, variant: usual ? '' : variant || undefined, language };
    return { usual, identity: identityOf({ title: name, details }) };
  });
  const variantsOf = collect(
    pieces.map(({ identity: { number, name, variant } }) => [number || name, variant]),
  );
  const numbersOf = collect(pieces.map(({ identity: { name, number } }) => [name, number]));
  return pieces.map(({ usual, identity: { number, name, variant, language } }) => {
    const others = variant ? [] : [usual ? 'reverseholo' : '', ...(variantsOf.get(number || name) ?? [])];
    return {
      pieceNumber: number,
      pieceName: name,
      pieceVariant: variant,
      otherVariants: others.filter(Boolean).slice(0, MOST_OTHER_VARIANTS),
      pieceLanguage: language,
      byName: name !== '' && numbersOf.get(name)?.size === 1,
    };
  });
}
