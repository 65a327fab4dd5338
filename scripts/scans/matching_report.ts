import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { percentile, rounded, type Figure } from '../measure.ts';
import { cutPage } from '../../server/src/features/scans/vision_worker.ts';
import { percent } from './labels.ts';
import { drawPiece, FRAMES, PIECE_KINDS } from './pieces.ts';
import { rephotograph } from './rephotograph.ts';
import { fillerLayouts, Shelf } from './shelf.ts';

export interface MatchingOptions {
  cardsFolder?: string;
  /** Each group is real photos of the same pieces, in the same order. */
  repeats: string[][];
  owned: number;
  /** The most questions of each kind. */
  asks: number;
  cache?: string;
  /** Whether to try generated cards, comics and boxed figures too. */
  generated: boolean;
}

interface Trial {
  name: string;
  stored: { name: string; photo: Uint8Array }[];
  again: { name: string; photo(): Promise<Uint8Array> }[];
  strangers: (() => Promise<Uint8Array>)[];
}

/** Every other piece is owned, and half of those are stored with a table around them. */
async function simulated(name: string, pieces: Buffer[], asks: number): Promise<Trial> {
  const numbered = pieces.map((piece, at) => ({ piece, at, name: `${name} ${at}` }));
  const spread = <Entry>(all: Entry[]): Entry[] => all.filter((_, at) => (at * asks) % all.length < asks);
  const owned = numbered.filter(({ at }) => at % 2 === 0);
  const stored = [];
  for (const { piece, at, name } of owned)
    stored.push({ name, photo: at % 4 ? await rephotograph(piece, at + 5000) : piece });
  return {
    name,
    stored,
    again: spread(owned).map(({ piece, at, name }) => ({ name, photo: () => rephotograph(piece, at) })),
    strangers: spread(numbered.filter(({ at }) => at % 2)).map(
      ({ piece, at }) =>
        () =>
          rephotograph(piece, at),
    ),
  };
}

/** Each photo's cuts are owned in turn, and asked for with the cuts of the others. */
async function real(files: string[]): Promise<Trial[]> {
  const pages = await Promise.all(
    files.map(async (file) => (await cutPage({ bytes: await readFile(file) })) ?? []),
  );
  const named = (cuts: { jpeg: Uint8Array }[]): Trial['stored'] =>
    cuts.map(({ jpeg }, at) => ({ name: `piece ${at}`, photo: jpeg }));
  return pages.map((page, at) => ({
    name: `real, owning ${path.basename(files[at] ?? '')}`,
    stored: named(page),
    again: pages
      .filter((other) => other !== page)
      .flatMap(named)
      .map(({ name, photo }) => ({ name, photo: async () => photo })),
    strangers: [],
  }));
}

async function run(trial: Trial, options: MatchingOptions): Promise<Figure> {
  const shelf = new Shelf(
    await fillerLayouts(Math.max(0, options.owned - trial.stored.length), options.cache),
  );
  for (const { name, photo } of trial.stored) await shelf.own(name, photo);
  const tally = { shortlisted: 0, inTopThree: 0, owned: 0, falselyOwned: 0 };
  const times: number[] = [];
  for (const { name, photo } of trial.again) {
    const { matches, suspects, ms } = await shelf.ask(await photo());
    times.push(ms);
    if (suspects.includes(name)) tally.shortlisted++;
    if ([...new Set(matches.map((match) => match.photo))].slice(0, 3).includes(name)) tally.inTopThree++;
    if (matches.some((match) => match.photo === name && match.verdict === 'owned')) tally.owned++;
  }
  for (const photo of trial.strangers) {
    const { matches, ms } = await shelf.ask(await photo());
    times.push(ms);
    if (matches.some((match) => match.verdict === 'owned')) tally.falselyOwned++;
  }
  return {
    pieces: trial.name,
    shortlisted: tally.shortlisted,
    'in the top 3': percent(tally.inTopThree, trial.again.length),
    '"owned"': percent(tally.owned, trial.again.length),
    'false "owned"': percent(tally.falselyOwned, trial.strangers.length),
    'median, ms': rounded(percentile(times, 0.5)),
    'largest, kB': rounded(shelf.largestFingerprint / 1000),
  };
}

async function* trials({ cardsFolder, repeats, asks, generated }: MatchingOptions): AsyncGenerator<Trial> {
  for (const files of repeats) yield* await real(files);
  if (cardsFolder) {
    const files = (await readdir(cardsFolder)).filter((file) => /\.(jpe?g|png|webp)$/i.test(file)).sort();
    yield simulated(
      'supplied cards',
      await Promise.all(files.map((file) => readFile(path.join(cardsFolder, file)))),
      asks,
    );
  }
  for (const kind of generated ? PIECE_KINDS : []) {
    const seeds = Array.from(
      { length: 2 * Math.min(asks, 40) },
      (_, at) => 500_000 + Math.floor(at / 2) + (at % 2) * FRAMES * 1000,
    );
    yield simulated(`generated ${kind}`, await Promise.all(seeds.map((seed) => drawPiece(seed, kind))), asks);
  }
}

export async function reportMatching(options: MatchingOptions): Promise<void> {
  const figures: Figure[] = [];
  for await (const trial of trials(options)) {
    console.error(`Matching: ${trial.name}`);
    figures.push(await run(trial, options));
  }
  console.table(figures);
}
