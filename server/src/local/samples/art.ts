import type { Category } from '@vitrine/domain/core/categories';
import sharp from 'sharp';
import type { Typeface } from '#features/sharing/public.ts';
import { colour, drawArtwork, seededRandom } from '../artwork.ts';

export interface SamplePiece {
  category: Category;
  name: string;
  /** Its set, series or line. */
  group: string;
  number: string;
  /** As printed: "4/36". */
  numbering: string;
}

type Random = () => number;

export const seedOf = (text: string): number =>
  [...text].reduce((sum, letter) => (sum * 31 + letter.charCodeAt(0)) % 1_000_003, 7);

/** Hills under a moon, in a square of 100. */
function landscape(random: Random, hue: number): string {
  const hill = (top: number, lightness: number): string => {
    const height = (): number => top + random() * 18 - 9;
    return `<path d="M0 ${height()}C30 ${height() - 12} 60 ${height() + 12} 100 ${height()}V100H0z" fill="${colour(hue, 45, lightness)}"/>`;
  };
  const stars = Array.from(
    { length: 14 },
    () =>
      `<circle cx="${random() * 100}" cy="${random() * 55}" r="${0.3 + random() * 0.5}" fill="#fff" opacity=".7"/>`,
  );
  return `<radialGradient id="sky"><stop stop-color="${colour(hue + 20, 75, 62)}"/><stop offset="1" stop-color="${colour(hue, 60, 30)}"/></radialGradient>
    <rect width="100" height="100" fill="url(#sky)"/>${stars.join('')}${hill(72, 24)}${hill(86, 16)}`;
}

/** One half is drawn and mirrored, in a square of 100. */
function creature(random: Random, hue: number): string {
  const between = (low: number, high: number): number => low + random() * (high - low);
  const [coat, wing, ink] = [
    colour(hue + 30, 80, 90),
    colour(hue + between(130, 220), 80, 68),
    colour(hue, 45, 14),
  ];
  const [head, body, span, lift] = [between(13, 19), between(10, 17), between(8, 26), between(22, 58)];
  const half = `<path d="M48 62Q${span} ${lift - 14} ${span} ${lift}Q${span + 2} ${between(70, 84)} 48 72z" fill="${wing}"/>
    <path d="M${52 - head} 40Q${between(24, 40)} ${between(4, 22)} 47 30z" fill="${wing}"/>
    <ellipse cx="${54 - body}" cy="83" rx="6" ry="3.5" fill="${wing}"/>`;
  const eye = `<ellipse cx="${50 - head / 2.3}" cy="42" rx="2.8" ry="${between(2, 4.4)}" fill="${ink}"/><circle cx="${50.8 - head / 2.3}" cy="41" r=".9" fill="#fff"/>`;
  const mirrored = (part: string): string => `${part}<g transform="matrix(-1 0 0 1 100 0)">${part}</g>`;
  return `<g stroke="${ink}" stroke-width="1.2" stroke-linejoin="round">${mirrored(half)}
    <ellipse cx="50" cy="67" rx="${body}" ry="16" fill="${coat}"/><ellipse cx="50" cy="70" rx="${body / 2}" ry="8" fill="${wing}" stroke="none"/>
    <rect x="${50 - head}" y="29" width="${head * 2}" height="26" rx="${between(7, 14)}" fill="${coat}"/>
    <path d="M47 48.5q3 ${between(1, 4)} 6 0" fill="none"/></g>${mirrored(eye)}`;
}

function drawing(
  { category, name, group, number, numbering }: SamplePiece,
  typeface: Typeface,
): [height: number, svg: string] {
  const random = seededRandom(seedOf(name + group));
  const hue = (seedOf(group) + Number(number) * 137.5) % 360;
  const [pale, dark] = [colour(hue, 55, 82), colour(hue, 45, 14)];
  const print = (text: string, x: number, y: number, size: number, fill = dark): string => {
    const { width, outline } = typeface.letter(text, size);
    return `<path transform="translate(${x} ${y}) scale(${Math.min(1, (282 - x) / width)})" d="${outline}" fill="${fill}"/>`;
  };
  const scene = (x: number, y: number, width: number, height: number): string =>
    `<svg x="${x}" y="${y}" width="${width}" height="${height}" viewBox="0 0 100 100" preserveAspectRatio="xMidYMid slice">${landscape(random, hue)}${creature(random, hue)}</svg>`;
  if (category === 'comics')
    return [
      462,
      `${scene(0, 90, 300, 372)}<rect width="300" height="96" fill="#f3d45c"/>${print(`No. ${number}`, 16, 26, 16)}${print(group.toUpperCase(), 16, 74, 46, '#a3201a')}`,
    ];
  if (category === 'trading_cards')
    return [
      420,
      `<rect width="300" height="420" fill="${pale}"/>${print(name, 20, 44, 27)}${scene(20, 60, 260, 256)}
      <path d="M20 338h260M20 356h170" stroke="${dark}" stroke-width="8" opacity=".3"/>${print(`${group}  ${numbering}`, 20, 398, 16)}`,
    ];
  return [
    400,
    `<rect width="300" height="400" fill="#f4efe2"/><rect width="300" height="58" fill="${dark}"/>${print(group.toUpperCase(), 20, 39, 24, pale)}
    ${print(number, 256, 39, 24, pale)}${scene(24, 76, 252, 256)}${print(name.toUpperCase(), 24, 374, 26)}`,
  ];
}

/** An invented piece with its name printed on it, as a JPEG. The same piece always looks the same. */
export function drawSamplePiece(piece: SamplePiece, typeface: Typeface): Promise<Buffer> {
  if (piece.category === 'sports_memorabilia') return drawArtwork(seedOf(piece.name), piece.category);
  const [height, svg] = drawing(piece, typeface);
  const whole = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 300 ${height}" width="600" height="${height * 2}">${svg}</svg>`;
  return sharp(Buffer.from(whole)).jpeg({ quality: 88 }).toBuffer();
}

/** Nine cards in a binder's page, to scan. */
export async function drawSamplePage(cards: SamplePiece[], typeface: Typeface): Promise<Buffer> {
  const pockets = cards.map(async (card, at) => ({
    input: await drawSamplePiece(card, typeface),
    left: 120 + (at % 3) * 660,
    top: 120 + Math.floor(at / 3) * 900,
  }));
  return sharp({ create: { width: 2160, height: 2880, channels: 3, background: '#1b1b20' } })
    .composite(await Promise.all(pockets))
    .jpeg()
    .toBuffer();
}

export function drawAvatar(seed: number): Promise<Buffer> {
  const [random, hue] = [seededRandom(seed), seed * 77];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="20 12 60 60" width="360" height="360">${landscape(random, hue)}${creature(random, hue)}</svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 88 }).toBuffer();
}
