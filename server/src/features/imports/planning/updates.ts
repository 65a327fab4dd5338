import { isDeepStrictEqual } from 'node:util';
import { ITEM_FACTS, type ItemFacts } from '@vitrine/domain/collections/item_facts';
import { pick } from '@vitrine/domain/core/records';
import { countOf } from '@vitrine/domain/core/wording';
import type { Entry } from './entries.ts';
import type { RememberedRow } from './known_items.ts';
import type { Match } from './matching.ts';
import type { Steps } from './plan_file.ts';
import { HELD_REASON, type Tally } from './tally.ts';
import { factsAfter, quantityAfter, statesQuantity } from './updating.ts';
import { datedValuesRemark } from './values.ts';

/** What to remember of a row, unless that is known already. A file with fewer columns forgets nothing. */
function rowToRemember(entry: Entry, match: Match, changesItem: boolean): RememberedRow[] {
  const { item, last, byId } = match;
  const { exportedId, exported } = entry.outline;
  // A dated export says itself what it started from.
  if (byId && exported && !last && !changesItem) return [];
  const quantity = statesQuantity(entry, match)
    ? entry.pieces
    : (last?.said.quantity ?? item.quantity + item.piecesGone);
  const facts = { ...(last ? factsAfter(entry, last.said, last.said) : entry.facts), quantity };
  if (last && isDeepStrictEqual(facts, pick(last.said, ITEM_FACTS))) return [];
  return [
    {
      itemId: item.id,
      rowKey: last?.rowKey ?? (byId ? `${exportedId} ${exported?.text ?? ''}` : item.id),
      collectionId: last?.collectionId ?? item.collectionId,
      said: { ...entry.said, ...facts },
    },
  ];
}

/** Works out what matched rows do to their items. An item that was combined takes the changes of all its rows. */
export function planUpdates(matches: Map<Entry, Match>, tally: Tally, steps?: Steps): void {
  let behind = 0;
  let revaluedOn: string | undefined;
  for (const [item, rows] of Map.groupBy(matches, ([, match]) => match.item)) {
    let after: ItemFacts = pick(item, ITEM_FACTS);
    const changing: Entry[] = [];
    for (const [entry, match] of rows) {
      const next = {
        ...factsAfter(entry, after, match.last?.said),
        quantity: quantityAfter(entry, match, after.quantity),
      };
      if (isDeepStrictEqual(next, after)) tally.same++;
      else changing.push(entry);
      after = next;
    }
    if (rows.reduce((sum, [{ pieces }]) => sum + pieces, 0) > after.quantity) behind++;
    if (changing.length > 0 && item.heldPieces > 0) {
      for (const entry of changing) tally.skipEntry(entry, HELD_REASON);
      continue;
    }
    const remembered = steps
      ? rows.flatMap(([entry, match]) => rowToRemember(entry, match, changing.includes(entry)))
      : [];
    if (changing.length === 0) {
      for (const row of remembered) steps?.remember(row);
      continue;
    }
    tally.change(item, after.quantity);
    const quantities = changing.flatMap((entry) => entry.quantities);
    const valueOn =
      after.private.valueCents === item.private.valueCents ? undefined : changing[0]?.reading.valuesOn;
    revaluedOn ??= valueOn;
    steps?.change({ ...after, id: item.id, whileQuantity: item.quantity, quantities, remembered, valueOn });
  }
  if (revaluedOn) tally.remarks.push(datedValuesRemark(revaluedOn));
  if (behind > 0)
    tally.remarks.push(
      `For ${countOf(behind, 'item')}, the file counts pieces that have been sold, moved or taken off since. They are not added again.`,
    );
}
