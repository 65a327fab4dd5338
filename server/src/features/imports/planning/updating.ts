import { isDeepStrictEqual } from 'node:util';
import { BLANK_FACTS, ITEM_FACTS, type ItemFacts } from '@vitrine/domain/collections/item_facts';
import { ITEM_LIMITS, type PrivateFacts } from '@vitrine/domain/collections/items';
import { NO_CURRENCY } from '@vitrine/domain/core/money';
import { isSpoiledFrom } from '../reading/spoiled_cells.ts';
import { IDENTIFIERS } from '../reading/table.ts';
import type { Entry } from './entries.ts';
import type { Match } from './matching.ts';

type Values = Record<string, unknown>;

/** One group of an item's facts: as stored, as the row reads now, and as it read the last time. */
interface Versions<Facts = Values> {
  stored: Facts;
  row: Facts;
  last?: Facts;
}

const AMOUNTS = ['pricePaidCents', 'valueCents'] as const;
const PLAIN_FACTS = ITEM_FACTS.filter((fact) => !['quantity', 'details', 'private'].includes(fact));

function within<Facts>(
  { stored, row, last }: Versions<Facts>,
  part: (facts: Facts) => object | undefined,
): Versions {
  return { stored: { ...part(stored) }, row: { ...part(row) }, last: last && { ...part(last) } };
}

/** The same, or what a spreadsheet makes of it. */
function saysTheSame(known: unknown, cell: unknown): boolean {
  if ((known ?? '') === (cell ?? '')) return true;
  const textsOf = (value: unknown): string[] =>
    typeof value === 'string'
      ? [value]
      : Object.entries(value ?? {})
          .sort()
          .map(([, part]) => String(part));
  const [was, is] = [textsOf(known), textsOf(cell)];
  if (was.length === 0 || was.length !== is.length) return isDeepStrictEqual(known, cell);
  return was.every((text, at) => text === is[at] || isSpoiledFrom(text, is[at] ?? ''));
}

/** Of `keys`, takes from the row those that have changed in the file. */
function updated({ stored, row, last }: Versions, keys: string[]): Values {
  const result = { ...stored };
  for (const key of keys) {
    if ((last && saysTheSame(last[key], row[key])) || saysTheSame(stored[key], row[key])) continue;
    if (row[key] === undefined) delete result[key];
    else result[key] = row[key];
  }
  return result;
}

/** An item has one currency, so amounts change together, or else not at all. */
function withOneCurrency(next: PrivateFacts, { stored, row, last }: Versions<PrivateFacts>): PrivateFacts {
  // A file that names no currency leaves an item's as it is.
  const currency = (row.currency === NO_CURRENCY && stored.currency) || row.currency;
  const isNews =
    next.currency !== stored.currency || AMOUNTS.some((amount) => next[amount] !== stored[amount]);
  if (!currency || !isNews) return next;
  if (currency === stored.currency || stored.currency === NO_CURRENCY) return { ...next, currency };
  const relabels = AMOUNTS.some(
    (amount) => next[amount] !== undefined && row[amount] === undefined && last?.[amount] === undefined,
  );
  const { pricePaidCents, valueCents, ...rest } = next;
  const source = relabels ? stored : { ...row, currency };
  return {
    ...rest,
    ...Object.fromEntries(
      [...AMOUNTS, 'currency' as const].filter((key) => key in source).map((key) => [key, source[key]]),
    ),
  };
}

/**
 * An item's facts after a row, but for its quantity. What is unchanged since the last import changes nothing.
 * Another app's row changes only what it states. Our own export states everything, so its blanks clear.
 */
export function factsAfter(entry: Entry, stored: ItemFacts, last?: ItemFacts): ItemFacts {
  const { cells, facts: stated, kind } = entry.draft;
  const facts: Versions<ItemFacts> = { stored, row: entry.facts, last };
  // A cell that could not be read overwrites nothing, and is not worth a field beside what is stored.
  const unread = [...IDENTIFIERS, 'acquiredOn' as const].filter((target) => cells.fieldFor(target));
  const known: Values = { ...stored, ...stored.details, ...stored.private };
  const needless = unread.filter((target) => known[target]).map((target) => cells.fieldFor(target));
  const keysOf = ({ row, stored }: Versions): string[] =>
    Object.keys(entry.outline.exportedId ? { ...stored, ...row } : row).filter(
      (key) => !unread.some((target) => target === key),
    );

  const plain = within(facts, (all) => Object.fromEntries(PLAIN_FACTS.map((fact) => [fact, all[fact]])));
  const isStated = (fact: string): boolean =>
    Boolean(entry.outline.exportedId) ||
    (stated as Values)[fact] !== undefined ||
    Boolean(fact === 'category' && kind && last);
  const details = within(facts, (all) => all.details);
  const secrets = within(facts, ({ private: { fields, ...rest } }) => rest);
  const own = within(facts, (all) => all.private.fields);
  // A cell that is now understood, or now says nothing, takes its field away.
  const outgrown = cells.filledNames().filter((name) => own.last?.[name] === own.stored[name]);
  const fields = updated(
    own,
    [...keysOf(own), ...outgrown].filter((name) => !needless.includes(name)),
  );
  const count = Object.keys(fields).length;
  return {
    ...BLANK_FACTS,
    ...updated(plain, keysOf(plain).filter(isStated)),
    quantity: stored.quantity,
    details: updated(details, keysOf(details)),
    private: {
      ...withOneCurrency(updated(secrets, keysOf(secrets)), secrets),
      ...(count > 0 && {
        fields: (count > ITEM_LIMITS.ownFields ? own.stored : fields) as PrivateFacts['fields'],
      }),
    },
  };
}

export function statesQuantity({ outline, quantities }: Entry, { last }: Match): boolean {
  return (
    outline.quantity !== undefined ||
    quantities.length > 1 ||
    Boolean(outline.exportedId ?? last?.said.countsRows)
  );
}

/** A file says how many there were when it was written. What was sold or moved since stays so. */
export function quantityAfter(entry: Entry, match: Match, stored: number): number {
  const { item, last, byId } = match;
  const { pieces, outline } = entry;
  if (!statesQuantity(entry, match)) return stored;
  const before = last?.said.quantity ?? (byId ? outline.exported?.quantity : undefined);
  if (before === undefined) return pieces <= stored ? pieces : Math.max(stored, pieces - item.piecesGone);
  // A row that still lists a piece never takes the last one.
  return Math.min(ITEM_LIMITS.quantity, Math.max(stored + pieces - before, Math.min(stored, pieces, 1)));
}
