import { numberKey, variantKey } from '@vitrine/domain/collections/identity_keys';
import type { Identified } from '@vitrine/domain/collections/naming';
import type { Suggestion } from '@vitrine/domain/collections/suggestion';
import { itemView } from '#features/collections/public.ts';
import { areWanted } from '#features/wants/public.ts';
import type { Context } from '#platform/context.ts';
import type { OwnItem } from '../item_repository.ts';
import { claimAskedPhoto, type AskedBytes } from '../scan_service.ts';
import { findPrintings } from './candidates.ts';
import { cluesIn, withBarcode, type Clues } from './clues/clues.ts';
import { withoutBlanks } from './clues/words.ts';
import { totalOf } from './lookup.ts';
import { cluesOfPhoto, readClues } from './photo_clues.ts';
import { seenIdentity, type Printing } from './printings.ts';
import { rank } from './ranking.ts';
import { pageOf } from './recent_pages.ts';

const MOST_COPIES = 12;
/** On each side, in reading order. */
const NEIGHBOURS = 8;

async function setsOfNeighbours(ctx: Context, viewerId: string, mediaId: string): Promise<string[]> {
  const ids = [...(pageOf(ctx, mediaId)?.outlines.keys() ?? [])];
  const nearby = ids.filter((id, at) => id !== mediaId && Math.abs(at - ids.indexOf(mediaId)) <= NEIGHBOURS);
  const sets = [];
  for (const read of await Promise.allSettled(nearby.map((id) => cluesOfPhoto(ctx, viewerId, id)))) {
    if (read.status === 'rejected') continue;
    const { clues } = read.value;
    const { printings, isFirstSure } = rank(await findPrintings(ctx, viewerId, clues), clues);
    if (isFirstSure && printings[0]) sets.push(seenIdentity(printings[0]).set);
  }
  return sets;
}

/** One that awaits a photo comes first, and then the ordinary printing. */
function likelinessOf({ photoIds, details }: OwnItem): number {
  return 2 * Number(photoIds.length === 0) + Number(['', 'normal'].includes(variantKey(details.variant)));
}

function suggestionView(ctx: Context, printing: Printing, clues: Clues): Omit<Suggestion, 'sure' | 'wanted'> {
  const { title, category, details, year, printedTotal, tracked = false } = printing;
  const { grade, certificate, barcode } = clues;
  const hasReadNumber = numberKey(details.number) === numberKey(clues.details.number);
  const copies = printing.copies.toSorted((a, b) => likelinessOf(b) - likelinessOf(a)).slice(0, MOST_COPIES);
  return {
    title,
    category,
    details: withoutBlanks({ language: clues.details.language, ...details }),
    year: year ?? clues.year,
    printedTotal: printedTotal ?? (hasReadNumber ? totalOf(clues.details.number) : null) ?? undefined,
    grade,
    certificate,
    barcode,
    itemId: copies[0]?.id,
    copies: copies.map((row) => ({
      item: itemView(ctx, row.ownerId, row),
      collectionName: row.collectionName,
      forSale: row.mode === 'for_sale',
    })),
    fillsGap: tracked && copies.length === 0,
  };
}

/** Changes nothing, and draws only on what the asker may see. */
export async function identify(
  ctx: Context,
  viewerId: string,
  { url, photo, barcode }: { url?: string; photo?: AskedBytes; barcode?: string },
): Promise<Identified> {
  const mediaId = url && (await claimAskedPhoto(ctx, viewerId, url)).id;
  const read = mediaId
    ? await cluesOfPhoto(ctx, viewerId, mediaId)
    : photo && (await readClues(ctx, viewerId, photo));
  const printed = read?.clues ?? cluesIn([]);
  const clues = barcode ? withBarcode(printed, barcode) : printed;
  const found = await findPrintings(ctx, viewerId, clues);
  const alone = rank(found, clues);
  const pageMayHelp =
    mediaId && !alone.isFirstSure && alone.printings.some((printing) => seenIdentity(printing).set);
  const { printings, isFirstSure } = pageMayHelp
    ? rank(found, clues, await setsOfNeighbours(ctx, viewerId, mediaId))
    : alone;
  const wanted = await areWanted(ctx.db, viewerId, printings);
  return {
    suggestions: printings.map((printing, at) => ({
      ...suggestionView(ctx, printing, clues),
      sure: at === 0 && isFirstSure,
      wanted: wanted[at] ?? false,
    })),
    turns: printings.length > 0 && !clues.isOtherScript ? (read?.turns ?? 0) : 0,
  };
}
