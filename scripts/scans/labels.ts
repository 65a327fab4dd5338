import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

const Point = z.tuple([z.number(), z.number()]);

export const LabelledPhoto = z.object({
  file: z.string(),
  scene: z.string(),
  cards: z.int(),
  someOutlines: z.array(z.tuple([Point, Point, Point, Point])).default([]),
});
export type LabelledPhoto = z.infer<typeof LabelledPhoto>;

const Known = z.string().nullish();

export const NamedPhoto = z.object({
  file: z.string(),
  kind: z.string(),
  pieces: z.array(
    z.object({
      name: z.string(),
      number: Known,
      language: Known,
      grader: Known,
      grade: Known,
      certificate: Known,
    }),
  ),
});
export type NamedPhoto = z.infer<typeof NamedPhoto>;

/** The first of the folders whose expected.json has labels of this shape. */
export function findLabels<Label>(
  folders: string[],
  label: z.ZodType<Label>,
): { folder: string; photos: Label[] } | undefined {
  for (const folder of folders) {
    const file = path.join(folder, 'expected.json');
    const written: unknown = existsSync(file) && JSON.parse(readFileSync(file, 'utf8'));
    const { data } = z.object({ photos: z.array(label) }).safeParse(written);
    if (data) return { folder, ...data };
  }
  return undefined;
}

export function percent(part: number, whole: number): string {
  return whole === 0 ? 'none' : `${part} of ${whole} (${((100 * part) / whole).toFixed(1)}%)`;
}
