import { z } from 'zod';
import { Id } from '../core/common.ts';
import { MediaUrl } from '../core/media.ts';
import { defineRoutes } from '../core/route.ts';
import { NewItemInPocket } from './items.ts';
import { SCAN_LIMITS, takesPhoto } from './scans.ts';
import { Suggestion } from './suggestion.ts';

export const Identified = z.object({
  suggestions: z.array(Suggestion),
  /** The quarter turns clockwise that bring the photo the right way up. */
  turns: z.int(),
});
export type Identified = z.infer<typeof Identified>;

const several = <Entry extends z.ZodType>(entry: Entry): z.ZodDefault<z.ZodArray<Entry>> =>
  z.array(entry).max(SCAN_LIMITS.cuts).default([]);

const changes = {
  photos: several(z.object({ itemId: Id, url: MediaUrl })).describe('First photos for items that have none.'),
  oneMoreOf: several(Id).describe('Items whose quantity rises by one, each time that they are named.'),
};

export const ScannedPieces = z.object({ items: several(NewItemInPocket), ...changes });
export type ScannedPieces = z.output<typeof ScannedPieces>;

export const AddedPieces = z.object({ itemIds: several(Id), ...changes });
export type AddedPieces = z.output<typeof AddedPieces>;

export const namingRoutes = defineRoutes('scans', {
  identify: {
    ...takesPhoto,
    path: '/items/identify',
    summary: 'What the piece in a photo is, by its print or its barcode, best first',
    body: z
      .object({ url: MediaUrl, barcode: z.string().max(40) })
      .partial()
      .refine(({ url, barcode }) => url || barcode, 'Give a photo or a barcode.'),
    response: Identified,
  },
  add: {
    method: 'POST',
    path: '/scans/pieces',
    summary: 'Add scanned pieces as new items, first photos and further copies, all or nothing',
    access: 'member',
    body: ScannedPieces,
    response: AddedPieces,
  },
  undo: {
    method: 'POST',
    path: '/scans/pieces/undo',
    summary: 'Take back added pieces or paired photos, except what has been changed since',
    access: 'member',
    body: AddedPieces,
    response: z.object({ kept: z.int() }),
  },
});
