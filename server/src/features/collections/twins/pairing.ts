import { groupByPiece } from '@vitrine/domain/collections/identity';
import { DETAIL_KEYS, type DetailKey } from '@vitrine/domain/collections/item_fields';
import { ITEM_LIMITS } from '@vitrine/domain/collections/items';
import { flatMapYielding } from '#platform/work/yielding.ts';
import type { Lookalike } from './repository.ts';
import type { Join } from './tables.ts';

export interface Twins {
  /** As it is once the others have joined it. */
  survivor: Lookalike;
  joins: Join[];
}

const IN_IDENTITY: DetailKey[] = [
  'game',
  'set',
  'series',
  'line',
  'number',
  'issue',
  'boxNumber',
  'variant',
  'language',
];
const OTHER_DETAILS = DETAIL_KEYS.filter((key) => !IN_IDENTITY.includes(key));

/** Takes an item into the survivor, unless a tag, a photo, a price or a promise would be lost. */
function absorb(survivor: Lookalike, item: Lookalike): Join | undefined {
  const tags = item.tags.filter((tag) => !survivor.tags.includes(tag));
  const photoIds = item.photoIds.filter((id) => !survivor.photoIds.includes(id));
  // An asking price means nothing outside For Sale.
  const price =
    item.forSale && item.askingPriceCents !== survivor.askingPriceCents ? item.askingPriceCents : null;
  if (
    item.heldPieces > 0 ||
    (survivor.heldPieces > 0 && tags.length + photoIds.length > 0) ||
    (price !== null && survivor.askingPriceCents !== null) ||
    survivor.tags.length + tags.length > ITEM_LIMITS.tags ||
    survivor.photoIds.length + photoIds.length > ITEM_LIMITS.photos ||
    survivor.quantity + item.quantity > ITEM_LIMITS.quantity
  )
    return undefined;
  survivor.tags.push(...tags);
  survivor.photoIds.push(...photoIds);
  survivor.askingPriceCents ??= price;
  survivor.quantity += item.quantity;
  const { id, rootId, quantity: pieces } = item;
  return { id, itemId: survivor.id, rootId, pieces, gained: { tags, photoIds, askingPriceCents: price } };
}

/** How many items that could not be joined are still tried as a home for the next. */
const OPEN_HOMES = 20;

function joinCopies(items: Lookalike[]): Twins[] {
  const homes: Twins[] = [];
  for (const item of items) {
    const isTaken = homes.slice(-OPEN_HOMES).some(({ survivor, joins }) => {
      const join = absorb(survivor, item);
      return join && joins.push(join);
    });
    if (!isTaken) homes.push({ survivor: item, joins: [] });
  }
  return homes.filter(({ joins }) => joins.length > 0);
}

/** Of twins, the one that survives is held, or else has not just arrived, or else is the oldest. */
export function pairTwins(
  lookalikes: Lookalike[],
  arrivals: ReadonlySet<string> = new Set(),
): Promise<Twins[]> {
  const rank = (item: Lookalike): number => (item.heldPieces > 0 ? 0 : arrivals.has(item.id) ? 2 : 1);
  const alike = Map.groupBy(
    lookalikes.toSorted((a, b) => rank(a) - rank(b)),
    ({ groupId, details }) => JSON.stringify([groupId, OTHER_DETAILS.map((key) => details[key])]),
  );
  return flatMapYielding(alike.values(), (items) => groupByPiece(items).flatMap(joinCopies));
}
