import { compareBarcodes } from '@vitrine/domain/collections/barcodes';
import type { Identity } from '@vitrine/domain/collections/identity';
import { gameKey, nameKey, numberKey, splitSetKey } from '@vitrine/domain/collections/identity_keys';
import { numberOf } from '@vitrine/domain/collections/item_fields';
import type { Category } from '@vitrine/domain/core/categories';
import { distance } from 'fastest-levenshtein';
import type { Clues } from './clues/clues.ts';
import { likeness } from './clues/words.ts';
import { totalOf } from './lookup.ts';
import { seenIdentity, type Printing } from './printings.ts';

/** How far the print bears out one printing. The name's is from 0 to 1; the others are points, for or against. */
export type Evidence = Record<
  'name' | 'number' | 'total' | 'set' | 'year' | 'kind' | 'barcode' | 'page',
  number
>;

export const CONFIRMS = 4;
export const PAGE_SETTLES = 2;
const NAME_POINTS = 10;
const LESSER_NAME = 0.8;
/** These end a name as a logo, which is often not read. */
const LOGO_SUFFIX = /(ex|gx|v|vmax|vstar|lvx|break|star|[^a-z\d]+)$/;

const LOOKS_LIKE: Partial<Record<Category, Category>> = {
  sports_memorabilia: 'trading_cards',
  games: 'trading_cards',
  toys: 'vinyl_figures',
};

function nameFit(known: string, read: string): number {
  if (known.replace(LOGO_SUFFIX, '') === read) return 0.9;
  // Glare can take a word, and a symbol beside the name can add a few letters.
  const isMostOf = known.includes(read)
    ? read.length / known.length >= 0.5
    : read.includes(known) && known.length / read.length > 0.6;
  return Math.max(likeness(known, read), isMostOf && read.length >= 3 ? LESSER_NAME : 0);
}

function nameEvidence({ name, set, category }: Identity, { names }: Clues): number {
  const known = [name, (category === 'comics' || !name) && splitSetKey(set).bare].filter(
    (key) => typeof key === 'string',
  );
  const fits = names.flatMap((read, at) =>
    known.map((key) => nameFit(key, nameKey(read)) * (at ? LESSER_NAME : 1)),
  );
  const best = Math.max(0, ...fits);
  return best < 0.6 ? 0.25 : best;
}

/** For "118/189" read as "118189" or "1181189": how few letters of the footer are wrong. */
function slipsInFooter(number: string, total: number, footer: readonly string[]): number {
  const [, prefix = '', digits = ''] = /^([a-z]*)(.*)/.exec(number) ?? [];
  const written = [1, 2, 3].map((width) =>
    [digits, String(total)].map((part) => prefix.toUpperCase() + part.padStart(width, '0')).join('/'),
  );
  const runs = footer.flatMap((line) => line.match(prefix ? /[A-Z\d/]{5,}/g : /[\d/]{5,}/g) ?? []);
  return Math.min(...runs.flatMap((run) => written.map((text) => distance(run, text))));
}

function numberEvidence(
  printing: Printing,
  { number }: Identity,
  clues: Clues,
): Pick<Evidence, 'number' | 'total'> {
  const [read, readTotal] = [numberKey(numberOf(clues.details)), totalOf(clues.details.number)];
  const total = printing.printedTotal ?? totalOf(numberOf(printing.details));
  // Another language's sets have other cards under the same numbers.
  if (!number || (clues.isOtherScript && !clues.barcode)) return { number: 0, total: 0 };
  const totalSlips = total && readTotal ? distance(String(total), String(readTotal)) : undefined;
  const ofTotal = totalSlips === undefined ? 0 : ([2, -1][totalSlips] ?? -6);
  if (read === number) return { number: CONFIRMS, total: ofTotal };
  const slips = total ? slipsInFooter(number, total, clues.footer) : Infinity;
  if (!read || slips === 0) return { number: [CONFIRMS, CONFIRMS, 2][slips] ?? 0, total: 0 };
  // Namesakes are often neighbours, and only a checklist can show that the number which was read is not one.
  const mayBeMisread = slips <= 2 && (printing.setKeys !== undefined || read.length !== number.length);
  if (!mayBeMisread) return { number: -3, total: Math.min(0, ofTotal) };
  return { number: -slips / 2, total: slips <= 1 ? ofTotal : Math.min(0, ofTotal) };
}

function setEvidence({ code }: Printing, { set, category }: Identity, clues: Clues): number {
  const { bare } = splitSetKey(set);
  const isPrinted = (key: string): boolean =>
    key.includes(bare) && bare.length > key.length / 3 && key !== nameKey(clues.names[0]);
  if (code && clues.possibleCodes.includes(code.toUpperCase())) return 3;
  if (category !== 'comics' && bare.length >= 4 && clues.keys.some(isPrinted)) return 3;
  return code && clues.code && !code.toUpperCase().includes(clues.code) ? -1 : 0;
}

function kindEvidence({ category, game }: Identity, clues: Clues): number {
  const readGame = gameKey(clues.details.game);
  const isOtherKind = clues.isKindKnown && category && (LOOKS_LIKE[category] ?? category) !== clues.category;
  return isOtherKind || (game && readGame && !game.includes(readGame)) ? -4 : 0;
}

/** `neighbours` are the set keys of the page's other cards that are sure. */
function pageEvidence({ setKeys = [] }: Printing, { set }: Identity, neighbours: readonly string[]): number {
  const { length } = neighbours.filter((key) => key && (key === set || setKeys.includes(key)));
  return length >= 2 && length >= 0.75 * neighbours.length ? PAGE_SETTLES : Math.min(1, length / 2);
}

export function evidenceFor(printing: Printing, clues: Clues, neighbours: readonly string[]): Evidence {
  const identity = seenIdentity(printing);
  const yearsApart = printing.year && clues.year ? Math.abs(printing.year - clues.year) : 1;
  const hasBarcode = clues.barcode && compareBarcodes(clues.barcode, printing.barcode ?? '') === 'same';
  return {
    name: nameEvidence(identity, clues),
    ...numberEvidence(printing, identity, clues),
    set: setEvidence(printing, identity, clues),
    year: [1, 0][yearsApart] ?? -1,
    kind: hasBarcode ? 0 : kindEvidence(identity, clues),
    barcode: hasBarcode ? 2 * NAME_POINTS : 0,
    page: pageEvidence(printing, identity, neighbours),
  };
}

export function pointsOf({ name, ...others }: Evidence): number {
  return Object.values(others).reduce((sum, points) => sum + points, NAME_POINTS * name);
}

export function isPlausible({ name, number, total, set, kind, barcode }: Evidence): boolean {
  return (
    barcode > 0 || (kind === 0 && (name >= 0.72 || (number >= CONFIRMS && (name > 0.5 || total + set > 0))))
  );
}
