import type { Category } from '../core/categories.ts';
import {
  gameKey,
  languageKey,
  nameKey,
  numberKey,
  setKey,
  splitSetKey,
  variantKey,
} from './identity_keys.ts';
import { groupOf, numberOf, type Details } from './item_fields.ts';

/** Anything that describes a piece: an item, a row of a file, a checklist's entry, a want. */
export interface Described {
  title?: string;
  category?: Category;
  year?: number | null;
  details?: Details;
}

/** What makes a piece the one it is. A key is '' where the fact is not known. */
export interface Identity {
  category: Category | undefined;
  game: string;
  set: string;
  number: string;
  /** Also '' for a numbered piece whose title only repeats its set, as "Tides #4" does. */
  name: string;
  variant: string;
  language: string;
  year: number | null;
  /** What the title adds in round brackets, as in "Bender (Gold)". */
  aside: string;
}

/** A comic's "4B" is issue 4 in its second cover. */
const COVER_LETTER = /(?<=[0-9])[A-Za-z]$/;

export function identityOf({ title = '', category, year = null, details = {} }: Described): Identity {
  const set = setKey(groupOf(details));
  const number = numberKey(
    numberOf({ ...details, issue: details.issue?.replace(COVER_LETTER, '') }) ??
      /# ?([A-Za-z]*[0-9][^ ]*)/.exec(title)?.[1],
  );
  const beforeNumber = splitSetKey(setKey(title.split('#')[0])).bare;
  const repeatsSet = set && number && beforeNumber === splitSetKey(set).bare;
  const laterCover = details.issue?.match(COVER_LETTER)?.[0].replace(/a/i, '');
  return {
    category,
    game: gameKey(details.game),
    set,
    number,
    name: repeatsSet ? '' : nameKey(title),
    variant: variantKey(details.variant ?? /.\[([^\]]*)\]/s.exec(title)?.[1] ?? laterCover),
    language: languageKey(details.language),
    year,
    aside: nameKey(/\(([^)]*)\)/.exec(title)?.[1]),
  };
}

/** For two name keys under one number: false only when they plainly differ. A longer form or a slip agrees. */
export function namesAgree(first: string, second: string): boolean {
  if (first.includes(second) || second.includes(first)) return true;
  const [a, b] = [[...first], [...second]];
  const ends = (letters: string[]): string => [...letters.slice(0, 2), ' ', ...letters.slice(-3)].join('');
  return ends(a) === ends(b) && Math.abs(a.length - b.length) <= 3;
}

/**
 * Whether set and number are enough, since the title may be in the piece's own language. A short code with no game is
 * not: two games may share it, and then only the names tell them apart.
 */
export function mayBeTranslated({ language, game, set }: Identity): boolean {
  return !['', 'en'].includes(language) && set !== '' && (!/^[a-z].{0,2}$/u.test(set) || game !== '');
}

const clash = (first?: string, second?: string): boolean => Boolean(first && second && first !== second);

/** A piece that says nothing of its variant or language is the ordinary one. */
const printing = ({ variant, language }: Identity): string => `${variant || 'normal'}\n${language || 'en'}`;

/** "Topps" of 1987 is "1987 Topps". A comic's cover date may run into the next year. */
function yearsClash(first: Identity, second: Identity): boolean {
  const [a, b] = [splitSetKey(first.set).year, splitSetKey(second.set).year];
  if (a && b) return a !== b;
  const comics = (first.category ?? second.category) === 'comics';
  const [from, to] = comics ? [first.year, second.year] : [a ?? first.year, b ?? second.year];
  return from !== null && to !== null && Math.abs(from - to) > (comics ? 1 : 0);
}

export type Likeness = 'same' | 'compatible' | 'different';

/** `compatible` means that nothing tells them apart, but one lacks a set, number or aside which the other has. */
export function compareIdentities(first: Identity, second: Identity): Likeness {
  const [a, b] = [splitSetKey(first.set), splitSetKey(second.set)];
  const numbered = first.set && first.number && second.set && second.number;
  const translated = mayBeTranslated(first) && mayBeTranslated(second);
  if (
    clash(first.category, second.category) ||
    clash(first.game, second.game) ||
    clash(a.bare, b.bare) ||
    clash(first.number, second.number) ||
    clash(first.aside, second.aside) ||
    printing(first) !== printing(second) ||
    yearsClash(first, second) ||
    !(numbered ? translated || namesAgree(first.name, second.name) : first.name === second.name)
  )
    return 'different';
  const sameSet =
    first.set === second.set || (a.bare === b.bare && (a.year ?? first.year) === (b.year ?? second.year));
  return sameSet && first.number === second.number && first.aside === second.aside ? 'same' : 'compatible';
}

export function comparePieces(first: Described, second: Described): Likeness {
  return compareIdentities(identityOf(first), identityOf(second));
}

/** Equal for all pieces that are the same, so that only those under one key need comparing. */
export function pieceKey(identity: Identity): string {
  const { set, number, name, aside } = identity;
  return [splitSetKey(set).bare, number, set && number ? '' : name, aside, printing(identity)].join('\n');
}

/** Groups of the same piece, each in the order given. */
export function groupByPiece<Piece extends Described>(pieces: readonly Piece[]): Piece[][] {
  const byKey = new Map<string, { identity: Identity; members: Piece[] }[]>();
  for (const piece of pieces) {
    const identity = identityOf(piece);
    const key = pieceKey(identity);
    const groups = byKey.get(key) ?? [];
    const group = groups.find((other) => compareIdentities(other.identity, identity) === 'same');
    if (group) group.members.push(piece);
    else groups.push({ identity, members: [piece] });
    byKey.set(key, groups);
  }
  return [...byKey.values()].flat().map(({ members }) => members);
}
