import { hash } from 'node:crypto';
import type { ItemFacts } from '@vitrine/domain/collections/item_facts';
import { numberOf } from '@vitrine/domain/collections/item_fields';
import { isSpoiled, isSpoiledFrom } from '../reading/spoiled_cells.ts';
import type { Entry } from './entries.ts';
import type { KnownItem, RememberedRow } from './known_items.ts';
import { copyKey, identityIn, isSameCopy, purchaseKey, stateKey } from './likeness.ts';

export interface Match {
  item: KnownItem;
  /** What the same row said the last time. */
  last?: RememberedRow;
  /** The row was exported from this very item. */
  byId?: boolean;
}

/** Keeps matching linear, however many items share a key without being the same. */
const TRIED_PER_KEY = 200;

function fingerprint(facts: ItemFacts, quantity: number): string {
  const sorted = (record: object | null = {}): unknown =>
    Object.entries(record ?? {}).sort(([a], [b]) => (a < b ? -1 : 1));
  const { fields, ...rest } = facts.private;
  const { title, condition, year, barcode, details, grade } = facts;
  return hash(
    'sha1',
    JSON.stringify([title, condition, year, quantity, barcode, [details, grade, rest, fields].map(sorted)]),
  );
}

const asLastRead = ({ item, last }: Match): ItemFacts => last?.said ?? item;

function keyWithoutNumber(facts: ItemFacts): string {
  const { set, name, variant, language } = identityIn(facts);
  return [set, name, variant, language, stateKey(facts)].join('\n');
}

function hasSpoiledNumberOf({ item }: Match, { facts }: Entry): boolean {
  const cells = Object.values(facts.private.fields ?? {}).filter(isSpoiled);
  return !numberOf(facts.details) && cells.some((cell) => isSpoiledFrom(numberOf(item.details) ?? '', cell));
}

/** Spares, and what an item's own export once said, must not take a row from the item that the row made. */
const isSecondary = ({ item, last }: Match): boolean =>
  last ? last.said.exportedId === item.id : item.isSpare;

/** Where a row looks, in turn. A file may list the same piece in two binders, so where it was imported to comes first. */
const HOMES: ((candidate: Match) => string | undefined)[] = [
  (candidate) => (isSecondary(candidate) ? undefined : (candidate.last ?? candidate.item).collectionId),
  ({ item }) => item.collectionId,
];

/** Pairs entries with candidates, each at most once, in passes from the surest sign to the weakest. */
class Matcher {
  readonly matches = new Map<Entry, Match>();
  readonly #taken = new Set<KnownItem | RememberedRow>();

  isFree({ item, last }: Match): boolean {
    return !this.#taken.has(last ?? item);
  }

  take(entry: Entry, match: Match): void {
    this.matches.set(entry, match);
    this.#taken.add(match.last ?? match.item);
    if (match.byId) for (const part of [match.item, ...match.item.rows]) this.#taken.add(part);
  }

  pass(
    [entries, candidates]: [Entry[], Match[]],
    ofCandidate: (candidate: Match) => string | undefined,
    ofEntry: (entry: Entry) => string | undefined,
    fits: (candidate: Match, entry: Entry) => boolean = () => true,
  ): void {
    const open = entries.filter((entry) => !this.matches.has(entry));
    const free = open.length > 0 ? candidates.filter((candidate) => this.isFree(candidate)) : [];
    if (free.length === 0) return;
    const waiting = Map.groupBy(free.reverse(), ofCandidate);
    for (const entry of open) {
      const queue = waiting.get(ofEntry(entry) ?? '') ?? [];
      const match = queue.slice(-TRIED_PER_KEY).findLast((candidate) => fits(candidate, entry));
      if (!match) continue;
      queue.splice(queue.lastIndexOf(match), 1);
      this.take(entry, match);
    }
  }
}

function matchByIds(matcher: Matcher, entries: Entry[], items: KnownItem[]): void {
  const byId = new Map(
    items.flatMap((item) => [item.id, ...item.formerIds].map((id) => [id, item] as const)),
  );
  for (const entry of entries) {
    const { exportedId = '', exported } = entry.outline;
    const item = byId.get(exportedId);
    // A row that was copied, id and all, is a new item.
    byId.delete(exportedId);
    const last = item?.rows.find(
      ({ said }) => said.exportedId === exportedId && said.exportStamp === exported?.text,
    );
    if (item) matcher.take(entry, { item, last, byId: true });
  }
}

/** Repeated rows may stand for items that are still apart. Each of those gets a row back. */
function shareRepeats(matcher: Matcher, [entries, candidates]: [Entry[], Match[]]): void {
  const repeated = entries.filter((entry) => entry.quantities.length > 1 && matcher.matches.has(entry));
  const free = repeated.length > 0 ? candidates.filter((candidate) => matcher.isFree(candidate)) : [];
  const waiting = Map.groupBy(free, (candidate) => purchaseKey(asLastRead(candidate)));
  for (const entry of repeated) {
    const twins = (waiting.get(purchaseKey(entry.facts)) ?? []).splice(1 - entry.quantities.length);
    const all = [
      matcher.matches.get(entry) as Match,
      ...twins.filter((twin) => isSameCopy(asLastRead(twin), entry.facts)),
    ];
    const [first, ...others] = all.sort((a, b) => asLastRead(a).quantity - asLastRead(b).quantity);
    entry.quantities.sort((a, b) => a - b);
    for (const twin of others.reverse()) matcher.take(entry.splitOff(), twin);
    matcher.take(entry, first as Match);
  }
}

/**
 * A Vitrine ID finds its item anywhere. Other rows look among the items that are in their collection, or that were
 * imported into it. Exact twins go first, so that reordering a file changes nothing.
 */
export function matchEntries(entries: Entry[], items: KnownItem[]): Map<Entry, Match> {
  const matcher = new Matcher();
  if (items.length === 0) return matcher.matches;
  matchByIds(matcher, entries, items);
  const all = items.flatMap((item): Match[] =>
    item.rows.length > 0 ? item.rows.map((last) => ({ item, last })) : [{ item }],
  );
  const byDestination = Map.groupBy(entries, ({ destination }) => destination.id);
  for (const homeOf of HOMES)
    for (const [home, candidates] of Map.groupBy(all, homeOf)) {
      const sides: [Entry[], Match[]] = [byDestination.get(home ?? '') ?? [], candidates];
      const byKey = (key: (facts: ItemFacts) => string, factsOf: (match: Match) => ItemFacts): void =>
        matcher.pass(
          sides,
          (match) => key(factsOf(match)),
          ({ facts }) => key(facts),
          (match, { facts }) => isSameCopy(factsOf(match), facts),
        );
      matcher.pass(
        sides,
        (match) => fingerprint(asLastRead(match), asLastRead(match).quantity),
        ({ facts, pieces }) => fingerprint(facts, pieces),
      );
      matcher.pass(
        sides,
        ({ last }) => last?.said.exportedId,
        ({ outline }) => outline.exportedId,
      );
      byKey(purchaseKey, asLastRead);
      byKey(copyKey, asLastRead);
      byKey(copyKey, ({ item }) => item);
      matcher.pass(
        sides,
        ({ item }) => keyWithoutNumber(item),
        ({ facts }) => keyWithoutNumber(facts),
        hasSpoiledNumberOf,
      );
      shareRepeats(matcher, sides);
    }
  return matcher.matches;
}
