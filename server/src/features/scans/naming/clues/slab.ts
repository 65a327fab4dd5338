import { nameKey } from '@vitrine/domain/collections/identity_keys';
import type { Line } from '../lines.ts';
import { readComic } from './comic.ts';
import { gameIn, namesAtHead } from './game_card.ts';
import { asTitle, bestFirst, firstMatch, isWordy, withRowsJoined, yearIn, type Printed } from './words.ts';

const CERTIFICATE = /(?<![\dA-Z/])(\d{7}-\d{3}|\d{2}-[\dA-F]{7}-\d{3}|\d{7,10}|[A-Z]\d{7})(?![\d/])/;
const GRADER = /\b(PSA|CGC|BGS|BECKETT|SGC|CBCS|CSG|PGX)|^(TAG|ACE)$/;
const NUMERIC_GRADE = /^(10|\d[.,]\d|[1-9])$/;
const COMIC_LABEL = /pages|universal|signature series|comics?\b|white/i;

/** The words that card graders print beside a grade, longest first. */
const WORDED_GRADES = Object.entries({
  'GEM ?-?M(IN)?T': '10',
  PRISTINE: '10',
  'NM ?[-/]? ?M(IN)?T': '8',
  'EX ?[-/]? ?MT': '6',
  'VG ?[-/]? ?EX': '4',
  MINT: '9',
  'NM|NEAR MINT': '7',
  EX: '5',
  VG: '3',
  GOOD: '2',
  FR: '1.5',
  'PR|POOR': '1',
}).map(([words, grade]) => ({
  pattern: new RegExp(`^(?:${words})(?<half>\\+)? ?(?<number>10|\\d(\\.5)?)?$`, 'i'),
  grade,
}));

function wordedGrade({ text }: Line): string | undefined {
  const known = WORDED_GRADES.find(({ pattern }) => pattern.test(text));
  const { half, number } = known?.pattern.exec(text)?.groups ?? {};
  return number ?? (known && (half ? `${known.grade}.5` : known.grade));
}

function gradeIn(label: readonly Line[]): string | undefined {
  // Subgrades are set smaller than the grade.
  const numeric = firstMatch(
    bestFirst(label, ({ height }) => height).filter(({ confidence }) => confidence > 0.7),
    NUMERIC_GRADE,
  );
  return numeric?.[1]?.replace(',', '.') ?? label.map(wordedGrade).find(Boolean);
}

/** A grader's name is often a logo that cannot be read, but each numbers its certificates in its own way. */
function graderOf(label: readonly Line[], certificate: string): string {
  const named = firstMatch(label, GRADER)?.[0];
  if (named) return named === 'BECKETT' ? 'BGS' : named;
  if (/^\d{8,9}$/.test(certificate)) return 'PSA';
  if (/^\d{7}$/.test(certificate)) return 'SGC';
  if (/^\d\d-/.test(certificate)) return 'CBCS';
  if (/^[A-Z]/.test(certificate)) return 'TAG';
  return certificate.startsWith('00') && !firstMatch(label, COMIC_LABEL) ? 'BGS' : 'CGC';
}

function comicIn(label: readonly Line[], cover: readonly Line[]): Printed {
  const printed = readComic(cover);
  const [, series, issue] = firstMatch(label, /^(.{2,}?) ?#(\d+[A-Za-z]?)\b/) ?? [];
  if (!series) return printed;
  return { ...printed, names: [series, ...printed.names], details: { ...printed.details, series, issue } };
}

const NOT_A_NAME = /centering|corners|edges|surface|certified|guaranty|grad(e|ing)\b/i;
const FINISH = /[- ]+(HOLO|REV(ERSE|\.)? ?(FOIL|HOLO)|FOIL)\b.*$|^(FA|FULL ART) ?\/|^#\S+ | #\S+$/gi;

function cardIn(label: readonly Line[], card: readonly Line[]): Printed {
  const described = withRowsJoined(label.filter((line) => line.left < 0.6 && !wordedGrade(line))).filter(
    (line) => /[A-Za-z]{3}/.test(line.text) && !GRADER.test(line.text) && !NOT_A_NAME.test(line.text),
  );
  const dated = described.find((line) => yearIn([line]));
  const [named, after] = described.filter((line) => line !== dated && isWordy(line));
  const onLabel = asTitle(named?.text.replace(FINISH, '') ?? '');
  const onCard = namesAtHead(card, card.find(isWordy)?.y).slice(0, 1);
  const game = gameIn([...label, ...card]);
  // A game's label has the game beside the year, and the set below the name. A sport's has the set beside the year.
  const set = game ? after?.text.replace(/ - .*/, '') : dated?.text.replace(FINISH, '');
  const [, hashed, ofTotal] = firstMatch(label, /# ?([A-Z]{0,4}-?\d+[a-z]?)|\b(\d+\/\d+)$/) ?? [];
  return {
    category: 'trading_cards',
    names: [onCard.find((name) => nameKey(name) === nameKey(onLabel)) ?? onLabel, ...onCard].filter(Boolean),
    details: {
      game,
      set: set && asTitle(set),
      number: hashed ?? ofTotal,
      player: game ? undefined : onLabel,
    },
    year: dated && yearIn([dated]),
  };
}

/** A slab has a label at its top, with a certificate number and a grade. */
export function readSlab(lines: readonly Line[]): Printed | undefined {
  const numbered = lines.find(({ text, y }) => y < 0.45 && CERTIFICATE.test(text));
  const certificate = numbered && CERTIFICATE.exec(numbered.text)?.[1];
  if (!numbered || !certificate) return undefined;
  const { label = [], piece = [] } = Object.groupBy(lines, ({ y }) =>
    y < numbered.y + 2 * numbered.height ? 'label' : 'piece',
  );
  const grade = gradeIn(label);
  if (!grade) return undefined;
  const grader = graderOf(label, certificate);
  const isComic = ['CGC', 'CBCS', 'PGX'].includes(grader) && firstMatch(label, COMIC_LABEL) && !gameIn(lines);
  return { ...(isComic ? comicIn : cardIn)(label, piece), grade: { grader, grade }, certificate };
}
