import { compareIdentities } from '@vitrine/domain/collections/identity';
import { ITEM_FACTS, type ItemFacts } from '@vitrine/domain/collections/item_facts';
import { formatDate } from '@vitrine/domain/core/dates';
import { NO_CURRENCY } from '@vitrine/domain/core/money';
import { pick } from '@vitrine/domain/core/records';
import { countOf } from '@vitrine/domain/core/wording';
import type { Entry } from './entries.ts';
import type { KnownItem } from './known_items.ts';
import { copyKey, identityIn, isSameCopy, purchaseKey, stateKey } from './likeness.ts';
import type { Steps } from './plan_file.ts';
import type { Tally } from './tally.ts';

/** Keeps the work linear, however many rows or items share a name. */
const COMPARED = 200;

const valueOf = ({ facts }: Entry): string => `${facts.private.valueCents} ${facts.private.currency}`;
const agree = (entries: Entry[]): boolean => new Set(entries.map(valueOf)).size === 1;

/** The rows that are about an item, as it is or as it was imported. Where they disagree, its purchase may settle it. */
function rowsAbout(item: KnownItem, byCopy: Map<string, Entry[]>): Entry[] {
  for (const facts of [
    item,
    ...item.rows.map(({ said }) => said).filter((said) => stateKey(said) === stateKey(item)),
  ]) {
    const rows = (byCopy.get(copyKey(facts)) ?? [])
      .slice(0, COMPARED)
      .filter((row) => isSameCopy(facts, row.facts));
    if (rows.length === 0) continue;
    const ofPurchase = agree(rows)
      ? rows
      : rows.filter((row) => purchaseKey(row.facts) === purchaseKey(facts));
    return ofPurchase.length > 0 ? ofPurchase : rows;
  }
  return [];
}

/** For a row that matched nothing: it may have left out a set, a number or a condition. */
function whyUnmatched(row: ItemFacts, namesakes: KnownItem[] = []): string {
  const possible = namesakes
    .slice(0, COMPARED)
    .filter(
      (item) =>
        compareIdentities(identityIn(item), identityIn(row)) !== 'different' &&
        (!(row.condition ?? row.grade) || stateKey(row) === stateKey(item)),
    );
  return possible.length > 0
    ? `Ambiguous: “${row.title}” could be ${countOf(possible.length, 'item')} of yours, but a set, number or condition is missing`
    : 'Matches none of your items';
}

export const datedValuesRemark = (on: string): string =>
  `The values are dated ${formatDate(on, 'long')}. An item that has a later value keeps it, and gets this one in its history.`;

/** Gives each item the value that its rows agree on. All copies of a piece in one condition share it. Returns those that change. */
export function planValues(entries: Entry[], known: KnownItem[], tally: Tally, steps?: Steps): KnownItem[] {
  const items = known.filter(({ quantity }) => quantity > 0);
  const priced = entries.filter(({ facts }) => facts.private.valueCents !== undefined);
  const byCopy = Map.groupBy(priced, ({ facts }) => copyKey(facts));
  const [used, refused, changed] = [new Set<Entry>(), new Map<Entry, string>(), [] as KnownItem[]];
  for (const item of items) {
    const rows = rowsAbout(item, byCopy);
    const [row] = rows;
    if (!row) continue;
    const { valueCents, currency: stated } = row.facts.private;
    const currency = (stated === NO_CURRENCY && item.private.currency) || stated;
    const refusal = !agree(rows)
      ? `Ambiguous: ${rows.length} rows give “${row.facts.title}” different values`
      : currency !== item.private.currency &&
        item.private.pricePaidCents !== undefined &&
        'Its price paid is in another currency';
    for (const entry of rows) {
      if (refusal) refused.set(entry, refusal);
      else used.add(entry);
    }
    if (refusal) continue;
    const same = valueCents === item.private.valueCents && currency === item.private.currency;
    if (same) tally.same++;
    else {
      tally.change(item);
      changed.push(item);
    }
    if (same && !row.reading.valuesOn) continue;
    steps?.change({
      ...pick(item, ITEM_FACTS),
      private: { ...item.private, valueCents, currency },
      id: item.id,
      whileQuantity: item.quantity,
      valueOn: row.reading.valuesOn,
      confirmsValue: same,
      evenIfHeld: true,
    });
  }

  const unused = entries.filter((entry) => !used.has(entry));
  const byName = Map.groupBy(unused.length > 0 ? items : [], (item) => identityIn(item).name);
  for (const entry of unused) {
    const { facts } = entry;
    const unmatched = (): string => whyUnmatched(facts, byName.get(identityIn(facts).name));
    tally.skipEntry(
      entry,
      facts.private.valueCents === undefined ? 'No value' : (refused.get(entry) ?? unmatched()),
    );
  }
  const on = priced[0]?.reading.valuesOn;
  tally.remarks.push(on ? datedValuesRemark(on) : 'The file names no date, so the values are dated today.');
  return changed;
}
