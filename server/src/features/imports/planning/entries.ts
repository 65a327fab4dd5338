import { BLANK_FACTS, ITEM_FACTS, type ItemFacts } from '@vitrine/domain/collections/item_facts';
import { ITEM_LIMITS } from '@vitrine/domain/collections/items';
import { draftOf, type Draft } from '../reading/draft.ts';
import type { Outline, Reading } from '../reading/reading.ts';
import { numberIn } from '../reading/sets.ts';
import { keyOf } from '../vocabulary/words.ts';
import type { Destination } from './destinations.ts';
import type { Said } from './known_items.ts';

function withoutGaps<Values extends object>(values: Values): Values {
  const kept: Partial<Values> = {};
  for (const key in values) if (values[key] !== undefined) kept[key] = values[key];
  return kept as Values;
}

/** One item of a file: a row, or several that say the same. A preview reads no more of it than it must. */
export class Entry {
  readonly outline: Outline;
  readonly reading: Reading;
  readonly destination: Destination;
  /** Of each of its rows. */
  readonly quantities: number[];
  #draft?: Draft;
  #facts?: ItemFacts;

  constructor(
    outline: Outline,
    reading: Reading,
    destination: Destination,
    quantity = outline.quantity ?? 1,
  ) {
    this.outline = outline;
    this.reading = reading;
    this.destination = destination;
    this.quantities = [quantity];
  }

  get pieces(): number {
    return this.quantities.reduce((sum, quantity) => sum + quantity);
  }

  get draft(): Draft {
    return (this.#draft ??= draftOf(this.outline, this.reading));
  }

  /** The item that it would make, as one piece. */
  get facts(): ItemFacts {
    if (this.#facts) return this.#facts;
    const { facts: stated, kind = 'other' } = this.draft;
    const facts = { ...BLANK_FACTS, category: kind };
    for (const fact of ITEM_FACTS)
      if (stated[fact] !== undefined) (facts as Record<string, unknown>)[fact] = stated[fact];
    facts.quantity = 1;
    facts.private = withoutGaps(stated.private);
    if ((facts.private.pricePaidCents ?? facts.private.valueCents) !== undefined)
      facts.private.currency ??= this.reading.marketCurrency;
    return (this.#facts = facts);
  }

  get said(): Said {
    const { exportedId, exported, quantity } = this.outline;
    const countsRows = (quantity === undefined && this.quantities.length > 1) || undefined;
    return { ...this.facts, quantity: this.pieces, exportedId, exportStamp: exported?.text, countsRows };
  }

  /** Lets go of what was read, which a large file could not all keep. */
  forget(): void {
    this.#draft = this.#facts = undefined;
  }

  /** Takes its last row out again, as an entry of its own. */
  splitOff(): Entry {
    return new Entry(this.outline, this.reading, this.destination, this.quantities.pop());
  }
}

/** Our own export has a row for each item, and a row that counts finishes keeps those counts as text. */
const mayCombine = ({ reading }: Entry): boolean => !reading.table.own && reading.finishes.length === 0;

/** Rows that agree in every fact, whatever its letter case, become one entry, in the place of the first. */
export function combineRepeats(entries: Entry[]): Entry[] {
  const repeats = new Set<Entry>();
  const namesakes = Map.groupBy(entries.filter(mayCombine), ({ outline: { title, cells } }) =>
    keyOf([title, numberIn(cells), cells.peek('set')].join('#')),
  );
  for (const group of namesakes.values()) {
    if (group.length === 1) continue;
    const firsts = new Map<string, { entry: Entry; pieces: number }>();
    for (const entry of group) {
      const key =
        entry.destination.id +
        JSON.stringify(entry.facts).normalize('NFKC').toLowerCase().replaceAll('."', '"');
      const first = firsts.get(key);
      entry.forget();
      if (first && first.pieces + entry.pieces <= ITEM_LIMITS.quantity) {
        first.entry.quantities.push(entry.pieces);
        first.pieces += entry.pieces;
        repeats.add(entry);
      } else firsts.set(key, { entry, pieces: entry.pieces });
    }
  }
  return entries.filter((entry) => !repeats.has(entry));
}
