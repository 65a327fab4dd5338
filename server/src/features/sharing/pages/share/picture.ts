import { hash } from 'node:crypto';
import { MODE_LABELS } from '@vitrine/domain/collections/collections';
import { PALETTES } from '@vitrine/domain/core/palette';
import { LRUCache } from 'lru-cache';
import sharp from 'sharp';
import type { Context } from '#platform/context.ts';
import { defineResource } from '#platform/resources.ts';
import { typefaceFor, type Typeface } from '../typeface.ts';
import { drawFrame } from './frame.ts';
import type { Poster } from './posters.ts';
import { LINE_HEIGHT, oneLine, rectangle, setText, write } from './shapes.ts';
import { SHARE_PICTURE } from './size.ts';

const { card, onCard, field, gold, trim } = PALETTES.light;
const MARGIN = 48;
const FRAME = { left: 24, top: 24, width: 582, height: 582 };
const TEXT = { left: 648, top: 140, width: SHARE_PICTURE.width - 648 - MARGIN, height: 260 };
const TITLE_SIZES = [72, 60, 50, 42, 34, 26];
/** In place of a name that cannot be drawn. */
const UNNAMED: Record<Poster['kind'], string> = {
  collection: 'A collection',
  item: 'A piece from a collection',
  user: 'A collector',
};
const CACHE_BYTES = 32 * 1024 * 1024;

function drawBadge(face: Typeface, label: string, top: number): string {
  const forSale = label === MODE_LABELS.for_sale;
  const lettering = face.letter(label, 28);
  const box = { left: TEXT.left + 2, top, width: lettering.width + 36, height: 52 };
  return (
    rectangle(box, forSale ? card : onCard, { stroke: trim }) +
    write(lettering, TEXT.left + 20, top + 36, forSale ? gold : card)
  );
}

function drawProgress(done: number, top: number): string {
  const track = { left: TEXT.left + 2, top, width: TEXT.width - 4, height: 28 };
  return (
    rectangle({ ...track, width: track.width * done }, gold) + rectangle(track, 'none', { stroke: trim })
  );
}

async function drawWords(
  ctx: Context,
  { kind, title, facts, badge, progress, owner }: Poster,
): Promise<string[]> {
  const [regular, bold] = await Promise.all([typefaceFor(ctx, '400', facts), typefaceFor(ctx, '700', title)]);
  const { size, lines } = setText(bold, bold.drawable(title) || UNNAMED[kind], TITLE_SIZES, TEXT);
  const below = TEXT.top + lines.length * size * LINE_HEIGHT;
  const brand = bold.letter('Vitrine', 36);
  return [
    write(brand, TEXT.left, MARGIN + 30, gold),
    rectangle({ left: TEXT.left, top: MARGIN + 42, width: brand.width, height: 6 }, trim),
    ...lines.map((line, index) =>
      write(line, TEXT.left, TEXT.top + size * (0.9 + index * LINE_HEIGHT), onCard),
    ),
    write(oneLine(regular, facts, 34, TEXT.width), TEXT.left, below + 46, field),
    badge ? drawBadge(bold, badge, below + 72) : '',
    progress === undefined ? '' : drawProgress(progress, below + 72),
    write(oneLine(bold, `@${owner.handle}`, 34, TEXT.width), TEXT.left, SHARE_PICTURE.height - MARGIN, gold),
  ];
}

async function draw(ctx: Context, poster: Poster): Promise<Buffer> {
  const { width, height } = SHARE_PICTURE;
  const [frame, words] = await Promise.all([drawFrame(ctx, poster, FRAME), drawWords(ctx, poster)]);
  const shapes = [rectangle({ left: 0, top: 0, width, height }, card), ...frame.shapes, ...words];
  return sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${shapes.join('')}</svg>`,
    ),
  )
    .composite(frame.photos)
    .jpeg({ quality: 86, chromaSubsampling: '4:4:4' })
    .toBuffer();
}

/** Changes whenever anything in the picture would. */
export function sharePictureVersion({ owner, description, key, ...shown }: Poster): string {
  return hash('sha256', JSON.stringify([owner.handle, shown]), 'base64url');
}

const drawn = defineResource(
  (ctx) =>
    new LRUCache<string, Buffer, Poster>({
      maxSize: CACHE_BYTES,
      sizeCalculation: (picture) => picture.length,
      fetchMethod: (_version, _stale, { context }) => draw(ctx, context),
    }),
);

/** Only for a poster that has just passed the access check. */
export function sharePicture(ctx: Context, poster: Poster): Promise<Buffer> {
  return drawn(ctx).forceFetch(sharePictureVersion(poster), { context: poster });
}
