import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import sharp from 'sharp';
import { WHOLE_PHOTO } from '@vitrine/domain/collections/quads';
import { LAYOUT_BYTES, suspectsAmong } from '../../server/src/features/scans/layouts.ts';
import { detailOf, viewOf } from '../../server/src/features/scans/vision/fingerprint.ts';
import { layoutOf } from '../../server/src/features/scans/vision/layout.ts';
import { pixelsOf, type Picture } from '../../server/src/features/scans/vision/pixels.ts';
import { fingerprint, shortlist, verify } from '../../server/src/features/scans/vision_worker.ts';
import { drawPiece } from './pieces.ts';

async function fillerView(seed: number): Promise<Picture> {
  return viewOf(await pixelsOf(sharp(await drawPiece(seed, 'card', 0.84))), WHOLE_PHOTO);
}

/** The layouts of generated cards with seeds from 0 up. They take minutes to draw, so `cache` keeps them. */
export async function fillerLayouts(count: number, cache?: string): Promise<Buffer> {
  const kept = cache && existsSync(cache) ? await readFile(cache) : Buffer.alloc(0);
  const drawn: Uint8Array[] = [kept];
  for (let seed = kept.length / LAYOUT_BYTES; seed < count; seed++)
    drawn.push(new Uint8Array(layoutOf(await fillerView(seed)).buffer));
  if (cache && drawn.length > 1) await writeFile(cache, Buffer.concat(drawn));
  return Buffer.concat(drawn, count * LAYOUT_BYTES);
}

export async function fillerDetail(seed: number): Promise<Uint8Array> {
  return detailOf(await fillerView(seed));
}

export interface Answer {
  matches: { photo: string; verdict: string }[];
  /** In the shortlist's order. */
  suspects: string[];
  ms: number;
}

/** One collector's photos, searched as the server searches them, but from memory. */
export class Shelf {
  largestFingerprint = 0;
  readonly #names: string[];
  readonly #details = new Map<string, Uint8Array>();
  #layouts: Buffer;

  constructor(fillers: Buffer) {
    this.#layouts = fillers;
    this.#names = Array.from({ length: fillers.length / LAYOUT_BYTES }, (_, seed) => String(seed));
  }

  async own(name: string, photo: Uint8Array): Promise<void> {
    const made = await fingerprint(photo);
    if (!made) throw new Error(`${name} is not a readable photo.`);
    this.#layouts = Buffer.concat([this.#layouts, made.layouts]);
    this.#names.push(...Array<string>(made.layouts.length / LAYOUT_BYTES).fill(name));
    this.#details.set(name, made.detail);
    this.largestFingerprint = Math.max(this.largestFingerprint, made.layouts.length + made.detail.length);
  }

  async ask(bytes: Uint8Array): Promise<Answer> {
    const layouts = new Int8Array(this.#layouts);
    const started = performance.now();
    const { views = [], likely = [] } = (await shortlist({ bytes, layouts })) ?? {};
    const listed = suspectsAmong(
      likely.map(({ index, view }) => ({ photo: this.#names[index] ?? '', view })),
    );
    const shortlistMs = performance.now() - started;
    // A generated card's detail is made only if it is shortlisted, and off the clock.
    const suspects = [];
    for (const suspect of listed) {
      const detail = this.#details.get(suspect.photo) ?? (await fillerDetail(Number(suspect.photo)));
      this.#details.set(suspect.photo, detail);
      suspects.push({ ...suspect, detail });
    }
    const resumed = performance.now();
    const matches = await verify({ views, suspects });
    return {
      matches,
      suspects: listed.map(({ photo }) => photo),
      ms: shortlistMs + performance.now() - resumed,
    };
  }
}
