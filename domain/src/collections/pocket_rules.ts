import { formatCount } from '../core/wording.ts';

export const POCKETS_PER_PAGE = [4, 9, 12] as const;
export type PocketsPerPage = (typeof POCKETS_PER_PAGE)[number];

export const PAGE_COLUMNS: Record<PocketsPerPage, number> = { 4: 2, 9: 3, 12: 4 };

/** The highest pocket that can be asked for. */
export const MAX_POCKET = 999_999;

/** Pages count from 1, and pockets from 0. */
export const pageOfPocket = (pocket: number, perPage: number): number => Math.floor(pocket / perPage) + 1;

export const firstPocketOf = (page: number, perPage: number): number => (page - 1) * perPage;

export function pageCountOf({
  pocketCount,
  pocketsPerPage,
}: {
  pocketCount: number;
  pocketsPerPage: number;
}): number {
  return Math.max(1, Math.ceil(pocketCount / pocketsPerPage));
}

/** "page 12, pocket 5" */
export function pocketLabel(pocket: number, perPage: number): string {
  return `page ${pageOfPocket(pocket, perPage)}, pocket ${(pocket % perPage) + 1}`;
}

/** The page that a link names, or the nearest that exists. */
export function askedPage(asked: string | undefined, pageCount = MAX_POCKET): number {
  return Math.min(pageCount, Math.max(1, Math.trunc(Number(asked)) || 1));
}

/** "Page 2 of 8", or "Pages 1–2 of 8" for a spread. */
export function openPagesLabel(first: number, pages: number, pageCount: number): string {
  const last = Math.min(first + pages - 1, pageCount);
  const open =
    last > first ? `Pages ${formatCount(first)}–${formatCount(last)}` : `Page ${formatCount(first)}`;
  return `${open} of ${formatCount(pageCount)}`;
}

export interface Placement {
  itemId: string;
  pocket: number;
}

/**
 * Makes the moves in turn. Whatever is in a pocket takes the place of the item that comes.
 * `placed` must hold the items that move, and whatever is in the pockets that they name.
 */
export function swapped(placed: readonly Placement[], moves: readonly Placement[]): Placement[] {
  const pocketOf = new Map(placed.map(({ itemId, pocket }) => [itemId, pocket]));
  const itemIn = new Map<number, string | undefined>(placed.map(({ itemId, pocket }) => [pocket, itemId]));
  for (const { itemId, pocket } of moves) {
    const from = pocketOf.get(itemId);
    if (from === undefined) continue;
    const displaced = itemIn.get(pocket);
    if (displaced) pocketOf.set(displaced, from);
    pocketOf.set(itemId, pocket);
    itemIn.set(from, displaced).set(pocket, itemId);
  }
  return [...pocketOf].map(([itemId, pocket]) => ({ itemId, pocket }));
}

/**
 * Puts an item in a pocket. Those in its way slide towards the pocket that it left, as far as the nearest gap.
 * `placed` must hold everything between the two pockets. Gives only what moves.
 */
export function inserted(placed: readonly Placement[], item: Placement, to: number): Placement[] {
  const itemIn = new Map(placed.map(({ itemId, pocket }) => [pocket, itemId]));
  itemIn.delete(item.pocket);
  const step = Math.sign(item.pocket - to);
  const moves: Placement[] = [];
  let itemId: string | undefined = item.itemId;
  for (let pocket = to; itemId; pocket += step) {
    moves.push({ itemId, pocket });
    itemId = itemIn.get(pocket);
  }
  return moves;
}
