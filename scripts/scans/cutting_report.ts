import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { areaOf, scaleQuad, type Quad } from '@vitrine/domain/collections/quads';
import sharp from 'sharp';
import { rounded, type Figure } from '../measure.ts';
import { overlap } from '../../server/src/features/scans/vision/polygons.ts';
import { cutPage } from '../../server/src/features/scans/vision_worker.ts';
import { percent, type LabelledPhoto } from './labels.ts';

const LEAST_OVERLAP = 0.7;
const [WIDTH, HEIGHT] = [800, 800];

function clockwise(quad: Quad): Quad {
  return areaOf(quad) > 0 ? quad : (quad.toReversed() as Quad);
}

async function drawOutlines(photo: Buffer, labels: Quad[], cuts: Quad[], file: string): Promise<void> {
  const { data, info } = await sharp(photo)
    .autoOrient()
    .resize(WIDTH, HEIGHT, { fit: 'inside' })
    .toBuffer({ resolveWithObject: true });
  const traced = (quads: Quad[], style: string): string =>
    quads
      .map(
        (quad) =>
          `<polygon points="${scaleQuad(quad, info.width, info.height).join(' ')}" fill="none" ${style}/>`,
      )
      .join('');
  const lines =
    traced(labels, 'stroke="red" stroke-width="2"') + traced(cuts, 'stroke="lime" stroke-width="3"');
  const input = Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${info.width}" height="${info.height}">${lines}</svg>`,
  );
  await sharp(data).composite([{ input }]).toFile(file);
}

interface Result {
  photo: string;
  scene: string;
  outlined: number;
  found: number;
  /** Cuts that may be the cards which have no outline. */
  toLookAt: number;
  wrong: number;
  seconds: number;
}

async function measure(folder: string, label: LabelledPhoto, drawInto?: string): Promise<Result> {
  const bytes = await readFile(path.join(folder, label.file));
  const started = performance.now();
  const cuts = ((await cutPage({ bytes })) ?? []).map((cut) => cut.corners);
  const seconds = rounded((performance.now() - started) / 1000);
  const outlines = label.someOutlines.map(clockwise);
  const found = outlines.filter((outline) =>
    cuts.some((cut) => overlap(cut, outline) >= LEAST_OVERLAP),
  ).length;
  const elsewhere = cuts.filter((cut) => outlines.every((outline) => overlap(cut, outline) < 0.1)).length;
  const toLookAt = Math.min(elsewhere, label.cards - outlines.length);
  if (drawInto) await drawOutlines(bytes, outlines, cuts, path.join(drawInto, path.basename(label.file)));
  return {
    photo: label.file,
    scene: label.scene,
    outlined: outlines.length,
    found,
    toLookAt,
    wrong: cuts.length - found - toLookAt,
    seconds,
  };
}

function summary(scene: string, results: Result[]): Figure {
  const total = (key: 'outlined' | 'found' | 'toLookAt' | 'wrong'): number =>
    results.reduce((sum, result) => sum + result[key], 0);
  return {
    scene,
    photos: results.length,
    'outlined cards cut': percent(total('found'), total('outlined')),
    'cuts to judge by eye': total('toLookAt'),
    'false cuts': total('wrong'),
    'slowest, s': Math.max(...results.map((result) => result.seconds)),
  };
}

export async function reportCutting(
  folder: string,
  labels: LabelledPhoto[],
  drawInto?: string,
): Promise<void> {
  const results: Result[] = [];
  for (const label of labels) results.push(await measure(folder, label, drawInto));
  console.table(results);
  const scenes = [...Map.groupBy(results, (result) => result.scene)];
  console.table([...scenes.map(([scene, ofScene]) => summary(scene, ofScene)), summary('all', results)]);
}
