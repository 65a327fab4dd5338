import { nameKey } from '@vitrine/domain/collections/identity_keys';
import { numberOf } from '@vitrine/domain/collections/item_fields';
import { ITEM_LIMITS } from '@vitrine/domain/collections/items';
import { MOST_SUGGESTIONS } from '@vitrine/domain/collections/suggestion';
import type { Clues } from './clues/clues.ts';
import { CONFIRMS, evidenceFor, isPlausible, PAGE_SETTLES, pointsOf, type Evidence } from './evidence.ts';
import { comparePrintings, distinctPrintings, type Printing } from './printings.ts';

/** What the print alone is worth: less than a name that is known, more than one that is only like it. */
const AS_PRINTED = { clearly: 8.6, faintly: 7.4 };
const SURE_LEAD = 1.95;

interface Weighed {
  printing: Printing;
  evidence: Evidence;
  points: number;
}

export interface Ranked {
  /** Best first. */
  printings: Printing[];
  isFirstSure: boolean;
}

const awaitsPhoto = ({ copies }: Printing): boolean => copies.some(({ photoIds }) => photoIds.length === 0);

/** Between equals, what the collector is known to collect is likelier. */
function habitOf(printing: Printing): number {
  return (
    [printing.trusted, printing.tracked, printing.copies.length, awaitsPhoto(printing)].filter(Boolean)
      .length / 20
  );
}

/** A name alone never is enough, since the piece may be from a set that nobody has listed. */
function isBorneOut({ printing, evidence }: Weighed, clues: Clues): boolean {
  const { name, number, total, set, year, page, barcode } = evidence;
  if (clues.isOtherScript && clues.keys.length > 0) return false;
  // Without its add-on, a comic's code names only the series.
  if (barcode > 0) return printing.category !== 'comics' || number >= CONFIRMS;
  // A checklist gives its set's year, and promos come out over many.
  const isDoubted = set < 0 || (year < 0 && !printing.setKeys);
  if (number < 0 || total < 0 || (isDoubted && total + set <= 0)) return false;
  // A series can start again from 1.
  if (printing.category === 'comics' && year <= 0 && !awaitsPhoto(printing)) return false;
  if (number >= CONFIRMS) return name >= (total + set > 0 ? 0.7 : 0.85);
  if (name < 0.9) return false;
  return set > 0 || page >= PAGE_SETTLES || (!numberOf(printing.details) && awaitsPhoto(printing));
}

function sureAmong(weighed: readonly Weighed[], clues: Clues): Weighed | undefined {
  const [best, ...others] = weighed.filter(({ printing }) => printing.trusted);
  if (!best || !isBorneOut(best, clues)) return undefined;
  const isRival = ({ printing, points }: Weighed): boolean =>
    best.points - points < SURE_LEAD && comparePrintings(best.printing, printing) === 'different';
  return others.some(isRival) ? undefined : best;
}

function asPrinted({ names: [name], category, details }: Clues, known: readonly Printing[]): Printing[] {
  if (!name) return [];
  const spelt = known.find(({ title }) => nameKey(title) === nameKey(name) && !/[#([]/.test(title))?.title;
  return [
    {
      title: spelt ?? name.slice(0, ITEM_LIMITS.title),
      category,
      details,
      year: null,
      trusted: false,
      copies: [],
    },
  ];
}

/** A row that lacks a set or a number is no other choice than a printing that it fits. If it awaits a photo, it is that. */
function firstDistinct(bestFirst: readonly Printing[]): Printing[] {
  const chosen: Printing[] = [];
  for (const printing of bestFirst) {
    if (chosen.length === MOST_SUGGESTIONS && printing.copies.length === 0) continue;
    const like = chosen.find((other) => comparePrintings(other, printing) !== 'different');
    if (like && awaitsPhoto(printing)) like.copies = [...like.copies, ...printing.copies];
    else if ((!like || printing.copies.length > 0) && chosen.length < MOST_SUGGESTIONS)
      chosen.push({ ...printing });
  }
  return chosen;
}

/** Give the trusted first. `neighbours` are the set keys of the page's other cards that are sure. */
export function rank(found: readonly Printing[], clues: Clues, neighbours: readonly string[] = []): Ranked {
  const plausible = distinctPrintings(
    found.filter((printing) => isPlausible(evidenceFor(printing, clues, []))),
  );
  const weighed = plausible
    .map((printing) => {
      const evidence = evidenceFor(printing, clues, neighbours);
      return { printing, evidence, points: pointsOf(evidence) };
    })
    .sort((a, b) => b.points + habitOf(b.printing) - a.points - habitOf(a.printing));
  const sure = sureAmong(weighed, clues);
  const { better = [], worse = [] } = Object.groupBy(
    weighed.filter((other) => other !== sure),
    ({ points }) => (points > AS_PRINTED[clues.isNameClear ? 'clearly' : 'faintly'] ? 'better' : 'worse'),
  );
  const printingsOf = (some: Weighed[]): Printing[] => some.map(({ printing }) => printing);
  const printings = sure
    ? printingsOf([sure, ...better, ...worse])
    : [...printingsOf(better), ...asPrinted(clues, plausible), ...printingsOf(worse)];
  return { printings: firstDistinct(printings), isFirstSure: sure !== undefined };
}
