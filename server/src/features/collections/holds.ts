import { countOf, namesOf } from '@vitrine/domain/core/wording';
import type { Db } from '#platform/database/connection.ts';
import { conflict } from '#platform/http/errors.ts';
import { holdsOn } from './stock/hold_repository.ts';
import type { Hold } from './stock/tables.ts';

export interface Holdable {
  id: string;
  title: string;
  heldPieces: number;
}

const MAX_NAMED = 100;

/** Refuses a change to items that listings or accepted offers hold, and names those in the way. */
export async function refuseIfHeld(db: Db, items: readonly Holdable[], change: string): Promise<void> {
  const held = items.filter((item) => item.heldPieces > 0);
  if (held.length === 0) return;
  const titles = new Map(held.slice(0, MAX_NAMED).map(({ id, title }) => [id, title]));
  const holds = await holdsOn(db, [...titles.keys()]);
  const holders = (kind: Hold['holderKind']): { id: string; title?: string }[] =>
    holds
      .filter((hold) => hold.holderKind === kind)
      .map((hold) => ({ id: hold.holderId, title: titles.get(hold.itemId) }));
  const [listings, offers] = [holders('listing'), holders('offer')];
  const subject = `${namesOf([...titles.values()], held.length)} ${held.length === 1 ? 'is' : 'are'}`;
  const promised = listings.length > 0 ? 'listed or promised' : 'promised';
  const state = offers.length > 0 ? `${promised} in an accepted offer` : 'listed in the marketplace';
  throw conflict('held_by_listing', `You cannot ${change} while ${subject} ${state}.`, { listings, offers });
}

/** The pieces of an item that nothing holds are free to go. */
export async function requireHeldToStay(db: Db, item: Holdable, piecesLeft: number): Promise<void> {
  if (piecesLeft < item.heldPieces)
    await refuseIfHeld(db, [item], `go below ${countOf(item.heldPieces, 'piece')}`);
}
