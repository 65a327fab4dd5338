import { z } from 'zod';
import { Id, text } from '../core/common.ts';
import { DETAIL_KEYS } from './item_fields.ts';
import { Item, ITEM_LIMITS } from './items.ts';
import { MAX_PHOTO_BYTES, MediaUrl } from '../core/media.ts';
import { areaOf, isConvex, type Quad } from './quads.ts';
import { defineRoutes } from '../core/route.ts';
import { Suggestion } from './suggestion.ts';

export const SCAN_LIMITS = { pageEdge: 4096, cuts: 100, matches: 5 } as const;

const SMALLEST_CUT = 0.0005;

export function canBeCut(corners: Quad): boolean {
  return isConvex(corners) && areaOf(corners) >= SMALLEST_CUT;
}

const Fraction = z.number().min(0).max(1);
const Corner = z.tuple([Fraction, Fraction]);
export const Corners = z.tuple([Corner, Corner, Corner, Corner]);

export const Cut = z.object({ corners: Corners, url: z.string() });
export type Cut = z.infer<typeof Cut>;

export const Scan = z.object({ cuts: z.array(Cut), width: z.int(), height: z.int() });
export type Scan = z.infer<typeof Scan>;

/** Outlines travel in the query string, since the body is the page itself. */
export function writeOutlines(outlines: readonly Quad[]): string {
  return outlines
    .map((corners) =>
      corners
        .flat()
        .map((value) => value.toFixed(4))
        .join('_'),
    )
    .join('~');
}

const OUTLINE_HINT = 'Give four corners from 0 to 1, clockwise, around a part of the photo.';

const Outlines = z
  .string()
  .transform((written) =>
    written.split('~').map((outline) => {
      const values = outline.split('_').map(Number.parseFloat);
      return Array.from({ length: Math.ceil(values.length / 2) }, (_, at) =>
        values.slice(at * 2, at * 2 + 2),
      );
    }),
  )
  .pipe(
    z
      .array(Corners.refine(canBeCut, OUTLINE_HINT))
      .max(SCAN_LIMITS.cuts, `A photo gives at most ${SCAN_LIMITS.cuts} cuts.`),
  )
  .describe(
    'Cuts these outlines instead of finding them: eight numbers joined by "_", outlines joined by "~".',
  );

export const MatchQuestion = z
  .object({
    url: MediaUrl,
    title: text(ITEM_LIMITS.detail),
    details: z.partialRecord(z.enum(DETAIL_KEYS), z.coerce.string<string>().pipe(text(ITEM_LIMITS.detail))),
    barcode: text(40),
    exceptItemId: Id,
  })
  .partial()
  .refine(({ url, title, barcode }) => url || title || barcode, 'Give a photo, a title or a barcode.');
export type MatchQuestion = z.output<typeof MatchQuestion>;

export const Match = z.object({
  item: Item,
  verdict: z.enum(['owned', 'similar']),
  by: z.enum(['picture', 'title', 'barcode', 'print']),
  /** The item's photo that matched, or else its first. */
  photoUrl: z.string().nullable(),
  collectionName: z.string(),
});
export type Match = z.infer<typeof Match>;

export const Matches = z.object({
  matches: z.array(Match),
  /** How many of the asker's photos could not be searched yet, just after a large import. */
  unreadPhotos: z.int(),
  named: Suggestion.optional(),
});
export type Matches = z.infer<typeof Matches>;

export const takesPhoto = {
  method: 'POST',
  access: 'member',
  upload: { maxBytes: MAX_PHOTO_BYTES },
  slow: true,
} as const;

export const scanRoutes = defineRoutes('scans', {
  scan: {
    ...takesPhoto,
    path: '/scans',
    summary: 'Cut the pieces out of a photo, in reading order',
    query: z.object({ outlines: Outlines.optional() }),
    body: z.object({ url: MediaUrl }),
    response: Scan,
  },
  match: {
    ...takesPhoto,
    path: '/items/matches',
    summary: 'Your own items that a photo, a title or a barcode may be, best first',
    query: z.object({
      named: z
        .union([z.boolean(), z.stringbool()])
        .optional()
        .describe('Also says what the piece in the photo is.'),
    }),
    body: MatchQuestion,
    response: Matches,
  },
  readBarcode: {
    ...takesPhoto,
    path: '/scans/barcode',
    summary: 'The UPC or EAN in a photo, with its add-on',
    response: z.object({ code: z.string().nullable() }),
  },
});
