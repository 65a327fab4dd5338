import { compareBarcodes, formatBarcode, parseBarcode } from '@vitrine/domain/collections/barcodes';
import { groupOf, numberOf } from '@vitrine/domain/collections/item_fields';
import { comparePieces } from '@vitrine/domain/collections/identity';
import { SCAN_LIMITS, type Match, type Matches, type MatchQuestion } from '@vitrine/domain/collections/scans';
import type { Identified } from '@vitrine/domain/collections/naming';
import type { Suggestion } from '@vitrine/domain/collections/suggestion';
import { itemView } from '#features/collections/public.ts';
import { damagedPhoto } from '#features/media/public.ts';
import type { Context } from '#platform/context.ts';
import { detailsOf, tallyFingerprints } from './fingerprint_repository.ts';
import { catchUp } from './fingerprint_service.ts';
import {
  itemsWithBarcode,
  itemsWithIds,
  itemsWithPhotos,
  itemsWithTitle,
  photosInStock,
  type Asker,
  type OwnItem,
} from './item_repository.ts';
import { layoutIndexOf } from './layout_index.ts';
import { suspectsAmong } from './layouts.ts';
import type { AskedPhoto } from './scan_service.ts';
import { vision } from './workers.ts';

interface Found extends Pick<Match, 'verdict' | 'by'> {
  row: OwnItem;
  mediaId?: string;
}

async function byPicture(
  ctx: Context,
  asker: Asker,
  { bytes, file }: AskedPhoto,
): Promise<{ found: Found[]; unread: number }> {
  await catchUp(ctx, asker.ownerId);
  const { serialSum, unread } = await tallyFingerprints(ctx.db, asker.ownerId);
  const { layouts, mediaIds } = await layoutIndexOf(ctx, asker.ownerId, serialSum);
  if (mediaIds.length === 0) return { found: [], unread };
  const shortlist = await vision(ctx, asker.ownerId, 'shortlist', { bytes, layouts });
  if (!shortlist) throw damagedPhoto(file);

  const likely = shortlist.likely.map(({ index, view }) => ({ photo: mediaIds[index] ?? '', view }));
  const inStock = await photosInStock(
    ctx.db,
    asker,
    likely.map(({ photo }) => photo),
  );
  const listed = suspectsAmong(likely.filter(({ photo }) => inStock.has(photo)));
  const details = await detailsOf(
    ctx.db,
    asker.ownerId,
    listed.map(({ photo }) => photo),
  );
  const suspects = listed.flatMap(({ photo, view }) => {
    const detail = details.get(photo);
    return detail ? [{ photo, view, detail }] : [];
  });
  const alike = await vision(ctx, asker.ownerId, 'verify', { views: shortlist.views, suspects });
  const rows =
    alike.length > 0
      ? await itemsWithPhotos(
          ctx.db,
          asker,
          alike.map(({ photo }) => photo),
        )
      : [];
  const found = alike.flatMap(({ photo, verdict }) =>
    rows
      .filter((row) => row.photoIds.includes(photo))
      .map((row): Found => ({ row, verdict, by: 'picture', mediaId: photo })),
  );
  return { found, unread };
}

async function byTitle(ctx: Context, asker: Asker, { title, details = {} }: MatchQuestion): Promise<Found[]> {
  if (!title) return [];
  const rows = await itemsWithTitle(ctx.db, asker, title, [groupOf(details) ?? '', numberOf(details) ?? '']);
  const judged = rows.map((row) => ({ row, facts: comparePieces({ title, details }, row) }));
  return (['same', 'compatible', 'different'] as const).flatMap((wanted) =>
    judged
      .filter(({ facts }) => facts === wanted)
      .map(({ row }): Found => ({ row, verdict: wanted === 'same' ? 'owned' : 'similar', by: 'title' })),
  );
}

async function byBarcode(ctx: Context, asker: Asker, { barcode }: MatchQuestion): Promise<Found[]> {
  if (!barcode) return [];
  const parsed = parseBarcode(barcode);
  const [main, whole] = parsed
    ? [formatBarcode({ ...parsed, addOn: '' }), formatBarcode(parsed)]
    : [barcode, barcode];
  return (await itemsWithBarcode(ctx.db, asker, main, whole)).flatMap((row): Found[] => {
    const likeness = compareBarcodes(barcode, row.barcode ?? '');
    return likeness === 'different'
      ? []
      : [{ row, verdict: likeness === 'same' ? 'owned' : 'similar', by: 'barcode' }];
  });
}

async function byPrint(
  ctx: Context,
  asker: Asker,
  named: Suggestion,
): Promise<{ found: Found[]; named: Suggestion }> {
  const rows = await itemsWithIds(
    ctx.db,
    asker,
    named.copies.map(({ item }) => item.id),
  );
  return {
    named,
    found: rows.map((row) => ({ row, verdict: named.sure ? 'owned' : 'similar', by: 'print' })),
  };
}

function matchView(ctx: Context, { row, mediaId, verdict, by }: Found): Match {
  const item = itemView(ctx, row.ownerId, row);
  const photoUrl = item.photoUrls[mediaId ? row.photoIds.indexOf(mediaId) : 0] ?? null;
  return { item, verdict, by, photoUrl, collectionName: row.collectionName };
}

/** Searches only the asker's own items, and changes nothing. */
export async function findMatches(
  ctx: Context,
  ownerId: string,
  question: MatchQuestion,
  photo?: AskedPhoto,
  naming?: Promise<Identified>,
): Promise<Matches> {
  const asker = { ownerId, exceptItemId: question.exceptItemId };
  const [pictured, coded, titled, printed] = await Promise.all([
    photo && byPicture(ctx, asker, photo),
    byBarcode(ctx, asker, question),
    byTitle(ctx, asker, question),
    naming?.then(({ suggestions: [named] }) => named && byPrint(ctx, asker, named)),
  ]);
  const { owned = [], similar = [] } = Object.groupBy(
    [...(pictured?.found ?? []), ...coded, ...titled, ...(printed?.found ?? [])],
    (found) => found.verdict,
  );
  const bestOfEach = [...Map.groupBy([...owned, ...similar], ({ row }) => row.id).values()].flatMap((all) =>
    all.slice(0, 1),
  );
  return {
    matches: bestOfEach.slice(0, SCAN_LIMITS.matches).map((found) => matchView(ctx, found)),
    unreadPhotos: pictured?.unread ?? 0,
    named: printed?.named,
  };
}
