import { hash } from 'node:crypto';
import { MODE_LABELS } from '@vitrine/domain/collections/collections';
import { KIND_COLORS, PALETTES } from '@vitrine/domain/core/palette';
import { LRUCache } from 'lru-cache';
import sharp, { type OverlayOptions } from 'sharp';
import { readStoredPhoto } from '#features/media/public.ts';
import type { Context } from '#platform/context.ts';
import { defineResource } from '#platform/resources.ts';
import { directionOf } from './runs.ts';
import type { Subject } from './subjects.ts';
import { typefaceFor, wrapText, type Lettering, type Typeface } from './typeface.ts';

export const SHARE_PICTURE = { width: 1200, height: 630 };

const MARGIN = 48;
const FRAME = SHARE_PICTURE.height - 2 * MARGIN;
const GAP = 14;
const TEXT = {
  left: 2 * MARGIN + FRAME,
  width: SHARE_PICTURE.width - 3 * MARGIN - FRAME,
  top: 140,
  height: 260,
};
const TITLE_SIZES = [72, 60, 50, 42, 34, 26];
/** In place of a name that cannot be drawn. */
const UNNAMED: Record<Subject['kind'], string> = {
  collection: 'A collection',
  item: 'A piece from a collection',
  user: 'A collector',
};
const LINE_HEIGHT = 1.15;
const CACHE_BYTES = 32 * 1024 * 1024;

const write = ({ outline }: Lettering, left: number, baseline: number, color: string): string =>
  `<path transform="translate(${left} ${baseline})" fill="${color}" d="${outline}"/>`;

const box = (
  left: number,
  top: number,
  width: number,
  height: number,
  fill: string,
  stroke = 'none',
): string =>
  `<rect x="${left}" y="${top}" width="${width}" height="${height}" fill="${fill}" stroke="${stroke}" stroke-width="4"/>`;

/** At the largest size that shows all of it. */
function setTitle(face: Typeface, title: string): { size: number; lines: Lettering[] } {
  let setting = { size: 0, lines: [] as string[] };
  for (const size of TITLE_SIZES) {
    setting = { size, lines: wrapText(title, (line) => face.letter(line, size).width <= TEXT.width) };
    if (setting.lines.length * size * LINE_HEIGHT <= TEXT.height) break;
  }
  return {
    ...setting,
    lines: setting.lines.map((line) => face.letter(line, setting.size, directionOf(title))),
  };
}

function oneLine(face: Typeface, text: string, size: number): Lettering {
  const drawable = face.drawable(text);
  return face.letter(drawable, size * Math.min(1, TEXT.width / face.letter(drawable, size).width));
}

function drawBadge(face: Typeface, label: string, top: number): string {
  const forSale = label === MODE_LABELS.for_sale;
  const lettering = face.letter(label, 28);
  return (
    box(
      TEXT.left + 2,
      top,
      lettering.width + 36,
      52,
      forSale ? PALETTES.light.card : PALETTES.light.onCard,
      PALETTES.light.trim,
    ) + write(lettering, TEXT.left + 20, top + 36, forSale ? PALETTES.light.gold : PALETTES.light.card)
  );
}

async function drawGround(
  ctx: Context,
  { kind, title, facts, badge, owner, category }: Subject,
): Promise<Buffer> {
  const [regular, bold] = await Promise.all([typefaceFor(ctx, '400', facts), typefaceFor(ctx, '700', title)]);
  const { size, lines } = setTitle(bold, bold.drawable(title) || UNNAMED[kind]);
  const below = TEXT.top + lines.length * size * LINE_HEIGHT;
  const brand = bold.letter('Vitrine', 36);
  const shapes = [
    box(0, 0, SHARE_PICTURE.width, SHARE_PICTURE.height, PALETTES.light.card),
    box(MARGIN + 10, MARGIN + 10, FRAME, FRAME, PALETTES.light.trim),
    box(MARGIN, MARGIN, FRAME, FRAME, KIND_COLORS.light[category].fill),
    write(brand, TEXT.left, MARGIN + 30, PALETTES.light.gold),
    box(TEXT.left, MARGIN + 42, brand.width, 6, PALETTES.light.trim),
    ...lines.map((line, index) =>
      write(line, TEXT.left, TEXT.top + size * (0.9 + index * LINE_HEIGHT), PALETTES.light.onCard),
    ),
    write(oneLine(regular, facts, 34), TEXT.left, below + 46, PALETTES.light.field),
    badge ? drawBadge(bold, badge, below + 72) : '',
    write(oneLine(bold, `@${owner.handle}`, 34), TEXT.left, MARGIN + FRAME + 4, PALETTES.light.gold),
  ];
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${SHARE_PICTURE.width}" height="${SHARE_PICTURE.height}">${shapes.join('')}</svg>`,
  );
}

/** One photo fills the frame, two stand side by side, and more share it in quarters. Each is shown whole. */
async function placePhoto(
  ctx: Context,
  photoId: string,
  index: number,
  count: number,
): Promise<OverlayOptions[]> {
  const stored = await readStoredPhoto(ctx, photoId, count > 1 ? 'thumb' : 'medium');
  if (!stored) return [];
  const [width, height] = [count > 1, count > 2].map((halved) =>
    halved ? (FRAME - 3 * GAP) / 2 : FRAME - 2 * GAP,
  ) as [number, number];
  const input = await sharp(stored)
    .resize(width, height, { fit: 'contain', background: PALETTES.light.mount })
    .png({ compressionLevel: 0 })
    .toBuffer();
  return [
    {
      input,
      left: MARGIN + GAP + (index % 2) * (width + GAP),
      top: MARGIN + GAP + Math.floor(index / 2) * (height + GAP),
    },
  ];
}

async function draw(ctx: Context, subject: Subject): Promise<Buffer> {
  const photos = await Promise.all(
    subject.photoIds.map((photoId, index, all) => placePhoto(ctx, photoId, index, all.length)),
  );
  return sharp(await drawGround(ctx, subject))
    .composite(photos.flat())
    .jpeg({ quality: 86, chromaSubsampling: '4:4:4' })
    .toBuffer();
}

/** Changes whenever anything in the picture would. */
export function sharePictureVersion({ title, facts, badge, owner, category, photoIds }: Subject): string {
  return hash('sha256', JSON.stringify([title, facts, badge, owner.handle, category, photoIds]), 'base64url');
}

const drawn = defineResource(
  (ctx) =>
    new LRUCache<string, Buffer, Subject>({
      maxSize: CACHE_BYTES,
      sizeCalculation: (picture) => picture.length,
      fetchMethod: (_version, _stale, { context }) => draw(ctx, context),
    }),
);

/** Only for a subject that has just passed the access check. */
export function sharePicture(ctx: Context, subject: Subject): Promise<Buffer> {
  return drawn(ctx).forceFetch(sharePictureVersion(subject), { context: subject });
}
