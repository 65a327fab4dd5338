import type { Category } from '@vitrine/domain/core/categories';
import sharp from 'sharp';

/** The same seed always gives the same sequence of numbers from 0 to 1. */
export function seededRandom(seed: number): () => number {
  let state = Math.imul(seed + 1, 2654435761) >>> 0 || 1;
  return () => {
    state ^= state << 13;
    state ^= state >>> 17;
    state ^= state << 5;
    return (state >>> 0) / 2 ** 32;
  };
}

export const colour = (hue: number, saturation: number, lightness: number): string =>
  `hsl(${Math.round(hue) % 360},${saturation}%,${lightness}%)`;

/** A mirrored creature of blocks, drawn in a square of 100. */
function emblem(random: () => number, fill: string): string {
  const blocks: string[] = [];
  for (let row = 0; row < 7; row++) {
    for (let column = 0; column < 4; column++) {
      if (random() > 0.35 + column * 0.14) continue;
      for (const x of [column, 6 - column]) blocks.push(`M${15 + x * 10} ${15 + row * 10}h10v10h-10z`);
    }
  }
  return `<path d="${blocks.join('')}" fill="${fill}" stroke="${fill}" stroke-width="2" stroke-linejoin="round"/>`;
}

function piece(category: Category, random: () => number): string {
  const hue = random() * 360;
  const [pale, deep, dark] = [colour(hue, 45, 84), colour(hue + 10, 58, 38), colour(hue, 30, 24)];
  const art = (x: number, y: number, size: number): string =>
    `<g transform="translate(${x} ${y}) scale(${size / 100})">${emblem(random, colour(hue + 40, 85, 76))}</g>`;
  const lines = (x: number, y: number, width: number): string =>
    [0, 1, 2]
      .map(
        (line) =>
          `<rect x="${x}" y="${y + line * 24}" width="${width * (0.6 + random() * 0.4)}" height="11" rx="5" fill="${dark}"/>`,
      )
      .join('');
  switch (category) {
    case 'sports_memorabilia':
      return `<rect x="170" y="450" width="260" height="60" rx="8" fill="${deep}"/><circle cx="300" cy="280" r="180" fill="#f4efe2"/>
        <path d="M190 140q85 140 0 280M410 140q-85 140 0 280" fill="none" stroke="#b3261e" stroke-width="9" stroke-dasharray="7 11"/>
        <path d="M250 290${Array.from({ length: 5 }, () => `q${5 + random() * 20} ${random() * 130 - 75} 20 0`).join('')}" fill="none" stroke="#19283f" stroke-width="5"/>`;
    case 'vinyl_figures':
    case 'toys':
      return `<rect x="125" y="70" width="350" height="460" fill="${pale}"/><rect x="125" y="70" width="350" height="70" fill="${dark}"/>
        <circle cx="435" cy="105" r="22" fill="${pale}"/><rect x="155" y="160" width="290" height="290" rx="40" fill="${deep}"/>${art(155, 160, 290)}
        <rect x="190" y="475" width="220" height="26" rx="13" fill="${dark}"/>`;
    case 'comics':
      return `<rect x="130" y="35" width="340" height="530" fill="${deep}"/><path d="M130 565V400l340-130v295z" fill="${dark}"/>
        <rect x="145" y="50" width="55" height="75" fill="${pale}"/><path d="M215 60h240l-15 60H215z" fill="#f3d45c"/>${art(130, 160, 340)}`;
    default:
      return `<rect x="120" y="48" width="360" height="504" rx="22" fill="${pale}"/><rect x="150" y="72" width="190" height="22" rx="5" fill="${dark}"/>
        <rect x="150" y="112" width="300" height="300" fill="${deep}"/>${art(150, 112, 300)}${lines(150, 442, 300)}`;
  }
}

/** A made-up collectible on a dark table, as a JPEG. */
export function drawArtwork(seed: number, category: Category = 'trading_cards', edge = 600): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 600 600" width="${edge}" height="${edge}">
    <rect width="600" height="600" fill="#34302b"/>${piece(category, seededRandom(seed))}</svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 88 }).toBuffer();
}
