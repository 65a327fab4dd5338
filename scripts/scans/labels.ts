import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { z } from 'zod';

const Point = z.tuple([z.number(), z.number()]);

const LabelledPhoto = z.object({
  file: z.string(),
  scene: z.string(),
  cards: z.int(),
  someOutlines: z.array(z.tuple([Point, Point, Point, Point])).default([]),
});
export type LabelledPhoto = z.infer<typeof LabelledPhoto>;

export async function readLabels(folder: string): Promise<LabelledPhoto[]> {
  const written = await readFile(path.join(folder, 'expected.json'), 'utf8');
  return z.object({ photos: z.array(LabelledPhoto) }).parse(JSON.parse(written)).photos;
}

export function percent(part: number, whole: number): string {
  return whole === 0 ? 'none' : `${part} of ${whole} (${((100 * part) / whole).toFixed(1)}%)`;
}
