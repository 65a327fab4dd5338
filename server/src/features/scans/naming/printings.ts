import {
  compareIdentities,
  identityOf,
  type Identity,
  type Likeness,
} from '@vitrine/domain/collections/identity';
import type { EntryFacts } from '@vitrine/domain/checklists/sought';
import type { OwnItem } from '../item_repository.ts';

/** One piece that a photo may be of, with all that is known of it. */
export interface Printing extends EntryFacts {
  /** It is the asker's own item, or is on a checklist that they trust. */
  trusted: boolean;
  tracked?: boolean;
  /** Every spelling of its set. */
  setKeys?: string[];
  code?: string | null;
  printedTotal?: number | null;
  barcode?: string | null;
  copies: OwnItem[];
}

/** A photo shows no foil, and seldom a language. An import that could not tell a row's kind calls it "other". */
export function seenIdentity({ title, category, year, details }: EntryFacts): Identity {
  const identity = identityOf({
    title,
    year,
    details,
    category: category === 'other' ? undefined : category,
  });
  return { ...identity, variant: '', language: '', aside: '' };
}

/** By the identity rule, with any spelling of a checklist's set standing for its name. */
export function comparePrintings(first: Printing, second: Printing): Likeness {
  const [a, b] = [seenIdentity(first), seenIdentity(second)];
  const isOneSet = first.setKeys?.includes(b.set) || second.setKeys?.includes(a.set);
  return compareIdentities(a, isOneSet ? { ...b, set: a.set } : b);
}

function merged(first: Printing, second: Printing): Printing {
  return {
    ...first,
    year: first.year ?? (first.trusted === second.trusted ? second.year : null),
    tracked: first.tracked || second.tracked,
    setKeys: first.setKeys ?? (first.trusted === second.trusted ? second.setKeys : undefined),
    barcode: first.barcode ?? (first.trusted === second.trusted ? second.barcode : null),
    copies: [...first.copies, ...second.copies],
  };
}

/** Joins what describes one piece. Give the trusted first: their wording stays, and nothing untrusted adds to it. */
export function distinctPrintings(found: readonly Printing[]): Printing[] {
  return [...Map.groupBy(found, (printing) => seenIdentity(printing).number).values()].flatMap((ofNumber) => {
    const distinct: Printing[] = [];
    for (const printing of ofNumber) {
      const at = distinct.findIndex((known) => comparePrintings(known, printing) === 'same');
      const known = distinct[at];
      if (known) distinct[at] = merged(known, printing);
      else distinct.push(printing);
    }
    return distinct;
  });
}
