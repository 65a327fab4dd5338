import { CATEGORY_LABELS } from '@vitrine/domain/core/categories';
import { PHOTO_SIZES } from '@vitrine/domain/core/media';
import { KIND_COLORS, PALETTES } from '@vitrine/domain/core/palette';
import { KIND_SHAPES } from '@vitrine/domain/core/shapes';
import sharp, { type OverlayOptions } from 'sharp';
import { readStoredPhoto } from '#features/media/public.ts';
import type { Context } from '#platform/context.ts';
import { typefaceFor, type Lettering, type Typeface } from '../typeface.ts';
import type { Poster, Slot } from './posters.ts';
import { LINE_HEIGHT, oneLine, rectangle, setText, write, type Box } from './shapes.ts';

const { binder, trim, seam, onCard, muted } = PALETTES.dark;
const PADDING = 16;
const NAMED_FROM_WIDTH = 90;

/** The slots' boxes, as large as fit, in rows that are centred in the room. */
function layOut(count: number, shape: number, room: Box, givenColumns?: number): Box[] {
  const gap = count > 20 ? 4 : 10;
  const widthIn = (columns: number): number =>
    Math.min(
      (room.width + gap) / columns - gap,
      ((room.height + gap) / Math.ceil(count / columns) - gap) * shape,
    );
  const widths = Array.from({ length: count }, (_, index) => widthIn(index + 1));
  const columns = givenColumns ?? widths.indexOf(Math.max(...widths)) + 1;
  const width = Math.floor(widthIn(columns));
  const height = Math.floor(width / shape);
  const left = room.left + Math.round((room.width + gap - columns * (width + gap)) / 2);
  const top = room.top + Math.round((room.height + gap - Math.ceil(count / columns) * (height + gap)) / 2);
  return widths.map((_, index) => ({
    left: left + (index % columns) * (width + gap),
    top: top + Math.floor(index / columns) * (height + gap),
    width,
    height,
  }));
}

function grown({ left, top, width, height }: Box, by: number): Box {
  return { left: left - by, top: top - by, width: width + 2 * by, height: height + 2 * by };
}

function drawPlacard(face: Typeface, { number, name, empty }: Slot, box: Box, fill: string): string {
  const room = { width: box.width * 0.84, height: box.height * 0.5 };
  const words = box.width >= NAMED_FROM_WIDTH ? face.drawable(name ?? '') : '';
  const { size, lines } = setText(face, words, [box.width / 7, box.width / 9], room);
  const numberSize = box.width / (words ? 4 : 2.6);
  const rows = (words ? lines : []).map((line): [Lettering, number] => [line, size]);
  if (number) rows.unshift([oneLine(face, number, numberSize, room.width), numberSize]);
  let top = box.top + (box.height - rows.reduce((sum, [, each]) => sum + each * LINE_HEIGHT, 0)) / 2;
  let drawn = rectangle(box, empty ? 'none' : fill, {
    stroke: empty ? seam : 'none',
    thickness: 2,
    radius: 4,
  });
  for (const [line, each] of rows) {
    drawn += write(line, box.left + (box.width - line.width) / 2, top + each * 0.9, empty ? muted : onCard);
    top += each * LINE_HEIGHT;
  }
  return drawn;
}

async function placePhoto(
  ctx: Context,
  photoId: string | undefined,
  { left, top, width, height }: Box,
): Promise<OverlayOptions | undefined> {
  const stored =
    photoId && (await readStoredPhoto(ctx, photoId, height > PHOTO_SIZES.thumb ? 'medium' : 'thumb'));
  if (!stored) return undefined;
  const input = await sharp(stored)
    .resize(width, height, { fit: 'contain', background: binder })
    .png({ compressionLevel: 0 })
    .toBuffer();
  return { input, left, top };
}

/** The pieces on a binder's sheet, each whole. It is never blank: with no pieces, it names their kind. */
export async function drawFrame(
  ctx: Context,
  { category, columns, ...poster }: Poster,
  frame: Box,
): Promise<{ shapes: string[]; photos: OverlayOptions[] }> {
  const slots = poster.slots.length > 0 ? poster.slots : [{ name: CATEGORY_LABELS[category] }];
  const onePhoto = slots.length === 1 && slots[0]?.photoId;
  const boxes = layOut(slots.length, onePhoto ? 1 : KIND_SHAPES[category], grown(frame, -PADDING), columns);
  const { left, top } = boxes[0] ?? frame;
  const filled = {
    left,
    top,
    width: frame.width - 2 * (left - frame.left),
    height: frame.height - 2 * (top - frame.top),
  };
  const shapes = [rectangle(grown(filled, PADDING), binder, { stroke: trim, radius: 18 })];
  const photos: OverlayOptions[] = [];
  for (const [index, box] of boxes.entries()) {
    const slot = slots[index] ?? {};
    const photo = await placePhoto(ctx, slot.photoId, box);
    if (photo) photos.push(photo);
    else {
      const face = await typefaceFor(ctx, '700', [slot.number, slot.name].join(' '));
      const name = slot.name && (face.drawable(slot.name) || CATEGORY_LABELS[category]);
      shapes.push(drawPlacard(face, { ...slot, name }, box, KIND_COLORS.dark[category].edge));
    }
  }
  return { shapes, photos };
}
