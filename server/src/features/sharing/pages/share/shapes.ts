import { directionOf } from '../runs.ts';
import { wrapText, type Lettering, type Typeface } from '../typeface.ts';

export interface Box {
  left: number;
  top: number;
  width: number;
  height: number;
}

export const LINE_HEIGHT = 1.15;

export const write = ({ outline }: Lettering, left: number, baseline: number, color: string): string =>
  `<path transform="translate(${left} ${baseline})" fill="${color}" d="${outline}"/>`;

export function rectangle(
  { left, top, width, height }: Box,
  fill: string,
  { stroke = 'none', thickness = 4, radius = 0 } = {},
): string {
  return `<rect x="${left}" y="${top}" width="${width}" height="${height}" rx="${radius}" fill="${fill}" stroke="${stroke}" stroke-width="${thickness}"/>`;
}

/** At the first of the sizes that shows all of it, or else the last. */
export function setText(
  face: Typeface,
  text: string,
  sizes: number[],
  { width, height }: Pick<Box, 'width' | 'height'>,
): { size: number; lines: Lettering[] } {
  let setting = { size: 0, lines: [] as string[] };
  for (const size of sizes) {
    setting = { size, lines: wrapText(text, (line) => face.letter(line, size).width <= width) };
    if (setting.lines.length * size * LINE_HEIGHT <= height) break;
  }
  const fitting = setting.lines.slice(0, Math.floor(height / setting.size / LINE_HEIGHT));
  return { ...setting, lines: fitting.map((line) => face.letter(line, setting.size, directionOf(text))) };
}

/** Made smaller if it would be too wide. */
export function oneLine(face: Typeface, text: string, size: number, width: number): Lettering {
  const drawable = face.drawable(text);
  return face.letter(drawable, size * Math.min(1, width / face.letter(drawable, size).width));
}
