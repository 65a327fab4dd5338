import { boxQuad, type Quad } from '@vitrine/domain/collections/quads';
import sharp from 'sharp';
import { seededRandom } from '../../server/src/local/artwork.ts';

export const PIECE_KINDS = ['card', 'comic', 'boxed_figure'] as const;
export type PieceKind = (typeof PIECE_KINDS)[number];

type Random = () => number;
type Box = [left: number, top: number, width: number, height: number];

const SIZES = { card: [300, 420], comic: [300, 462], boxed_figure: [300, 410] } as const;
/** Pieces whose seeds differ by a multiple of this share a frame. */
export const FRAMES = 6;

const paint = (random: Random, light = 20 + random() * 60): string =>
  `hsl(${Math.floor(random() * 360)},${Math.floor(25 + random() * 55)}%,${Math.floor(light)}%)`;

export const rect = ([x, y, width, height]: Box, fill: string, radius = 0): string =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;

export function painting(random: Random, [x, y, width, height]: Box, shapes: number): string {
  const strokes = Array.from({ length: shapes }, (_, index) => {
    const [atX, atY, reach] = [random() * width, random() * height, width * (0.06 + 1.5 / (index + 3))];
    const point = (): string => `${atX + (random() - 0.5) * reach},${atY + (random() - 0.5) * reach}`;
    return `<path d="M${point()}Q${point()} ${point()}L${point()}Z" fill="${paint(random)}"/>`;
  });
  return `<svg x="${x}" y="${y}" width="${width}" height="${height}">${rect([0, 0, width, height], paint(random))}${strokes.join('')}</svg>`;
}

/** Scribbled letters, so that no font is needed. */
function writing(random: Random, [x, y, width, height]: Box, size: number, ink: string): string {
  let path = '';
  for (let top = y; top + size <= y + height; top += size * 1.6) {
    for (let left = x, end = x + width * (0.7 + random() * 0.3) - size; left < end; left += size * 0.7) {
      const point = (): string =>
        `${(left + random() * size * 0.5).toFixed(1)},${(top + random() * size).toFixed(1)}`;
      if (random() > 0.18) path += `M${point()}L${point()} ${point()} ${point()}`;
    }
  }
  return `<path d="${path}" fill="none" stroke="${ink}" stroke-width="${size / 6}" stroke-linejoin="round"/>`;
}

const DRAWINGS: Record<PieceKind, (frame: Random, own: Random) => string> = {
  card: (frame, own) =>
    rect([0, 0, 300, 420], paint(frame, 75), 12) +
    rect([12, 12, 276, 396], paint(frame, 45), 6) +
    rect([22, 20, 256, 26], '#eee9dc', 10) +
    rect([22, 262, 256, 118], '#eee9dc') +
    writing(frame, [24, 240, 250, 14], 12, '#fff') +
    writing(frame, [24, 388, 250, 12], 9, '#fff') +
    writing(own, [30, 26, 190, 15], 14, '#111') +
    writing(own, [30, 272, 240, 50 + own() * 50], 11, '#222') +
    painting(own, [22, 52, 256, 180], 70),
  comic: (frame, own) =>
    painting(own, [0, 0, 300, 462], 160) +
    rect([0, 0, 300, 92], paint(frame, 65)) +
    rect([8, 8, 46, 74], '#f5f1e6') +
    writing(frame, [62, 20, 250, 52], 50, paint(frame, 20)) +
    writing(own, [14, 16, 44, 60], 14, '#111'),
  boxed_figure: (frame, own) =>
    rect([0, 0, 300, 410], '#ece8e0') +
    rect([0, 0, 300, 70], paint(frame, 45)) +
    writing(frame, [14, 16, 190, 40], 38, '#fff') +
    writing(own, [236, 22, 70, 28], 26, '#fff') +
    rect([30, 84, 240, 250], paint(frame, 28), 30) +
    rect([112, 225, 76, 96], paint(own), 14) +
    rect([76, 104, 148, 128], paint(own, 70), 44) +
    painting(own, [88, 104, 124, 48], 16) +
    painting(own, [118, 236, 64, 70], 16) +
    rect([104, 170, 26, 26], '#111', 13) +
    rect([170, 170, 26, 26], '#111', 13) +
    writing(own, [50, 352, 210, 26], 24, '#111') +
    writing(frame, [30, 388, 240, 10], 8, '#444'),
};

/** A seed, or a drawing that is ready. */
type Piece = number | string;

function drawing(seed: Piece, kind: PieceKind): string {
  if (typeof seed === 'string') return seed;
  return DRAWINGS[kind](seededRandom(1_000_000 + (seed % FRAMES)), seededRandom(seed));
}

function render(width: number, height: number, content: string, scale: number): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}" width="${Math.round(width * scale)}" height="${Math.round(height * scale)}">${content}</svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 90 }).toBuffer();
}

/** A made-up piece, edge to edge. The same seed always gives the same one. */
export function drawPiece(seed: Piece, kind: PieceKind = 'card', scale = 1.5): Promise<Buffer> {
  const [width, height] = SIZES[kind];
  return render(width, height, drawing(seed, kind), scale);
}

interface PageOptions {
  kind?: PieceKind;
  columns?: number;
  scale?: number;
  ground?: string;
}

/** A binder page in reading order, and each piece's outline. A null is an empty pocket. */
export async function drawPage(
  seeds: readonly (Piece | null)[],
  { kind = 'card', columns = 3, scale = 1.5, ground = '#1d1c20' }: PageOptions = {},
): Promise<{ jpeg: Buffer; outlines: Quad[] }> {
  const [pieceWidth, pieceHeight] = SIZES[kind];
  const [margin, gap] = [60, 36];
  const width = 2 * margin + columns * (pieceWidth + gap) - gap;
  const height = 2 * margin + Math.ceil(seeds.length / columns) * (pieceHeight + gap) - gap;
  const outlines: Quad[] = [];
  const pockets = seeds.map((seed, index) => {
    const x = margin + (index % columns) * (pieceWidth + gap);
    const y = margin + Math.floor(index / columns) * (pieceHeight + gap);
    const seam = `<rect x="${x - 12}" y="${y - 12}" width="${pieceWidth + 24}" height="${pieceHeight + 24}" fill="none" stroke="#777" stroke-opacity="0.4" stroke-width="2"/>`;
    if (seed === null) return seam;
    outlines.push(boxQuad(x / width, y / height, (x + pieceWidth) / width, (y + pieceHeight) / height));
    return `${seam}<g transform="translate(${x} ${y})">${drawing(seed, kind)}</g>`;
  });
  return {
    jpeg: await render(width, height, rect([0, 0, width, height], ground) + pockets.join(''), scale),
    outlines,
  };
}
