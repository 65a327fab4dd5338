import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { nameKey, numberKey } from '@vitrine/domain/collections/identity_keys';
import { groupOf, numberOf } from '@vitrine/domain/collections/item_fields';
import type { Identified } from '@vitrine/domain/collections/naming';
import type { Suggestion } from '@vitrine/domain/collections/suggestion';
import type { Scan } from '@vitrine/domain/collections/scans';
import { Collector, ok } from '../../server/src/local/api_client.ts';
import type { Figure } from '../measure.ts';
import { startServerProcess } from '../server_process.ts';
import { percent, type NamedPhoto } from './labels.ts';

type Label = NamedPhoto['pieces'][number];

interface Outcome {
  photo: NamedPhoto;
  cuts: number;
  label: Label;
  first?: Suggestion;
}

/** The kinds of game card for which checklists are loaded. */
const GAMES = ['pokemon', 'magic'];

const hasName = ({ label, first }: Outcome): boolean => nameKey(first?.title) === nameKey(label.name);

/** Labels give no set, so a printing is exact when it has one, with the label's number and any total that both give. */
function hasPrinting(outcome: Outcome): boolean {
  const { label, first } = outcome;
  const total = Number(/\/\D*(\d+)$/.exec(label.number ?? '')?.[1]);
  const sameNumber = numberKey(numberOf(first?.details ?? {})) === numberKey(label.number ?? '');
  const sameTotal = !total || (first?.printedTotal ?? total) === total;
  return hasName(outcome) && Boolean(groupOf(first?.details ?? {})) && sameNumber && sameTotal;
}

function hasSlabFacts({ label, first }: Outcome): boolean {
  const { grader, grade } = first?.grade ?? {};
  return grader === label.grader && grade === label.grade && first?.certificate === label.certificate;
}

const isWrong = (outcome: Outcome): boolean => !(outcome.label.number ? hasPrinting : hasName)(outcome);

async function nameAll(collector: Collector, folder: string, photos: NamedPhoto[]): Promise<Outcome[]> {
  const outcomes: Outcome[] = [];
  for (const photo of photos) {
    const { cuts } = await ok(
      collector.upload<Scan>('/scans', await readFile(path.join(folder, photo.file))),
    );
    for (const [at, label] of photo.pieces.entries()) {
      const url = cuts[at]?.url;
      const named = url ? await ok(collector.post<Identified>('/items/identify', { url })) : undefined;
      outcomes.push({ photo, cuts: cuts.length, label, first: named?.suggestions[0] });
    }
  }
  return outcomes;
}

function figure(
  measure: string,
  among: Outcome[],
  counts: (outcome: Outcome) => unknown,
  goal: number,
): Figure {
  const { length } = among.filter(counts);
  return {
    measure,
    result: percent(length, among.length),
    goal: `${goal}%`,
    met: 100 * length >= goal * among.length ? 'yes' : 'no',
  };
}

function doubtOf({ photo, label, first }: Outcome): Figure {
  const answer = first
    ? [first.title, groupOf(first.details), numberOf(first.details)].filter(Boolean).join(' · ')
    : '';
  return {
    photo: photo.file,
    label: `${label.name} ${label.number ?? ''}`,
    answer,
    sure: first?.sure ? 'yes' : '',
  };
}

/** Through the routes of a real server, as the app asks: each photo is cut, and each cut is identified. */
export async function reportNaming(
  folder: string,
  photos: NamedPhoto[],
  checklists: string[],
): Promise<void> {
  const server = await startServerProcess();
  try {
    const collector = await Collector.signUp(server.url, 'with_checklists');
    for (const file of checklists)
      await ok(collector.upload('/checklists/files', await readFile(file), path.basename(file)));
    const all = await nameAll(collector, folder, photos);
    const ofGames = photos.filter(({ kind }) => GAMES.includes(kind));
    const unaided = await nameAll(await Collector.signUp(server.url, 'without'), folder, ofGames);

    const isLatin = ({ label }: Outcome): boolean =>
      /\p{Script=Latin}/u.test(label.name) && !/^(ja|ko|zh|ru)/.test(label.language ?? '');
    const cards = all.filter((outcome) => ofGames.includes(outcome.photo) && isLatin(outcome));
    const isSure = ({ first }: Outcome): boolean => first?.sure ?? false;
    const isDoubtful = (outcome: Outcome): boolean =>
      isSure(outcome) ? isWrong(outcome) : cards.includes(outcome) || !hasName(outcome);
    console.table(all.filter(isDoubtful).map(doubtOf));
    console.table([
      figure('Game cards: name', cards, hasName, 90),
      figure(
        'Game cards: exact printing',
        cards.filter(({ label }) => label.number),
        hasPrinting,
        75,
      ),
      figure('Game cards: sure', cards, isSure, 60),
      figure('Sure answers that are right', all.filter(isSure), (outcome) => !isWrong(outcome), 98),
      figure(
        'Other scripts: not sure',
        all.filter((outcome) => !isLatin(outcome)),
        (outcome) => !isSure(outcome),
        100,
      ),
      figure('Game cards with no checklist: name', unaided.filter(isLatin), hasName, 75),
      figure(
        'Other pieces: name',
        all.filter(({ photo }) => !ofGames.includes(photo)),
        hasName,
        75,
      ),
      figure(
        'Slabs: grader, grade and certificate',
        all.filter(({ label }) => label.grader),
        hasSlabFacts,
        90,
      ),
      figure(
        'Photos of one piece that give one cut',
        all.filter(({ photo }) => photo.pieces.length === 1),
        ({ cuts }) => cuts === 1,
        100,
      ),
    ]);
  } finally {
    await server.stop();
  }
}
