import { boxQuad, mapQuad } from '@vitrine/domain/collections/quads';
import sharp from 'sharp';
import { straighten } from '../../server/src/features/scans/vision/picture.ts';
import { imageOf, pixelsOf, type Picture } from '../../server/src/features/scans/vision/pixels.ts';
import { seededRandom } from '../../server/src/local/artwork.ts';

const [TABLE, PIECE] = [1500, 600];
const [WIDTH, HEIGHT] = [768, 1024];
const GROUNDS = ['#2a2622', '#6b4a2f', '#d9d4c8', '#23402f', '#8a8f96', '#14161c'];

function relight({ data, width, height }: Picture, random: () => number): void {
  const spread = (range: number): number => (random() - 0.5) * 2 * range;
  const [exposure, warmth, gamma] = [0.92 + spread(0.2), spread(0.12), 1 + spread(0.2)];
  const [slopeX, slopeY] = [spread(0.35), spread(0.35)];
  const glare = {
    x: 0.5 + spread(0.22),
    y: 0.5 + spread(0.22),
    size: 0.05 + random() * 0.07,
    strength: 0.4 + random() * 0.6,
  };
  const curve = Array.from({ length: 256 }, (_, value) => 255 * (value / 255) ** gamma);
  for (let pixel = 0; pixel < width * height; pixel++) {
    const [x, y] = [(pixel % width) / width, pixel / width / height];
    const light = exposure * (1 + slopeX * (x - 0.5) + slopeY * (y - 0.5));
    const shine = glare.strength * Math.exp(-((x - glare.x) ** 2 + (y - glare.y) ** 2) / glare.size ** 2);
    const noise = spread(7);
    for (let channel = 0; channel < 3; channel++) {
      const lit = (curve[data[pixel * 3 + channel] ?? 0] ?? 0) * light * (1 + warmth * (1 - channel));
      data[pixel * 3 + channel] = Math.max(0, Math.min(255, lit + (270 - lit) * shine + noise));
    }
  }
}

/** A flat picture as a phone would see it on a table: tilted, in perspective, relit, with glare, blur and noise. */
export async function rephotograph(piece: Buffer, seed: number): Promise<Buffer> {
  const random = seededRandom(seed + 77_000);
  const background = GROUNDS[Math.floor(random() * GROUNDS.length)] ?? 'black';
  const grain = Array.from(
    { length: 60 },
    () =>
      `<path d="M0 ${random() * TABLE}q750 ${random() * 200 - 100} 1500 0" fill="none" stroke="#000" stroke-opacity="${random() * 0.15}" stroke-width="${1 + random() * 9}"/>`,
  );
  const table = `<svg xmlns="http://www.w3.org/2000/svg" width="${TABLE}" height="${TABLE}"><rect width="100%" height="100%" fill="${background}"/>${grain.join('')}</svg>`;
  const input = await sharp(piece).resize(PIECE, PIECE, { fit: 'inside' }).toBuffer();
  const scene = await pixelsOf(
    sharp(await sharp(Buffer.from(table)).composite([{ input }]).jpeg({ quality: 95 }).toBuffer()),
  );

  const [angle, reach] = [(random() - 0.5) * 0.45, 400 + random() * 200];
  const seen = mapQuad(boxQuad(-0.75, -1, 0.75, 1), ([x, y]) => [
    TABLE / 2 + reach * (x * Math.cos(angle) - y * Math.sin(angle) + (random() - 0.5) * 0.22),
    TABLE / 2 + reach * (x * Math.sin(angle) + y * Math.cos(angle) + (random() - 0.5) * 0.22),
  ]);
  const photo = straighten(scene, seen, WIDTH, HEIGHT);
  relight(photo, random);
  return imageOf(photo)
    .blur(0.5 + random())
    .jpeg({ quality: 75 })
    .toBuffer();
}
